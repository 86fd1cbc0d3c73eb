// 김민지님, 민지 씨 and 김민지의 are a name, while 선생님, 아가씨 and 고양이 are words. Only the clients' names tell which.
import { wordsOf } from '@/lib/search/fold';
import { type Term, termsOf } from '@/lib/search/terms';
import type { Database } from '../connection/database';
import { type SearchRequest, unlessAborted } from './request';

const LETTERS = '가-힣a-z';
const TITLE = ' ?(?:고객님|님|씨)|고객|(?:선생|사장|사모|대표)님';
const PARTICLE = '이?[가는를의도랑]|[이은을와과께]|께서|에게|한테';
const ADDRESSED = new RegExp(`(?<=^| )([${LETTERS}]{2,}?)(${TITLE})?(${PARTICLE})?(?= |$)`, 'g');

/** The longest of these with which a client's name ends. */
const ENDING_A_NAME = `
  SELECT value FROM json_each($readings)
  WHERE EXISTS (SELECT 1 FROM clients WHERE shown AND nameKey || ' ' GLOB '*' || value || '[^${LETTERS}]*')
  ORDER BY length(value) DESC`;

/** The query's terms, without a title or particle that follows a client's name or given name. */
export async function readTerms(db: Database, query: string, request: SearchRequest): Promise<Term[]> {
  if (termsOf(query).length === 0) return [];
  let plain = wordsOf(query).join(' ');
  for (const { 0: typed, 1: stem = '', index } of [...plain.matchAll(ADDRESSED)].reverse()) {
    if (typed === stem) continue;
    // The name itself may end like either: 김지은이 is 김지은, and 이하님은 is 이하님.
    const readings = JSON.stringify(
      [...typed.slice(stem.length - 1)].map((_, more) => typed.slice(0, stem.length + more)),
    );
    const name = await unlessAborted(db, request, (sql) => sql.first<{ value: string }>(ENDING_A_NAME, { readings }));
    if (name) plain = plain.slice(0, index) + name.value + plain.slice(index + typed.length);
  }
  return termsOf(plain);
}
