import { openTestDatabase } from '@/test/records';
import { eraseAllDatabases } from '@/test/sqlite';
import { listHolidays, replaceHolidays } from './holidays';

afterEach(eraseAllDatabases);

test('replacing a year leaves the others', async () => {
  const db = await openTestDatabase();
  const newYear = { date: '2026-01-01', names: ['1월 1일'] };
  const shared = { date: '2025-05-05', names: ['어린이날', '부처님 오신 날'] };
  await replaceHolidays(db, 2026, [newYear]);
  await replaceHolidays(db, 2025, [{ date: '2025-12-31', names: ['임시공휴일'] }]);
  await replaceHolidays(db, 2025, [shared]);
  expect(await listHolidays(db, '2025-05-05', '2026-01-01')).toEqual([shared, newYear]);
});
