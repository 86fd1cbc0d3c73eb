import { FREE_CLIENTS } from '@/lib/platform/billing';
import { localDate } from '@/lib/format';
import { useNow } from '@/store/shell/clock';
import { useIsPro } from '@/store/account/plan';
import { useProfile } from '@/store/shell/practice';
import { useWords } from '@/store/preferences';

/** How the subscription stands. */
export function usePlanText(): string {
  const t = useWords();
  const now = useNow();
  const { planExpiresAt: end } = useProfile();
  if (useIsPro()) return t.billing.pro(end && localDate(end));
  return end && Date.parse(end) <= now ? t.billing.lapsed(localDate(end)) : t.billing.free(FREE_CLIENTS);
}
