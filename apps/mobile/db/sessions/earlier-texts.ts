// What a text said before a save, a pull or a sharp cut replaced it. It stays on this device, and is purged with the record.
import type { NoteField } from '@/lib/forms/session-form';
import type { Database } from '../connection/database';
import { type DraftInput, putDraft } from './drafts';

export interface EarlierText {
  id: string;
  field: NoteField;
  /** When the record was last saved with this text, or the editor last held it. */
  savedAt: string;
  text: string;
}

/** Of a session, or of a client's standing note. The most recently replaced comes first. */
export function listEarlierTexts(db: Database, recordId: string): Promise<EarlierText[]> {
  return db.all(
    'SELECT CAST(seq AS TEXT) AS id, field, savedAt, text FROM earlierTexts WHERE recordId = $recordId ORDER BY seq DESC',
    { recordId },
  );
}

/** As many as the triggers keep. */
const KEPT = 20;

/** For what an editor held and no save did. */
export function keepEarlierText(db: Database, recordId: string, field: string, text: string): Promise<void> {
  const ofField = 'FROM earlierTexts WHERE recordId = $recordId AND field = $field';
  return db.write('device', async (tx) => {
    await tx.run(
      `DELETE ${ofField} AND seq NOT IN (SELECT seq ${ofField} AND text <> $text ORDER BY seq DESC LIMIT ${KEPT - 1})`,
      { recordId, field, text },
    );
    await tx.run(
      'INSERT INTO earlierTexts (recordId, field, savedAt, text) VALUES ($recordId, $field, $savedAt, $text)',
      { recordId, field, text, savedAt: new Date(tx.now()).toISOString() },
    );
    tx.changed('draft');
  });
}

export type Cut = { field: string; text: string };

/** Stores what an editor held when its page went: the draft, and the texts cut from it that SQLite may have missed. */
export async function keepLastWords(db: Database, { cuts, ...draft }: DraftInput & { cuts: Cut[] }): Promise<void> {
  for (const { field, text } of cuts) await keepEarlierText(db, draft.id, field, text);
  await putDraft(db, draft);
}
