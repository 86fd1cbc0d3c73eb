import { type Chart, currentCycle, type Gender, luckCycles } from '@saju/engine';
import { useDeferredValue, useState } from 'react';
import { SectionTitle } from '@/components/ui/Header';
import { Column } from '@/components/ui/Stack';
import { cycleAt, cycleCaption, cycleColumns, luckCaption, monthColumns, yearColumns } from '@/lib/chart/columns';
import { useNow } from '@/store/clock';
import { useWords } from '@/store/preferences';
import { LuckRow } from './LuckRow';

/** Ten cycles, the years of the chosen cycle and the months of the chosen year. It opens on today's. */
export function LuckSection({ chart, gender }: { chart: Chart; gender: Gender }) {
  const t = useWords();
  const now = useNow();
  const [chosen, setChosen] = useState<{ cycle?: number; year?: number }>({});
  // Years and months lie below the first screen, and are drawn just after it.
  const showsAll = useDeferredValue(true, false);

  const luck = luckCycles(chart, gender);
  const cycle = chosen.cycle === undefined ? cycleAt(luck, now) : luck.cycles[chosen.cycle];
  const years = yearColumns(luck, cycle, now);
  const year = chosen.year ?? years.find(({ current }) => current)?.key;
  const natal = chart.pillars;

  return (
    <Column gap="sm">
      <SectionTitle title={t.chart.luck} detail={luckCaption(t, luck)} />
      <LuckRow
        testID="cycles"
        title={t.chart.luck}
        natal={natal}
        columns={cycleColumns(luck, currentCycle(luck, now))}
        selected={cycle?.index}
        onSelect={(index) => setChosen({ cycle: index })}
      />
      <SectionTitle title={t.chart.years} detail={cycleCaption(t, luck, cycle)} />
      {showsAll && (
        <LuckRow
          key={cycle?.index}
          testID="years"
          title={t.chart.years}
          natal={natal}
          columns={years}
          selected={year}
          onSelect={(picked) => setChosen({ ...chosen, year: picked })}
        />
      )}
      {showsAll && year !== undefined && (
        <>
          <SectionTitle title={t.chart.months(year)} />
          <LuckRow
            key={year}
            testID="months"
            title={t.chart.months(year)}
            natal={natal}
            columns={monthColumns(t, year, now)}
          />
        </>
      )}
    </Column>
  );
}
