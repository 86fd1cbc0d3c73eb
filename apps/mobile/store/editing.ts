import type { Client } from '@saju/records';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useId, useState } from 'react';
import { getClient, openClient, type OpenedClient } from '@/db/clients';
import type { Database } from '@/db/database';
import { type OpenedSession, openSession } from '@/db/sessions';
import { useDb } from './practice';

export type { OpenedClient, OpenedSession };

/**
 * Reads a record for a form, once and never from a cache. `reopen` reads it again, and `opening` counts those times:
 * it is the form's key.
 */
function useForEditing<Result>(id: string, read: (db: Database) => Promise<Result>, initialData?: Result) {
  const db = useDb();
  const [opening, setOpening] = useState(0);
  const { data, error, refetch } = useQuery({
    queryKey: [[], 'editing', useId(), id],
    queryFn: () => read(db),
    initialData,
    gcTime: 0,
  });
  const reopen = () => refetch({ throwOnError: true }).then(() => setOpening(opening + 1));
  return { data, error, refetch, opening, reopen };
}

export const useOpenedClient = (id: string) => useForEditing(id, (db) => openClient(db, id));
export const useClientForEditing = (id: string) => useForEditing(id, (db) => getClient(db, id));

/** A session that was started a moment ago has nothing to read, so its editor is in the first frame. */
const justStarted = new Map<string, OpenedSession>();

/** Gives the id of a new session. */
export function useStartSession() {
  const db = useDb();
  return (client: Client) => {
    const id = db.newId();
    justStarted.set(id, { id, client, session: null, draft: null, seen: {} });
    return id;
  };
}

/** `newFor` names the client of a session that may never have been saved. */
export function useSessionForEditing(id: string, newFor?: string) {
  useEffect(() => void justStarted.delete(id), [id]);
  return useForEditing(id, (db) => openSession(db, id, newFor), justStarted.get(id));
}
