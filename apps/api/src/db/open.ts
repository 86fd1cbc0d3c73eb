import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Env } from '../env';
import { migrate } from './migrations';
import { connectPostgres } from './postgres';
import type { Store } from './schema';
import { settleSetting } from './settings';
import { connectSqlite } from './sqlite';

export const sqlitePath = (env: Env) => join(env.DATA_DIR, 'server.db');

export async function prepare(store: Store): Promise<Store> {
  try {
    await migrate(store.db);
    await settleSetting(store.db, 'epoch', crypto.randomUUID());
    await store.scrub();
    return store;
  } catch (error) {
    await store.db.destroy();
    throw error;
  }
}

export function openStore(env: Env): Promise<Store> {
  if (env.DATABASE_URL) return prepare(connectPostgres(env.DATABASE_URL));
  mkdirSync(env.DATA_DIR, { recursive: true, mode: 0o700 });
  return prepare(connectSqlite(sqlitePath(env)));
}
