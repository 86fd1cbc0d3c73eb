// The bin is a field of the record, so it syncs like any other. A client's sessions and memberships are hidden with it.
import {
  CAME_BACK,
  childrenOf,
  covers,
  isBare,
  packStamps,
  seenOf,
  stampsByField,
  withTimes,
  type Change,
  type Stamp,
} from '@saju/records';
import { countClients } from './clients';
import type { Database, Transaction } from './database';
import { deleteRecords } from './deletions';
import { DbFailure } from './failure';
import { noteReturns } from './returns';
import { saveFields } from './saves';
import { childIds, readRecords, selectIds, tableOf } from './tables';
import { readChanges, writeChanges } from './versions';

export const BIN_DAYS = 30;

const BIN_KINDS = ['client', 'session', 'group'] as const;
export type BinKind = (typeof BIN_KINDS)[number];

const IN_BIN = 'binnedAt IS NOT NULL AND deletedAt IS NULL';

const idsInBin = (tx: Transaction, kind: BinKind) => selectIds(tx, `SELECT id FROM ${tableOf(kind)} WHERE ${IN_BIN}`);

/** For each record, the edits that the bin hides: its own and its children's. What a file brought is no edit. */
async function editsWithin(
  tx: Transaction,
  kind: BinKind,
  records: Map<string, Change>,
): Promise<Map<string, Stamp[]>> {
  const editsOf = (change: Change) =>
    [...stampsByField(change)].filter(([field, { at }]) => field !== 'binnedAt' && at > 0).map(([, stamp]) => stamp);
  const edits = new Map([...records].map(([id, change]) => [id, editsOf(change)]));
  for (const child of childrenOf(kind)) {
    const children = await readChanges(tx, child.kind, await childIds(tx, child, [...records.keys()]));
    for (const change of children.values()) edits.get(String(change.record[child.column]))?.push(...editsOf(change));
  }
  return edits;
}

export async function binRecords(tx: Transaction, kind: BinKind, ids: string[]): Promise<void> {
  const found = await readChanges(tx, kind, ids);
  const shown = new Map([...found].filter(([, { record }]) => record.deletedAt === null && !record.binnedAt));
  const fields = { binnedAt: new Date(tx.now()).toISOString() };
  const edits = [...(await editsWithin(tx, kind, shown))].map(([id, stamps]) => ({
    id,
    fields,
    seen: { binnedAt: { at: 0, by: CAME_BACK, seen: seenOf(stamps) } },
  }));
  await saveFields(tx, kind, edits);
}

export const moveToBin = (db: Database, kind: BinKind, ids: string[]) =>
  db.write('save', (tx) => binRecords(tx, kind, ids));

/** A session brings its client out with it. With a `cap`, one client more than that fails as `clientCap`. */
export function restoreFromBin(db: Database, kind: BinKind, id: string, { cap }: { cap?: number } = {}): Promise<void> {
  return db.write('save', async (tx) => {
    const [record] = await readRecords(tx, kind, [id]);
    if (record?.deletedAt !== null) throw new DbFailure('gone');
    const [client] = await readRecords(tx, 'client', ['clientId' in record ? record.clientId : id]);
    if (client?.binnedAt && cap !== undefined && (await countClients(tx)) >= cap) throw new DbFailure('clientCap');
    const fields = { binnedAt: null };
    if (client) await saveFields(tx, 'client', [{ id: client.id, fields }]);
    await saveFields(tx, kind, [{ id, fields }]);
  });
}

export function emptyBin(db: Database): Promise<void> {
  return db.write('save', async (tx) => {
    for (const kind of BIN_KINDS) await deleteRecords(tx, kind, await idsInBin(tx, kind));
  });
}

/** What went to the bin without sight of another device's edit comes out again: thirty days on it would be lost unread. */
export async function restoreUnseen(tx: Transaction): Promise<void> {
  for (const kind of BIN_KINDS) {
    const binned = await readChanges(tx, kind, await idsInBin(tx, kind));
    if (binned.size === 0) continue;
    const edits = await editsWithin(tx, kind, binned);
    const back = new Map<string, Change>();
    for (const [id, change] of binned) {
      const stamps = stampsByField(change);
      const bin = stamps.get('binnedAt');
      if (!bin || isBare(bin) || edits.get(id)?.every((edit) => covers(bin, edit))) continue;
      stamps.set('binnedAt', { at: bin.at + 1, by: CAME_BACK });
      back.set(id, withTimes({ ...change, record: { ...change.record, binnedAt: null }, stamps: packStamps(stamps) }));
    }
    await writeChanges(tx, kind, [...back.values()], { queue: true });
    await noteReturns(tx, kind, [...back.keys()]);
  }
}

/**
 * Deletes what has lain in the bin for `BIN_DAYS`. They are counted from when this device first saw it there, on the
 * server's clock and on its own, so that no single wrong clock, nor `binnedAt` itself, can empty the bin early.
 */
export async function deleteExpired(tx: Transaction, serverMs: number): Promise<void> {
  const now = { serverMs, deviceMs: tx.now() };
  for (const kind of BIN_KINDS) {
    const table = tableOf(kind);
    await tx.run(
      `DELETE FROM binClocks WHERE kind = $kind AND NOT EXISTS (
         SELECT 1 FROM ${table} WHERE id = binClocks.id AND binnedAt = binClocks.binnedAt AND deletedAt IS NULL)`,
      { kind },
    );
    await tx.run(
      `INSERT OR IGNORE INTO binClocks SELECT $kind, id, binnedAt, $serverMs, $deviceMs FROM ${table} WHERE ${IN_BIN}`,
      { kind, ...now },
    );
    const expired = await tx.all<{ id: string }>(
      `SELECT id FROM binClocks
       WHERE kind = $kind AND min($serverMs - serverMs, $deviceMs - deviceMs) >= ${BIN_DAYS * 86_400_000}`,
      { kind, ...now },
    );
    if (expired.length === 0) continue;
    await deleteRecords(
      tx,
      kind,
      expired.map(({ id }) => id),
    );
  }
}
