import { TEXT_LIMITS } from '@saju/records';
import { NameForm } from '@/components/ui/NameForm';
import { useProfile } from '@/store/shell/practice';
import { useWords } from '@/store/preferences';
import { useChangeProfile } from '@/store/account/profile';

/** Asks for one of the two lines at the foot of the chart sheet. */
export function ProfileTextForm({ field, onSaved }: { field: 'displayName' | 'contactLine'; onSaved: () => void }) {
  const t = useWords();
  const profile = useProfile();
  const change = useChangeProfile();
  return (
    <NameForm
      optional
      label={t.account[field]}
      hint={t.account[`${field}Hint`]}
      name={profile[field]}
      limit={TEXT_LIMITS[field]}
      onSave={(text) => change({ [field]: text }).then(onSaved)}
    />
  );
}
