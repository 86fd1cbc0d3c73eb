// A record with what sync knows of it, read and written as the `Change` that merging takes.
import {
  childrenOf,
  COPIED,
  idOf,
  keyOf,
  schemaOf,
  stamped,
  toWire,
  type Change,
  type RecordKind,
  type Records,
  type Row,
} from '@saju/records';
import type { Transaction } from '../connection/database';
import { checked } from '../connection/failure';
import { decode } from '../reading/decode';
import { AMONG_IDS, readRecords, writeRecords, writeTimes, type Reader } from './tables';

/** The kind under which `versions` holds a change that this release cannot read: by its key, whole, as its envelope. */
export const UNREAD = 'unread';

/** With these, a record leaves the device exactly as it came, whichever release wrote it. */
type Envelope = Pick<Change, 'stamps' | 'life' | 'editIds'> & {
  /** Columns that it did not carry. The table holds their defaults. */
  absent?: string[];
  /** Columns that this release does not know. */
  extra?: Record<string, unknown>;
};

type Version = { id: string; envelope: Envelope; marker: Row | null };

function changeOf(kind: RecordKind, { envelope, marker }: Version, row: Row | undefined): Change {
  const { absent = [], extra, ...stamps } = envelope;
  for (const column of absent) delete row?.[column];
  const content = row && { ...row, ...extra };
  const change = stamped({ kind, record: marker ?? (content as Row), ...stamps });
  // Format 1 kept no stamps for the content of a deleted record.
  return marker && content ? { ...change, record: content, stamps: stamps.stamps ?? { '*': COPIED } } : change;
}

/** By id. A deleted record comes with its content and stamps until it is purged, and then as its marker. */
export async function readChanges(sql: Reader, kind: RecordKind, ids: string[]): Promise<Map<string, Change>> {
  if (ids.length === 0) return new Map();
  const versions = decode<Version>(
    await sql.all(`SELECT id, envelope, marker FROM versions WHERE kind = $kind AND id ${AMONG_IDS}`, {
      kind,
      ids: JSON.stringify(ids),
    }),
    { envelope: 'json', marker: 'json' },
  );
  const records = await readRecords(
    sql,
    kind,
    versions.map(({ id }) => id),
  );
  const rows = new Map(records.map((record) => [idOf(kind, record), record]));
  return new Map(versions.map((version) => [version.id, changeOf(kind, version, rows.get(version.id))]));
}

/** The record with its defaults filled in. Fails as `invalid`, naming the field. */
export const contentOf = <Kind extends RecordKind>(kind: Kind, { record }: Change) =>
  checked(schemaOf(kind), record) as Records[Kind];

function envelopeOf({ record, stamps, life }: Change, content: object | undefined): Envelope {
  if (!content) return { life };
  const absent = Object.keys(content).filter((column) => !Object.hasOwn(record, column));
  const extra = Object.entries(record).filter(([column]) => !Object.hasOwn(content, column));
  return {
    stamps,
    life,
    ...(absent.length > 0 && { absent }),
    ...(extra.length > 0 && { extra: Object.fromEntries(extra) }),
  };
}

/** Parents reach the server before their children; their deletion, or move to the bin, after. */
const sendingRankOf = ({ kind, record }: Change) =>
  childrenOf(kind).length === 0 ? 1 : record.deletedAt || record.binnedAt ? 2 : 0;

type Write = {
  /** Puts the records at the end of the queue for the server. One that was set aside gets another try. */
  queue?: boolean;
  /** Their content, where the caller has it already. */
  contents?: Map<Change, object>;
  /** Their content is as it is stored, so it is not written again. */
  timesOnly?: boolean;
};

/** Writes changes of one kind. */
export async function writeChanges<Kind extends RecordKind>(
  tx: Transaction,
  kind: Kind,
  changes: Change[],
  { queue = false, contents, timesOnly }: Write = {},
): Promise<void> {
  if (changes.length === 0) return;
  const records = changes.map(
    (change) => change.stamps && ((contents?.get(change) as Records[Kind] | undefined) ?? contentOf(kind, change)),
  );
  await (timesOnly ? writeTimes : writeRecords)(
    tx,
    kind,
    records.filter((record) => record !== undefined),
  );
  const rows = changes.map((change, index) => [
    idOf(kind, change.record),
    envelopeOf(change, records[index]),
    change.record.deletedAt === null ? null : toWire(change).record,
    sendingRankOf(change),
  ]);
  await writeVersions(tx, kind, rows, queue);
}

export async function readUnread(sql: Reader, condition: string, ids?: string[]): Promise<Change[]> {
  const rows = await sql.all<Record<string, unknown>>(
    `SELECT envelope FROM versions WHERE kind = '${UNREAD}' AND ${condition}`,
    ids ? { ids: JSON.stringify(ids) } : {},
  );
  return decode<{ envelope: Change }>(rows, { envelope: 'json' }).map(({ envelope }) => envelope);
}

export async function writeUnread(tx: Transaction, changes: Change[], queue: boolean): Promise<void> {
  if (changes.length === 0) return;
  const rows = changes.map((change) => [keyOf(change), toWire(change), null, sendingRankOf(change)]);
  await writeVersions(tx, UNREAD, rows, queue);
  // What one replaces may be the text of a record that is now deleted.
  tx.changed('notice', 'purge');
}

/** Each row is an id, an envelope, a marker and a sending rank. */
async function writeVersions(tx: Transaction, kind: string, rows: unknown[][], queue: boolean) {
  const place = 'key + 1 + coalesce((SELECT max(unsent) FROM versions WHERE unsent IS NOT NULL), 0)';
  await tx.run(
    `INSERT INTO versions (kind, id, envelope, marker, sendingRank, unsent)
     SELECT $kind, value ->> 0, value ->> 1, value ->> 2, value ->> 3, ${queue ? place : 'NULL'}
     FROM json_each($rows) WHERE true
     ON CONFLICT DO UPDATE SET envelope = excluded.envelope, marker = excluded.marker, sendingRank = excluded.sendingRank,
       unsent = excluded.unsent, refusal = NULL`,
    { kind, rows: JSON.stringify(rows) },
  );
}
