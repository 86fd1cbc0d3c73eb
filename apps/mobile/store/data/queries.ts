// Screens read the database through these hooks. A query names the kinds of record it shows, and is read again when one changes.
import {
  infiniteQueryOptions,
  keepPreviousData,
  notifyManager,
  type Query,
  QueryClient,
  skipToken,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { createContext, use, useMemo } from 'react';
import type { Database, DataKind } from '@/db/connection/database';
import type { Cursor, Page } from '@/db/reading/page';
import type { SearchRequest } from '@/db/search/request';
import { useDb } from '../shell/practice';

// With the default timer, a screen that a save returns to would be painted once more with its old data.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

export const queryClient = new QueryClient({
  defaultOptions: {
    // The database is on the device, so being offline must pause nothing.
    queries: { networkMode: 'always', staleTime: Infinity, retry: false },
    mutations: { networkMode: 'always' },
  },
});

export function refreshQueries(changed: DataKind[]): void {
  const predicate = ({ queryKey: [kinds] }: Query) => (kinds as DataKind[]).some((kind) => changed.includes(kind));
  // What no screen shows is dropped, so that an outdated record can never flash up later.
  queryClient.removeQueries({ predicate: (query) => predicate(query) && query.getObserversCount() === 0 });
  // A first read that is still under way began before the change, and would otherwise be left to finish.
  void queryClient.cancelQueries({ predicate }).then(() => queryClient.invalidateQueries({ predicate }));
}

/** Says whether the screen is in front. A covered screen's queries are marked as outdated, but not read again. */
export const InFrontContext = createContext((): boolean => true);

/** Reads what screens that are now in front missed while they were covered. */
export function refreshUncovered(): void {
  const predicate = ({ state }: Query) => state.isInvalidated || state.status === 'pending';
  void queryClient.refetchQueries({ type: 'active', predicate }, { cancelRefetch: false });
}

interface Options {
  /** Shows the last key's result until this one's arrives, as when a search is retyped. */
  keepLast?: boolean;
}

export type Key = [kinds: DataKind[], name: string, ...values: unknown[]];

export type Reader<Result> = (db: Database, signal: AbortSignal) => Promise<Result>;

/** What `useRead` takes, for a query that is also read ahead. */
export const query = <Result>(key: Key, read: Reader<Result>) => [key, read] as const;

/** If `read` is false, `data` stays undefined. That spares the screen a redraw for an empty answer. */
export function useRead<Result>(queryKey: Key, read: Reader<Result> | false, { keepLast }: Options = {}) {
  const db = useDb();
  return useQuery({
    queryKey,
    queryFn: read ? ({ signal }) => read(db, signal) : skipToken,
    enabled: use(InFrontContext),
    placeholderData: keepLast ? keepPreviousData : undefined,
  });
}

/** The longest that a tap waits for a busy database before the screen opens without its record. */
const READ_AHEAD_MS = 150;

/** A record that is read before its screen opens is in the first frame. */
export const readAhead = (db: Database, [queryKey, read]: readonly [Key, Reader<unknown>], staleTime = Infinity) =>
  Promise.race([
    queryClient.prefetchQuery({ queryKey, queryFn: ({ signal }) => read(db, signal), staleTime }),
    new Promise((resolve) => setTimeout(resolve, READ_AHEAD_MS)),
  ]);

export type PageReader<Item> = (db: Database, request: SearchRequest) => Promise<Page<Item>>;

const pagesOf = <Item>(db: Database, queryKey: Key, read: PageReader<Item>) =>
  infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam, signal }) => read(db, { after: pageParam, signal }),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page) => page.next,
  });

/** Has the first page ready for `usePages`. */
export const readFirstPage = <Item>(db: Database, queryKey: Key, read: PageReader<Item>) =>
  queryClient.prefetchInfiniteQuery(pagesOf(db, queryKey, read));

export function usePages<Item>(queryKey: Key, read: PageReader<Item>, { keepLast }: Options = {}) {
  const { data, error, refetch, hasNextPage, isPlaceholderData, fetchNextPage } = useInfiniteQuery({
    ...pagesOf(useDb(), queryKey, read),
    enabled: use(InFrontContext),
    placeholderData: keepLast ? keepPreviousData : undefined,
  });
  return {
    data: useMemo(() => data?.pages.flatMap((page) => page.items), [data]),
    error,
    refetch,
    hasMore: hasNextPage,
    /** What is shown belongs to an earlier key. */
    outdated: isPlaceholderData,
    loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
  };
}
