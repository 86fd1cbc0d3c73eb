// What a text said before a save or a pull replaced it. Triggers keep these on this device, and purge them with the record.
import type { NoteField } from '@/lib/forms/session-form';
import type { Database } from '../connection/database';

export interface EarlierText {
  id: string;
  field: NoteField;
  /** When the record was last saved with this text. */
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
