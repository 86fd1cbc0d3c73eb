import type { Change, Client, PullQuery, PullResponse } from '@saju/records';
import { withFreshChart } from '../charts';
import type { Sql } from '../connection';
import type { Database, Transaction } from '../database';
import { readState, writeState } from '../state';
import { idOf, RECORD_KINDS, writeDeletions, writeRecords, type Records } from '../tables';

/** Why no page may be applied now. */
type Obstacle = 'unsent' | 'draft' | 'form';

/**
 * The cursor tells the server which versions this device's next saves have seen. It must not move while there is text
 * that was written without seeing them: an unsent save, a draft or an open form.
 */
async function findObstacle(sql: Sql, isFormOpen: () => boolean): Promise<Obstacle | null> {
  const row = await sql.first<{ obstacle: Obstacle | null }>(
    `SELECT CASE
       WHEN EXISTS (SELECT 1 FROM versions WHERE unsent IS NOT NULL AND refusal IS NULL) THEN 'unsent'
       WHEN EXISTS (SELECT 1 FROM drafts) THEN 'draft'
     END AS obstacle`,
  );
  return row?.obstacle ?? (isFormOpen() ? 'form' : null);
}

/** What to ask the server for next, or why there is no point in asking. */
export function readPull(db: Database, isFormOpen: () => boolean): Promise<PullQuery | Obstacle> {
  return db.turn(async (sql) => {
    const { epoch, lastPulledAt } = await readState(sql);
    return (await findObstacle(sql, isFormOpen)) ?? { epoch, since: lastPulledAt ?? undefined };
  });
}

/** Stores the versions, and gives back the changes that may overwrite what is here: all but those set aside. */
async function storeVersions(tx: Transaction, changes: Change[]): Promise<Change[]> {
  const rows = changes.map(({ kind, record, editIds }) => [
    kind,
    idOf(record),
    record.updatedAt,
    editIds,
    record.deletedAt === null ? null : record,
  ]);
  const stored = await tx.run(
    `INSERT INTO versions (kind, id, updatedAt, editIds, marker)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each($rows) WHERE true
     ON CONFLICT DO UPDATE SET updatedAt = excluded.updatedAt, editIds = excluded.editIds, marker = excluded.marker,
       missedPulls = 0
     WHERE unsent IS NULL`,
    { rows: JSON.stringify(rows) },
  );
  if (stored === changes.length) return changes;

  await tx.run('UPDATE versions SET missedPulls = 1 WHERE unsent IS NOT NULL');
  const setAside = await tx.all<{ key: string }>(`SELECT kind || id AS key FROM versions WHERE unsent IS NOT NULL`);
  const keys = new Set(setAside.map(({ key }) => key));
  return changes.filter(({ kind, record }) => !keys.has(kind + idOf(record)));
}

async function storeChanges(tx: Transaction, pulled: Change[]) {
  const changes = await storeVersions(tx, pulled);
  for (const kind of RECORD_KINDS) {
    const records = changes.filter((change) => change.kind === kind).map(({ record }) => record);
    const live = records.filter(({ deletedAt }) => deletedAt === null) as Records[typeof kind][];
    await writeRecords(tx, kind, kind === 'client' ? (live as Client[]).map(withFreshChart) : live);
    await writeDeletions(
      tx,
      kind,
      records.flatMap((record) => (record.deletedAt === null ? [] : { ...record, id: idOf(record) })),
    );
  }
}

/** Applies the answer to `query` and stores its cursor, in one transaction. False if it has to be asked for again. */
export function applyPage(db: Database, query: PullQuery, page: PullResponse, isFormOpen: () => boolean) {
  return db.write('pull', async (tx) => {
    const { epoch, lastPulledAt, firstSyncCount = 0 } = await readState(tx);
    const isAskedFor = epoch === query.epoch && (lastPulledAt ?? undefined) === query.since;
    if (!isAskedFor || (await findObstacle(tx, isFormOpen))) return false;

    if (page.changes.length > 0) await storeChanges(tx, page.changes);
    await writeState(tx, {
      epoch: page.epoch,
      lastPulledAt: page.lastPulledAt,
      firstSyncCount: page.hasMore && firstSyncCount !== null ? firstSyncCount + page.changes.length : null,
      ...(page.hasMore ? {} : { lastSyncedAt: new Date(tx.now()).toISOString() }),
    });
    return true;
  });
}
