import type { Practitioner } from '@saju/records';
import { connect, inTransaction, type Sql, type Storage } from './connection';
import { createDatabase, type Database, type Identity } from './database';
import { DbFailure, failureOf } from './failure';
import { MIGRATIONS } from '../migrations';
import { createPairIndex } from '../search/pair-index';
import { renewClientKeys } from '../search/renew-keys';
import { writeState } from './state';

type OpenOptions = Omit<Identity, 'accountId'> & {
  /** In the app, `storage` of `@/db/storage`. */
  storage: Storage;
  /** Names the account, and is the profile of a database that is new. */
  practitioner: Practitioner;
};

export const databaseName = (accountId: string) => `saju-${accountId}.db`;

// A commit is one flush, and outlasts a power cut. Freed space is zeroed, and no text goes to a temporary file.
// `createDatabase` makes the checkpoints. A long pull's transaction may outgrow the cache, rather than write its index pages several times.
const SETTINGS = `
  PRAGMA page_size = 8192;
  PRAGMA journal_mode = WAL;
  PRAGMA wal_autocheckpoint = 0;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -16000;
  PRAGMA cache_spill = -48000;`;

async function prepare(sql: Sql, { storage, practitioner }: OpenOptions) {
  // A database that is up to date gives no row, which spares a launch two round trips.
  const { version = MIGRATIONS.length, lacksIndex = 0 } =
    (await sql.first<{ version: number; lacksIndex: number }>(
      `SELECT user_version AS version, $hasFts5 AND 'pairs' NOT IN (SELECT name FROM sqlite_schema) AS lacksIndex
       FROM pragma_user_version WHERE version <> $latest OR lacksIndex`,
      { hasFts5: Number(storage.hasFts5), latest: MIGRATIONS.length },
    )) ?? {};
  if (version > MIGRATIONS.length) throw new DbFailure('newerVersion');
  await sql.exec(SETTINGS);

  if (version < MIGRATIONS.length) {
    await inTransaction(sql, async () => {
      for (const step of MIGRATIONS.slice(version).flat()) await step(sql);
      await sql.exec(`PRAGMA user_version = ${MIGRATIONS.length}`);
      await (version === 0 ? writeState(sql, { profile: practitioner }) : renewClientKeys(sql));
    });
  }
  if (lacksIndex) await inTransaction(sql, () => createPairIndex(sql));
}

/**
 * Opens the account's database, creating or migrating it. Close it before opening it again.
 * Fails as `newerVersion`, `otherTab`, `diskFull` or `cannotOpen`, and never removes a file that it cannot read.
 */
export async function openDatabase(options: OpenOptions): Promise<Database> {
  const { storage, practitioner, now, newId } = options;
  let sql: ReturnType<typeof connect> | undefined;
  try {
    sql = connect(await storage.open(databaseName(practitioner.id)));
    await prepare(sql, options);
    return createDatabase(sql, { accountId: practitioner.id, now, newId }, storage.hasFts5);
  } catch (error) {
    await sql?.close().catch(() => undefined);
    throw failureOf(error, 'cannotOpen');
  }
}
