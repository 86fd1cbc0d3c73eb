// The bin is a field of the record, so it syncs like any other. A client's sessions and memberships are hidden with it.
import type { Pace } from '@saju/intake';
import { CAME_BACK, childrenOf, digestOf, keyOf, stampsByField, type Change } from '@saju/records';
import { countClients } from '../clients/clients';
import type { Database, Transaction } from '../connection/database';
import { deleteWithDrafts } from '../writing/deletions';
import { DbFailure } from '../connection/failure';
import { inSlices } from '../transfer/slices';
import { saveFields } from '../writing/saves';
import { childIds, readRecords, selectIds, tableOf } from '../writing/tables';
import { readChanges } from '../writing/versions';

export const BIN_DAYS = 30;

export const BIN_KINDS = ['client', 'session', 'group'] as const;
export type BinKind = (typeof BIN_KINDS)[number];

export const IN_BIN = 'binnedAt IS NOT NULL AND deletedAt IS NULL';

const idsInBin = (tx: Transaction, kind: BinKind) => selectIds(tx, `SELECT id FROM ${tableOf(kind)} WHERE ${IN_BIN}`);

/** For each record, a digest of its own edits and of each child's. What a file brought is no edit. */
export async function editsWithin(
  tx: Transaction,
  kind: BinKind,
  records: Map<string, Change>,
): Promise<Map<string, string[]>> {
  function editsOf(change: Change) {
    const edits = [...stampsByField(change)].filter(([field, { at }]) => field !== 'binnedAt' && at > 0);
    const stamps = new Set(edits.map(([, { at, by }]) => `${at} ${by}`));
    return stamps.size > 0 ? [digestOf(keyOf(change) + [...stamps].sort().join())] : [];
  }
  const edits = new Map([...records].map(([id, change]) => [id, editsOf(change)]));
  for (const child of childrenOf(kind)) {
    const children = await readChanges(tx, child.kind, await childIds(tx, child, [...records.keys()]));
    for (const change of children.values()) edits.get(String(change.record[child.column]))?.push(...editsOf(change));
  }
  return edits;
}

/** The bin's stamp lists, as `seen`, the digests of all that it hides. */
export async function binRecords(tx: Transaction, kind: BinKind, ids: string[]): Promise<void> {
  const found = await readChanges(tx, kind, ids);
  const shown = new Map([...found].filter(([, { record }]) => record.deletedAt === null && !record.binnedAt));
  const fields = { binnedAt: new Date(tx.now()).toISOString() };
  const edits = [...(await editsWithin(tx, kind, shown))].map(([id, digests]) => ({
    id,
    fields,
    seen: { binnedAt: { at: 0, by: CAME_BACK, seen: Object.fromEntries(digests.map((digest) => [digest, 0])) } },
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
    if (client) await saveFields(tx, 'client', [{ id: client.id, fields: { ...fields, mergedInto: null } }]);
    await saveFields(tx, kind, [{ id, fields }]);
  });
}

/** All or nothing: a `pace` that throws leaves the bin as it was. */
export function emptyBin(db: Database, pace: Pace = () => {}): Promise<void> {
  return db.write('save', async (tx) => {
    const binned = [];
    for (const kind of BIN_KINDS) binned.push((await idsInBin(tx, kind)).map((id) => ({ kind, id })));
    await inSlices(binned.flat(), pace, async (slice) => {
      for (const kind of BIN_KINDS) {
        const ids = slice.filter((record) => record.kind === kind).map(({ id }) => id);
        await deleteWithDrafts(tx, kind, ids);
      }
    });
    await pace(1);
  });
}
