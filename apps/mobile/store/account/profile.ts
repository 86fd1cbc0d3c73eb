import type { AccountPatch } from '@saju/records';
import { saveProfile } from '@/db/account/profile';
import { useDb } from '../shell/practice';

/** Saves the given settings on the device. They reach the server with the next sync. */
export function useChangeProfile() {
  const db = useDb();
  return (fields: AccountPatch) => saveProfile(db, fields);
}
