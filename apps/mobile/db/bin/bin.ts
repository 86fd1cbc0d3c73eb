// The bin is a field of the record, so it syncs like any other. A client's sessions and memberships are hidden with it.
import type { Pace } from '@saju/intake';
import { countClients } from '../clients/clients';
import type { Database, Transaction } from '../connection/database';
import { binRecords } from '../writing/binning';
import { deleteWithDrafts } from '../writing/deletions';
import { DbFailure } from '../connection/failure';
import { inSlices } from '../transfer/slices';
import { saveFields } from '../writing/saves';
import { BIN_KINDS, type BinKind, outOfBin, readRecords, selectIds, tableOf } from '../writing/tables';

export type { BinKind };

export const BIN_DAYS = 30;

export const IN_BIN = 'binnedAt IS NOT NULL AND deletedAt IS NULL';

const idsInBin = (tx: Transaction, kind: BinKind) => selectIds(tx, `SELECT id FROM ${tableOf(kind)} WHERE ${IN_BIN}`);

export const moveToBin = (db: Database, kind: BinKind, ids: string[]) =>
  db.write('save', (tx) => binRecords(tx, kind, ids));

/** A session brings its client out with it. With a `cap`, one client more than that fails as `clientCap`. */
export function restoreFromBin(db: Database, kind: BinKind, id: string, { cap }: { cap?: number } = {}): Promise<void> {
  return db.write('save', async (tx) => {
    const [record] = await readRecords(tx, kind, [id]);
    if (record?.deletedAt !== null) throw new DbFailure('gone');
    const [client] = await readRecords(tx, 'client', ['clientId' in record ? record.clientId : id]);
    if (client?.binnedAt && cap !== undefined && (await countClients(tx)) >= cap) throw new DbFailure('clientCap');
    if (client) await saveFields(tx, 'client', [{ id: client.id, fields: outOfBin('client') }]);
    await saveFields(tx, kind, [{ id, fields: outOfBin(kind) }]);
  });
}

/** Few, since each client's sessions are read with her. */
const ERASED_AT_ONCE = 25;

/** All or nothing: a `pace` that throws leaves the bin as it was. */
export function emptyBin(db: Database, pace: Pace = () => {}): Promise<void> {
  return db.write('save', async (tx) => {
    const binned = [];
    for (const kind of BIN_KINDS) binned.push((await idsInBin(tx, kind)).map((id) => ({ kind, id })));
    async function erase(slice: { kind: BinKind; id: string }[]) {
      for (const kind of BIN_KINDS) {
        const ids = slice.filter((record) => record.kind === kind).map(({ id }) => id);
        await deleteWithDrafts(tx, kind, ids);
      }
    }
    await inSlices(binned.flat(), pace, erase, ERASED_AT_ONCE);
    await pace(1);
  });
}
