import type { Row, Worksheet } from '../files/worksheet';
import { type TableToWrite, writeXlsx } from '../files/write-xlsx';
import type { Pace } from '../pace';
import type { Field, Fields, Problem } from '../people/types';
import { IDENTITY_MEANINGS } from '../tables/meanings';
import { cellOf, correctionKey } from '../tables/read-rows';

/** Rows with one cause, which one correction mends. */
export interface SharedProblem {
  first: Problem;
  problems: Problem[];
  /** They are one person's rows, so any of their name and birth may be corrected, and not only the field at fault. */
  onePerson: boolean;
}

/** The same word in these means the same for anyone. The same impossible date does not. */
const BY_WORD: Field[] = [
  'gender',
  'calendar',
  'isLunar',
  'leap',
  'birthTime',
  'place',
  'visitDate',
  'visitTime',
  'followUp',
  'relation',
];
const OF_THE_VISIT: Field[] = ['visitDate', 'visitTime', 'note', 'other', 'topic', 'clientText'];

const PERSON_FIELDS: Field[] = IDENTITY_MEANINGS;

const personIn = ({ fields }: Problem) => PERSON_FIELDS.map((field) => fields[field]).join('|');

/** The question that a row waits on, or the word at fault if it means the same for anyone. */
export function commonCause({ field, cause, fields }: Problem): string | undefined {
  if (cause.code === 'question') return cause.question;
  const isWord = BY_WORD.includes(field) && fields[field] && !/twoTimes|calendarsDiffer/.test(cause.code);
  return isWord ? `${field}|${fields[field]}` : undefined;
}

function ownCause(problem: Problem): string {
  const { field, cause, fields, row, table } = problem;
  const isOfRow = OF_THE_VISIT.includes(field) || !fields.name;
  const whose = isOfRow ? [table.worksheet.name, table.part, row] : [personIn(problem), fields[field]];
  return [field, cause.code, ...whose].join('|');
}

/**
 * The commonest cause first, without the rows that wait on a question. The common causes that are taken `apart`,
 * questions included, are listed person by person.
 */
export function shareProblems(problems: Problem[], apart: (string | undefined)[] = []): SharedProblem[] {
  const shared = new Map<string, SharedProblem>();
  for (const problem of problems) {
    const common = commonCause(problem);
    const isTogether = common && !apart.includes(common);
    if (isTogether && problem.cause.code === 'question') continue;
    const key = isTogether ? common : ownCause(problem);
    const group = shared.get(key) ?? { first: problem, problems: [], onePerson: true };
    group.problems.push(problem);
    group.onePerson &&= personIn(group.first) === personIn(problem);
    shared.set(key, group);
  }
  return [...shared.values()].sort((a, b) => b.problems.length - a.problems.length);
}

/** What a correction may change: the field at fault, and for one person the rest of the name and birth. */
export function correctableFields({ first: { field, fields, cause }, onePerson }: SharedProblem): Field[] {
  if (field === 'other' || cause.code === 'noClient' || cause.code === 'whichClient') return [];
  if (!onePerson || !PERSON_FIELDS.includes(field)) return [field];
  return PERSON_FIELDS.filter((each) => each === field || each in fields);
}

/** The corrections, with these fields given to each of the rows. */
export function withCorrection(corrections: ReadonlyMap<Row, Fields>, problems: Problem[], fields: Fields) {
  const next = new Map(corrections);
  for (const { source, table } of problems) {
    const own = Object.entries(fields).map(([field, text]) => [correctionKey(table, field), text]);
    next.set(source, { ...next.get(source), ...Object.fromEntries(own) });
  }
  return next;
}

/** Apart from the rows above it, a row that continues them must say whose it is. */
const cellsOf = ({ source, table, fields }: Problem) =>
  table.columns.map(({ field, passedOver = field }, at) => cellOf(source, passedOver, at) || (fields[field] ?? ''));

/** Import passes over the column of this name, so that the file can be mended and imported as it is. */
const WHY = { ko: '가져오지 못한 이유', en: 'Why it was left out' };

/** The rows that were left out as an .xlsx: their cells as they were, after a column that says why. */
export function writeProblems(
  problems: Problem[],
  language: 'ko' | 'en',
  why: (problem: Problem) => string,
  pace: Pace,
) {
  const tables = new Map<Worksheet, TableToWrite & { rows: string[][] }>();
  const written = new Map<Row, string[]>();
  for (const problem of problems) {
    const { worksheet, columns } = problem.table;
    const table = tables.get(worksheet) ?? {
      name: worksheet.name || 'Sheet1',
      columns: [{ header: WHY[language], width: 50 }, ...columns.map(({ header }) => ({ header, width: 16 }))],
      rows: [],
    };
    tables.set(worksheet, table);
    // Both of a row's people may have a fault.
    const cells = written.get(problem.source) ?? ['', ...cellsOf(problem)];
    cells[0] = `${cells[0]} ${why(problem)}`.trim();
    if (!written.has(problem.source)) table.rows.push(cells);
    written.set(problem.source, cells);
  }
  return writeXlsx([...tables.values()], pace);
}
