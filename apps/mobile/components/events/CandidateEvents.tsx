import {
  type Chart,
  differingPositions,
  type Gender,
  type Luck,
  luckCycles,
  luckRelations,
  yearPillar,
} from '@saju/engine';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/components/ui/theme';
import { cycleOfEvent, eventsIn, type LifeEvent } from '@/lib/chart/events';
import { relationLines } from '@/lib/chart/relations';
import { dotted } from '@/lib/format';
import { space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';
import { useNow } from '@/store/shell/clock';
import { cycleText, EventCells } from './EventList';
import { Folded } from './Events';

export interface CandidateEventsProps {
  /** No gender, no luck. */
  person: { standingNote?: string; gender: Gender | null };
  /** From left to right, as they stand above. */
  charts: [Chart, Chart];
  titles: [string, string];
}

/** Under two candidates for a birth: how each event's cycle and year meet the pillars in which they differ. */
export function CandidateEvents({ person: { standingNote = '', gender }, charts, titles }: CandidateEventsProps) {
  const t = useWords();
  const styles = useStyles();
  const now = useNow();
  const events = eventsIn(standingNote, charts[1], now);
  if (!gender || events.length === 0) return null;
  const differing = differingPositions(charts[0].pillars, charts[1].pillars);
  const candidates = charts.map((chart) => ({ chart, luck: luckCycles(chart, gender, now) }));

  function meetings({ pillars }: Chart, luck: Luck, event: LifeEvent) {
    const found = luckRelations(pillars, { cycle: cycleOfEvent(luck, event)?.pillar, annual: yearPillar(event.year) });
    const telling = found.filter(({ positions }) => differing.some((at) => positions.includes(at)));
    return dotted(...relationLines(t, telling).map(({ written }) => written)) || '–';
  }

  return (
    <Folded count={events.length}>
      <Text variant="caption" tone="muted">
        {t.events.differences}
      </Text>
      {events.map((event, index) => (
        <Column key={index} gap="xs" testID="candidate-event" style={styles.event}>
          <Row gap="md">
            <EventCells event={event} />
          </Row>
          <Row style={styles.sides}>
            {candidates.map(({ chart, luck }, side) => (
              <Column key={side} fill gap="none">
                <Text variant="caption" tone="muted">
                  {dotted(titles[side], cycleText(t, luck, event))}
                </Text>
                <Text variant="detail">{meetings(chart, luck, event)}</Text>
              </Column>
            ))}
          </Row>
        </Column>
      ))}
    </Folded>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  event: { paddingVertical: space.sm, borderBottomWidth: 1, borderColor: colors.line },
  sides: { alignItems: 'flex-start' },
}));
