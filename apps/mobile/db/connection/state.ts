import type { AccountPatch, Practitioner } from '@saju/records';
import type { Sql } from './connection';
import type { Database } from './database';

/** The database's single values. One that was never written is absent. */
type State = {
  /** As the server last gave it. */
  profile: Practitioner;
  /** Fields saved here that the server has not acknowledged. */
  profilePatch: AccountPatch;
  /** Names this database in the stamps of its saves. */
  author: string;
  accountGone: boolean;
  epoch: string;
  lastPulledAt: string | null;
  lastSyncedAt: string;
  /** Records pulled so far by a first sync, or null once it has reached the end. */
  firstSyncCount: number | null;
  firstSyncTotal: number | null;
  /** The clients that the account had, and when. */
  clientsAtSignIn: { count: number; at: string };
  /** Sync has moved records since `reconcile` last ran. A deletion may have met an edit that only this device can mend. */
  reconcileDue: boolean;
  /** Purged text may still lie in the search index or the write-ahead log. */
  scrubDue: boolean;
  /** The release whose calendar tables the cached pillars were last checked against. */
  chartsCheckedBy: string;
  /** The release that last tried to read what an earlier one could not. */
  rereadBy: string;
};

export async function readState(sql: Pick<Sql, 'all'>): Promise<Partial<State>> {
  const rows = await sql.all<{ name: string; value: string }>('SELECT name, value FROM state');
  return Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)]));
}

export async function writeState(sql: Sql, values: Partial<State>): Promise<void> {
  await sql.run(
    `INSERT INTO state SELECT value ->> 0, value ->> 1 FROM json_each($rows) WHERE true
     ON CONFLICT DO UPDATE SET value = excluded.value WHERE value <> excluded.value`,
    { rows: JSON.stringify(Object.entries(values).map(([name, value]) => [name, JSON.stringify(value)])) },
  );
}

/** For an account that is gone from the server: from now on saves fail as `accountGone`. Drafts are still kept. */
export const refuseSaves = (db: Database) => db.write('device', (tx) => writeState(tx, { accountGone: true }));
