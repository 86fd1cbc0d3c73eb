import { Buffer } from 'node:buffer';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { addClient, openTestDatabase, sessionInput } from '@/test/records';
import { eraseAllDatabases, newStorage } from '@/test/sqlite';
import { deleteClient } from '../clients/clients';
import { discardDraft, getDraft, putDraft } from './drafts';
import { keepEarlierText, listEarlierTexts } from './earlier-texts';
import { deleteSession, saveSession } from './sessions';

let storage, db, input;
beforeEach(async () => {
  storage = newStorage();
  db = await openTestDatabase({ storage });
  input = sessionInput((await addClient(db)).id);
});
afterEach(eraseAllDatabases);

const type = (fields) => putDraft(db, { id: input.id, clientId: input.clientId, fields, basis: {} });
const earlier = async () => (await listEarlierTexts(db, input.id)).map(({ text }) => text);
const isOnDisk = (text) =>
  Buffer.concat(readdirSync(storage.folder).map((name) => readFileSync(join(storage.folder, name)))).includes(text);

test.each([
  ['discarded', () => discardDraft(db, input.id)],
  ['deleted', () => deleteSession(db, input.id)],
  ['deleted with its client', () => deleteClient(db, input.clientId)],
])('a draft that is %s before any save is in no file, nor is what was cut from it', async (_, erase) => {
  await keepEarlierText(db, input.id, 'note', '잘라낸 비밀');
  await type({ note: '남은 비밀' });
  expect([isOnDisk('잘라낸 비밀'), isOnDisk('남은 비밀')]).toEqual([true, true]);
  await erase();
  expect(isOnDisk('비밀')).toBe(false);
});

test('an emptied draft goes, unless it leads to a text that was cut; that outlasts the first save', async () => {
  await type({ note: '한 마디' });
  await type({});
  expect(await getDraft(db, input.id)).toBeNull();
  await keepEarlierText(db, input.id, 'note', '한 시간 쓴 글');
  await type({});
  expect(await getDraft(db, input.id)).toMatchObject({ fields: {} });
  await saveSession(db, input);
  await type({});
  expect([await getDraft(db, input.id), await earlier()]).toEqual([null, ['한 시간 쓴 글']]);
});

test('the last twenty cut texts are kept, each once', async () => {
  for (const version of [...Array(25).keys(), 10]) await keepEarlierText(db, input.id, 'note', String(version));
  expect((await earlier()).join()).toBe('10,24,23,22,21,20,19,18,17,16,15,14,13,12,11,9,8,7,6,5');
});
