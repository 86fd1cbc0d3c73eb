import { OK, refreshRequestSchema, requestCodeSchema, verifyRequestSchema, type VerifyResponse } from '@saju/records';
import { Elysia } from 'elysia';
import { addressOf } from '../../common/address';
import { readBody } from '../../common/body';
import type { Env } from '../../env';
import type { AccountService } from '../account/account.service';
import type { AuthService } from './auth.service';
import type { CodeService } from './codes.service';

export const authRoutes = (env: Env, codes: CodeService, auth: AuthService, accounts: AccountService) =>
  new Elysia({ prefix: '/auth' })
    .post('/request-code', async ({ request, server }) => {
      // A socket that has already closed has no address.
      const peer = server?.requestIP(request)?.address ?? '0.0.0.0';
      const { email } = await readBody(request, requestCodeSchema);
      await codes.send(email, addressOf(peer, request.headers.get('x-forwarded-for'), env.TRUSTED_PROXIES));
      return OK;
    })
    .post('/verify', async ({ request }): Promise<VerifyResponse> => {
      const { email, code } = await readBody(request, verifyRequestSchema);
      await codes.spend(email, code);
      const practitioner = await accounts.findOrCreate(email);
      const clientCount = await accounts.countClients(practitioner.id);
      return { ...(await auth.signIn(practitioner.id)), practitioner, clientCount };
    })
    .post('/refresh', async ({ request }) => auth.refresh((await readBody(request, refreshRequestSchema)).refreshToken))
    .post('/logout', async ({ request }) => {
      await auth.signOut((await readBody(request, refreshRequestSchema)).refreshToken);
      return OK;
    });
