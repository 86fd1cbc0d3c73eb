import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createFakeApi } from '@saju/records/fake';
import { changeClient, countClients, deleteClient, getClient } from '@/db/clients/clients';
import { saveGroup } from '@/db/groups/groups';
import { listMembers, setMember } from '@/db/groups/members';
import { getProfile, saveProfile } from '@/db/account/profile';
import { savePhrase } from '@/db/phrases/phrases';
import { updatePairIndex } from '@/db/search/pair-index';
import { deleteSession, getSession } from '@/db/sessions/sessions';
import { hasUnsent, readProgress } from '@/db/sync/progress';
import { listSetAside, retrySetAside } from '@/db/sync/set-aside';
import { newDevice, twoDevices } from '@/test/device';
import { deliverAll, networkError, NO_CODE_LIMITS } from '@/test/network';
import { addClient, addSession, editSession } from '@/test/records';
import { eraseAllDatabases } from '@/test/sqlite';

let fake, one, two, client, session, syncAll, notes;
beforeEach(async () => ({ fake, one, two, client, session, syncAll, notes } = await twoDevices()));
afterEach(eraseAllDatabases);

test('a second device gets every kind of record', async () => {
  const group = await saveGroup(one.db, { id: randomUUID(), name: '가족' });
  await setMember(one.db, { groupId: group.id, clientId: client.id, relation: 'parent' });
  expect(await readProgress(one.db)).toMatchObject({ pending: 2 });
  await syncAll();
  expect(await getSession(two.db, session.id)).toEqual(session);
  expect(await listMembers(two.db, group.id)).toEqual([{ client, relation: 'parent' }]);
  expect([await hasUnsent(one.db), await hasUnsent(two.db)]).toEqual([false, false]);
});

test('a save made while its push is under way is sent too', async () => {
  await editSession(one.db, session, { note: '하나' });
  one.link.intercept = async (_, deliver) => {
    one.link.intercept = deliverAll;
    await editSession(one.db, session, { note: '하나 더' });
    return deliver();
  };
  await syncAll();
  expect(await notes(two)).toEqual(['하나 더']);
});

test('once acknowledged, a deletion’s text is in no file of either device, nor on the server', async () => {
  // The last is how the search index spells the pair of U+FFFF and U+FFFF, less a prefix that it may share.
  const traces = ['비밀이야기', '홍길동', '7777-4242', 'z141z3'];
  const tracesOn = ({ storage: { folder } }) => {
    const bytes = Buffer.concat(readdirSync(folder).map((name) => readFileSync(join(folder, name))));
    return traces.filter((trace) => bytes.includes(trace));
  };
  const other = await addClient(one.db);
  for (let index = 1; index <= 40; index++) {
    await addSession(one.db, other, { note: '남는 글 '.repeat(index * 9) });
    const secret = await addSession(one.db, client, { note: '비밀이야기 ' });
    await editSession(one.db, secret, { note: `${'비밀이야기 '.repeat(index * 20)}\uffff\uffff` });
  }
  await syncAll();
  for (const { db } of [one, two]) await updatePairIndex(db);

  await deleteClient(one.db, client.id);
  expect([tracesOn(one), tracesOn(two)]).toEqual([traces, traces]);
  await syncAll();
  expect([tracesOn(one), tracesOn(two)]).toEqual([[], []]);
  expect(JSON.stringify(fake.storedChanges(one.db.accountId))).not.toMatch(/비밀|홍길동/);
});

test.each([500, 413])(
  'while every push gets %i, records and settings still arrive, and the sync fails',
  async (status) => {
    await addClient(two.db);
    await saveProfile(two.db, { sortPref: 'birth' });
    await editSession(one.db, session, { note: '새 글' });
    await saveProfile(one.db, { displayName: '청담' });
    await one.sync();
    two.link.intercept = ({ method }, deliver) => (method === 'GET' ? deliver() : { status, headers: {}, body: '' });
    await expect(two.sync()).rejects.toMatchObject({ code: status === 413 ? 'too_large' : 'bad_response' });
    expect(await notes(two)).toEqual(['새 글']);
    expect(await getProfile(two.db)).toMatchObject({ displayName: '청담', sortPref: 'birth' });
    expect(await readProgress(two.db)).toMatchObject({ pending: 2 });
  },
);

test('a record that is too large for a proxy is set aside, and what follows it is sent', async () => {
  await editSession(two.db, session, { note: '가'.repeat(20_000) });
  await addSession(two.db, client, { note: '뒤의 글' });
  two.link.intercept = ({ body }, deliver) =>
    JSON.stringify(body ?? '').length > 10_000 ? { status: 413, headers: {}, body: '' } : deliver();
  await expect(two.sync()).rejects.toMatchObject({ code: 'too_large' });
  await two.sync();
  await one.sync();
  expect((await notes(one)).sort()).toEqual(['뒤의 글', '처음']);
  expect(await listSetAside(two.db, 5)).toMatchObject([{ id: session.id, reason: 'record: is too large' }]);
});

test('a first sync counts its records, and goes on where it stopped', async () => {
  for (let index = 0; index < 6; index++) await addClient(one.db);
  await one.sync();
  const third = await newDevice(fake);
  third.link.intercept = (_, deliver) => (third.link.requests.length > 2 ? Promise.reject(networkError()) : deliver());
  await expect(third.sync()).rejects.toMatchObject({ code: 'offline' });
  expect(await readProgress(third.db)).toMatchObject({ firstSyncCount: 6, firstSyncTotal: 8, lastSyncedAt: null });

  Object.assign(third.link, { intercept: deliverAll, requests: [] });
  await third.sync();
  expect(third.link.requests).toEqual(['GET /sync/pull', 'GET /account']);
  expect(await readProgress(third.db)).toMatchObject({ firstSyncCount: null, lastSyncedAt: expect.any(String) });
  expect(await countClients(third.db)).toBe(7);
});

test('a refused phrase is listed by its name', async () => {
  await savePhrase(two.db, { name: '신년 인사', text: '새해 복 많이 받으세요' });
  two.link.intercept = ({ body }, deliver) => {
    if (body?.changes) body.changes[0].record.text = 0;
    return deliver();
  };
  await syncAll();
  expect(await listSetAside(two.db, 5)).toMatchObject([{ kind: 'phrase', name: '신년 인사' }]);
});

test('a refused record is set aside, blocks nothing, and later replaces nothing unseen', async () => {
  await editSession(one.db, session, { note: '하나' });
  await addClient(one.db);
  await editSession(two.db, session, { topic: '이사', note: '둘' });
  two.link.intercept = ({ body }, deliver) => {
    if (body?.changes) body.changes[0].record.at = 'yesterday';
    return deliver();
  };
  await syncAll();
  expect([await notes(two), await countClients(two.db), await hasUnsent(two.db)]).toEqual([
    ['둘', '하나 (copy)'],
    2,
    true,
  ]);
  expect(await listSetAside(two.db, 5)).toEqual([
    {
      kind: 'session',
      id: session.id,
      name: '홍길동',
      clientId: client.id,
      topic: '이사',
      reason: expect.stringMatching(/\.at/),
    },
  ]);

  two.link.intercept = deliverAll;
  await retrySetAside(two.db);
  await syncAll();
  expect([await notes(one), await hasUnsent(two.db)]).toEqual([['둘', '하나 (copy)'], false]);
});

test('after the server is restored from a backup, what it lost is sent again, deletions too', async () => {
  const doomed = await addSession(one.db, client, { note: '지울 글' });
  await syncAll();
  const backup = fake.backup();
  await editSession(one.db, session, { note: '백업 뒤' });
  await deleteSession(one.db, doomed.id);
  await syncAll();
  fake.restore(backup);
  await two.sync();
  const third = await newDevice(fake);
  await third.sync();
  expect(await notes(third)).toEqual(['백업 뒤']);
});

test('a pulled chart that disagrees with this release is corrected here, and not sent back', async () => {
  const third = await newDevice(fake);
  third.link.intercept = async (_, deliver) => {
    const reply = await deliver();
    for (const { record } of reply.body.changes ?? []) if (record.pillars) record.pillars.day.stem = 9;
    return reply;
  };
  await third.sync();
  expect([await getClient(third.db, client.id), await hasUnsent(third.db)]).toEqual([client, false]);
});

test('the profile merges by field, and a change made during its request stays queued', async () => {
  await saveProfile(one.db, { displayName: '청담' });
  await saveProfile(two.db, { sortPref: 'birth' });
  await syncAll();
  expect(await getProfile(one.db)).toMatchObject({ displayName: '청담', sortPref: 'birth' });

  await saveProfile(one.db, { sortPref: 'recent' });
  one.link.intercept = async ({ method }, deliver) => {
    if (method === 'PATCH') await saveProfile(one.db, { sortPref: 'birth' });
    return deliver();
  };
  await one.sync();
  expect([(await getProfile(one.db)).sortPref, await hasUnsent(one.db)]).toEqual(['birth', true]);
});

test('what a full server has no room for stays here, pulls go on, and a deletion makes room', async () => {
  const small = createFakeApi({ codeLimits: NO_CODE_LIMITS, storageBytes: 7000 });
  const [full, other] = [await newDevice(small), await newDevice(small)];
  const owner = await addClient(full.db);
  const long = await addSession(full.db, owner, { note: '가'.repeat(2000) });
  await full.sync();
  await other.sync();
  await changeClient(other.db, owner.id, { name: '김민' });
  await other.sync();
  await addSession(full.db, owner, { note: '나'.repeat(2000) });
  await full.sync();
  expect(await readProgress(full.db)).toMatchObject({ overLimit: 1, setAside: 0, pending: 0 });
  expect([(await getClient(full.db, owner.id)).name, await hasUnsent(full.db)]).toEqual(['김민', true]);
  await deleteSession(full.db, long.id);
  await full.sync();
  await other.sync();
  expect([await notes(other, owner), await hasUnsent(full.db)]).toEqual([['나'.repeat(200)], false]);
});

test('a deletion that a full server refuses is sent once, not for ever', async () => {
  const tiny = createFakeApi({ codeLimits: NO_CODE_LIMITS, storageBytes: 10 });
  const full = await newDevice(tiny);
  const owner = await addClient(full.db);
  await full.sync();
  await deleteSession(full.db, (await addSession(full.db, owner)).id);
  full.link.requests.length = 0;
  await full.sync();
  expect(full.link.requests).toEqual(['POST /sync/push', 'GET /sync/pull', 'GET /account']);
});
