import { patchProfile } from '@saju/records';
import { type ClientInput, saveClient } from '@/db/clients/clients';
import type { Database } from '@/db/connection/database';
import { DbFailure } from '@/db/connection/failure';
import { getProfile, saveProfile } from '@/db/account/profile';
import { countUnfetched } from '@/db/account/unfetched';
import { type BillingStatus, FREE_CLIENTS, isPro, localBilling, type PlanId } from '@/lib/platform/billing';
import { useNow } from '../shell/clock';
import { type Practice, usePractice, useProfile } from '../shell/practice';
import { useRead } from '../data/queries';
import { rememberClient } from '../clients/clients';

export const useIsPro = () => isPro(useProfile(), useNow());

/** Puts this device's purchase in the profile, which syncs, unless another device has made a later one. */
export async function recordPlan(db: Database, { plan, expiresAt }: BillingStatus): Promise<void> {
  const { planExpiresAt } = await getProfile(db);
  if (expiresAt && expiresAt >= (planExpiresAt ?? '')) await saveProfile(db, { plan, planExpiresAt: expiresAt });
}

/** The server is asked too, since this device may not have synced since another's purchase. */
async function accountEnd({ db, api }: Practice): Promise<string | null> {
  const onServer = await api.getAccount().catch(() => ({}));
  return patchProfile(await getProfile(db), onServer).planExpiresAt;
}

export const usePlans = () => useRead([[], 'plans'], (db) => localBilling(db.accountId).getPlans());

/** Buys a plan, or restores a purchase. A running subscription is extended, but only if the screen has shown it. */
export function useSubscribe() {
  const practice = usePractice();
  const billing = localBilling(practice.db.accountId, () => accountEnd(practice));
  const isKnownPro = useIsPro();
  async function obtain(what: PlanId | 'restore') {
    const restored = await billing.restore();
    return what === 'restore' || (restored.plan === 'pro' && !isKnownPro) ? restored : billing.purchase(what);
  }
  return async (what: PlanId | 'restore'): Promise<'active' | 'nothingToRestore' | 'refused'> => {
    const status = await obtain(what).catch(() => null);
    if (status) await recordPlan(practice.db, status);
    if (status?.plan === 'pro') return 'active';
    return status && what === 'restore' ? 'nothingToRestore' : 'refused';
  };
}

/** Runs work that adds clients under the plan's cap. False, with nothing saved, if they would pass it. */
export async function withinPlan(db: Database, work: (cap: number | undefined) => Promise<unknown>): Promise<boolean> {
  const cap = isPro(await getProfile(db), Date.now()) ? undefined : FREE_CLIENTS - (await countUnfetched(db));
  try {
    await work(cap);
    return true;
  } catch (error) {
    if (error instanceof DbFailure && error.code === 'clientCap') return false;
    throw error;
  }
}

export const saveWithinPlan = (db: Database, client: ClientInput) =>
  withinPlan(db, (cap) => saveClient(db, client, { cap }).then(rememberClient));
