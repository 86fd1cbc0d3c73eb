import type { AccountPatch } from '@saju/records';
import { toast } from '@/components/ui/Toasts';
import { problemText } from '@/store/data/action';
import { useWords } from '@/store/preferences';
import { useChangeProfile } from '@/store/account/profile';

/** For a setting that is saved by the tap that chooses it. */
export function useSaveProfile() {
  const t = useWords();
  const change = useChangeProfile();
  return (fields: AccountPatch) => void change(fields).catch((error) => toast(problemText(t, error)));
}
