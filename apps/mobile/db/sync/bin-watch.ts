// What sync does to the bin. `binWatch` has a row for each record in it.
import { CAME_BACK, describe, isBare, packStamps, stampsByField, withTimes, type Change } from '@saju/records';
import { BIN_DAYS, BIN_KINDS, editsWithin, IN_BIN } from '../bin/bin';
import type { Transaction } from '../connection/database';
import { deleteRecords } from '../writing/deletions';
import { noteReturns } from './returns';
import { AMONG_IDS, selectIds, tableOf } from '../writing/tables';
import { readChanges, writeChanges } from '../writing/versions';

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

/** What went to the bin without sight of another device's edit comes out again: thirty days on it would be lost unread. */
export async function restoreUnseen(tx: Transaction): Promise<void> {
  for (const kind of BIN_KINDS) {
    const binned = await readChanges(tx, kind, await selectIds(tx, watched(kind, 'NOT checked')));
    if (binned.size === 0) continue;
    const edits = await editsWithin(tx, kind, binned);
    const back = new Map<string, Change>();
    for (const [id, change] of binned) {
      const stamps = stampsByField(change);
      const bin = stamps.get('binnedAt');
      if (!bin || isBare(bin) || edits.get(id)?.every((digest) => bin.seen?.[digest] === 0)) continue;
      stamps.set('binnedAt', { at: bin.at + 1, by: CAME_BACK });
      back.set(id, withTimes({ ...change, record: { ...change.record, binnedAt: null }, stamps: packStamps(stamps) }));
    }
    await writeChanges(tx, kind, [...back.values()], { queue: true });
    await noteReturns(tx, kind, [...back.keys()]);
    await tx.run(`DELETE FROM binWatch WHERE id ${AMONG_IDS}`, { ids: JSON.stringify([...back.keys()]) });
    await tx.run(`UPDATE binWatch SET checked = 1 WHERE kind = '${kind}' AND NOT checked`);
  }
}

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
    if (due.length === 0) continue;
    await deleteRecords(
      tx,
      kind,
      due.map(({ id }) => id),
    );
  }
}
