import type { Client } from '@saju/records';
import { Fragment, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { luckWidth } from '@/components/chart/LuckRow';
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
import { Pane, useRoom, useTheme } from '@/components/ui/theme';
import { space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';
import { useGroupsOf } from '@/store/groups/groups';
import { choosePeriods } from '@/store/chart/reading';
import { useHistoryCount } from '@/store/sessions/sessions';
import { ClientChart, ClientMonths } from './ClientChart';
import { ClientHeader } from './ClientHeader';
import { ClientHero } from './ClientHero';
import { ClientNotes } from './ClientNotes';

type Section = 'chart' | 'sessions' | 'groups';

const NAME_HEIGHT = 30;

const counted = (title: string, count = 0) => (count ? `${title} ${count}` : title);

function SectionTabs({
  clientId,
  section,
  split,
  onChange,
}: {
  clientId: string;
  section: Section;
  split: boolean;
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
        { value: 'chart', label: split ? t.desk.months : t.chart.title },
        { value: 'sessions', label: counted(t.sessions.title, sessions) },
        { value: 'groups', label: counted(t.groups.title, groups) },
      ]}
    />
  );
}

/** The least that each of two columns needs at the usual text size, and the most that the second can use. */
const COLUMNS = { chart: 400, least: 280, most: 420 };

/** The width of the column beside the chart, or 0 where there is one column. All ten cycles come first. */
function useSideWidth() {
  const t = useWords();
  const { desk, scale } = useTheme();
  // The two share a margin.
  const room = useRoom() + space.gutter;
  if (!desk || room < (COLUMNS.chart + COLUMNS.least) * scale) return 0;
  const left = room - luckWidth(t.language, scale) - 2 * space.gutter;
  return Math.round(Math.max(COLUMNS.least * scale, Math.min(left, COLUMNS.most * scale, room * 0.36)));
}

/** In a wide window the chart stays in view beside the months, sessions or groups. */
export function ClientDetail({ client }: { client: Client }) {
  const { id } = client;
  const { large } = useTheme();
  const room = useRoom();
  const side = useSideWidth();
  const split = side > 0;
  // The periods chosen here carry into the editor and the sheet, and end with the visit.
  useEffect(() => () => choosePeriods(id), [id]);
  // Another client may take this one's place, and must not open at her sessions.
  const [view, setView] = useState({ id, section: 'chart' as Section, split });
  if (view.id !== id) setView({ id, section: 'chart', split });
  else if (split && !view.split) setView({ ...view, split });
  const { section } = view;
  const [scrolled, setScrolled] = useState(false);
  const onOffset = (offset: number) => setScrolled(offset > NAME_HEIGHT);

  const notices = (
    <Fragment key={id}>
      <ClientConflicts client={client} />
      <DraftOffers of={id} />
    </Fragment>
  );
  const top = (
    <Column gap="sm" style={{ paddingBottom: section === 'sessions' ? space.xs : 0 }}>
      {!split && <ClientHero client={client} />}
      {!split && notices}
      {!split && large && section === 'chart' && <ClientNotes whole client={client} />}
      <SectionTabs
        {...{ section, split }}
        clientId={id}
        onChange={(next) => {
          setView({ id, section: next, split });
          setScrolled(false);
        }}
      />
      {split && section === 'chart' && <ClientNotes whole client={client} />}
      {section === 'sessions' && (
        <ListCard>
          <StandingNoteEntry client={client} />
        </ListCard>
      )}
    </Column>
  );
  const showsChart = split || section === 'chart';
  return (
    <Screen
      hero
      footer={
        !split && (
          <Row style={{ alignItems: 'stretch' }}>
            {!large && <ClientNotes client={client} />}
            <NewSessionButton client={client} />
          </Row>
        )
      }
    >
      <ClientHeader client={client} named={scrolled} wide={split} />
      <View style={styles.columns}>
        {/* When two columns become one, the chart is only hidden: an event may be half typed in it. */}
        {(showsChart || view.split) && (
          <Pane width={split ? room + space.gutter - side : room} style={!showsChart && styles.hidden}>
            <ClientChart {...{ client, onOffset }} top={split ? notices : showsChart && top} monthsApart={split} />
          </Pane>
        )}
        {(split || section !== 'chart') && (
          <Pane width={side || room} style={split && styles.side}>
            {section === 'sessions' ? (
              <SessionHistory client={client} header={top} onOffset={onOffset} />
            ) : (
              <Scroll onOffset={onOffset} style={styles.body}>
                {top}
                {section === 'chart' ? <ClientMonths client={client} /> : <ClientGroups client={client} />}
              </Scroll>
            )}
          </Pane>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  hidden: { display: 'none' },
  side: { marginLeft: -space.gutter },
  body: { paddingTop: 0, gap: space.sm },
});
