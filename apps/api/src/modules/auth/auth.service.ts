import { ACCOUNT_HEADER, type Tokens } from '@saju/records';
import { checkNamedAccount, HOUR_MS } from '@saju/records/server';
import type { Context } from '../../common/context';
import type { Db } from '../../db/schema';
import { refusalFor } from '../account/account.service';
import * as repo from './auth.repo';
import { accountOfRefreshToken, createAccessTokens, hashRefreshToken, newRefreshToken, type Bearer } from './tokens';

const IDLE_LIFE_MS = 180 * 24 * HOUR_MS;

export type Caller = { accountId: string; epoch: string };
export type Authenticate = (request: Request) => Promise<Caller>;

export async function createAuthService({ db, secret, now }: Context) {
  const accessTokens = await createAccessTokens(secret, now);

  async function issue(tx: Db, bearer: Bearer, parentHash: string | null): Promise<Tokens> {
    const refreshToken = newRefreshToken(bearer.accountId);
    await repo.addRefreshToken(tx, { hash: hashRefreshToken(refreshToken), signInId: bearer.signInId, parentHash });
    return { accessToken: await accessTokens.sign(bearer), refreshToken };
  }

  return {
    signIn: (accountId: string) =>
      db.transaction().execute(async (tx) => {
        const signInId = crypto.randomUUID();
        await repo.forgetIdleSignIns(tx, accountId, now() - IDLE_LIFE_MS);
        await repo.addSignIn(tx, { id: signInId, accountId, refreshedMs: now() });
        return issue(tx, { accountId, signInId }, null);
      }),

    refresh: (refreshToken: string) =>
      db.transaction().execute(async (tx) => {
        const hash = hashRefreshToken(refreshToken);
        const bearer = await repo.touchSignIn(tx, hash, now() - IDLE_LIFE_MS, now());
        if (!bearer) throw await refusalFor(tx, accountOfRefreshToken(refreshToken));
        await repo.retireOtherTokens(tx, bearer.signInId, hash);
        return issue(tx, bearer, hash);
      }),

    signOut: (refreshToken: string) => repo.endSignIn(db, hashRefreshToken(refreshToken)),

    async authenticate({ headers }: Request): Promise<Caller> {
      const { accountId, signInId } = await accessTokens.verify(
        headers.get('authorization')?.replace(/^Bearer /i, '') ?? '',
      );
      const epoch = await repo.epochForSignIn(db, signInId);
      if (!epoch) throw await refusalFor(db, accountId);
      checkNamedAccount(headers.get(ACCOUNT_HEADER), accountId);
      return { accountId, epoch };
    },
  };
}

export type AuthService = Awaited<ReturnType<typeof createAuthService>>;
