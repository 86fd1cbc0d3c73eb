import { accountPatchSchema, OK } from '@saju/records';
import { Elysia } from 'elysia';
import { readBody } from '../../common/body';
import type { Authenticate } from '../auth/auth.service';
import type { AccountService } from './account.service';

export const accountRoutes = (authenticate: Authenticate, accounts: AccountService) =>
  new Elysia()
    .get('/account', async ({ request }) => accounts.read((await authenticate(request)).accountId))
    .patch('/account', async ({ request }) => {
      const { accountId } = await authenticate(request);
      return accounts.update(accountId, await readBody(request, accountPatchSchema));
    })
    .delete('/account', async ({ request }) => {
      await accounts.erase((await authenticate(request)).accountId);
      return OK;
    });
