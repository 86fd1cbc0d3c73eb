import type { Client } from '@saju/records';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { useSessionAhead } from '@/store/sessions/editing';
import { useWords } from '@/store/preferences';

export function NewSessionButton({ client }: { client: Client }) {
  const t = useWords();
  const { start } = useSessionAhead();
  return (
    <Button
      icon="create-outline"
      label={t.sessions.add}
      onPress={() => router.push(`/session/${start(client)}?client=${client.id}`)}
    />
  );
}
