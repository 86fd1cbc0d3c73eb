import type { Session } from '@saju/records';
import { highlight, snippetOf, type Highlighted } from '@/lib/search/highlight';
import { termsOf } from '@/lib/search/terms';
import { CLIENT_FACTS, type ClientFacts } from '../clients/client-list';
import type { Sql } from '../connection/connection';
import type { Database } from '../connection/database';
import { decode } from '../reading/decode';
import { PAGE_SIZE, pageOf, paging, type Page } from '../reading/page';
import { inHistoryOf, NEWEST_FIRST, SHOWN_SESSIONS } from '../sessions/session-lists';
import { binder } from './conditions';
import type { Sought } from './pair-index';
import { type SearchRequest, unlessAborted } from './request';
import { type Condition, FIELDS, inTextAlone, matching, planOf, type SessionSearch, walk } from './session-scan';
import { countRows } from '../reading/count';

type Field = (typeof FIELDS)[number];

type Heading = Pick<Session, 'id' | 'clientId' | 'at' | 'conflictCopy'> & ClientFacts;

export type SessionHit = Heading & {
  topic: Highlighted;
  /** From the note or, if only that matched, the text for the client. */
  snippet: Highlighted;
  /** The match to open the session at: the snippet's, or else the topic's. Offsets are into the stored text. */
  match: { field: Field; start: number; end: number };
};

type Found = Heading & Record<Field, string> & { cursor?: string };

async function readMatches(sql: Sql, where: Condition, request: SearchRequest) {
  const { cursorColumn, pastCursor, orderAndLimit, params } = paging(NEWEST_FIRST, request);
  const { bind, bound } = binder();
  return decode<Found>(
    await sql.all(
      `SELECT sessions.id, clientId, at, conflictCopy, ${CLIENT_FACTS}, ${FIELDS.join(', ')}, ${cursorColumn}
       FROM ${SHOWN_SESSIONS} AND ${pastCursor} AND ${where(bind)} ${orderAndLimit}`,
      { ...params, ...bound },
    ),
    { dayPillar: 'json' },
  );
}

function hitOf({ topic, note, clientText, ...session }: Found, sought: Sought[]): SessionHit {
  // For "庚午 이혼" the snippet is of the divorce, even where the note opens with the day pillar.
  const ofVisit = sought.filter(({ clientIds }) => !clientIds?.includes(session.clientId));
  const words = (ofVisit.length > 0 ? ofVisit : sought).map(({ word }) => word);
  const marked = {
    topic: highlight(topic, words),
    note: highlight(note, words),
    clientText: highlight(clientText, words),
  };
  const field = (['note', 'clientText'] as const).find((name) => marked[name].ranges.length > 0) ?? 'topic';
  return {
    ...session,
    topic: marked.topic,
    snippet: snippetOf(field === 'topic' ? marked[note ? 'note' : 'clientText'] : marked[field]),
    match: { field, start: 0, end: 0, ...marked[field].ranges[0] },
  };
}

function hitsOf(found: Found[], sought: Sought[], request: SearchRequest): Page<SessionHit> {
  const { items, next } = pageOf<Found>(found, request);
  return { items: items.map((session) => hitOf(session, sought)), next };
}

/**
 * Sessions, newest first, where every word matches the client or occurs in the topic, note or text for the client, and
 * at least one occurs there: also inside a longer word, whatever the letter case or Unicode form. A query of under two
 * characters finds nothing.
 */
export async function searchSessions(
  db: Database,
  query: string,
  request: SessionSearch = {},
): Promise<Page<SessionHit>> {
  const plan = await planOf(db, query, request);
  if (!plan) return { items: [], next: null };
  const { limit = PAGE_SIZE } = request;
  const found: Found[] = [];
  await walk(db, plan, request, async (sql, where, after) => {
    found.push(...(await readMatches(sql, where, { after, limit: limit - found.length })));
    // One match more than a page holds tells that the list goes on.
    return found.length <= limit;
  });
  return hitsOf(found, plan.sought, request);
}

/** How many `searchSessions` finds in all. */
export async function countFoundSessions(db: Database, query: string, request: SessionSearch = {}): Promise<number> {
  const plan = await planOf(db, query, request);
  let count = 0;
  if (!plan) return count;
  await walk(db, plan, request, async (sql, where, after) => {
    const { pastCursor, params } = paging(NEWEST_FIRST, { after });
    const { bind, bound } = binder();
    const from = `${SHOWN_SESSIONS} AND ${pastCursor} AND ${where(bind)} LIMIT $limit`;
    count += await countRows(sql, from, { ...params, ...bound });
    return true;
  });
  return count;
}

/** The sessions of one client's history whose text holds every word, from one character. */
export async function searchHistory(
  db: Database,
  clientId: string,
  query: string,
  request: SearchRequest = {},
): Promise<Page<SessionHit>> {
  const sought = termsOf(query).map(inTextAlone);
  if (sought.length === 0) return { items: [], next: null };
  const where: Condition = (bind) => `${inHistoryOf(bind(clientId))} AND ${matching(sought, bind)}`;
  return hitsOf(await unlessAborted(db, request, (sql) => readMatches(sql, where, request)), sought, request);
}
