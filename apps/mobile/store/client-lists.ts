import type { SortPref } from '@saju/records';
import { findSameClients, listClients } from '@/db/client-list';
import { countClients } from '@/db/clients';
import { usePages, useRead } from './queries';

export type { ClientRow } from '@/db/client-list';

export const useClientList = (sort: SortPref) =>
  usePages([['client', 'session'], 'clients', sort], (db, page) => listClients(db, sort, page), { keepLast: true });

export const useClientCount = () => useRead([['client'], 'client count'], countClients);

export const useSameClients = (id: string, name: string, solarBirthDate = '') =>
  useRead([['client'], 'same clients', id, name, solarBirthDate], (db) =>
    findSameClients(db, { id, name, solarBirthDate }),
  );
