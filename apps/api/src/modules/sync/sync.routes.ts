import { pullQuerySchema, pushRequestSchema } from '@saju/records';
import { parseRequest } from '@saju/records/server';
import { Elysia } from 'elysia';
import { parseBody } from '../../common/body';
import { compressedJson } from '../../common/compress';
import type { AsCaller } from '../auth/auth.service';
import type { SyncService } from './sync.service';

export const syncRoutes = (asCaller: AsCaller, sync: SyncService) =>
  new Elysia({ prefix: '/sync' })
    .post('/push', ({ request }) =>
      asCaller(request, (caller) => sync.push(caller, parseBody(caller.body, pushRequestSchema))),
    )
    .get('/pull', ({ request, query }) =>
      asCaller(request, async (caller) => {
        const page = await sync.pull(caller, parseRequest(pullQuerySchema, query));
        // Compressing is most of a large page's work, so it belongs in the turn.
        const response = await compressedJson(request, page);
        if (page.length > caller.turn.stepBytes()) await caller.turn.giveWay();
        return response;
      }),
    );
