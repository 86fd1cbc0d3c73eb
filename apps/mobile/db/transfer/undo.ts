import { type Pace, stretch } from '@saju/intake';
import type { RecordKind } from '@saju/records';
import { binRecords } from '../writing/binning';
import type { Database, Transaction } from '../connection/database';
import { deleteRecords } from '../writing/deletions';
import { type BinKind, selectIds, tableOf } from '../writing/tables';
import { inSlices } from './slices';

export type LastImport = { fileName: string; at: string; clients: number; sessions: number };

export async function getLastImport(db: Database): Promise<LastImport | null> {
  return (await db.all<LastImport>('SELECT fileName, at, clients, sessions FROM lastImport'))[0] ?? null;
}

const KINDS: RecordKind[] = ['client', 'session', 'group', 'member'];

const addedIds = (kind: RecordKind) => `SELECT id FROM imported WHERE kind = '${kind}' AND undone = 0`;

/** Sets `updatedAt` in the last import's rows, from the record's own. */
async function track(tx: Transaction, value: string): Promise<void> {
  for (const kind of KINDS) {
    await tx.run(
      `UPDATE imported SET updatedAt = (SELECT ${value} FROM ${tableOf(kind)} AS record WHERE record.id = imported.id)
       WHERE kind = '${kind}' AND undone = 0 AND updatedAt IS NOT NULL`,
    );
  }
}

/** Moves what the last import added to the bin. What belongs to an added client or group goes with it, and returns with it. */
export function undoImport(db: Database, pace: Pace): Promise<void> {
  return db.write('save', async (tx) => {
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

    await track(tx, 'record.updatedAt');
    await tx.exec('UPDATE OR REPLACE imported SET undone = 1 WHERE undone = 0; DELETE FROM lastImport');
    tx.changed('client');
  });
}
