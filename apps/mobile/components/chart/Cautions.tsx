import { type Birth, type Chart, pillarHanja, type Uncertainty } from '@saju/engine';
import { Notice } from '@/components/ui/Notice';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { monthCandidates, timeCautions } from '@/lib/chart/cautions';
import { useAction } from '@/store/data/action';
import { useWords } from '@/store/preferences';

interface Props {
  birth: Birth;
  chart: Chart;
  onSide: (side: Uncertainty['side']) => unknown;
}

/** What to know before trusting a chart. Where the month is uncertain, the side of the term is chosen here. */
export function Cautions({ birth, chart, onSide }: Props) {
  const t = useWords();
  const { run, problem } = useAction(onSide);
  const doubt = monthCandidates(t, chart);
  return (
    <>
      {timeCautions(t, birth, chart).map((caution) => (
        <Notice key={caution} kind="caution" text={caution} />
      ))}
      {doubt && (
        <Notice kind="caution" text={t.chart.monthUncertain}>
          <Text variant="detail">{doubt.explanation}</Text>
          <Segmented
            label={t.chart.monthUncertain}
            value={chart.uncertainty?.side ?? null}
            onChange={(side) => run(side)}
            options={doubt.candidates.map(({ side, title, year, month }) => ({
              value: side,
              label: `${title}\n${pillarHanja(month)} ${pillarHanja(year)}`,
            }))}
          />
        </Notice>
      )}
      {problem && <Notice kind="error" text={problem} />}
    </>
  );
}
