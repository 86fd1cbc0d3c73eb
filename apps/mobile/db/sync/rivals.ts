// A birth, standing note, phone number or set of tags that lost to another device's, kept until the practitioner settles it.
import { type Rival } from '@saju/records';
import { editClient, type ClientFields } from '../clients/clients';
import type { Database } from '../connection/database';
import { deleteRecords } from '../writing/deletions';
import { childIds, readRecords } from '../writing/tables';

export async function listRivals(db: Database, clientId: string): Promise<Rival[]> {
  const rivals = await readRecords(db, 'rival', await childIds(db, { kind: 'rival', column: 'clientId' }, [clientId]));
  return rivals.sort((one, other) => (one.updatedAt < other.updatedAt ? 1 : -1));
}

export function listClientsWithRivals(db: Database, limit: number): Promise<{ id: string; name: string }[]> {
  return db.all(
    `SELECT DISTINCT clients.id, name FROM rivals CROSS JOIN clients ON clients.id = clientId
     WHERE rivals.deletedAt IS NULL AND shown LIMIT $limit`,
    { limit },
  );
}

/** Dismisses the rival, having saved `fields`, which may be its own, over the client. */
export function settleRival(db: Database, { id, clientId }: Rival, fields?: ClientFields): Promise<void> {
  return db.write('save', async (tx) => {
    if (fields) await editClient(tx, clientId, fields);
    await deleteRecords(tx, 'rival', [id]);
  });
}
