// What a newer release wrote passes through this one whole.
import { randomUUID } from 'node:crypto';
import { pillarHanja } from '@saju/engine';
import { emptyBin, moveToBin } from '@/db/bin/bin';
import { mergeClients } from '@/db/bin/merge-clients';
import { changeClient, countClients, deleteClient, getClient } from '@/db/clients/clients';
import { hasUnread, rereadUnknown } from '@/db/sync/inbox';
import { readProgress } from '@/db/sync/progress';
import { newDevice, twoDevices } from '@/test/device';
import { addClient, addSession } from '@/test/records';
import { eraseAllDatabases } from '@/test/sqlite';

let fake, one, two, client, syncAll, notes;
beforeEach(async () => ({ fake, one, two, client, syncAll, notes } = await twoDevices()));
afterEach(eraseAllDatabases);

const LATER = '2026-02-01T00:00:00.000Z';
const push = async (kind, record) =>
  expect(
    (await one.api.push({ epoch: null, changes: [{ kind, record: { ...record, updatedAt: LATER } }] })).rejected,
  ).toEqual([]);
const served = (wanted) => fake.storedChanges(one.db.accountId).find(({ kind }) => kind === wanted).record;

test('an unknown field survives an edit here, and a restored server gets it back', async () => {
  const empty = fake.backup();
  await push('client', { ...client, nickname: { short: '길동' }, constructor: 1 });
  await two.sync();
  await changeClient(two.db, client.id, { phone: '1' });
  fake.restore(empty);
  await two.sync();
  expect(served('client')).toMatchObject({ nickname: { short: '길동' }, constructor: 1, phone: '1' });
});

test('an unknown kind is kept and counted, blocks nothing, and goes back to a restored server', async () => {
  const before = fake.backup();
  await push('reminder', { id: randomUUID(), text: '전화하기', createdAt: LATER, deletedAt: null });
  await addSession(one.db, client, { note: '그 뒤의 글' });
  await syncAll();
  expect([await notes(two), (await readProgress(two.db)).unread]).toEqual([['그 뒤의 글', '처음'], 1]);
  fake.restore(before);
  await two.sync();
  expect(served('reminder')).toMatchObject({ text: '전화하기' });
});

describe('a client with a record of an unknown kind', () => {
  beforeEach(async () => {
    await push('reminder', {
      id: randomUUID(),
      clientId: client.id,
      text: '전화하기',
      createdAt: LATER,
      deletedAt: null,
    });
    await syncAll();
  });

  test.each([
    ['deleted', (db) => deleteClient(db, client.id)],
    ['binned and emptied', (db) => moveToBin(db, 'client', [client.id]).then(() => emptyBin(db))],
  ])('is %s with it', async (_, remove) => {
    await remove(two.db);
    await syncAll();
    expect([served('reminder').text, (await readProgress(one.db)).unread]).toEqual([undefined, 0]);
  });

  test('hands it over in a merge', async () => {
    const { id } = await addClient(two.db);
    await mergeClients(two.db, { keepId: id, otherId: client.id, birthOfId: id });
    await emptyBin(two.db);
    await syncAll();
    expect(served('reminder')).toMatchObject({ clientId: id, text: '전화하기', deletedAt: null });
  });
});

test('a place that this release lacks still has its chart, by the zone that came with it', async () => {
  await push('client', { ...client, placeId: 'atlantis', timeZone: 'Asia/Seoul' });
  await two.sync();
  expect(pillarHanja((await getClient(two.db, client.id)).pillars.hour)).toBe('庚辰');
});

test.each([
  ['value', { gender: 'X' }],
  ['school', { school: { correction: 'moon', ratHour: 'nextDay', startingAge: 'exact' } }],
  ['zone', { placeId: 'atlantis', timeZone: 'Ocean/Atlantis' }],
])('a client with an unknown %s waits for an update, while all else syncs', async (_, fields) => {
  await addClient(one.db, { name: '새 고객' });
  await one.sync();
  const third = await newDevice(fake);
  third.link.intercept = async (_, deliver) => {
    const reply = await deliver();
    for (const { record } of reply.body.changes ?? []) if (record.id === client.id) Object.assign(record, fields);
    return reply;
  };
  await third.sync();
  expect([await countClients(third.db), await hasUnread(third.db, 'client', client.id)]).toEqual([1, true]);

  // An update is stood in for by making the record one that this release can read.
  const patch = JSON.stringify({ record: Object.fromEntries(Object.keys(fields).map((name) => [name, client[name]])) });
  await third.db.exclusively((sql) =>
    sql.run(`UPDATE versions SET envelope = json_patch(envelope, $patch) WHERE kind = 'unread'`, { patch }),
  );
  await rereadUnknown(third.db, 'next');
  expect([await notes(third), (await readProgress(third.db)).unread]).toEqual([['처음'], 0]);
});

test('a bare row that changes the birthplace takes that place’s zone, whatever zone it still names', async () => {
  await push('client', { ...client, placeId: 'new-york', longitude: -74.006 });
  await two.sync();
  expect(pillarHanja((await getClient(two.db, client.id)).pillars.hour)).toBe('庚辰');
});
