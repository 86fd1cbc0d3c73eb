import type { Sql } from '../connection';
import type { Database } from '../database';
import { DbFailure } from '../failure';
import type { PageRequest } from '../page';

/** Once `signal` is aborted, the search runs no further statement and fails as `aborted`. */
export type SearchRequest = PageRequest & { signal?: { aborted: boolean } };

/** In UTF-16 units. A longer query finds nothing. */
export const LONGEST_QUERY = 200;

/** Looks at the signal when the turn comes, so that queries overtaken while they queued cost nothing. */
export function searchTurn<Result>(db: Database, { signal }: SearchRequest, work: (sql: Sql) => Promise<Result>) {
  return db.turn((sql) => (signal?.aborted ? Promise.reject(new DbFailure('aborted')) : work(sql)));
}
