// A table for each kind of record, with a column for each column of its schema.
import { childrenOf, describe, idColumns, idOf, schemaOf, type RecordKind, type Records } from '@saju/records';
import type { Sql } from '../connection/connection';
import type { Transaction } from '../connection/database';
import { decode } from '../reading/decode';
import { CLIENT_KEYS, SESSION_KEYS } from '../search/keys';

export type Reader = Pick<Sql, 'all'> & { accountId: string };

export const BIN_KINDS = ['client', 'session', 'group'] as const;
export type BinKind = (typeof BIN_KINDS)[number];

/** The values that take a record out of the bin. A merged client is her own again. */
export const outOfBin = (kind: RecordKind) => ({ binnedAt: null, ...(kind === 'client' && { mergedInto: null }) });

export const tableOf = (kind: RecordKind) => `${kind}s`;

/** The owner is the database's account, and is not stored. */
const columnsOf = (kind: RecordKind) => Object.keys(schemaOf(kind).shape).filter((column) => column !== 'ownerId');

type Derived<Kind extends RecordKind> = Record<string, (record: Records[Kind]) => string | number | null>;

const KEYS: { [Kind in RecordKind]?: Derived<Kind> } = { client: CLIENT_KEYS, session: SESSION_KEYS };

/** The condition that a column is one of the values in the JSON array `$ids`. */
export const AMONG_IDS = 'IN (SELECT value FROM json_each($ids))';

export async function selectIds(sql: Pick<Sql, 'all'>, source: string, ids?: string[]): Promise<string[]> {
  return (await sql.all<{ id: string }>(source, ids ? { ids: JSON.stringify(ids) } : {})).map(({ id }) => id);
}

export const isShown = <Item extends { deletedAt: string | null; binnedAt: string | null }>(
  record?: Item,
): record is Item => record?.deletedAt === null && record.binnedAt === null;

/** In no particular order, those in the bin and deleted ones that are not yet purged included. */
export async function readRecords<Kind extends RecordKind>(
  sql: Reader,
  kind: Kind,
  ids: string[],
): Promise<Records[Kind][]> {
  if (ids.length === 0) return [];
  const rows = await sql.all<Record<string, unknown>>(
    `SELECT ${columnsOf(kind).join(', ')} FROM ${tableOf(kind)} WHERE id ${AMONG_IDS}`,
    { ids: JSON.stringify(ids) },
  );
  if ('ownerId' in schemaOf(kind).shape) for (const row of rows) row.ownerId = sql.accountId;
  return decode<Records[RecordKind]>(rows) as Records[Kind][];
}

/** Parents count their children, and children are hidden with their parents. */
const withRelatives = (kind: RecordKind) => [
  kind,
  ...Object.values(describe(kind).parents),
  ...childrenOf(kind).map((child) => child.kind),
];

/** Inserts or replaces any number of records in one statement. */
export async function writeRecords<Kind extends RecordKind>(tx: Transaction, kind: Kind, records: Records[Kind][]) {
  if (records.length === 0) return;
  const columns = columnsOf(kind);
  const derived: Derived<Kind> = {
    ...KEYS[kind],
    ...(idColumns(kind).length > 1 && { id: (record) => idOf(kind, record) }),
  };
  const all = [...columns, ...Object.keys(derived)];
  const updates = all.filter((column) => column !== 'id').map((column) => `${column} = excluded.${column}`);
  const rows = records.map((record) => [
    ...columns.map((column) => record[column as keyof typeof record]),
    ...Object.values(derived).map((derive) => derive(record)),
  ]);
  await tx.run(
    `INSERT INTO ${tableOf(kind)} (${all.join(', ')})
     SELECT ${all.map((_, index) => `value ->> ${index}`).join(', ')} FROM json_each($rows) WHERE true
     ON CONFLICT (id) DO UPDATE SET ${updates.join(', ')}`,
    { rows: JSON.stringify(rows) },
  );
  tx.changed(...withRelatives(kind));
}

/** Of stored records, writes only when they were changed and deleted. */
export async function writeTimes<Kind extends RecordKind>(tx: Transaction, kind: Kind, records: Records[Kind][]) {
  const rows = records.map((record) => [idOf(kind, record), record.updatedAt, record.deletedAt]);
  await tx.run(
    `UPDATE ${tableOf(kind)} SET updatedAt = value ->> 1, deletedAt = value ->> 2
     FROM json_each($rows) WHERE ${tableOf(kind)}.id = value ->> 0`,
    { rows: JSON.stringify(rows) },
  );
  tx.changed(...withRelatives(kind));
}

/** The records of one kind, deleted ones aside, whose `column` names one of these parents. */
export function childIds(sql: Pick<Sql, 'all'>, child: { kind: RecordKind; column: string }, parentIds: string[]) {
  const from = `SELECT id FROM ${tableOf(child.kind)} WHERE ${child.column} ${AMONG_IDS}`;
  // Each condition is that of an index.
  const source =
    'binnedAt' in schemaOf(child.kind).shape
      ? `${from} AND shown UNION ALL ${from} AND NOT shown AND +deletedAt IS NULL`
      : `${from} AND deletedAt IS NULL`;
  return selectIds(sql, source, parentIds);
}
