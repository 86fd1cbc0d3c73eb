// A month starts on the civil day of its new moon. Month 11 holds the winter solstice. Where thirteen months lie
// between two solstices, the first without a principal term (중기) is the leap month.
import { lastAtOrBefore, range } from '../src/numbers';
import { DAY_MS, FIRST_YEAR, HOUR_MS, LAST_YEAR, type Instant } from '../src/time/civil';
import { newMoonInstant, solarTermInstant } from './astronomy';

interface LunarMonth {
  year: number;
  leap: boolean;
  number: number;
  firstDay: number;
  length: number;
}

const WINTER_SOLSTICE = 23;

/** The almanac was reckoned at 120°E until 1911, and on standard time after that, never with daylight saving. */
function almanacDay(instant: Instant): number {
  const on127 = instant >= Date.parse('1954-03-21T00:00+09:00') && instant < Date.parse('1961-08-10T00:00+08:30');
  const hours = instant < Date.parse('1912-01-01T00:00+08:00') ? 8 : on127 ? 8.5 : 9;
  return Math.floor((instant + hours * HOUR_MS) / DAY_MS);
}

const monthStarts = range(-1270, 1280).map((lunation) => almanacDay(newMoonInstant(lunation)));

const monthHolding = (year: number, term: number) =>
  lastAtOrBefore(monthStarts, almanacDay(solarTermInstant(year, term)));

/** From month 11 of the year before, up to this year's. */
function monthsBetweenSolstices(year: number): LunarMonth[] {
  const run = range(monthHolding(year - 1, WINTER_SOLSTICE), monthHolding(year, WINTER_SOLSTICE) - 1);
  const withPrincipalTerm = range(0, 11).map((i) => monthHolding(year, 2 * i - 1));
  const leapMonth = run.length === 13 ? run.find((month) => !withPrincipalTerm.includes(month))! : Infinity;
  return run.map((month, i) => {
    const count = month >= leapMonth ? i - 1 : i;
    return {
      year: count < 2 ? year - 1 : year,
      leap: month === leapMonth,
      number: ((count + 10) % 12) + 1,
      firstDay: monthStarts[month]!,
      length: monthStarts[month + 1]! - monthStarts[month]!,
    };
  });
}

const pack = (months: LunarMonth[]) =>
  months.reduce(
    (bits, { leap, number, length }, slot) => bits | (leap ? number : 0) | ((length - 29) << (4 + slot)),
    0,
  );

export function lunarYearsTable(): string {
  const months = range(FIRST_YEAR - 1, LAST_YEAR + 1).flatMap(monthsBetweenSolstices);
  const years = range(FIRST_YEAR - 1, LAST_YEAR).map((year) => months.filter((month) => month.year === year));
  return `export const FIRST_LUNAR_YEAR = ${FIRST_YEAR - 1};
export const FIRST_LUNAR_DAY = ${years[0]![0]!.firstDay};
export const LUNAR_YEARS: readonly number[] = [
${years.map((year) => `  0x${pack(year).toString(16).padStart(5, '0')}, // ${year[0]!.year}`).join('\n')}
];
`;
}
