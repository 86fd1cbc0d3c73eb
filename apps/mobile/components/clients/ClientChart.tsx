import type { Client } from '@saju/records';
import type { ReactNode } from 'react';
import { ChartCard } from '@/components/chart/ChartCard';
import { MonthTable } from '@/components/chart/MonthTable';
import { Reading } from '@/components/chart/Reading';
import { ChartRelations } from '@/components/chart/Relations';
import { Notice } from '@/components/ui/Notice';
import { Scroll } from '@/components/ui/Scroll';
import { chartOf } from '@/lib/chart/chart-of';
import { useWords } from '@/store/preferences';
import { choosePeriods, usePeriods, useShownStars } from '@/store/chart/reading';
import { useSettleChart } from '@/store/school/school';

interface Props {
  client: Client;
  top?: ReactNode;
  onOffset?: (top: number) => void;
  monthsApart?: boolean;
}

/** A client's reading. A birth that this release cannot calculate shows the pillars that it came with. */
export function ClientChart({ client, ...frame }: Props) {
  const t = useWords();
  const stars = useShownStars();
  const settle = useSettleChart();
  if (chartOf(client)) return <Reading person={client} onSettle={(fields) => settle(client.id, fields)} {...frame} />;
  return (
    <Scroll onOffset={frame.onOffset} style={{ paddingTop: 0 }}>
      {frame.top}
      <Notice kind="caution" text={t.chart.cannotCalculate} />
      <ChartCard pillars={client.pillars} stars={stars} />
      <ChartRelations pillars={client.pillars} stars={stars} />
    </Scroll>
  );
}

/** The months of the year that is chosen in a client's reading. */
export function ClientMonths({ client }: { client: Client }) {
  const chart = chartOf(client);
  const periods = usePeriods(client.id, chart, client.gender);
  if (!chart || !periods) return null;
  return (
    <MonthTable pillars={chart.pillars} periods={periods} onChoose={(choice) => choosePeriods(client.id, choice)} />
  );
}
