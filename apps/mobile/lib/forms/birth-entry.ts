// From what is typed in the form to a birth, or to the reason why it is none.
import { calculateChart, type Chart, leapMonthOf, placeById } from '@saju/engine';
import {
  type BirthDate,
  type BirthTime,
  type DayProblem,
  namedHourText,
  parseBirthTime,
  type Parsed,
  parseLongitude,
  readBirthDate,
  UNKNOWN_TIME,
} from '@saju/intake/typed';
import { type BirthFields, birthOf, type Client, lunarFields } from '@saju/records';
import { chartOf } from '../chart/chart-of';
import { localDate } from '../format';
import type { Words } from '../i18n';

/** The texts as they are typed, and the switches as the practitioner set them. */
export interface BirthEntry extends Pick<Client, 'placeId' | 'timeZone' | 'termChoice'> {
  /** Until one is chosen, the practitioner's default at the time of saving. */
  school: Client['school'] | 'default';
  /** Null for a message that names none. */
  calendar: Client['calendarInput'] | null;
  leap: boolean;
  date: string;
  time: string;
  timeUnknown: boolean;
  repeatedHour: NonNullable<Client['repeatedHour']>;
  longitude: string;
}

export interface BirthPreview {
  fields: Required<BirthFields>;
  chart: Chart;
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

export const timeEntry = (t: Words, { birthTime, namedHour }: BirthTime) =>
  birthTime ?? (namedHour === null ? '' : namedHourText(namedHour, t.language === 'ko'));

/** The date and time fields, as they would be typed for a birth. */
export function momentEntry(t: Words, birth: BirthFields, calendar: BirthEntry['calendar']) {
  const { solarBirthDate, birthTime, namedHour } = birth;
  const lunar = calendar === 'lunar' ? lunarFields(solarBirthDate) : undefined;
  return {
    calendar,
    leap: lunar?.lunarLeap ?? false,
    date: lunar?.lunarBirthDate ?? solarBirthDate,
    time: timeEntry(t, birth),
    timeUnknown: birthTime === null && namedHour === null,
    repeatedHour: birth.repeatedHour ?? 'first',
  };
}

/** A two-digit year may have been meant for a birth that is planned, if that would be within this many years. */
const PLANNING_YEARS = 5;

function dateHint(t: Words, text: string, { written, calendarInput, leap }: BirthDate, today: string) {
  const [year = 0, month = 0] = written.split('-').map(Number);
  const mayBePlanned = year + 100 <= +today.slice(0, 4) + PLANNING_YEARS;
  if (mayBePlanned && !text.normalize('NFKC').includes(String(year))) return t.form.futureYear(year);
  return calendarInput === 'lunar' && !leap && leapMonthOf(year) === month ? t.form.alsoLeap(year, month) : undefined;
}

function readTime(t: Words, { time, timeUnknown }: BirthEntry): Parsed<BirthTime, string> {
  if (timeUnknown) return { value: UNKNOWN_TIME };
  const { value, problem } = parseBirthTime(time);
  return problem ? { problem: problem === 'empty' ? t.form.timeMissing : t.entry.timeProblems[problem] } : { value };
}

/** A birth with its chart, keeping only the choices that this birth leaves open. */
export function previewOf(birth: Required<BirthFields>, chart = calculateChart(birthOf(birth))): BirthPreview {
  const repeatedHour = chart.clockStatus === 'repeated' ? (birth.repeatedHour ?? 'first') : null;
  const choiceHolds = chart.monthUncertain && birth.termChoice?.solarBirthDate === birth.solarBirthDate;
  return { chart, fields: { ...birth, repeatedHour, termChoice: choiceHolds ? birth.termChoice : null } };
}

/** Without an exact time the chart stands for a span, which has begun this many hours before its middle. */
const HOURS_BEFORE: Record<Chart['precision'], number> = { exact: 0, named: 2, unknown: 12 };

export const isFuture = (chart: Chart, now: number) =>
  chart.instantUtc - HOURS_BEFORE[chart.precision] * 3_600_000 > now;

/** An hour of sun: further than this from the chosen city, a longitude is more likely mistyped than meant. */
const FAR_DEGREES = 15;

export interface BirthReading {
  problems: Partial<Record<'calendar' | 'date' | 'time' | 'place' | 'longitude', string>>;
  /** Why the time that was typed is none. The preview then has no hour, though the hour is not unknown. */
  refusedTime?: string;
  /** Tells a date that does not exist from one that may be half typed. */
  dateTypedInFull: boolean;
  dateHint?: string;
  /** The longitude, if it is far from its city's. */
  farLongitude?: number;
  /** A valid date is enough for it; it can be saved once there are no `problems`. */
  preview?: BirthPreview;
}

/** Of an entry as it is shown. */
export function readBirth(t: Words, entry: BirthEntry, defaultSchool: Client['school'], now: number): BirthReading {
  const { calendar, leap, placeId, timeZone, termChoice, repeatedHour } = entry;
  const school = entry.school === 'default' ? defaultSchool : entry.school;
  const today = localDate(now);
  const day = readBirthDate(entry.date, { calendar: calendar ?? undefined, leap, today });
  const time = readTime(t, entry);
  const strayText = parseBirthTime(day.value?.time ?? '').problem === 'format' ? t.form.afterDate : undefined;
  const usual = placeById(placeId)?.longitude;
  const typed = parseLongitude(entry.longitude, usual);
  const longitude = typed ?? usual ?? 0;
  const reading: BirthReading = {
    problems: {
      calendar: calendar ? undefined : t.paste.noCalendar,
      date: day.problem && day.problem.code !== 'noCalendar' ? dayProblemText(t, day.problem) : strayText,
      time: time.problem,
      place: placeId ? undefined : t.form.placeMissing,
      longitude: placeId && typed === undefined ? t.form.longitudeProblem : undefined,
    },
    refusedTime: strayText ?? (entry.time.trim() ? time.problem : undefined),
    dateTypedInFull: day.problem ? !(day.problem.code in t.entry.dateProblems) : !strayText,
    farLongitude: Math.abs(longitude - (usual ?? longitude)) > FAR_DEGREES ? longitude : undefined,
  };
  if (day.problem || !placeId) return reading;

  const moment = { solarBirthDate: day.value.solarBirthDate, ...(time.value ?? UNKNOWN_TIME), repeatedHour };
  const birth = { ...moment, placeId, longitude, timeZone, school, termChoice };
  const chart = chartOf(birth);
  if (!chart) return { ...reading, problems: { ...reading.problems, place: t.form.unknownPlace } };
  if (isFuture(chart, now)) reading.problems.date = t.form.future;
  return { ...reading, preview: previewOf(birth, chart), dateHint: dateHint(t, entry.date, day.value, today) };
}
