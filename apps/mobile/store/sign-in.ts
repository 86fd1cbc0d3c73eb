import type { Database } from '@/db/database';
import { eraseDatabase } from '@/db/open';
import { storage } from '@/db/storage';
import { hasUnsent } from '@/db/sync/progress';
import { clearExports } from '@/lib/platform/export-pdf';
import { useAccount } from './account';
import { closePractice, openPractice, publicApi, tokensOf } from './open-practice';
import type { Practice } from './practice';
import { usePreferences } from './preferences';

/** Reads what the last run left, and opens that account without the network. */
export async function restoreSignIn(): Promise<void> {
  await Promise.all([usePreferences.persist.rehydrate(), useAccount.persist.rehydrate()]);
  const { practitioner, practice } = useAccount.getState();
  if (practitioner && !practice) await openPractice(practitioner);
}

export async function signIn(email: string, code: string): Promise<void> {
  const { practitioner, ...tokens } = await publicApi.verify(email, code);
  await tokensOf(practitioner.id).writeTokens(tokens);
  const { practice } = useAccount.getState();
  if (practice?.db.accountId === practitioner.id) {
    // A sync that began with the old tokens must end before it could be taken for another expiry.
    await practice.sync.request();
    useAccount.setState({ expired: false });
    return;
  }
  await closePractice();
  await openPractice(practitioner);
}

async function leave(db: Database, erase: boolean) {
  const tokens = tokensOf(db.accountId);
  const { refreshToken } = (await tokens.readTokens()) ?? {};
  await tokens.forgetTokens();
  await closePractice();
  clearExports();
  if (erase) await eraseDatabase(db, storage);
  // Offline, the server cannot be told; the token is gone from here all the same.
  if (refreshToken) publicApi.logout(refreshToken).catch(() => undefined);
}

/** Removes the account's records from the device, unless some are here alone. */
export async function signOut({ db }: Practice): Promise<void> {
  await leave(db, !(await hasUnsent(db)));
}

/** For an account that is gone from the server, once the practitioner has agreed. */
export const eraseFromDevice = ({ db }: Practice) => leave(db, true);

export async function deleteAccount(practice: Practice): Promise<void> {
  await practice.api.deleteAccount();
  await eraseFromDevice(practice);
}
