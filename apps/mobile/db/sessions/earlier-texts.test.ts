import { createFakeApi } from '@saju/records/fake';
import { newDevice } from '@/test/device';
import { NO_CODE_LIMITS } from '@/test/network';
import { addClient, addSession, openTestDatabase } from '@/test/records';
import { eraseAllDatabases } from '@/test/sqlite';
import { changeClient, deleteClient } from '../clients/clients';
import { listEarlierTexts } from './earlier-texts';
import { deleteSession, saveSession } from './sessions';

afterEach(eraseAllDatabases);

const textsOf = async (db, { id }) => (await listEarlierTexts(db, id)).map(({ field, text }) => `${field}: ${text}`);
const rewrite = (db, { id, clientId }, fields) => saveSession(db, { id, clientId, ...fields });

test('each replaced text is kept once, the latest first, and an empty one never', async () => {
  const db = await openTestDatabase();
  const session = await addSession(db, await addClient(db), { note: '처음' });
  expect(await textsOf(db, session)).toEqual([]);
  await rewrite(db, session, { note: '', topic: '이사' });
  expect(await listEarlierTexts(db, session.id)).toMatchObject([{ text: '처음', savedAt: session.updatedAt }]);
  await rewrite(db, session, { note: '다음', followUp: '2026-04-01' });
  await rewrite(db, session, { note: '처음' });
  await rewrite(db, session, { note: '끝' });
  await rewrite(db, session, { topic: '이직' });
  expect(await textsOf(db, session)).toEqual(['topic: 이사', 'note: 처음', 'note: 다음']);
});

test('twenty versions of each text are kept', async () => {
  const db = await openTestDatabase();
  const session = await addSession(db, await addClient(db), { note: '0', clientText: '드릴 글' });
  await rewrite(db, session, { clientText: '' });
  for (let version = 1; version <= 25; version++) await rewrite(db, session, { note: String(version) });
  const notes = Array.from({ length: 20 }, (_, back) => `note: ${24 - back}`);
  expect(await textsOf(db, session)).toEqual([...notes, 'clientText: 드릴 글']);
});

test('a first sync keeps none, a pull keeps what it replaces, and a purge leaves none on either device', async () => {
  const fake = createFakeApi({ codeLimits: NO_CODE_LIMITS });
  const [one, other] = [await newDevice(fake), await newDevice(fake)];
  const syncBoth = () => one.sync().then(() => other.sync());
  const counts = () =>
    Promise.all([one, other].map(async ({ db }) => (await db.all('SELECT 1 FROM earlierTexts')).length));
  const client = await addClient(one.db);
  await changeClient(one.db, client.id, { standingNote: '정관격' });
  const session = await addSession(one.db, client, { note: '처음' });
  await syncBoth();
  expect(await counts()).toEqual([0, 0]);

  await rewrite(one.db, session, { note: '' });
  await changeClient(one.db, client.id, { standingNote: '편관격' });
  await syncBoth();
  expect(await textsOf(other.db, session)).toEqual(['note: 처음']);
  expect(await textsOf(other.db, client)).toEqual(['standingNote: 정관격']);

  await deleteSession(one.db, session.id);
  await syncBoth();
  expect(await counts()).toEqual([1, 1]);
  await deleteClient(one.db, client.id);
  await syncBoth();
  expect(await counts()).toEqual([0, 0]);
});
