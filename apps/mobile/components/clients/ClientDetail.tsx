import type { Client } from '@saju/records';
import { useEffect, useState } from 'react';
import { ClientGroups } from '@/components/groups/ClientGroups';
import { DraftOffers } from '@/components/sessions/DraftOffers';
import { NewSessionButton } from '@/components/sessions/NewSessionButton';
import { SessionHistory } from '@/components/sessions/SessionHistory';
import { StandingNoteEntry } from '@/components/sessions/StandingNoteEntry';
import { ClientConflicts } from '@/components/sync/ClientConflicts';
import { ListCard } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { Segmented } from '@/components/ui/Segmented';
import { Column, Row } from '@/components/ui/Flex';
import { useTheme } from '@/components/ui/theme';
import { space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';
import { useGroupsOf } from '@/store/groups/groups';
import { choosePeriods } from '@/store/chart/reading';
import { useHistoryCount } from '@/store/sessions/sessions';
import { ClientChart } from './ClientChart';
import { ClientHeader } from './ClientHeader';
import { ClientHero } from './ClientHero';
import { ClientNotes } from './ClientNotes';

type Section = 'chart' | 'sessions' | 'groups';

const NAME_HEIGHT = 30;

const counted = (title: string, count = 0) => (count ? `${title} ${count}` : title);

function SectionTabs({
  clientId,
  section,
  onChange,
}: {
  clientId: string;
  section: Section;
  onChange: (section: Section) => void;
}) {
  const t = useWords();
  const sessions = useHistoryCount(clientId).data;
  const groups = useGroupsOf(clientId).data?.length;
  return (
    <Segmented
      tabs
      label={t.clients.sections}
      value={section}
      onChange={onChange}
      options={[
        { value: 'chart', label: t.chart.title },
        { value: 'sessions', label: counted(t.sessions.title, sessions) },
        { value: 'groups', label: counted(t.groups.title, groups) },
      ]}
    />
  );
}

export function ClientDetail({ client }: { client: Client }) {
  const { large } = useTheme();
  // The periods chosen here carry into the editor and the sheet, and end with the visit.
  useEffect(() => () => choosePeriods(client.id), [client.id]);
  const [section, setSection] = useState<Section>('chart');
  const [scrolled, setScrolled] = useState(false);
  const onOffset = (offset: number) => setScrolled(offset > NAME_HEIGHT);
  const top = (
    <Column gap="sm" style={{ paddingBottom: section === 'sessions' ? space.xs : 0 }}>
      <ClientHero client={client} />
      <ClientConflicts client={client} />
      <DraftOffers of={client.id} />
      {large && section === 'chart' && <ClientNotes client={client} />}
      <SectionTabs
        clientId={client.id}
        section={section}
        onChange={(next) => {
          setSection(next);
          setScrolled(false);
        }}
      />
      {section === 'sessions' && (
        <ListCard>
          <StandingNoteEntry client={client} />
        </ListCard>
      )}
    </Column>
  );
  return (
    <Screen
      hero
      footer={
        <Row style={{ alignItems: 'stretch' }}>
          {!large && <ClientNotes client={client} />}
          <NewSessionButton client={client} />
        </Row>
      }
    >
      <ClientHeader client={client} named={scrolled} />
      {section === 'chart' && <ClientChart client={client} top={top} onOffset={onOffset} />}
      {section === 'sessions' && <SessionHistory client={client} header={top} onOffset={onOffset} />}
      {section === 'groups' && (
        <Scroll onOffset={onOffset} style={{ paddingTop: 0, gap: space.sm }}>
          {top}
          <ClientGroups client={client} />
        </Scroll>
      )}
    </Screen>
  );
}
