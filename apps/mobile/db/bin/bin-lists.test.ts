import { addClient, addSession, openTestDatabase, readAll } from '@/test/records';
import { eraseAllDatabases } from '@/test/sqlite';
import { moveToBin } from './bin';
import { countBin, listBin } from './bin-lists';
import { deleteClient } from '../clients/clients';
import { saveGroup } from '../groups/groups';

afterEach(eraseAllDatabases);

test('the bin lists each kind, the last in first, across pages and by name', async () => {
  let now = Date.UTC(2027, 0, 6);
  const db = await openTestDatabase({ now: () => (now += 1000) });
  const [client, stays, deleted] = [await addClient(db, { name: 'Mina' }), await addClient(db), await addClient(db)];
  await addSession(db, client);
  const session = await addSession(db, stays, { note: '가'.repeat(500) });
  const group = await saveGroup(db, { id: db.newId(), name: '가족' });
  await moveToBin(db, 'client', [client.id, deleted.id]);
  await moveToBin(db, 'group', [group.id]);
  await moveToBin(db, 'session', [session.id]);
  await deleteClient(db, deleted.id);

  expect(await readAll((page) => listBin(db, '', page), 1)).toMatchObject([
    { kind: 'session', name: '김민준', date: session.at, about: '가'.repeat(100), sessions: 0 },
    { kind: 'group', name: '가족' },
    { kind: 'client', name: 'Mina', date: '1987-07-15', sessions: 1 },
  ]);
  expect(await countBin(db)).toBe(3);
  expect((await listBin(db, ' min')).items).toMatchObject([{ id: client.id }]);
  expect((await listBin(db, '%')).items).toEqual([]);
});

test('a page of the bin is read along indexes, and sorts nothing', async () => {
  const db = await openTestDatabase();
  const all = (source, params) => db.all(`EXPLAIN QUERY PLAN ${source}`, params);
  const { items } = await listBin({ ...db, all }, '', { after: ['2027', 'id'] });
  const steps = items.map(({ detail }) => detail);
  expect(steps.filter((step) => /InBin/.test(step))).toHaveLength(3);
  expect(steps.filter((step) => /ORDER BY/.test(step))).toEqual([]);
});
