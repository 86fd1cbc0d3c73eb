import { queryOptions, useQuery } from '@tanstack/react-query';
import type { Database } from '@/db/connection/database';
import { listHolidays, replaceHolidays } from '@/db/calendar/holidays';
import { useAccount, useSyncStatus } from '../account/account';
import { publicApi } from '../shell/open-practice';
import { useDb } from '../shell/practice';
import { queryClient, useRead } from '../data/queries';

const ASK_AGAIN_MS = 24 * 3_600_000;
/** The years that the server is known to have. A newer one may have more, so it is asked all the same. */
const RECORDED = { first: 2018, last: 2027 };
const FETCHES = [[], 'fetch holidays'];

/** Caches a year's holidays, and gives how many the server has. */
const fetching = (db: Database, year: number) =>
  queryOptions({
    queryKey: [...FETCHES, year],
    queryFn: async () => {
      const holidays = await publicApi.holidays(year);
      await replaceHolidays(db, year, holidays);
      return holidays.length;
    },
    staleTime: ASK_AGAIN_MS,
    gcTime: Infinity,
  });

/** After each sync, fetches last year, this, the next, and the one on show, unless they are fresh. Returns the way to stop. */
export const fetchHolidaysAtSync = () =>
  useSyncStatus.subscribe(({ status }, last) => {
    const db = useAccount.getState().practice?.db;
    if (!db || status?.state !== 'idle' || last.status?.state === 'idle') return;
    const year = new Date().getFullYear();
    void queryClient.refetchQueries({ queryKey: FETCHES, type: 'active', stale: true }, { cancelRefetch: false });
    for (const each of [year - 1, year, year + 1]) void queryClient.prefetchQuery(fetching(db, each));
  });

/** A year's holidays by date, from the cache, and why they are `missing` if they are. The server is asked on the side. */
export function useHolidays(year: number) {
  const db = useDb();
  const asked = useQuery(fetching(db, year));
  const { data } = useRead([['holiday'], 'holidays', year], () => listHolidays(db, `${year}-01-01`, `${year}-12-31`));
  const offline = year >= RECORDED.first && year <= RECORDED.last ? 'unfetched' : 'unrecorded';
  const missing = asked.data === 0 ? 'unrecorded' : asked.isError && data?.length === 0 ? offline : null;
  return { byDate: new Map(data?.map(({ date, names }) => [date, names])), missing } as const;
}
