import { type Pace, stretch } from '@saju/intake';
import { binRecords } from '../writing/binning';
import type { Database, Transaction } from '../connection/database';
import { deleteRecords } from '../writing/deletions';
import { type BinKind, selectIds, tableOf } from '../writing/tables';
import { takeBackAmendments } from './amend';
import { inSlices } from './slices';
import { RECORD_KINDS, type RecordKind } from '@saju/records';

export type LastImport = { fileName: string; at: string; clients: number; sessions: number; changes: number };

export async function getLastImport(db: Database): Promise<LastImport | null> {
  const [last] = await db.all<LastImport>(
    'SELECT fileName, at, clients, sessions, (SELECT count(*) FROM importChanges) AS changes FROM lastImport',
  );
  return last ?? null;
}

const addedIds = (kind: RecordKind) => `SELECT id FROM imported WHERE kind = '${kind}' AND undone = 0`;

/** Sets `updatedAt` in the last import's rows, from the record's own. */
async function track(tx: Transaction, value: string): Promise<void> {
  for (const kind of RECORD_KINDS) {
    await tx.run(
      `UPDATE imported SET updatedAt = (SELECT ${value} FROM ${tableOf(kind)} AS record WHERE record.id = imported.id)
       WHERE kind = '${kind}' AND undone = 0 AND updatedAt IS NOT NULL`,
    );
  }
}

/** An added client or group stays once it holds a session or member that the import did not bring. */
const spareThoseInUse = (tx: Transaction) =>
  tx.exec(`
    DELETE FROM imported WHERE kind = 'client' AND undone = 0 AND EXISTS (
      SELECT 1 FROM sessions WHERE clientId = imported.id AND shown AND sessions.id NOT IN (${addedIds('session')}));
    DELETE FROM imported WHERE kind = 'group' AND undone = 0 AND id IN (
      SELECT groupId FROM members WHERE deletedAt IS NULL AND members.id NOT IN (${addedIds('member')})
        AND clientId NOT IN (${addedIds('client')}))`);

/** Moves what the last import added to the bin, and takes back what it changed. An added client's sessions go and return with it. */
export function undoImport(db: Database, pace: Pace): Promise<void> {
  return db.write('save', async (tx) => {
    await takeBackAmendments(tx, stretch(pace, 0, 0));
    await spareThoseInUse(tx);
    await track(tx, 'iif(record.updatedAt = imported.updatedAt, record.updatedAt, NULL)');
    const added = (kind: RecordKind, condition = 'true') =>
      selectIds(tx, `SELECT id FROM ${tableOf(kind)} WHERE id IN (${addedIds(kind)}) AND ${condition}`);
    const bin = async (kind: BinKind, part: Pace, condition?: string) =>
      inSlices(await added(kind, condition), part, (ids) => binRecords(tx, kind, ids));

    const ofKnownClient = `clientId NOT IN (${addedIds('client')})`;
    await bin('client', stretch(pace, 0, 0.8));
    await bin('session', stretch(pace, 0.8, 1), ofKnownClient);
    await bin('group', stretch(pace, 1, 1));
    // A membership has no place in the bin.
    await deleteRecords(
      tx,
      'member',
      await added('member', `${ofKnownClient} AND groupId NOT IN (${addedIds('group')})`),
    );
    // Nor has a phrase, so one that was edited stays.
    await deleteRecords(tx, 'phrase', await selectIds(tx, `${addedIds('phrase')} AND updatedAt IS NOT NULL`));

    await track(tx, 'record.updatedAt');
    await tx.exec('UPDATE OR REPLACE imported SET undone = 1 WHERE undone = 0; DELETE FROM lastImport');
    tx.changed('client');
  });
}
