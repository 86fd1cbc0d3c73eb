import type { Change } from '@saju/records';
import { clientKeptBy, type MergeSource, type Stored } from '@saju/records/server';
import type { Db } from '../../db/schema';

const recordsOf = (db: Db, accountId: string) => db.selectFrom('records').where('accountId', '=', accountId);

/**
 * Locks the account until the transaction ends, so that stamps become visible in their order and a reader misses
 * none. A write takes the lock on both stores; SQLite has no FOR UPDATE.
 */
export async function lockAccount(tx: Db, accountId: string): Promise<MergeSource | undefined> {
  const account = await tx
    .updateTable('accounts')
    .set((row) => ({ lastStampMs: row.ref('lastStampMs') }))
    .where('id', '=', accountId)
    .returning('lastStampMs')
    .executeTakeFirst();
  if (!account) return undefined;
  return {
    lastStampMs: account.lastStampMs,
    async read(keys) {
      const rows = await recordsOf(tx, accountId)
        .select(['key', 'stampMs', 'change'])
        .where('key', 'in', keys)
        .execute();
      return rows.map((row) => ({ ...row, change: JSON.parse(row.change) as Change }));
    },
    liveSessionsOf: (clientIds) =>
      recordsOf(tx, accountId)
        .select(['key', 'keptClientId as clientId'])
        .where('keptClientId', 'in', clientIds)
        .$narrowType<{ clientId: string }>()
        .execute(),
  };
}

export async function writeRecords(tx: Db, accountId: string, rows: Stored[]) {
  const last = rows.at(-1);
  if (!last) return;
  const values = rows.map(({ key, stampMs, change }) => {
    const json = JSON.stringify(change);
    return {
      accountId,
      key,
      stampMs,
      keptClientId: clientKeptBy(change),
      bytes: Buffer.byteLength(json),
      change: json,
    };
  });
  await tx
    .insertInto('records')
    .values(values)
    .onConflict((conflict) =>
      conflict.columns(['key', 'accountId']).doUpdateSet(({ ref }) => ({
        stampMs: ref('excluded.stampMs'),
        keptClientId: ref('excluded.keptClientId'),
        bytes: ref('excluded.bytes'),
        change: ref('excluded.change'),
      })),
    )
    .execute();
  await tx.updateTable('accounts').set({ lastStampMs: last.stampMs }).where('id', '=', accountId).execute();
}

const recordsAfter = (db: Db, accountId: string, sinceMs: number) =>
  recordsOf(db, accountId).where('stampMs', '>', sinceMs).orderBy('stampMs');

/** Sizes alone, so that a page of long notes is cut before any text is loaded. */
export function sizesAfter(db: Db, accountId: string, sinceMs: number, limit: number) {
  return recordsAfter(db, accountId, sinceMs).select(['stampMs', 'bytes']).limit(limit).execute();
}

export async function changesBetween(db: Db, accountId: string, sinceMs: number, untilMs: number): Promise<string[]> {
  const rows = await recordsAfter(db, accountId, sinceMs).select('change').where('stampMs', '<=', untilMs).execute();
  return rows.map(({ change }) => change);
}
