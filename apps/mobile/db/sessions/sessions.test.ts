import {
  addClient,
  addSession,
  clientInput,
  editSession,
  openTestDatabase,
  readAll,
  sessionInput,
} from '@/test/records';
import { eraseAllDatabases } from '@/test/sqlite';
import { changeClient, deleteClient, getClient } from '../clients/clients';
import { discardDraft, getDraft, putDraft } from './drafts';
import { searchHistory } from '../search/sessions';
import {
  countFollowUps,
  countHistory,
  countSessions,
  listAlsoAbout,
  listFollowUps,
  listSessions,
} from './session-lists';
import { changeSession, deleteSession, getSession, saveSession } from './sessions';

let db, client;
beforeEach(async () => {
  db = await openTestDatabase();
  client = await addClient(db);
});
afterEach(eraseAllDatabases);

const draftOf = ({ id, clientId, note }) => ({ id, clientId, fields: { note }, basis: {} });

test('text reads back as it was typed', async () => {
  const note = `'"\\u0000 % _ \\ $id\r\n\t😀 {"a":1}`;
  const session = await addSession(db, client, { note, topic: '[1]', clientText: '12' });
  expect(await getSession(db, session.id)).toEqual({ ...session, note, topic: '[1]', clientText: '12' });
});

test('a session keeps the pillars it was first read with', async () => {
  const session = await addSession(db, client);
  await changeClient(db, client.id, { ...clientInput({ id: client.id }), birthTime: '22:00' });
  expect((await getClient(db, client.id)).pillars).not.toEqual(client.pillars);
  expect((await editSession(db, session, { note: '고침' })).pillarsAsRead).toEqual(client.pillars);
});

test('saving removes the draft, and saving the same text again is no save', async () => {
  const input = sessionInput(client.id, { note: '이사' });
  const saved = await saveSession(db, input);
  await putDraft(db, draftOf(input));
  expect(await saveSession(db, input)).toEqual(saved);
  expect(await getDraft(db, input.id)).toBeNull();
});

test('text past the limit is refused, and stays whole in its draft', async () => {
  const input = sessionInput(client.id, { note: `${'가'.repeat(200_000)}\0\ud83d` });
  await putDraft(db, draftOf(input));
  await expect(saveSession(db, input)).rejects.toMatchObject({ code: 'invalid' });
  expect(await getDraft(db, input.id)).toMatchObject(draftOf(input));
  await discardDraft(db, input.id);
  expect(await getDraft(db, input.id)).toBeNull();
});

test('a history pages newest first, with first lines only', async () => {
  for (const day of [2, 5, 1, 4, 4, 3]) {
    await addSession(db, client, { at: `2026-01-0${day}T00:00:00.000Z`, note: `\n ${day}${'글'.repeat(999)}` });
  }
  await addSession(db, await addClient(db));
  await deleteSession(db, (await addSession(db, client)).id);
  const history = await readAll((page) => listSessions(db, client.id, page), 2);
  expect(history.map(({ firstLines }) => firstLines)).toEqual([5, 4, 4, 3, 2, 1].map((day) => day + '글'.repeat(199)));
  expect(await countSessions(db, client.id)).toBe(6);
});

test('follow-ups stay due until done, and a new date opens one again', async () => {
  const [soon, overdue] = [
    await addSession(db, client, { followUp: '2026-03-08' }),
    await addSession(db, client, { followUp: '2026-02-01' }),
  ];
  await addSession(db, client, { followUp: '2026-03-09' });
  const due = async () => (await listFollowUps(db, '2026-03-08', 10)).map(({ id }) => id);
  expect(await due()).toEqual([overdue.id, soon.id]);

  await changeSession(db, overdue.id, { followUpDone: true });
  await editSession(db, overdue, { note: '통화함' });
  expect(await due()).toEqual([soon.id]);
  await editSession(db, overdue, { followUp: '2026-03-01' });
  expect(await countFollowUps(db, '2026-03-08')).toBe(2);
  await deleteSession(db, soon.id);
  await expect(changeSession(db, soon.id, { followUpDone: true })).rejects.toMatchObject({ code: 'gone' });
});

test('pillars follow the client while a visit is planned and at each save on its day, and then hold', async () => {
  const HOUR = 3_600_000;
  let now = new Date(2027, 0, 5, 9).getTime();
  db = await openTestDatabase({ now: () => now });
  client = await addClient(db);
  const booked = await addSession(db, client, { at: new Date(2027, 0, 6, 14).toISOString() });
  const correct = (birthTime) => changeClient(db, client.id, { ...clientInput({ id: client.id }), birthTime });
  const hourAsRead = async () =>
    '子丑寅卯辰巳午未申酉戌亥'[(await getSession(db, booked.id)).pillarsAsRead.hour.branch];

  await correct('11:30');
  expect(await hourAsRead()).toBe('巳');
  now += 30 * HOUR;
  await correct('13:30');
  expect(await hourAsRead()).toBe('午');
  await editSession(db, booked, { note: '봄' });
  await correct('15:30');
  expect(await hourAsRead()).toBe('午');
  await editSession(db, booked, { note: '다시 봄' });
  expect(await hourAsRead()).toBe('未');
  now += 12 * HOUR;
  const corrected = (await correct('17:30')).client;
  await editSession(db, booked, { note: '다음 날' });
  expect(await hourAsRead()).toBe('未');
  await changeSession(db, booked.id, { pillarsAsRead: corrected.pillars });
  expect(await hourAsRead()).toBe('申');
});

test('a session that names others is listed, counted and found in their histories, once', async () => {
  const son = await addClient(db, { name: '김아들' });
  const on = (day) => `2026-01-0${day}T00:00:00.000Z`;
  for (const day of [1, 3, 5]) await addSession(db, son, { at: on(day), note: `${day} 본인` });
  const shared = [];
  for (const day of [2, 4]) {
    shared.push(await addSession(db, client, { at: on(day), note: `${day} 진학`, aboutClientIds: [son.id] }));
  }
  await addSession(db, client, { note: '진학, 어머니만' });
  const history = async () => (await readAll((page) => listSessions(db, son.id, page), 2)).map((s) => s.firstLines);

  expect(await history()).toEqual(['5 본인', '4 진학', '3 본인', '2 진학', '1 본인']);
  expect([await countHistory(db, son.id), await countSessions(db, son.id)]).toEqual([5, 3]);
  expect((await searchHistory(db, son.id, '진학')).items.map(({ name }) => name)).toEqual(['김민준', '김민준']);
  expect([await listAlsoAbout(db, client.id), await listAlsoAbout(db, son.id)]).toEqual([['김아들'], []]);

  await changeSession(db, shared[0].id, { clientId: son.id });
  expect((await getSession(db, shared[0].id)).aboutClientIds).toEqual([]);
  await deleteClient(db, client.id);
  expect(await history()).toEqual(['5 본인', '3 본인', '2 진학', '1 본인']);
});
