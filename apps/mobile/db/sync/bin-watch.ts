// What sync does to the bin. `binWatch` has a row for each record in it.
import { describe, isKnownKind, schemaOf, type Change } from '@saju/records';
import { BIN_DAYS, IN_BIN } from '../bin/bin';
import type { Transaction } from '../connection/database';
import { inSlices } from '../transfer/slices';
import { readUnseen, settleBin, type Unseen } from '../writing/binning';
import { deleteRecords } from '../writing/deletions';
import { AMONG_IDS, BIN_KINDS, selectIds, tableOf } from '../writing/tables';

const unpaced = () => {};

const watched = (kind: string, condition: string) => `SELECT id FROM binWatch WHERE kind = '${kind}' AND ${condition}`;

/** Notes both clocks for what is new in the bin, and forgets what has left it. */
export async function watchBin(tx: Transaction, serverMs: number): Promise<void> {
  for (const kind of BIN_KINDS) {
    const binned = `FROM ${tableOf(kind)} WHERE ${IN_BIN}`;
    await tx.run(
      `DELETE FROM binWatch WHERE kind = '${kind}' AND (id, binnedAt) NOT IN (SELECT id, binnedAt ${binned})`,
    );
    await tx.run(`INSERT OR IGNORE INTO binWatch SELECT id, '${kind}', binnedAt, $serverMs, $deviceMs, 0 ${binned}`, {
      serverMs,
      deviceMs: tx.now(),
    });
  }
}

/** Pulled changes may be edits that the bin has not seen, of these records or within their parents. */
export async function recheckBin(tx: Transaction, pulled: Change[]): Promise<void> {
  const ids = pulled.flatMap(({ kind, record }) =>
    ['id', ...Object.keys(describe(kind).parents)].map((column) => record[column]),
  );
  await tx.run(`UPDATE binWatch SET checked = 0 WHERE id ${AMONG_IDS}`, { ids: JSON.stringify(ids) });
}

export async function settleUnchecked(tx: Transaction): Promise<void> {
  for (const kind of BIN_KINDS) {
    await inSlices(await selectIds(tx, watched(kind, 'NOT checked')), unpaced, (ids) => settleBin(tx, kind, ids));
  }
  await tx.run('UPDATE binWatch SET checked = 1 WHERE NOT checked');
}

/** Only a newer release can tell whether such an edit is a text, so the record waits in the bin for one. */
const isUnreadable = ({ change: { kind }, fields }: Unseen) =>
  !isKnownKind(kind) || fields.some((field) => !(field in schemaOf(kind).shape || field in describe(kind).joined));

/**
 * Deletes what has lain in the bin for `BIN_DAYS`. They are counted from when this device first saw it there, on the
 * server's clock and on its own, so that no single wrong clock, nor `binnedAt` itself, can empty the bin early.
 */
export async function deleteExpired(tx: Transaction, serverMs: number): Promise<void> {
  const isDue = `min($serverMs - serverMs, $deviceMs - deviceMs) >= ${BIN_DAYS * 86_400_000}`;
  for (const kind of BIN_KINDS) {
    const isStillThere = `(id, binnedAt) IN (SELECT id, binnedAt FROM ${tableOf(kind)} WHERE ${IN_BIN})`;
    const due = await tx.all<{ id: string }>(watched(kind, `${isDue} AND ${isStillThere}`), {
      serverMs,
      deviceMs: tx.now(),
    });
    await inSlices(
      due.map(({ id }) => id),
      unpaced,
      async (ids) => {
        const read = (await readUnseen(tx, kind, ids)).filter(({ unseen }) => !unseen.some(isUnreadable));
        await deleteRecords(
          tx,
          kind,
          read.map(({ id }) => id),
        );
      },
    );
  }
}
