import { addClient, addSession, openTestDatabase } from '@/test/records';
import { eraseAllDatabases } from '@/test/sqlite';
import { emptyBin, moveToBin } from './bin';

afterEach(eraseAllDatabases);

test('emptying the bin marks a client’s sessions as deleted without writing their texts again', async () => {
  const db = await openTestDatabase();
  const [binned, stays] = [await addClient(db), await addClient(db)];
  for (const client of [binned, stays]) await addSession(db, client);
  await moveToBin(db, 'client', [binned.id]);
  await db.exclusively((sql) =>
    sql.exec("CREATE TEMP TRIGGER written AFTER UPDATE OF note ON sessions BEGIN SELECT raise(ABORT, 'written'); END"),
  );
  await emptyBin(db);
  expect(await db.all('SELECT clientId FROM sessions WHERE deletedAt = updatedAt')).toEqual([{ clientId: binned.id }]);
});
