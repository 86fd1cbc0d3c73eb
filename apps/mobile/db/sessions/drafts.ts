import type { Sql } from '../connection/connection';
import type { Database, Transaction } from '../connection/database';
import type { Seen } from '../writing/saves';
import { decode } from '../reading/decode';

/**
 * An editor's changed fields as typed, of any length, with the `seen` that it opened with. It is not a save and never
 * leaves the device. `id` is the session's or, for a standing note, the client's.
 */
export type DraftInput = { id: string; clientId: string; fields: Record<string, string | boolean>; seen: Seen };

export type Draft = DraftInput & { updatedAt: string };

export function putDraft(db: Database, { id, clientId, fields, seen }: DraftInput): Promise<void> {
  return db.write('device', async (tx) => {
    await tx.run(
      // Another device may have moved the session since the editor opened.
      `REPLACE INTO drafts (id, clientId, updatedAt, fields, seen)
       VALUES ($id, coalesce((SELECT clientId FROM sessions WHERE id = $id), $clientId), $updatedAt, $fields, $seen)`,
      {
        id,
        clientId,
        updatedAt: new Date(tx.now()).toISOString(),
        fields: JSON.stringify(fields),
        seen: JSON.stringify(seen),
      },
    );
    tx.changed('draft');
  });
}

export async function getDraft(sql: Pick<Sql, 'all'>, id: string): Promise<Draft | null> {
  return decode<Draft>(await sql.all('SELECT * FROM drafts WHERE id = $id', { id }))[0] ?? null;
}

/** What an editor has seen: the stored stamps, but for the draft's texts those that they were written over. */
export function seenWithDraft(stored: Seen, draft: Draft | null): Seen {
  const isDrafted = (field: string) => draft !== null && field in draft.fields;
  return Object.fromEntries([
    ...Object.entries(stored).filter(([field]) => !isDrafted(field)),
    ...Object.entries(draft?.seen ?? {}).filter(([field]) => isDrafted(field)),
  ]);
}

export async function removeDraft(tx: Transaction, id: string): Promise<void> {
  if (await tx.run('DELETE FROM drafts WHERE id = $id', { id })) tx.changed('draft');
}

export function discardDraft(db: Database, id: string): Promise<void> {
  return db.write('device', (tx) => removeDraft(tx, id));
}
