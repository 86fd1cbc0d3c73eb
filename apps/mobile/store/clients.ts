import type { Client } from '@saju/records';
import { getClient, getClients } from '@/db/clients';
import { type Key, queryClient, useRead } from './queries';

const clientKey = (id: string): Key => [['client'], 'client', id];

export const useClient = (id: string) => useRead(clientKey(id), (db) => getClient(db, id));

/** A client that was just saved is shown without being read back. */
export const rememberClient = (client: Client) => queryClient.setQueryData(clientKey(client.id), client);

export const useClients = (ids: string[]) =>
  useRead([['client'], 'chosen clients', ids], (db) => getClients(db, ids), { keepLast: true });
