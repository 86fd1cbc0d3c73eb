import type { Client } from '@saju/records';
import { useEffect } from 'react';
import { getClient, getClients } from '@/db/clients/clients';
import { useDb } from '../shell/practice';
import { type Key, query, queryClient, useRead } from '../data/queries';

const clientKey = (id: string): Key => [['client'], 'client', id];

export const clientById = (id: string) => query(clientKey(id), (db) => getClient(db, id));

export const useClient = (id: string) => useRead(...clientById(id));

/** A client that was just saved is shown without being read back. */
export const rememberClient = (client: Client) => queryClient.setQueryData(clientKey(client.id), client);

export const useClients = (ids: string[]) =>
  useRead([['client'], 'chosen clients', ids], (db) => getClients(db, ids), { keepLast: true });

/** For a form that is open on a client: were the client deleted elsewhere, its text could still be kept, under the client's name. */
export function useKeptFromPurge(clientId: string | undefined) {
  const { inUse } = useDb();
  useEffect(() => {
    if (!clientId) return;
    const use = { clientId };
    inUse.add(use);
    return () => void inUse.delete(use);
  }, [inUse, clientId]);
}
