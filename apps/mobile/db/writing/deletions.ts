// A deletion takes a record's children with it. If it turns out to have missed something, all of them come back.
import {
  childrenOf,
  describe,
  idOf,
  isBare,
  RECORD_KINDS,
  returnAfter,
  withTimes,
  type Change,
  type Life,
  type RecordKind,
} from '@saju/records';
import type { Transaction } from '../connection/database';
import { noteReturns } from '../sync/returns';
import { stamper } from './saves';
import { AMONG_IDS, childIds, selectIds, tableOf, type Reader } from './tables';
import { readChanges, writeChanges } from './versions';

/** Deletes records, in the bin or not. Their content stays, hidden, until sync purges it. */
export async function deleteRecords(tx: Transaction, kind: RecordKind, ids: string[]): Promise<void> {
  const stampAfter = await stamper(tx);
  const doomed = [...(await readChanges(tx, kind, ids)).values()].filter(({ record }) => record.deletedAt === null);
  if (doomed.length === 0) return;
  const doomedIds = doomed.map(({ record }) => idOf(kind, record));
  const families = [];
  for (const child of childrenOf(kind)) {
    const changes = await readChanges(tx, child.kind, await childIds(tx, child, doomedIds));
    families.push({ ...child, changes: [...changes.values()] });
  }
  // One time for all: a parent that returns is then later than the deletion of each child.
  const stamp = [doomed, ...families.map(({ changes }) => changes)]
    .flat()
    .map((change) => stampAfter(change))
    .reduce((latest, next) => (next.at > latest.at ? next : latest));
  const deleted = (change: Change, along?: Pick<Life, 'with'>) =>
    withTimes({ ...change, life: { ...stamp, saw: change.stamps, ...along } });

  for (const { kind: childKind, column, changes } of families) {
    const markers = changes.map((change) => deleted(change, { with: `${kind}:${String(change.record[column])}` }));
    await writeChanges(tx, childKind, markers, { queue: true });
  }
  await writeChanges(
    tx,
    kind,
    doomed.map((change) => deleted(change)),
    { queue: true },
  );
  tx.changed('purge');
}

/** For what the practitioner deletes on this device. A deletion from elsewhere, or by the calendar, spares typed text. */
export async function deleteWithDrafts(tx: Transaction, kind: RecordKind, ids: string[]): Promise<void> {
  await deleteRecords(tx, kind, ids);
  const drafts = await tx.run(`DELETE FROM drafts WHERE id ${AMONG_IDS} OR clientId ${AMONG_IDS}`, {
    ids: JSON.stringify(ids),
  });
  if (drafts > 0) tx.changed('draft');
}

/** The deleted records that still have their content. */
export async function readUnpurged(sql: Reader, kind: RecordKind): Promise<Map<string, Change>> {
  return readChanges(sql, kind, await selectIds(sql, `SELECT id FROM ${tableOf(kind)} WHERE deletedAt IS NOT NULL`));
}

/** The parents of these records that the device knows of, by key. */
export async function readParents(sql: Reader, kind: RecordKind, changes: Change[]): Promise<Map<string, Change>> {
  const parents = new Map<string, Change>();
  for (const [column, parent] of Object.entries(describe(kind).parents)) {
    const ids = new Set(changes.map(({ record }) => String(record[column])));
    for (const [id, change] of await readChanges(sql, parent, [...ids])) parents.set(`${parent}:${id}`, change);
  }
  return parents;
}

/** A bare row cannot name the parent that it was deleted with, but is dated within moments of it. */
const SAME_DELETION_MS = 2000;

/** The parent with which a record was deleted, and whether that has come back since. */
export function deletedWith({ kind, record, life }: Change, parents: Map<string, Change>) {
  if (!life) return undefined;
  for (const [column, parentKind] of Object.entries(describe(kind).parents)) {
    const key = `${parentKind}:${String(record[column])}`;
    const parent = parents.get(key);
    const sinceMs = (parent?.life?.at ?? 0) - life.at;
    if (parent && (isBare(life) ? Math.abs(sinceMs) <= SAME_DELETION_MS : life.with === key)) {
      return { parent, hasReturned: parent.record.deletedAt === null && (isBare(life) || sinceMs > 0) };
    }
  }
  return undefined;
}

const returned = (change: Change, by?: string) =>
  withTimes({ ...change, life: change.life && returnAfter(change.life, change, by) });

async function bringBackParents(tx: Transaction, kind: RecordKind) {
  const deleted = await readUnpurged(tx, kind);
  if (deleted.size === 0) return;
  const needed = new Set<string>();
  for (const child of childrenOf(kind)) {
    const children = await readChanges(tx, child.kind, await childIds(tx, child, [...deleted.keys()]));
    for (const { record } of children.values()) needed.add(String(record[child.column]));
  }
  const back = [...deleted].filter(([id]) => needed.has(id)).map(([, change]) => returned(change));
  await writeChanges(tx, kind, back, { queue: true });
  await noteReturns(tx, kind, [...needed]);
}

async function bringBackChildren(tx: Transaction, kind: RecordKind) {
  const deleted = [...(await readUnpurged(tx, kind)).values()];
  const parents = await readParents(tx, kind, deleted);
  const hasAllParents = ({ record }: Change) =>
    Object.entries(describe(kind).parents).every(
      ([column, parent]) => parents.get(`${parent}:${String(record[column])}`)?.record.deletedAt === null,
    );
  const back = deleted.filter((change) => deletedWith(change, parents)?.hasReturned && hasAllParents(change));
  await writeChanges(
    tx,
    kind,
    back.map((change) => returned(change, 'parent')),
    { queue: true },
  );
}

/** A deleted parent with a child that its deletion did not see comes back, and with it all that it took along. */
export async function makeWhole(tx: Transaction): Promise<void> {
  for (const kind of RECORD_KINDS) if (childrenOf(kind).length > 0) await bringBackParents(tx, kind);
  for (const kind of RECORD_KINDS)
    if (Object.keys(describe(kind).parents).length > 0) await bringBackChildren(tx, kind);
}
