import { getProfile } from '@/db/account/profile';
import { expectClients } from '@/db/account/unfetched';
import { hasUnsent, holdsUnsent } from '@/db/sync/progress';
import { failedWith } from '@/lib/api/failure';
import { clearExports } from '@/lib/platform/export-file';
import { useAccount, useSyncStatus } from './account';
import { eraseKept, findKeptAccounts, markKept, markReplaced } from './kept-records';
import { closePractice, openPractice, publicApi, tokensOf } from '../shell/open-practice';
import type { Practice } from '../shell/practice';
import { usePreferences } from '../preferences';

/** Reads what the last run left, and opens that account without the network. */
export async function restoreSignIn(): Promise<void> {
  await Promise.all([usePreferences.persist.rehydrate(), useAccount.persist.rehydrate()]);
  const { practitioner, practice } = useAccount.getState();
  if (!practitioner) await findKeptAccounts();
  else if (!practice) await openPractice(practitioner, { remembered: true });
}

/** The sign-in screen shows while the last account is still being erased. */
let leaving: Promise<unknown> = Promise.resolve();

export async function signIn(email: string, code: string): Promise<void> {
  const { practitioner, clientCount, ...tokens } = await publicApi.verify(email, code);
  await leaving;
  await tokensOf(practitioner.id).writeTokens(tokens);
  const { practice } = useAccount.getState();
  if (practice?.db.accountId === practitioner.id) {
    // A sync that began with the old tokens must end before it could be taken for another expiry.
    await practice.sync.request();
    useAccount.setState({ expired: false });
    return;
  }
  await (practice ? leave(practice, 'keep') : closePractice());
  await markReplaced(practitioner);
  await openPractice(practitioner);
  const opened = useAccount.getState().practice;
  if (opened) await expectClients(opened.db, clientCount);
}

/** What becomes of the records on the device. Those of a `deleted` account are erased too. */
type Fate = 'keep' | 'erase' | 'deleted';

function leave(practice: Practice, records: Fate): Promise<void> {
  const left = closeAccount(practice, records);
  leaving = left.catch(() => undefined);
  return left;
}

async function closeAccount({ db }: Practice, records: Fate) {
  // Marked first, so that an erasing which is cut short can be finished from the sign-in screen.
  await markKept(await getProfile(db), records === 'deleted');
  const tokens = tokensOf(db.accountId);
  const { refreshToken } = (await tokens.readTokens()) ?? {};
  await tokens.forgetTokens();
  await closePractice();
  clearExports();
  // Offline, the server cannot be told; the token is gone from here all the same.
  if (refreshToken) publicApi.logout(refreshToken).catch(() => undefined);
  try {
    if (records !== 'keep') await eraseKept(db.accountId);
  } finally {
    await findKeptAccounts();
  }
}

/** Whether signing out now would leave the records on the device. */
export const useHoldsUnsent = () => useSyncStatus(({ status }) => !status || holdsUnsent(status));

/** Removes the account's records from the device, unless some are here alone. */
export async function signOut(practice: Practice): Promise<void> {
  await leave(practice, (await hasUnsent(practice.db)) ? 'keep' : 'erase');
}

/** For an account that is gone from the server, once the practitioner has agreed. */
export const eraseFromDevice = (practice: Practice) => leave(practice, 'deleted');

export async function deleteAccount(practice: Practice): Promise<void> {
  await practice.api.deleteAccount().catch((error: unknown) => {
    // An earlier try went through, and its answer was lost.
    if (!failedWith(error, 'account_deleted')) throw error;
  });
  await eraseFromDevice(practice);
}
