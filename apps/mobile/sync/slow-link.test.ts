import { Buffer } from 'node:buffer';
import { createFakeApi } from '@saju/records/fake';
import { countClients } from '@/db/clients/clients';
import { newDevice } from '@/test/device';
import { networkError, NO_CODE_LIMITS } from '@/test/network';
import { addClient, addSession } from '@/test/records';
import { eraseAllDatabases } from '@/test/sqlite';
import { createSync } from './runner';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  eraseAllDatabases();
});

/** Uncompressed, with 2 s of latency. As on Android, a request that is given up ends as a network error. */
function throttle(link, kilobitsAt) {
  const sizeOf = (body) => Buffer.byteLength(JSON.stringify(body ?? ''));
  link.intercept = async ({ body, signal }, deliver) => {
    const reply = await deliver();
    const ms = 2000 + ((sizeOf(body) + sizeOf(reply.body)) * 8) / kilobitsAt(link.requests.length);
    return new Promise((resolve, reject) => {
      setTimeout(() => resolve(reply), ms);
      signal.addEventListener('abort', () => reject(networkError()));
    });
  };
}

async function syncFor(device, minutes) {
  let status;
  const sync = createSync({ db: device.db, api: device.api, onStatus: (next) => (status = next) });
  void sync.request();
  await jest.advanceTimersByTimeAsync(minutes * 60_000);
  sync.stop();
  return status;
}

test.each([
  ['at 400 kbit/s', () => 400],
  ['when a quick link drops to 100 kbit/s', (requests) => (requests < 4 ? 100_000 : 100)],
])(
  '50 clients with their notes go up and come down %s',
  async (_, kilobitsAt) => {
    const fake = createFakeApi({ codeLimits: NO_CODE_LIMITS });
    const [one, two] = [await newDevice(fake), await newDevice(fake)];
    for (let index = 0; index < 50; index++)
      await addSession(one.db, await addClient(one.db), { note: '가'.repeat(15_000) });
    for (const device of [one, two]) {
      throttle(device.link, kilobitsAt);
      expect(await syncFor(device, 8)).toMatchObject({ pending: 0, firstSyncCount: null });
    }
    expect([await countClients(two.db), (await two.db.all('SELECT 1 FROM sessions')).length]).toEqual([50, 50]);
  },
  60_000,
);
