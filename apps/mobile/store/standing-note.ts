import { changeClient } from '@/db/clients';
import { standingNoteSchema } from '@/lib/forms/session-form';
import { useDraftedForm } from './drafted-form';
import type { OpenedClient } from './editing';
import { useDb } from './practice';
import { useWords } from './preferences';

export function useStandingNoteEditor({ client: { id, standingNote }, draft, seen }: OpenedClient) {
  const db = useDb();
  return useDraftedForm(
    {
      id,
      clientId: id,
      stored: { standingNote },
      draft,
      seen,
      write: (changes, known) => changeClient(db, id, changes, known),
    },
    standingNoteSchema(useWords()),
  );
}
