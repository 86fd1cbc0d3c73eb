import { PostgresAdapter, sql, type ColumnDefinitionBuilder, type Kysely } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import { OperatorError } from '../common/operator-error';
import type { Db } from './schema';

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const primary = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey();

async function createTables(db: Kysely<unknown>) {
  const { schema } = db;
  const statements = [
    schema.createTable('settings').addColumn('name', 'text', primary).addColumn('value', 'text', required),
    schema
      .createTable('accounts')
      .addColumn('id', 'text', primary)
      .addColumn('email', 'text', (column) => column.notNull().unique())
      .addColumn('displayName', 'text', required)
      .addColumn('defaultPlaceId', 'text', required)
      .addColumn('sortPref', 'text', required)
      .addColumn('plan', 'text', required)
      .addColumn('planExpiresAt', 'text')
      .addColumn('lastStampMs', 'bigint', required),
    schema.createTable('deletedAccounts').addColumn('id', 'text', primary),
    schema
      .createTable('records')
      .addColumn('id', 'text', primary)
      .addColumn('accountId', 'text', required)
      .addColumn('stampMs', 'bigint', required)
      .addColumn('keptClient', 'text')
      .addColumn('bytes', 'integer', required)
      .addColumn('change', 'bytea', required),
    schema.createIndex('recordsByStamp').on('records').columns(['accountId', 'stampMs', 'bytes']),
    schema.createIndex('recordsByClient').on('records').column('keptClient'),
    schema
      .createTable('codes')
      .addColumn('emailHash', 'text', primary)
      .addColumn('codeHash', 'text', required)
      .addColumn('expiresMs', 'bigint', required)
      .addColumn('attempts', 'integer', required),
    schema
      .createTable('codeRequests')
      .addColumn('emailHash', 'text', required)
      .addColumn('addressHash', 'text', required)
      .addColumn('atMs', 'bigint', required),
    schema.createIndex('codeRequestsByEmail').on('codeRequests').column('emailHash'),
    schema.createIndex('codeRequestsByAddress').on('codeRequests').column('addressHash'),
    schema.createIndex('codeRequestsByTime').on('codeRequests').column('atMs'),
    schema
      .createTable('signIns')
      .addColumn('id', 'text', primary)
      .addColumn('accountId', 'text', required)
      .addColumn('refreshedMs', 'bigint', required),
    schema.createIndex('signInsByAccount').on('signIns').column('accountId'),
    schema
      .createTable('refreshTokens')
      .addColumn('hash', 'text', primary)
      .addColumn('signInId', 'text', (column) => column.notNull().references('signIns.id').onDelete('cascade'))
      .addColumn('parentHash', 'text'),
    schema.createIndex('refreshTokensBySignIn').on('refreshTokens').column('signInId'),
  ];
  for (const statement of statements) await statement.execute();
  // By default PostgreSQL compresses a row past 2 kB and moves it to a side table, and an ordinary note is that long.
  if (db.getExecutor().adapter instanceof PostgresAdapter)
    await sql`alter table records set (toast_tuple_target = 8160)`.execute(db);
}

async function extendAccounts(db: Kysely<unknown>) {
  const accounts = db.schema.alterTable('accounts');
  const statements = [
    accounts.addColumn('contactLine', 'text', (column) => column.notNull().defaultTo('')),
    accounts.addColumn('defaultSchool', 'text', (column) => column.notNull().defaultTo('null')),
    accounts.addColumn('storedBytes', 'bigint', (column) => column.notNull().defaultTo(0)),
    db.schema.dropIndex('recordsByClient'),
    db.schema.alterTable('records').dropColumn('keptClient'),
  ];
  for (const statement of statements) await statement.execute();
  await sql`update accounts
    set "storedBytes" = (select coalesce(sum(bytes), 0) from records where "accountId" = accounts.id)`.execute(db);
}

/** A released migration never changes: add the next one. */
const MIGRATIONS: Record<string, Migration> = {
  '001-tables': { up: createTables },
  '002-shared-server': { up: extendAccounts },
};

export async function migrate(db: Db): Promise<void> {
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } }).migrateToLatest();
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    throw new OperatorError(
      'The database was written by a newer version of this server. Run that version or a later one.',
    );
  }
  if (error) throw error;
}
