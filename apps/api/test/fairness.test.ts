import { afterEach, describe, expect, test } from 'bun:test';
import { sql } from 'kysely';
import { createTurns } from '../src/common/turns';
import { outcome, signIn } from './support/api';
import { newClient, newSession } from './support/samples';
import { serve } from './support/servers';
import { cleanUp, databaseOf, newStore, STORES } from './support/stores';

afterEach(cleanUp);

const client = newClient();
const notes = (count) => Array.from({ length: count }, () => newSession(client, '가'.repeat(600)));

test("an account's requests run in order and within a bound, while another's go past them", async () => {
  const takeTurn = createTurns();
  const [gate, ran] = [Promise.withResolvers(), []];
  const failing = takeTurn('busy', () => gate.promise).catch(() => 'failed');
  const waiting = Array.from({ length: 63 }, (_, index) => takeTurn('busy', async () => ran.push(index)));
  await expect(takeTurn('busy', async () => ran.push('one too many'))).rejects.toThrow('Too many requests');
  await takeTurn('quiet', async () => ran.push('quiet'));

  gate.reject(new Error());
  await Promise.all([failing, ...waiting]);
  expect(ran).toEqual(['quiet', ...waiting.keys()]);
});

describe.each(STORES)('on %s', (store) => {
  test('another account is answered between the steps of a large deletion', async () => {
    const settings = await newStore(store);
    const api = await serve(settings);
    const [large, quiet] = [await signIn(api), await signIn(api)];
    for (let push = 0; push < 4; push++) await large.push(notes(500));
    const db = await databaseOf(settings);
    const left = async () => (await db.selectFrom('records').select('stampMs').execute()).length;

    await quiet.pullPage();
    const deleting = outcome(large.send('DELETE', '/account'));
    const seen = new Set();
    for (let round = 0; round < 20_000 && !seen.has(0); round++) seen.add(await quiet.pullPage().then(left));
    expect(await deleting).toBe('200');
    expect(seen.size).toBeGreaterThan(5);
    expect(await left()).toBe(0);
  });
});

test.if(STORES.includes('PostgreSQL'))('pushes that wait for their account leave the pool to others', async () => {
  const settings = await newStore('PostgreSQL');
  const api = await serve(settings);
  const [busy, quiet] = [await signIn(api), await signIn(api)];
  const db = await databaseOf(settings);
  const pushes = [];
  await db.transaction().execute(async (tx) => {
    await sql`select from accounts where id = ${busy.practitioner.id} for update`.execute(tx);
    pushes.push(...Array.from({ length: 30 }, () => busy.push(notes(1))));
    for (let push = 0; push < 10; push++) await quiet.push(notes(1));
  });
  await Promise.all(pushes);
  expect([(await busy.notes()).length, (await quiet.notes()).length]).toEqual([30, 10]);
});
