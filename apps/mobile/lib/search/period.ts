import { subMonths } from 'date-fns/subMonths';

/** The months up to today, or one calendar year. */
export type Period = { months: number } | { year: number };

/** Instants, from the first up to but not including the second. */
export type Span = { from: string; to: string };

const YEARS_OFFERED = 6;

export function periodsOffered(today: string): Period[] {
  const years = Array.from({ length: YEARS_OFFERED }, (_, ago) => ({ year: +today.slice(0, 4) - ago }));
  return [{ months: 1 }, { months: 3 }, { months: 6 }, { months: 12 }, ...years];
}

/** By this phone's calendar. */
export function spanOf(period: Period, today: string): Span {
  const [year = 0, month = 0, day = 0] = today.split('-').map(Number);
  const [from, to] =
    'year' in period
      ? [new Date(period.year, 0), new Date(period.year + 1, 0)]
      : [subMonths(new Date(year, month - 1, day), period.months), new Date(year, month - 1, day + 1)];
  return { from: from.toISOString(), to: to.toISOString() };
}
