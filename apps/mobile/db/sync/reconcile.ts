// Run once a pull has reached its end, when the device knows all that the server knew after its last push.
import { childrenOf, idOf, RECORD_KINDS, type RecordKind } from '@saju/records';
import { BIN_KINDS, IN_BIN } from '../bin/bin';
import type { Database, Transaction } from '../connection/database';
import { deletedWith, makeWhole, readParents, readUnpurged } from '../writing/deletions';
import { eraseStalePairs } from '../search/pair-index';
import { readState, writeState } from '../connection/state';
import { AMONG_IDS, selectIds, tableOf } from '../writing/tables';
import { deleteExpired, restoreUnseen, watchBin } from './bin-watch';

/**
 * Erases the content of the deletions that the server knows of, leaving their markers. A deleted client stays while a
 * draft or an open form might bring it back, and a child stays for as long as the parent that it was deleted with.
 */
async function purge(tx: Transaction, kind: RecordKind, inUse: string[]) {
  const deleted = await readUnpurged(tx, kind);
  if (deleted.size === 0) return;
  const needed = new Set([
    ...inUse,
    ...(await selectIds(tx, 'SELECT id FROM drafts UNION ALL SELECT clientId FROM drafts')),
    ...(await selectIds(tx, `SELECT id FROM versions WHERE unsent IS NOT NULL AND +kind = '${kind}'`)),
  ]);
  const parents = await readParents(tx, kind, [...deleted.values()]);
  const ids = [...deleted.values()]
    .filter(({ record }) => !needed.has(idOf(kind, record)) && !inUse.includes(String(record.clientId)))
    .filter((change) => {
      const along = deletedWith(change, parents);
      return !along?.parent.stamps || along.hasReturned;
    })
    .map(({ record }) => idOf(kind, record));
  if (ids.length === 0) return;
  const params = { ids: JSON.stringify(ids) };
  await tx.run(`DELETE FROM ${tableOf(kind)} WHERE id ${AMONG_IDS}`, params);
  await tx.run(
    `UPDATE versions SET history = json_remove(history, '$.stamps', '$.absent', '$.extra')
     WHERE kind = '${kind}' AND id ${AMONG_IDS}`,
    params,
  );
  await writeState(tx, { scrubDue: true });
  tx.changed('purge');
}

const PARENTS_FIRST = [...RECORD_KINDS].sort((one, other) => childrenOf(other).length - childrenOf(one).length);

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

/** Mends what a deletion or the bin did without seeing all, empties the bin of what is due, and purges. It may queue saves. */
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
      await makeWhole(tx);
      await watchBin(tx, serverMs);
      await restoreUnseen(tx);
    }
    const inUse = [...db.inUse].map(({ clientId }) => clientId);
    for (const kind of PARENTS_FIRST) await purge(tx, kind, inUse);
    await deleteExpired(tx, serverMs);
  });
  await scrub(db);
}
