import { RECORD_KINDS, type RecordKind, type Records, schemaOf } from '@saju/records';
import type { z } from 'zod';

/** SQLite holds a flag as 0 or 1, and an object or a list as JSON text. */
type Encoding = 'flag' | 'json';

const ENCODINGS: Record<string, Encoding> = { boolean: 'flag', object: 'json', array: 'json', union: 'json' };

const encodingOf = ({ def }: z.ZodType): Encoding | undefined =>
  'innerType' in def ? encodingOf(def.innerType as z.ZodType) : ENCODINGS[def.type];

const RECORD_COLUMNS = RECORD_KINDS.flatMap((kind) => Object.entries(schemaOf(kind).shape)).flatMap(
  ([column, schema]) => {
    const encoding = encodingOf(schema);
    return encoding ? [[column, encoding] as const] : [];
  },
);

type RecordColumn = { [Kind in RecordKind]: keyof Records[Kind] }[RecordKind];

/** The encoded columns of a query that no record has. */
type Own<Item> = {
  [
    Column in Exclude<keyof Item, RecordColumn> as Item[Column] extends string | number | null | undefined
      ? never
      : Column
  ]: Item[Column] extends boolean ? 'flag' : 'json';
};

/** Turns encoded columns back into values: a record's as its schema says, and any other as the query does. */
export function decode<Item>(rows: Record<string, unknown>[], ...[own]: object extends Own<Item> ? [] : [Own<Item>]) {
  for (const [column, encoding] of [...RECORD_COLUMNS, ...Object.entries(own ?? {})]) {
    for (const row of rows) {
      const stored = row[column];
      if (encoding === 'flag' && typeof stored === 'number') row[column] = stored === 1;
      if (encoding === 'json' && typeof stored === 'string') row[column] = JSON.parse(stored);
    }
  }
  return rows as Item[];
}
