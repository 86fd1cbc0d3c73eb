import { searchClients } from '@/db/search/clients';
import type { Narrowing } from '@/db/search/request';
import { searchHistory, searchSessions } from '@/db/search/sessions';
import { type Period, spanOf } from '@/lib/search/period';
import { useToday } from '../shell/clock';
import { usePages } from '../data/queries';

export type { ClientHit } from '@/db/search/clients';
export type { SessionHit } from '@/db/search/sessions';

export type Chips = { gender?: Narrowing['gender']; period?: Period };

const RETYPED = { keepLast: true };

function useNarrowing({ gender, period }: Chips = {}): Narrowing {
  const today = useToday();
  return { gender, span: period && spanOf(period, today) };
}

export function useClientSearch(query: string, chips?: Chips) {
  const narrowing = useNarrowing(chips);
  return usePages(
    [['client', 'session'], 'client search', query, narrowing],
    (db, page) => searchClients(db, query, { ...page, ...narrowing }),
    RETYPED,
  );
}

export function useSessionSearch(query: string, chips: Chips) {
  const narrowing = useNarrowing(chips);
  return usePages(
    [['client', 'session'], 'session search', query, narrowing],
    (db, page) => searchSessions(db, query, { ...page, ...narrowing }),
    RETYPED,
  );
}

export const useHistorySearch = (clientId: string, query: string) =>
  usePages(
    [['session'], 'history search', clientId, query],
    (db, page) => searchHistory(db, clientId, query, page),
    RETYPED,
  );
