import type { Client } from '@saju/records';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useId } from 'react';
import { getClient } from '@/db/clients';
import type { Database } from '@/db/database';
import { getDraft } from '@/db/drafts';
import { getSession } from '@/db/sessions';
import { usePractice } from './practice';
import type { OpenedSession } from './session-editor';

/**
 * Reads a record for a form, once and never from a cache, and holds back pulls while the form is open.
 * The server then knows that the edit was made without sight of any newer version, and keeps both texts.
 */
function useForEditing<Result>(read: (db: Database) => Promise<Result>) {
  const { db, sync } = usePractice();
  useEffect(() => sync.hold(), [sync]);
  return useQuery({ queryKey: [[], 'editing', useId()], queryFn: () => read(db), gcTime: 0 });
}

export const useClientForEditing = (id: string) => useForEditing((db) => getClient(db, id));

/** `newFor` names the client of a session that may never have been saved. */
export const useSessionForEditing = (id: string, newFor?: string) =>
  useForEditing(async (db): Promise<OpenedSession | null> => {
    const [session, draft] = await Promise.all([getSession(db, id), getDraft(db, id)]);
    const clientId = session?.clientId ?? draft?.clientId ?? newFor;
    const client = clientId ? await getClient(db, clientId) : null;
    return client && { id, client, session, draft };
  });

/** Gives the id of a new session. */
export function useStartSession() {
  const { db } = usePractice();
  return (_client: Client) => db.newId();
}
