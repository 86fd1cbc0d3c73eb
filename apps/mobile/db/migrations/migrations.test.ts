import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { createFakeApi } from '@saju/records/fake';
import { newDevice } from '@/test/device';
import { all, importFile } from '@/test/importing';
import { NO_CODE_LIMITS } from '@/test/network';
import { openTestDatabase, PRACTITIONER } from '@/test/records';
import { eraseAllDatabases, newStorage } from '@/test/sqlite';
import { listBin } from '../bin/bin-lists';
import { restoreFromBin } from '../bin/bin';
import { listOrphans } from '../sync/orphans';
import { listRivals } from '../sync/rivals';
import { listClients } from '../clients/client-list';
import { changeClient, getClient } from '../clients/clients';
import { listGroups } from '../groups/groups';
import { listHolidays } from '../calendar/holidays';
import { databaseName } from '../connection/open';
import { getProfile } from '../account/profile';
import { updatePairIndex } from '../search/pair-index';
import { searchSessions } from '../search/sessions';
import { getSession, openSession, saveSession } from '../sessions/sessions';
import { writeState } from '../connection/state';
import { readPush } from '../sync/outbox';
import { hasUnsent, readProgress } from '../sync/progress';
import { retrySetAside } from '../sync/set-aside';

afterEach(eraseAllDatabases);

const ACCOUNT = { ...PRACTITIONER, id: 'fa4e0000-0000-4000-8000-000000000002' };

// The fixtures were written by the code of each release. They are never made again: every later version must open them.
const fixture = (name) => gunzipSync(readFileSync(require.resolve(`../../test/fixtures/${name}.gz`)));

function storageWith(name) {
  const storage = newStorage();
  writeFileSync(join(storage.folder, databaseName(ACCOUNT.id)), fixture(name));
  return storage;
}

const openFirstFormat = () => openTestDatabase({ storage: storageWith('device-1.db'), practitioner: ACCOUNT });

const openDrafts = async (db) =>
  Promise.all((await db.all('SELECT id FROM drafts ORDER BY updatedAt')).map(({ id }) => openSession(db, id)));

test('a database of the first format keeps its records, draft and search index', async () => {
  const db = await openFirstFormat();
  expect((await listClients(db, 'name')).items).toMatchObject([
    { name: '김민준', dayPillar: { stem: 1, branch: 1 }, lastConsultedAt: '2026-05-01T05:00:00.000Z' },
    { name: '박서연', lunarBirthDate: '1990-02-30' },
  ]);
  expect(await listGroups(db)).toMatchObject([{ name: '가족', memberCount: 1 }]);
  expect(await openDrafts(db)).toMatchObject([
    { client: { name: '김민준' }, draft: { fields: { note: '쓰다 만 글' } } },
  ]);
  expect(await listHolidays(db, '2026-01-01', '2026-12-31')).toHaveLength(1);
  expect(await getProfile(db)).toEqual({ ...ACCOUNT, displayName: '청담' });

  await updatePairIndex(db);
  const [hit] = (await searchSessions(db, '장이사')).items;
  expect(await getSession(db, hit.id)).toMatchObject({ note: '봄에 포장이사를 알아봄', followUp: '2026-04-01' });
  expect((await searchSessions(db, 'école')).items).toHaveLength(1);
});

test('it keeps what it had not sent', async () => {
  const db = await openFirstFormat();
  expect(await readProgress(db)).toMatchObject({ pending: 2, setAside: 1, firstSyncCount: null });
  const { changes } = (await readPush(db, 1e6)).request;
  expect(changes.map(({ record }) => record.note)).toEqual(['École 유학, 아직 보내지 않음']);
});

test('upgraded in the middle of its work, it sends its saves, refusals and drafts, and copies only a real conflict', async () => {
  const fake = createFakeApi({ codeLimits: NO_CODE_LIMITS });
  const upgraded = await newDevice(fake, { storage: storageWith('device-1-mid-sync.db') });
  fake.restore(new Map(JSON.parse(fixture('device-1-server.json').toString())));
  const { db, api, link, sync } = upgraded;
  await db.write('device', async (tx) => writeState(tx, { epoch: (await api.pull({})).epoch }));

  // What another device adds in the new format is not undone by a row that never had the field.
  const other = await newDevice(fake);
  await other.sync();
  const { id: clientId } = (await listClients(db, 'name')).items[0];
  await changeClient(other.db, clientId, { standingNote: '새 형식의 글' });
  await other.sync();

  const pulls = [];
  link.intercept = ({ path, query }, deliver) => (path === '/sync/pull' && pulls.push(query.since), deliver());
  await retrySetAside(db);
  await sync();
  expect(pulls[0]).toBeUndefined();
  const drafts = await openDrafts(db);
  expect(drafts[0].draft.fields).toEqual({ note: '초안 쓰는 중' });
  for (const { id, draft, basis } of drafts)
    await saveSession(db, { id, clientId, ...draft.fields, followUp: null }, basis);
  await sync();
  await other.sync();

  for (const device of [upgraded, other]) {
    const sessions = await device.db.all('SELECT note, conflictCopy FROM sessions ORDER BY note');
    expect(sessions.map(({ note, conflictCopy }) => note + (conflictCopy ? '*' : ''))).toEqual([
      '거절 고침',
      '그대로 처음',
      '새 상담 처음',
      '새 초안 쓰는 중',
      '안 보냄 고침',
      '저쪽 수정 고침',
      '초안 쓰는 중',
      '충돌 이쪽',
      '충돌 저쪽*',
    ]);
    expect((await listClients(device.db, 'name')).items).toMatchObject([{ name: '성춘향' }]);
    expect(await getClient(device.db, clientId)).toMatchObject({ standingNote: '새 형식의 글', memo: '단골' });
    expect(await listGroups(device.db)).toMatchObject([{ name: '춘향이네', memberCount: 1 }]);
    expect([(await getProfile(device.db)).displayName, await hasUnsent(device.db)]).toEqual(['청담', false]);
  }
});

test('a database of the second format keeps its unsent work, drafts and bin, and settles them by today’s rules', async () => {
  const now = () => Date.UTC(2026, 5, 2);
  const fake = createFakeApi({ now, codeLimits: NO_CODE_LIMITS });
  const upgraded = await newDevice(fake, { now, storage: storageWith('device-2.db') });
  fake.restore(new Map(JSON.parse(fixture('device-2-server.json').toString())));
  const { db, api, sync } = upgraded;
  await db.write('device', async (tx) => writeState(tx, { epoch: (await api.pull({})).epoch }));
  const inBin = async (device) => (await listBin(device.db, '')).items.map(({ name, about }) => about ?? name).sort();
  expect(await inBin(upgraded)).toEqual(['방자', '옛 모임', '월매', '향단', '휴지통의 상담']);
  expect(await readProgress(db)).toMatchObject({ pending: 6, drafts: 2 });

  await sync();
  const other = await newDevice(fake);
  await other.sync();
  for (const device of [upgraded, other]) {
    expect(await inBin(device)).toEqual(['옛 모임', '월매', '향단', '휴지통의 상담']);
    expect(await listOrphans(device.db)).toMatchObject([{ name: '변학도', text: '못 본 상담' }]);
    const [, { id }] = (await listClients(device.db, 'name')).items;
    expect(await getClient(device.db, id)).toMatchObject({ phone: '010-0000-2222', standingNote: '이쪽 메모' });
    expect(await listRivals(device.db, id)).toMatchObject([{ lost: { standingNote: '저쪽 메모' } }]);
  }

  for (const { id, client, draft, basis } of await openDrafts(db)) {
    await saveSession(db, { id, clientId: client.id, ...draft.fields }, basis);
  }
  for (const { kind, id } of (await listBin(db, '')).items) await restoreFromBin(db, kind, id);
  await sync();
  await other.sync();
  const sessions = await other.db.all('SELECT note, conflictCopy FROM sessions WHERE shown ORDER BY note');
  expect(sessions.map(({ note, conflictCopy }) => note + (conflictCopy ? '*' : ''))).toEqual([
    ...['못 본 상담', '방자의 새 상담', '안 보냄 고침', '월매의 상담 고침', '초안 쓰는 중', '충돌 이쪽', '충돌 저쪽*'],
    ...['향단의 상담', '휴지통 고객의 초안', '휴지통의 상담'],
  ]);
  expect(await listGroups(other.db)).toMatchObject([{ memberCount: 2 }, { memberCount: 2 }]);
});

test.each(['device-1.db', 'device-2.db'])('once migrated, %s has the schema of a new database', async (name) => {
  const schemaOf = (db) => db.all('SELECT name, sql FROM sqlite_schema ORDER BY name');
  const db = await openTestDatabase({ storage: storageWith(name), practitioner: ACCOUNT });
  expect(await schemaOf(db)).toEqual(await schemaOf(await openTestDatabase()));
});

describe('what 3.0.0 stored', () => {
  async function expectItsPractice(db) {
    const { clients, sessions, phrases, settings } = await all(db);
    expect(clients).toMatchObject([
      { name: '성춘향', solarBirthDate: '1987-07-15', birthTime: '10:00', standingNote: '2019 결혼' },
      { name: '이몽룡', solarBirthDate: '1990-05-05', birthTime: '12:00' },
    ]);
    expect(sessions).toMatchObject([
      {
        note: '이사 고민',
        clientText: '[총운]\n2월 壬寅 (2/4~3/5): 천천히',
        readForYear: 2027,
        clientTitle: '2027 丁未년 신년 상담',
        aboutClientIds: [clients[1].id],
      },
    ]);
    expect(phrases).toMatchObject([{ name: '맺음말', text: '새해 복 많이 받으세요.' }]);
    expect(settings.displayName).toBe('광한루 철학관');
  }

  test('its database opens with its unsent work, draft, bin and index', async () => {
    const db = await openTestDatabase({ storage: storageWith('device-3.db'), practitioner: ACCOUNT });
    await expectItsPractice(db);
    expect(await hasUnsent(db)).toBe(true);
    expect(await db.all('SELECT fields FROM drafts')).toEqual([{ fields: '{"note":"쓰다 만 글"}' }]);
    expect(JSON.stringify(await listBin(db, ''))).toContain('변학도');
    expect((await searchSessions(db, '미월 이사')).items).toHaveLength(1);
  });

  test('its export imports whole', async () => {
    const db = await openTestDatabase();
    await importFile(db, fixture('export-3.xlsx'));
    await expectItsPractice(db);
  });
});
