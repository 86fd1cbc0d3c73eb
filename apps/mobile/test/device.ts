import { createCycle } from '@/sync/cycle';
import { signIn } from './network';
import { openTestDatabase } from './records';
import { newStorage } from './sqlite';

/** A signed-in device without timers: `sync()` runs one cycle. */
export async function newDevice(fake, { storage = newStorage(), email = undefined, ...options } = {}) {
  const account = await signIn(fake, email);
  const db = await openTestDatabase({ storage, practitioner: account.practitioner, ...options });
  const device = { ...account, db, storage };
  const hooks = { isStopped: () => false, onProgress() {} };
  return Object.assign(device, { sync: createCycle({ db, api: account.api, ...hooks }) });
}
