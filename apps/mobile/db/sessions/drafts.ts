import type { Sql } from '../connection/connection';
import type { Database, Transaction } from '../connection/database';
import type { Basis } from '../writing/saves';
import { decode } from '../reading/decode';

/**
 * An editor's changed fields as typed, of any length, with the `basis` that it opened with. It is not a save and never
 * leaves the device. `id` is the session's or, for a standing note, the client's.
 */
export type DraftInput = { id: string; clientId: string; fields: Record<string, string | boolean>; basis: Basis };

export type Draft = DraftInput & { updatedAt: string };

export async function writeDraft(tx: Transaction, { id, clientId, fields, basis }: DraftInput): Promise<void> {
  await tx.run(
    // Another device may have moved the session since the editor opened.
    `REPLACE INTO drafts (id, clientId, updatedAt, fields, basis)
     VALUES ($id, coalesce((SELECT clientId FROM sessions WHERE id = $id), $clientId), $updatedAt, $fields, $basis)`,
    {
      id,
      clientId,
      updatedAt: new Date(tx.now()).toISOString(),
      fields: JSON.stringify(fields),
      basis: JSON.stringify(basis),
    },
  );
  tx.changed('draft');
}

const UNSAVED_WITH_EARLIER_TEXTS = `
  SELECT 1 FROM earlierTexts WHERE recordId = $id AND $id <> $clientId
    AND NOT EXISTS (SELECT 1 FROM sessions WHERE id = $id) LIMIT 1`;

/** A draft with no fields is removed, unless it is the only way to a session's earlier texts. Says whether one is left. */
export function putDraft(db: Database, draft: DraftInput): Promise<boolean> {
  const { id, clientId, fields } = draft;
  return db.write('device', async (tx) => {
    const isNeeded = Object.keys(fields).length > 0 || !!(await tx.first(UNSAVED_WITH_EARLIER_TEXTS, { id, clientId }));
    await (isNeeded ? writeDraft(tx, draft) : eraseDraft(tx, id));
    return isNeeded;
  });
}

export async function getDraft(sql: Pick<Sql, 'all'>, id: string): Promise<Draft | null> {
  return (
    decode<Draft>(await sql.all('SELECT * FROM drafts WHERE id = $id', { id }), { fields: 'json', basis: 'json' })[0] ??
    null
  );
}

/** What an editor has seen: the stored stamps, but for the draft's texts those that they were written over. */
export function basisWithDraft(stored: Basis, draft: Draft | null): Basis {
  const isDrafted = (field: string) => draft !== null && field in draft.fields;
  return Object.fromEntries([
    ...Object.entries(stored).filter(([field]) => !isDrafted(field)),
    ...Object.entries(draft?.basis ?? {}).filter(([field]) => isDrafted(field)),
  ]);
}

/** For a draft whose text has gone somewhere else. False if there was none. */
export async function removeDraft(tx: Transaction, id: string): Promise<boolean> {
  const removed = (await tx.run('DELETE FROM drafts WHERE id = $id', { id })) > 0;
  if (removed) tx.changed('draft');
  return removed;
}

async function eraseDraft(tx: Transaction, id: string) {
  if (await removeDraft(tx, id)) tx.changed('purge');
}

export const discardDraft = (db: Database, id: string) => db.write('device', (tx) => eraseDraft(tx, id));
