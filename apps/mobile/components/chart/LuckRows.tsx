import { type Chart, sajuMonthAt } from '@saju/engine';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { SectionTitle } from '@/components/ui/Header';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { cycleCaption, cycleColumns, luckCaption, monthColumns, withAges, yearColumns } from '@/lib/chart/columns';
import { choiceOfCycle, type PeriodChoice, type Periods } from '@/lib/chart/periods';
import { samjaeName, type ShownStars } from '@/lib/chart/stars';
import { useNow } from '@/store/shell/clock';
import { useWords } from '@/store/preferences';
import { LuckRow } from './LuckRow';

interface Props {
  periods: Periods;
  /** Without a choice, back to today. */
  onChoose: (choice?: PeriodChoice) => void;
  size?: number;
}

/** The cycles, under a title that leads to next year or back to today. */
export function Cycles({ periods, onChoose, size }: Props) {
  const t = useWords();
  const now = useNow();
  const { large } = useTheme();
  const { luck, running, cycle, year, month } = periods;
  const thisYear = Math.max(sajuMonthAt(now).sajuYear, luck.birthYear);
  const atToday = year.year === thisYear && !month;
  return (
    <Column gap="none">
      <Row wrap={large}>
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
          onPress={() => onChoose(atToday ? { year: thisYear + 1 } : undefined)}
        />
      </Row>
      <LuckRow
        testID="cycles"
        title={t.chart.luck}
        size={size}
        columns={cycleColumns(luck, running)}
        selected={cycle?.index}
        onSelect={(index) => onChoose(choiceOfCycle(periods, index, now))}
      />
    </Column>
  );
}

/** The years of the chosen cycle, with ages. */
export function Years({ chart, stars, periods, onChoose, size }: Props & { chart: Chart; stars: ShownStars }) {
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
        columns={columns}
        selected={year.year}
        onSelect={(picked) => onChoose({ cycle: cycle?.index ?? -1, year: picked })}
      />
    </Column>
  );
}

/** The months of the chosen year. A second tap takes the month away from the chart again. */
export function Months({ periods: { cycle, year, month }, onChoose }: Props) {
  const t = useWords();
  const now = useNow();
  return (
    <Column gap="xs">
      <SectionTitle title={t.chart.months(year.year)} />
      <LuckRow
        testID="months"
        title={t.chart.months(year.year)}
        columns={monthColumns(t, year.year, now)}
        selected={month?.monthIndex}
        onSelect={(picked) =>
          onChoose({
            cycle: cycle?.index ?? -1,
            year: year.year,
            month: picked === month?.monthIndex ? undefined : picked,
          })
        }
      />
    </Column>
  );
}

const styles = StyleSheet.create({ title: { flexGrow: 1, flexShrink: 1, rowGap: 0 } });
