// From what is typed in the form to a birth, or to the reason why it is none.
import { calculateChart, type Chart, FIRST_YEAR, placeById, SajuError, toLunar, toSolar } from '@saju/engine';
import type { Client } from '@saju/records';
import { localDate } from '../format';
import type { Words } from '../i18n';
import { parseBirthTime, parseDate, parseLongitude } from '@saju/intake/typed';
import type { DayProblem, Parsed } from '@saju/intake/typed';
import { birthOf, lunarFields } from '@saju/records';

export interface BirthEntry {
  calendar: Client['calendarInput'];
  leap: boolean;
  date: string;
  time: string;
  timeUnknown: boolean;
  repeatedHour: NonNullable<Client['repeatedHour']>;
  placeId: string;
  longitude: string;
}

/** Why text names no day, in words. */
export function dayProblemText(t: Words, problem: DayProblem): string {
  switch (problem.code) {
    case 'noSuchSolarDate':
      return t.entry.noSuchDate(problem.date);
    case 'noSuchLunarDay':
      return t.entry.noLunarDay(problem.monthLength);
    case 'noSuchLeapMonth':
      return `${t.entry.noLeapMonth(problem.month)}. ${t.entry.leapMonthIs(problem.year, problem.actualLeapMonth)}`;
    case 'noSuchLunarMonth':
    case 'outOfRange':
    case 'badTime':
    case 'unknownZone':
    case 'badLongitude':
      return t.entry.outOfRange;
    default:
      return t.entry.dateProblems[problem.code];
  }
}

/** `typedInFull` tells a date that does not exist from one that may be half typed. */
export type DateReading = Parsed<string, string> & { typedInFull: boolean };

/** The solar date that typed text names. Two-digit years reach no further than the solar date `latest`. */
export function readDate(t: Words, text: string, latest: string, lunar?: { leap: boolean }): DateReading {
  const typed = parseDate(text, lunar ? lunarFields(latest).lunarBirthDate : latest);
  if (typed.problem) return { problem: t.entry.dateProblems[typed.problem], typedInFull: false };
  const [year = FIRST_YEAR, month = 1, day = 1] = typed.value.split('-').map(Number);
  try {
    const solar = lunar ? toSolar({ year, month, day, ...lunar }) : typed.value;
    toLunar(solar); // Throws for a day that the calendar lacks.
    return { value: solar, typedInFull: true };
  } catch (error) {
    if (error instanceof SajuError) return { problem: dayProblemText(t, error.problem), typedInFull: true };
    throw error;
  }
}

type BirthTime = Pick<Client, 'birthTime' | 'namedHour'>;
const NO_TIME: BirthTime = { birthTime: null, namedHour: null };

function readBirthTime(t: Words, { time, timeUnknown }: BirthEntry): Parsed<BirthTime, string> {
  if (timeUnknown) return { value: NO_TIME };
  const { value, problem } = parseBirthTime(time);
  if (problem) return { problem: problem === 'empty' ? t.form.timeMissing : t.entry.timeProblems[problem] };
  return { value };
}

/** Without an exact time the chart stands for a span, which has begun this many hours before its middle. */
const HOURS_BEFORE: Record<Chart['precision'], number> = { exact: 0, named: 2, unknown: 12 };

/** A valid date is enough for a `preview`; it can be saved once there are no `problems`. */
export function readBirth(t: Words, entry: BirthEntry, now: number) {
  const date = readDate(t, entry.date, localDate(now), entry.calendar === 'lunar' ? { leap: entry.leap } : undefined);
  const time = readBirthTime(t, entry);
  const longitude = parseLongitude(entry.longitude);
  const problems = {
    date: date.problem,
    time: time.problem,
    longitude: longitude === undefined ? t.form.longitudeProblem : undefined,
  };
  const place = placeById(entry.placeId);
  if (date.value === undefined || !place) return { problems, dateTypedInFull: date.typedInFull };

  const fields = {
    solarBirthDate: date.value,
    ...(time.value ?? NO_TIME),
    repeatedHour: entry.repeatedHour as Client['repeatedHour'],
    placeId: place.id,
    longitude: longitude ?? place.longitude,
  };
  const chart = calculateChart(birthOf(fields));
  if (chart.clockStatus !== 'repeated') fields.repeatedHour = null;
  if (chart.instantUtc - HOURS_BEFORE[chart.precision] * 3_600_000 > now) problems.date = t.form.future;
  return { problems, dateTypedInFull: true, preview: { fields, chart } };
}

export type BirthPreview = NonNullable<ReturnType<typeof readBirth>['preview']>;
