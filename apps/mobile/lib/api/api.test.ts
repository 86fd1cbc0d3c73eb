import { createServer } from 'node:http';
import { createFakeApi } from '@saju/records/fake';
import { EMAIL, linkTo, networkError, NO_CODE_LIMITS, signIn } from '@/test/network';
import { needsSignIn } from './account-api';
import { createPublicApi } from './public-api';

const failure = (call) => call.then(() => Promise.reject(new Error('It succeeded'))).catch((error) => error);

let fake;
beforeEach(() => {
  fake = createFakeApi({ codeLimits: NO_CODE_LIMITS, holidays: [{ date: '2026-01-01', names: ['1월 1일'] }] });
});

test('a refusal has the server’s code and details', async () => {
  const api = createPublicApi(linkTo(createFakeApi({ now: () => 0 })).server);
  await api.requestCode(EMAIL);
  expect(await failure(api.verify(EMAIL, '000000'))).toMatchObject({ code: 'wrong_code' });
  expect(await failure(api.requestCode(EMAIL))).toMatchObject({ code: 'rate_limited', retryAfterSeconds: 60 });
});

test('holidays need no sign-in', async () => {
  expect(await createPublicApi(linkTo(fake).server).holidays(2026)).toEqual([
    { date: '2026-01-01', names: ['1월 1일'] },
  ]);
});

test('calls that meet an expired token share one refresh', async () => {
  const { api, link, practitioner } = await signIn(fake);
  fake.expireAccessTokens();
  expect(await Promise.all([api.getAccount(), api.getAccount(), api.getAccount()])).toEqual(
    Array(3).fill(practitioner),
  );
  expect(link.requests.filter((request) => request === 'POST /auth/refresh')).toHaveLength(1);
});

test('a lost refresh is being offline, and signs nobody out', async () => {
  const { api, link, practitioner } = await signIn(fake);
  fake.expireAccessTokens();
  link.intercept = async ({ path }, deliver) => {
    const reply = await deliver();
    if (path === '/auth/refresh') throw networkError();
    return reply;
  };
  expect(await failure(api.getAccount())).toMatchObject({ code: 'offline' });
  link.intercept = (_, deliver) => deliver();
  expect(await api.getAccount()).toEqual(practitioner);
});

test('a refresh that ends after signing out stores no tokens', async () => {
  const { api, link, keychain } = await signIn(fake);
  fake.expireAccessTokens();
  link.intercept = ({ path }, deliver) => {
    if (path === '/auth/refresh') keychain.tokens = null;
    return deliver();
  };
  expect(needsSignIn(await failure(api.getAccount()))).toBe(true);
  expect(keychain.tokens).toBeNull();
});

test('after logout one refresh is tried, and then a sign-in is needed', async () => {
  const { api, publicApi, link, keychain } = await signIn(fake);
  await publicApi.logout(keychain.tokens.refreshToken);
  expect(needsSignIn(await failure(api.getAccount()))).toBe(true);
  expect(link.requests).toEqual(['POST /auth/logout', 'GET /account', 'POST /auth/refresh']);
});

test('another account’s tokens reach nothing', async () => {
  const [mine, theirs] = [await signIn(fake), await signIn(fake, 'other@example.com')];
  mine.keychain.tokens = theirs.keychain.tokens;
  expect(await failure(mine.api.deleteAccount())).toMatchObject({ code: 'account_mismatch' });
});

test('over a socket: a portal’s page, a proxy’s 401 and 413, and a dropped connection', async () => {
  const replies = [200, 401, 413].map(
    (status) => (response) => response.writeHead(status, { connection: 'close' }).end('<html>'),
  );
  replies.push((response) => response.destroy());
  const server = createServer((_, response) => replies.shift()(response));
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const api = createPublicApi({ baseUrl: `http://127.0.0.1:${server.address().port}` });
  const codes = [];
  for (let call = 0; call < 4; call++) codes.push((await failure(api.holidays(2026))).code);
  await new Promise((resolve) => server.close(resolve));
  expect(codes).toEqual(['bad_response', 'invalid_token', 'too_large', 'offline']);
});

test('a request is given 15 s, even where the platform would call its timeout a network error', async () => {
  jest.useFakeTimers();
  const adapter = ({ signal }) =>
    new Promise((_, reject) => signal.addEventListener('abort', () => reject(networkError())));
  let outcome;
  void failure(createPublicApi({ baseUrl: '', adapter }).holidays(2026)).then((error) => (outcome = error));
  await jest.advanceTimersByTimeAsync(14_999);
  expect(outcome).toBeUndefined();
  await jest.advanceTimersByTimeAsync(1);
  expect(outcome).toMatchObject({ code: 'timeout' });
  jest.useRealTimers();
});
