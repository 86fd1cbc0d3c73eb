import { EDIT_HISTORY, nextUpdatedAt, type RecordKind } from '@saju/records';
import type { z } from 'zod';
import type { Params } from './connection';
import type { Transaction } from './database';
import { DbFailure } from './failure';
import { decode, idOf, TABLES, writeDeletions, writeRecords, type Records } from './tables';

type Lifetime = 'createdAt' | 'updatedAt' | 'deletedAt';
export type Version = { id: string; updatedAt: string; editIds: string[] };

export function checked<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  throw new DbFailure('invalid', error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('; '));
}

/** A save moves time forward, whatever the clock says, and gets an edit id of its own. */
export function nextVersion(tx: Transaction, id: string, last: Version | undefined): Version {
  return {
    id,
    updatedAt: last ? nextUpdatedAt(last.updatedAt, tx.now()) : new Date(tx.now()).toISOString(),
    editIds: [...(last?.editIds ?? []), tx.newId()].slice(-EDIT_HISTORY),
  };
}

/** Puts records at the end of the queue for the server. One that was set aside gets another try. */
export async function enqueue(tx: Transaction, kind: RecordKind, versions: (Version & { marker?: object })[]) {
  await tx.run(
    `INSERT INTO versions (kind, id, updatedAt, editIds, marker, unsent)
     SELECT $kind, value ->> 'id', value ->> 'updatedAt', value ->> 'editIds', value ->> 'marker',
       key + 1 + coalesce((SELECT max(unsent) FROM versions WHERE unsent IS NOT NULL), 0)
     FROM json_each($versions) WHERE true
     ON CONFLICT DO UPDATE SET updatedAt = excluded.updatedAt, editIds = excluded.editIds, marker = excluded.marker,
       unsent = excluded.unsent, refusal = NULL`,
    { kind, versions: JSON.stringify(versions) },
  );
}

/**
 * Saves `content` over `stored`, bringing a deleted record back. Content that is stored already is not saved again:
 * merely opening and closing a form must not outdate an edit made on another device.
 */
export async function saveRecord<Kind extends RecordKind>(
  tx: Transaction,
  kind: Kind,
  content: Omit<Records[Kind], Lifetime>,
  stored: Records[Kind] | undefined,
): Promise<Records[Kind]> {
  const now = new Date(tx.now()).toISOString();
  const lifetime = { createdAt: stored?.createdAt ?? now, updatedAt: stored?.updatedAt ?? now, deletedAt: null };
  const { schema } = TABLES[kind];
  const record = checked(schema, { ...content, ...lifetime });
  // Parsing puts the keys of both in one order.
  if (stored && JSON.stringify(schema.safeParse(stored).data) === JSON.stringify(record)) return stored;

  const id = idOf(record);
  const [last] = decode<Version>(
    await tx.all('SELECT id, updatedAt, editIds FROM versions WHERE kind = $kind AND id = $id', { kind, id }),
  );
  const version = nextVersion(tx, id, last);
  record.updatedAt = version.updatedAt;
  await writeRecords(tx, kind, [record]);
  await enqueue(tx, kind, [version]);
  return record;
}

const MARKER_IDS = {
  client: `'id', id, 'ownerId', $ownerId`,
  session: `'id', id, 'ownerId', $ownerId, 'clientId', clientId`,
  group: `'id', id, 'ownerId', $ownerId`,
  member: `'groupId', groupId, 'clientId', clientId`,
};

/** Deletes the live records whose `column` is `value`. */
export async function deleteRecords(
  tx: Transaction,
  kind: RecordKind,
  column: 'id' | 'clientId' | 'groupId',
  value: string,
) {
  const params: Params = kind === 'member' ? { kind, value } : { kind, value, ownerId: tx.accountId };
  const doomed = decode<Version & { marker: object }>(
    await tx.all(
      `SELECT id, versions.updatedAt, editIds, json_object(${MARKER_IDS[kind]}, 'createdAt', createdAt) AS marker
       FROM ${TABLES[kind].name} CROSS JOIN versions USING (id)
       WHERE ${column} = $value AND ${kind === 'member' ? 'deletedAt IS NULL' : 'shown'} AND kind = $kind`,
      params,
    ),
  );
  if (doomed.length === 0) return;
  const deletions = doomed.map((last) => {
    const version = nextVersion(tx, last.id, last);
    const times = { updatedAt: version.updatedAt, deletedAt: version.updatedAt };
    return { ...version, ...times, marker: { ...last.marker, ...times } };
  });
  await writeDeletions(tx, kind, deletions);
  await enqueue(tx, kind, deletions);
}
