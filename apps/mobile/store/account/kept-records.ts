// What an account leaves on the device once nobody is signed in to it.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Practitioner } from '@saju/records';
import { create } from 'zustand';
import { failureOf } from '@/db/connection/failure';
import { databaseName } from '@/db/connection/open';
import { listStoredFiles, storage } from '@/db/connection/storage';
import { tokensOf } from '../shell/open-practice';

/** `left` is missing for a database of which only the file is known. */
export type KeptAccount = { id: string; left?: { email: string; at: string }; isDeleted?: boolean };

const PREFIX = 'kept.';
const ACCOUNT_ID = /[\da-f]{8}-[\da-f-]{27}/;

export const useKeptAccounts = create<{ accounts: KeptAccount[] }>(() => ({ accounts: [] }));

const keysWith = async (part: string) => (await AsyncStorage.getAllKeys()).filter((key) => key.includes(part));

/** Call it while no database is open. */
export async function findKeptAccounts(): Promise<void> {
  const marks = await AsyncStorage.multiGet(await keysWith(PREFIX));
  const marked = marks.flatMap(([, json]): KeptAccount[] => (json ? [JSON.parse(json)] : []));
  // A folder that cannot be read must not keep anyone from signing in or out.
  const files = await listStoredFiles().catch(() => []);
  const unmarked = files.flatMap((name) => {
    const id = ACCOUNT_ID.exec(name)?.[0];
    return id && name === databaseName(id) && !marked.some((account) => account.id === id) ? [{ id }] : [];
  });
  useKeptAccounts.setState({ accounts: [...marked, ...unmarked] });
}

const mark = (account: KeptAccount) => AsyncStorage.setItem(PREFIX + account.id, JSON.stringify(account));

export const markKept = ({ id, email }: Practitioner, isDeleted: boolean) =>
  mark({ id, left: { email, at: new Date().toISOString() }, isDeleted });

/** An email gets another id only after its account was deleted. */
export async function markReplaced({ id, email }: Practitioner): Promise<void> {
  for (const account of useKeptAccounts.getState().accounts) {
    if (account.left?.email === email && account.id !== id) await mark({ ...account, isDeleted: true });
  }
}

/** Removes a closed database, its tokens, and every stored value whose key names its account. */
export async function eraseKept(accountId: string): Promise<void> {
  const name = databaseName(accountId);
  try {
    // Opening makes the file if an earlier attempt removed it: a phone fails to remove a missing one.
    await (await storage.open(name)).closeAsync();
    await storage.remove(name);
  } catch (error) {
    throw failureOf(error, 'failed');
  }
  await tokensOf(accountId).forgetTokens();
  await AsyncStorage.multiRemove(await keysWith(accountId));
  await findKeptAccounts();
}
