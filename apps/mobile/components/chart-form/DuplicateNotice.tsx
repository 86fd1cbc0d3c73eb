import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { type ClientForm, useFormPart, useTypedBirth } from '@/store/chart-form/client-form-state';
import { useSameClients } from '@/store/clients/client-lists';
import { useWords } from '@/store/preferences';

function SameClient({ id, name, solarBirthDate }: { id: string; name: string; solarBirthDate: string }) {
  const t = useWords();
  const same = useSameClients(id, name, solarBirthDate).data?.[0];
  if (!same) return null;
  return (
    <Notice text={t.form.duplicate}>
      <Button kind="quiet" label={t.form.openDuplicate} onPress={() => router.push(`/client/${same.id}`)} />
    </Notice>
  );
}

/** The database is asked only once there are both a name and a date. */
export function DuplicateNotice({ form, id }: { form: ClientForm; id: string }) {
  const solarBirthDate = useTypedBirth(form)?.fields.solarBirthDate;
  const name = useFormPart(form, ({ values, problems }) => (solarBirthDate && !problems.name ? values.name : ''));
  return name && solarBirthDate ? <SameClient {...{ id, name, solarBirthDate }} /> : null;
}
