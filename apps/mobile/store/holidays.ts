import { useQuery } from '@tanstack/react-query';
import { listHolidays, replaceHolidays } from '@/db/holidays';
import { publicApi } from './open-practice';
import { useDb } from './practice';
import { useRead } from './queries';

const ASK_AGAIN_MS = 24 * 3_600_000;

/** A year's holidays by date, from the cache. The server is asked on the side; if it cannot be, the cache stands. */
export function useHolidays(year: number): Map<string, string[]> {
  const db = useDb();
  useQuery({
    queryKey: [[], 'fetch holidays', year],
    queryFn: async () => replaceHolidays(db, year, await publicApi.holidays(year)).then(() => year),
    staleTime: ASK_AGAIN_MS,
  });
  const cached = useRead([['holiday'], 'holidays', year], () => listHolidays(db, `${year}-01-01`, `${year}-12-31`));
  return new Map(cached.data?.map(({ date, names }) => [date, names]));
}
