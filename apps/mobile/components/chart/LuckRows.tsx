import { type Chart, sajuMonthAt } from '@saju/engine';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { SectionTitle } from '@/components/ui/Header';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { cycleCaption, cycleColumns, luckCaption, withAges, yearColumns } from '@/lib/chart/columns';
import type { LifeEvent } from '@/lib/chart/events';
import { choiceOfCycle, choiceOfYear, cycleOfYear, type PeriodChoice, type Periods } from '@/lib/chart/periods';
import { samjaeName, type ShownStars } from '@/lib/chart/stars';
import { space } from '@/lib/tokens';
import { useNow } from '@/store/shell/clock';
import { useWords } from '@/store/preferences';
import { LuckRow } from './LuckRow';

interface Props {
  chart: Chart;
  periods: Periods;
  /** Their years and cycles are marked. */
  events?: LifeEvent[];
  onChoose: (choice: PeriodChoice) => void;
  size?: number;
}

/** The cycles, under a title that leads to next year or back to today. */
export function Cycles({ chart, periods, events, onChoose, size }: Props) {
  const t = useWords();
  const now = useNow();
  const { large } = useTheme();
  const { luck, running, cycle, year, month } = periods;
  const thisYear = Math.max(sajuMonthAt(now).sajuYear, luck.birthYear);
  const atToday = year.year === thisYear && !month;
  return (
    <Column gap="none">
      <Row wrap={large} style={large ? styles.spaced : styles.heading}>
        <Row wrap style={styles.title}>
          <Text role="heading" aria-level={2} variant="heading">
            {t.chart.luck}
          </Text>
          <Text variant="caption" tone="muted">
            {luckCaption(t, luck)}
          </Text>
        </Row>
        <Chip
          label={atToday ? t.luck.nextYear : t.luck.today}
          onPress={() => onChoose({ year: atToday ? thisYear + 1 : thisYear })}
        />
      </Row>
      <LuckRow
        testID="cycles"
        title={t.chart.luck}
        size={size}
        pillars={chart.pillars}
        columns={cycleColumns(luck, running)}
        selected={cycle?.index}
        events={events?.map((event) => cycleOfYear(luck, event.year)?.index)}
        onSelect={(index) => onChoose(choiceOfCycle(periods, index, now))}
      />
    </Column>
  );
}

/** The years of the chosen cycle, with ages. */
export function Years({ chart, stars, periods, events, onChoose, size }: Props & { stars: ShownStars }) {
  const t = useWords();
  const now = useNow();
  const { luck, cycle, year } = periods;
  const columns = withAges(t, chart, yearColumns(luck, cycle, now)).map((column) => ({
    ...column,
    note: samjaeName(t, chart.pillars, column.pillar, stars),
  }));
  return (
    <Column gap="xs">
      <SectionTitle title={t.chart.years} detail={cycleCaption(t, chart, periods)} />
      <LuckRow
        testID="years"
        title={t.chart.years}
        size={size}
        pillars={chart.pillars}
        columns={columns}
        selected={year.year}
        events={events?.map((event) => event.year)}
        onSelect={(picked) => onChoose(choiceOfYear(periods, picked))}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  // The chip's target reaches into the gap above.
  heading: { marginTop: -space.sm, marginBottom: -2 },
  spaced: { marginBottom: space.sm },
  title: { flexGrow: 1, flexShrink: 1, rowGap: 0 },
});
