import type { Database } from '../connection/database';
import { pageOf, paging, type Page, type PageRequest } from '../reading/page';
import { countRows } from '../reading/count';
import { IN_BIN } from './bin';
import { BIN_KINDS, type BinKind, tableOf } from '../writing/tables';

export interface BinRow {
  kind: BinKind;
  id: string;
  binnedAt: string;
  /** A client's or a group's own name, or that of a session's client. */
  name: string;
  /** A client's solar birth date, or the instant of a session. */
  date: string | null;
  /** A session's topic, or else how its note begins. */
  about: string | null;
  /** The sessions that are hidden with a client. */
  sessions: number;
  /** The name of the client into whom a client was merged. */
  heir: string | null;
}

const inBin = (table: string) => `${table}.binnedAt IS NOT NULL AND ${table}.deletedAt IS NULL`;

const KINDS = [
  `SELECT 'client' AS kind, id, binnedAt, name, solarBirthDate AS date, NULL AS about
   FROM clients WHERE ${inBin('clients')}`,
  `SELECT 'session', sessions.id, sessions.binnedAt, name, at, iif(topic = '', substr(note, 1, 100), topic)
   FROM sessions CROSS JOIN clients ON clients.id = clientId WHERE ${inBin('sessions')}`,
  `SELECT 'group', id, binnedAt, name, NULL, NULL FROM groups WHERE ${inBin('groups')}`,
];

/** What went in last comes first. `name` narrows it to the names that hold that text. */
export async function listBin(db: Database, name: string, page: PageRequest = {}): Promise<Page<BinRow>> {
  const { cursorColumn, pastCursor, orderAndLimit, params } = paging(
    { columns: ['binnedAt', 'id'], direction: 'DESC' },
    page,
  );
  // With the filter inside each arm, SQLite merges the three indexes and reads one page of them.
  const arms = KINDS.map((kind) => `SELECT * FROM (${kind}) WHERE instr(lower(name), lower($name)) AND ${pastCursor}`);
  const rows = await db.all<BinRow>(
    `SELECT *, ${cursorColumn}, (SELECT count(*) FROM sessions WHERE clientId = bin.id AND shown) AS sessions,
       (SELECT name FROM clients WHERE id = (SELECT mergedInto FROM clients WHERE id = bin.id)) AS heir
     FROM (${arms.join(' UNION ALL ')} ${orderAndLimit}) AS bin`,
    { ...params, name: name.normalize('NFC').trim() },
  );
  return pageOf(rows, page);
}

export const countBin = (db: Database) =>
  countRows(db, `(${BIN_KINDS.map((kind) => `SELECT 1 FROM ${tableOf(kind)} WHERE ${IN_BIN}`).join(' UNION ALL ')})`);

/** The drafts that would go with one client or session or, given `'bin'`, with all that is in the bin. */
export const countDraftsOf = (db: Database, id: string) =>
  countRows(
    db,
    `drafts LEFT JOIN clients ON clients.id = drafts.clientId LEFT JOIN sessions ON sessions.id = drafts.id
     WHERE iif($id = 'bin', ${inBin('clients')} OR ${inBin('sessions')}, $id IN (drafts.id, drafts.clientId))`,
    { id },
  );
