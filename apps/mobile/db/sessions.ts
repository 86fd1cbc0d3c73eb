import { toStoredText, type Client, type Session } from '@saju/records';
import type { Sql } from './connection';
import type { Database, Transaction } from './database';
import { removeDraft } from './drafts';
import { DbFailure } from './failure';
import { deleteRecords, saveRecord } from './saves';
import { readRecords } from './tables';

/** What the editor gives. `id` is made when the editor opens, and is its draft's key too. */
export type SessionInput = Pick<Session, 'id' | 'clientId' | 'at' | 'topic' | 'note' | 'clientText' | 'followUp'>;

async function keepClientAlive(tx: Transaction, id: string, shown: Client | undefined): Promise<Client> {
  const [stored] = await readRecords(tx, 'client', [id]);
  if (stored?.deletedAt === null) return stored;
  const client = stored ?? shown;
  if (client?.id !== id) throw new DbFailure('gone');
  return saveRecord(tx, 'client', client, { ...client, deletedAt: client.updatedAt });
}

/**
 * Adds or edits a session, and removes its draft in the same transaction. The first save stamps the client's pillars.
 *
 * Text outranks a deletion: a session or client deleted in the meantime comes back, a purged client from `shownClient`,
 * the one that the editor shows. Without it the save fails as `gone` and, as after any failure, the draft stays.
 */
export function saveSession(db: Database, input: SessionInput, shownClient?: Client): Promise<Session> {
  return db.write('save', async (tx) => {
    const client = await keepClientAlive(tx, input.clientId, shownClient);
    const [stored] = await readRecords(tx, 'session', [input.id]);
    const content = {
      ...input,
      ownerId: tx.accountId,
      binnedAt: null,
      topic: toStoredText(input.topic),
      note: toStoredText(input.note),
      clientText: toStoredText(input.clientText),
      // A new date is a new follow-up.
      followUpDone: stored?.followUp === input.followUp && stored.followUpDone,
      pillarsAsRead: stored ? stored.pillarsAsRead : client.pillars,
      conflictCopy: stored?.conflictCopy ?? false,
    };
    await removeDraft(tx, input.id);
    return saveRecord(tx, 'session', content, stored);
  });
}

async function readShown(sql: Pick<Sql, 'all'> & { accountId: string }, id: string): Promise<Session | null> {
  const [session] = await readRecords(sql, 'session', [id]);
  if (session?.deletedAt !== null) return null;
  const clients = await sql.all('SELECT 1 FROM clients WHERE id = $id AND deletedAt IS NULL', { id: session.clientId });
  return clients.length > 0 ? session : null;
}

/** Null if the session or its client is unknown or deleted. */
export function getSession(db: Database, id: string): Promise<Session | null> {
  return db.turn((sql) => readShown({ ...sql, accountId: db.accountId }, id));
}

/** Deletes a session and its draft; for one that was never saved, the draft alone. */
export function deleteSession(db: Database, id: string): Promise<void> {
  return db.write('save', async (tx) => {
    await deleteRecords(tx, 'session', 'id', id);
    await removeDraft(tx, id);
  });
}

/** Fails as `gone` if the session is. */
export function setFollowUpDone(db: Database, id: string, followUpDone: boolean): Promise<void> {
  return db.write('save', async (tx) => {
    const stored = await readShown(tx, id);
    if (!stored) throw new DbFailure('gone');
    await saveRecord(tx, 'session', { ...stored, followUpDone }, stored);
  });
}
