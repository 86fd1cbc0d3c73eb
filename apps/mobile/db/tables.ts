import {
  clientSchema,
  groupMemberSchema,
  groupSchema,
  sessionSchema,
  type Client,
  type Group,
  type GroupMember,
  type RecordKind,
  type Session,
} from '@saju/records';
import type { z } from 'zod';
import type { Sql } from './connection';
import type { DataKind, Transaction } from './database';
import { CLIENT_KEYS, SESSION_KEYS } from './search/keys';

export type Records = { client: Client; session: Session; group: Group; member: GroupMember };

type Table<Item> = {
  name: string;
  schema: z.ZodType<Item>;
  /** The record's own fields. The owner is the database's account, and is not stored. */
  columns: string[];
  /** Columns worked out from the record. */
  derived: Record<string, (record: Item) => string | number | null>;
  /** The kinds whose queries can give another answer after a write. */
  affects: DataKind[];
};

const columnsOf = ({ shape }: z.ZodObject) => Object.keys(shape).filter((field) => field !== 'ownerId');

export const memberId = ({ groupId, clientId }: { groupId: string; clientId: string }) => `${groupId}:${clientId}`;

export const idOf = (record: { id: string } | { groupId: string; clientId: string }) =>
  'id' in record ? record.id : memberId(record);

export const TABLES: { [Kind in RecordKind]: Table<Records[Kind]> } = {
  client: {
    name: 'clients',
    schema: clientSchema,
    columns: columnsOf(clientSchema),
    derived: CLIENT_KEYS,
    affects: ['client', 'session', 'member'],
  },
  session: {
    name: 'sessions',
    schema: sessionSchema,
    columns: columnsOf(sessionSchema),
    derived: SESSION_KEYS,
    affects: ['session', 'client'],
  },
  group: {
    name: 'groups',
    schema: groupSchema,
    columns: columnsOf(groupSchema),
    derived: {},
    affects: ['group', 'member'],
  },
  member: {
    name: 'members',
    schema: groupMemberSchema,
    columns: columnsOf(groupMemberSchema),
    derived: { id: memberId },
    affects: ['member', 'group'],
  },
};

/** Sessions before clients: the order in which deletions must reach the server. */
export const RECORD_KINDS = ['session', 'member', 'group', 'client'] as const;

const FLAG_COLUMNS = ['lunarLeap', 'timeUnknown', 'followUpDone', 'conflictCopy', 'hasNamesake', 'missedPulls'];
const JSON_COLUMNS = [
  'pillars',
  'school',
  'termChoice',
  'pillarsAsRead',
  'dayPillar',
  'fields',
  'names',
  'editIds',
  'marker',
];

/** Turns the columns that SQLite holds as 0 and 1, or as JSON text, back into values. */
export function decode<Item>(rows: Record<string, unknown>[]): Item[] {
  for (const row of rows) {
    for (const column of FLAG_COLUMNS) if (column in row) row[column] = row[column] === 1;
    for (const column of JSON_COLUMNS) if (typeof row[column] === 'string') row[column] = JSON.parse(row[column]);
  }
  return rows as Item[];
}

/** In no particular order, deleted records that are not yet purged included. */
export async function readRecords<Kind extends RecordKind>(
  sql: Pick<Sql, 'all'> & { accountId: string },
  kind: Kind,
  ids: string[],
): Promise<Records[Kind][]> {
  if (ids.length === 0) return [];
  const { name, columns } = TABLES[kind];
  const rows = await sql.all<Record<string, unknown>>(
    `SELECT ${columns.join(', ')} FROM ${name} WHERE id IN (SELECT value FROM json_each($ids))`,
    { ids: JSON.stringify(ids) },
  );
  if (kind !== 'member') for (const row of rows) row.ownerId = sql.accountId;
  return decode(rows);
}

/** Inserts or replaces any number of records in one statement. */
export async function writeRecords<Kind extends RecordKind>(tx: Transaction, kind: Kind, records: Records[Kind][]) {
  if (records.length === 0) return;
  const { name, columns, derived, affects } = TABLES[kind];
  const all = [...columns, ...Object.keys(derived)];
  const updates = all.filter((column) => column !== 'id').map((column) => `${column} = excluded.${column}`);
  const rows = records.map((record) => [
    ...columns.map((column) => record[column as keyof typeof record]),
    ...Object.values(derived).map((derive) => derive(record)),
  ]);
  await tx.run(
    `INSERT INTO ${name} (${all.join(', ')})
     SELECT ${all.map((_, index) => `value ->> ${index}`).join(', ')} FROM json_each($rows) WHERE true
     ON CONFLICT (id) DO UPDATE SET ${updates.join(', ')}`,
    { rows: JSON.stringify(rows) },
  );
  tx.changed(...affects);
}

/** Hides records. Their content stays until it is purged. */
export async function writeDeletions(
  tx: Transaction,
  kind: RecordKind,
  deletions: { id: string; updatedAt: string; deletedAt: string }[],
) {
  if (deletions.length === 0) return;
  const { name, affects } = TABLES[kind];
  await tx.run(
    `UPDATE ${name} SET updatedAt = value ->> 1, deletedAt = value ->> 2
     FROM json_each($rows) WHERE ${name}.id = value ->> 0`,
    { rows: JSON.stringify(deletions.map(({ id, updatedAt, deletedAt }) => [id, updatedAt, deletedAt])) },
  );
  tx.changed(...affects);
}
