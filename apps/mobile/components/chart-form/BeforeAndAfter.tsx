import { calculateChart, differingPositions } from '@saju/engine';
import { birthOf, type Client } from '@saju/records';
import { ChartPair } from '@/components/chart/ChartPair';
import { CandidateEvents } from '@/components/events/CandidateEvents';
import type { ClientForm } from '@/store/chart-form/client-form';
import { useWords } from '@/store/preferences';

/** Shown once an edit has changed the pillars. */
export function BeforeAndAfter({ form, client }: { form: ClientForm; client: Client }) {
  const t = useWords();
  const after = form.person.birth.preview?.chart;
  if (!after || differingPositions(client.pillars, after.pillars).length === 0) return null;
  return (
    <>
      <ChartPair
        charts={[
          { title: t.form.before, pillars: client.pillars, testID: 'before' },
          { title: t.form.after, pillars: after.pillars, testID: 'after' },
        ]}
      />
      <CandidateEvents
        person={{ standingNote: client.standingNote, gender: form.person.values.gender }}
        charts={[calculateChart(birthOf(client)), after]}
        titles={[t.form.before, t.form.after]}
      />
    </>
  );
}
