// A deletion, or the bin, meets an edit that it had not seen.
import { randomUUID } from 'node:crypto';
import { emptyBin, moveToBin, restoreFromBin } from '@/db/bin/bin';
import { changeClient, countClients, deleteClient } from '@/db/clients/clients';
import { putDraft } from '@/db/sessions/drafts';
import { deleteGroup, listGroups, saveGroup } from '@/db/groups/groups';
import { setMember } from '@/db/groups/members';
import { mergeClients } from '@/db/bin/merge-clients';
import { dismissReturns, listReturns } from '@/db/sync/returns';
import { confirmBirth, isBirthInDoubt } from '@/db/sync/rivals';
import { changeSession, deleteSession, openSession } from '@/db/sessions/sessions';
import { readState } from '@/db/connection/state';
import { deleteOrphan, listOrphans, rehomeOrphan } from '@/db/sync/orphans';
import { hasUnsent } from '@/db/sync/progress';
import { newDevice, twoDevices } from '@/test/device';
import { deliverAll, networkError } from '@/test/network';
import { addClient, addSession, clientInput, editSession } from '@/test/records';
import { eraseAllDatabases } from '@/test/sqlite';

const DAY_MS = 86_400_000;

let fake, clock, one, two, client, session, syncAll, notes, group;
beforeEach(async () => {
  ({ fake, clock, one, two, client, session, syncAll, notes } = await twoDevices());
  group = await saveGroup(one.db, { id: randomUUID(), name: '가족' });
  await setMember(one.db, { groupId: group.id, clientId: client.id, relation: 'parent' });
  await deleteSession(one.db, (await addSession(one.db, client, { note: '따로 지운 글' })).id);
  await syncAll();
});
afterEach(eraseAllDatabases);

const members = async ({ db }) => (await listGroups(db)).map(({ memberCount }) => memberCount);
const ORDERS = [
  ['the deletion', () => one.sync()],
  ['the edit', () => two.sync()],
];

describe.each(ORDERS)('when %s reaches the server first', (_, syncFirst) => {
  test.each([
    ['a phone number', ({ db }) => changeClient(db, client.id, { phone: '1' }), ['처음']],
    ['a rewritten note', ({ db }) => editSession(db, session, { note: '고침' }), ['고침']],
    ['a new session', ({ db }) => addSession(db, client, { note: '새 상담' }), ['새 상담', '처음']],
  ])('%s brings a deleted client back whole, with a notice', async (_, edit, expected) => {
    await deleteClient(one.db, client.id);
    await edit(two);
    await syncFirst();
    await syncAll();
    for (const device of [one, two]) {
      expect([await notes(device), await members(device)]).toEqual([expected, [1]]);
      expect(await listReturns(device.db, 5)).toEqual([{ kind: 'client', id: client.id, name: '홍길동' }]);
    }
    await dismissReturns(one.db);
    await deleteClient(one.db, client.id);
    await syncAll();
    expect([await countClients(two.db), await listReturns(one.db, 5)]).toEqual([0, []]);
  });

  test('a new name brings a deleted group back with its members', async () => {
    await deleteGroup(one.db, group.id);
    await saveGroup(two.db, { id: group.id, name: '홍씨네' });
    await syncFirst();
    await syncAll();
    expect(await listGroups(one.db)).toMatchObject([{ name: '홍씨네', memberCount: 1 }]);
    expect(await listReturns(one.db, 5)).toMatchObject([{ kind: 'group' }]);
  });

  test('a new session brings its client out of the bin, where it would have been lost unread', async () => {
    await moveToBin(one.db, 'client', [client.id]);
    await addSession(two.db, client, { note: '새 상담' });
    await syncFirst();
    await syncAll();
    expect([await notes(one), await listReturns(one.db, 5)]).toMatchObject([['새 상담', '처음'], [{ id: client.id }]]);
  });
});

test('a client deleted elsewhere waits for a draft, whose saving brings it back whole', async () => {
  const id = randomUUID();
  await putDraft(two.db, { id, clientId: client.id, fields: { note: '쓰던 글' }, seen: {} });
  await deleteClient(one.db, client.id);
  await syncAll();
  expect([await countClients(two.db), (await openSession(two.db, id)).client.name]).toEqual([0, '홍길동']);
  await addSession(two.db, client, { id, note: '쓰던 글' });
  await syncAll();
  expect([await notes(one), await members(one)]).toEqual([['쓰던 글', '처음'], [1]]);
});

test('a client that comes back from before a correction says so, until the birth is confirmed', async () => {
  await changeClient(one.db, client.id, clientInput({ id: client.id, birthTime: '14:30' }));
  await deleteClient(one.db, client.id);
  await one.sync();
  await changeClient(two.db, client.id, { phone: '1' });
  await syncAll();
  expect([await isBirthInDoubt(one.db, client.id), await isBirthInDoubt(two.db, client.id)]).toEqual([true, true]);
  await confirmBirth(two.db, client.id);
  await syncAll();
  expect(await isBirthInDoubt(one.db, client.id)).toBe(false);
});

test('a deletion by bare rows that meets an edit also ends whole', async () => {
  const times = (ms) => ({
    updatedAt: new Date(clock.ms + ms).toISOString(),
    deletedAt: new Date(clock.ms + ms).toISOString(),
  });
  const marker = (kind, record, ms) => ({ kind, record: { ...record, ...times(ms) } });
  const { lastPulledAt } = await readState(one.db);
  await one.api.push({ lastPulledAt, changes: [marker('session', session, 10), marker('client', client, 11)] });
  clock.ms += 60_000;
  await changeClient(two.db, client.id, { phone: '1' });
  await syncAll();
  expect([await notes(one), await isBirthInDoubt(one.db, client.id)]).toEqual([['처음'], false]);
});

test('a draft follows its session to another client, and outlasts the deletion of the first', async () => {
  await putDraft(two.db, { id: session.id, clientId: client.id, fields: { note: '쓰던 글' }, seen: {} });
  const home = await addClient(one.db);
  await changeSession(one.db, session.id, { clientId: home.id });
  await syncAll();
  await deleteClient(two.db, client.id);
  await syncAll();
  expect(await openSession(two.db, session.id)).toMatchObject({
    client: { id: home.id },
    draft: { fields: { note: '쓰던 글' } },
  });
});

test('two devices that merge a pair in opposite ways do not bin both', async () => {
  const [first, second] = [(await addClient(one.db)).id, (await addClient(one.db)).id];
  await syncAll();
  await mergeClients(one.db, { keepId: first, otherId: second, birthOfId: first });
  await mergeClients(two.db, { keepId: second, otherId: first, birthOfId: second });
  await syncAll();
  expect(await countClients(one.db)).toBeGreaterThan(1);
});

test('a device whose sync broke off after its push is not erased by signing out', async () => {
  await deleteClient(one.db, client.id);
  one.link.intercept = ({ method }, deliver) => (method === 'GET' ? Promise.reject(networkError()) : deliver());
  await expect(one.sync()).rejects.toMatchObject({ code: 'offline' });
  expect(await hasUnsent(one.db)).toBe(true);
  one.link.intercept = deliverAll;
  await one.sync();
  expect(await hasUnsent(one.db)).toBe(false);
});

test('a note that a restored server holds for a deleted client is shown, and can be moved or deleted', async () => {
  const gone = await newDevice(fake);
  await gone.sync();
  for (const note of ['백업에만 있는 글', '지울 글']) await addSession(gone.db, client, { note });
  const before = fake.backup();
  await gone.sync();
  const withNotes = fake.backup();
  fake.restore(before);
  await deleteClient(one.db, client.id);
  await syncAll();
  fake.restore(withNotes);
  await syncAll();

  const orphans = await listOrphans(two.db);
  expect(orphans.map(({ text }) => text).sort()).toEqual(['백업에만 있는 글', '지울 글']);
  const home = await addClient(two.db);
  for (const orphan of orphans)
    await (orphan.text === '지울 글' ? deleteOrphan : rehomeOrphan)(two.db, orphan, home.id);
  await syncAll();
  expect([await notes(one, home), await listOrphans(one.db)]).toEqual([['백업에만 있는 글'], []]);
});

describe('the bin', () => {
  const isStored = async ({ db }) => (await db.all('SELECT 1 FROM clients')).length > 0;

  test('syncs, frees a slot, and gives back sessions and memberships within the free limit', async () => {
    await moveToBin(one.db, 'client', [client.id]);
    await syncAll();
    expect([await countClients(two.db), await notes(two), await members(two)]).toEqual([0, [], [0]]);
    await addClient(two.db);
    await expect(restoreFromBin(two.db, 'client', client.id, { cap: 1 })).rejects.toMatchObject({ code: 'clientCap' });
    await restoreFromBin(two.db, 'client', client.id, { cap: 2 });
    await syncAll();
    expect([await notes(one), await members(one), await listReturns(one.db, 5)]).toEqual([['처음'], [1], []]);
  });

  test('is purged after 30 days and not before', async () => {
    await moveToBin(one.db, 'client', [client.id]);
    await syncAll();
    clock.ms += 29 * DAY_MS;
    await syncAll();
    expect(await isStored(one)).toBe(true);
    clock.ms += DAY_MS;
    await syncAll();
    expect([await isStored(one), await isStored(two)]).toEqual([false, false]);
    expect(JSON.stringify(fake.storedChanges(one.db.accountId))).not.toMatch(/홍길동|처음/);
  });

  test.each([
    ['the device that binned it', () => (one.skewMs = 0)],
    ['another device', () => (two.skewMs = 4000 * DAY_MS)],
    ['the server', () => (clock.serverSkewMs = 100 * DAY_MS)],
  ])('is not emptied by a wrong clock on %s', async (_, goWrong) => {
    one.skewMs = -4000 * DAY_MS;
    await moveToBin(one.db, 'client', [client.id]);
    await syncAll();
    goWrong();
    await syncAll();
    await restoreFromBin(two.db, 'client', client.id);
    expect(await notes(two)).toEqual(['처음']);
  });

  test('gives up a session that it had not seen, even from a device that once wrote under a clock far ahead', async () => {
    two.skewMs = 4000 * DAY_MS;
    await editSession(two.db, session, { note: '앞선 시계' });
    two.skewMs = 0;
    await syncAll();
    await moveToBin(one.db, 'client', [client.id]);
    await addSession(two.db, client, { note: '새 상담' });
    await syncAll();
    expect(await notes(one)).toEqual(['새 상담', '앞선 시계']);
  });

  test('can be emptied at once, drafts and all', async () => {
    await putDraft(one.db, { id: session.id, clientId: client.id, fields: { note: '쓰던 글' }, seen: {} });
    await moveToBin(one.db, 'session', [session.id]);
    await emptyBin(one.db);
    await syncAll();
    for (const { db } of [one, two]) {
      expect([await db.all('SELECT id FROM sessions UNION SELECT id FROM drafts'), await countClients(db)]).toEqual([
        [],
        1,
      ]);
    }
  });
});
