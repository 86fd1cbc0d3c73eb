import { randomInt } from 'node:crypto';
import { CODE_LENGTH } from '@saju/records';
import { checkCodeAttempt, checkCodeLimits, CODE_LIFE_MS, HOUR_MS, Refusal } from '@saju/records/server';
import type { Context } from '../../common/context';
import * as repo from './codes.repo';
import type { SendCode } from './mailer';
import { keyedHash } from './tokens';

/** Emails and addresses are stored as keyed hashes here: asking for a code leaves no readable trace. */
export function createCodeService({ db, env, secret, now }: Context, sendCode: SendCode) {
  const hash = (purpose: string, text: string) => keyedHash(secret, purpose, text).toString('hex');
  const limits = {
    resendSeconds: env.CODE_RESEND_SECONDS,
    perEmailHourly: env.CODES_PER_EMAIL_HOURLY,
    perAddressHourly: env.CODES_PER_ADDRESS_HOURLY,
  };

  const admit = (emailHash: string, addressHash: string) =>
    db.transaction().execute(async (tx) => {
      await repo.lockCodeRequests(tx);
      const request = { emailHash, addressHash, atMs: now() };
      await repo.forgetCodesBefore(tx, request.atMs - HOUR_MS);
      const byEmail = await repo.requestTimes(tx, 'emailHash', emailHash);
      const byAddress = await repo.requestTimes(tx, 'addressHash', addressHash);
      checkCodeLimits({ byEmail, byAddress }, request.atMs, limits);
      await repo.addRequest(tx, request);
      return request;
    });

  return {
    /** A code that could not be mailed starts no wait, and leaves the one before it valid. */
    async send(email: string, address: string): Promise<void> {
      const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
      const request = await admit(hash('email', email), hash('address', address));
      try {
        await sendCode(email, code);
      } catch (error) {
        await repo.excuseEmail(db, request);
        throw error;
      }
      const codeHash = hash('code', `${email}:${code}`);
      await repo.saveCode(db, { emailHash: request.emailHash, codeHash, expiresMs: now() + CODE_LIFE_MS, attempts: 0 });
    },

    async spend(email: string, code: string): Promise<void> {
      const [emailHash, codeHash] = [hash('email', email), hash('code', `${email}:${code}`)];
      const sent = await repo.countAttempt(db, emailHash);
      checkCodeAttempt(sent && { ...sent, matches: sent.codeHash === codeHash }, now());
      if (!(await repo.deleteCode(db, emailHash, codeHash))) throw new Refusal('code_expired');
    },
  };
}

export type CodeService = ReturnType<typeof createCodeService>;
