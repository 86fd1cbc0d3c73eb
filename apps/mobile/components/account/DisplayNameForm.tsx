import { TEXT_LIMITS } from '@saju/records';
import { NameForm } from '@/components/ui/NameForm';
import { saveProfile } from '@/db/profile';
import { usePractice } from '@/store/practice';
import { useWords } from '@/store/preferences';

export function DisplayNameForm({ onSaved }: { onSaved: () => void }) {
  const t = useWords();
  const { db, profile } = usePractice();
  return (
    <NameForm
      optional
      label={t.account.displayName}
      hint={t.account.displayNameHint}
      name={profile.displayName}
      limit={TEXT_LIMITS.displayName}
      onSave={(displayName) => saveProfile(db, { displayName }).then(onSaved)}
    />
  );
}
