import { createHash, createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { ACCESS_LIFE_MS, Refusal } from '@saju/records/server';
import { errors, jwtVerify, SignJWT } from 'jose';

export type Bearer = { accountId: string; signInId: string };

/** Each purpose gives unrelated values from the one secret. */
export const keyedHash = (secret: string, purpose: string, text = '') =>
  createHmac('sha256', secret).update(`${purpose}:${text}`).digest();

const seal = (secret: string, text: string) =>
  `${text}.${keyedHash(secret, 'refresh-token', text).toString('base64url')}`;

/**
 * It names its account, so that a phone can still be told that the account was deleted, and its sign-in under a seal,
 * so that a retired token is known for what it is without being stored.
 */
export const newRefreshToken = (secret: string, { accountId, signInId }: Bearer) =>
  seal(secret, `${accountId}.${signInId}.${randomBytes(32).toString('base64url')}`);

/** Undefined for a token that this server did not issue. */
export function signInOfRefreshToken(secret: string, token: string): string | undefined {
  const parts = token.split('.').slice(0, 3);
  const [given, genuine] = [Buffer.from(token), Buffer.from(seal(secret, parts.join('.')))];
  return given.length === genuine.length && timingSafeEqual(given, genuine) ? parts[1] : undefined;
}

export const accountOfRefreshToken = (token: string) => /^[\da-f-]{36}(?=\.)/.exec(token)?.[0] ?? '';
export const hashRefreshToken = (token: string) => createHash('sha256').update(token).digest('hex');

export async function createAccessTokens(secret: string, now: () => number) {
  const bytes = new Uint8Array(keyedHash(secret, 'access-token'));
  const key = await crypto.subtle.importKey('raw', bytes, { name: 'HMAC', hash: 'SHA-256' }, false, ['sign', 'verify']);
  return {
    sign: ({ accountId, signInId }: Bearer) =>
      new SignJWT({ sid: signInId })
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(accountId)
        .setExpirationTime(new Date(now() + ACCESS_LIFE_MS))
        .sign(key),

    async verify(token: string): Promise<Bearer> {
      try {
        const options = { algorithms: ['HS256'], currentDate: new Date(now()) };
        const { payload } = await jwtVerify<{ sub: string; sid: string }>(token, key, options);
        return { accountId: payload.sub, signInId: payload.sid };
      } catch (error) {
        throw new Refusal(error instanceof errors.JWTExpired ? 'token_expired' : 'invalid_token');
      }
    },
  };
}
