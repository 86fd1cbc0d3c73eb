import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useWords } from '@/store/preferences';
import { useSameClients } from '@/store/client-lists';

export function DuplicateNotice({ id, name, solarBirthDate }: { id: string; name: string; solarBirthDate?: string }) {
  const t = useWords();
  const same = useSameClients(id, name, solarBirthDate).data?.[0];
  if (!same) return null;
  return (
    <Notice text={t.form.duplicate}>
      <Button kind="quiet" label={t.form.openDuplicate} onPress={() => router.push(`/client/${same.id}`)} />
    </Notice>
  );
}
