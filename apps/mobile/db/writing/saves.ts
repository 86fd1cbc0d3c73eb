// A save stamps the fields that it changes, and merges them into the stored record as another device's would be.
import {
  AUTHORS,
  digestOf,
  fieldsOf,
  idColumns,
  idOf,
  keep,
  keptFields,
  lastChangeMs,
  merge,
  packStamps,
  stampsByField,
  valueOf,
  withTimes,
  writtenOver,
  type Change,
  type RecordKind,
  type Records,
  type Stamp,
} from '@saju/records';
import type { Transaction } from '../connection/database';
import { DbFailure } from '../connection/failure';
import { readState, writeState } from '../connection/state';
import { contentOf, readChanges, writeChanges } from './versions';
import { outOfBin } from './tables';

/** The stamps of the kept fields that a form opened with. What has replaced them since is kept, not overwritten. */
export type Basis = Record<string, Stamp>;

export function basisOf(change: Change | undefined): Basis {
  if (!change) return {};
  const kept = keptFields(change.kind);
  return Object.fromEntries([...stampsByField(change)].filter(([field]) => kept.includes(field)));
}

/** Gives the function that stamps a save: by this database, and later than the record's last change whatever the clock says. */
export async function stamper(tx: Transaction): Promise<(...changed: (Change | undefined)[]) => Stamp> {
  const state = await readState(tx);
  if (state.accountGone) throw new DbFailure('accountGone');
  const by = state.author ?? tx.newId().slice(-12);
  if (!state.author) await writeState(tx, { author: by });
  return (...changed) => ({
    at: changed.reduce((at, change) => (change ? Math.max(at, lastChangeMs(change) + 1) : at), tx.now()),
    by,
  });
}

type Content<Kind extends RecordKind> = Omit<Records[Kind], 'ownerId' | 'createdAt' | 'updatedAt' | 'deletedAt'>;

export type Edit<Kind extends RecordKind> = {
  id: string;
  /** For a new record, every field that has no default. A field's columns come together. */
  fields: Partial<Content<Kind>>;
  /** Without it, the edit is made on what is stored. */
  basis?: Basis;
};

function created(tx: Transaction, kind: RecordKind, fields: object, stamp: Stamp): Change {
  const now = new Date(tx.now()).toISOString();
  const given = { createdAt: now, ...fields, ownerId: tx.accountId, updatedAt: now, deletedAt: null };
  return { kind, record: contentOf(kind, { kind, record: given }), stamps: { '*': stamp } };
}

/** The edit over `stored`, and the stamps of the fields that it changes. */
function edited(stored: Change, { fields, basis }: Edit<RecordKind>, stamp: Stamp) {
  const { kind, record } = stored;
  const before = contentOf(kind as RecordKind, stored);
  const after = { ...before, ...fields };
  const [columns, stamps, known] = [fieldsOf(kind, after), stampsByField(stored), basis ?? basisOf(stored)];
  const changed = new Map<string, Stamp>();
  const entered = { ...record };
  for (const field of fieldsOf(kind, fields).keys()) {
    const joined = columns.get(field) ?? [];
    if (valueOf(before, joined) === valueOf(after, joined)) continue;
    const base = known[field];
    changed.set(field, base ? writtenOver(stamp, [base]) : stamp);
    for (const column of joined) entered[column] = after[column as keyof typeof after];
  }
  return { changed, change: { ...stored, record: entered, stamps: packStamps(new Map([...stamps, ...changed])) } };
}

/** Merges the records that keep a loser into any that are here, and queues them. */
export async function storeKept(tx: Transaction, kept: Change[]): Promise<void> {
  for (const keeper of kept) {
    const kind = keeper.kind as RecordKind;
    const id = idOf(kind, keeper.record);
    const stored = (await readChanges(tx, kind, [id])).get(id);
    const [merged, ...more] = stored ? merge(stored, keeper) : [keeper];
    await writeChanges(tx, kind, [merged], { queue: true });
    await storeKept(tx, more);
  }
}

export type Saved<Kind extends RecordKind> = { record: Records[Kind]; basis: Basis };

/**
 * Adds or edits records. What is stored already is not saved again: merely opening and closing a form must not outdate
 * an edit made on another device. A deleted record stays deleted, and the edit's texts are kept apart; with none it
 * fails as `gone`. A membership is added again. Gives each record, and the `basis` for its next save.
 */
export async function saveFields<Kind extends RecordKind>(
  tx: Transaction,
  kind: Kind,
  edits: Edit<Kind>[],
): Promise<Saved<Kind>[]> {
  const ids = edits.map(({ id }) => id);
  const [stampAfter, found] = await Promise.all([stamper(tx), readChanges(tx, kind, ids)]);
  const writes: Change[] = [];
  const kept: Change[] = [];
  const saved = edits.map((edit) => {
    const stored = found.get(edit.id);
    const stamp = stampAfter(stored);
    const isDeleted = Boolean(stored?.record.deletedAt);
    if (!stored || (isDeleted && idColumns(kind).length > 1)) {
      const change = withTimes({ ...created(tx, kind, { id: edit.id, ...edit.fields }, stamp), life: stored && stamp });
      writes.push(change);
      return { change, basis: basisOf(change) };
    }
    if (!stored.stamps) throw new DbFailure('gone');
    const { change: entered, changed } = edited(stored, edit as Edit<RecordKind>, stamp);
    // Checked before the merge, which would calculate the chart of a birth that is none.
    contentOf(kind, entered);
    const [change, ...losers] = isDeleted ? [stored, ...keep(entered, [...changed.keys()])] : merge(stored, entered);
    if (isDeleted && losers.length === 0) throw new DbFailure('gone');
    const isChange = changed.size > 0 && !isDeleted;
    if (isChange) writes.push(change);
    kept.push(...losers);
    const own = fieldsOf(kind, edit.fields);
    const renewed = Object.entries(basisOf(change)).filter(([field]) => !edit.basis || own.has(field));
    return { change: isChange ? change : stored, basis: { ...edit.basis, ...Object.fromEntries(renewed) } };
  });
  await storeKept(tx, kept);
  await writeChanges(tx, kind, writes, { queue: true });
  return saved.map(({ change, basis }) => ({ record: contentOf(kind, change), basis }));
}

export const saveRecord = async <Kind extends RecordKind>(tx: Transaction, kind: Kind, edit: Edit<Kind>) =>
  (await saveFields(tx, kind, [edit]))[0] as Saved<Kind>;

/** Earlier than any edit, and the same wherever the same texts are imported. */
function importStamp({ kind, record }: Change): Stamp {
  const fields = fieldsOf(kind, record);
  const text = keptFields(kind)
    .map((field) => valueOf(record, fields.get(field) ?? []))
    .join();
  return { at: 0, by: AUTHORS.file + digestOf(text) };
}

/**
 * Adds records from a file, under ids that derive from their content. Two devices that import one file so agree, and
 * neither undoes an edit. A record that is here stays as it is, but leaves the bin. Gives the ids that were not shown.
 */
export async function importRecords<Kind extends RecordKind>(
  tx: Transaction,
  kind: Kind,
  contents: (Partial<Content<Kind>> & { createdAt?: string })[],
): Promise<string[]> {
  const stampAfter = await stamper(tx);
  const byId = new Map(contents.map((content) => [idOf(kind, content), content]));
  const found = await readChanges(tx, kind, [...byId.keys()]);
  const added = new Map<Change, object>();
  const binned: Edit<'client'>[] = [];
  for (const [id, content] of byId) {
    const stored = found.get(id);
    if (stored?.record.deletedAt === null) {
      if (stored.record.binnedAt) binned.push({ id, fields: outOfBin(kind) });
      continue;
    }
    const made = created(tx, kind, content, { at: 0, by: '' });
    // Over a deletion, the file's values must outrank those that another device may still hold.
    const life = stored && stampAfter(stored);
    const change = withTimes({ ...made, stamps: { '*': life ?? importStamp(made) }, life });
    added.set(change, change.record);
  }
  await writeChanges(tx, kind, [...added.keys()], { queue: true, contents: added });
  await saveFields(tx, kind, binned as Edit<Kind>[]);
  return [...[...added.keys()].map(({ record }) => idOf(kind, record)), ...binned.map(({ id }) => id)];
}
