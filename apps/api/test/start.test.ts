import { afterEach, describe, expect, test } from 'bun:test';
import { sql } from 'kysely';
import { openStore } from '../src/db/open';
import { checkSafeToServe, readEnv } from '../src/env';
import { outcome, phoneOf, post, signIn } from './support/api';
import { newClient, newSession } from './support/samples';
import { buildBundle, launch, serve, spawnServer } from './support/servers';
import { cleanUp, newStore, STORES } from './support/stores';

afterEach(cleanUp);

const SMTP = { SMTP_HOST: '127.0.0.1', SMTP_FROM: 'codes@example.com' };

test.each([
  [{ NODE_ENV: 'production', AUTH_SECRET: 's'.repeat(32), PRINT_CODES_ON_LAN: '1' }, 'Production needs'],
  [{ NODE_ENV: 'production', ...SMTP }, 'Production needs'],
  [{ AUTH_SECRET: 'short' }, 'AUTH_SECRET'],
  [{ HOST: '0.0.0.0' }, 'PRINT_CODES_ON_LAN'],
  [{ HOST: '0.0.0.0', PRINT_CODES_ON_LAN: 'false' }, 'PRINT_CODES_ON_LAN'],
  [{ SMTP_HOST: '127.0.0.1' }, 'SMTP_FROM'],
  [{ ACCOUNT_STORAGE_MB: '0' }, 'ACCOUNT_STORAGE_MB'],
  [{ PORT: 'http' }, 'PORT'],
  [{ CORS_ORIGINS: '*' }, 'CORS_ORIGINS'],
  [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES'],
  [{ DATABASE_URL: 'server.db' }, 'DATABASE_URL'],
])('the settings %j are refused', (settings, cause) => {
  expect(() => checkSafeToServe(readEnv(settings))).toThrow(cause);
});

test.each([{ PORT: '' }, { HOST: '::1' }, { HOST: '0.0.0.0', PRINT_CODES_ON_LAN: '1' }, { HOST: '0.0.0.0', ...SMTP }])(
  'the settings %j are accepted',
  (settings) => {
    expect(() => checkSafeToServe(readEnv(settings))).not.toThrow();
  },
);

test('a port in use ends the server with one line', async () => {
  const { port } = new URL((await serve(await newStore())).url);
  const { status, output } = await launch({ ...(await newStore()), PORT: port }).ended;
  expect(status).toBe(1);
  expect(output).toMatch(/^.*EADDRINUSE.*\n$/);
});

test('the bundle runs outside the checkout, and reads NODE_ENV when it runs', async () => {
  const bundle = await buildBundle();
  for (const store of STORES) {
    const api = await spawnServer(await newStore(store), bundle);
    const phone = await signIn(api);
    await phone.push([newSession(newClient(), '이사')]);
    expect(await phone.notes()).toEqual(['이사']);
  }
  const production = launch({ ...(await newStore()), NODE_ENV: 'production' }, [], bundle);
  expect(await production.ended).toEqual({
    status: 1,
    output: 'Production needs SMTP_HOST, SMTP_FROM and AUTH_SECRET.\n',
  });
});

describe.each(STORES)('on %s', (store) => {
  test('a restart signs nobody out and resets no limit', async () => {
    const settings = await newStore(store);
    const first = await serve(settings);
    const phone = await signIn(first);
    await first.stop();
    const second = await serve(settings);
    expect(await outcome(phoneOf(second, phone).send('GET', '/account'))).toBe('200');
    expect(await outcome(post(second, '/auth/request-code', phone.practitioner))).toBe('429 rate_limited');
  });

  test('a sign-in ends after 180 days without a refresh', async () => {
    let nowMs = Date.now();
    const api = await serve(await newStore(store), () => nowMs);
    const { refreshToken } = await signIn(api);
    for (const [days, expected] of [
      [179, '200'],
      [179, '200'],
      [180, '401 invalid_token'],
    ]) {
      nowMs += days * 86_400_000;
      expect(await outcome(post(api, '/auth/refresh', { refreshToken }))).toBe(expected);
    }
  });

  test('a database from a newer version is refused', async () => {
    const settings = await newStore(store);
    const { db } = await openStore(readEnv(settings));
    await sql`insert into kysely_migration values ('999-future', '2099-01-01T00:00:00.000Z')`.execute(db);
    await db.destroy();
    expect(await launch(settings).ended).toMatchObject({ status: 1, output: expect.stringContaining('newer version') });
  });
});
