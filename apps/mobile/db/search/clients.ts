import { dateCandidates } from '@saju/intake/typed';
import { wordsOf } from '@/lib/search/fold';
import { namePattern } from '@/lib/search/name-pattern';
import { CLIENT_ORDERS, CLIENT_ROW, type ClientRow } from '../client-list';
import type { Database } from '../database';
import { pageOf, paging, type Page } from '../page';
import { decode } from '../tables';
import { LONGEST_QUERY, searchTurn, type SearchRequest } from './request';

export type ClientHit = ClientRow & {
  /** The first of these that matched. */
  matched: 'name' | 'solarBirthDate' | 'lunarBirthDate' | 'memo' | 'phone';
  memo: string;
  phone: string;
};

/** Fewer digits would match too many numbers, and every date while it is being typed. */
const SHORTEST_PHONE_END = 4;

const MATCHED = `
  CASE
    WHEN nameKey GLOB $name THEN 'name'
    WHEN solarBirthDate IN (SELECT value FROM json_each($dates)) THEN 'solarBirthDate'
    WHEN lunarBirthDate IN (SELECT value FROM json_each($dates)) THEN 'lunarBirthDate'
    WHEN instr(memoKey, $firstWord)
      AND NOT EXISTS (SELECT 1 FROM json_each($words) WHERE NOT instr(memoKey, value)) THEN 'memo'
    WHEN phoneKey GLOB $phoneEnd THEN 'phone'
  END`;

/**
 * Clients, in name order, by any part of the name or its initial consonants, solar or lunar birth date, words of the
 * memo tags, or the last four or more digits of the phone. An empty query finds nobody.
 */
export async function searchClients(
  db: Database,
  query: string,
  request: SearchRequest = {},
): Promise<Page<ClientHit>> {
  const words = query.length > LONGEST_QUERY ? [] : wordsOf(query);
  const [firstWord] = words;
  if (!firstWord) return { items: [], next: null };

  const digits = query.normalize('NFKC').replace(/[\s().+-]/g, '');
  const { cursorColumn, pastCursor, orderAndLimit, params } = paging(CLIENT_ORDERS.name, request);
  const rows = await searchTurn(db, request, (sql) =>
    sql.all<Record<string, unknown>>(
      `SELECT ${CLIENT_ROW}, memo, phone, ${MATCHED} AS matched, ${cursorColumn} FROM clients
       WHERE shown AND ${pastCursor} AND matched IS NOT NULL ${orderAndLimit}`,
      {
        ...params,
        name: namePattern(query),
        dates: JSON.stringify(dateCandidates(query)),
        firstWord,
        words: JSON.stringify(words),
        phoneEnd: digits.length >= SHORTEST_PHONE_END && /^\d+$/.test(digits) ? `*${digits}` : null,
      },
    ),
  );
  return pageOf<ClientHit>(decode(rows), request);
}
