// The fixtures were written by the releases themselves, 1.0.0's on each store. Every later release must open them.
import { afterEach, describe, expect, test } from 'bun:test';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pullResponseSchema } from '@saju/records';
import { outcome, phoneOf, post, signIn } from './support/api';
import { edited, minute, START_MS } from './support/samples';
import { launch, serve } from './support/servers';
import { administer, cleanUp, databaseOf, newFolder, newStore, STORES } from './support/stores';

afterEach(cleanUp);

const fixture = (store, kind, release = '1.0.0') =>
  Buffer.from(
    Bun.gunzipSync(readFileSync(join(import.meta.dir, `fixtures/${release}/${store.toLowerCase()}.${kind}.gz`))),
  );
const nextDay = () => START_MS + 86_400_000;

/** `held` is what 1.0.0 answered for the account. */
async function expectWhole(settings, api, phone, held) {
  expect((await phone.send('GET', '/account')).body).toEqual({
    ...held.practitioner,
    contactLine: '',
    defaultSchool: null,
  });
  const { changes, lastPulledAt } = pullResponseSchema.parse(await phone.pull());
  expect(changes).toHaveLength(8);
  expect({ changes, lastPulledAt }).toEqual({ changes: held.changes, lastPulledAt: held.lastPulledAt });
  expect(await (await signIn(api, 'other@example.com')).notes()).toEqual(['다른 계정']);
  expect(await outcome(post(api, '/auth/refresh', { refreshToken: held.deletedToken }))).toBe('401 account_deleted');

  const db = await databaseOf(settings);
  const account = db.selectFrom('accounts').select('storedBytes').where('id', '=', held.practitioner.id);
  const storedBytes = held.changes.reduce((sum, change) => sum + Buffer.byteLength(JSON.stringify(change)), 0);
  expect(await account.execute()).toEqual([{ storedBytes }]);

  const session = changes.find(({ record }) => record.note === '포장이사는 3월에');
  await phone.push([edited(session, 9, { note: '포장이사는 4월에', binnedAt: minute(9) })]);
  expect((await phone.notes()).slice(1)).toEqual(['포장이사는 2월에*', '포장이사는 4월에']);
}

/** The account has a full bin, a rival and a conflict. */
async function expectSecondWhole(settings) {
  const phone = await signIn(await serve(settings, () => Date.UTC(2026, 6, 1)), 'hana@example.com');
  const { changes, lastPulledAt } = JSON.parse(fixture('SQLite', 'json', '2.0.0'));
  expect(changes.filter(({ record }) => record.binnedAt)).toHaveLength(4);
  expect((await phone.push(changes)).rejected).toEqual([]);
  expect(await phone.pull()).toMatchObject({ changes, lastPulledAt });
}

test('a database of 2.0.0 opens whole, and is not changed by its own records', async () => {
  const settings = await newStore();
  writeFileSync(join(settings.DATA_DIR, 'server.db'), fixture('SQLite', 'db', '2.0.0'));
  await expectSecondWhole(settings);
});

describe.each(STORES)('on %s', (store) => {
  test('a backup of 2.0.0 is restored whole', async () => {
    const [settings, file] = [await newStore(store), join(newFolder(), 'saju.backup')];
    writeFileSync(file, fixture('SQLite', 'backup', '2.0.0'));
    expect(await launch(settings, ['restore', file]).ended).toEqual({ status: 0, output: 'Accounts restored: 1\n' });
    await expectSecondWhole(settings);
  });

  test('a database of 1.0.0 opens whole, with its epoch and its sign-ins', async () => {
    const settings = await newStore(store);
    if (store === 'SQLite') writeFileSync(join(settings.DATA_DIR, 'server.db'), fixture(store, 'db'));
    else await administer(String(fixture(store, 'sql')), settings.DATABASE_URL);
    const held = JSON.parse(fixture(store, 'json'));

    const api = await serve(settings, nextDay);
    const phone = phoneOf(api, (await post(api, '/auth/refresh', { refreshToken: held.refreshToken })).body);
    expect((await phone.pullPage()).epoch).toBe(held.epoch);
    await expectWhole(settings, api, phone, held);
  });

  test.each(['SQLite', 'PostgreSQL'])('a backup that 1.0.0 made of %s is restored whole', async (source) => {
    const [settings, file] = [await newStore(store), join(newFolder(), 'saju.backup')];
    writeFileSync(file, fixture(source, 'backup'));
    expect(await launch(settings, ['restore', file]).ended).toEqual({ status: 0, output: 'Accounts restored: 2\n' });
    expect(readFileSync(file)).toEqual(fixture(source, 'backup'));

    const api = await serve(settings, nextDay);
    await expectWhole(settings, api, await signIn(api, 'hana@example.com'), JSON.parse(fixture(source, 'json')));
  });
});
