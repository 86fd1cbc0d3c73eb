import { type TableToWrite, writeXlsx } from './files/write-xlsx';
import type { Pace } from './pace';
import type { Field, Problem } from './reading';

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

const PERSON_FIELDS: Field[] = [
  'surname',
  'name',
  'gender',
  'calendar',
  'isLunar',
  'leap',
  'birthDate',
  'solarDate',
  'lunarDate',
  'year',
  'month',
  'day',
  'dayHalf',
  'birthTime',
  'minute',
];

const personIn = ({ fields }: Problem) => PERSON_FIELDS.map((field) => fields[field]).join('|');

function causeKey(problem: Problem): string {
  const { field, cause, fields, table, row } = problem;
  const isWord = BY_WORD.includes(field) && fields[field] && !/twoTimes|calendarsDiffer/.test(cause.code);
  const isAlone = OF_THE_VISIT.includes(field) || !fields.name;
  return [table.worksheet.name, field, cause.code, isWord ? fields[field] : isAlone ? row : personIn(problem)].join(
    '|',
  );
}

/** The commonest cause first. Rows that wait for the answer to a question are not among them. */
export function shareProblems(problems: Problem[]): SharedProblem[] {
  const shared = new Map<string, SharedProblem>();
  for (const problem of problems) {
    if (problem.cause.code === 'question') continue;
    const key = causeKey(problem);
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
