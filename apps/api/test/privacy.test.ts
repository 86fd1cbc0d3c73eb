import { afterEach, describe, expect, test } from 'bun:test';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { closeAccount } from '../src/modules/account/account.repo';
import { post, signIn } from './support/api';
import { deleted, edited, newClient, newSession } from './support/samples';
import { serve, spawnServer } from './support/servers';
import { cleanUp, databaseOf, newStore, STORES } from './support/stores';

afterEach(cleanUp);

/** Every byte of SQLite's files, or every row of PostgreSQL's tables. */
async function contentsOf(settings) {
  if (!settings.DATABASE_URL) {
    return readdirSync(settings.DATA_DIR)
      .map((name) => readFileSync(join(settings.DATA_DIR, name), 'latin1'))
      .join();
  }
  const db = await databaseOf(settings);
  const tables = await db.introspection.getTables();
  const rows = await Promise.all(tables.map(({ name }) => db.selectFrom(name).selectAll().execute()));
  return rows.flat().flatMap(Object.values).join();
}

describe.each(STORES)('on %s', (store) => {
  test('deleted text is gone, earlier versions included, once the deletion is acknowledged', async () => {
    const settings = await newStore(store);
    const phone = await signIn(await spawnServer(settings));
    const client = newClient({ name: 'doomed-name' });
    // Mixed sizes, rewritten and interleaved with notes that stay, make the store split and merge its pages.
    const text = (index, round) =>
      (index % 3 ? 'doomed-text ' : 'lasting-text ').repeat(
        1 + ((index * 37 + round * 101) % 150) ** (index % 50 ? 1 : 1.4),
      );
    const other = newClient();
    let sessions = Array.from({ length: 600 }, (_, index) => newSession(index % 3 ? client : other, ''));
    for (const round of [1, 2, 3]) {
      sessions = sessions.map((session, index) => edited(session, round, { note: text(index, round) }));
      await phone.push(sessions);
    }
    expect((await contentsOf(settings)).includes('doomed-text')).toBe(true);

    await phone.push([...sessions.filter((_, index) => index % 3), client].map((change) => deleted(change, 9)));
    expect((await contentsOf(settings)).match(/doomed-\w+/g)).toBeNull();
    expect(await phone.notes()).toHaveLength(200);

    await phone.send('DELETE', '/account');
    expect((await contentsOf(settings)).match(/lasting-text|@example\.com/g)).toBeNull();
  });

  test('an erasing that was cut short is finished at the next start', async () => {
    const settings = await newStore(store);
    const api = await serve(settings);
    const [leaver, neighbour] = [await signIn(api), await signIn(api)];
    await leaver.push(Array.from({ length: 450 }, () => newSession(newClient(), 'doomed-text')));
    await neighbour.push([newSession(newClient(), 'lasting-text')]);
    await api.stop();
    await closeAccount(await databaseOf(settings), leaver.practitioner.id);

    await spawnServer(settings);
    expect((await contentsOf(settings)).match(/\w+-text/g).map((text) => text.slice(-12))).toEqual(['lasting-text']);
  });

  test('codes and tokens are not stored readably, nor is an email that only asked for a code', async () => {
    const settings = await newStore(store);
    const api = await serve(settings);
    const phone = await signIn(api);
    await post(api, '/auth/request-code', { email: 'visitor@example.com' });
    const [code] = await (await databaseOf(settings)).selectFrom('codes').select('codeHash').execute();
    expect(code.codeHash).toMatch(/^[\da-f]{64}$/);
    const contents = await contentsOf(settings);
    expect([phone.refreshToken, phone.accessToken, 'visitor@'].filter((text) => contents.includes(text))).toEqual([]);
  });

  test('a database error that quotes a note reaches neither the reply nor the log', async () => {
    const settings = await newStore(store);
    const api = await spawnServer(settings);
    const phone = await signIn(api);
    const failQuotingNote = {
      SQLite: sql`create trigger fail before insert on records begin select raise(abort, new.change); end`,
      PostgreSQL: sql`alter table records add check (encode(change, 'escape')::integer > 0)`,
    };
    await failQuotingNote[store].execute(await databaseOf(settings));

    const reply = await phone.send('POST', '/sync/push', { body: { changes: [newSession(newClient(), 'a secret')] } });
    expect(reply.body).toEqual({ error: { code: 'internal', message: 'The server failed; try again later' } });
    expect(await phone.notes()).toEqual([]);
    const { output } = await api.kill('SIGTERM');
    expect(output).toContain('POST /sync/push failed');
    for (const secret of ['a secret', phone.accessToken, phone.refreshToken]) expect(output).not.toContain(secret);
  });
});

test("SQLite's files are readable by their owner alone", async () => {
  const { DATA_DIR } = await newStore();
  await signIn(await serve({ PORT: '0', DATA_DIR }));
  expect(readdirSync(DATA_DIR).map((name) => statSync(join(DATA_DIR, name)).mode & 0o777)).toEqual([
    0o600, 0o600, 0o600,
  ]);
});
