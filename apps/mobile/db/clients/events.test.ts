import { addClient, openTestDatabase } from '@/test/records';
import { eraseAllDatabases } from '@/test/sqlite';
import { putDraft } from '../sessions/drafts';
import { listRivals } from '../sync/rivals';
import { changeClient, getClient, openClient } from './clients';
import { addEventLine } from './events';

afterEach(eraseAllDatabases);

async function drafted() {
  const db = await openTestDatabase();
  const { id } = await addClient(db);
  const { basis } = await changeClient(db, id, { standingNote: '정관격' });
  await putDraft(db, { id, clientId: id, fields: { standingNote: '정관격, 용신 水' }, basis });
  async function saveDraft() {
    const opened = await openClient(db, id);
    return (await changeClient(db, id, opened.draft.fields, opened.basis)).client.standingNote;
  }
  const lost = async () => (await listRivals(db, id)).map((rival) => rival.lost.standingNote);
  return { db, id, saveDraft, lost };
}

test('events that are added at once each get a line', async () => {
  const db = await openTestDatabase();
  const { id } = await addClient(db);
  await Promise.all([addEventLine(db, id, '2019 결혼'), addEventLine(db, id, '2021 수술')]);
  expect((await getClient(db, id)).standingNote).toBe('2019 결혼\n2021 수술');
});

test('an event neither saves a draft of the note nor is lost to it', async () => {
  const { db, id, saveDraft, lost } = await drafted();
  expect((await addEventLine(db, id, '2019 결혼')).standingNote).toBe('정관격\n2019 결혼');
  expect(await saveDraft()).toBe('정관격, 용신 水\n2019 결혼');
  expect(await lost()).toEqual([]);
});
