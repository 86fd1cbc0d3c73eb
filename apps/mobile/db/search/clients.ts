import { highlight, snippetOf, type Highlighted, type Range } from '@/lib/search/highlight';
import { typedPatterns, unfinishedPatterns } from '@/lib/search/hangul';
import type { Term } from '@/lib/search/terms';
import { CLIENT_ORDERS, CLIENT_ROW, clientRowParams, type ClientRow } from '../clients/client-list';
import type { Database } from '../connection/database';
import { pageOf, paging, type Page } from '../reading/page';
import { decode } from '../reading/decode';
import { readTerms } from './addressed';
import { anyOf, type Bind, binder, byLunarDate, byName, byPhone, ofClient } from './conditions';
import { isNarrowed, unlessAborted, type SearchRequest } from './request';
import { countRows } from '../reading/count';

export type ClientHit = ClientRow & {
  /** What matched that a row would not otherwise show. */
  matched: { lunarBirthDate: boolean; phone: boolean; standingNote: (Highlighted & { at: Range }) | null };
  /** Nobody matched the query as it stands, but this name would once the last syllable is finished. */
  unfinished: boolean;
};

type Found = ClientRow & { byLunarDate: number; byPhone: number; standingNote: string; cursor?: string };

function matching(terms: Term[], unfinished: boolean, { gender, span }: SearchRequest, bind: Bind) {
  const conditions = terms.map((term) =>
    ofClient(term, bind, unfinished && term === terms.at(-1) ? unfinishedPatterns : typedPatterns),
  );
  if (gender) conditions.push(`gender = ${bind(gender)}`);
  if (span) {
    conditions.push(`EXISTS (
      SELECT 1 FROM sessions WHERE clientId = clients.id AND shown AND at >= ${bind(span.from)} AND at < ${bind(span.to)}
    )`);
  }
  return `clients NOT INDEXED WHERE ${conditions.join(' AND ')} AND shown`;
}

async function readMatches(db: Database, terms: Term[], unfinished: boolean, request: SearchRequest) {
  const { bind, bound } = binder();
  const byAny = (condition: typeof byPhone) => anyOf(terms.map((term) => condition(term, bind)));
  const { cursorColumn, pastCursor, orderAndLimit, params } = paging(
    { columns: [`NOT ${byAny(byName)}`, ...CLIENT_ORDERS.name.columns], direction: 'ASC' },
    request,
  );
  // The page is chosen first, so that the rest of a row is worked out for that page alone.
  const source = `
    SELECT ${CLIENT_ROW}, standingNote, ${byAny(byLunarDate)} AS byLunarDate, ${byAny(byPhone)} AS byPhone, ${cursorColumn}
    FROM clients WHERE rowid IN (
      SELECT rowid FROM ${matching(terms, unfinished, request, bind)} AND ${pastCursor} ${orderAndLimit}
    ) ${orderAndLimit}`;
  return decode<Found>(
    await unlessAborted(db, request, (sql) => sql.all(source, { ...params, ...bound, ...clientRowParams(db) })),
    { dayPillar: 'json', hasNamesake: 'flag' },
  );
}

/**
 * Clients whom every word matches: by name or its initial consonants, birth date or part of it, a sign of the chart,
 * phone number, tags or standing note. Those matched by name come first, and then they are in name order.
 */
export async function searchClients(
  db: Database,
  query: string,
  request: SearchRequest = {},
): Promise<Page<ClientHit>> {
  const terms = await readTerms(db, query, request);
  if (query.trim() ? terms.length === 0 : !isNarrowed(request)) return { items: [], next: null };
  const exact = await readMatches(db, terms, false, request);
  const unfinished = exact.length === 0 && /[가-힣]$/.test(terms.at(-1)?.text ?? '');
  const { items, next } = pageOf<Found>(unfinished ? await readMatches(db, terms, true, request) : exact, request);

  const words = terms.map(({ text }) => text);
  const hits = items.map(({ byLunarDate, byPhone, standingNote, ...client }) => {
    const marked = highlight(standingNote, words);
    const [at] = marked.ranges;
    const snippet = at ? { ...snippetOf(marked), at } : null;
    return {
      ...client,
      unfinished,
      matched: { lunarBirthDate: !!byLunarDate, phone: !!byPhone, standingNote: snippet },
    };
  });
  return { items: hits, next };
}

/** How many `searchClients` finds in all. `unfinished` is that of its hits. */
export async function countFoundClients(db: Database, query: string, unfinished: boolean, request: SearchRequest = {}) {
  const { bind, bound } = binder();
  const from = matching(await readTerms(db, query, request), unfinished, request, bind);
  return unlessAborted(db, request, (sql) => countRows(sql, from, bound));
}
