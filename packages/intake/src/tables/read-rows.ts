import { countCodePoints, toStoredText } from '@saju/records';
import type { Row } from '../files/worksheet';
import { eachPaced, type Pace } from '../pace';
import type {
  Answers,
  Cause,
  Fault,
  Field,
  Fields,
  PlainCause,
  Question,
  ReadOptions,
  Reading,
  Table,
} from '../people/types';

/** Thrown to give up a row. Not an `Error`: a stack for each of 100,000 rows would cost more than reading them. */
class RowFault implements Fault {
  constructor(
    readonly field: Field,
    readonly cause: Cause,
  ) {}
}

export function fail(field: Field, cause: Cause | PlainCause): never {
  throw new RowFault(field, typeof cause === 'string' ? { code: cause } : cause);
}

export const fits = (text: string, limit: number) => text.length <= limit || countCodePoints(text) <= limit;

export const within = (field: Field, text: string, limit: number) =>
  fits(text, limit) ? text : fail(field, { code: 'tooLong', limit });

export interface RowInHand {
  fields: Fields;
  /** The cells that have no field, each as "header: value". */
  others: string[];
  today: string;
  /** The questions that it has asked so far. */
  asked: ReadonlySet<Question>;
  /** A field's text as "header: value", for when it has no other place. */
  labelled(field: Field): string;
  /** The practitioner's answer. Without one the row is a problem. */
  ask<Asked extends Question>(question: Asked, field: Field): NonNullable<Answers[Asked]>;
}

/** Reads each row of a table. One that `fail`s joins the reading's problems, so `read` must store nothing before it can. */
export function readRows(
  table: Table,
  reading: Reading,
  { today, answers = {}, corrections, clean }: ReadOptions & { clean: (text: string) => string },
  pace: Pace,
  read: (row: RowInHand) => void,
): Promise<void> {
  const headers = new Map(table.columns.map(({ field, header }) => [field, header]));

  function inHand(row: Row): RowInHand {
    const fields: Fields = {};
    const others: string[] = [];
    table.columns.forEach(({ field, header }, column) => {
      const text = clean(toStoredText(row.cells[column] ?? ''));
      if (field !== 'other') fields[field] = text;
      else if (text) others.push(`${header}: ${text}`);
    });
    for (const [field, text] of Object.entries(corrections?.get(row) ?? {})) {
      fields[field as Field] = clean(toStoredText(text));
    }
    const asked = new Set<Question>();
    return {
      fields,
      others,
      today,
      asked,
      labelled: (field) => `${headers.get(field)}: ${fields[field]}`,
      ask(question, field) {
        if (!asked.has(question)) reading.questions[question] = (reading.questions[question] ?? 0) + 1;
        asked.add(question);
        return answers[question] ?? fail(field, { code: 'question', question });
      },
    };
  }

  return eachPaced(table.rows, pace, (source) => {
    const row = inHand(source);
    try {
      read(row);
    } catch (error) {
      if (!(error instanceof RowFault)) throw error;
      reading.problems.push({ ...error, row: source.number, source, table, fields: row.fields });
    }
  });
}

/** Adds the lines that a note lacks. */
export function withLines(note: string, lines: string[]): string {
  const lacks = (whole: string, line: string) => !`\n${whole}\n`.includes(`\n${line}\n`);
  return lines.reduce((whole, line) => (!lacks(whole, line) ? whole : whole ? `${whole}\n${line}` : line), note);
}
