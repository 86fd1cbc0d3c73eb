import { afterEach, expect, test } from 'bun:test';
import { phoneOf, signIn } from './support/api';
import { newClient, newSession } from './support/samples';
import { spawnServer } from './support/servers';
import { cleanUp, newStore, STORES } from './support/stores';

afterEach(cleanUp);

const client = newClient();
const batch = (size, note) => Array.from({ length: size }, () => newSession(client, note));
const eightTimes = (write) => Promise.all(Array.from({ length: 8 }, (_, writer) => write(writer)));

test.each(STORES)('kill -9 amid pushes loses no acknowledged row and splits no push, on %s', async (store) => {
  const settings = await newStore(store);
  let api = await spawnServer(settings);
  const session = await signIn(api);
  const acknowledged = [];

  for (const killAt of [15, 50, 120]) {
    const phone = phoneOf(api, session);
    await eightTimes(async () => {
      for (;;) {
        const note = crypto.randomUUID();
        if (!(await phone.push(batch(10, note)).catch(() => false))) return;
        if (acknowledged.push(note) === killAt) await api.kill('SIGKILL');
      }
    });
    expect(acknowledged.length).toBeGreaterThanOrEqual(killAt);
    api = await spawnServer(settings);
    const stored = Map.groupBy(await phoneOf(api, session).notes(), (note) => note);
    expect(acknowledged.filter((note) => !stored.has(note))).toEqual([]);
    expect([...stored.values()].filter((notes) => notes.length !== 10)).toEqual([]);
  }
});

test.each(STORES)('a reader misses nothing that eight writers push through two processes, on %s', async (store) => {
  const settings = await newStore(store);
  // On PostgreSQL they start together, and so race to create the tables. A SQLite file is one machine's, made once.
  const first = spawnServer(settings);
  if (store === 'SQLite') await first;
  const servers = await Promise.all([first, spawnServer(settings)]);
  const session = await signIn(servers[0]);
  const phones = servers.map((api) => phoneOf(api, session));

  let writing = true;
  const writers = eightTimes(async (writer) => {
    for (let push = 0; push < 40; push++) await phones[writer % 2].push(batch(5, 'note'));
  }).finally(() => (writing = false));

  const seen = new Set();
  let cursor = null;
  for (let turn = 0, isLast = false; !isLast; turn++) {
    isLast = !writing;
    const { changes, lastPulledAt } = await phones[turn % 2].pull(cursor);
    for (const { kind, record } of changes) if (kind === 'session') seen.add(record.id);
    cursor = lastPulledAt;
  }
  await writers;
  expect(seen.size).toBe(8 * 40 * 5);
});
