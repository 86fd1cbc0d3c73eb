import { createFakeApi } from '@saju/records/fake';
import { getProfile, saveProfile } from '@/db/account/profile';
import { countClients } from '@/db/clients/clients';
import { newDevice } from '@/test/device';
import { networkError, NO_CODE_LIMITS } from '@/test/network';
import { addClient } from '@/test/records';
import { eraseAllDatabases } from '@/test/sqlite';
import { createSync } from './runner';

let fake, device, sync, status;
const onServer = () => fake.storedChanges(device.db.accountId).length;

beforeEach(async () => {
  jest.useFakeTimers();
  fake = createFakeApi({ codeLimits: NO_CODE_LIMITS });
  device = await newDevice(fake);
  sync = createSync({ db: device.db, api: device.api, onStatus: (next) => (status = next) });
});
afterEach(() => {
  sync.stop();
  jest.useRealTimers();
  eraseAllDatabases();
});

test('a save is pending at once, and sent a second later', async () => {
  await addClient(device.db);
  await jest.advanceTimersByTimeAsync(1);
  expect([status.pending, onServer()]).toEqual([1, 0]);
  await jest.advanceTimersByTimeAsync(1000);
  expect([status.state, status.pending, onServer()]).toEqual(['idle', 0, 1]);
});

test('offline it retries with a backoff of at most 30 s, until it gets through', async () => {
  const times = [];
  device.link.intercept = ({ method }) => {
    if (method === 'POST') times.push(Date.now());
    throw networkError();
  };
  await addClient(device.db);
  await jest.advanceTimersByTimeAsync(100_000);
  expect(times.slice(1).map((time, index) => (time - times[index]) / 1000)).toEqual([1, 2, 4, 8, 16, 30, 30]);
  expect(status).toMatchObject({ state: 'offline', pending: 1 });
  device.link.intercept = (_, deliver) => deliver();
  await jest.advanceTimersByTimeAsync(30_000);
  expect(status).toMatchObject({ state: 'idle', pending: 0 });
});

test('requests during a sync become one more sync', async () => {
  let later;
  device.link.intercept = (_, deliver) => {
    later ??= Promise.all([sync.request(), sync.request()]);
    return deliver();
  };
  await sync.request();
  await later;
  expect(device.link.requests).toEqual(['GET /sync/pull', 'GET /account', 'GET /sync/pull', 'GET /account']);
});

test('while it is in front it sees another device’s work, settings and plan within 30 s, for two small requests a time', async () => {
  await sync.request();
  device.link.requests.length = 0;
  await jest.advanceTimersByTimeAsync(60_000);
  expect(device.link.requests).toEqual(Array(3).fill(['GET /sync/pull', 'GET /account']).flat());
  const other = await newDevice(fake);
  await addClient(other.db);
  const settings = { defaultPlaceId: 'busan', plan: 'pro', planExpiresAt: '2099-01-01T00:00:00.000Z' };
  await saveProfile(other.db, settings);
  await other.sync();
  await jest.advanceTimersByTimeAsync(30_000);
  expect(await countClients(device.db)).toBe(1);
  expect(await getProfile(device.db)).toMatchObject(settings);
});

test('going to the background pushes without a timer, as does a save made there, and polling stops', async () => {
  await sync.request();
  await addClient(device.db);
  sync.setInFront(false);
  await jest.advanceTimersByTimeAsync(0);
  expect(onServer()).toBe(1);
  await addClient(device.db);
  await jest.advanceTimersByTimeAsync(0);
  expect([onServer(), jest.getTimerCount()]).toEqual([2, 0]);
  sync.setInFront(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(jest.getTimerCount()).toBe(1);
});

test('an ended sign-in keeps the data and is not retried', async () => {
  fake.revokeSignIns();
  expect(await sync.request()).toBe('needsSignIn');
  device.link.requests.length = 0;
  await addClient(device.db);
  await jest.advanceTimersByTimeAsync(60_000);
  expect([status.state, status.pending, device.link.requests]).toEqual(['needsSignIn', 1, []]);
});

test('a device that knows its account is gone keeps its records and takes no more, also after a restart', async () => {
  await addClient(device.db);
  await device.api.deleteAccount();
  expect(await sync.request()).toBe('accountDeleted');
  sync.stop();
  sync = createSync({ db: device.db, api: device.api, onStatus: (next) => (status = next) });
  await expect(addClient(device.db)).rejects.toMatchObject({ code: 'accountGone' });
  expect([status.state, await countClients(device.db)]).toEqual(['accountDeleted', 1]);
});

test('once stopped it starts no further request', async () => {
  await addClient(device.db);
  device.link.intercept = (_, deliver) => {
    sync.stop();
    return deliver();
  };
  await jest.advanceTimersByTimeAsync(60_000);
  expect(device.link.requests).toEqual(['POST /sync/push']);
});
