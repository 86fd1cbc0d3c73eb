// Gregorian dates and times of day as plain numbers, so that the device's own time zone never takes part.
// A "day" counts from 1970-01-01. A "dial" value is what some clock or sundial shows, in milliseconds from the
// moment when it showed 1970-01-01 00:00; it stays inside the engine, which hands out text instead.
import { SajuError } from '../errors';

/** A physical moment, in milliseconds since 1970-01-01T00:00Z, as `Date.now()` gives it. */
export type Instant = number;

/** What the clocks of a place showed. */
export interface ClockReading {
  /** `YYYY-MM-DD` */
  date: string;
  /** `HH:MM:SS` */
  time: string;
}

export const SECOND_MS = 1000;
const MINUTE_MS = 60_000;
export const HOUR_MS = 3_600_000;
export const DAY_MS = 86_400_000;
/** The mean year of the seasons. */
export const YEAR_MS = 365.2422 * DAY_MS;

/** The years of birth dates and of the calendar. */
export const FIRST_YEAR = 1900;
export const LAST_YEAR = 2100;

export const outOfRange = () => new SajuError({ code: 'outOfRange', firstYear: FIRST_YEAR, lastYear: LAST_YEAR });

export function requireYear(year: number, first = FIRST_YEAR, last = LAST_YEAR): void {
  if (!Number.isInteger(year) || year < first || year > last) throw outOfRange();
}

/** Month 13 is the January that follows. */
export function dayOf(year: number, month: number, dayOfMonth: number): number {
  // Counting years from March puts the leap day last.
  const marchYear = month > 2 ? year : year - 1;
  const marchMonth = month > 2 ? month - 3 : month + 9;
  const leapDays = Math.floor(marchYear / 4) - Math.floor(marchYear / 100) + Math.floor(marchYear / 400);
  return marchYear * 365 + leapDays + Math.floor((153 * marchMonth + 2) / 5) + dayOfMonth - 719_469;
}

/** The number written from `start` up to `end`, or NaN. A regular expression would take as long as the whole chart. */
function digits(text: string, start: number, end: number): number {
  let value = 0;
  for (let i = start; i < end; i++) {
    const digit = text.charCodeAt(i) - 48;
    value = digit >= 0 && digit <= 9 ? value * 10 + digit : NaN;
  }
  return value;
}

/** The day of a `YYYY-MM-DD` date that exists and is in range. */
export function parseDate(date: string): number {
  const year = digits(date, 0, 4);
  const month = digits(date, 5, 7);
  const dayOfMonth = digits(date, 8, 10);
  const day = dayOf(year, month, dayOfMonth);
  const wellFormed = date.length === 10 && date[4] === '-' && date[7] === '-';
  const exists = month >= 1 && month <= 12 && dayOfMonth >= 1 && day < dayOf(year, month + 1, 1);
  if (!wellFormed || !exists) throw new SajuError({ code: 'noSuchSolarDate', date });
  requireYear(year);
  return day;
}

/** Milliseconds from midnight to an `HH:MM` time. */
export function parseTime(time: string): number {
  const hours = digits(time, 0, 2);
  const minutes = digits(time, 3, 5);
  const exists = time.length === 5 && time[2] === ':' && hours <= 23 && minutes <= 59;
  if (!exists) throw new SajuError({ code: 'badTime', time });
  return hours * HOUR_MS + minutes * MINUTE_MS;
}

/** `YYYY-MM-DDTHH:MM:SS` */
export const formatDial = (dial: number) => new Date(dial).toISOString().slice(0, 19);

export const formatDay = (day: number) => formatDial(day * DAY_MS).slice(0, 10);

export function toReading(dial: number): ClockReading {
  const text = formatDial(dial);
  return { date: text.slice(0, 10), time: text.slice(11) };
}
