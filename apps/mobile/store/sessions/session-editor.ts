import { useState } from 'react';
import { moveToBin } from '@/db/bin/bin';
import { changeSession, deleteSession, saveSession } from '@/db/sessions/sessions';
import { sessionFormOf, sessionFormSchema, type SessionFormValues } from '@/lib/forms/session-form';
import { useDraftedForm } from './drafted-form';
import type { OpenedSession } from './editing';
import { useDb } from '../shell/practice';
import { useWords } from '../preferences';

/** A session's form, and all else that the editor can do with the session. */
export function useSessionEditor({ id, client, session, draft, seen }: OpenedSession) {
  const t = useWords();
  const db = useDb();
  const clientId = client.id;
  const [stored] = useState(() => sessionFormOf(session, Date.now()));
  const editor = useDraftedForm<SessionFormValues>(
    {
      ...{ id, clientId, stored, draft, seen },
      startsWith: session ? undefined : 'at',
      joined: ['followUp', 'followUpDone'],
      write({ followUp, ...changes }, known) {
        const dated = followUp !== undefined && { followUp: followUp || null };
        return saveSession(db, { ...changes, ...dated, id, clientId }, known);
      },
    },
    () => sessionFormSchema(t, session),
  );
  return {
    ...editor,
    remove: () => editor.closeWith(() => deleteSession(db, id)),
    toBin: () => editor.closeWith(() => moveToBin(db, 'session', [id])),
    moveTo: (otherId: string) => editor.closeWith(() => changeSession(db, id, { clientId: otherId })),
    keepAsOrdinary: () => changeSession(db, id, { conflictCopy: false }),
  };
}

export type SessionEditing = ReturnType<typeof useSessionEditor>;
