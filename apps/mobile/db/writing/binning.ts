// Into the bin, and what a text that the binner never saw does there: thirty days on it would be lost unread.
import {
  amended,
  AUTHORS,
  idOf,
  keep,
  stampsByField,
  textsIn,
  withValues,
  type Change,
  type Stamp,
} from '@saju/records';
import type { Transaction } from '../connection/database';
import { deleteRecords } from './deletions';
import { noteReturns } from './returns';
import { unseenBy, withSightOf } from './bin-sight';
import { queueChanges, readChildren } from './family';
import { stamper, storeKept } from './saves';
import { type BinKind, outOfBin } from './tables';
import { readChanges } from './versions';

/** Those of the records that are in the bin, or else those that are shown, each with its children. */
async function readFamilies(tx: Transaction, kind: BinKind, ids: string[], inBin: boolean) {
  const found = [...(await readChanges(tx, kind, ids))].filter(
    ([, { record }]) => record.deletedAt === null && Boolean(record.binnedAt) === inBin,
  );
  const families = new Map(found.map(([id, head]) => [id, { id, head, children: [] as Change[] }]));
  const children = found.length > 0 ? await readChildren(tx, kind, [...families.keys()]) : [];
  for (const child of children) families.get(String(child.record[`${kind}Id`]))?.children.push(child);
  return [...families.values()];
}

/** A client that is `mergedInto` another is to keep nothing: whatever is still hers is forwarded. */
export async function binRecords(tx: Transaction, kind: BinKind, ids: string[], mergedInto: string | null = null) {
  const stampAfter = await stamper(tx);
  const values = { binnedAt: new Date(tx.now()).toISOString(), ...(kind === 'client' && { mergedInto }) };
  const binned = (await readFamilies(tx, kind, ids, false)).map(({ head, children }) =>
    withValues(head, values, () => withSightOf(stampAfter(head), mergedInto ? [head] : [head, ...children])),
  );
  await queueChanges(tx, binned);
  if (mergedInto) await settleBin(tx, kind, ids);
}

export type Unseen = { change: Change; fields: string[] };

/** For each of the records that is in the bin: what its binning did not see, of itself and of its children. */
export async function readUnseen(tx: Transaction, kind: BinKind, ids: string[]) {
  return (await readFamilies(tx, kind, ids, true)).map(({ id, head, children }) => {
    const binning = stampsByField(head).get('binnedAt') as Stamp;
    const all: Unseen[] = [head, ...children].map((change) => ({ change, fields: unseenBy(binning, change) }));
    return { id, head, unseen: all.filter(({ fields }) => fields.length > 0) };
  });
}

/** Whom a merged client became, in the end. Where devices merged clients into each other, the first by id stays. */
async function heirOf(tx: Transaction, merged: Change): Promise<Change | undefined> {
  const line: Change[] = [];
  for (let next: Change | undefined = merged; next;) {
    const { id, mergedInto, binnedAt, deletedAt }: Change['record'] = next.record;
    if (deletedAt || !binnedAt || typeof mergedInto !== 'string') return line.length > 0 ? next : undefined;
    const circle = line.findIndex(({ record }) => record.id === id);
    if (circle >= 0)
      return line.slice(circle).sort((one, other) => (String(one.record.id) < String(other.record.id) ? -1 : 1))[0];
    line.push(next);
    next = (await readChanges(tx, 'client', [mergedInto])).get(mergedInto);
  }
  return undefined;
}

/** A membership's id names its client, so the heir's is a new one. One that she has, or had, stands. */
async function forwardMembers(tx: Transaction, members: Change[], made: Change[]) {
  const idsOf = (changes: Change[]) => changes.map(({ record }) => idOf('member', record));
  const own = await readChanges(tx, 'member', idsOf(made));
  await queueChanges(
    tx,
    made.filter(({ record }) => !own.has(idOf('member', record))).map((change) => ({ ...change, life: undefined })),
  );
  await deleteRecords(tx, 'member', idsOf(members));
}

/** Her own fields reach the heir as rivals. An heir who was deleted takes texts alone, as notes without a client. */
async function forward(tx: Transaction, merged: Change, unseen: Unseen[], { record: heir }: Change) {
  const values = { clientId: heir.id, ...(heir.deletedAt && { formerName: merged.record.name }) };
  const handed = (changes: Change[]) =>
    changes
      .filter((change) => !heir.deletedAt || textsIn(change).length > 0)
      .map((change) => amended(change, values, AUTHORS.forwarding));
  const children = unseen.flatMap(({ change }) => (change === merged ? [] : change));
  const members = children.filter(({ kind }) => kind === 'member');
  if (members.length > 0) await forwardMembers(tx, members, handed(members));
  await queueChanges(tx, handed(children.filter((child) => !members.includes(child))));
  await storeKept(tx, handed(keep(merged, unseen.find(({ change }) => change === merged)?.fields ?? [], merged)));
}

/** Takes out of the bin those of the records that hide an unseen text. A merged client's goes to the one she became. */
export async function settleBin(tx: Transaction, kind: BinKind, ids: string[]): Promise<void> {
  const heirs = new Set<string>();
  const back = new Map<string, Change>();
  for (const { id, head, unseen } of await readUnseen(tx, kind, ids)) {
    const heir = await heirOf(tx, head);
    const hidesText = unseen.some(({ change, fields }) => textsIn(change).some((field) => fields.includes(field)));
    if (heir && heir.record.id !== id) {
      await forward(tx, head, unseen, heir);
      heirs.add(String(heir.record.id));
    } else if (heir || hidesText) {
      back.set(id, amended(head, outOfBin(kind), AUTHORS.unbinning));
    }
  }
  await queueChanges(tx, [...back.values()]);
  await noteReturns(tx, kind, [...back.keys()]);
  if (heirs.size > 0) await settleBin(tx, 'client', [...heirs]);
}
