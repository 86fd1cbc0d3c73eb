// Why a file or a row cannot be read, in words.
import { type Field, FILE_LIMITS, type FileRefusal, type Meaning, type Problem, type Table } from '@saju/intake';
import { firstWords, withCommas } from '../format';
import { dayProblemText } from '../forms/birth-entry';
import type { Words } from '../i18n';

export function refusalText({ transfer: { refusals } }: Words, { code, row = 0 }: FileRefusal): string {
  const text = refusals[code];
  const limits: Partial<Record<string, number>> = FILE_LIMITS;
  return typeof text === 'string' ? text : text(withCommas(limits[code] ?? row));
}

/** The field's header in the file, or our name for it where the file has no such column. */
export function fieldName(t: Words, { table }: Problem, field: Field): string {
  const header = field === 'other' ? undefined : table.columns.find((column) => column.field === field)?.header;
  return header && header.length > 1 ? firstWords(header, 30) : (t.transfer.meanings[field as Meaning] ?? field);
}

export function causeText(t: Words, problem: Problem): string {
  const { cause, field } = problem;
  switch (cause.code) {
    case 'question':
      return t.transfer.questions[cause.question];
    case 'date':
      return dayProblemText(t, cause.date);
    case 'time':
      return t.entry.timeProblems[cause.time];
    case 'tooLong':
      return t.transfer.tooLong(fieldName(t, problem, field), withCommas(cause.limit));
    default:
      return t.transfer.causes[cause.code](fieldName(t, problem, field));
  }
}

const LISTED = 8;

const nameOf = ({ worksheet }: Table) => firstWords(worksheet.name, 31);

export const worksheetNames = (tables: Table[]) => tables.map(nameOf).join(', ');

export function rowList(t: Words, problems: Problem[]): string {
  const spansWorksheets = problems.some(({ table }) => table.worksheet !== problems[0]?.table.worksheet);
  const rows = problems
    .slice(0, LISTED)
    .map(({ row, table }) => (spansWorksheets ? `${nameOf(table)} ` : '') + t.transfer.row(row));
  return rows.join(', ') + (problems.length > LISTED ? ' …' : '');
}
