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
import { changeClient, getClient } from '../clients/clients';
import { discardDraft, getDraft, putDraft } from './drafts';
import { countFollowUps, countSessions, listFollowUps, listSessions } from './session-lists';
import { changeSession, deleteSession, getSession, saveSession } from './sessions';

let db, client;
beforeEach(async () => {
  db = await openTestDatabase();
  client = await addClient(db);
});
afterEach(eraseAllDatabases);

const draftOf = ({ id, clientId, note }) => ({ id, clientId, fields: { note }, seen: {} });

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
