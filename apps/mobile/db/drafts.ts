import type { Database, Transaction } from './database';
import { decode } from './tables';

/** An editor's text as typed, of any length. It is not a save and never leaves the device; pulls wait for it. */
export type DraftInput = { sessionId: string; clientId: string; fields: Record<string, string> };

/** `clientName` is null if the client has been purged. */
export type Draft = DraftInput & { updatedAt: string; clientName: string | null };

const DRAFTS = `
  SELECT sessionId, clientId, fields, drafts.updatedAt, name AS clientName
  FROM drafts LEFT JOIN clients ON clients.id = clientId`;

export function putDraft(db: Database, { sessionId, clientId, fields }: DraftInput): Promise<void> {
  return db.write('device', async (tx) => {
    await tx.run('REPLACE INTO drafts VALUES ($sessionId, $clientId, $updatedAt, $fields)', {
      sessionId,
      clientId,
      updatedAt: new Date(tx.now()).toISOString(),
      fields: JSON.stringify(fields),
    });
    tx.changed('draft');
  });
}

export async function getDraft(db: Database, sessionId: string): Promise<Draft | null> {
  return decode<Draft>(await db.all(`${DRAFTS} WHERE sessionId = $sessionId`, { sessionId }))[0] ?? null;
}

/** Latest first. */
export async function listDrafts(db: Database): Promise<Draft[]> {
  return decode(await db.all(`${DRAFTS} ORDER BY drafts.updatedAt DESC`));
}

export async function removeDraft(tx: Transaction, sessionId: string): Promise<void> {
  if (await tx.run('DELETE FROM drafts WHERE sessionId = $sessionId', { sessionId })) tx.changed('draft');
}

export function discardDraft(db: Database, sessionId: string): Promise<void> {
  return db.write('save', (tx) => removeDraft(tx, sessionId));
}
