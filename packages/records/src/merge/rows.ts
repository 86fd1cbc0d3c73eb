// A whole row without stamps, as the bare routes take it and format 1 stored it, is one change to all its fields.
import type { Change, Stamp } from '../changes';
import { lastChangeMs, seenOf } from './stamps';

const BARE = '~';

export const isBare = ({ by }: Stamp) => by.startsWith(BARE);

/** False also for a pulled row that was edited and sent back with the stamps that it came with. */
export function hasOwnStamps(change: Change): boolean {
  const { record, stamps, life } = change;
  const isStamped = record.deletedAt === null ? stamps && !life?.saw : life?.saw;
  return Boolean(isStamped) && Date.parse(record.updatedAt) <= lastChangeMs(change);
}

const stampsIn = (change?: Change) => Object.values(change?.stamps ?? {});

/** The change with stamps, which a deleted record has only in its `life`. `pulled` is the version its sender had. */
export function stamped(change: Change, pulled?: Change): Change {
  const { kind, record, stamps, life, editIds } = change;
  if (hasOwnStamps(change)) return record.deletedAt === null ? { kind, record, stamps, life } : { kind, record, life };

  const at = Math.max(Date.parse(record.updatedAt), 0);
  // Rows that name no saves count as one author's, so that each replaces the last.
  const earlier = (editIds?.slice(0, -1) ?? ['']).map((id) => ({ at, by: BARE + id }));
  const known = [...earlier, ...stampsIn(change), ...stampsIn(pulled)];
  const own = { at, by: BARE + (editIds?.at(-1) ?? '') };
  const all = { '*': known.length > 0 ? { ...own, seen: seenOf(known) } : own };
  return record.deletedAt === null ? { kind, record, stamps: all } : { kind, record, life: { ...own, saw: all } };
}
