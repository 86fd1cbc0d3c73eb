// What a spreadsheet is read into, before anything is stored.
import type { Pillar } from '@saju/engine';
import type { Client, Group, GroupMember, Phrase, Session } from '@saju/records';
import type { Settings } from '../backup/settings';
import type { Row, Worksheet } from '../files/worksheet';
import type { Meaning } from '../tables/meanings';
import type { Calendar, DayProblem, TimeProblem } from '../typed';

/** The columns that only an export has. */
export type BackupField =
  | 'longitude'
  | 'timeZone'
  | 'placeId'
  | 'repeatedHour'
  | 'school'
  | 'termChoice'
  | 'pillars'
  | 'clientText'
  | 'followUpDone'
  | 'conflictCopy'
  | 'noteContinued'
  | 'clientTextContinued'
  | 'groupName'
  | 'relation'
  | 'joinedAt'
  | 'createdAt'
  | 'clientId'
  | 'sessionId'
  | 'groupId'
  | 'mergedInto'
  | 'clientTitle'
  | 'readForYear'
  | 'aboutClientIds'
  | 'phraseName'
  | 'phraseId'
  | 'displayName'
  | 'contactLine'
  | 'sortPref';

export type Field = Meaning | BackupField;
export type Fields = Partial<Record<Field, string>>;

/** The rows under a header, with each column's meaning. */
export interface Table<Column extends Field = Field> {
  worksheet: Worksheet;
  columns: {
    header: string;
    field: Column;
    sample: string;
    /** Which of a row's people or visits it is of, counted from 0. */
    part?: number;
    /** Its meaning, while another part is read and it is skipped. */
    passedOver?: Column;
  }[];
  /** The one person or visit of each row that is being read. */
  part?: number;
  rows: Row[];
}

/** What the file leaves open, settled once for all its rows. */
export interface Answers {
  calendar?: Calendar;
  /** For 시간 beside 상담일, holding clock times alone. */
  timeColumn?: 'birthTime' | 'visitTime';
  /** For 자시 alone: the named hour that opens the date or closes it, or no time at all. */
  ratHour?: 0 | 12 | 'unknown';
  /** For 03/04/1990. */
  dateOrder?: 'dayFirst' | 'monthFirst';
}
export type Question = keyof Answers;

export interface ReadOptions {
  /** `YYYY-MM-DD` */
  today: string;
  answers?: Answers;
  /** Text that the practitioner gave in place of a row's own. */
  corrections?: ReadonlyMap<Row, Fields>;
}

export type PlainCause =
  | 'missing'
  | 'unreadable'
  | 'future'
  | 'twoTimes'
  | 'calendarsDiffer'
  | 'hourOrMinutes'
  | 'serialOrDigits'
  | 'unknownPlace'
  | 'whichPlace'
  | 'noYear'
  | 'whichClient'
  | 'noClient';

export type Cause =
  | { code: PlainCause }
  | { code: 'question'; question: Question }
  | { code: 'date'; date: DayProblem }
  | { code: 'time'; time: TimeProblem }
  | { code: 'tooLong'; limit: number };

export interface Fault {
  field: Field;
  cause: Cause;
}

/** A row that cannot be imported as it stands, with its first fault. */
export interface Problem extends Fault {
  /** As the spreadsheet numbers it. */
  row: number;
  source: Row;
  table: Table;
  /** As they were read, corrections included. */
  fields: Fields;
}

export interface ReadSession extends Pick<Session, 'topic' | 'note' | 'followUp' | 'followUpDone'> {
  /** On the practitioner's own clock, which is the device's. */
  date: string;
  time: string | null;
  /** The note without the lines that other columns add, such as a fee. They are no part of what tells visits apart. */
  bareNote?: string;
  /** The fields that only an export has. */
  exported?: Partial<Omit<Session, 'clientId' | 'topic' | 'note' | 'followUp' | 'followUpDone'>>;
}

export type Person = Pick<Client, 'name' | 'gender' | 'solarBirthDate' | 'birthTime' | 'namedHour'>;

export interface ReadClient extends Person, Pick<Client, 'calendarInput' | 'phone' | 'memo' | 'standingNote'> {
  /** Null where the file gives no birthplace. */
  place: Pick<Client, 'placeId' | 'longitude' | 'timeZone'> | null;
  /** The practitioner's own, to compare with ours. */
  dayPillar?: Pillar;
  sessions: ReadSession[];
  /** The fields that only an export has. */
  exported?: Partial<Pick<Client, 'id' | 'createdAt' | 'repeatedHour' | 'school' | 'termChoice' | 'mergedInto'>>;
}

export interface ReadGroup extends Pick<Group, 'name'>, Partial<Pick<Group, 'id' | 'createdAt'>> {
  /** What tells it from another of its name, where it has no id. */
  key?: string;
  members: (Pick<GroupMember, 'relation'> & { client: ReadClient; createdAt?: string })[];
}

export type ReadPhrase = Pick<Phrase, 'name' | 'text' | 'conflictCopy'> & Partial<Pick<Phrase, 'id' | 'createdAt'>>;

export interface Reading {
  clients: ReadClient[];
  groups: ReadGroup[];
  /** Only an export has these two. */
  phrases?: ReadPhrase[];
  settings?: Settings;
  problems: Problem[];
  /** How many visit dates name no day, and how many clients' birthplaces are given as unknown. */
  keptAsText?: { visitDates: number; places: number };
  /** How many rows each question bears on, answered or not. */
  questions: Partial<Record<Question, number>>;
}
