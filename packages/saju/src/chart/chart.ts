// Year and month compare the physical instant of birth with the terms. Day and hour follow the school's time.
import { sajuMonthAt, START_OF_SPRING } from '../calendar/solar-terms';
import { SajuError } from '../errors';
import { dayPillar, hourPillar, type Pillars } from '../sexagenary';
import { DAY_MS, formatDial, HOUR_MS, parseDate, parseTime, SECOND_MS, type Instant } from '../time/civil';
import { correctionAt, instantOfSundial, sundialAt } from '../time/solar-time';
import { clockDialAt, periodShowing, zoneNamed, type Zone } from '../time/zones';
import { schoolDial, wholeSchool, type School } from './school';
import type { Birth, Chart, ExactChart, Uncertainty } from './types';
import { termWithin } from './uncertainty';

/** The pillars of a birth at an instant, with day and hour read from `dial`. */
export function pillarsAt(instant: Instant, dial: number, { ratHour }: School): Required<Pillars> {
  const { year, month } = sajuMonthAt(instant);
  const day = Math.floor((dial + HOUR_MS) / DAY_MS);
  const branch = Math.floor((dial + HOUR_MS - day * DAY_MS) / (2 * HOUR_MS));
  return {
    year,
    month,
    day: dayPillar(ratHour === 'sameDay' ? Math.floor(dial / DAY_MS) : day),
    hour: hourPillar(day, branch),
  };
}

function zoneOf({ longitude, timeZone }: Birth['place']): Zone {
  if (!Number.isFinite(longitude) || Math.abs(longitude) > 180)
    throw new SajuError({ code: 'badLongitude', longitude });
  return zoneNamed(timeZone);
}

export function exactChart(birth: Birth, time: string): ExactChart {
  const { date, place, repeatedHour } = birth;
  const school = wholeSchool(birth.school);
  const clock = parseDate(date) * DAY_MS + parseTime(time);
  const { period, status } = periodShowing(zoneOf(place), clock, repeatedHour);
  const instantUtc = clock - period.offsetMs;
  const correction = correctionAt(instantUtc, period, place.longitude);
  const dialMs = schoolDial(school, instantUtc, clock, place.timeZone, correction);
  return {
    pillars: pillarsAt(instantUtc, dialMs, school),
    school,
    date,
    precision: 'exact',
    instantUtc,
    timeZone: place.timeZone,
    clockStatus: status,
    correction,
    sundialMs: clock + correction.totalSeconds * SECOND_MS,
    dialMs,
    monthUncertain: false,
    yearUncertain: false,
    uncertainty: null,
  };
}

type Setting = Pick<Chart, 'school' | 'date' | 'timeZone'>;

function inexactChart(
  { school, date, timeZone }: Setting,
  pillars: Pillars,
  instantUtc: Instant,
  uncertainty: Uncertainty | null,
): Chart {
  return {
    pillars,
    school,
    date,
    precision: pillars.hour ? 'named' : 'unknown',
    instantUtc,
    timeZone,
    clockStatus: 'normal',
    correction: null,
    sundialMs: null,
    dialMs: null,
    monthUncertain: uncertainty !== null,
    yearUncertain: uncertainty?.term.index === START_OF_SPRING,
    uncertainty,
  };
}

/** The branch is taken as given. Whoever named it may have gone by the sun or by the clock, so both can cast doubt. */
function namedHourChart(setting: Setting, place: Birth['place'], hour: number): Chart {
  const midnight = parseDate(setting.date) * DAY_MS;
  if (!Number.isInteger(hour) || hour < 0 || hour > 12) throw new SajuError({ code: 'badTime', time: String(hour) });
  const zone = zoneOf(place);
  const start = midnight + Math.max(2 * hour - 1, 0) * HOUR_MS;
  const end = midnight + Math.min(2 * hour + 1, 24) * HOUR_MS;
  const middle = (start + end) / 2;
  const instant = instantOfSundial(middle, zone, place.longitude);
  const uncertainty =
    termWithin(start, end, (term) => sundialAt(term, zone, place.longitude), instant, zone) ??
    termWithin(start, end, (term) => clockDialAt(zone, term), instant, zone);
  return inexactChart(setting, pillarsAt(instant, middle, setting.school), instant, uncertainty);
}

function unknownTimeChart(setting: Setting, place: Birth['place']): Chart {
  const midnight = parseDate(setting.date) * DAY_MS;
  const zone = zoneOf(place);
  const noon = midnight + 12 * HOUR_MS;
  const instant = noon - periodShowing(zone, noon).period.offsetMs;
  const { year, month, day } = pillarsAt(instant, noon, setting.school);
  const uncertainty = termWithin(midnight, midnight + DAY_MS, (term) => clockDialAt(zone, term), instant, zone);
  return inexactChart(setting, { year, month, day }, instant, uncertainty);
}

/** The natal chart of a birth. Throws a `SajuError` for input that names no birth. */
export function calculateChart(birth: Birth): Chart {
  if (birth.time != null) return exactChart(birth, birth.time);
  const { date, place, namedHour, termSide } = birth;
  const setting = { school: wholeSchool(birth.school), date, timeZone: place.timeZone };
  const chart = namedHour != null ? namedHourChart(setting, place, namedHour) : unknownTimeChart(setting, place);
  return (termSide && termSide !== chart.uncertainty?.side && otherCandidate(chart)) || chart;
}

/** `YYYY-MM-DDTHH:MM:SS` on a sundial at the birthplace, or null without an exact time. */
export const trueSolarTime = ({ sundialMs }: Chart): string | null =>
  sundialMs === null ? null : formatDial(sundialMs);

/** The same of the time from which the chart's school takes day and hour. */
export const schoolTime = ({ dialMs }: Chart): string | null => (dialMs === null ? null : formatDial(dialMs));

/** The whole chart on the other side of the term, fit for `luckCycles`. Null unless the month is uncertain. */
export function otherCandidate(chart: Chart): Chart | null {
  if (!chart.uncertainty) return null;
  const { term, side, other } = chart.uncertainty;
  return inexactChart(chart, { ...chart.pillars, year: other.year, month: other.month }, other.instantUtc, {
    term,
    side: side === 'before' ? 'after' : 'before',
    other: { year: chart.pillars.year, month: chart.pillars.month, instantUtc: chart.instantUtc },
  });
}
