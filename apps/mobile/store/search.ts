import { searchClients } from '@/db/search/clients';
import { searchSessions } from '@/db/search/sessions';
import { usePages } from './queries';

export const useClientSearch = (query: string) =>
  usePages([['client', 'session'], 'client search', query], (db, page) => searchClients(db, query, page), {
    keepLast: true,
  });

export const useSessionSearch = (query: string) =>
  usePages([['client', 'session'], 'session search', query], (db, page) => searchSessions(db, query, page), {
    keepLast: true,
  });
