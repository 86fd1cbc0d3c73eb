import { type Luck, pillarHanja, yearPillar } from '@saju/engine';
import { View } from 'react-native';
import { PillarTiles } from '@/components/chart/PillarTiles';
import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { cycleOfEvent, type LifeEvent } from '@/lib/chart/events';
import type { PeriodChoice, Periods } from '@/lib/chart/periods';
import { dotted, firstWords } from '@/lib/format';
import type { Words } from '@/lib/i18n';
import { radius, space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';

/** "대운 庚戌" */
export function cycleText(t: Words, luck: Luck, event: LifeEvent) {
  const cycle = cycleOfEvent(luck, event);
  return cycle ? `${t.luck.periods.cycle} ${pillarHanja(cycle.pillar)}` : t.events.beforeCycles;
}

/** An event's year's pillar, its line, and under that the year and the `detail`. */
export function EventCells({ event: { year, line }, detail }: { event: LifeEvent; detail?: string }) {
  const t = useWords();
  return (
    <>
      <PillarTiles across pillar={yearPillar(year)} size={30} />
      <Column fill gap="none">
        <Text>{firstWords(line)}</Text>
        <Text variant="caption" tone="muted">
          {dotted(`${t.luck.periods.annual} ${year}`, detail)}
        </Text>
      </Column>
    </>
  );
}

interface Props {
  events: LifeEvent[];
  periods: Periods;
  onChoose: (choice: PeriodChoice) => void;
}

/** Each event with its year's pillar and its cycle. A tap chooses that year. */
export function EventList({ events, periods: { luck, year }, onChoose }: Props) {
  const t = useWords();
  const styles = useStyles();
  return (
    <View testID="events">
      {events.map((event, index) => (
        <Touchable
          key={index}
          aria-pressed={event.year === year.year}
          accessibilityState={{ selected: event.year === year.year }}
          onPress={() => onChoose({ year: event.year, cycle: cycleOfEvent(luck, event)?.index ?? -1 })}
          style={[styles.row, event.year === year.year && styles.chosen]}
        >
          <EventCells event={event} detail={cycleText(t, luck, event)} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.sm, borderRadius: radius.field },
  chosen: { backgroundColor: colors.tint },
}));
