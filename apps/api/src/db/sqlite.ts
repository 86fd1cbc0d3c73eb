import { Database, type SQLQueryBindings } from 'bun:sqlite';
import { closeSync, openSync } from 'node:fs';
import { Kysely, SqliteAdapter, SqliteDialect, type SqliteDatabase } from 'kysely';
import type { Store, Tables } from './schema';

const BUSY_TIMEOUT = 'pragma busy_timeout = 5000';

/** SQLite can roll back DDL, though Kysely assumes not. Saying so makes each migration all or nothing. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

class BunSqliteDialect extends SqliteDialect {
  override createAdapter() {
    return new TransactionalAdapter();
  }
}

/** Kysely expects the statement interface of better-sqlite3. */
function forKysely(file: Database): SqliteDatabase {
  return {
    close: () => file.close(),
    get inTransaction() {
      return file.inTransaction;
    },
    prepare(sql) {
      const statement = file.query(sql);
      return {
        reader: statement.columnNames.length > 0,
        all: (values) => statement.all(...(values as SQLQueryBindings[])),
        run: (values) => statement.run(...(values as SQLQueryBindings[])),
        iterate: (values) => statement.iterate(...(values as SQLQueryBindings[])),
      };
    },
  };
}

export function connectSqlite(path: string): Store {
  // Readable by its owner alone. SQLite gives the log the same mode.
  closeSync(openSync(path, 'a', 0o600));
  const file = new Database(path);
  file.run(BUSY_TIMEOUT);
  // A page of the default size holds one ordinary note and wastes the rest.
  file.run('pragma page_size = 8192; pragma wal_autocheckpoint = 4000');
  // The journal of a many-row insert would otherwise go to a temporary file: slower, and notes outside the database.
  file.run('pragma temp_store = memory');
  // A phone forgets what was acknowledged, so a commit must outlive a power cut: hence `synchronous = full`.
  file.run('pragma journal_mode = wal; pragma synchronous = full; pragma secure_delete = on; pragma foreign_keys = on');
  const db = new Kysely<Tables>({ dialect: new BunSqliteDialect({ database: forKysely(file) }) });
  return {
    db,
    // `secure_delete` zeroes freed space, but the log keeps the old pages until it is truncated. A running backup
    // holds the log: rather than stall every request, leave it to the next scrub.
    scrub: () =>
      db.connection().execute(async () => {
        file.run('pragma busy_timeout = 0');
        try {
          file.query('pragma wal_checkpoint(truncate)').get();
        } finally {
          file.run(BUSY_TIMEOUT);
        }
      }),
  };
}
