import { SajuError, type SajuProblem, toLunar, toSolar } from '@saju/engine';
import { lunarFields } from '@saju/records';
import type { Calendar, CalendarSaid } from './calendar';
import { type Cell, type CellProblem, splitCell } from './cell';
import { type DateProblem, dateReadings, withYear } from './date';
import type { Parsed } from './typed';

export type WritingProblem = DateProblem | CellProblem | 'noCalendar' | 'yearName';

/** Why text names no day: how it is written, or what the calendar lacks, with the numbers that a message needs. */
export type DayProblem = { code: WritingProblem } | SajuProblem;

export interface BirthDate {
  solarBirthDate: string;
  calendarInput: Calendar;
  leap: boolean;
  /** `YYYY-MM-DD` in the calendar that it was written in. */
  written: string;
  /** What followed the date, for `parseBirthTime`; empty if nothing did. */
  time: string;
}

/** The solar day of a `YYYY-MM-DD` date in either calendar, if there is one. */
export function solarDay(date: string, lunar?: { leap: boolean }): Parsed<string, SajuProblem> {
  const [year = 0, month = 0, day = 0] = date.split('-').map(Number);
  try {
    const solar = lunar ? toSolar({ year, month, day, ...lunar }) : date;
    toLunar(solar); // Throws for a day that the calendar lacks.
    return { value: solar };
  } catch (error) {
    if (error instanceof SajuError) return { problem: error.problem };
    throw error;
  }
}

/** A year's name lasts until 입춘 or 설 of the next. */
function fitsYearBranch(date: string, branch: number): boolean {
  const yearsSince = (+date.slice(0, 4) - 4 - branch) % 12;
  return yearsSince === 0 || (yearsSince === 1 && date.slice(5) < '03') || (yearsSince === 11 && date.slice(5) > '12');
}

/** Whether `twin` is this solar day, written in the calendar that the birth is not. */
function isSameDay(solar: string, birthCalendar: Calendar, twin: NonNullable<Cell['twin']>): boolean {
  const { lunarBirthDate, lunarLeap } = lunarFields(solar);
  if (birthCalendar === 'solar' && (twin.leap ?? lunarLeap) !== lunarLeap) return false;
  const date = birthCalendar === 'solar' ? lunarBirthDate : solar;
  return !!dateReadings(withYear(twin.date, +date.slice(0, 4))).value?.includes(date);
}

/**
 * The day that a birth field or cell names. Its own calendar words come first, then `calendar` and `leap` as given
 * beside it. A two-digit year reaches no further than the solar date `today`; a later day in full is not refused.
 */
export function readBirthDate(text: string, given: CalendarSaid & { today: string }): Parsed<BirthDate, DayProblem> {
  const { value: cell, problem } = splitCell(text);
  if (problem) return { problem: { code: problem } };
  const { yearBranch, time, twin } = cell;
  const readings = dateReadings(cell.date);
  if (readings.problem) return { problem: { code: readings.problem } };
  const dates = readings.value.filter((date) => yearBranch === undefined || fitsYearBranch(date, yearBranch));
  if (dates.length === 0) return { problem: { code: 'yearName' } };

  const calendarInput = cell.calendar ?? given.calendar;
  if (!calendarInput) return { problem: { code: 'noCalendar' } };
  const lunar = calendarInput === 'lunar';
  const latest = lunar ? lunarFields(given.today).lunarBirthDate : given.today;
  const written = dates.reduce((chosen, earlier) => (chosen <= latest ? chosen : earlier));
  const inMonth = (leap: boolean): Parsed<BirthDate, DayProblem> => {
    const solar = solarDay(written, lunar ? { leap } : undefined);
    if (solar.problem) return solar;
    if (twin && !isSameDay(solar.value, calendarInput, twin)) return { problem: { code: 'twoDates' } };
    return { value: { solarBirthDate: solar.value, calendarInput, leap, written, time } };
  };
  // Beside its solar date, a lunar one need not say that its month is a leap month.
  if (twin && lunar && cell.leap === undefined) return inMonth(!!inMonth(true).value);
  return inMonth(lunar && (cell.leap ?? given.leap ?? false));
}
