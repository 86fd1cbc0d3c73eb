import type { Client } from '@saju/records';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { useTheme } from '@/components/ui/theme';
import { useSessionAhead } from '@/store/sessions/editing';
import { useWords } from '@/store/preferences';

export function NewSessionButton({ client, fill = true }: { client: Client; fill?: boolean }) {
  const t = useWords();
  const { narrow } = useTheme();
  const { start } = useSessionAhead();
  return (
    <Button
      fill={fill}
      shortcut="main"
      icon={narrow || t.language === 'en' ? undefined : 'create-outline'}
      label={t.sessions.add}
      onPress={() => router.push(`/session/${start(client)}?client=${client.id}`)}
    />
  );
}
