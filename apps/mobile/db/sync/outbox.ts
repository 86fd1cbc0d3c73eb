import {
  isKnownKind,
  RECORD_KINDS,
  SYNC_LIMITS,
  toWire,
  type Change,
  type PushRequest,
  type PushResponse,
} from '@saju/records';
import type { Database } from '../connection/database';
import { readState, writeState } from '../connection/state';
import { readChanges, UNREAD } from '../writing/versions';

type Queued = { kind: string; id: string; unsent: number; bytes: number; unread: string | null };

/** About what a record weighs on the wire without its long texts and stamps. */
const RECORD_BYTES = 800;

const OLDEST_UNSENT = `
  SELECT kind, versions.id, unsent, iif(kind = '${UNREAD}', envelope, NULL) AS unread,
    ${RECORD_BYTES} + octet_length(envelope) + coalesce(
      octet_length(note) + octet_length(clientText), octet_length(standingNote), octet_length(lost),
      octet_length(phrases.text), 0) AS bytes
  FROM versions
  LEFT JOIN sessions ON kind = 'session' AND marker IS NULL AND sessions.id = versions.id
  LEFT JOIN clients ON kind = 'client' AND marker IS NULL AND clients.id = versions.id
  LEFT JOIN rivals ON kind = 'rival' AND marker IS NULL AND rivals.id = versions.id
  LEFT JOIN phrases ON kind = 'phrase' AND marker IS NULL AND phrases.id = versions.id
  WHERE unsent IS NOT NULL AND refusal IS NULL ORDER BY sendingRank, unsent LIMIT $limit`;

function firstThatFit(queued: Queued[], maxBytes: number): Queued[] {
  let total = 0;
  return queued.filter(({ bytes }, index) => (total += bytes) <= maxBytes || index === 0);
}

/** `places` are those of the changes in the queue. A record that is saved again takes a later one. */
type Batch = {
  request: PushRequest;
  places: number[];
  isFull: boolean;
  /** It is one record, and larger than was asked for. */
  isOversize: boolean;
};

/** The oldest unsent saves, up to about `maxBytes` but at least one; null if there are none. */
export function readPush(db: Database, maxBytes: number): Promise<Batch | null> {
  return db.exclusively(async (sql) => {
    const limit = Math.min(SYNC_LIMITS.batchRecords, Math.ceil(maxBytes / RECORD_BYTES));
    const queued = await sql.all<Queued>(OLDEST_UNSENT, { limit });
    const batch = firstThatFit(queued, maxBytes);
    if (batch.length === 0) return null;

    const found = new Map<string, Map<string, Change>>();
    for (const kind of RECORD_KINDS) {
      const ids = batch.filter((each) => each.kind === kind).map(({ id }) => id);
      found.set(kind, await readChanges(sql, kind, ids));
    }
    const changes = batch.map(({ kind, id, unread }): Change =>
      isKnownKind(kind) ? toWire(found.get(kind)?.get(id) as Change) : JSON.parse(unread ?? ''),
    );
    const { epoch = null } = await readState(sql);
    return {
      request: { epoch, changes },
      places: batch.map(({ unsent }) => unsent),
      isFull: batch.length < queued.length || queued.length === limit,
      isOversize: batch.some(({ bytes }) => bytes > maxBytes),
    };
  });
}

/** Marks each pushed record as sent, or sets it aside, unless it has been saved again since it was read. */
export function acknowledge(
  db: Database,
  { request, places }: Batch,
  { epoch, rejected }: Pick<PushResponse, 'rejected'> & { epoch?: string },
): Promise<void> {
  const refusals = new Map(rejected.map(({ index, reason }) => [index, reason]));
  const answers = places.map((place, index) => [place, refusals.get(index)]);
  return db.write('pull', async (tx) => {
    await tx.run(
      `UPDATE versions SET refusal = value ->> 1, unsent = iif(value ->> 1 IS NULL, NULL, unsent)
       FROM json_each($answers) WHERE unsent = value ->> 0`,
      { answers: JSON.stringify(answers) },
    );
    await writeState(tx, { reconcileDue: true, ...(request.epoch === null && epoch && { epoch }) });
  });
}

/** After the server was restored from a backup: forgets the cursor, and queues every record and marker again. */
export function startEpoch(db: Database, epoch: string): Promise<void> {
  return db.write('pull', async (tx) => {
    await tx.run(
      `UPDATE versions SET unsent = place, refusal = NULL
       FROM (SELECT kind, id, row_number() OVER () AS place FROM versions) AS queue
       WHERE (versions.kind, versions.id) = (queue.kind, queue.id)`,
    );
    await writeState(tx, { epoch, lastPulledAt: null });
  });
}
