// Finds the header under titles and empty rows, and guesses what each column holds.
import { toStoredText } from '@saju/records';
import { columnLetter, type Row, type Worksheet } from '../files/worksheet';
import type { Table } from '../people/types';
import { dateReadings, parseBirthTime, parseCalendar, splitCell } from '../typed';
import { headerMeanings } from './headers';
import { isShared, type Meaning } from './meanings';
import { isDayHalf, isPhone, parseGender, parseLeap, parseYes } from './cell-values';

const HEADER_WITHIN = 50;
const SAMPLES = 40;

function isDate(text: string): boolean {
  const cell = splitCell(text).value;
  return !!cell && dateReadings(cell.date).problem !== 'format' && /\d/.test(cell.date);
}

function isTime(text: string): boolean {
  const { value, problem } = parseBirthTime(text);
  return /[:시時]/.test(text) && (!!value || problem === 'whichRatHour');
}

const isDateOrDigits = (text: string) => isDate(text) || /^\d{5}$/.test(text);

/** What most of a column's values must be, for the meanings whose headers mislead. */
const MUST_BE: Partial<Record<Meaning, (text: string) => boolean>> = {
  surname: (text) => !parseGender(text),
  calendar: (text) => !parseGender(text),
  solarDate: isDateOrDigits,
  lunarDate: isDateOrDigits,
  isLunar: (text) => !parseCalendar(text) && parseYes(text) !== undefined,
  birthDate: (text) => !/^\d\d?일?$/.test(text),
  year: (text) => /^'?\d{1,4} ?[년年]?생?( ?\(.*\))?$/.test(text),
  day: (text) => /^\d\d? ?[일日]?생?$/.test(text),
};

/** Tried in this order, on columns whose header means nothing. */
const BY_VALUES: [Meaning, (text: string) => boolean][] = [
  ['gender', (text) => !!parseGender(text)],
  ['leap', (text) => !!parseLeap(text) && !parseYes(text)],
  ['calendar', (text) => !!parseCalendar(text) && text !== '-'],
  ['dayHalf', isDayHalf],
  ['phone', isPhone],
  ['birthDate', isDate],
  ['birthTime', isTime],
  ['name', (text) => /^([가-힣]{2,4}|[A-Za-z]+( [A-Za-z-]+)+)$/.test(text)],
];

const DATES: Meaning[] = ['birthDate', 'solarDate', 'lunarDate', 'day'];

function guessMeanings(headers: string[], values: string[][]): Meaning[] {
  const meanings = headers.map((): Meaning | undefined => undefined);
  const has = (meaning: Meaning) => meanings.includes(meaning);
  const share = (column: number, test: (text: string) => boolean) =>
    values[column]!.filter(test).length / values[column]!.length;

  const named = headers.flatMap((header, column) => headerMeanings(header).map((match) => ({ ...match, column })));
  for (const { meaning, column } of named.sort((a, b) => a.rank - b.rank)) {
    const test = MUST_BE[meaning];
    // An empty column has no share, and its header stands.
    if (meanings[column] || (has(meaning) && !isShared(meaning)) || (test && share(column, test) < 0.5)) continue;
    const followsVisit = headerMeanings(headers[column - 1] ?? '')[0]?.meaning === 'visitDate';
    const isVisitTime = meaning === 'birthTime' && followsVisit && !/생|태어|birth/i.test(headers[column]!);
    meanings[column] = isVisitTime && DATES.some(has) ? 'visitTime' : meaning;
  }
  // A list's only date, under "날짜", is the birth's.
  const only = meanings.indexOf('visitDate');
  if (!DATES.some(has) && /^(날짜|일자|일시|date)$/i.test(headers[only] ?? '')) meanings[only] = 'birthDate';

  for (const [meaning, test] of BY_VALUES) {
    if (has(meaning) || (meaning === 'birthDate' && DATES.some(has))) continue;
    // Times under a header that we do not know are as likely those of appointments.
    const free = (column: number) =>
      !meanings[column] && !(meaning === 'birthTime' && /상담|예약|방문/.test(headers[column]!));
    const column = headers.findIndex((_, at) => free(at) && share(at, test) >= 0.8);
    if (column >= 0) meanings[column] = meaning;
  }
  return meanings.map((meaning) => meaning ?? 'other');
}

const oneLine = (text = '') => toStoredText(text).replace(/\s+/g, ' ').trim();

/** The row that names most columns. Where a header takes two rows, the lower one's gaps are filled from above. */
function findHeader(rows: Row[]): { index: number; headers: string[] } {
  let best = { index: -1, headers: [] as string[], score: 1 };
  rows.slice(0, HEADER_WITHIN).forEach(({ cells }, index) => {
    const count = (texts: string[]) => new Set(texts.flatMap((text) => headerMeanings(text)[0]?.meaning ?? [])).size;
    if (count(cells) === 0 || cells.some(isDate)) return;
    const above = rows[index - 1]?.cells ?? [];
    const isHeaderAbove = count(above) > 1;
    const headers = Array.from(
      { length: Math.max(cells.length, isHeaderAbove ? above.length : 0) },
      (_, column) => oneLine(cells[column]) || (isHeaderAbove ? oneLine(above[column]) : ''),
    );
    if (count(headers) > best.score) best = { index, headers, score: count(headers) };
  });
  if (best.index >= 0) return best;
  // Names that we do not know stand just above the first date.
  const index = rows.slice(0, HEADER_WITHIN).findIndex(({ cells }) => cells.some(isDate)) - 1;
  const cells = rows[index]?.cells ?? [];
  return cells.length > 2 && !cells.some(parseGender) ? { index, headers: cells.map(oneLine) } : best;
}

/** A worksheet's table. Columns without a header are named by their letters. */
export function findTable(worksheet: Worksheet): Table<Meaning> {
  const { index, headers: given } = findHeader(worksheet.rows);
  const header = worksheet.rows[index]?.cells;
  // A list made for printing repeats its header.
  const rows = worksheet.rows.slice(index + 1).filter(({ cells }) => !header?.every((cell, at) => cell === cells[at]));
  const width = rows.reduce((widest, { cells }) => Math.max(widest, cells.length), given.length);
  const headers = Array.from({ length: width }, (_, column) => given[column] ?? '');
  const values = headers.map((): string[] => []);
  for (const { cells } of rows) {
    cells.forEach(
      (cell, column) => values[column]!.length < SAMPLES && cell.trim() && values[column]!.push(oneLine(cell)),
    );
  }
  const columns = guessMeanings(headers, values).map((field, column) => ({
    header: headers[column] || columnLetter(column),
    field,
    sample: values[column]![0] ?? '',
  }));
  return { worksheet, columns, rows };
}

/** What every client needs, and no column gives. */
export function lackingMeanings({ columns }: Table<Meaning>): Meaning[] {
  const needed: Meaning[][] = [['name'], ['gender'], DATES];
  return needed.filter((any) => !columns.some(({ field }) => any.includes(field))).map(([meaning]) => meaning!);
}

/** The table most like a list of clients: with a name, a gender and a birth, and then the longest. */
export function likeliestTable(tables: Table<Meaning>[]): number {
  const scores = tables.map((table) =>
    table.rows.length > 0 ? table.rows.length / 1e6 - lackingMeanings(table).length : -Infinity,
  );
  return scores.indexOf(Math.max(...scores));
}

/** Gives a column a meaning, taking it from the column that had it. */
export function withMeaning(table: Table<Meaning>, at: number, meaning: Meaning): Table<Meaning> {
  const columns = table.columns.map((column, index) => {
    if (index === at) return { ...column, field: meaning };
    return column.field === meaning && !isShared(meaning) ? { ...column, field: 'other' as const } : column;
  });
  return { ...table, columns };
}
