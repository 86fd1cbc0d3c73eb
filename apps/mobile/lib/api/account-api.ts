import {
  ACCOUNT_HEADER,
  okSchema,
  pullResponseSchema,
  pushResponseSchema,
  receivedProfileSchema,
  tokensSchema,
  type AccountPatch,
  type PullQuery,
  type PushRequest,
  type Tokens,
} from '@saju/records';
import type { AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { ApiFailure, failedWith } from './failure';
import { createHttp, type Server } from './http';

type AccountApiOptions = Server & {
  /** The account of the database that asks. The server refuses a token of any other. */
  accountId: string;
  /** Null when signed out. */
  readTokens(): Promise<Tokens | null>;
  writeTokens(tokens: Tokens): Promise<void>;
};

export type AccountApi = ReturnType<typeof createAccountApi>;

/** Whether only a new sign-in will help. */
export const needsSignIn = (error: unknown) => failedWith(error, 'invalid_token', 'token_expired', 'account_mismatch');

/** One account's routes. A refused token is refreshed once, however many calls are waiting, and the call repeated. */
export function createAccountApi({ accountId, readTokens, writeTokens, ...server }: AccountApiOptions) {
  const send = createHttp(server);
  let refreshing: Promise<void> | undefined;

  async function currentTokens(): Promise<Tokens> {
    const tokens = await readTokens();
    if (!tokens) throw new ApiFailure('invalid_token');
    return tokens;
  }

  async function refresh({ refreshToken }: Tokens) {
    // Another call may have refreshed already; and a late answer must not undo a sign-out or a newer sign-in.
    const stillStored = async () => (await readTokens())?.refreshToken === refreshToken;
    if (!(await stillStored())) return;
    const tokens = await send(tokensSchema, { method: 'POST', url: '/auth/refresh', data: { refreshToken } });
    if (await stillStored()) await writeTokens(tokens);
  }

  async function call<Answer>(schema: z.ZodType<Answer>, request: AxiosRequestConfig): Promise<Answer> {
    const attempt = ({ accessToken }: Tokens) =>
      send(schema, { ...request, headers: { authorization: `Bearer ${accessToken}`, [ACCOUNT_HEADER]: accountId } });
    const tokens = await currentTokens();
    try {
      return await attempt(tokens);
    } catch (error) {
      if (!failedWith(error, 'token_expired', 'invalid_token')) throw error;
      await (refreshing ??= refresh(tokens).finally(() => (refreshing = undefined)));
      return attempt(await currentTokens());
    }
  }

  return {
    getAccount: () => call(receivedProfileSchema, { url: '/account' }),
    patchAccount: (data: AccountPatch) => call(receivedProfileSchema, { method: 'PATCH', url: '/account', data }),
    deleteAccount: () => call(okSchema, { method: 'DELETE', url: '/account' }),
    push: (data: PushRequest) => call(pushResponseSchema, { method: 'POST', url: '/sync/push', data }),
    pull: (params: PullQuery) => call(pullResponseSchema, { url: '/sync/pull', params }),
  };
}
