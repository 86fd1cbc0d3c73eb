// A whole row without stamps, as the bare routes take it and format 1 stored it, is one change to all its fields.
import type { Change } from '../changes';
import { AUTHORS, isBare, lastChangeMs, stampsByField, writtenOver } from './stamps';

/** False also for a pulled row that was edited and sent back with the stamps that it came with. */
function hasOwnStamps(change: Change): boolean {
  const { record, stamps, life } = change;
  const isStamped = record.deletedAt === null ? stamps && !life?.saw : life?.saw;
  return Boolean(isStamped) && Date.parse(record.updatedAt) <= lastChangeMs(change);
}

/**
 * The change with stamps, which a deleted record has only in its `life`. A bare deletion saw what is `stored`, unless
 * that is newer or the row says otherwise.
 */
export function stamped(change: Change, stored?: Change): Change {
  const { kind, record, stamps, life, editIds } = change;
  if (hasOwnStamps(change)) return record.deletedAt === null ? { kind, record, stamps, life } : { kind, record, life };

  const at = Math.max(Date.parse(record.updatedAt), 0);
  // Bare rows count as one author's, so that each replaces the last.
  const earlier = (editIds?.slice(0, -1) ?? ['']).map((id) => ({ at, by: AUTHORS.bareRow + id }));
  const older = [...(stored ? stampsByField(stored) : [])].filter(([, stamp]) => stamp.at <= at);
  const known = [...earlier, ...older.map(([, stamp]) => stamp).filter(isBare), ...Object.values(stamps ?? {})];
  const own = { at, by: AUTHORS.bareRow + (editIds?.at(-1) ?? '') };
  const all = { '*': known.length > 0 ? writtenOver(own, known) : own };
  if (record.deletedAt === null) return { kind, record, stamps: all };

  const agrees = (field: string) => !(field in record) || record[field] === stored?.record[field];
  const over = older.flatMap(([field, stamp]) => (agrees(field) ? [[field, writtenOver(own, [...known, stamp])]] : []));
  return { kind, record, life: { ...own, saw: { ...all, ...Object.fromEntries(over) } } };
}
