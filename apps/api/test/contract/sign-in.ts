import { expect, test } from 'bun:test';
import { verifyResponseSchema } from '@saju/records';
import { newEmail, outcome, phoneOf, post, signIn } from '../support/api';
import { minute, newClient, newSession } from '../support/samples';

export function signInContract(api) {
  const ask = (email) => post(api, '/auth/request-code', { email });
  const verify = (email, code) => post(api, '/auth/verify', { email, code });
  const refresh = ({ refreshToken }) => post(api, '/auth/refresh', { refreshToken });
  const tally = async (replies) => (await Promise.all(replies.map(outcome))).sort();

  async function sentCode() {
    const email = newEmail();
    await ask(email);
    const code = api.lastCode(email);
    return { email, code, wrong: code === '000000' ? '000001' : '000000' };
  }

  test('an email is one account, whatever its case and spacing, and its code may have spaces around it', async () => {
    const first = await signIn(api, 'hana@example.com');
    api.wait(60);
    await ask('  Hana@Example.COM ');
    const { body } = await verify('HANA@example.com', ` ${api.lastCode('hana@example.com')}\n`);
    expect(verifyResponseSchema.parse(body).practitioner).toEqual(first.practitioner);
  });

  test('a sign-in counts the account’s own clients, but for those that are deleted or in the bin', async () => {
    const first = await signIn(api);
    const client = newClient();
    const hidden = [newClient({ binnedAt: minute(0) }), newClient({ deletedAt: minute(0) })];
    await first.push([client, newClient(), newSession(client, '상담'), ...hidden]);
    api.wait(60);
    const [again, stranger] = [await signIn(api, first.practitioner.email), await signIn(api)];
    expect([first, again, stranger].map(({ clientCount }) => clientCount)).toEqual([0, 2, 0]);
  });

  test('known and unknown emails get the same answer, which holds no code', async () => {
    const { practitioner } = await signIn(api);
    api.wait(60);
    for (const email of [practitioner.email, newEmail()]) expect((await ask(email)).body).toEqual({ ok: true });
  });

  test('a code works once, even when sent twice at the same time', async () => {
    const { email, code } = await sentCode();
    expect(await tally([verify(email, code), verify(email, code)])).toEqual(['200', '400 code_expired']);
  });

  test('a code lives ten minutes', async () => {
    const [early, late] = [await sentCode(), await sentCode()];
    api.wait(599);
    expect(await outcome(verify(early.email, early.code))).toBe('200');
    api.wait(1);
    expect(await outcome(verify(late.email, late.code))).toBe('400 code_expired');
  });

  test('the fifth attempt still counts', async () => {
    const { email, code, wrong } = await sentCode();
    for (let attempt = 1; attempt < 5; attempt++) expect(await outcome(verify(email, wrong))).toBe('400 wrong_code');
    expect(await outcome(verify(email, code))).toBe('200');
  });

  test('parallel guesses get five attempts in all, and a new code gets five more', async () => {
    const { email, code, wrong } = await sentCode();
    const outcomes = await tally(Array.from({ length: 12 }, () => verify(email, wrong)));
    expect(outcomes.filter((text) => text === '400 wrong_code')).toHaveLength(5);
    expect(await outcome(verify(email, code))).toBe('400 too_many_attempts');
    api.wait(60);
    expect((await signIn(api, email)).practitioner.email).toBe(email);
  });

  test('codes are 60 s apart, even when asked for at the same time', async () => {
    const email = newEmail();
    expect(await tally([ask(email), ask(email), ask(email)])).toEqual(['200', '429 rate_limited', '429 rate_limited']);
    api.wait(45);
    expect(await ask(email)).toMatchObject({
      headers: { 'retry-after': '15' },
      body: { error: { retryAfterSeconds: 15 } },
    });
  });

  test('an email gets five codes an hour', async () => {
    const email = newEmail();
    for (let count = 0; count < 5; count++) {
      expect(await outcome(ask(email))).toBe('200');
      api.wait(60);
    }
    expect((await ask(email)).headers['retry-after']).toBe('3300');
    api.wait(3300);
    expect(await outcome(ask(email))).toBe('200');
  });

  test('an address gets thirty codes an hour, whatever address it claims', async () => {
    for (let count = 0; count < 30; count++) expect(await outcome(ask(newEmail()))).toBe('200');
    const claimed = post(api, '/auth/request-code', { email: newEmail() }, { 'x-forwarded-for': '203.0.113.9' });
    expect(await outcome(claimed)).toBe('429 rate_limited');
  });

  test('an access token lives 15 minutes, and a refresh replaces it', async () => {
    const phone = await signIn(api);
    api.wait(899);
    expect(await outcome(phone.send('GET', '/account'))).toBe('200');
    api.wait(1);
    expect(await outcome(phone.send('GET', '/account'))).toBe('401 token_expired');
    expect(await outcome(phoneOf(api, (await refresh(phone)).body).send('GET', '/account'))).toBe('200');
  });

  test('lost answers to a refresh sign nobody out, whichever of them arrives', async () => {
    let tokens = await signIn(api);
    for (const arriving of [0, 2, 1]) {
      const answers = [await refresh(tokens), await refresh(tokens), await refresh(tokens)];
      expect(await tally(answers)).toEqual(['200', '200', '200']);
      tokens = answers[arriving].body;
    }
    expect(await outcome(phoneOf(api, tokens).send('GET', '/account'))).toBe('200');
  });

  test.each(['predecessor', 'sibling'])('replaying a retired %s ends that sign-in, and no other', async (replayed) => {
    const predecessor = await signIn(api);
    api.wait(60);
    const other = await signIn(api, predecessor.practitioner.email);
    const [used, sibling] = [(await refresh(predecessor)).body, (await refresh(predecessor)).body];
    const newest = (await refresh((await refresh(used)).body)).body;

    expect(await outcome(refresh({ predecessor, sibling }[replayed]))).toBe('401 invalid_token');
    expect(await outcome(refresh(newest))).toBe('401 invalid_token');
    expect(await outcome(phoneOf(api, newest).send('GET', '/account'))).toBe('401 invalid_token');
    expect(await outcome(refresh(other))).toBe('200');
  });

  test('a damaged refresh token ends nothing', async () => {
    const phone = await signIn(api);
    expect(await outcome(refresh({ refreshToken: phone.refreshToken.slice(0, -4) }))).toBe('401 invalid_token');
    expect(await outcome(refresh(phone))).toBe('200');
  });

  test('signing out ends both tokens of that phone alone, and can be repeated', async () => {
    const phone = await signIn(api);
    api.wait(60);
    const other = await signIn(api, phone.practitioner.email);
    const signOut = () => outcome(post(api, '/auth/logout', { refreshToken: phone.refreshToken }));
    expect([await signOut(), await signOut()]).toEqual(['200', '200']);
    expect(await tally([refresh(phone), phone.send('GET', '/account')])).toEqual([
      '401 invalid_token',
      '401 invalid_token',
    ]);
    expect(await outcome(other.send('GET', '/account'))).toBe('200');
  });

  test.each(['GET /account', 'PATCH /account', 'DELETE /account', 'GET /sync/pull', 'POST /sync/push'])(
    '%s needs a valid token',
    async (route) => {
      const [method, path] = route.split(' ');
      const { accessToken, refreshToken } = await signIn(api);
      const tokens = [accessToken.slice(0, -4), refreshToken].map((token) => ({ authorization: `Bearer ${token}` }));
      for (const headers of [{}, ...tokens]) {
        expect(await outcome(api.handle({ method, path, headers }))).toBe('401 invalid_token');
      }
    },
  );

  test.each([
    ['/auth/request-code', { email: 'hana@example.com\r\nBcc: other@example.com' }, 'email'],
    ['/auth/request-code', {}, 'email'],
    ['/auth/verify', { email: 'hana@example.com', code: '12345' }, 'code'],
    ['/auth/refresh', { refreshToken: 7 }, 'refreshToken'],
  ])('%s names the faulty field of %j', async (path, body, field) => {
    const reply = await post(api, path, body);
    expect(await outcome(reply)).toBe('400 invalid_request');
    expect(reply.body.error.message).toStartWith(`${field}: `);
  });

  test('a refresh token with a NUL in it is merely not valid', async () => {
    expect(await outcome(refresh({ refreshToken: 'a\0b.c' }))).toBe('401 invalid_token');
  });
}
