import { copyFileSync, existsSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { OperatorError } from '../../common/operator-error';
import { openStore, prepare, sqlitePath } from '../../db/open';
import type { Store } from '../../db/schema';
import { changeEpoch } from '../../db/settings';
import { connectSqlite } from '../../db/sqlite';
import type { Env } from '../../env';
import { countAccounts, replaceData } from './backup.repo';

// A backup is a SQLite database in the server's own format, whichever store it came from.

function closing(store: Store) {
  return { ...store, [Symbol.asyncDispose]: () => store.db.destroy() };
}

function scratchFileIn(parent: string) {
  const folder = mkdtempSync(join(parent, '.saju-backup-'));
  return { path: join(folder, 'backup.db'), [Symbol.dispose]: () => rmSync(folder, { recursive: true, force: true }) };
}

/** A mistyped DATA_DIR would otherwise give a new, empty database and a report of success. */
function openExistingStore(env: Env): Promise<Store> {
  if (!env.DATABASE_URL && !existsSync(sqlitePath(env))) {
    throw new OperatorError(`There is no database at ${sqlitePath(env)}. Set DATA_DIR or DATABASE_URL.`);
  }
  return openStore(env);
}

/** Copies one consistent moment while the server runs. The file appears only once it is whole. */
export async function backUp(env: Env, file: string): Promise<number> {
  if (existsSync(file)) throw new OperatorError(`${file} exists already. Choose another name.`);
  await using live = closing(await openExistingStore(env));
  using scratch = scratchFileIn(dirname(file));
  let accounts: number;
  {
    await using backup = closing(await prepare(connectSqlite(scratch.path)));
    await live.db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute((from) => backup.db.transaction().execute((to) => replaceData(from, to)));
    await backup.scrub();
    accounts = await countAccounts(backup.db);
  }
  renameSync(scratch.path, file);
  return accounts;
}

/** Opens a copy, because an older backup is migrated first. */
async function openBackup(file: string, copy: string): Promise<Store> {
  copyFileSync(file, copy);
  let store: Store | undefined;
  try {
    store = connectSqlite(copy);
    await countAccounts(store.db);
  } catch {
    await store?.db.destroy();
    throw new OperatorError(`${file} is not a backup of this server, or it is damaged.`);
  }
  return prepare(store);
}

/** All or nothing. The new epoch makes every phone send what the backup lacks. */
export async function restore(env: Env, file: string, replace: boolean): Promise<number> {
  using scratch = scratchFileIn(tmpdir());
  await using backup = closing(await openBackup(file, scratch.path));
  await using live = closing(await openStore(env));
  if (!replace && (await countAccounts(live.db)) > 0) {
    throw new OperatorError('The database has accounts already. Add --replace to put the backup in their place.');
  }
  await live.db.transaction().execute(async (to) => {
    await replaceData(backup.db, to);
    await changeEpoch(to);
  });
  await live.scrub();
  return await countAccounts(live.db);
}

/** For a database that was put back by other means, such as pg_restore or a disk snapshot. */
export async function startNewEpoch(env: Env): Promise<void> {
  await using live = closing(await openExistingStore(env));
  await changeEpoch(live.db);
}
