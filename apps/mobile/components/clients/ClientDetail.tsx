import type { Client } from '@saju/records';
import { useEffect, useState } from 'react';
import { ClientGroups } from '@/components/groups/ClientGroups';
import { DraftOffers } from '@/components/sessions/DraftOffers';
import { NewSessionButton } from '@/components/sessions/NewSessionButton';
import { SessionCard } from '@/components/sessions/SessionCard';
import { SessionHistory } from '@/components/sessions/SessionHistory';
import { StandingNoteEntry } from '@/components/sessions/StandingNoteEntry';
import { ClientConflicts } from '@/components/sync/ClientConflicts';
import { ListCard } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { Segmented } from '@/components/ui/Segmented';
import { Column } from '@/components/ui/Flex';
import { space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';
import { useGroupsOf } from '@/store/groups/groups';
import { choosePeriods } from '@/store/chart/reading';
import { useLatestSession, useSessionCount } from '@/store/sessions/sessions';
import { ClientChart } from './ClientChart';
import { ClientHeader } from './ClientHeader';
import { ClientHero } from './ClientHero';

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
  const sessions = useSessionCount(clientId).data;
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
  const t = useWords();
  // Read at once, though drawn late: a session saved from here can then take its place without being read back.
  const latest = useLatestSession(client.id);
  // The periods chosen here carry into the editor and the sheet, and end with the visit.
  useEffect(() => () => choosePeriods(client.id), [client.id]);
  const [section, setSection] = useState<Section>('chart');
  const [scrolled, setScrolled] = useState(false);
  const onOffset = (offset: number) => setScrolled(offset > NAME_HEIGHT);
  const standingNote = (
    <ListCard>
      <StandingNoteEntry client={client} />
    </ListCard>
  );
  const top = (
    <Column gap="sm" style={{ paddingBottom: section === 'sessions' ? space.xs : 0 }}>
      <ClientHero client={client} />
      <ClientConflicts client={client} />
      <DraftOffers of={client.id} />
      <SectionTabs
        clientId={client.id}
        section={section}
        onChange={(next) => {
          setSection(next);
          setScrolled(false);
        }}
      />
      {section === 'sessions' && standingNote}
    </Column>
  );
  return (
    <Screen hero footer={<NewSessionButton client={client} />}>
      <ClientHeader client={client} named={scrolled} />
      {section === 'chart' && (
        <ClientChart client={client} top={top} onOffset={onOffset}>
          {standingNote}
          {latest && <SessionCard session={latest} lead={t.sessions.latest} pillars={client.pillars} />}
        </ClientChart>
      )}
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
