import { changeClient } from '@/db/clients/clients';
import { standingNoteSchema } from '@/lib/forms/session-form';
import { useMarkNoteOpen } from '../chart/events';
import { rememberClient } from '../clients/clients';
import { useDraftedForm } from './drafted-form';
import type { OpenedClient } from './editing';
import { useDb } from '../shell/practice';
import { useWords } from '../preferences';

export function useStandingNoteEditor({ client: { id, standingNote }, draft, basis }: OpenedClient) {
  const t = useWords();
  const db = useDb();
  useMarkNoteOpen(id);
  return useDraftedForm(
    {
      id,
      clientId: id,
      stored: { standingNote },
      draft,
      basis,
      write: (changes, known) =>
        changeClient(db, id, changes, known).then((saved) => {
          rememberClient(saved.client);
          return saved;
        }),
    },
    () => standingNoteSchema(t),
  );
}
