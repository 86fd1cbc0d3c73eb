import type { AccountPatch } from '@saju/records';
import { toast } from '@/components/ui/Toasts';
import { saveProfile } from '@/db/profile';
import { problemText } from '@/store/action';
import { useDb } from '@/store/practice';
import { useWords } from '@/store/preferences';

/** For a setting that is saved by the tap that chooses it. */
export function useSaveProfile() {
  const t = useWords();
  const db = useDb();
  return (fields: AccountPatch) => void saveProfile(db, fields).catch((error) => toast(problemText(t, error)));
}
