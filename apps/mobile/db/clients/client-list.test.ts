import { addClient, addSession, openTestDatabase, readAll } from '@/test/records';
import { eraseAllDatabases } from '@/test/sqlite';
import { moveToBin } from '../bin/bin';
import { findNextPlanned, listClients, listInitials } from './client-list';

afterEach(eraseAllDatabases);

test('a planned visit is not the last visit until its time has come', async () => {
  let now = Date.parse('2027-01-06T00:00:00Z');
  const db = await openTestDatabase({ now: () => now });
  const VISITS = { 가: ['2026-01', '2027-02'], 나: ['2026-06'], 다: ['2027-03'], 라: ['2025-01'], 마: [] };
  for (const [name, months] of Object.entries(VISITS)) {
    now++;
    const client = await addClient(db, { name });
    for (const month of months) await addSession(db, client, { at: `${month}-01T00:00:00.000Z` });
  }
  const rows = async () =>
    (await readAll((page) => listClients(db, 'recent', page), 1)).map(({ name, lastConsultedAt, plannedAt }) =>
      [name, lastConsultedAt?.slice(0, 7), plannedAt?.slice(0, 7)].join(),
    );
  expect(await rows()).toEqual(['나,2026-06,', '가,2026-01,2027-02', '라,2025-01,', '마,,', '다,,2027-03']);
  expect(await findNextPlanned(db)).toMatch(/^2027-02/);

  now = Date.parse('2027-02-01T00:00:00Z');
  expect(await rows()).toEqual(['가,2027-02,', '나,2026-06,', '라,2025-01,', '마,,', '다,,2027-03']);
  expect(await findNextPlanned(db)).toMatch(/^2027-03/);
});

test('the index has the letters that have clients, and each lists its own', async () => {
  const db = await openTestDatabase();
  for (const name of ['김민준', '까치', '가온', '나리', '힣', 'Zoe', '1번 손님']) await addClient(db, { name });
  await moveToBin(db, 'client', [(await addClient(db, { name: '박서연' })).id]);
  const under = async (initial) =>
    (await readAll((page) => listClients(db, 'name', { ...page, initial }), 1)).map(({ name }) => name);
  const initials = await listInitials(db);
  expect(initials).toEqual(['A', 'ㄱ', 'ㄴ', 'ㅎ']);
  expect(await Promise.all(initials.map(under))).toEqual([['Zoe'], ['가온', '김민준', '까치'], ['나리'], ['힣']]);
});
