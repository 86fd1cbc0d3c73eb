// A deletion, or the bin, meets an edit that it had not seen.
import { randomUUID } from 'node:crypto';
import { emptyBin, moveToBin, restoreFromBin } from '@/db/bin/bin';
import { changeClient, countClients, deleteClient } from '@/db/clients/clients';
import { putDraft } from '@/db/sessions/drafts';
import { deleteGroup, listGroups, saveGroup } from '@/db/groups/groups';
import { listMembers, removeMember, setMember } from '@/db/groups/members';
import { mergeClients } from '@/db/bin/merge-clients';
import { listReturns } from '@/db/writing/returns';
import { listRivals } from '@/db/sync/rivals';
import { listDraftOffers } from '@/db/sessions/session-lists';
import { changeSession, deleteSession, openSession } from '@/db/sessions/sessions';
import { deleteOrphan, listOrphans, rehomeOrphan } from '@/db/sync/orphans';
import { hasUnsent } from '@/db/sync/progress';
import { readPractice } from '@/db/transfer/export';
import { newDevice, twoDevices } from '@/test/device';
import { deliverAll, networkError } from '@/test/network';
import { addClient, addSession, editSession } from '@/test/records';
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

const orphans = async ({ db }) => (await listOrphans(db)).map(({ name, text }) => `${name}: ${text}`);
const onServer = () => JSON.stringify(fake.storedChanges(one.db.accountId));
const EDITS = {
  phone: ({ db }) => changeClient(db, client.id, { phone: '1' }),
  note: ({ db }) => editSession(db, session, { note: '고침' }),
  session: ({ db }) => addSession(db, client, { note: '새 상담' }),
  standingNote: ({ db }) => changeClient(db, client.id, { standingNote: '용신 수' }),
  followUp: ({ db }) => editSession(db, session, { followUp: '2027-01-01' }),
};

describe.each(ORDERS)('when %s reaches the server first', (_, syncFirst) => {
  async function cross(remove, edit) {
    await remove(one.db);
    await edit(two);
    await syncFirst();
    await syncAll();
  }

  test.each([
    ['phone', []],
    ['followUp', []],
    ['note', ['홍길동: 고침']],
    ['session', ['홍길동: 새 상담']],
    ['standingNote', ['홍길동: 용신 수']],
  ])('a deleted client stays deleted, and a change of %s leaves %j', async (edit, expected) => {
    await changeClient(one.db, client.id, { name: '고친 이름' });
    await cross((db) => deleteClient(db, client.id), EDITS[edit]);
    for (const device of [one, two]) {
      expect([await countClients(device.db), await members(device), await orphans(device)]).toEqual([0, [0], expected]);
    }
    expect(onServer()).not.toMatch(/처음|4242|1987/);
  });

  test('the text of a deleted session is a note without a client, which can go back to the same one', async () => {
    await cross((db) => deleteSession(db, session.id), EDITS.note);
    expect([await notes(one), await listOrphans(one.db)]).toMatchObject([[], [{ name: '홍길동', at: session.at }]]);
    await rehomeOrphan(one.db, (await listOrphans(one.db))[0], client.id);
    await syncAll();
    expect([await notes(two), await orphans(two)]).toEqual([['고침'], []]);
  });

  test('a deleted group stays deleted', async () => {
    await cross(
      (db) => deleteGroup(db, group.id),
      ({ db }) => saveGroup(db, { id: group.id, name: '홍씨네' }),
    );
    expect([await listGroups(one.db), await listGroups(two.db)]).toEqual([[], []]);
  });

  test.each(['note', 'session', 'standingNote'])('an unseen %s brings a client out of the bin, whole', async (edit) => {
    await cross((db) => moveToBin(db, 'client', [client.id]), EDITS[edit]);
    for (const device of [one, two]) {
      expect([await members(device), await listReturns(device.db, 5)]).toMatchObject([[1], [{ id: client.id }]]);
    }
  });

  test.each(['phone', 'followUp'])('a change of %s leaves a client in the bin', async (edit) => {
    await cross((db) => moveToBin(db, 'client', [client.id]), EDITS[edit]);
    expect([await countClients(one.db), await countClients(two.db)]).toEqual([0, 0]);
  });

  test('a group that a merged client joins is joined by the one she became, who can leave it', async () => {
    const keep = await addClient(one.db);
    const groupId = randomUUID();
    await cross(
      (db) => mergeClients(db, { keepId: keep.id, otherId: client.id, birthOfId: keep.id }),
      ({ db }) => setMember(db, { groupId, clientId: client.id, relation: 'spouse' }, '부부'),
    );
    for (const { db } of [one, two])
      expect(await listMembers(db, groupId)).toMatchObject([{ client: { id: keep.id }, relation: 'spouse' }]);
    await removeMember(two.db, { groupId, clientId: keep.id });
    await syncAll();
    for (const { db } of [one, two]) expect(await listMembers(db, groupId)).toEqual([]);
  });

  test('what is written for a merged client goes to the one she became', async () => {
    const keep = await addClient(one.db);
    await cross(
      (db) => mergeClients(db, { keepId: keep.id, otherId: client.id, birthOfId: keep.id }),
      async (device) => Promise.all([EDITS.session(device), EDITS.standingNote(device)]),
    );
    for (const device of [one, two]) {
      expect([await countClients(device.db), await notes(device, keep)]).toEqual([1, ['새 상담', '처음']]);
      expect(await listRivals(device.db, keep.id)).toMatchObject([{ lost: { standingNote: '용신 수' } }]);
    }
  });
});

test('a form that is open on a deleted client saves its text apart, and refuses anything else', async () => {
  two.db.inUse.add({ clientId: client.id });
  await deleteClient(one.db, client.id);
  await syncAll();
  await expect(EDITS.phone(two)).rejects.toMatchObject({ code: 'gone' });
  await EDITS.note(two);
  two.db.inUse.clear();
  await syncAll();
  expect([await countClients(one.db), await orphans(one)]).toEqual([0, ['홍길동: 고침']]);
});

test('a draft for a deleted client is offered once, as a note without a client', async () => {
  const id = randomUUID();
  await putDraft(two.db, { id, clientId: client.id, fields: { note: '쓰던 글' }, basis: {} });
  await deleteClient(one.db, client.id);
  await syncAll();
  expect([await listDraftOffers(two.db, undefined, 5), await orphans(two)]).toEqual([[], ['홍길동: 쓰던 글']]);
  expect((await readPractice(two.db, () => {})).orphans).toMatchObject([{ name: '홍길동', text: '쓰던 글' }]);
  const home = await addClient(two.db);
  await rehomeOrphan(two.db, (await listOrphans(two.db))[0], home.id);
  await syncAll();
  expect([await notes(one, home), await listDraftOffers(two.db, undefined, 5)]).toEqual([['쓰던 글'], []]);
  expect(await two.db.all('SELECT id FROM clients')).toEqual([{ id: home.id }]);
});

test('a member who is added again returns', async () => {
  const member = { groupId: group.id, clientId: client.id, relation: 'child' };
  await removeMember(one.db, member);
  await syncAll();
  await setMember(two.db, member);
  await syncAll();
  expect(await members(one)).toEqual([1]);
});

test('a draft follows its session to another client, and outlasts the deletion of the first', async () => {
  await putDraft(two.db, { id: session.id, clientId: client.id, fields: { note: '쓰던 글' }, basis: {} });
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

test('two devices that merge a pair in opposite ways leave one', async () => {
  const [first, second] = [(await addClient(one.db)).id, (await addClient(one.db)).id];
  await syncAll();
  await mergeClients(one.db, { keepId: first, otherId: second, birthOfId: first });
  await mergeClients(two.db, { keepId: second, otherId: first, birthOfId: second });
  await syncAll();
  expect(await countClients(one.db)).toBe(2);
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

  const found = await listOrphans(two.db);
  expect(found.map(({ text }) => text).sort()).toEqual(['백업에만 있는 글', '지울 글']);
  const home = await addClient(two.db);
  for (const orphan of found) await (orphan.text === '지울 글' ? deleteOrphan : rehomeOrphan)(two.db, orphan, home.id);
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
    await putDraft(one.db, { id: session.id, clientId: client.id, fields: { note: '쓰던 글' }, basis: {} });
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
