// What Calendar reads. It is opened with a client watching, so no topic or note is read at all.
import type { Database } from '../connection/database';
import { SHOWN_SESSIONS } from '../sessions/session-lists';

/** A date (YYYY-MM-DD), with the instants at which it and the next one begin on this phone. */
export type Day = { date: string; from: string; to: string };

export type DayCount = { date: string; sessions: number; followUps: number };

export type Entry = { id: string; at: string; clientName: string };

const heldBetween = (from: string, to: string) => `${SHOWN_SESSIONS} AND at >= ${from} AND at < ${to}`;
const dueOn = (date: string) => `${SHOWN_SESSIONS} AND followUp = ${date} AND followUpDone = 0`;

/** For each day, its sessions and the follow-ups not yet done. */
export function countDays(db: Database, days: Day[]): Promise<DayCount[]> {
  return db.all(
    `SELECT day.value ->> 'date' AS date,
       (SELECT count(*) FROM ${heldBetween(`day.value ->> 'from'`, `day.value ->> 'to'`)}) AS sessions,
       (SELECT count(*) FROM ${dueOn(`day.value ->> 'date'`)}) AS followUps
     FROM json_each($days) AS day`,
    { days: JSON.stringify(days) },
  );
}

/** A day's sessions, earliest first, and its open follow-ups: at most `limit` of each. */
export function listDay(db: Database, { date, from, to }: Day, limit: number) {
  const select = 'SELECT sessions.id, at, name AS clientName FROM';
  return db.exclusively(async (sql) => ({
    sessions: await sql.all<Entry>(`${select} ${heldBetween('$from', '$to')} ORDER BY at, seq LIMIT $limit`, {
      from,
      to,
      limit,
    }),
    followUps: await sql.all<Entry>(`${select} ${dueOn('$date')} ORDER BY nameKey, seq LIMIT $limit`, { date, limit }),
  }));
}
