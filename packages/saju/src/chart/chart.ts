// Year and month compare the physical instant of birth with the terms. Day and hour follow true solar time.
import { sajuMonthAt, START_OF_SPRING } from '../calendar/solar-terms';
import { SajuError } from '../errors';
import { dayPillar, hourPillar, type Pillars } from '../sexagenary';
import { DAY_MS, formatDial, HOUR_MS, parseDate, parseTime, SECOND_MS, type Instant } from '../time/civil';
import { correctionAt, instantOfSundial, sundialAt } from '../time/solar-time';
import { clockDialAt, periodShowing, zoneNamed, type Zone } from '../time/zones';
import type { Birth, Chart, ExactChart, Uncertainty } from './types';
import { termWithin } from './uncertainty';

/** The pillars of a birth at an instant, with day and hour read from `dial`. The day turns at 23:00. */
export function pillarsAt(instant: Instant, dial: number): Required<Pillars> {
  const { year, month } = sajuMonthAt(instant);
  const day = Math.floor((dial + HOUR_MS) / DAY_MS);
  const branch = Math.floor((dial + HOUR_MS - day * DAY_MS) / (2 * HOUR_MS));
  return { year, month, day: dayPillar(day), hour: hourPillar(day, branch) };
}

function zoneOf({ longitude, timeZone }: Birth['place']): Zone {
  if (!Number.isFinite(longitude) || Math.abs(longitude) > 180)
    throw new SajuError({ code: 'badLongitude', longitude });
  return zoneNamed(timeZone);
}

export function exactChart({ date, place, repeatedHour }: Birth, time: string): ExactChart {
  const clock = parseDate(date) * DAY_MS + parseTime(time);
  const { period, status } = periodShowing(zoneOf(place), clock, repeatedHour);
  const instantUtc = clock - period.offsetMs;
  const correction = correctionAt(instantUtc, period, place.longitude);
  const sundialMs = clock + correction.totalSeconds * SECOND_MS;
  return {
    pillars: pillarsAt(instantUtc, sundialMs),
    precision: 'exact',
    instantUtc,
    timeZone: place.timeZone,
    clockStatus: status,
    correction,
    sundialMs,
    monthUncertain: false,
    yearUncertain: false,
    uncertainty: null,
  };
}

function inexactChart(pillars: Pillars, instantUtc: Instant, timeZone: string, uncertainty: Uncertainty | null): Chart {
  return {
    pillars,
    precision: pillars.hour ? 'named' : 'unknown',
    instantUtc,
    timeZone,
    clockStatus: 'normal',
    correction: null,
    sundialMs: null,
    monthUncertain: uncertainty !== null,
    yearUncertain: uncertainty?.term.index === START_OF_SPRING,
    uncertainty,
  };
}

/** The branch is taken as given. Whoever named it may have gone by the sun or by the clock, so both can cast doubt. */
function namedHourChart({ date, place }: Birth, hour: number): Chart {
  const midnight = parseDate(date) * DAY_MS;
  if (!Number.isInteger(hour) || hour < 0 || hour > 12) throw new SajuError({ code: 'badTime', time: String(hour) });
  const zone = zoneOf(place);
  const start = midnight + Math.max(2 * hour - 1, 0) * HOUR_MS;
  const end = midnight + Math.min(2 * hour + 1, 24) * HOUR_MS;
  const middle = (start + end) / 2;
  const instant = instantOfSundial(middle, zone, place.longitude);
  const uncertainty =
    termWithin(start, end, (term) => sundialAt(term, zone, place.longitude), instant, zone) ??
    termWithin(start, end, (term) => clockDialAt(zone, term), instant, zone);
  return inexactChart(pillarsAt(instant, middle), instant, place.timeZone, uncertainty);
}

function unknownTimeChart({ date, place }: Birth): Chart {
  const midnight = parseDate(date) * DAY_MS;
  const zone = zoneOf(place);
  const noon = midnight + 12 * HOUR_MS;
  const instant = noon - periodShowing(zone, noon).period.offsetMs;
  const { year, month, day } = pillarsAt(instant, noon);
  const uncertainty = termWithin(midnight, midnight + DAY_MS, (term) => clockDialAt(zone, term), instant, zone);
  return inexactChart({ year, month, day }, instant, place.timeZone, uncertainty);
}

/** The natal chart of a birth. Throws a `SajuError` for input that names no birth. */
export function calculateChart(birth: Birth): Chart {
  if (birth.time != null) return exactChart(birth, birth.time);
  return birth.namedHour != null ? namedHourChart(birth, birth.namedHour) : unknownTimeChart(birth);
}

/** `YYYY-MM-DDTHH:MM:SS` on a sundial at the birthplace, or null without an exact time. */
export const trueSolarTime = ({ sundialMs }: Chart): string | null =>
  sundialMs === null ? null : formatDial(sundialMs);

/** The whole chart on the other side of the term, fit for `luckCycles`. Null unless the month is uncertain. */
export function otherCandidate(chart: Chart): Chart | null {
  if (!chart.uncertainty) return null;
  const { term, side, other } = chart.uncertainty;
  return inexactChart({ ...chart.pillars, year: other.year, month: other.month }, other.instantUtc, chart.timeZone, {
    term,
    side: side === 'before' ? 'after' : 'before',
    other: { year: chart.pillars.year, month: chart.pillars.month, instantUtc: chart.instantUtc },
  });
}
