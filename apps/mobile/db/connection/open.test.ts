import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { addClient, addSession, openTestDatabase, PRACTITIONER, sessionInput } from '@/test/records';
import { eraseAllDatabases, newStorage } from '@/test/sqlite';
import { countClients, getClient } from '../clients/clients';
import { getDraft, putDraft } from '../sessions/drafts';
import { databaseName } from './open';
import { getProfile, saveProfile } from '../account/profile';
import { getSession, saveSession } from '../sessions/sessions';

let storage, path;
beforeEach(() => {
  storage = newStorage();
  path = join(storage.folder, databaseName(PRACTITIONER.id));
});
afterEach(eraseAllDatabases);

test('records and profile outlast a restart, and another account sees neither', async () => {
  let db = await openTestDatabase({ storage });
  const client = await addClient(db);
  await saveProfile(db, { sortPref: 'birth' });
  await db.close();
  await expect(countClients(db)).rejects.toMatchObject({ code: 'closed' });

  db = await openTestDatabase({ storage });
  expect(await getClient(db, client.id)).toEqual(client);
  expect(await getProfile(db)).toEqual({ ...PRACTITIONER, sortPref: 'birth' });
  const other = await openTestDatabase({ storage, practitioner: { ...PRACTITIONER, id: client.id } });
  expect(await countClients(other)).toBe(0);
});

test('a connection left open by a reload does not shut the app out', async () => {
  await addClient(await openTestDatabase({ storage }));
  const db = await openTestDatabase({ storage });
  await addClient(db);
  expect(await countClients(db)).toBe(2);
});

test('a database from a newer version is refused, and not a byte of it changes', async () => {
  const db = await openTestDatabase({ storage });
  await addClient(db);
  await db.exclusively((sql) => sql.exec('PRAGMA user_version = 999'));
  await db.close();
  const before = readFileSync(path);
  await expect(openTestDatabase({ storage })).rejects.toMatchObject({ code: 'newerVersion' });
  expect(readFileSync(path).equals(before)).toBe(true);
});

test('a file that is no database is reported and kept', async () => {
  const junk = 'not a database '.repeat(999);
  writeFileSync(path, junk);
  await expect(openTestDatabase({ storage })).rejects.toMatchObject({ code: 'cannotOpen' });
  expect(readFileSync(path, 'utf8')).toBe(junk);
});

test('a browser tab that finds the files held says so', async () => {
  const held = new Error("NoModificationAllowedError: Failed to execute 'createSyncAccessHandle'");
  storage.open = () => Promise.reject(held);
  await expect(openTestDatabase({ storage })).rejects.toMatchObject({ code: 'otherTab' });
});

test('on a full disk a save fails whole, its draft stays, and it works once there is room', async () => {
  const db = await openTestDatabase({ storage });
  const client = await addClient(db);
  const earlier = await addSession(db, client, { note: '지난 상담' });
  const input = sessionInput(client.id, { note: '가'.repeat(20_000), clientText: '나'.repeat(20_000) });
  await putDraft(db, { id: input.id, clientId: client.id, fields: { note: '가나' }, basis: {} });

  await db.exclusively((sql) => sql.exec('PRAGMA max_page_count = 1'));
  await expect(saveSession(db, input)).rejects.toMatchObject({ code: 'diskFull' });
  expect(await getDraft(db, input.id)).toMatchObject({ fields: { note: '가나' } });
  expect([await getSession(db, input.id), await getSession(db, earlier.id)]).toEqual([null, earlier]);

  await db.exclusively((sql) => sql.exec('PRAGMA max_page_count = 100000'));
  expect((await saveSession(db, input)).session).toMatchObject(input);
});

test('a failed save rolls back no other, and only commits are announced', async () => {
  const db = await openTestDatabase({ storage });
  const changes = [];
  db.subscribe((change) => changes.push(change));
  await Promise.allSettled([addClient(db, { name: '' }), addClient(db), addClient(db, { name: '' })]);
  expect(await countClients(db)).toBe(1);
  expect(changes).toEqual([{ origin: 'save', kinds: expect.arrayContaining(['client']) }]);
});
