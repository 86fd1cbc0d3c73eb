import type { Client } from '@saju/records';
import { useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { openClient, type OpenedClient } from '@/db/clients/clients';
import type { Database } from '@/db/connection/database';
import { type OpenedSession, openSession } from '@/db/sessions/sessions';
import { useDb } from '../shell/practice';
import { type Key, queryClient, readAhead } from '../data/queries';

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

/** A session that was read ahead. Any change to it drops this copy. */
const aheadKey = (id: string): Key => [['session', 'draft'], 'session ahead', id];

/** Each of these is followed at once by opening the editor. */
export function useSessionAhead() {
  const db = useDb();
  return {
    /** Gives the id of a new session. */
    start(client: Client) {
      const id = db.newId();
      queryClient.setQueryData<OpenedSession>(aheadKey(id), { id, client, session: null, draft: null, basis: {} });
      return id;
    },
    read: (id: string) => readAhead(db, [aheadKey(id), () => openSession(db, id)], 0),
  };
}

/** `newFor` names the client of a session that may never have been saved. */
export const useSessionForEditing = (id: string, newFor?: string) =>
  useForEditing(
    id,
    (db) => openSession(db, id, newFor),
    queryClient.getQueryData<OpenedSession>(aheadKey(id)) ?? undefined,
  );
