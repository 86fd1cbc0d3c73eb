import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { pillarHanja } from '@saju/engine';
import { addClient, clientInput, openTestDatabase, PRACTITIONER } from '@/test/records';
import { eraseAllDatabases, newStorage } from '@/test/sqlite';
import { databaseName } from '../connection/open';
import { changeClient, getClient } from './clients';
import { endLunarCheck, isLunarCheckDue, listDoubtfulBirths, readBirthAs } from './lunar-check';

afterEach(eraseAllDatabases);

// Written by release 2.0.0's own code, over a database of 1.0.0. Its lunar births were added (성춘향, and 이월말 on 2/30),
// edited (김민준), imported and edited (생일고침), only imported (three, one given a phone), and left from 1.0.0 (박서연).
function upgraded() {
  const practitioner = { ...PRACTITIONER, id: 'fa4e0000-0000-4000-8000-000000000002' };
  const storage = newStorage();
  const bytes = gunzipSync(readFileSync(require.resolve('../../test/fixtures/device-2-lunar.db.gz')));
  writeFileSync(join(storage.folder, databaseName(practitioner.id)), bytes);
  return openTestDatabase({ storage, practitioner });
}

const names = (rows) => rows.map(({ name }) => name);

test('only the lunar births that the form of 2.0.0 saved are listed, until the check is ended', async () => {
  const db = await upgraded();
  await addClient(db, { name: '새손님', calendarInput: 'lunar' });
  const noted = await db.all('SELECT name FROM lunarCheck JOIN clients USING (id) ORDER BY name');
  expect(names(noted)).toEqual(['김민준', '생일고침', '성춘향', '이월말']);
  expect(await isLunarCheckDue(db)).toBe(true);
  const births = await listDoubtfulBirths(db);
  expect(names(births)).toEqual(['김민준', '생일고침', '성춘향']);

  await changeClient(db, births[0].id, clientInput({ id: births[0].id, solarBirthDate: '1970-01-01' }));
  expect(names(await listDoubtfulBirths(db))).toEqual(['생일고침', '성춘향']);
  await endLunarCheck(db);
  expect(await listDoubtfulBirths(db)).toEqual([]);
  expect(await isLunarCheckDue(db)).toBe(false);
  expect(await getClient(db, births[2].id)).toMatchObject({ calendarInput: 'lunar', solarBirthDate: '1987-09-07' });
});

test('"It was solar" takes the typed digits as the solar date, and can be put back', async () => {
  const db = await upgraded();
  const birth = (await listDoubtfulBirths(db))[2];
  const before = await getClient(db, birth.id);
  await readBirthAs(db, birth, 'solar');
  const { pillars, ...client } = await getClient(db, birth.id);
  expect(client).toMatchObject({ calendarInput: 'solar', solarBirthDate: '1987-07-15', birthTime: '10:00' });
  expect([pillars.year, pillars.month, pillars.day, pillars.hour].map(pillarHanja).join(' ')).toBe(
    '丁卯 丁未 乙丑 庚辰',
  );
  await readBirthAs(db, (await listDoubtfulBirths(db))[2], 'lunar');
  expect(await getClient(db, birth.id)).toEqual({ ...before, updatedAt: expect.any(String) });
});

test('the check is not offered once it would list nobody', async () => {
  const db = await upgraded();
  for (const { id } of await listDoubtfulBirths(db)) {
    expect(await isLunarCheckDue(db)).toBe(true);
    await changeClient(db, id, clientInput({ id, solarBirthDate: '1970-01-01' }));
  }
  expect(await isLunarCheckDue(db)).toBe(false);
});
