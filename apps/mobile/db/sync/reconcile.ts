// Run once a pull has reached its end, when the device knows all that the server knew after its last push.
import { describe, RECORD_KINDS, type RecordKind } from '@saju/records';
import { IN_BIN } from '../bin/bin';
import type { Database, Transaction } from '../connection/database';
import { eraseStalePairs } from '../search/pair-index';
import { readState, writeState } from '../connection/state';
import { AMONG_IDS, BIN_KINDS, selectIds, tableOf } from '../writing/tables';
import { deleteExpired, settleUnchecked, watchBin } from './bin-watch';
import { settleOrphans } from './orphans';

/** Erases the content of the deletions that the server knows of, leaving their markers. A draft or an open form holds its own back. */
async function purge(tx: Transaction, kind: RecordKind, inUse: string[]) {
  const ids = await selectIds(
    tx,
    `SELECT id FROM ${tableOf(kind)} WHERE deletedAt IS NOT NULL
       AND NOT ${describe(kind).parents.clientId ? 'clientId' : 'id'} ${AMONG_IDS}
       AND id NOT IN (SELECT id FROM drafts UNION ALL SELECT clientId FROM drafts)
       AND id NOT IN (SELECT id FROM versions WHERE unsent IS NOT NULL AND +kind = '${kind}')`,
    inUse,
  );
  if (ids.length === 0) return;
  const params = { ids: JSON.stringify(ids) };
  await tx.run(`DELETE FROM ${tableOf(kind)} WHERE id ${AMONG_IDS}`, params);
  await tx.run(
    `UPDATE versions SET envelope = json_remove(envelope, '$.stamps', '$.absent', '$.extra')
     WHERE kind = '${kind}' AND id ${AMONG_IDS}`,
    params,
  );
  await writeState(tx, { scrubDue: true });
  tx.changed('purge');
}

/** SQLite zeroes freed space. What the search index and the write-ahead log still hold goes here, or at the next sync. */
async function scrub(db: Database) {
  if (!(await readState(db)).scrubDue) return;
  await eraseStalePairs(db);
  await db.exclusively(async (sql) => {
    await sql.exec('PRAGMA wal_checkpoint(TRUNCATE)');
    await writeState(sql, { scrubDue: false });
  });
}

const ANYTHING_HIDDEN = `${[
  ...RECORD_KINDS.map((kind) => `SELECT 1 FROM ${tableOf(kind)} WHERE deletedAt IS NOT NULL`),
  ...BIN_KINDS.map((kind) => `SELECT 1 FROM ${tableOf(kind)} WHERE ${IN_BIN}`),
  'SELECT 1 FROM binWatch',
].join(' UNION ALL ')} LIMIT 1`;

/** Settles what a deletion or the bin did not see, purges, and empties the bin of what is due. It may queue saves. */
export async function reconcile(db: Database, serverNow: string): Promise<void> {
  const serverMs = Date.parse(serverNow);
  await db.write('pull', async (tx) => {
    const { reconcileDue } = await readState(tx);
    if (reconcileDue) {
      await writeState(tx, { reconcileDue: false });
      tx.changed('notice');
    }
    // Most syncs end here, and the screens' reads wait in the same queue.
    if (!(await tx.first(ANYTHING_HIDDEN))) return;
    if (reconcileDue) {
      await watchBin(tx, serverMs);
      await settleUnchecked(tx);
    }
    await settleOrphans(tx);
    const inUse = [...db.inUse].map(({ clientId }) => clientId);
    for (const kind of RECORD_KINDS) await purge(tx, kind, inUse);
    await deleteExpired(tx, serverMs);
  });
  await scrub(db);
}
