import { afterAll, beforeAll, describe, expect, test } from 'bun:test';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { newEmail, outcome, post, signIn } from './support/api';
import { newClient, newSession } from './support/samples';
import { serve } from './support/servers';
import { cleanUp, newFolder, newStore } from './support/stores';

afterAll(cleanUp);

describe('requests', () => {
  let api;
  beforeAll(async () => (api = await serve(await newStore())));
  const send = (body, type = 'application/json') =>
    fetch(`${api.url}/auth/request-code`, { method: 'POST', headers: { 'content-type': type }, body });

  test.each([
    ['broken JSON', '{"email": secret', undefined, 'not valid JSON'],
    ['broken UTF-8', new Uint8Array([0x22, 0xff, 0x22]), undefined, 'UTF-8'],
    ['no body', undefined, undefined, 'not valid JSON'],
    ['a form', 'email=secret', 'application/x-www-form-urlencoded', 'Content-Type'],
    ['a list', '["secret"]', undefined, 'expected object'],
  ])('%s gets a 400 that names the cause and quotes nothing', async (_, body, type, cause) => {
    const response = await send(body, type);
    const text = await response.text();
    expect(response.status).toBe(400);
    expect(text).toContain(cause);
    expect(text).not.toContain('secret');
  });

  test.each([2.1, 50])('a declared body of %d MB gets a 413 before it is sent', async (megabytes) => {
    const answer = Promise.withResolvers();
    const socket = await Bun.connect({
      hostname: '127.0.0.1',
      port: Number(new URL(api.url).port),
      socket: { data: (_, bytes) => answer.resolve(String(bytes)) },
    });
    socket.write(`POST /auth/verify HTTP/1.1\r\nHost: localhost\r\nContent-Length: ${megabytes * 1e6}\r\n\r\n`);
    expect(await answer.promise).toStartWith('HTTP/1.1 413');
    socket.end();
  });

  test('a chunked body over 2 MB gets a 413', async () => {
    async function* chunks() {
      for (let count = 0; count < 3; count++) yield new Uint8Array(1e6).fill(32);
    }
    expect((await send(chunks())).status).toBe(413);
  });

  test.each([
    ['http://localhost:8081', 'http://localhost:8081'],
    ['http://127.0.0.1:8081', 'http://127.0.0.1:8081'],
    ['http://localhost:8082', null],
    ['https://example.com', null],
    ['constructor', null],
  ])('CORS answers %s with %p, on errors too', async (origin, allowed) => {
    for (const method of ['OPTIONS', 'GET']) {
      const { headers } = await fetch(`${api.url}/account`, { method, headers: { origin } });
      expect(headers.get('access-control-allow-origin')).toBe(allowed);
      expect(headers.get('access-control-allow-headers')).toContain('x-account-id');
      expect(headers.get('cache-control')).toBe('no-store');
    }
  });

  test.each(['gzip', 'zstd'])('a pull and any other long answer come as %s', async (encoding) => {
    const phone = await signIn(api);
    await phone.push([newSession(newClient(), '이사 '.repeat(1000))]);
    const headers = { 'accept-encoding': encoding, origin: 'http://localhost:8081' };
    const pulled = await phone.send('GET', '/sync/pull', { headers });
    const pushed = await phone.send('POST', '/sync/push', { headers, body: { changes: Array(50).fill({}) } });
    for (const reply of [pulled, pushed]) {
      expect(reply.headers).toMatchObject({
        'content-encoding': encoding,
        'cache-control': 'no-store',
        'access-control-allow-origin': headers.origin,
      });
      expect(Number(reply.headers['content-length'])).toBeLessThan(1000);
    }
    expect(pulled.body.changes[0].record.note).toHaveLength(3000);
    expect(pushed.body.rejected).toHaveLength(50);
  });

  test('behind a trusted proxy, each forwarded address has its own limit', async () => {
    const proxied = await serve({
      ...(await newStore()),
      TRUSTED_PROXIES: '127.0.0.1, 10.0.0.0/8',
      CODES_PER_ADDRESS_HOURLY: '1',
    });
    const ask = (from) =>
      outcome(post(proxied, '/auth/request-code', { email: newEmail() }, { 'x-forwarded-for': from }));
    for (const fresh of ['203.0.113.1', '203.0.113.2', '2001:db8::1', '2001:db8:0:1::1'])
      expect(await ask(fresh)).toBe('200');
    for (const seen of ['198.51.100.7, 203.0.113.1', '203.0.113.1, 10.1.2.3', '::ffff:203.0.113.2', '2001:db8::2']) {
      expect(await ask(seen)).toBe('429 rate_limited');
    }
  });
});

describe('WEB_DIR', () => {
  const HASH = '0123456789abcdef0123456789abcdef';
  const SCRIPT = `_expo/static/js/web/entry-${HASH}.js`;
  const WASM = `assets/__node_modules/.pnpm/expo-sqlite@57+x/wa-sqlite.${HASH}.wasm`;
  const LARGE = `large-${HASH}.js`;
  const LARGE_TEXT = 'console.log("사주");'.repeat(1000);
  let get;
  beforeAll(async () => {
    const folder = newFolder();
    for (const name of ['index.html', SCRIPT, WASM, 'sw.js', 'manifest.webmanifest', '../private.txt']) {
      mkdirSync(dirname(join(folder, 'web', name)), { recursive: true });
      writeFileSync(join(folder, 'web', name), name);
    }
    writeFileSync(join(folder, 'web', LARGE), LARGE_TEXT);
    const { url } = await serve({ ...(await newStore()), WEB_DIR: join(folder, 'web') });
    get = (path, init) => fetch(url + path, init);
  });

  test.each(['/', '/client/5f1c', '/sign-in', '/search?q=a.b', '/assets'])(
    '%s is the isolated, uncached page',
    async (path) => {
      const response = await get(path);
      expect(await response.text()).toBe('index.html');
      expect(response.headers.toJSON()).toMatchObject({
        'content-type': 'text/html;charset=utf-8',
        'cache-control': 'no-cache',
        'cross-origin-opener-policy': 'same-origin',
        'cross-origin-embedder-policy': 'require-corp',
      });
    },
  );

  test.each([
    [SCRIPT, 'text/javascript;charset=utf-8'],
    [WASM, 'application/wasm'],
  ])('%s is served as %s, to be cached for good', async (name, type) => {
    const response = await get(`/${name}`);
    expect(await response.text()).toBe(name);
    expect(response.headers.get('content-type')).toBe(type);
    expect(response.headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
  });

  test.each([
    ['sw.js', 'text/javascript;charset=utf-8', "default-src 'none'; connect-src 'self'"],
    ['manifest.webmanifest', 'application/manifest+json', null],
  ])('%s is served as %s, and asked for afresh each time', async (name, type, policy) => {
    const { headers } = await get(`/${name}`);
    expect(headers.get('content-type')).toBe(type);
    expect(headers.get('cache-control')).toBe('no-cache');
    expect(headers.get('content-security-policy')).toBe(policy);
  });

  test.each([
    ['gzip', 'gzip'],
    ['gzip, deflate, br, zstd', 'zstd'],
    ['zstd;q=0, gzip', 'gzip'],
    ['br', null],
    ['identity', null],
  ])('a caller that accepts %j gets a script as %p', async (accepted, encoding) => {
    const init = { headers: { 'accept-encoding': accepted } };
    const sent = await get(`/${LARGE}`, { ...init, decompress: false });
    expect(sent.headers.get('content-encoding')).toBe(encoding);
    expect(sent.headers.get('vary')).toContain('accept-encoding');
    expect(sent.headers.get('cross-origin-embedder-policy')).toBe('require-corp');
    expect((await sent.bytes()).length < 1000).toBe(encoding !== null);
    expect(await (await get(`/${LARGE}`, init)).text()).toBe(LARGE_TEXT);
  });

  test.each(['/missing.js', '/sync/missing', '/..%2fprivate.txt', '/%00', '/%E0%A4%A'])(
    '%s is not found',
    async (path) => {
      expect((await get(path)).status).toBe(404);
    },
  );

  test('the API answers on the same origin', async () => {
    expect(await (await get('/health')).json()).toEqual({ ok: true });
    expect((await get('/account')).status).toBe(401);
  });
});
