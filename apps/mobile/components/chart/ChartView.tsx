import { calculateChart, otherCandidate, pillarHanja } from '@saju/engine';
import type { Client } from '@saju/records';
import { type ReactNode, useState } from 'react';
import { Notice } from '@/components/ui/Notice';
import { Segmented } from '@/components/ui/Segmented';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { birthOf } from '@saju/records';
import { monthCandidates, timeCautions } from '@/lib/chart/cautions';
import { useWords } from '@/store/preferences';
import { ChartCard } from './ChartCard';
import { LuckSection } from './LuckSection';
import { Relations } from './Relations';

/** A client's whole chart. Where the month is uncertain, either candidate can be looked at. `children` follow the luck cycles. */
export function ChartView({ client, children }: { client: Client; children?: ReactNode }) {
  const t = useWords();
  const birth = birthOf(client);
  const stored = calculateChart(birth);
  const [chosenSide, setSide] = useState<'before' | 'after'>();
  const side = chosenSide ?? stored.uncertainty?.side;
  const chart = (side !== stored.uncertainty?.side && otherCandidate(stored)) || stored;
  const doubt = monthCandidates(t, stored);

  return (
    <Column gap="sm">
      {timeCautions(t, birth, stored).map((caution) => (
        <Notice key={caution} kind="caution" text={caution} />
      ))}
      {doubt && (
        <Notice kind="caution" text={t.chart.monthUncertain}>
          <Text variant="detail">{doubt.explanation}</Text>
          <Segmented
            label={t.chart.monthUncertain}
            value={side ?? null}
            onChange={setSide}
            options={doubt.candidates.map(({ side: value, title, year, month }) => ({
              value,
              label: `${title}\n${pillarHanja(month)} ${pillarHanja(year)}`,
            }))}
          />
        </Notice>
      )}
      <ChartCard pillars={chart.pillars} />
      <LuckSection key={chart.instantUtc} chart={chart} gender={client.gender} />
      {children}
      <Relations pillars={chart.pillars} />
    </Column>
  );
}
