import type { Session } from '@saju/records';
import type { Database } from '../connection/database';
import { IS_ORPHAN_DRAFT } from '@/db/sync/orphans';
import { pageOf, paging, type Order, type Page, type PageRequest } from '../reading/page';
import { decode } from '../reading/decode';
import { countRows } from '../reading/count';

/** A session in a list: never its whole note. */
export type SessionSummary = Pick<
  Session,
  'id' | 'clientId' | 'at' | 'topic' | 'followUp' | 'followUpDone' | 'conflictCopy' | 'pillarsAsRead' | 'readForYear'
> & {
  clientName: string;
  /** The first 200 characters of the note or, if that is empty, of the text for the client. */
  firstLines: string;
};

export const NEWEST_FIRST: Order = { columns: ['at', 'seq'], direction: 'DESC' };

/** CROSS JOIN makes SQLite walk the sessions' index, and look each client up. */
export const SHOWN_SESSIONS = `
  sessions CROSS JOIN clients ON clients.id = clientId
  WHERE sessions.shown AND clients.shown`;

const SUMMARY = `
  sessions.id, clientId, name AS clientName, at, topic, followUp, followUpDone, conflictCopy, pillarsAsRead, readForYear,
  substr(ltrim(iif(note = '', clientText, note), char(9, 10, 13, 32)), 1, 200) AS firstLines`;

const DUE = 'followUp <= $until AND followUpDone = 0';

const NAMING_OTHERS = 'sessions INDEXED BY sessionsNamingOthers';
const naming = (id: string) => `aboutClientIds <> '[]' AND instr(aboutClientIds, ${id}) AND clientId <> ${id}`;

/** The condition that a session is in the history of the client whose id this placeholder stands for. */
export const inHistoryOf = (id: string) => `seq IN (
  SELECT seq FROM sessions WHERE shown AND clientId = ${id} UNION ALL SELECT seq FROM ${NAMING_OTHERS} WHERE ${naming(id)})`;

/** A client's history, newest first: her own visits, and those of others that were about her too. */
export async function listSessions(
  db: Database,
  clientId: string,
  page: PageRequest = {},
): Promise<Page<SessionSummary>> {
  const { cursorColumn, pastCursor, orderAndLimit, params } = paging(NEWEST_FIRST, page);
  const rows = await db.all<Record<string, unknown>>(
    `SELECT ${SUMMARY}, seq, ${cursorColumn} FROM ${SHOWN_SESSIONS} AND clientId = $clientId AND ${pastCursor}
     UNION ALL
     SELECT ${SUMMARY}, seq, ${cursorColumn} FROM ${SHOWN_SESSIONS.replace('sessions', NAMING_OTHERS)}
     AND ${naming('$clientId')} AND ${pastCursor} ${orderAndLimit}`,
    { ...params, clientId },
  );
  return pageOf<SessionSummary>(decode(rows), page);
}

/** A client's last session before the instant `before`, other than `except`. */
export async function findSessionBefore(db: Database, clientId: string, before: string, except = '') {
  const rows = await db.all<Record<string, unknown>>(
    `SELECT ${SUMMARY} FROM ${SHOWN_SESSIONS} AND clientId = $clientId AND at < $before AND sessions.id <> $except
     ORDER BY at DESC, seq DESC LIMIT 1`,
    { clientId, before, except },
  );
  return decode<SessionSummary>(rows)[0] ?? null;
}

/** Topics that the latest 300 sessions have more than once, the most used first. */
export async function listFrequentTopics(db: Database, limit: number): Promise<string[]> {
  const rows = await db.all<{ topic: string }>(
    `SELECT topic FROM (SELECT trim(topic) AS topic, at FROM ${SHOWN_SESSIONS} ORDER BY at DESC LIMIT 300)
     WHERE topic <> '' GROUP BY topic HAVING count(*) > 1 ORDER BY count(*) DESC, max(at) DESC LIMIT $limit`,
    { limit },
  );
  return rows.map(({ topic }) => topic);
}

export const countHistory = (db: Database, clientId: string) =>
  countRows(db, `${SHOWN_SESSIONS} AND ${inHistoryOf('$clientId')}`, { clientId });

/** The names of the other clients whom one session, or any session of one client, is about. */
export async function listAlsoAbout(db: Database, id: string): Promise<string[]> {
  const rows = await db.all<{ name: string }>(
    `SELECT name FROM clients WHERE shown AND id <> $id AND id IN (
       SELECT value FROM sessions, json_each(aboutClientIds) WHERE sessions.id = $id OR (shown AND clientId = $id)
     ) ORDER BY name`,
    { id },
  );
  return rows.map(({ name }) => name);
}

/** Her own visits alone. */
export const countSessions = (db: Database, clientId: string) =>
  countRows(db, `${SHOWN_SESSIONS} AND clientId = $clientId`, { clientId });

/** Follow-ups not yet done that are due on or before `until` (YYYY-MM-DD), the longest overdue first. */
export async function listFollowUps(db: Database, until: string, limit: number): Promise<SessionSummary[]> {
  return decode(
    await db.all(`SELECT ${SUMMARY} FROM ${SHOWN_SESSIONS} AND ${DUE} ORDER BY followUp, clientId, seq LIMIT $limit`, {
      until,
      limit,
    }),
  );
}

export const countFollowUps = (db: Database, until: string) => countRows(db, `${SHOWN_SESSIONS} AND ${DUE}`, { until });

/** The conflict copies that are not settled yet, the latest first. */
export async function listConflictCopies(db: Database, limit: number): Promise<SessionSummary[]> {
  return decode(
    await db.all(`SELECT ${SUMMARY} FROM ${SHOWN_SESSIONS} AND conflictCopy = 1 ORDER BY at DESC LIMIT $limit`, {
      limit,
    }),
  );
}

interface DraftOffer {
  id: string;
  clientId: string;
  /** Null if the client has been purged. */
  clientName: string | null;
  topic: string;
  firstLines: string;
  /** How many drafts there are, those past the limit included. */
  total: number;
}

const draftText = (...names: string[]) =>
  `substr(coalesce(${names.map((name) => `nullif(fields ->> '${name}', '')`).join(', ')}, ''), 1, 200)`;

/** How the latest drafts begin, of one client or of all. A draft may be of any length, so none is read whole. */
export function listDraftOffers(db: Database, clientId: string | undefined, limit: number): Promise<DraftOffer[]> {
  return db.all(
    `SELECT drafts.id, drafts.clientId, name AS clientName, count(*) OVER () AS total,
       ${draftText('topic')} AS topic, ${draftText('note', 'clientText', 'standingNote')} AS firstLines
     FROM drafts LEFT JOIN clients ON clients.id = drafts.clientId
     WHERE ($clientId IS NULL OR drafts.clientId = $clientId) AND NOT ${IS_ORPHAN_DRAFT}
     ORDER BY drafts.updatedAt DESC LIMIT $limit`,
    { clientId: clientId ?? null, limit },
  );
}
