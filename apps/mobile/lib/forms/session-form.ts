import { sajuMonthAt } from '@saju/engine';
import { type Session, TEXT_LIMITS } from '@saju/records';
import { z } from 'zod';
import { lengthProblem, localDate } from '../format';
import type { Words } from '../i18n';

export const NOTE_LIMITS = {
  topic: TEXT_LIMITS.topic,
  note: TEXT_LIMITS.note,
  clientText: TEXT_LIMITS.note,
  standingNote: TEXT_LIMITS.note,
};

/** The texts that are written in an editor. Each has a draft and earlier versions. */
export type NoteField = keyof typeof NOTE_LIMITS;

export const noteLabel = (t: Words, field: NoteField) =>
  field === 'standingNote' ? t.standingNote.title : t.sessions[field];

/** The editor's fields, of which a draft holds the changed ones. `followUp` and `readForYear` may be empty. */
export type SessionFormValues = Pick<Session, 'at' | 'topic' | 'note' | 'clientText' | 'followUpDone'> & {
  followUp: string;
  readForYear: string;
  /** The ids of the other clients whom it is about, with spaces between. */
  about: string;
};

export const idsIn = (about: string) => about.split(' ').filter(Boolean);

/** The year that was chosen for a session, or else the saju year of its date. */
export function yearReadFor({ readForYear, at }: Pick<Session, 'readForYear' | 'at'>): number {
  // A file may hold any date, and the tables of terms do not.
  const isInTables = at >= '1900' && at < '2101';
  return readForYear ?? (isInTables ? sajuMonthAt(Date.parse(at)).sajuYear : new Date(at).getFullYear());
}

export const yearOfForm = ({ readForYear, at }: SessionFormValues) =>
  yearReadFor({ at, readForYear: readForYear ? Number(readForYear) : null });

/** Covers the screens' clock, which moves once a minute, and another device's, which may run a little ahead. */
const CLOCK_SLACK_MS = 5 * 60_000;

/** A visit at or after this instant is planned: it has not happened yet. */
export const plannedFrom = (now: number) => new Date(now + CLOCK_SLACK_MS).toISOString();
export const isPlanned = (at: string, now: number) => at >= plannedFrom(now);

/** A visit is under way until the end of its day. */
export const isTodayOrLater = (at: string, now: number) => localDate(at) >= localDate(now);

/** Null for a planned visit, which goes by its client's pillars whatever they become. */
export const pillarsReadWith = ({ at, pillarsAsRead }: Pick<Session, 'at' | 'pillarsAsRead'>, now: number) =>
  isPlanned(at, now) ? null : pillarsAsRead;

export function sessionFormOf(session: Session | null, now: number): SessionFormValues {
  const { at = new Date(now).toISOString(), topic = '', note = '', clientText = '' } = session ?? {};
  const { followUp, followUpDone = false, aboutClientIds = [] } = session ?? {};
  const [readForYear, about] = [String(session?.readForYear ?? ''), aboutClientIds.join(' ')];
  return { at, topic, note, clientText, followUp: followUp ?? '', followUpDone, readForYear, about };
}

export function followUpProblem(t: Words, at: string, followUp: string): string | undefined {
  return followUp && followUp < localDate(at) ? t.sessions.followUpTooEarly(localDate(at)) : undefined;
}

const fitting = (field: NoteField, t: Words) =>
  z.string().refine((text) => !lengthProblem(t, text, NOTE_LIMITS[field]), {
    error: ({ input }) => lengthProblem(t, String(input), NOTE_LIMITS[field]),
  });

/** Dates that were `stored` out of order, by an import say, do not stand in the way of editing the text. */
export function sessionFormSchema(t: Words, stored: Session | null) {
  return z
    .object({
      at: z.string(),
      followUp: z.string(),
      followUpDone: z.boolean(),
      readForYear: z.string(),
      about: z.string(),
      topic: fitting('topic', t),
      note: fitting('note', t),
      clientText: fitting('clientText', t),
    })
    .superRefine(({ at, followUp }, context) => {
      const message = (at !== stored?.at || followUp !== stored.followUp) && followUpProblem(t, at, followUp);
      if (message) context.addIssue({ code: 'custom', path: ['followUp'], message });
    });
}

export const standingNoteSchema = (t: Words) => z.object({ standingNote: fitting('standingNote', t) });
