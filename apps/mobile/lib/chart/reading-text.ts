// A reading is plain text, in which a line may be a `[heading]` or begin a month: `2월 壬寅 (2/4~3/5): `.
import { BRANCH_HANJA, type Pillar, pillarHanja, STEM_HANJA, yearMonths } from '@saju/engine';
import { type Words, wordsIn } from '../i18n';

const DAY_MS = 86_400_000;

/** The solar month in which a month begins: 0 is January. */
const solarMonthOf = ({ branch }: Pillar) => (branch + 11) % 12;

export const monthName = (t: Words, pillar: Pillar) => t.luck.solarMonths[solarMonthOf(pillar)] ?? '';

function monthAndDay(date: string, daysOn = 0) {
  const day = new Date(Date.parse(date) + daysOn * DAY_MS);
  return `${day.getUTCMonth() + 1}/${day.getUTCDate()}`;
}

/** A line for each month of a saju year, to write after. Each runs from its term to the eve of the next. */
export function monthLines(t: Words, sajuYear: number): string[] {
  const months = [...yearMonths(sajuYear, 0), ...yearMonths(sajuYear + 1, 0)];
  return months.slice(0, 12).map(({ pillar, term }, index) => {
    const next = months[index + 1]?.term;
    const dates = term && next ? ` (${monthAndDay(term.clock.date)}~${monthAndDay(next.clock.date, -1)})` : '';
    return `${monthName(t, pillar)} ${pillarHanja(pillar)}${dates}: `;
  });
}

export interface MonthLine {
  /** As typed: "2월", "Feb", "2028년 1월". */
  label: string;
  pillar: Pillar;
  /** 0 for the 寅 month. */
  monthIndex: number;
  /** As typed, without the brackets. Empty if they were taken out. */
  dates: string;
  /** What is written after it on the line. */
  text: string;
}

const LABEL = /(?:\d{4}년? *)?(?:(\d\d?) ?월|(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\.?(?: \d{4})?)/;
const DATES = /[(（]([^()（）]*\d[/.월][^()（）]*)[)）]/;
const MONTH = new RegExp(
  `^[\\s•·*-]*(${LABEL.source})\\s*(\\S)(\\S)[월月]?(?:\\s*${DATES.source})?(\\s*[:：]|\\s+[-–—](?!\\S))?(.*)$`,
  'i',
);

function pillarOf(stem: string, branch: string, stems: readonly string[], branches: readonly string[]) {
  const pillar = { stem: stems.indexOf(stem), branch: branches.indexOf(branch) };
  return pillar.stem < 0 || pillar.branch < 0 ? undefined : pillar;
}

/** The month that a line begins, in either language. Its dates or its colon may be gone, but never its pillar. */
export function monthOfLine(line: string): MonthLine | undefined {
  const [, label, number, stem = '', branch = '', dates = '', colon, rest = ''] = MONTH.exec(line) ?? [];
  // "2월 壬寅월에는…" and "2월 壬寅 (2/4~3/5)에는…" are sentences.
  if (!label || (!colon && /^\S/.test(rest))) return undefined;
  const { stems, branches } = wordsIn('ko').vocabulary;
  // In Hangul a pillar may be an everyday word (임신, 갑자), so it must be set off, and be that month's.
  const spelt = colon || dates ? pillarOf(stem, branch, stems, branches) : undefined;
  const pillar =
    spelt && solarMonthOf(spelt) + 1 === Number(number)
      ? spelt
      : pillarOf(stem, branch, [...STEM_HANJA], [...BRANCH_HANJA]);
  return pillar && { label, pillar, monthIndex: (pillar.branch + 10) % 12, dates: dates.trim(), text: rest.trim() };
}

/** The words of a line that is wholly in square brackets. */
export const headingOfLine = (line: string) => /^[[［]([^[\]［］]*)[\]］]$/.exec(line.trim())?.[1]?.trim() || undefined;

export const LINE_BREAK = /\r\n|[\n\r\v\f\u2028\u2029]/;

/** A month's `text` here holds its further lines too. */
export type ReadingPart = { kind: 'heading' | 'text'; text: string } | ({ kind: 'month' } & MonthLine);

/** A month runs to the next month, heading or blank line. Other lines stay together as typed, blank ones too. */
export function readingParts(reading: string): ReadingPart[] {
  const parts: ReadingPart[] = [];
  for (const line of reading.split(LINE_BREAK)) {
    const [month, heading, last] = [monthOfLine(line), headingOfLine(line), parts.at(-1)];
    if (month) parts.push({ kind: 'month', ...month });
    else if (heading) parts.push({ kind: 'heading', text: heading });
    else if (last?.kind === 'month' && line.trim()) last.text += last.text ? `\n${line}` : line;
    else if (last?.kind === 'text') last.text += `\n${line}`;
    else parts.push({ kind: 'text', text: line });
  }
  return parts;
}

/** The month in whose lines the caret stands. */
export function monthAt(reading: string, caret: number): MonthLine | undefined {
  const end = reading.indexOf('\n', caret);
  const last = readingParts(end < 0 ? reading : reading.slice(0, end)).at(-1);
  return last?.kind === 'month' ? last : undefined;
}
