import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { ClientForm } from '@/store/chart-form/client-form';
import { useWords } from '@/store/preferences';

export function DuplicateNotice({ form }: { form: ClientForm }) {
  const t = useWords();
  const { sameId, said } = form.person;
  if (!sameId) return null;
  if (said) return <Notice text={`${t.form.duplicate} ${t.paste.notDoubled}`} />;
  return (
    <Notice text={t.form.duplicate}>
      <Button kind="quiet" label={t.form.openDuplicate} onPress={() => router.push(`/client/${sameId}`)} />
    </Notice>
  );
}
