import { differingPositions, type Pillars } from '@saju/engine';
import { ChartPair } from '@/components/chart/ChartPair';
import type { ClientForm } from '@/store/chart-form/client-form';
import { useWords } from '@/store/preferences';

/** Shown once an edit has changed the pillars. */
export function BeforeAndAfter({ form, before }: { form: ClientForm; before: Pillars }) {
  const t = useWords();
  const after = form.person.birth.preview?.chart.pillars;
  if (!after || differingPositions(before, after).length === 0) return null;
  return (
    <ChartPair
      charts={[
        { title: t.form.before, pillars: before, testID: 'before' },
        { title: t.form.after, pillars: after, testID: 'after' },
      ]}
    />
  );
}
