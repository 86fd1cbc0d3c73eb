import { SYNC_LIMITS, type PullQuery } from '../routes';

export const sinceMsOf = ({ since }: PullQuery) => (since === undefined ? -1 : Date.parse(since));

/** Cuts a page from the rows past the cursor, oldest first. Pass more than `maxRecords` rows if there are more. */
export function cutPage<Row extends { stampMs: number; bytes: number }>(
  rows: Row[],
  query: PullQuery,
  maxRecords: number,
) {
  const page: Row[] = [];
  const maxBytes = Math.min(query.bytes ?? Infinity, SYNC_LIMITS.batchBytes);
  let bytes = 0;
  for (const row of rows) {
    bytes += row.bytes;
    if (page.length === maxRecords || (page.length > 0 && bytes > maxBytes)) break;
    page.push(row);
  }
  const cursor = page.at(-1)?.stampMs ?? query.since;
  return {
    page,
    lastPulledAt: cursor === undefined ? null : new Date(cursor).toISOString(),
    hasMore: page.length < rows.length,
  };
}
