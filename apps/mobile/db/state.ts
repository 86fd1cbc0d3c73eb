import type { AccountPatch, Practitioner } from '@saju/records';
import type { Sql } from './connection';

/** The database's single values. One that was never written is absent. */
type State = {
  /** As the server last gave it. */
  profile: Practitioner;
  /** Fields saved here that the server has not acknowledged. */
  profilePatch: AccountPatch;
  epoch: string;
  lastPulledAt: string | null;
  lastSyncedAt: string;
  /** Records pulled so far by a first sync, or null once it has reached the end. */
  firstSyncCount: number | null;
  /** Purged text may still lie in the search index or the write-ahead log. */
  scrubDue: boolean;
  /** The release whose calendar tables the cached pillars were last checked against. */
  chartsCheckedBy: string;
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
