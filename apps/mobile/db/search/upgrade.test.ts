import { openTestDatabase, PRACTITIONER } from '@/test/records';
import { eraseAllDatabases, newStorage } from '@/test/sqlite';
import { connect } from '../connection/connection';
import { FIRST } from '../migrations/first';
import { databaseName } from '../connection/open';
import { searchClients } from './clients';
import { createPairIndex, findCandidates, updatePairIndex } from './pair-index';
import { searchSessions } from './sessions';

afterEach(eraseAllDatabases);

const PILLARS = { year: { stem: 3, branch: 3 }, month: { stem: 3, branch: 7 }, day: { stem: 1, branch: 1 } };

// As the first format left them: the phone's digits run together, and no pair across a space is indexed.
const ROWS = `
  INSERT INTO clients VALUES ('c', '', '', NULL, '성춘향', 'F', 'solar', 0, '1987-07-15', '1987-06-20', NULL, 1, NULL, NULL,
    'seoul', 127, NULL, '${JSON.stringify(PILLARS)}', '단골', '+82 10-0000-1111 (딸 2)', '성춘향', '단골', '8210000011112', '');
  INSERT INTO sessions VALUES (1, 's', '', '', NULL, 'c', '2026-03-01T05:00:00.000Z', NULL, 0, 0, NULL, '', NULL, '재물 운', '');
  PRAGMA user_version = 1;`;
const INDEXED = `INSERT INTO pairs (rowid, tokens) VALUES (1, '${(0xc7acbb3c).toString(36)}'); DELETE FROM stalePairs;`;

test.each([true, false])('records of the first format are found in the new ways (index: %s)', async (hasFts5) => {
  const storage = newStorage({ hasFts5 });
  const old = connect(await storage.open(databaseName(PRACTITIONER.id)));
  await old.exec(FIRST + ROWS);
  if (hasFts5) await createPairIndex(old).then(() => old.exec(INDEXED));
  await old.close();

  const db = await openTestDatabase({ storage });
  for (const query of ['1111', '010-0000-1111', '을축일주', '토끼띠 단골', '미월', '水0']) {
    expect((await searchClients(db, query)).items).toMatchObject([{ name: '성춘향' }]);
  }
  expect((await searchSessions(db, '을목 재물운')).items).toHaveLength(1);
  await updatePairIndex(db);
  expect((await searchSessions(db, '을목 재물운')).items).toHaveLength(1);
  if (hasFts5)
    expect(await db.exclusively((sql) => findCandidates(sql, [{ word: '재물', clientIds: null }]))).toBe('[1]');
});
