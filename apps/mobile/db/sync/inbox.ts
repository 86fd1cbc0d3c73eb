// Takes in what the server sends. Nothing holds a page back: what is unsent here is merged with it.
import {
  AUTHORS,
  idOf,
  isKnownKind,
  isSameVersion,
  keyOf,
  merge,
  RECORD_KINDS,
  schemaOf,
  stamped,
  withTimes,
  type Change,
  type Client,
  type PullResponse,
  type RecordKind,
  type Records,
  withFreshChart,
} from '@saju/records';
import type { Database, Transaction } from '../connection/database';
import { noteReturns } from '../writing/returns';
import { storeKept } from '../writing/saves';
import { readState, writeState } from '../connection/state';
import { AMONG_IDS, selectIds, writeRecords } from '../writing/tables';
import { readChanges, readUnread, UNREAD, writeChanges, writeUnread } from '../writing/versions';
import { recheckBin } from './bin-watch';

/** The record as its table holds it, or null if it has a value or a zone that only a newer release knows. */
function readable(kind: RecordKind, { record }: Change): object | null {
  const { data } = schemaOf(kind).safeParse(record);
  return data && kind === 'client' ? withFreshChart(data as Client) : (data ?? null);
}

/** When sync took the record out of the bin, if that was the last move. */
const unbinnedAt = ({ stamps }: Change) => stamps?.binnedAt?.by === AUTHORS.unbinning && stamps.binnedAt.at;

async function receiveKind(tx: Transaction, kind: RecordKind, contents: Map<Change, object>, pulled: Change[]) {
  const byId = new Map(pulled.map((change) => [idOf(kind, change.record), change]));
  const unsent = new Set(
    await selectIds(tx, `SELECT id FROM versions WHERE unsent IS NOT NULL AND +kind = '${kind}' AND +id ${AMONG_IDS}`, [
      ...byId.keys(),
    ]),
  );
  // What the server has acknowledged it has merged, so its word replaces that.
  const needsStored = ([id, change]: [string, Change]) => unsent.has(id) || !change.stamps || unbinnedAt(change);
  const found = await readChanges(
    tx,
    kind,
    [...byId].filter(needsStored).map(([id]) => id),
  );

  const settled: Change[] = [];
  const queued: Change[] = [];
  const kept: Change[] = [];
  const returned: string[] = [];
  for (const [id, change] of byId) {
    const stored = found.get(id);
    const [merged, ...losers] = stored && unsent.has(id) ? merge(stored, change) : [change];
    kept.push(...losers);
    // What is deleted keeps its content until the purge.
    const result = !merged.stamps && stored?.stamps ? withTimes({ ...stored, life: merged.life }) : merged;
    (merged === change || isSameVersion(merged, change) ? settled : queued).push(result);
    if (stored && unbinnedAt(result) && unbinnedAt(result) !== unbinnedAt(stored)) returned.push(id);
  }
  await writeChanges(tx, kind, settled, { contents });
  await writeChanges(tx, kind, queued, { queue: true });
  await noteReturns(tx, kind, returned);
  return kept;
}

const contentIn = (change: Change) => isKnownKind(change.kind) && (change.stamps ? readable(change.kind, change) : {});

/** Keeps what cannot be read. Gives the unsent changes that were made to a record of `read` while it could not be. */
async function receiveUnread(tx: Transaction, read: Change[], unread: Change[]): Promise<Change[]> {
  if (unread.length === 0 && !(await tx.first(`SELECT 1 FROM versions WHERE kind = '${UNREAD}'`))) return [];
  const keys = [...read, ...unread].map(keyOf);
  const waiting = await readUnread(tx, `unsent IS NOT NULL AND id ${AMONG_IDS}`, keys);
  const unsent = new Map(waiting.filter(({ kind }) => !isKnownKind(kind)).map((change) => [keyOf(change), change]));
  if (
    await tx.run(`DELETE FROM versions WHERE kind = '${UNREAD}' AND id ${AMONG_IDS}`, { ids: JSON.stringify(keys) })
  ) {
    tx.changed('notice', 'purge');
  }
  await writeUnread(
    tx,
    unread.filter((change) => !unsent.has(keyOf(change))),
    false,
  );
  const merged = unread.flatMap((change) => {
    const own = unsent.get(keyOf(change));
    return own ? merge(own, change)[0] : [];
  });
  await writeUnread(tx, merged, true);
  return waiting.filter(contentIn);
}

async function receive(tx: Transaction, sent: Change[]) {
  const contents = new Map<Change, object>();
  const read: Change[] = [];
  const unread: Change[] = [];
  for (const change of sent.map((each) => stamped(each))) {
    const content = contentIn(change);
    (content ? read : unread).push(change);
    if (content) contents.set(change, content);
  }
  const unsent = await receiveUnread(tx, read, unread);
  const kept: Change[] = [];
  for (const kind of RECORD_KINDS) {
    const pulled = read.filter((change) => change.kind === kind);
    if (pulled.length > 0) kept.push(...(await receiveKind(tx, kind, contents, pulled)));
  }
  await storeKept(tx, [...kept, ...unsent]);
  await recheckBin(tx, [...read, ...unread, ...kept]);
}

/** Applies pages and stores the last one's cursor, in one transaction. */
export function applyPages(db: Database, pages: PullResponse[]): Promise<void> {
  return db.write('pull', async (tx) => {
    for (const { changes, epoch, lastPulledAt, hasMore, total } of pages) {
      const { firstSyncCount = 0 } = await readState(tx);
      if (changes.length > 0) await receive(tx, changes);
      await writeState(tx, {
        epoch,
        lastPulledAt,
        // A server that answers has the account, as one restored from an older backup may again.
        accountGone: false,
        firstSyncCount: hasMore && firstSyncCount !== null ? firstSyncCount + changes.length : null,
        ...(total !== undefined && { firstSyncTotal: total }),
        ...(changes.length > 0 && { reconcileDue: true }),
        ...(!hasMore && { lastSyncedAt: new Date(tx.now()).toISOString() }),
      });
    }
  });
}

/** Once for each `release`: reads the records and columns that an earlier one could only keep. */
export async function rereadUnknown(db: Database, release: string): Promise<void> {
  if ((await readState(db)).rereadBy === release) return;
  await db.write('pull', async (tx) => {
    for (const kind of RECORD_KINDS) {
      const withExtra = `SELECT id FROM versions WHERE kind = '${kind}' AND envelope ->> 'extra' IS NOT NULL`;
      const changes = [...(await readChanges(tx, kind, await selectIds(tx, withExtra))).values()];
      await writeRecords(
        tx,
        kind,
        changes.flatMap((change) => (readable(kind, change) as Records[typeof kind] | null) ?? []),
      );
    }
    const unread = await readUnread(tx, 'true');
    if (unread.length > 0) await receive(tx, unread);
    await tx.run('UPDATE binWatch SET checked = 0');
    await writeState(tx, { rereadBy: release, ...(unread.length > 0 && { reconcileDue: true }) });
  });
}

/** Whether a version of this record has come that only a newer release can read. */
export async function hasUnread(db: Database, kind: RecordKind, id: string): Promise<boolean> {
  return (
    (await db.all(`SELECT 1 FROM versions WHERE kind = '${UNREAD}' AND id = $key`, { key: `${kind}:${id}` })).length > 0
  );
}
