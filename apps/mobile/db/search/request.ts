import type { Client } from '@saju/records';
import type { Span } from '@/lib/search/period';
import type { Sql } from '../connection/connection';
import type { Database } from '../connection/database';
import { DbFailure } from '../connection/failure';
import type { PageRequest } from '../reading/page';

/** What the chips narrow a search to. A client is within a span of time if one of their visits is. */
export type Narrowing = { gender?: Client['gender']; span?: Span };

/** A chip alone is a search too. */
export const isNarrowed = ({ gender, span }: Narrowing) => Boolean(gender ?? span);

/** Once `signal` is aborted, the search runs no further statement and fails as `aborted`. */
export type SearchRequest = PageRequest & Narrowing & { signal?: { aborted: boolean } };

/** Looks at the signal when its time comes, so that queries overtaken while they queued cost nothing. */
export function unlessAborted<Result>(db: Database, { signal }: SearchRequest, work: (sql: Sql) => Promise<Result>) {
  return db.exclusively((sql) => (signal?.aborted ? Promise.reject(new DbFailure('aborted')) : work(sql)));
}
