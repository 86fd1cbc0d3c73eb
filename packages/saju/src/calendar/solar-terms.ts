// The 24 terms of each year. Even indices (절) start a month; index 2, 입춘, also starts the saju year.
// Inside the engine a term is known by its serial: its place in the whole table.
import { mod, range } from '../numbers';
import { monthPillar, yearPillar, type Pillar } from '../sexagenary';
import { once, unpack } from '../tables/decode';
import { FIRST_TERM_YEAR, LAST_TERM_YEAR, TERM_EPOCH_SECONDS, TERM_GAPS } from '../tables/solar-terms.generated';
import { outOfRange, requireYear, SECOND_MS, YEAR_MS, type ClockReading, type Instant } from '../time/civil';
import { clockAt, KOREA_ZONE, zoneNamed, type Zone } from '../time/zones';

export interface SolarTerm {
  /** The Gregorian year in which it falls. */
  year: number;
  /** 0 소한, 1 대한, 2 입춘 … 23 동지. The even ones start a month. */
  index: number;
  instantUtc: Instant;
  /** On the birthplace's clock where the term belongs to a birth, else on Korea's. Daylight saving is included. */
  clock: ClockReading;
}

/** A month of the saju calendar, which runs from one month-starting term to the next. */
export interface SajuMonth {
  /** The Gregorian year of the 입춘 that started the saju year. */
  sajuYear: number;
  /** 0 for the 寅 month to 11 for the 丑 month. */
  monthIndex: number;
  year: Pillar;
  month: Pillar;
}

export const START_OF_SPRING = 2;
const GAP_DIGITS = 4;
const MEAN_MONTH_MS = YEAR_MS / 12;

const termInstants = once(() => {
  let seconds = TERM_EPOCH_SECONDS;
  return unpack(TERM_GAPS, GAP_DIGITS).map((gap) => (seconds += gap) * SECOND_MS);
});

export const termSerial = (year: number, index: number) => (year - FIRST_TERM_YEAR) * 24 + index;

export const hasTerm = (serial: number) => serial >= 0 && serial < termInstants().length;

export const termInstant = (serial: number): Instant => termInstants()[serial]!;

export function describeTerm(serial: number, zone: Zone): SolarTerm {
  const instantUtc = termInstant(serial);
  const year = FIRST_TERM_YEAR + Math.floor(serial / 24);
  return { year, index: serial % 24, instantUtc, clock: clockAt(zone, instantUtc) };
}

/** The serial of the term that started the month of an instant. A month includes its term's own second. */
export function monthTermAt(instant: Instant): number {
  // No term is more than four days from its mean place, so the nearest mean month's term is this month's or the next's.
  const nearest = 2 * Math.round((instant - termInstant(0)) / MEAN_MONTH_MS);
  const serial = instant < termInstant(nearest) ? nearest - 2 : nearest;
  if (!hasTerm(serial)) throw outOfRange();
  return serial;
}

/** The serial of the month-starting term that is closest to an instant, on either side. */
export function nearestMonthTerm(instant: Instant): number {
  const last = monthTermAt(instant);
  return instant - termInstant(last) <= termInstant(last + 2) - instant ? last : last + 2;
}

export function monthStartedBy(serial: number): SajuMonth {
  const months = (serial - START_OF_SPRING) / 2;
  const sajuYear = FIRST_TERM_YEAR + Math.floor(months / 12);
  const monthIndex = mod(months, 12);
  return { sajuYear, monthIndex, year: yearPillar(sajuYear), month: monthPillar(sajuYear, monthIndex) };
}

/** The saju year and month in force at an instant, anywhere on Earth. */
export const sajuMonthAt = (instant: Instant): SajuMonth => monthStartedBy(monthTermAt(instant));

/** The 24 terms of a Gregorian year from 1899 to 2101, 소한 first. */
export function solarTerms(year: number): SolarTerm[] {
  requireYear(year, FIRST_TERM_YEAR, LAST_TERM_YEAR);
  return range(0, 23).map((index) => describeTerm(termSerial(year, index), zoneNamed(KOREA_ZONE)));
}
