import { afterEach, expect, test } from 'bun:test';
import { sql } from 'kysely';
import { outcome, signIn } from './support/api';
import { newClient, newSession } from './support/samples';
import { spawnServer } from './support/servers';
import { cleanUp, databaseOf, newStore, STORES } from './support/stores';

afterEach(cleanUp);

const health = (api) => outcome(api.handle({ method: 'GET', path: '/health' }));

test.each(STORES)('health fails while %s can be read but not written, and recovers', async (store) => {
  const settings = await newStore(store);
  const api = await spawnServer(settings);
  const db = await databaseOf(settings);
  const [refuse, allow] = {
    SQLite: [
      sql`create trigger refuse before update on settings begin select raise(abort, 'read-only'); end`,
      sql`drop trigger refuse`,
    ],
    PostgreSQL: [
      sql`alter table settings add constraint refuse check (false) not valid`,
      sql`alter table settings drop constraint refuse`,
    ],
  }[store];

  expect(await health(api)).toBe('200');
  await refuse.execute(db);
  expect(await health(api)).toBe('500 internal');
  await allow.execute(db);
  expect(await health(api)).toBe('200');
});

test('health fails once the disk has no room for a push', async () => {
  // No file of the server may pass 2 MB.
  const smallDisk = ['/bin/sh', '-c', 'trap "" XFSZ; ulimit -f 4096; exec "$@"', 'sh'];
  const api = await spawnServer(await newStore(), undefined, smallDisk);
  const phone = await signIn(api);
  expect(await health(api)).toBe('200');

  const outcomes = [];
  for (let push = 0; push < 10; push++) {
    const changes = Array.from({ length: 10 }, () => newSession(newClient(), '가'.repeat(20_000)));
    outcomes.push(await outcome(phone.send('POST', '/sync/push', { body: { changes } })));
  }
  expect([outcomes[0], outcomes.at(-1)]).toEqual(['200', '500 internal']);
  expect([await health(api), await health(api)]).toEqual(['500 internal', '500 internal']);
});
