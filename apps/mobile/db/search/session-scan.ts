// Which sessions a query matches, and the way through them that lets other work in between.
import { countCodePoints } from '@saju/records';
import { foldName } from '@/lib/search/fold';
import type { Term } from '@/lib/search/terms';
import type { Sql } from '../connection/connection';
import type { Database } from '../connection/database';
import { type Cursor, paging } from '../reading/page';
import { NEWEST_FIRST } from '../sessions/session-lists';
import { readTerms } from './addressed';
import { anyOf, type Bind, binder, bySign, holding, ofClient } from './conditions';
import { findCandidates, MOST_CANDIDATES, type Sought } from './pair-index';
import { isNarrowed, type SearchRequest, unlessAborted } from './request';

export const FIELDS = ['topic', 'note', 'clientText'] as const;

/**
 * Beside other words, a whole name or a word for a chart says whose sessions are meant. Those are `theirs`; the rest,
 * whose notes only mention that word, are the `mentions`. Without such a word all are `theirs`.
 */
export type SessionSearch = SearchRequest & { part?: 'theirs' | 'mentions' };

export type Condition = (bind: Bind) => string;

/** `named` is a JSON array of the clients who are meant. */
type Plan = { sought: Sought[]; named?: string };

const SHORTEST_QUERY = 2;

/** Sessions scanned at a go: a few milliseconds on a phone, which is all that a save or a newer query waits. */
const SLICE = 1000;

export const inTextAlone = ({ text }: Term): Sought => ({ word: text, clientIds: null });
const among = (ids: string, bind: Bind) => `IN (SELECT value FROM json_each(${bind(ids)}))`;

async function withClients(sql: Sql, terms: Term[]): Promise<Plan> {
  const { bind, bound } = binder();
  const idsWhere = (condition: string) => `json_group_array(id) FILTER (WHERE ${condition})`;
  const naming = terms.map((term) => {
    if (term.sign) return bySign(term, bind);
    const name = bind(foldName(term.text));
    return `iif(EXISTS (SELECT 1 FROM clients WHERE shown AND nameKey = ${name}), nameKey = ${name}, NULL)`;
  });
  const lists = terms.map((term, index) => `nullif(${idsWhere(ofClient(term, bind))}, '[]') AS ids${index}`);
  const row = await sql.first<Record<string, string | null>>(
    `SELECT ${lists.join(', ')}, iif(
       count(coalesce(${naming.join(', ')})), ${idsWhere(naming.map((one) => `${one} IS NOT 0`).join(' AND '))}, NULL
     ) AS named FROM clients`,
    bound,
  );
  const sought = terms.map(({ text }, index) => ({ word: text, clientIds: row?.[`ids${index}`] ?? null }));
  return { sought, named: row?.named ?? undefined };
}

/** Undefined if nothing can match. A word that stands alone must be in the text, whomever it names. */
export async function planOf(db: Database, query: string, request: SessionSearch): Promise<Plan | undefined> {
  const terms = await readTerms(db, query, request);
  const length = countCodePoints(terms.map(({ text }) => text).join(''));
  if (query.trim() ? length < SHORTEST_QUERY : !isNarrowed(request)) return;
  const plan: Plan =
    terms.length > 1
      ? await unlessAborted(db, request, (sql) => withClients(sql, terms))
      : { sought: terms.map(inTextAlone) };
  return request.part === 'mentions' && !plan.named ? undefined : plan;
}

/** Lowering copies the text, so it is done only for a word that needs it. */
function inText(word: string, bind: Bind): string {
  const holds = holding(word, bind);
  const inFields = FIELDS.map((field) => holds(/[a-z]/.test(word) ? `lower(${field})` : field));
  return `iif(folded IS NULL, iif(${inFields.join(' OR ')}, true, false), ${holds('folded')})`;
}

export function matching(sought: Sought[], bind: Bind): string {
  // A longer word is likelier to be missing, which spares the look for the others.
  const ordered = [...sought].sort((one, other) => other.word.length - one.word.length);
  const each = ordered.map(({ word, clientIds }) =>
    anyOf([...(clientIds ? [`clientId ${among(clientIds, bind)}`] : []), inText(word, bind)]),
  );
  const mayAllBeOfClient = sought.length > 0 && sought.every(({ clientIds }) => clientIds);
  if (mayAllBeOfClient) each.push(anyOf(sought.map(({ word }) => inText(word, bind))));
  return each.join(' AND ') || 'true';
}

/** The `seq` of these clients' sessions as a JSON array, unless they are so many that the scan is quicker. */
async function sessionsOf(sql: Sql, clientIds: string): Promise<string | undefined> {
  const { bind, bound } = binder();
  const row = await sql.first<{ candidates: string }>(
    `SELECT json_group_array(seq) AS candidates FROM (
       SELECT seq FROM sessions WHERE shown AND clientId ${among(clientIds, bind)} LIMIT ${MOST_CANDIDATES}
     ) HAVING count(*) < ${MOST_CANDIDATES}`,
    bound,
  );
  return row?.candidates;
}

/** Reads the matches past `after` that meet `where`, and says whether it wants older ones. */
type Visit = (sql: Sql, where: Condition, after: Cursor | undefined) => Promise<boolean>;

/** Visits the sessions newest first: all the candidates at once if they are few, or else every session, by slices. */
export async function walk(db: Database, { sought, named }: Plan, request: SessionSearch, visit: Visit) {
  const { gender, span, part } = request;
  const from = span?.from ?? '';
  let after = request.after ?? (span && [span.to, 0]);
  const within =
    (stretch: Condition): Condition =>
    (bind) =>
      [
        stretch(bind),
        named && part && `+clientId ${part === 'mentions' ? 'NOT' : ''} ${among(named, bind)}`,
        matching(sought, bind),
        gender && `gender = ${bind(gender)}`,
      ]
        .filter(Boolean)
        .join(' AND ');

  async function visitCandidates(sql: Sql) {
    const theirs = named && part === 'theirs' && (await sessionsOf(sql, named));
    const candidates = theirs || (db.hasPairIndex && (await findCandidates(sql, sought)));
    if (candidates)
      await visit(
        sql,
        within((bind) => `seq ${among(candidates, bind)} AND +at >= ${bind(from)}`),
        after,
      );
    return !candidates;
  }
  async function visitSlice(sql: Sql) {
    const { pastCursor, orderAndLimit, params } = paging(NEWEST_FIRST, { after, limit: 0 });
    const last = await sql.first<{ at: string; seq: number }>(
      `SELECT at, seq FROM sessions WHERE shown AND at >= $from AND ${pastCursor} ${orderAndLimit} OFFSET ${SLICE - 1}`,
      { ...params, from },
    );
    const { at, seq } = last ?? { at: from, seq: 0 };
    const wantsMore = await visit(
      sql,
      within((bind) => `(at, seq) >= (${bind(at)}, ${bind(seq)})`),
      after,
    );
    after = [at, seq];
    return wantsMore && Boolean(last);
  }

  let goesOn = await unlessAborted(db, request, visitCandidates);
  while (goesOn) goesOn = await unlessAborted(db, request, visitSlice);
}
