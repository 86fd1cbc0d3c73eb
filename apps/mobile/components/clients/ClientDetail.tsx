import type { Client } from '@saju/records';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { ClientGroups } from '@/components/groups/ClientGroups';
import { DraftOffers } from '@/components/sessions/DraftOffers';
import { SessionHistory } from '@/components/sessions/SessionHistory';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { Segmented } from '@/components/ui/Segmented';
import { Column } from '@/components/ui/Stack';
import { space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';
import { useGroupsOf } from '@/store/groups';
import { useSessionCount } from '@/store/sessions';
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
  const [section, setSection] = useState<Section>('chart');
  const [scrolled, setScrolled] = useState(false);
  const onOffset = (offset: number) => setScrolled(offset > NAME_HEIGHT);
  const top = (
    <Column gap="sm" style={{ paddingBottom: section === 'sessions' ? space.xs : 0 }}>
      <ClientHero client={client} />
      <DraftOffers of={client.id} />
      <SectionTabs
        clientId={client.id}
        section={section}
        onChange={(next) => {
          setSection(next);
          setScrolled(false);
        }}
      />
    </Column>
  );
  return (
    <Screen
      hero
      footer={
        <Button
          icon="create-outline"
          label={t.sessions.add}
          onPress={() => router.push(`/session/${randomUUID()}?client=${client.id}`)}
        />
      }
    >
      <ClientHeader client={client} named={scrolled} />
      {section === 'sessions' ? (
        <SessionHistory client={client} header={top} onOffset={onOffset} />
      ) : (
        <Scroll key={section} onOffset={onOffset} style={{ paddingTop: 0, gap: space.sm }}>
          {top}
          {section === 'chart' ? <ClientChart client={client} /> : <ClientGroups client={client} />}
        </Scroll>
      )}
    </Screen>
  );
}
