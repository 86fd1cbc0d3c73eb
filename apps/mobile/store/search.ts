import { searchClients } from '@/db/search/clients';
import { searchHistory, searchSessions } from '@/db/search/sessions';
import { usePages } from './queries';

export type { SessionHit } from '@/db/search/sessions';

export const useClientSearch = (query: string) =>
  usePages([['client', 'session'], 'client search', query], (db, page) => searchClients(db, query, page), {
    keepLast: true,
  });

export const useSessionSearch = (query: string) =>
  usePages([['client', 'session'], 'session search', query], (db, page) => searchSessions(db, query, page), {
    keepLast: true,
  });

export const useHistorySearch = (clientId: string, query: string) =>
  usePages([['session'], 'history search', clientId, query], (db, page) => searchHistory(db, clientId, query, page), {
    keepLast: true,
  });
