import { countFoundClients, searchClients } from '@/db/search/clients';
import type { Narrowing } from '@/db/search/request';
import type { SessionSearch } from '@/db/search/session-scan';
import { countFoundSessions, searchHistory, searchSessions } from '@/db/search/sessions';
import { type Period, spanOf } from '@/lib/search/period';
import { type Key, type Reader, usePages, useRead } from '../data/queries';
import { useToday } from '../shell/clock';

export type { ClientHit } from '@/db/search/clients';
export type { SessionHit } from '@/db/search/sessions';

export type Chips = { gender?: Narrowing['gender']; period?: Period };

const RETYPED = { keepLast: true };

function useNarrowing({ gender, period }: Chips = {}): Narrowing {
  const today = useToday();
  return { gender, span: period && spanOf(period, today) };
}

type Listed = { data?: unknown[]; hasMore: boolean; outdated: boolean };

/** A list with its whole length. Where that takes counting, it follows the first rows. */
function useCounted<List extends Listed>(list: List, key: Key, count: Reader<number>) {
  const counts = list.hasMore && !list.outdated;
  const counted = useRead([...key, counts], counts && count).data;
  return { ...list, count: list.hasMore ? counted : list.data?.length };
}

export function useClientSearch(query: string, chips?: Chips) {
  const narrowing = useNarrowing(chips);
  const key: Key = [['client', 'session'], 'client search', query, narrowing];
  const list = usePages(key, (db, page) => searchClients(db, query, { ...page, ...narrowing }), RETYPED);
  const unfinished = list.data?.[0]?.unfinished ?? false;
  return useCounted(list, key, (db, signal) => countFoundClients(db, query, unfinished, { ...narrowing, signal }));
}

export function useSessionSearch(query: string, chips: Chips, part: SessionSearch['part']) {
  const narrowing = { ...useNarrowing(chips), part };
  const key: Key = [['client', 'session'], 'session search', query, narrowing];
  const list = usePages(key, (db, page) => searchSessions(db, query, { ...page, ...narrowing }), RETYPED);
  return useCounted(list, key, (db, signal) => countFoundSessions(db, query, { ...narrowing, signal }));
}

export const useHistorySearch = (clientId: string, query: string) =>
  usePages(
    [['session'], 'history search', clientId, query],
    (db, page) => searchHistory(db, clientId, query, page),
    RETYPED,
  );
