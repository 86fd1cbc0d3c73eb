import { OK } from '@saju/records';
import { Elysia } from 'elysia';
import type { Db } from '../../db/schema';

/** Healthy means that the database answers. */
export const healthRoutes = (db: Db) =>
  new Elysia().get('/health', async () => {
    await db.selectFrom('settings').select('name').execute();
    return OK;
  });
