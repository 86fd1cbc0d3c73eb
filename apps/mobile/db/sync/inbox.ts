// Takes in what the server sends. Nothing holds a page back: what is unsent here is merged with it.
import {
  CAME_BACK,
  idOf,
  isKnownKind,
  isSameVersion,
  keyOf,
  merge,
  RECORD_KINDS,
  schemaOf,
  stamped,
  stampsByField,
  withTimes,
  type Change,
  type Client,
  type PullResponse,
  type RecordKind,
  type Records,
  withFreshChart,
} from '@saju/records';
import type { Database, Transaction } from '../connection/database';
import { noteReturns } from './returns';
import { storeKept } from '../writing/saves';
import { readState, writeState } from '../connection/state';
import { decode } from '../reading/decode';
import { AMONG_IDS, selectIds, writeRecords } from '../writing/tables';
import { readChanges, writeChanges, writeVersions } from '../writing/versions';
import { recheckBin } from './bin-watch';

/** The kind under which `versions` holds a change that this release cannot read, whole, by its key. */
export const UNREAD = 'unread';

/** The record as its table holds it, or null if it has a value or a zone that only a newer release knows. */
function readable(kind: RecordKind, { record }: Change): object | null {
  const { data } = schemaOf(kind).safeParse(record);
  return data && kind === 'client' ? withFreshChart(data as Client) : (data ?? null);
}

/** The stamps of a return that nobody asked for. */
function returnsOf(change: Change): string {
  const stamps = [change.life, stampsByField(change).get('binnedAt')];
  return stamps.flatMap((stamp) => (stamp?.by === CAME_BACK ? stamp.at : [])).join();
}

async function receiveKind(tx: Transaction, kind: RecordKind, contents: Map<Change, object>, pulled: Change[]) {
  const byId = new Map(pulled.map((change) => [idOf(kind, change.record), change]));
  const unsent = new Set(
    await selectIds(tx, `SELECT id FROM versions WHERE unsent IS NOT NULL AND +kind = '${kind}' AND +id ${AMONG_IDS}`, [
      ...byId.keys(),
    ]),
  );
  // What the server has acknowledged it has merged, so its word replaces that. But a deletion makes it forget.
  const needsStored = ([id, { life, stamps }]: [string, Change]) => unsent.has(id) || life || stamps?.binnedAt;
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
    let result = change;
    if (stored && (unsent.has(id) || (change.life && change.stamps))) {
      const [merged, ...losers] = merge(stored, change);
      result = merged;
      kept.push(...losers);
    } else if (stored?.stamps && !change.stamps) result = withTimes({ ...stored, life: change.life });
    (result === change || isSameVersion(result, change) ? settled : queued).push(result);
    if (stored && returnsOf(result) && returnsOf(result) !== returnsOf(stored)) returned.push(id);
  }
  await writeChanges(tx, kind, settled, { contents });
  await writeChanges(tx, kind, queued, { queue: true });
  await noteReturns(tx, kind, returned);
  return kept;
}

async function receive(tx: Transaction, sent: Change[]) {
  const contents = new Map<Change, object>();
  const read: Change[] = [];
  const unread: Change[] = [];
  for (const change of sent.map((each) => stamped(each))) {
    const content = isKnownKind(change.kind) && (change.stamps ? readable(change.kind, change) : {});
    (content ? read : unread).push(change);
    if (content) contents.set(change, content);
  }

  const waiting = new Set(await selectIds(tx, `SELECT id FROM versions WHERE kind = '${UNREAD}'`));
  const replaced = waiting.size > 0 ? read.map(keyOf).filter((key) => waiting.has(key)) : [];
  if (replaced.length + unread.length > 0) {
    await tx.run(`DELETE FROM versions WHERE kind = '${UNREAD}' AND id ${AMONG_IDS}`, {
      ids: JSON.stringify(replaced),
    });
    await writeVersions(
      tx,
      UNREAD,
      unread.map((change) => [keyOf(change), change, null, 1]),
      false,
    );
    // What it replaces may be the text of a record that is now deleted.
    await writeState(tx, { scrubDue: true });
    tx.changed('notice');
  }
  const kept: Change[] = [];
  for (const kind of RECORD_KINDS) {
    const pulled = read.filter((change) => change.kind === kind);
    if (pulled.length > 0) kept.push(...(await receiveKind(tx, kind, contents, pulled)));
  }
  await storeKept(tx, kept);
  await recheckBin(tx, [...read, ...kept]);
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
      const withExtra = `SELECT id FROM versions WHERE kind = '${kind}' AND history ->> 'extra' IS NOT NULL`;
      const changes = [...(await readChanges(tx, kind, await selectIds(tx, withExtra))).values()];
      await writeRecords(
        tx,
        kind,
        changes.flatMap((change) => (readable(kind, change) as Records[typeof kind] | null) ?? []),
      );
    }
    const unread = decode<{ history: Change }>(await tx.all(`SELECT history FROM versions WHERE kind = '${UNREAD}'`));
    if (unread.length > 0)
      await receive(
        tx,
        unread.map(({ history }) => history),
      );
    await writeState(tx, { rereadBy: release, ...(unread.length > 0 && { reconcileDue: true }) });
  });
}

/** Whether a version of this record has come that only a newer release can read. */
export async function hasUnread(db: Database, kind: RecordKind, id: string): Promise<boolean> {
  return (
    (await db.all(`SELECT 1 FROM versions WHERE kind = '${UNREAD}' AND id = $key`, { key: `${kind}:${id}` })).length > 0
  );
}
