import { toStoredText, type Client, BirthFields } from '@saju/records';
import { chartFieldsOf } from '@saju/records';
import type { Sql } from './connection';
import type { Database } from './database';
import { DbFailure } from './failure';
import { deleteRecords, saveRecord } from './saves';
import { readRecords } from './tables';

/** What the form gives. `id` is made when the form opens, so that a double tap saves one client. */
export type ClientInput = BirthFields & Pick<Client, 'id' | 'name' | 'gender' | 'calendarInput' | 'memo' | 'phone'>;

/**
 * Adds or edits a client, working out the lunar date and the pillars. With a `cap`, adding to that many clients or more
 * fails as `clientCap`; editing never does. Whether the birth lies in the future is the form's to check.
 */
export function saveClient(db: Database, input: ClientInput, { cap }: { cap?: number } = {}): Promise<Client> {
  return db.write('save', async (tx) => {
    const [stored] = await readRecords(tx, 'client', [input.id]);
    const isAdded = stored?.deletedAt !== null;
    if (isAdded && cap !== undefined && (await countClients(tx)) >= cap) throw new DbFailure('clientCap');
    const content = {
      ...{ timeZone: null, school: null, termChoice: null, standingNote: '', binnedAt: null },
      ...stored,
      ...input,
      ...chartFieldsOf({ ...stored, ...input }),
      ownerId: tx.accountId,
      name: toStoredText(input.name).trim(),
      memo: toStoredText(input.memo),
      phone: toStoredText(input.phone).trim(),
    };
    return saveRecord(tx, 'client', content, stored);
  });
}

/** In the order of `ids`, leaving out any that is unknown or deleted. */
export async function getClients(db: Database, ids: string[]): Promise<Client[]> {
  const found = new Map((await readRecords(db, 'client', ids)).map((client) => [client.id, client]));
  return ids.flatMap((id) => found.get(id) ?? []).filter(({ deletedAt }) => deletedAt === null);
}

export async function getClient(db: Database, id: string): Promise<Client | null> {
  return (await getClients(db, [id]))[0] ?? null;
}

export async function countClients(db: Pick<Sql, 'all'>): Promise<number> {
  // An unfiltered count only adds up an index's pages; the deleted, which are few, have an index of their own.
  const [row] = await db.all<{ count: number }>(
    `SELECT (SELECT count(*) FROM clients) - (SELECT count(*) FROM clients WHERE NOT shown) AS count`,
  );
  return row?.count ?? 0;
}

/** Deletes a client with its sessions, drafts and memberships. */
export function deleteClient(db: Database, id: string): Promise<void> {
  return db.write('save', async (tx) => {
    // The server keeps a client that has a live session, so the sessions' deletions are queued first.
    await deleteRecords(tx, 'session', 'clientId', id);
    await deleteRecords(tx, 'member', 'clientId', id);
    await deleteRecords(tx, 'client', 'id', id);
    if (await tx.run('DELETE FROM drafts WHERE clientId = $id', { id })) tx.changed('draft');
  });
}
