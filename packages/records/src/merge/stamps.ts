// Which change of a field is the later, and whether its author knew of another.
import type { Change, Row, Stamp, Stamps } from '../changes';
import { describe } from '../kinds';

/** The author of a return that nobody asked for, because a deletion or the bin met an edit that it had not seen. */
export const CAME_BACK = 'back';

/** The stamp of what a conflict copy merely repeats of its original. Any edit outranks it, and needs no sight of it. */
export const COPIED: Stamp = { at: 0, by: 'copy' };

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
  const [oldest = { at: 0, by: CAME_BACK }] = [...byField.values()].sort(compareStamps);
  const shared = canonical(oldest);
  return { '*': oldest, ...Object.fromEntries([...byField].filter(([, stamp]) => canonical(stamp) !== shared)) };
}

export const compareStamps = (one: Stamp, other: Stamp) =>
  one.at - other.at || (one.by === other.by ? 0 : one.by < other.by ? -1 : 1);

/** Whether `stamp` is `other`, or was written with knowledge of it. */
export const covers = (stamp: Stamp, other: Stamp) =>
  compareStamps(stamp, other) === 0 || other.by === COPIED.by || (stamp.seen?.[other.by] ?? -1) >= other.at;

/** The `seen` of a change that is made with knowledge of these. */
export function seenOf(stamps: Iterable<Stamp>): Record<string, number> {
  const seen = new Map<string, number>();
  for (const stamp of stamps) {
    for (const [by, at] of [[stamp.by, stamp.at] as const, ...Object.entries(stamp.seen ?? {})]) {
      seen.set(by, Math.max(at, seen.get(by) ?? 0));
    }
  }
  return Object.fromEntries(seen);
}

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

/** JSON that is the same for equal values, whatever the order of their keys. */
export const canonical = (value: unknown): string =>
  JSON.stringify(value, (_, part: unknown) =>
    part && typeof part === 'object' && !Array.isArray(part)
      ? Object.fromEntries(Object.entries(part).sort(([one], [other]) => (one < other ? -1 : 1)))
      : part,
  );
