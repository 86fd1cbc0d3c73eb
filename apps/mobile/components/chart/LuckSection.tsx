import { type Chart, currentCycle, type Gender, luckCycles } from '@saju/engine';
import { useState } from 'react';
import { SectionTitle } from '@/components/ui/Header';
import { Opened } from '@/components/ui/Scroll';
import { Column } from '@/components/ui/Stack';
import { cycleAt, cycleCaption, cycleColumns, luckCaption, monthColumns, yearColumns } from '@/lib/chart/columns';
import { space } from '@/lib/tokens';
import { useNow } from '@/store/clock';
import { useWords } from '@/store/preferences';
import { LuckRow } from './LuckRow';

/** Ten cycles. A tap on one opens its years, and a tap on a year its months. */
export function LuckSection({ chart, gender }: { chart: Chart; gender: Gender }) {
  const t = useWords();
  const now = useNow();
  const [chosen, setChosen] = useState<{ cycle: number; year?: number }>();
  const luck = luckCycles(chart, gender);
  const current = currentCycle(luck, now);
  const cycle = chosen && luck.cycles[chosen.cycle];
  const natal = chart.pillars;

  // A small child's present lies before the first cycle, so no tap could reach it.
  const isChild = cycleAt(luck, now) === undefined;
  const years = cycle || isChild ? yearColumns(luck, cycle, now) : [];
  const year = chosen?.year ?? years.find((each) => each.current)?.key;

  return (
    <Column gap="xs">
      <SectionTitle title={t.chart.luck} detail={luckCaption(t, luck)} />
      <LuckRow
        testID="cycles"
        title={t.chart.luck}
        natal={natal}
        columns={cycleColumns(luck, current)}
        selected={cycle?.index}
        onSelect={(index) => setChosen(index === cycle?.index ? undefined : { cycle: index })}
      />
      {years.length > 0 && (
        <Opened key={cycle?.index} asked={chosen !== undefined} style={{ gap: space.xs }}>
          <SectionTitle title={t.chart.years} detail={cycleCaption(t, luck, cycle)} />
          <LuckRow
            testID="years"
            title={t.chart.years}
            natal={natal}
            columns={years}
            selected={year}
            onSelect={(picked) => setChosen({ cycle: cycle?.index ?? -1, year: picked })}
          />
          {year !== undefined && (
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
        </Opened>
      )}
    </Column>
  );
}
