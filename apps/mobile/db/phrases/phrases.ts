import { type Records, toStoredText } from '@saju/records';
import type { Database } from '../connection/database';
import { deleteRecords } from '../writing/deletions';
import { saveRecord, type Basis, basisOf } from '../writing/saves';
import { selectIds } from '../writing/tables';
import { contentOf, readChanges } from '../writing/versions';

export type Phrase = Records['phrase'] & { basis: Basis };

/** By name. */
export function listPhrases(db: Database): Promise<Phrase[]> {
  return db.exclusively(async (sql) => {
    const ids = await selectIds(sql, 'SELECT id FROM phrases WHERE deletedAt IS NULL ORDER BY name, conflictCopy, id');
    const changes = await readChanges(sql, 'phrase', ids);
    return ids.flatMap((id) => {
      const change = changes.get(id);
      return change ? [{ ...contentOf('phrase', change), basis: basisOf(change) }] : [];
    });
  });
}

/** Only what differs from the phrase as it was `opened` is saved. One that was deleted meanwhile is added anew. */
export function savePhrase(db: Database, typed: Pick<Phrase, 'name' | 'text'>, opened?: Phrase) {
  const whole = { name: toStoredText(typed.name).trim(), text: toStoredText(typed.text) };
  return db.write('save', async (tx) => {
    const isHere =
      opened && (await tx.first('SELECT 1 FROM phrases WHERE id = $id AND deletedAt IS NULL', { id: opened.id }));
    if (!isHere) return saveRecord(tx, 'phrase', { id: tx.newId(), fields: whole });
    const changed = (['name', 'text'] as const).filter((field) => whole[field] !== opened[field]);
    const fields = { ...Object.fromEntries(changed.map((field) => [field, whole[field]])), conflictCopy: false };
    return saveRecord(tx, 'phrase', { id: opened.id, fields, basis: opened.basis });
  });
}

export const deletePhrase = (db: Database, id: string) => db.write('save', (tx) => deleteRecords(tx, 'phrase', [id]));
