// Stepping an unsaved chart by day and by hour branch.
import { calculateChart, type Chart, differingPositions, FIRST_YEAR, LAST_YEAR, schoolTime } from '@saju/engine';
import { birthOf } from '@saju/records';
import { type BirthPreview, previewOf } from './birth-entry';

export type Step = 1 | -1;
export const LATE_RAT_HOUR = 12;

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

/** The hours of the day at which a named hour begins and ends. */
export const namedHourBounds = (hour: number): [number, number] => [
  Math.max(2 * hour - 1, 0),
  Math.min(2 * hour + 1, 24),
];

const shifted = (date: string, days: number) =>
  new Date(Date.parse(date) + days * 24 * HOUR_MS).toISOString().slice(0, 10);

function moved(from: BirthPreview, date: string, time?: { birthTime: string | null; namedHour: number | null }) {
  const year = +date.slice(0, 4);
  return year < FIRST_YEAR || year > LAST_YEAR
    ? undefined
    : previewOf({ ...from.fields, solarBirthDate: date, ...time });
}

/** Undefined past either end of the calendar. */
export const stepDay = (from: BirthPreview, step: Step) => moved(from, shifted(from.fields.solarBirthDate, step));

const atNamedHour = (from: BirthPreview, namedHour: number, date: string) =>
  moved(from, date, { birthTime: null, namedHour });

/** The date and named hour that a birth falls in by its school's time. An unknown time has no hour. */
function slotOf({ fields, chart }: BirthPreview): [date: string, namedHour: number | null] {
  const [date, time] = schoolTime(chart)?.split('T') ?? [];
  return date && time ? [date, Math.floor((+time.slice(0, 2) + 1) / 2)] : [fields.solarBirthDate, fields.namedHour];
}

const isSameChart = (one: Chart, other: Chart) => differingPositions(one.pillars, other.pillars).length === 0;

function nextNamedHour(from: BirthPreview, step: Step): BirthPreview | undefined {
  const [date, hour] = slotOf(from);
  const next = hour === null ? (step > 0 ? 0 : LATE_RAT_HOUR) : hour + step;
  if (next >= 0 && next <= LATE_RAT_HOUR) return atNamedHour(from, next, date);
  // The two halves of the 子 hour are one step, unless the school gives them different days.
  const otherHalf = atNamedHour(from, step > 0 ? 0 : LATE_RAT_HOUR, shifted(date, step));
  return otherHalf && isSameChart(otherHalf.chart, from.chart) ? nextNamedHour(otherHalf, step) : otherHalf;
}

/**
 * The next branch as a named hour, since a clock time made up for it would be saved as if it were known.
 * In the branch of the `typedTime`, that time comes back.
 */
export function stepHour(from: BirthPreview, step: Step, typedTime: string | null): BirthPreview | undefined {
  const next = nextNamedHour(from, step);
  // The 子 hour can be named from either of its dates, and the birthday stays if it is one of them.
  const halves = [0, LATE_RAT_HOUR].map((half) => atNamedHour(from, half, from.fields.solarBirthDate));
  const named = halves.find((half) => half && next && isSameChart(half.chart, next.chart)) ?? next;
  if (!named || !typedTime) return named;
  const typed = [0, 1, -1]
    .map((days) => moved(named, shifted(named.fields.solarBirthDate, days), { birthTime: typedTime, namedHour: null }))
    .find((birth) => birth && isSameChart(birth.chart, named.chart));
  return typed ?? named;
}

/** The whole minutes on the birthplace's clock in which a birth has this named hour's pillar: "07:38–09:37". */
export function clockSpan({ fields }: BirthPreview, namedHour: number): string {
  const clockTime = (ms: number) => new Date(ms).toISOString().slice(11, 16);
  const [first, last] = namedHourBounds(namedHour).map((hour, isEnd) => {
    // The correction is taken at that hour itself, since the clocks may change during the day.
    const birthTime = clockTime(hour * HOUR_MS - isEnd * MINUTE_MS);
    const dial = schoolTime(calculateChart(birthOf({ ...fields, birthTime })));
    const ahead = Date.parse(`${dial}Z`) - Date.parse(`${fields.solarBirthDate}T${birthTime}Z`);
    return clockTime((Math.ceil((hour * HOUR_MS - ahead) / MINUTE_MS) - isEnd) * MINUTE_MS);
  });
  return `${first}–${last}`;
}
