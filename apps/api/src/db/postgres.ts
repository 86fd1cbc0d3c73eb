import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { logFailure } from '../common/log';
import type { Store, Tables } from './schema';

// Every bigint here is a time in milliseconds or a count, which a number holds exactly.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function connectPostgres(url: string): Store {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 10_000 });
  // A connection that drops must not end the process. Its query fails, and the pool opens another.
  pool.on('connect', (client) => client.on('error', (error) => logFailure('PostgreSQL connection', error)));
  pool.on('error', () => undefined);
  // Dead rows are left to autovacuum: nothing short of rewriting the table would clear them sooner.
  return { db: new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) }), scrub: async () => undefined };
}
