import type { Change } from '@saju/records';
import type { Stored } from '@saju/records/server';
import type { Db, Tables } from '../../db/schema';

const utf8 = new TextDecoder();

/**
 * Look-ups name the account inside the id. Given it as a condition of its own, PostgreSQL takes a fast-growing account
 * for a small one, and reads all of it through the stamp index on every push.
 */
const within = (accountId: string, name: string) => `${accountId}/${name}`;
const nameOf = (scoped: string) => scoped.slice(scoped.indexOf('/') + 1);

/**
 * Locks the account until the transaction ends, so that stamps become visible in their order and a reader misses
 * none. A write takes the lock on both stores; SQLite has no FOR UPDATE.
 */
export async function lockAccount(tx: Db, accountId: string) {
  const account = await tx
    .updateTable('accounts')
    .set((row) => ({ lastStampMs: row.ref('lastStampMs') }))
    .where('id', '=', accountId)
    .returning(['lastStampMs', 'storedBytes'])
    .executeTakeFirst();
  if (!account) return undefined;
  const bytesRead = new Map<string, number>();
  return {
    ...account,

    async read(keys: string[]): Promise<Stored[]> {
      const ids = keys.map((key) => within(accountId, key));
      const rows = await tx.selectFrom('records').select(['id', 'stampMs', 'change']).where('id', 'in', ids).execute();
      return rows.map(({ id, stampMs, change }) => {
        bytesRead.set(id, change.length);
        return { key: nameOf(id), stampMs, change: JSON.parse(utf8.decode(change)) as Change };
      });
    },

    /** A row that replaces another must have been read first. */
    async write(rows: Stored[]) {
      const lastStampMs = rows.at(-1)?.stampMs;
      if (lastStampMs === undefined) return;
      const values = rows.map(({ key, stampMs, change }) => {
        const json = Buffer.from(JSON.stringify(change));
        return { id: within(accountId, key), accountId, stampMs, bytes: json.length, change: json };
      });
      await upsertRecords(tx, values);
      const storedBytes = values.reduce(
        (sum, { id, bytes }) => sum + bytes - (bytesRead.get(id) ?? 0),
        account.storedBytes,
      );
      await tx.updateTable('accounts').set({ lastStampMs, storedBytes }).where('id', '=', accountId).execute();
    },
  };
}

async function upsertRecords(tx: Db, values: Tables['records'][]) {
  await tx
    .insertInto('records')
    .values(values)
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(({ ref }) => ({
        stampMs: ref('excluded.stampMs'),
        bytes: ref('excluded.bytes'),
        change: ref('excluded.change'),
      })),
    )
    .execute();
}

const recordsAfter = (db: Db, accountId: string, sinceMs: number) =>
  db.selectFrom('records').where('accountId', '=', accountId).where('stampMs', '>', sinceMs).orderBy('stampMs');

/** Sizes alone, so that a page of long notes is cut before any text is loaded. */
export function sizesAfter(db: Db, accountId: string, sinceMs: number, limit: number) {
  return recordsAfter(db, accountId, sinceMs).select(['stampMs', 'bytes']).limit(limit).execute();
}

export async function countRecords(db: Db, accountId: string): Promise<number> {
  const { count } = await db
    .selectFrom('records')
    .select(db.fn.countAll<number>().as('count'))
    .where('accountId', '=', accountId)
    .executeTakeFirstOrThrow();
  return count;
}

/** Those that are neither deleted nor in the bin. */
export async function countClients(db: Db, accountId: string): Promise<number> {
  const clients = recordsAfter(db, accountId, 0).where('id', 'like', within(accountId, 'client:%'));
  return (await clients.select('change').execute()).filter(({ change }) => {
    const { record } = JSON.parse(utf8.decode(change)) as Change;
    return !record.deletedAt && !record.binnedAt;
  }).length;
}

export async function changesBetween(db: Db, accountId: string, sinceMs: number, untilMs: number) {
  const rows = await recordsAfter(db, accountId, sinceMs).select('change').where('stampMs', '<=', untilMs).execute();
  return rows.map(({ change }) => change);
}
