import { createFakeApi } from '@saju/records/fake';
import { listSessions } from '@/db/sessions/session-lists';
import { createCycle } from '@/sync/cycle';
import { NO_CODE_LIMITS, signIn } from './network';
import { addClient, addSession, openTestDatabase } from './records';
import { newStorage } from './sqlite';

/** A signed-in device without timers: `sync()` runs one cycle. */
export async function newDevice(fake, { storage = newStorage(), email = undefined, ...options } = {}) {
  const account = await signIn(fake, email);
  const db = await openTestDatabase({ storage, practitioner: account.practitioner, ...options });
  const device = { ...account, db, storage };
  const hooks = { isStopped: () => false, onProgress() {} };
  return Object.assign(device, { sync: createCycle({ db, api: account.api, ...hooks }) });
}

/** Two devices that both have one client with one session. Each has a `skewMs` from the shared `clock`. */
export async function twoDevices() {
  const clock = { ms: Date.UTC(2026, 0, 1), serverSkewMs: 0 };
  const fake = createFakeApi({ now: () => clock.ms + clock.serverSkewMs, codeLimits: NO_CODE_LIMITS, pageRecords: 3 });
  const devices = [];
  for (const index of [0, 1])
    devices.push(await newDevice(fake, { now: () => clock.ms++ + (devices[index]?.skewMs ?? 0) }));
  const [one, two] = devices;
  const client = await addClient(one.db, { name: '홍길동', phone: '010-7777-4242' });
  const session = await addSession(one.db, client, { note: '처음' });
  async function syncAll() {
    for (const device of [one, two, one, two]) await device.sync();
  }
  await syncAll();
  const notes = async ({ db }, { id } = client) =>
    (await listSessions(db, id)).items.map((item) => item.firstLines + (item.conflictCopy ? ' (copy)' : '')).sort();
  return { fake, clock, one, two, client, session, syncAll, notes };
}
