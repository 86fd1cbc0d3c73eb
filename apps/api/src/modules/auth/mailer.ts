import { CODE_LIFE_MS, Refusal } from '@saju/records/server';
import { createTransport } from 'nodemailer';
import { logFailure } from '../../common/log';
import type { Env } from '../../env';

export type SendCode = (email: string, code: string) => Promise<void>;

const MINUTES = CODE_LIFE_MS / 60_000;

/** The code stays out of the subject, which mail servers log and lock screens show. */
const letter = (code: string) => ({
  subject: '로그인 코드 / Your sign-in code',
  text: [
    `로그인 코드: ${code}`,
    `${MINUTES}분 안에 앱에 입력해 주세요. 요청하신 적이 없다면 이 메일은 무시하셔도 됩니다.`,
    '',
    `Your sign-in code: ${code}`,
    `Enter it in the app within ${MINUTES} minutes. If you did not ask for it, you can ignore this email.`,
  ].join('\n'),
});

export function createMailer(env: Env): SendCode {
  if (!env.SMTP_HOST) return async (email, code) => console.log(`Sign-in code for ${email}: ${code}`);

  const tls = env.SMTP_TLS ?? (env.SMTP_PORT === 465 ? 'implicit' : 'starttls');
  const transport = createTransport({
    host: env.SMTP_HOST,
    port: env.SMTP_PORT,
    secure: tls === 'implicit',
    requireTLS: tls === 'starttls',
    ignoreTLS: tls === 'none',
    auth: env.SMTP_USER ? { user: env.SMTP_USER, pass: env.SMTP_PASSWORD } : undefined,
    // The app gives up after 15 s.
    connectionTimeout: 5000,
    greetingTimeout: 5000,
    socketTimeout: 10_000,
  });
  return async (email, code) => {
    try {
      await transport.sendMail({ from: env.SMTP_FROM, to: { name: '', address: email }, ...letter(code) });
    } catch (error) {
      logFailure('Sending a code', error);
      throw new Refusal('mail_failed');
    }
  };
}
