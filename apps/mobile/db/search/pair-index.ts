import { APOSTROPHES, ignoresSpaces } from '@/lib/search/fold';
import type { Sql } from '../connection/connection';
import type { Database } from '../connection/database';
import { binder } from './conditions';

// FTS5's own tokenizers cannot find a two-syllable word inside a longer one, so the index holds each session's pairs of
// neighbouring characters, without their order. It only narrows the candidates: the scan's own test has the last word.

const searchText = (row: string) =>
  `coalesce(${row}.folded, lower(${row}.topic || char(10) || ${row}.note || char(10) || ${row}.clientText))`;

const markStale = (row: string, indexedText: string) =>
  `INSERT INTO stalePairs VALUES (${row}.seq, ${indexedText}) ON CONFLICT DO NOTHING;`;

/**
 * A write only notes that the session's entry is stale, so saves and pulls do not pay for the index; a stale session is
 * a candidate for every query. `indexedText` is what the index still holds, which FTS5 must be given to remove it.
 */
export function createPairIndex(sql: Sql): Promise<void> {
  return sql.exec(`
    CREATE VIRTUAL TABLE pairs USING fts5 (tokens, content = '', detail = none, columnsize = 0, tokenize = ascii);
    INSERT INTO pairs (pairs, rank) VALUES ('secure-delete', 1);
    -- Each slice adds a segment. Merged sixteen at a time rather than four, an entry is rewritten half as often.
    INSERT INTO pairs (pairs, rank) VALUES ('automerge', 16), ('crisismerge', 32);
    CREATE TABLE stalePairs (seq INTEGER PRIMARY KEY, indexedText TEXT) STRICT;
    INSERT INTO stalePairs SELECT seq, NULL FROM sessions;
    CREATE TRIGGER pairsAdded AFTER INSERT ON sessions BEGIN ${markStale('new', 'NULL')} END;
    CREATE TRIGGER pairsChanged AFTER UPDATE ON sessions
      WHEN (old.topic, old.note, old.clientText, old.folded) IS NOT (new.topic, new.note, new.clientText, new.folded)
      BEGIN ${markStale('old', searchText('old'))} END;
    CREATE TRIGGER pairsRemoved AFTER DELETE ON sessions BEGIN ${markStale('old', searchText('old'))} END;`);
}

const SPACE = 32;
const isSyllable = (unit: number) => unit >= 0xac00 && unit <= 0xd7a3;

/** A pair with spaces between has a token of its own, so that it is no candidate for a two-syllable word. */
const APART = 2 ** 32;

/** Writing out a number this large is slow, and notes use the same few thousand pairs over and over. */
const tokens = new Map<number, string>();
const MOST_TOKENS_KEPT = 50_000;

function tokenOf(pair: number): string {
  let token = tokens.get(pair);
  if (token === undefined) {
    if (tokens.size === MOST_TOKENS_KEPT) tokens.clear();
    tokens.set(pair, (token = pair.toString(36)));
  }
  return token;
}

/** Each distinct pair within a word, or of syllables across spaces. Changing this takes a migration that empties the index. */
function pairsOf(text: string): number[] {
  const pairs = new Set<number>();
  let first = 0;
  let apart = false;
  for (let index = 0; index < text.length; index++) {
    const second = text.charCodeAt(index);
    if (second !== SPACE) {
      const isPair = apart ? isSyllable(first) && isSyllable(second) : first > SPACE && second > SPACE;
      if (isPair) pairs.add(first * 0x10000 + second + (apart ? APART : 0));
      first = second;
    }
    apart = second === SPACE;
  }
  return [...pairs];
}

/** In FTS5's syntax. Empty for a word of one character. */
function queryOf(word: string): string {
  const either = (pair: number) => `(${tokenOf(pair)} OR ${tokenOf(pair + APART)})`;
  return pairsOf(word.replace(APOSTROPHES, ' '))
    .map(ignoresSpaces(word) ? either : tokenOf)
    .join(' AND ');
}

/** A word that a session must hold, unless it is of one of the clients in `clientIds`, a JSON array. */
export type Sought = { word: string; clientIds: string | null };

/** Past this many, matches are so dense that the scan fills a page sooner than the candidates can be sorted. */
export const MOST_CANDIDATES = 1500;

/** A JSON array of the `seq` of every session that may match, or null if the index is of no help. */
export async function findCandidates(sql: Sql, sought: Sought[]): Promise<string | null> {
  const { bind, bound } = binder();
  const holding = (query: string) => `SELECT rowid AS seq FROM pairs WHERE pairs MATCH ${bind(query)}`;
  const indexed = sought.map((one) => ({ ...one, query: queryOf(one.word) })).filter(({ query }) => query);
  const inText = indexed.filter(({ clientIds }) => !clientIds).map(({ query }) => query);

  const sets = indexed.flatMap(({ query, clientIds }) =>
    clientIds
      ? `${holding(query)} UNION ALL
         SELECT seq FROM sessions WHERE shown AND clientId IN (SELECT value FROM json_each(${bind(clientIds)}))`
      : [],
  );
  if (inText.length > 0) sets.unshift(holding(inText.join(' AND ')));
  else if (indexed.length > 0 && indexed.length === sought.length)
    sets.unshift(holding(indexed.map(({ query }) => query).join(' OR ')));
  const [first, ...others] = sets;
  if (!first) return null;

  const row = await sql.first<{ candidates: string }>(
    `SELECT json_group_array(seq) AS candidates FROM (
       SELECT seq FROM stalePairs UNION ALL
       SELECT seq FROM (${first}) WHERE true ${others.map((set) => `AND +seq IN (${set})`).join(' ')}
       LIMIT ${MOST_CANDIDATES}
     ) HAVING count(*) < ${MOST_CANDIDATES}`,
    bound,
  );
  return row?.candidates ?? null;
}

/** Characters handled in one transaction. Erasing an entry costs many times what adding it does. */
const SLICE = { characters: 120_000, sessions: 300, erasingWeight: 30 };

async function indexSlice(sql: Sql, among: string): Promise<boolean> {
  const stale = await sql.all<{ seq: number; indexedText: string | null; text: string | null }>(
    `SELECT seq, indexedText, text FROM (
       SELECT *, total(coalesce(length(text), 0) + ${SLICE.erasingWeight} * coalesce(length(indexedText), 0))
         OVER (ORDER BY seq ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING) AS before
       FROM (
         SELECT seq, indexedText, ${searchText('sessions')} AS text FROM stalePairs LEFT JOIN sessions USING (seq)
         WHERE ${among} ORDER BY seq LIMIT ${SLICE.sessions}
       )
     ) WHERE before < ${SLICE.characters} ORDER BY seq`,
  );
  const last = stale.at(-1);
  if (!last) return false;

  const entries = (column: 'indexedText' | 'text') =>
    JSON.stringify(
      stale.flatMap((row) => (row[column] === null ? [] : [[row.seq, pairsOf(row[column]).map(tokenOf).join(' ')]])),
    );
  await sql.run(
    `INSERT INTO pairs (pairs, rowid, tokens) SELECT 'delete', value ->> 0, value ->> 1 FROM json_each($entries)`,
    { entries: entries('indexedText') },
  );
  await sql.run('INSERT INTO pairs (rowid, tokens) SELECT value ->> 0, value ->> 1 FROM json_each($entries)', {
    entries: entries('text'),
  });
  await sql.run(`DELETE FROM stalePairs WHERE ${among} AND seq <= $seq`, { seq: last.seq });
  return true;
}

async function indexAll(db: Database, among: string): Promise<void> {
  let more = db.hasPairIndex;
  while (more) more = await db.write('device', (tx) => indexSlice(tx, among));
}

/** Brings the index up to date, a slice at a time, letting other work in between. Search is right without it. */
export const updatePairIndex = (db: Database) => indexAll(db, 'true');

/** Takes replaced and purged text out of the index, without waiting for new text to go in. */
export const eraseStalePairs = (db: Database) => indexAll(db, 'indexedText IS NOT NULL');
