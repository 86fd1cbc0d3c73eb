import { countCodePoints, type Session } from '@saju/records';
import { highlight, snippetOf, type Highlighted } from '@/lib/search/highlight';
import { termsOf, type Term } from '@/lib/search/terms';
import { CLIENT_FACTS, type ClientFacts } from '../clients/client-list';
import type { Sql } from '../connection/connection';
import type { Database } from '../connection/database';
import { PAGE_SIZE, pageOf, paging, type Cursor, type Page } from '../reading/page';
import { NEWEST_FIRST, SHOWN_SESSIONS } from '../sessions/session-lists';
import { decode } from '../reading/decode';
import { anyOf, binder, holding, ofClient, type Bind } from './conditions';
import { findCandidates, type Sought } from './pair-index';
import { searchTurn, type SearchRequest } from './request';

const FIELDS = ['topic', 'note', 'clientText'] as const;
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

const SHORTEST_QUERY = 2;

/** Sessions scanned in one turn: a few milliseconds on a phone, which is all that a save or a newer query waits. */
const SLICE = 1000;

const inTextAlone = ({ text }: Term): Sought => ({ word: text, clientIds: null });

/** Each word with the clients whom it matches. A word that stands alone must be in the text whoever those are. */
async function withClients(db: Database, terms: Term[], request: SearchRequest): Promise<Sought[]> {
  if (terms.length === 1) return terms.map(inTextAlone);
  const { bind, bound } = binder();
  const lists = terms.map(
    (term, index) => `nullif(json_group_array(id) FILTER (WHERE ${ofClient(term, bind)}), '[]') AS ids${index}`,
  );
  const row = await searchTurn(db, request, (sql) =>
    sql.first<Record<string, string | null>>(`SELECT ${lists.join(', ')} FROM clients`, bound),
  );
  return terms.map(({ text }, index) => ({ word: text, clientIds: row?.[`ids${index}`] ?? null }));
}

/** Lowering copies the text, so it is done only for a word that needs it. */
function inText(word: string, bind: Bind): string {
  const holds = holding(word, bind);
  const inFields = FIELDS.map((field) => holds(/[a-z]/.test(word) ? `lower(${field})` : field));
  return `iif(folded IS NULL, iif(${inFields.join(' OR ')}, true, false), ${holds('folded')})`;
}

function matching(sought: Sought[], bind: Bind): string[] {
  // A longer word is likelier to be missing, which spares the look for the others.
  const ordered = [...sought].sort((one, other) => other.word.length - one.word.length);
  const each = ordered.map(({ word, clientIds }) =>
    anyOf([
      ...(clientIds ? [`clientId IN (SELECT value FROM json_each(${bind(clientIds)}))`] : []),
      inText(word, bind),
    ]),
  );
  const mayAllBeOfClient = sought.every(({ clientIds }) => clientIds);
  return mayAllBeOfClient ? [...each, anyOf(sought.map(({ word }) => inText(word, bind)))] : each;
}

async function readMatches(sql: Sql, sought: Sought[], request: SearchRequest, among: (bind: Bind) => string) {
  const { cursorColumn, pastCursor, orderAndLimit, params } = paging(NEWEST_FIRST, request);
  const { bind, bound } = binder();
  const conditions = [pastCursor, among(bind), ...matching(sought, bind)];
  if (request.gender) conditions.push(`gender = ${bind(request.gender)}`);
  return decode<Found>(
    await sql.all(
      `SELECT sessions.id, clientId, at, conflictCopy, ${CLIENT_FACTS}, ${FIELDS.join(', ')}, ${cursorColumn}
       FROM ${SHOWN_SESSIONS} AND ${conditions.join(' AND ')} ${orderAndLimit}`,
      { ...params, ...bound },
    ),
  );
}

async function scanSlice(sql: Sql, sought: Sought[], request: SearchRequest) {
  const from = request.span?.from ?? '';
  const { pastCursor, orderAndLimit, params } = paging(NEWEST_FIRST, { after: request.after, limit: 0 });
  const last = await sql.first<{ at: string; seq: number }>(
    `SELECT at, seq FROM sessions WHERE shown AND at >= $from AND ${pastCursor} ${orderAndLimit} OFFSET ${SLICE - 1}`,
    { ...params, from },
  );
  const { at, seq } = last ?? { at: from, seq: 0 };
  const found = await readMatches(sql, sought, request, (bind) => `(at, seq) >= (${bind(at)}, ${bind(seq)})`);
  return { found, next: last ? [at, seq] : null };
}

/** Up to one match more than a page holds. */
async function findMatches(db: Database, sought: Sought[], request: SearchRequest): Promise<Found[]> {
  const { limit = PAGE_SIZE, span } = request;
  let after: Cursor | null | undefined = request.after ?? (span && [span.to, 0]);

  if (db.hasPairIndex) {
    const narrowed = await searchTurn(db, request, async (sql) => {
      const candidates = await findCandidates(sql, sought);
      if (!candidates) return null;
      const among = (bind: Bind) =>
        `seq IN (SELECT value FROM json_each(${bind(candidates)})) AND +at >= ${bind(span?.from ?? '')}`;
      return readMatches(sql, sought, { ...request, after }, among);
    });
    if (narrowed) return narrowed;
  }

  const matches: Found[] = [];
  do {
    const rest: SearchRequest = { ...request, after, limit: limit - matches.length };
    const slice = await searchTurn(db, request, (sql) => scanSlice(sql, sought, rest));
    matches.push(...slice.found);
    after = slice.next;
  } while (after && matches.length <= limit);
  return matches;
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
  request: SearchRequest = {},
): Promise<Page<SessionHit>> {
  const terms = termsOf(query);
  if (countCodePoints(terms.map(({ text }) => text).join('')) < SHORTEST_QUERY) return { items: [], next: null };
  const sought = await withClients(db, terms, request);
  return hitsOf(await findMatches(db, sought, request), sought, request);
}

/** One client's sessions whose text holds every word, from one character. */
export async function searchHistory(
  db: Database,
  clientId: string,
  query: string,
  request: SearchRequest = {},
): Promise<Page<SessionHit>> {
  const sought = termsOf(query).map(inTextAlone);
  if (sought.length === 0) return { items: [], next: null };
  const among = (bind: Bind) => `clientId = ${bind(clientId)}`;
  return hitsOf(await searchTurn(db, request, (sql) => readMatches(sql, sought, request, among)), sought, request);
}
