// A life event is a line of the standing note that begins with a year: `2019 결혼`, `19년 3월 이직`, `2021.5 수술`.
import { type Chart, LAST_YEAR, type Luck, type LuckCycle, sajuMonthAt, solarTerms } from '@saju/engine';

export interface LifeEvent {
  /** The saju year that it stands under: the year before, for a date before 입춘. */
  year: number;
  /** `2019`, `2019-03` or `2019-03-05`, as far as the line says. */
  date: string;
  /** The whole line, as it was written. */
  line: string;
}

const [MONTH, DAY] = ['(1[0-2]|0?[1-9])', '(3[01]|[12]\\d|0?[1-9])'];
/** Each captures the year, and what it has of month and day. A list's bullet may stand before it. */
const DATES = [
  `['’]?(\\d{4}|\\d\\d(?=년))(?:년도?\\s*|\\s+)${MONTH}\\s?월(?:\\s*${DAY}\\s?일)?`,
  `(\\d{4})[./-]\\s?${MONTH}(?!\\d)(?:[./-]\\s?${DAY}(?!\\d))?`,
  '(\\d{4})(?:년|\\s+(?!\\s|만\\s?원))',
].map((date) => new RegExp(`^(?:[-*•·]\\s*)?${date}`));

const LONGEST_LIFE = 120;
/** Two digits mean this century up to so many years from now, and the last one beyond that. */
const YEARS_AHEAD = 5;

function wholeYear(digits: string, now: number) {
  if (digits.length === 4) return Number(digits);
  const latest = new Date(now).getUTCFullYear() + YEARS_AHEAD;
  return latest - ((latest - Number(digits)) % 100);
}

/** A year alone, February without a day, and the day of 입춘 itself all count as the new year's. */
function isBeforeSpring(year: number, date: string) {
  if (date.length === 4) return false;
  return date < solarTerms(year)[2]!.clock.date.slice(0, date.length);
}

export function readEvent(written: string, birth: Chart, now: number): LifeEvent | undefined {
  const line = written.trim();
  // Full-width digits and spaces count as plain ones.
  const start = line.slice(0, 40).normalize('NFKC');
  const [said = '', digits, month, day] = DATES.map((pattern) => pattern.exec(start)).find(Boolean) ?? [];
  // "1990년생 남편" says who somebody is.
  if (!digits || (/\S$/.test(said) && start[said.length] === '생')) return undefined;
  const year = wholeYear(digits, now);
  const finer = [month, day].flatMap((part) => part?.padStart(2, '0') ?? []);
  const date = [year, ...finer].join('-');
  // One born in January has a first year that began before the calendar's.
  const born = finer.length > 0 ? birth.date.slice(0, date.length) : String(sajuMonthAt(birth.instantUtc).sajuYear);
  if (year < 1000 || date < born || year > Math.min(parseInt(born) + LONGEST_LIFE, LAST_YEAR)) return undefined;
  return { year: isBeforeSpring(year, date) ? year - 1 : year, date, line };
}

/** The events in a standing note, the earliest first. */
export const eventsIn = (note: string, birth: Chart, now: number): LifeEvent[] =>
  note
    .split(/[\r\n]+/)
    .flatMap((line) => readEvent(line, birth, now) ?? [])
    .sort((a, b) => a.year - b.year || Number(a.date > b.date) - Number(a.date < b.date));

/** What was typed under a chosen year, as an event. A year of its own wins. Undefined for a date before the birth. */
export function typedEvent(typed: string, year: number, birth: Chart, now: number) {
  const text = typed.trim().replace(/\s+/g, ' ');
  return readEvent(text, birth, now) ?? readEvent(`${year} ${text}`, birth, now);
}

/** The cycle that was running, as far as the event's date tells. None before the first. */
export const cycleOfEvent = ({ cycles }: Luck, { date }: LifeEvent): LuckCycle | undefined =>
  cycles.filter(({ startDate }) => startDate.slice(0, date.length) <= date).pop();
