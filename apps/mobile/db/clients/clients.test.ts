import { randomUUID } from 'node:crypto';
import { pillarHanja } from '@saju/engine';
import { addClient, addSession, clientInput, openTestDatabase, readAll } from '@/test/records';
import { eraseAllDatabases } from '@/test/sqlite';
import { refreshCharts } from './charts';
import { findSameClients, listClients } from './client-list';
import { changeClient, countClients, deleteClient, getClient, getClients, saveClient } from './clients';
import { putDraft } from '../sessions/drafts';
import { listGroups, saveGroup } from '../groups/groups';
import { setMember } from '../groups/members';
import { deleteSession, getSession } from '../sessions/sessions';

let db, clock;
beforeEach(async () => {
  clock = Date.UTC(2026, 0, 1);
  db = await openTestDatabase({ now: () => clock });
});
afterEach(eraseAllDatabases);

const names = async (sort) => (await readAll((page) => listClients(db, sort, page), 2)).map(({ name }) => name);

test('a saved client has its chart and lunar date, and reads back the same', async () => {
  const client = await addClient(db, { name: ` ${'김민준'.normalize('NFD')} ` });
  expect(Object.values(client.pillars).map(pillarHanja)).toEqual(['丁卯', '丁未', '乙丑', '庚辰']);
  expect(client).toMatchObject({ name: '김민준', lunarBirthDate: '1987-06-20', lunarLeap: false, timeUnknown: false });
  expect(client.correctedBirthAt).toMatch(/^1987-07-15T08:22/);
  expect(await getClient(db, client.id)).toEqual(client);
});

test('an unknown time has no hour pillar, and a named hour has its own branch', async () => {
  const unknown = await addClient(db, { birthTime: null, solarBirthDate: '2025-07-25' });
  expect(unknown).toMatchObject({
    timeUnknown: true,
    correctedBirthAt: null,
    lunarBirthDate: '2025-06-01',
    lunarLeap: true,
  });
  expect(unknown.pillars.hour).toBeUndefined();
  expect(await addClient(db, { birthTime: null, namedHour: 2 })).toMatchObject({
    timeUnknown: false,
    pillars: { hour: { branch: 2 } },
  });
});

test('a double tap makes one client, even at the cap', async () => {
  const input = clientInput();
  const [first, second] = await Promise.all([saveClient(db, input, { cap: 1 }), saveClient(db, input, { cap: 1 })]);
  expect(second).toEqual(first);
  expect(await countClients(db)).toBe(1);
});

test('the cap refuses an addition but no edit, and a deletion frees a slot', async () => {
  const first = await addClient(db);
  const results = await Promise.allSettled([1, 2].map(() => saveClient(db, clientInput(), { cap: 2 })));
  expect(results.map(({ reason }) => reason?.code)).toEqual([undefined, 'clientCap']);
  await changeClient(db, first.id, { name: '김민수' });
  await deleteClient(db, first.id);
  await saveClient(db, clientInput(), { cap: 2 });
  expect(await countClients(db)).toBe(2);
});

test('a faulty field is refused by name, and limits count code points', async () => {
  await expect(addClient(db, { name: '  ' })).rejects.toMatchObject({
    code: 'invalid',
    message: expect.stringMatching(/^name/),
  });
  await expect(addClient(db, { name: '가'.repeat(41) })).rejects.toMatchObject({ code: 'invalid' });
  await expect(addClient(db, { solarBirthDate: '2023-02-30' })).rejects.toMatchObject({ code: 'noSuchSolarDate' });
  await addClient(db, { name: '𠀀'.repeat(40) });
  expect(await countClients(db)).toBe(1);
});

test('a save moves time forward when the clock has gone back', async () => {
  const client = await addClient(db);
  clock -= 60_000;
  expect((await changeClient(db, client.id, { memo: '단골' })).client).toMatchObject({
    createdAt: '2026-01-01T00:00:00.000Z',
    updatedAt: '2026-01-01T00:00:00.001Z',
  });
});

test('the four sorts page through every client', async () => {
  const added = {};
  for (const [name, year] of [
    ['박서연', 1990],
    ['alice', 2001],
    ['김민준', 1975],
    ['Bob', 1960],
    ['이도윤', 1980],
  ]) {
    clock += 1000;
    added[name] = await addClient(db, { name, solarBirthDate: `${year}-03-01` });
  }
  await addSession(db, added.박서연, { at: '2025-01-01T00:00:00.000Z' });
  await addSession(db, added.김민준, { at: '2024-01-01T00:00:00.000Z' });
  const latest = await addSession(db, added.김민준, { at: '2025-06-01T00:00:00.000Z' });

  expect(await names('name')).toEqual(['alice', 'Bob', '김민준', '박서연', '이도윤']);
  expect(await names('birth')).toEqual(['Bob', '김민준', '이도윤', '박서연', 'alice']);
  expect(await names('created')).toEqual(['이도윤', 'Bob', '김민준', 'alice', '박서연']);
  expect(await names('recent')).toEqual(['김민준', '박서연', '이도윤', 'Bob', 'alice']);
  await deleteSession(db, latest.id);
  expect((await names('recent')).slice(0, 2)).toEqual(['박서연', '김민준']);
  expect(await getClient(db, added.김민준.id)).toEqual(added.김민준);
});

test('a row tells of a namesake, and the same name and birth date can be looked up', async () => {
  const first = await addClient(db);
  const second = await addClient(db, { name: '김 민준', solarBirthDate: '1990-05-05' });
  expect((await listClients(db, 'name')).items[0]).toMatchObject({
    id: first.id,
    name: '김민준',
    gender: 'M',
    calendarInput: 'solar',
    solarBirthDate: '1987-07-15',
    lunarBirthDate: '1987-06-20',
    lunarLeap: false,
    dayPillar: { stem: 1, branch: 1 },
    lastConsultedAt: null,
    hasNamesake: true,
  });
  expect(await findSameClients(db, clientInput())).toMatchObject([{ id: first.id }]);
  expect(await findSameClients(db, first)).toEqual([]);
  await deleteClient(db, second.id);
  expect((await listClients(db, 'name')).items).toMatchObject([{ hasNamesake: false }]);
});

test('deleting a client takes its sessions, drafts and memberships, and nobody else’s', async () => {
  const [gone, kept] = [await addClient(db), await addClient(db)];
  const group = await saveGroup(db, { id: randomUUID(), name: '가족' });
  const sessions = [];
  for (const client of [gone, kept]) {
    sessions.push(await addSession(db, client));
    await setMember(db, { groupId: group.id, clientId: client.id, relation: 'child' });
    await putDraft(db, { id: randomUUID(), clientId: client.id, fields: { note: '쓰던 글' }, basis: {} });
  }
  await deleteClient(db, gone.id);
  expect(await getClients(db, [gone.id, kept.id])).toEqual([kept]);
  expect(await Promise.all(sessions.map(({ id }) => getSession(db, id)))).toEqual([null, sessions[1]]);
  expect(await listGroups(db)).toMatchObject([{ memberCount: 1 }]);
  expect(await db.all('SELECT clientId FROM drafts')).toMatchObject([{ clientId: kept.id }]);
});

test('a new release corrects cached pillars, which is no save, and looks only once', async () => {
  const client = await addClient(db);
  const spoil = () =>
    db.exclusively((sql) => sql.run(`UPDATE clients SET pillars = json_set(pillars, '$.day.stem', 9)`));
  const versions = await db.all('SELECT * FROM versions');
  const changes = [];
  db.subscribe((change) => changes.push(change.origin));

  await spoil();
  await refreshCharts(db, '1.1.0');
  expect(await getClient(db, client.id)).toEqual(client);
  expect(await db.all('SELECT * FROM versions')).toEqual(versions);
  await spoil();
  await refreshCharts(db, '1.1.0');
  expect(changes).toEqual(['device']);
});
