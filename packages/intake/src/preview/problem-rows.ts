import { BIRTH_FIELDS } from '../people/read-birth';
import { type TableToWrite, writeXlsx } from '../files/write-xlsx';
import type { Pace } from '../pace';
import type { Field, Problem } from '../people/types';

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

const PERSON_FIELDS: Field[] = ['surname', 'name', ...BIRTH_FIELDS];

const personIn = ({ fields }: Problem) => PERSON_FIELDS.map((field) => fields[field]).join('|');

/** The question that a row waits on, or the word at fault if it means the same for anyone. */
export function commonCause({ field, cause, fields }: Problem): string | undefined {
  if (cause.code === 'question') return cause.question;
  const isWord = BY_WORD.includes(field) && fields[field] && !/twoTimes|calendarsDiffer/.test(cause.code);
  return isWord ? `${field}|${fields[field]}` : undefined;
}

function ownCause(problem: Problem): string {
  const { field, cause, fields, row } = problem;
  return [field, cause.code, OF_THE_VISIT.includes(field) || !fields.name ? row : personIn(problem)].join('|');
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
    const key = `${problem.table.worksheet.name}|${isTogether ? common : ownCause(problem)}`;
    const group = shared.get(key) ?? { first: problem, problems: [], onePerson: true };
    group.problems.push(problem);
    group.onePerson &&= personIn(group.first) === personIn(problem);
    shared.set(key, group);
  }
  return [...shared.values()].sort((a, b) => b.problems.length - a.problems.length);
}

/** What a correction may change: the field at fault, and for one person the rest of the name and birth. */
export function correctableFields({ first: { field, fields, cause }, onePerson }: SharedProblem): Field[] {
  if (field === 'other' || cause.code === 'noClient') return [];
  if (!onePerson || !PERSON_FIELDS.includes(field)) return [field];
  return PERSON_FIELDS.filter((each) => each === field || each in fields);
}

/** Import passes over the column of this name, so that the file can be mended and imported as it is. */
const WHY = { ko: '가져오지 못한 이유', en: 'Why it was left out' };

/** The rows that were left out as an .xlsx: their cells as they were, after a column that says why. */
export function writeProblems(
  problems: Problem[],
  language: 'ko' | 'en',
  why: (problem: Problem) => string,
  pace: Pace,
) {
  const tables = [...new Set(problems.map(({ table }) => table))].map((table): TableToWrite => ({
    name: table.worksheet.name || 'Sheet1',
    columns: [{ header: WHY[language], width: 50 }, ...table.columns.map(({ header }) => ({ header, width: 16 }))],
    rows: problems
      .filter((problem) => problem.table === table)
      .map((problem) => [why(problem), ...problem.source.cells]),
  }));
  return writeXlsx(tables, pace);
}
