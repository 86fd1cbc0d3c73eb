import { afterEach, expect, test } from 'bun:test';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { outcome, post, signIn } from './support/api';
import { spawnServer } from './support/servers';
import { atCleanUp, cleanUp, newStore } from './support/stores';

afterEach(cleanUp);

/** A production server that sends through a real SMTP server, which offers no TLS. */
async function withMailbox(settings) {
  const inbox = [];
  const relay = { isDown: false };
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, _, done) =>
      password === 'mail-password' ? done(null, { user: username }) : done(new Error(`${password} is wrong`)),
    onRcptTo: (_, __, done) => done(relay.isDown ? new Error('Try again later') : undefined),
    async onData(stream, { envelope }, done) {
      inbox.push({ ...(await simpleParser(stream)), recipients: envelope.rcptTo.map(({ address }) => address) });
      done();
    },
  });
  await new Promise((listening) => smtp.listen(0, '127.0.0.1', listening));
  atCleanUp(() => new Promise((closed) => smtp.close(closed)));
  const api = await spawnServer({
    ...(await newStore()),
    NODE_ENV: 'production',
    AUTH_SECRET: 's'.repeat(32),
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(smtp.server.address().port),
    SMTP_USER: 'saju',
    SMTP_PASSWORD: 'mail-password',
    SMTP_FROM: '만세력 <codes@example.com>',
    ...settings,
  });
  return { ...api, inbox, relay, lastCode: () => /\d{6}/.exec(inbox.at(-1).text)[0] };
}

test('the code arrives by email, in Korean and English, and is not printed', async () => {
  const api = await withMailbox({ SMTP_TLS: 'none' });
  await signIn(api, 'hana@example.com');
  const [mail] = api.inbox;
  expect(mail.recipients).toEqual(['hana@example.com']);
  expect(mail.from.value).toEqual([{ name: '만세력', address: 'codes@example.com' }]);
  expect(mail.text).toContain(`로그인 코드: ${api.lastCode()}`);
  expect(mail.text).toContain(`Your sign-in code: ${api.lastCode()}`);
  expect(await api.kill('SIGTERM')).toEqual({ status: 0, output: `API listening on ${api.url}\n` });
});

test.each([
  ['a server without TLS, by default', {}, 'ETLS'],
  ['a refused password', { SMTP_TLS: 'none', SMTP_PASSWORD: 'stale-password' }, 'EAUTH'],
])('nothing is sent with %s, and the log says why without the password', async (_, settings, cause) => {
  const api = await withMailbox(settings);
  expect(await outcome(post(api, '/auth/request-code', { email: 'hana@example.com' }))).toBe('502 mail_failed');
  expect(api.inbox).toEqual([]);
  const { output } = await api.kill('SIGTERM');
  expect(output).toContain(cause);
  expect(output).not.toContain('-password');
});

test('a code that could not be mailed starts no wait, and uses none of the hour’s five', async () => {
  const api = await withMailbox({ SMTP_TLS: 'none' });
  const ask = () => outcome(post(api, '/auth/request-code', { email: 'hana@example.com' }));
  api.relay.isDown = true;
  for (let count = 0; count < 6; count++) expect(await ask()).toBe('502 mail_failed');
  api.relay.isDown = false;
  expect([await ask(), await ask()]).toEqual(['200', '429 rate_limited']);
});

test('a code that could not be mailed leaves the one before it valid', async () => {
  const api = await withMailbox({ SMTP_TLS: 'none', CODE_RESEND_SECONDS: '0' });
  const email = 'hana@example.com';
  await post(api, '/auth/request-code', { email });
  api.relay.isDown = true;
  expect(await outcome(post(api, '/auth/request-code', { email }))).toBe('502 mail_failed');
  expect(await outcome(post(api, '/auth/verify', { email, code: api.lastCode() }))).toBe('200');
});
