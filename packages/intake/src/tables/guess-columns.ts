// What each column holds, by its header and its values.
import { columnLetter, type Row } from '../files/worksheet';
import type { Table } from '../people/types';
import { parseBirthTime, parseCalendar } from '../typed';
import { isDate, isDayHalf, isPhone, oneLine, parseGender, parseLeap, parseLunarMark, parseYes } from './cell-values';
import { readHeader } from './headers';
import { BIRTH_MEANINGS, DATE_MEANINGS, isOfVisit, isShared, type Meaning } from './meanings';
import { type NamedColumn, partsOf } from './parts';

const SAMPLES = 40;
/** Longer cells are notes, and say nothing of their column. */
const LONGEST_WORD = 12;

interface Column extends NamedColumn {
  part: number;
  ofVisit: boolean;
  /** The first values. */
  samples: string[];
  /** Each short value that is not a number, from every row. */
  words: Set<string>;
  meaning?: Meaning;
}

function isTime(text: string): boolean {
  const { value, problem } = parseBirthTime(text);
  return /[:시時]/.test(text) && (!!value || problem === 'whichRatHour');
}

/** Nobody books an appointment for 인시 or 모름. */
function isOnlySaidOfBirths(word: string): boolean {
  const { value, problem } = parseBirthTime(word, { hourColumn: true });
  return problem === 'whichRatHour' || (value?.birthTime === null && !/^(-+|x|n\/?a|없음)$/i.test(word));
}

const isDateOrDigits = (text: string) => isDate(text) || /^\d{5}$/.test(text);

/** What most of a column's values must be, for the meanings whose headers mislead. */
const MUST_BE: Partial<Record<Meaning, (text: string) => boolean>> = {
  surname: (text) => !parseGender(text),
  calendar: (text) => !parseGender(text),
  solarDate: isDateOrDigits,
  lunarDate: isDateOrDigits,
  isLunar: (text) => parseLunarMark(text) !== undefined,
  birthDate: (text) => !/^\d\d?일?$/.test(text),
  year: (text) => /^'?\d{1,4} ?[년年]?생?( ?\(.*\))?$/.test(text),
  day: (text) => /^\d\d? ?[일日]?생?$/.test(text),
  visitTime: (text) => !/^\d+ ?(분|시간|min)/.test(text),
};

/** Tried in this order, on columns whose header means nothing. */
const BY_VALUES: [Meaning, (text: string) => boolean][] = [
  ['gender', (text) => !!parseGender(text)],
  ['leap', (text) => !!parseLeap(text) && !parseYes(text)],
  ['calendar', (text) => !!parseCalendar(text) && text !== '-'],
  ['dayHalf', isDayHalf],
  ['phone', isPhone],
  // No birth is known to the second, and every timestamp is.
  ['birthDate', (text) => isDate(text) && !/:\d\d:(?!00)/.test(text)],
  ['birthTime', isTime],
  ['name', (text) => /^([가-힣]{2,4}|[A-Za-z]+( [A-Za-z-]+)+)$/.test(text)],
];

/** A date or time under one of these words is of the practice's business, and no birth. */
const BUSINESS =
  /상담|예약|방문|이용|접수|신청|등록|가입|작성|제출|응답|수정|입금|결제|취소|희망|시작|종료|완료|스탬프|stamp|creat|updat|submi|visit|book|start|appoint|regist/i;
const OF_BIRTH = /생|태어|生|birth|born|tob/i;

/** An empty column has no share, and its header stands. */
const share = ({ samples }: Column, test: (text: string) => boolean) => samples.filter(test).length / samples.length;

function valuesAllow(column: Column, meaning: Meaning): boolean {
  const words = [...column.words];
  // Under 음력, a dash means lunar beside a plus, and no beside a tick. Alone it may be either.
  if (meaning === 'isLunar' && words.some((word) => parseCalendar(word)?.calendar === 'solar')) return false;
  if (meaning === 'isLunar' && words.includes('-') && !words.some(parseLunarMark)) return false;
  return !(share(column, MUST_BE[meaning] ?? (() => true)) < 0.5);
}

/** Gives meanings to the columns of one person and one visit. */
function guessPart(columns: Column[], all: Column[]): void {
  const has = (meaning: Meaning) => columns.some((column) => column.meaning === meaning);
  const named = columns.flatMap((column) => column.matches.map((match) => ({ ...match, column })));
  const isVisitDate = (at: number) => all[at]?.matches[0]?.meaning === 'visitDate';
  const isBirthColumn = (at: number) => BIRTH_MEANINGS.some((meaning) => meaning === all[at]?.matches[0]?.meaning);
  const besideVisit = ({ at, text, ofVisit }: Column) =>
    !OF_BIRTH.test(text) && (ofVisit || isVisitDate(at - 1) || (isVisitDate(at + 1) && !isBirthColumn(at - 1)));

  const doubtful: Column[] = [];
  for (const { meaning, column } of named.sort((a, b) => a.rank - b.rank)) {
    if (meaning === 'birthTime' && besideVisit(column)) doubtful.push(column);
    else if (!column.meaning && (!has(meaning) || isShared(meaning)) && valuesAllow(column, meaning)) {
      column.meaning = meaning;
    }
  }
  for (const [meaning, test] of BY_VALUES) {
    const hasDate = DATE_MEANINGS.some(has);
    // Beside a client's number and no birth, short words are of a visit.
    const isNumbered = meaning === 'name' && has('clientNumber') && !hasDate;
    if (has(meaning) || isNumbered || (meaning === 'birthDate' && hasDate)) continue;
    const isFree = (column: Column) =>
      !column.meaning &&
      !column.ofVisit &&
      !doubtful.includes(column) &&
      (!/^birth/.test(meaning) || OF_BIRTH.test(column.text) || !BUSINESS.test(column.text));
    const fitting = columns.filter((each) => isFree(each) && share(each, test) >= 0.8);
    const column = (meaning !== 'name' && fitting.find(({ text }) => OF_BIRTH.test(text))) || fitting[0];
    if (column && meaning === 'birthTime' && besideVisit(column)) doubtful.push(column);
    else if (column) column.meaning = meaning;
  }
  for (const column of doubtful) {
    const mayBeBirth = !column.ofVisit && !has('birthTime') && !has('eitherTime') && DATE_MEANINGS.some(has);
    if (mayBeBirth && [...column.words].some(isOnlySaidOfBirths)) column.meaning = 'birthTime';
    else if (mayBeBirth) column.meaning = has('visitTime') ? 'birthTime' : 'eitherTime';
    else if (!has('visitTime')) column.meaning = 'visitTime';
  }
}

/** Columns without a header are named by their letters. With `birthsElsewhere`, these rows may be visits alone. */
export function guessColumns(headers: string[], rows: Row[], birthsElsewhere: boolean): Table<Meaning>['columns'] {
  const width = rows.reduce((widest, { cells }) => Math.max(widest, cells.length), headers.length);
  const named = Array.from({ length: width }, (_, at) => ({
    at,
    text: headers[at] ?? '',
    ...readHeader(headers[at] ?? ''),
  }));
  const columns = partsOf(named).map((part, at): Column => ({ ...named[at]!, ...part, samples: [], words: new Set() }));
  for (const { cells } of rows) {
    cells.forEach((cell, at) => {
      const { samples, words } = columns[at]!;
      if (samples.length < SAMPLES && cell.trim()) samples.push(oneLine(cell));
      if (cell && cell.length <= LONGEST_WORD && !/\d\d/.test(cell)) words.add(cell.trim());
    });
  }

  // A list's only date, under "날짜", is the birth's.
  const means = (meanings: Meaning[]) => (column: Column) =>
    column.matches.some(({ meaning }) => meanings.includes(meaning) && valuesAllow(column, meaning));
  const only = columns.find(({ text }) => /^(날짜|일자|일시|date)$/i.test(text));
  const hasBirth = columns.some((column) => means(DATE_MEANINGS)(column) || /^생/.test(column.text));
  if (only && !hasBirth && (!birthsElsewhere || columns.some(means(['calendar'])))) {
    Object.assign(only, { matches: readHeader('born').matches, ofVisit: false });
  }
  for (const part of new Set(columns.map((column) => column.part))) {
    const own = columns.filter((column) => column.part === part);
    if (part >= 0) guessPart(own, columns);
  }

  return columns.map(({ at, text, label, matches, meaning, part, ofVisit, samples }) => {
    const isRepeated = !!label || columns.some((other) => other.at !== at && other.text === text);
    const isDetail = ofVisit && part >= 0 && (isRepeated || !isOfVisit(matches[0]?.meaning ?? ''));
    return {
      header: text || columnLetter(at),
      field: meaning ?? (isDetail ? 'visitDetail' : 'other'),
      part: meaning || isDetail || (isRepeated && !ofVisit) ? Math.max(part, 0) : 0,
      sample: samples[0] ?? '',
    };
  });
}
