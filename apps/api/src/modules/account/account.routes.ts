import { accountPatchSchema, OK } from '@saju/records';
import { Elysia } from 'elysia';
import { parseBody } from '../../common/body';
import type { AsCaller } from '../auth/auth.service';
import type { AccountService } from './account.service';

export const accountRoutes = (asCaller: AsCaller, accounts: AccountService) =>
  new Elysia()
    .get('/account', ({ request }) => asCaller(request, ({ accountId }) => accounts.read(accountId)))
    .patch('/account', ({ request }) =>
      asCaller(request, ({ accountId, body }) => accounts.update(accountId, parseBody(body, accountPatchSchema))),
    )
    .delete('/account', async ({ request }) => {
      await asCaller(request, ({ accountId, turn }) => accounts.erase(accountId, turn));
      return OK;
    });
