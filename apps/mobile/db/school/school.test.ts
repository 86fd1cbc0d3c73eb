import { DEFAULT_SCHOOL, pillarHanja } from '@saju/engine';
import { addClient, openTestDatabase } from '@/test/records';
import { eraseAllDatabases } from '@/test/sqlite';
import { moveToBin } from '../bin/bin';
import { changeClient, changeClients, getClient } from '../clients/clients';
import { effectOfSchool } from './school';

afterEach(eraseAllDatabases);

const FLAT = { ...DEFAULT_SCHOOL, correction: 'flat30' };
const MOVES = { solarBirthDate: '1968-11-05', birthTime: '23:20' };

test('the effect of a school is told before anything changes, and is what then happens', async () => {
  const db = await openTestDatabase();
  const moves = await addClient(db, MOVES);
  const stays = await addClient(db, { solarBirthDate: '1990-05-05', birthTime: '12:00' });
  await addClient(db, { ...MOVES, school: FLAT });
  await moveToBin(db, 'client', [(await addClient(db, MOVES)).id]);

  const { ids, changes } = await effectOfSchool(db, FLAT);
  expect(ids.sort()).toEqual([moves.id, stays.id].sort());
  expect(changes.map(({ id, before, after }) => [id, pillarHanja(before.day), pillarHanja(after.day)])).toEqual([
    [moves.id, '庚辰', '己卯'],
  ]);
  expect(await getClient(db, moves.id)).toEqual(moves);

  await changeClients(db, ids, { school: FLAT });
  expect((await getClient(db, moves.id)).pillars).toEqual(changes[0].after);
  expect(await effectOfSchool(db, FLAT)).toEqual({ ids: [], changes: [] });
});

test('the side of a term reaches the stored pillars', async () => {
  const db = await openTestDatabase();
  const { id } = await addClient(db, { solarBirthDate: '2024-02-04', birthTime: null });
  await changeClient(db, id, { termChoice: { side: 'after', solarBirthDate: '2024-02-04' } });
  expect(pillarHanja((await getClient(db, id)).pillars.year)).toBe('甲辰');
});
