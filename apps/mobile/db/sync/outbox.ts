import { SYNC_LIMITS, type Change, type PushRequest, type PushResponse, type RecordKind } from '@saju/records';
import type { Database } from '../database';
import { readState, writeState } from '../state';
import { decode, idOf, readRecords, RECORD_KINDS, type Records } from '../tables';

type Queued = {
  kind: RecordKind;
  id: string;
  editIds: string[];
  marker: object | null;
  missedPulls: boolean;
  clientId: string | null;
  bytes: number;
};

/** About what a record weighs on the wire without its long texts, a session's copy of its client included. */
const RECORD_BYTES = 1500;

const OLDEST_UNSENT = `
  SELECT kind, versions.id, editIds, marker, missedPulls, clientId,
    ${RECORD_BYTES} + coalesce(octet_length(note) + octet_length(clientText), 0) AS bytes
  FROM versions LEFT JOIN sessions ON kind = 'session' AND marker IS NULL AND sessions.id = versions.id
  WHERE unsent IS NOT NULL AND refusal IS NULL ORDER BY unsent LIMIT $limit`;

function firstThatFit(queued: Queued[], maxBytes: number): Queued[] {
  let total = 0;
  return queued.filter(({ bytes }, index) => (total += bytes) <= maxBytes || index === 0);
}

/** The oldest unsent saves, up to about `maxBytes` but at least one; null if there are none. */
export function readPush(db: Database, maxBytes: number): Promise<PushRequest | null> {
  return db.turn(async (sql) => {
    const limit = Math.min(SYNC_LIMITS.batchRecords, Math.ceil(maxBytes / RECORD_BYTES));
    const batch = firstThatFit(decode(await sql.all(OLDEST_UNSENT, { limit })), maxBytes);
    if (batch.length === 0) return null;

    const contents = new Map<string, Records[RecordKind]>();
    for (const kind of RECORD_KINDS) {
      const ids = batch.filter((queued) => queued.kind === kind && !queued.marker).map(({ id }) => id);
      if (kind === 'client') ids.push(...batch.flatMap(({ clientId }) => clientId ?? []));
      const records = await readRecords({ ...sql, accountId: db.accountId }, kind, ids);
      for (const record of records) contents.set(`${kind}:${idOf(record)}`, record);
    }

    const changes = batch.map(({ kind, id, editIds, marker, missedPulls, clientId }) => {
      const change = { kind, record: marker ?? contents.get(`${kind}:${id}`), editIds };
      if (kind !== 'session') return change;
      // From the copy the server can restore a client that another device has deleted.
      const client = contents.get(`client:${clientId}`);
      return { ...change, missedPulls, client: client && { ...client, deletedAt: null } };
    });
    const { epoch = null, lastPulledAt = null } = await readState(sql);
    return { epoch, lastPulledAt, changes: changes as Change[] };
  });
}

/** Marks each pushed record as sent, or sets it aside, unless it has been saved again since it was read. */
export function acknowledge(db: Database, push: PushRequest, { epoch, rejected }: PushResponse): Promise<void> {
  const refusals = new Map(rejected.map(({ index, reason }) => [index, reason]));
  const answers = push.changes.map(({ kind, record, editIds }, index) => ({
    kind,
    id: idOf(record),
    editId: editIds.at(-1),
    refusal: refusals.get(index),
  }));
  return db.write('pull', async (tx) => {
    await tx.run(
      `UPDATE versions SET refusal = value ->> 'refusal', unsent = iif(value ->> 'refusal' IS NULL, NULL, unsent)
       FROM json_each($answers)
       WHERE kind = value ->> 'kind' AND versions.id = value ->> 'id' AND editIds ->> '$[#-1]' = value ->> 'editId'`,
      { answers: JSON.stringify(answers) },
    );
    if (push.epoch === null) await writeState(tx, { epoch });
  });
}

/** After the server was restored from a backup: forgets the cursor, and queues every record and marker again. */
export function startEpoch(db: Database, epoch: string): Promise<void> {
  return db.write('pull', async (tx) => {
    await tx.run(
      `UPDATE versions SET unsent = place FROM (
         SELECT kind, id, row_number() OVER (ORDER BY instr($order, kind), updatedAt) AS place FROM versions
       ) AS queue WHERE (versions.kind, versions.id) = (queue.kind, queue.id)`,
      { order: RECORD_KINDS.join() },
    );
    await writeState(tx, { epoch, lastPulledAt: null, firstSyncCount: 0 });
  });
}
