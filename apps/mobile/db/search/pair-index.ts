import type { Sql } from '../connection';
import type { Database } from '../database';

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
    CREATE TABLE stalePairs (seq INTEGER PRIMARY KEY, indexedText TEXT) STRICT;
    INSERT INTO stalePairs SELECT seq, NULL FROM sessions;
    CREATE TRIGGER pairsAdded AFTER INSERT ON sessions BEGIN ${markStale('new', 'NULL')} END;
    CREATE TRIGGER pairsChanged AFTER UPDATE ON sessions
      WHEN (old.topic, old.note, old.clientText, old.folded) IS NOT (new.topic, new.note, new.clientText, new.folded)
      BEGIN ${markStale('old', searchText('old'))} END;
    CREATE TRIGGER pairsRemoved AFTER DELETE ON sessions BEGIN ${markStale('old', searchText('old'))} END;`);
}

/** Each distinct pair within a word, as digits and letters. Changing this takes a migration that drops the index. */
function tokensOf(text: string): string[] {
  const pairs = new Set<number>();
  for (let index = 1; index < text.length; index++) {
    const first = text.charCodeAt(index - 1);
    const second = text.charCodeAt(index);
    if (first > 32 && second > 32) pairs.add((first << 16) | second);
  }
  return Array.from(pairs, (pair) => (pair >>> 0).toString(36));
}

/** Past this many, matches are so dense that the scan fills a page sooner than the candidates can be sorted. */
const MOST_CANDIDATES = 1500;

/** A JSON array of the `seq` of every session that may hold all the words, or null if the index is of no help. */
export async function findCandidates(sql: Sql, words: string[]): Promise<string | null> {
  const tokens = tokensOf(words.join(' '));
  if (tokens.length === 0) return null;
  const row = await sql.first<{ candidates: string }>(
    `SELECT json_group_array(seq) AS candidates FROM (
       SELECT seq FROM stalePairs UNION ALL SELECT rowid FROM pairs WHERE pairs MATCH $tokens LIMIT ${MOST_CANDIDATES}
     ) HAVING count(*) < ${MOST_CANDIDATES}`,
    { tokens: tokens.join(' ') },
  );
  return row?.candidates ?? null;
}

/** Characters handled in one transaction. Erasing an entry costs many times what adding it does. */
const SLICE = { characters: 40_000, sessions: 100, erasingWeight: 10 };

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
    JSON.stringify(stale.flatMap((row) => (row[column] === null ? [] : [[row.seq, tokensOf(row[column]).join(' ')]])));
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
