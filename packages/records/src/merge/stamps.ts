// Which change of a field is the later, and whether its author knew of another.
import type { Change, Row, Stamp, Stamps } from '../changes';
import { describe } from '../kinds';

/** What a stamp has as `by` where no device is its author. */
export const AUTHORS = {
  /** A row without stamps. One that format 1 stored adds the id of its save. */
  bareRow: '~',
  /** An import, followed by a digest of the record's texts. */
  file: 'file-',
  /** What a conflict copy merely repeats of its original. Any edit outranks it, and needs no sight of it. */
  copy: 'copy',
  /** Sync, taking a record out of the bin. */
  unbinning: 'back',
  /** Sync, handing a record to the client that its own became. */
  forwarding: 'forward',
  /** Sync, naming the deleted client of a note. The second, on its author's device, outranks the first. */
  naming: 'name',
  namingOwn: 'name-own',
} as const;

export const COPIED: Stamp = { at: 0, by: AUTHORS.copy };

export const isBare = ({ by }: Stamp) => by.startsWith(AUTHORS.bareRow);

const ENVELOPE = ['id', 'ownerId', 'createdAt', 'updatedAt', 'deletedAt'];

/** The fields that these columns make up, each with those of its columns that are among them. */
export function fieldsOf(kind: string, record: object): Map<string, string[]> {
  const joined = Object.entries(describe(kind).joined);
  const fields = new Map<string, string[]>();
  for (const column of Object.keys(record)) {
    if (ENVELOPE.includes(column)) continue;
    const field = joined.find(([, columns]) => columns.includes(column))?.[0] ?? column;
    fields.set(field, [...(fields.get(field) ?? []), column]);
  }
  return fields;
}

export const stampIn = (stamps: Stamps, field: string): Stamp =>
  (Object.hasOwn(stamps, field) && stamps[field]) || stamps['*'];

/** The stamp of each field that the record carries. None for a marker. */
export function stampsByField({ kind, record, stamps }: Change): Map<string, Stamp> {
  return new Map(stamps && [...fieldsOf(kind, record).keys()].map((field) => [field, stampIn(stamps, field)]));
}

/** The reverse of `stampsByField`. */
export function packStamps(byField: Map<string, Stamp>): Stamps {
  const [oldest = COPIED] = [...byField.values()].sort(compareStamps);
  const shared = canonical(oldest);
  return { '*': oldest, ...Object.fromEntries([...byField].filter(([, stamp]) => canonical(stamp) !== shared)) };
}

export const compareStamps = (one: Stamp, other: Stamp) =>
  one.at - other.at || (one.by === other.by ? 0 : one.by < other.by ? -1 : 1);

/** Whether `stamp` is `other`, or was written with knowledge of it. */
export const covers = (stamp: Stamp, other: Stamp) =>
  compareStamps(stamp, other) === 0 || other.by === COPIED.by || (stamp.seen?.[other.by] ?? -1) >= other.at;

/** Up to when whoever has these stamps knows each author's changes. */
export function knowledgeOf(stamps: Iterable<Stamp>): Record<string, number> {
  const seen = new Map<string, number>();
  for (const stamp of stamps) {
    for (const [by, at] of [[stamp.by, stamp.at] as const, ...Object.entries(stamp.seen ?? {})]) {
      seen.set(by, Math.max(at, seen.get(by) ?? 0));
    }
  }
  return Object.fromEntries(seen);
}

/** The stamp, covering these others. */
export const writtenOver = (stamp: Stamp, others: Stamp[]): Stamp => ({ ...stamp, seen: knowledgeOf(others) });

const LAST_WRITABLE_MS = Date.UTC(9999, 11, 31, 23, 59, 59, 999);

/** When the record was last changed, by its stamps. */
export const lastChangeMs = ({ record, stamps, life }: Change) =>
  Math.max(Date.parse(record.createdAt), life?.at ?? 0, ...Object.values(stamps ?? {}).map(({ at }) => at));

/** Sets the record's times from its stamps. */
export function withTimes(change: Change): Change {
  const { record, life } = change;
  const iso = (ms: number) => new Date(Math.min(ms, LAST_WRITABLE_MS)).toISOString();
  const deletedAt = life?.saw ? iso(life.at) : null;
  const times: Partial<Row> = { updatedAt: deletedAt ?? iso(lastChangeMs(change)), deletedAt };
  return { ...change, record: { ...record, ...times } };
}

/** The record with these values, each field stamped by `stampOver` from the stamp that it had. */
export function withValues(change: Change, values: object, stampOver: (before: Stamp) => Stamp): Change {
  const { kind, record, stamps = { '*': COPIED } } = change;
  const own = [...fieldsOf(kind, values).keys()].map((field) => [field, stampOver(stampIn(stamps, field))]);
  return withTimes({ ...change, record: { ...record, ...values }, stamps: { ...stamps, ...Object.fromEntries(own) } });
}

/** A change that sync makes by itself. It is the same on every device, and loses to what anyone entered meanwhile. */
export const amended = (change: Change, values: object, by: string): Change =>
  withValues(change, values, ({ at }) => ({ at: at + 1, by }));

/** JSON that is the same for equal values, whatever the order of their keys. */
export const canonical = (value: unknown): string =>
  JSON.stringify(value, (_, part: unknown) =>
    part && typeof part === 'object' && !Array.isArray(part)
      ? Object.fromEntries(Object.entries(part).sort(([one], [other]) => (one < other ? -1 : 1)))
      : part,
  );
