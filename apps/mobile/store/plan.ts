import { type ClientInput, saveClient } from '@/db/clients';
import type { Database } from '@/db/database';
import { DbFailure } from '@/db/failure';
import { getProfile, saveProfile } from '@/db/profile';
import { type BillingStatus, FREE_CLIENTS, isPro } from '@/lib/platform/billing';
import { useNow } from './clock';
import { useProfile } from './practice';
import { rememberClient } from './clients';

export const useIsPro = () => isPro(useProfile(), useNow());

/** Puts this device's purchase in the profile, which syncs, unless another device has made a later one. */
export async function recordPlan(db: Database, { plan, expiresAt }: BillingStatus): Promise<void> {
  const { planExpiresAt } = await getProfile(db);
  if (expiresAt && expiresAt >= (planExpiresAt ?? '')) await saveProfile(db, { plan, planExpiresAt: expiresAt });
}

/** False, with nothing saved, if the client would be one more than the free tier allows. */
export async function saveWithinPlan(db: Database, client: ClientInput): Promise<boolean> {
  const cap = isPro(await getProfile(db), Date.now()) ? undefined : FREE_CLIENTS;
  try {
    rememberClient(await saveClient(db, client, { cap }));
    return true;
  } catch (error) {
    if (error instanceof DbFailure && error.code === 'clientCap') return false;
    throw error;
  }
}
