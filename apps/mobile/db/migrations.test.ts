import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { changeSchema } from '@saju/records';
import { openTestDatabase, PRACTITIONER } from '@/test/records';
import { eraseAllDatabases, newStorage } from '@/test/sqlite';
import { listClients } from './client-list';
import { listDrafts } from './drafts';
import { listGroups } from './groups';
import { listHolidays } from './holidays';
import { databaseName } from './open';
import { getProfile } from './profile';
import { updatePairIndex } from './search/pair-index';
import { searchSessions } from './search/sessions';
import { getSession } from './sessions';
import { readPush } from './sync/outbox';
import { readProgress } from './sync/progress';

afterEach(eraseAllDatabases);

const ACCOUNT = { ...PRACTITIONER, id: 'fa4e0000-0000-4000-8000-000000000002' };

// The file is a phone's database in the first format. It is never made again: every later version must open it.
async function openFirstFormat() {
  const storage = newStorage();
  const file = gunzipSync(readFileSync(require.resolve('../test/fixtures/device-1.db.gz')));
  writeFileSync(join(storage.folder, databaseName(ACCOUNT.id)), file);
  return openTestDatabase({ storage, practitioner: ACCOUNT });
}

test('a database of the first format keeps its records, draft and search index', async () => {
  const db = await openFirstFormat();
  expect((await listClients(db, 'name')).items).toMatchObject([
    { name: '김민준', dayPillar: { stem: 1, branch: 1 }, lastConsultedAt: '2026-05-01T05:00:00.000Z' },
    { name: '박서연', lunarBirthDate: '1990-02-30' },
  ]);
  expect(await listGroups(db)).toMatchObject([{ name: '가족', memberCount: 1 }]);
  expect(await listDrafts(db)).toMatchObject([{ clientName: '김민준', fields: { note: '쓰다 만 글' } }]);
  expect(await listHolidays(db, '2026-01-01', '2026-12-31')).toHaveLength(1);
  expect(await getProfile(db)).toEqual({ ...ACCOUNT, displayName: '청담' });

  await updatePairIndex(db);
  const [hit] = (await searchSessions(db, '장이사')).items;
  expect(await getSession(db, hit.id)).toMatchObject({ note: '봄에 포장이사를 알아봄', followUp: '2026-04-01' });
  expect((await searchSessions(db, 'école')).items).toHaveLength(1);
});

test('it keeps its cursor and what it had not sent', async () => {
  const db = await openFirstFormat();
  expect(await readProgress(db)).toMatchObject({ pending: 2, setAside: 1, firstSyncCount: null });
  const { lastPulledAt, changes } = await readPush(db, 1e6);
  expect(lastPulledAt).toMatch(/^2027-01-06/);
  expect(changes.map((change) => changeSchema.parse(change).record.note)).toEqual(['École 유학, 아직 보내지 않음']);
});

test('once migrated it has the schema of a new database', async () => {
  const schemaOf = (db) => db.all('SELECT name, sql FROM sqlite_schema ORDER BY name');
  expect(await schemaOf(await openFirstFormat())).toEqual(await schemaOf(await openTestDatabase()));
});
