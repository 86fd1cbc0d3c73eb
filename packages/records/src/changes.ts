// A record as a push sends it and a pull returns it.
import { z } from 'zod';
import { describe, isKnownKind, schemaOf } from './kinds';
import { instantSchema } from './records';

const authorSchema = z.string().regex(/^[\w~-]{1,65}$/);
const timeSchema = z
  .int()
  .min(0)
  .max(2 ** 50);

const stampSchema = z.object({
  /** Milliseconds since 1970: the author's clock, or just past the record's last change if that is later. */
  at: timeSchema,
  by: authorSchema,
  /** For a field that is kept when it loses: up to when its author knew each other author's values of the field. */
  seen: z.record(authorSchema, timeSchema).optional(),
});

/** By field. `*` stands for every field of the record that has none of its own. */
const stampsSchema = z.object({ '*': stampSchema }).catchall(stampSchema);

/** The last deletion, or deliberate return, of a record. One that was never deleted has none. */
const lifeSchema = stampSchema.extend({
  /** On a deletion: the stamps of the record as the deleter had it. */
  saw: stampsSchema.optional(),
});

const rowSchema = z.looseObject({
  createdAt: instantSchema,
  updatedAt: instantSchema,
  deletedAt: instantSchema.nullable(),
});

/** The envelope alone, so that a kind, field or value from a newer release passes through whole. */
export const changeSchema = z.object({
  kind: z.string().regex(/^[a-z][A-Za-z]{0,39}$/),
  record: rowSchema,
  stamps: stampsSchema.optional(),
  life: lifeSchema.optional(),
  /** Only on a row that format 1 stored: the ids of the saves that led to it, ending with its own. */
  editIds: z.array(z.string()).optional(),
});

export type Stamp = z.infer<typeof stampSchema>;
export type Stamps = z.infer<typeof stampsSchema>;
export type Life = z.infer<typeof lifeSchema>;
export type Row = z.infer<typeof rowSchema>;
export type Change = z.infer<typeof changeSchema>;

/** All that is left of a deleted record: its ids and times. */
export function markerColumns(kind: string): string[] {
  const columns = ['id', 'ownerId', ...Object.keys(describe(kind).parents), 'createdAt', 'updatedAt', 'deletedAt'];
  return columns.filter((column) => !isKnownKind(kind) || column in schemaOf(kind).shape);
}

/** A deleted record travels, and is stored by the server, without its content. */
export function toWire(change: Change): Change {
  const { kind, record, life } = change;
  // Only the release that knows a kind can tell which of its columns a marker needs.
  if (record.deletedAt === null || (!isKnownKind(kind) && !change.stamps)) return change;
  const marker = markerColumns(kind).flatMap((column) => (column in record ? [[column, record[column]]] : []));
  return { kind, record: Object.fromEntries(marker) as Row, life };
}
