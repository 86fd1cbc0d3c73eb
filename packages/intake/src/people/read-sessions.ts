// From a row's visit cells to sessions. A doubtful date keeps nobody out: its text is kept instead.
import { TEXT_LIMITS } from '@saju/records';
import { oneLine } from '../tables/cell-values';
import { dateHabits, timeHabits } from '../tables/habits';
import { fits, linesOf, type RowInHand, unlessFaulty, within, withLines } from '../tables/read-rows';
import { type BirthDate, parseNearDate, parseTime } from '../typed';
import { followUpReader, readDay } from './read-visit';
import type { Field, ReadSession, Table } from './types';

export interface Visits {
  sessions: ReadSession[];
  /** What has no date to go under, for the standing note. */
  undated: string[];
  /** There is a visit date, and it cannot be read. */
  isDoubtful: boolean;
}

const MONTH_AND_DAY = /^\d\d? ?[-./월] ?\d\d?[일.]?$/;
const WEEKDAY = / ?\([월화수목금토일]\)$/;

/** The year in a worksheet's name: "2024", "24년 상담", "2024년 3월". */
function yearOf(name: string): string | undefined {
  const [, whole, short] = /^\D*(?:((?:19|20)\d\d)|([0-3]\d)(?=년))(?:[년. ]+(?:1[0-2]|0?[1-9]))?\D*$/.exec(name) ?? [];
  return whole ?? (short && `20${short}`);
}

/** Excel gives "3/5" the year in which it is typed. On a worksheet written up after its year, every such year is late. */
const isTypedLater = ({ rows }: Table, at: number, year: string) =>
  rows.every(({ wholeDates }) => !wholeDates?.[at] || parseInt(wholeDates[at]) > +year);

/** The days in a cell, each with what follows it. In "2020.3.14, 5.20" the second takes its year from the first. */
function daysIn(text: string, dayOf: (text: string) => BirthDate | undefined, year?: string) {
  const pieces = text.split(/ ?(?:[,;、&\n]|및| \/ ) ?/).filter(Boolean);
  function read(texts: string[]) {
    const days: { date: string; after: string }[] = [];
    for (const piece of texts) {
      const from = days[days.length - 1]?.date ?? (year && `${year}-01-01`);
      const bare = piece.replace(WEEKDAY, '');
      const near = from && MONTH_AND_DAY.test(bare) && parseNearDate(bare, from, 'forward').value;
      const day = near ? { solarBirthDate: near, time: '' } : dayOf(piece);
      if (!day) return undefined;
      days.push({ date: day.solarBirthDate, after: day.time });
    }
    return days;
  }
  return (pieces.length > 1 && read(pieces)) || read([text]);
}

/** A booking gives a span, of which this is the start. */
const clockIn = (text: string) => (text && parseTime(text.replace(/ ?[~〜].*/, '')).value) || null;

const BLANK = { topic: '', note: '', followUp: null, followUpDone: false };

/** The reader of one table's visits. Of several days in one cell, the last has the row's topic and note. */
export function visitsReader(table: Table): (row: RowInHand) => Visits {
  const [date, time] = [dateHabits(table, 'visitDate'), timeHabits(table, 'visitTime')];
  const readFollowUp = followUpReader(table);
  const year = yearOf(table.worksheet.name);
  const at = table.columns.findIndex(({ field }) => field === 'visitDate');
  const takesShown = !!year && isTypedLater(table, at, year);
  // Many visits share a day.
  const known = new Map<string, BirthDate | undefined>();

  return (row) => {
    const { fields, today, source } = row;
    if (takesShown && fields.visitDate && fields.visitDate === source.wholeDates?.[at])
      fields.visitDate = source.cells[at];
    const written = /^-*$/.test(fields.visitDate ?? '') ? '' : (fields.visitDate ?? '');
    function dayOf(visitDate: string) {
      const text = date({ ...row, fields: { visitDate } });
      if (!known.has(text)) known.set(text, readDay(text, today).value);
      return known.get(text);
    }
    const days = written && unlessFaulty(() => daysIn(written, dayOf, year));
    const last = days && days.pop();
    if (!days || !last) {
      const texts: Field[] = ['topic', 'note', 'followUp', 'visitTime'];
      const lines = [...linesOf(row, written ? ['visitDate', ...texts] : texts), ...row.details];
      // As one piece, so that a date stays with its note.
      return { sessions: [], undated: written ? [lines.join('\n')] : lines, isDoubtful: !!written };
    }

    const topic = oneLine(fields.topic);
    const followUp = unlessFaulty(() => readFollowUp(row)) ?? '';
    const own = clockIn(unlessFaulty(() => time(row)) ?? '');
    // After a date, "5.20" is as likely another day.
    const afterDate = /[:시時]|[ap]m|^\d{4}$/.test(last.after) ? clockIn(last.after) : null;
    const [topicFits, followsUp] = [fits(topic, TEXT_LIMITS.topic), followUp >= last.date];
    const spare: Field[] = [];
    if (!topicFits) spare.push('topic');
    if (!followsUp) spare.push('followUp');
    const bareNote = withLines(fields.note ?? '', linesOf(row, spare));
    const unread = linesOf(row, [
      ...(own || /^-*$/.test(fields.visitTime ?? '') ? [] : ['visitTime' as const]),
      ...((last.after && !afterDate) || days.some(({ after }) => after) ? ['visitDate' as const] : []),
    ]);
    const session: ReadSession = {
      date: last.date,
      time: own ?? afterDate,
      topic: topicFits ? topic : '',
      note: within('note', withLines(bareNote, [...unread, ...row.details]), TEXT_LIMITS.note),
      bareNote,
      followUp: followsUp ? followUp : null,
      followUpDone: false,
    };
    const earlier = days.map(({ date: day }) => ({ date: day, time: null, ...BLANK }));
    return { sessions: [...earlier, session], undated: [], isDoubtful: false };
  };
}

/** A follow-up that has been due for longer than this is history, and does not arrive as overdue. */
const OVERDUE_DAYS = 30;

/** One visit given twice is one session, and a date alone adds nothing to a session of that day. */
export function settledSessions(sessions: ReadSession[], today: string): ReadSession[] {
  const saysMore = ({ time, topic, note, followUp }: ReadSession) => !!(time || topic || note || followUp);
  const described = new Set(sessions.filter(saysMore).map(({ date }) => date));
  const distinct = new Map<string, ReadSession>();
  for (const session of sessions) {
    const { date, time, topic, followUp, note, bareNote = note } = session;
    if (!saysMore(session) && described.has(date)) continue;
    const key = [date, time, topic, followUp, bareNote].join('|');
    const same = distinct.get(key);
    const joined = same && withLines(same.note, note.slice(bareNote.length).split('\n').filter(Boolean));
    if (!same) distinct.set(key, session);
    else if (joined && fits(joined, TEXT_LIMITS.note)) same.note = joined;
  }

  const lastCame = sessions.reduce((latest, { date }) => (date > latest && date <= today ? date : latest), '');
  return [...distinct.values()].map((session) => {
    const daysDue = session.followUp ? (Date.parse(today) - Date.parse(session.followUp)) / 86_400_000 : -1;
    return { ...session, followUpDone: daysDue > OVERDUE_DAYS || (daysDue > 0 && session.date < lastCame) };
  });
}
