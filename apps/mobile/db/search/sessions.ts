import { countCodePoints, type Session } from '@saju/records';
import { wordsOf } from '@/lib/search/fold';
import { highlight, snippetOf, type Highlighted } from '@/lib/search/highlight';
import type { Params, Sql } from '../connection';
import type { Database } from '../database';
import { PAGE_SIZE, pageOf, paging, type Cursor, type Page, type PageRequest } from '../page';
import { NEWEST_FIRST, SHOWN_SESSIONS } from '../session-lists';
import { decode } from '../tables';
import { findCandidates } from './pair-index';
import { LONGEST_QUERY, searchTurn, type SearchRequest } from './request';

const FIELDS = ['topic', 'note', 'clientText'] as const;
type Field = (typeof FIELDS)[number];

export type SessionHit = Pick<Session, 'id' | 'clientId' | 'at' | 'conflictCopy'> & {
  clientName: string;
  topic: Highlighted;
  /** From the note or, if only that matched, the text for the client. */
  snippet: Highlighted;
  /** The match to open the session at: the snippet's, or else the topic's. Offsets are into the stored text. */
  match: { field: Field; start: number; end: number };
};

type Found = Omit<SessionHit, 'topic' | 'snippet' | 'match'> & Record<Field, string> & { cursor?: string };

const SHORTEST_QUERY = 2;

/** Sessions scanned in one turn: a few milliseconds on a phone, which is all that a save or a newer query waits. */
const SLICE = 1000;

/** `instr` has no special characters. Lowering copies the text, so it is done only for a word that needs it. */
function containing(words: string[]): { condition: string; params: Params } {
  const lowered = words.some((word) => /[a-z]/.test(word));
  const conditions = words.map((_, index) => {
    const inFields = FIELDS.map((field) => `instr(${lowered ? `lower(${field})` : field}, $word${index})`);
    return `iif(folded IS NULL, ${inFields.join(' OR ')}, instr(folded, $word${index}))`;
  });
  return {
    condition: conditions.join(' AND '),
    params: Object.fromEntries(words.map((word, index) => [`word${index}`, word])),
  };
}

async function readMatches(sql: Sql, words: string[], page: PageRequest, among: string, amongParams: Params) {
  const { cursorColumn, pastCursor, orderAndLimit, params } = paging(NEWEST_FIRST, page);
  const match = containing(words);
  return decode<Found>(
    await sql.all(
      `SELECT sessions.id, clientId, name AS clientName, at, conflictCopy, ${FIELDS.join(', ')}, ${cursorColumn}
       FROM ${SHOWN_SESSIONS} AND ${pastCursor} AND ${among} AND ${match.condition} ${orderAndLimit}`,
      { ...params, ...match.params, ...amongParams },
    ),
  );
}

async function scanSlice(sql: Sql, words: string[], page: PageRequest) {
  const { pastCursor, orderAndLimit, params } = paging(NEWEST_FIRST, { after: page.after, limit: 0 });
  const last = await sql.first<{ at: string; seq: number }>(
    `SELECT at, seq FROM sessions WHERE shown AND ${pastCursor} ${orderAndLimit} OFFSET ${SLICE - 1}`,
    params,
  );
  const found = await readMatches(sql, words, page, '(at, seq) >= ($at, $seq)', last ?? { at: '', seq: 0 });
  return { found, next: last ? [last.at, last.seq] : null };
}

/** Up to one match more than a page holds. */
async function findMatches(db: Database, words: string[], request: SearchRequest): Promise<Found[]> {
  if (db.hasPairIndex) {
    const narrowed = await searchTurn(db, request, async (sql) => {
      const candidates = await findCandidates(sql, words);
      return (
        candidates &&
        readMatches(sql, words, request, 'seq IN (SELECT value FROM json_each($candidates))', { candidates })
      );
    });
    if (narrowed) return narrowed;
  }

  const { limit = PAGE_SIZE } = request;
  const matches: Found[] = [];
  let after: Cursor | null | undefined = request.after;
  do {
    const page: PageRequest = { after, limit: limit - matches.length };
    const slice = await searchTurn(db, request, (sql) => scanSlice(sql, words, page));
    matches.push(...slice.found);
    after = slice.next;
  } while (after && matches.length <= limit);
  return matches;
}

function hitOf({ topic, note, clientText, ...session }: Found, words: string[]): SessionHit {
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

/**
 * Sessions, newest first, in whose topic, note and text for the client every word of the query occurs, also inside
 * a longer word, whatever the letter case or Unicode form. A query of under two characters finds nothing.
 */
export async function searchSessions(
  db: Database,
  query: string,
  request: SearchRequest = {},
): Promise<Page<SessionHit>> {
  const words = query.length > LONGEST_QUERY ? [] : wordsOf(query);
  if (countCodePoints(words.join('')) < SHORTEST_QUERY) return { items: [], next: null };
  const { items, next } = pageOf<Found>(await findMatches(db, words, request), request);
  return { items: items.map((found) => hitOf(found, words)), next };
}

/** As `searchSessions`, among one client's sessions and from one character. */
export async function searchHistory(
  db: Database,
  clientId: string,
  query: string,
  request: SearchRequest = {},
): Promise<Page<SessionHit>> {
  const words = query.length > LONGEST_QUERY ? [] : wordsOf(query);
  if (words.length === 0) return { items: [], next: null };
  const found = await searchTurn(db, request, (sql) =>
    readMatches(sql, words, request, 'clientId = $clientId', { clientId }),
  );
  const { items, next } = pageOf<Found>(found, request);
  return { items: items.map((session) => hitOf(session, words)), next };
}
