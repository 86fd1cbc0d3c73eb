import type { Client } from '@saju/records';
import type { Database } from '../connection/database';
import { DbFailure } from '../connection/failure';
import { getDraft } from '../sessions/drafts';
import { basisOf } from '../writing/saves';
import { contentOf, readChanges } from '../writing/versions';
import { editClient } from './clients';

const withLine = (note: string, line: string) => note + (note === '' || note.endsWith('\n') ? '' : '\n') + line;

/** Adds a line to the standing note as it is stored now, and to its draft, which would otherwise be saved over it. */
export function addEventLine(db: Database, id: string, line: string): Promise<Client> {
  return db.write('save', async (tx) => {
    const stored = (await readChanges(tx, 'client', [id])).get(id);
    if (!stored?.stamps) throw new DbFailure('gone');
    const saved = await editClient(tx, id, { standingNote: withLine(contentOf('client', stored).standingNote, line) });
    const draft = await getDraft(tx, id);
    if (typeof draft?.fields.standingNote === 'string') {
      // A draft that was begun before another device's edit must still meet that edit as a conflict.
      const upToDate = JSON.stringify(draft.basis.standingNote) === JSON.stringify(basisOf(stored).standingNote);
      await tx.run('UPDATE drafts SET fields = $fields, basis = $basis WHERE id = $id', {
        id,
        fields: JSON.stringify({ standingNote: withLine(draft.fields.standingNote, line) }),
        basis: JSON.stringify(upToDate ? saved.basis : draft.basis),
      });
      tx.changed('draft');
    }
    return saved.client;
  });
}
