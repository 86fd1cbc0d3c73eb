import type { Client } from '@saju/records';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/store/data/action';
import { useWords } from '@/store/preferences';
import { useSession } from '@/store/sessions/sessions';
import { PillarsAsRead } from './SessionCard';

/** The pillars that the open session was read with, if the chart has changed, and the way to say that today's apply. */
export function ChartChanged({ id, client, onApply }: { id: string; client: Client; onApply: () => Promise<void> }) {
  const t = useWords();
  const session = useSession(id).data;
  const { run, problem } = useAction(onApply);
  return session ? (
    <PillarsAsRead {...{ session, client }}>
      {problem && <Text tone="danger">{problem}</Text>}
      <Button kind="quiet" label={t.sessions.applyChart} onPress={run} />
    </PillarsAsRead>
  ) : null;
}
