import { ACCOUNT_HEADER, type Tokens } from '@saju/records';
import { checkNamedAccount, HOUR_MS } from '@saju/records/server';
import { receiveBody } from '../../common/body';
import type { Context } from '../../common/context';
import { createTurns, type Turn } from '../../common/turns';
import type { Db } from '../../db/schema';
import { refusalFor } from '../account/account.service';
import * as repo from './auth.repo';
import {
  accountOfRefreshToken,
  createAccessTokens,
  hashRefreshToken,
  newRefreshToken,
  signInOfRefreshToken,
  type Bearer,
} from './tokens';

const IDLE_LIFE_MS = 180 * 24 * HOUR_MS;

export type Caller = { accountId: string; epoch: string; turn: Turn; body: ArrayBuffer };
export type AsCaller = AuthService['asCaller'];

export async function createAuthService({ db, secret, now }: Context) {
  const accessTokens = await createAccessTokens(secret, now);
  const takeTurn = createTurns();

  async function issue(tx: Db, bearer: Bearer, parentHash: string | null): Promise<Tokens> {
    const refreshToken = newRefreshToken(secret, bearer);
    await repo.addRefreshToken(tx, { hash: hashRefreshToken(refreshToken), signInId: bearer.signInId, parentHash });
    return { accessToken: await accessTokens.sign(bearer), refreshToken };
  }

  const signOut = (refreshToken: string) =>
    repo.endSignIn(db, hashRefreshToken(refreshToken), signInOfRefreshToken(secret, refreshToken));

  return {
    signOut,

    signIn: (accountId: string) =>
      db.transaction().execute(async (tx) => {
        const signInId = crypto.randomUUID();
        await repo.forgetIdleSignIns(tx, accountId, now() - IDLE_LIFE_MS);
        await repo.addSignIn(tx, { id: signInId, accountId, refreshedMs: now() });
        return issue(tx, { accountId, signInId }, null);
      }),

    async refresh(refreshToken: string): Promise<Tokens> {
      const hash = hashRefreshToken(refreshToken);
      const tokens = await db.transaction().execute(async (tx) => {
        const bearer = await repo.touchSignIn(tx, hash, now() - IDLE_LIFE_MS, now());
        if (!bearer) return undefined;
        await repo.retireOtherTokens(tx, bearer.signInId, hash);
        return issue(tx, bearer, hash);
      });
      if (tokens) return tokens;
      // A retired token is in two hands, and nothing says which is the practitioner's.
      await signOut(refreshToken);
      throw await refusalFor(db, accountOfRefreshToken(refreshToken));
    },

    /** Runs a signed-in request's work in its account's turn. */
    async asCaller<Result>(request: Request, work: (caller: Caller) => Promise<Result>): Promise<Result> {
      const { headers } = request;
      const { accountId, signInId } = await accessTokens.verify(
        headers.get('authorization')?.replace(/^Bearer /i, '') ?? '',
      );
      // Received first, so that a slow upload does not hold the turn.
      const body = ['POST', 'PATCH'].includes(request.method) ? await receiveBody(request) : new ArrayBuffer();
      return takeTurn(accountId, async (turn) => {
        const epoch = await repo.epochForSignIn(db, signInId);
        if (!epoch) throw await refusalFor(db, accountId);
        checkNamedAccount(headers.get(ACCOUNT_HEADER), accountId);
        return work({ accountId, epoch, turn, body });
      });
    },
  };
}

export type AuthService = Awaited<ReturnType<typeof createAuthService>>;
