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
import { isOwnNotes } from './headers';
import { isShared } from './meanings';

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

/** Nothing if the work `fail`s: for a cell that must keep no row out. */
export function unlessFaulty<Value>(work: () => Value): Value | undefined {
  try {
    return work();
  } catch (error) {
    if (error instanceof RowFault) return undefined;
    throw error;
  }
}

export const fits = (text: string, limit: number) => text.length <= limit || countCodePoints(text) <= limit;

export const within = (field: Field, text: string, limit: number) =>
  fits(text, limit) ? text : fail(field, { code: 'tooLong', limit });

export interface RowInHand {
  source: Row;
  fields: Fields;
  /** The cells that have no field, each as "header: value". */
  others: string[];
  /** The same, for those that go with the visit. */
  details: string[];
  today: string;
  /** The questions that it has asked so far. */
  asked: ReadonlySet<Question>;
  /** A field's text as "header: value", for when it has no other place. */
  labelled(field: Field): string;
  /** The practitioner's answer. Without one the row is a problem. */
  ask<Asked extends Question>(question: Asked, field: Field): NonNullable<Answers[Asked]>;
  /** Does work on this row. If that `fail`s, the row joins the reading's problems. */
  attempt(work: (row: RowInHand) => void): void;
}

/** Where a correction of a row's second person or visit is kept, beside the first's. */
export const correctionKey = ({ part }: Table, field: string) => (part ? `${field}@${part}` : field);

/** For a date that is no birth, the year that a spreadsheet added and does not show is the right one. */
export const cellOf = ({ cells, wholeDates }: Row, field: Field | undefined, at: number) =>
  ((field === 'visitDate' || field === 'followUp') && wholeDates?.[at]) || (cells[at] ?? '');

/** A line of the standing note that begins so may be a life event. */
const DATED = /^[-*•·'’\s]*\d\d(\d\d([년./\s-]|$)|년)/;

/** "header: value". Dated lines stay life events if they are from the practitioner's notes, and are labelled if not. */
function lineOf(header = '', text = ''): string {
  const label = DATED.test(header) ? `[${header}]` : header;
  const [first = '', ...more] = text.split('\n');
  if (![first, ...more].some((line) => DATED.test(line))) return `${label}: ${text}`;
  if (isOwnNotes(header)) return `${label}:${DATED.test(first) ? '\n' : ' '}${text}`;
  return [`${label}: ${first}`, ...more.map((line) => (DATED.test(line) ? `${label}: ${line}` : line))].join('\n');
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
    const details: string[] = [];
    table.columns.forEach(({ field, header }, column) => {
      if (field === 'skip') return;
      const text = clean(toStoredText(cellOf(row, field, column)));
      if (!isShared(field)) fields[field] = text;
      else if (text) (field === 'other' ? others : details).push(lineOf(header, text));
    });
    for (const [key, text] of Object.entries(corrections?.get(row) ?? {})) {
      const field = key.replace(/@.*/, '') as Field;
      if (key === correctionKey(table, field)) fields[field] = clean(toStoredText(text));
    }
    const asked = new Set<Question>();
    const hand: RowInHand = {
      source: row,
      fields,
      others,
      details,
      today,
      asked,
      labelled: (field) => lineOf(headers.get(field), fields[field]),
      ask(question, field) {
        if (!asked.has(question)) reading.questions[question] = (reading.questions[question] ?? 0) + 1;
        asked.add(question);
        return answers[question] ?? fail(field, { code: 'question', question });
      },
      attempt(work) {
        try {
          work(hand);
        } catch (error) {
          if (!(error instanceof RowFault)) throw error;
          reading.problems.push({ ...error, row: row.number, source: row, table, fields });
        }
      },
    };
    return hand;
  }

  return eachPaced(table.rows, pace, (source) => inHand(source).attempt(read));
}

/** Adds the lines that a note lacks. */
export function withLines(note: string, lines: string[]): string {
  const lacks = (whole: string, line: string) => !`\n${whole}\n`.includes(`\n${line}\n`);
  return lines.reduce((whole, line) => (!lacks(whole, line) ? whole : whole ? `${whole}\n${line}` : line), note);
}

/** Those of these fields that hold something, each as "header: value". */
export const linesOf = (row: RowInHand, fields: Field[]) =>
  fields.filter((field) => row.fields[field]).map(row.labelled);
