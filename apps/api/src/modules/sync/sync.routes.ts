import { pullQuerySchema, pushRequestSchema } from '@saju/records';
import { parseRequest } from '@saju/records/server';
import { Elysia } from 'elysia';
import { readBody } from '../../common/body';
import type { Authenticate } from '../auth/auth.service';
import type { SyncService } from './sync.service';

export const syncRoutes = (authenticate: Authenticate, sync: SyncService) =>
  new Elysia({ prefix: '/sync' })
    .post('/push', async ({ request }) =>
      sync.push(await authenticate(request), await readBody(request, pushRequestSchema)),
    )
    .get('/pull', async ({ request, query }) => {
      const page = await sync.pull(await authenticate(request), parseRequest(pullQuerySchema, query));
      return new Response(page, { headers: { 'content-type': 'application/json;charset=utf-8' } });
    });
