// What an account leaves on the device once nobody is signed in to it.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Practitioner } from '@saju/records';
import { create } from 'zustand';
import { failureOf } from '@/db/failure';
import { databaseName } from '@/db/open';
import { storage } from '@/db/storage';

export type KeptAccount = { id: string; email: string; leftAt: string };

const PREFIX = 'kept.';

export const useKeptAccounts = create<{ accounts: KeptAccount[] }>(() => ({ accounts: [] }));

const keysWith = async (part: string) => (await AsyncStorage.getAllKeys()).filter((key) => key.includes(part));

export async function findKeptAccounts(): Promise<void> {
  const entries = await AsyncStorage.multiGet(await keysWith(PREFIX));
  useKeptAccounts.setState({ accounts: entries.flatMap(([, json]) => (json ? [JSON.parse(json)] : [])) });
}

export function markKept({ id, email }: Practitioner): Promise<void> {
  const account: KeptAccount = { id, email, leftAt: new Date().toISOString() };
  return AsyncStorage.setItem(PREFIX + id, JSON.stringify(account));
}

/** Removes a closed database, and every stored value whose key names its account. */
export async function eraseKept(accountId: string): Promise<void> {
  const name = databaseName(accountId);
  try {
    // Opening makes the file if an earlier attempt removed it: a phone fails to remove a missing one.
    await (await storage.open(name)).closeAsync();
    await storage.remove(name);
  } catch (error) {
    throw failureOf(error, 'failed');
  }
  await AsyncStorage.multiRemove(await keysWith(accountId));
  await findKeptAccounts();
}
