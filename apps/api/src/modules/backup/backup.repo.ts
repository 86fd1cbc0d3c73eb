import type { Db } from '../../db/schema';
import { writeSetting } from '../../db/settings';

/** Sign-ins and codes are left out: a backup must not bring a revoked token back. */
const TABLES = ['deletedAccounts', 'accounts', 'records'] as const;
const BATCH_ROWS = 200;

async function copyTable(from: Db, to: Db, table: (typeof TABLES)[number]) {
  for (let after = ''; ;) {
    const rows = await from
      .selectFrom(table)
      .selectAll()
      .where('id', '>', after)
      .orderBy('id')
      .limit(BATCH_ROWS)
      .execute();
    const last = rows.at(-1);
    if (!last) return;
    await to
      .insertInto(table)
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    after = last.id;
  }
}

/** Replaces the accounts and records of `to`. An account that either side knows as deleted stays deleted. */
export async function replaceData(from: Db, to: Db) {
  await to.deleteFrom('accounts').execute();
  await to.deleteFrom('records').execute();
  for (const table of TABLES) await copyTable(from, to, table);

  const deleted = to.selectFrom('deletedAccounts').select('id');
  await to.deleteFrom('accounts').where('id', 'in', deleted).execute();
  await to.deleteFrom('records').where('accountId', 'in', deleted).execute();
  await to.deleteFrom('signIns').where('accountId', 'not in', to.selectFrom('accounts').select('id')).execute();

  // The secret that a server without AUTH_SECRET made for itself, from which account ids derive.
  const secret = await from.selectFrom('settings').selectAll().where('name', '=', 'secret').executeTakeFirst();
  if (secret) await writeSetting(to, secret);
}

export async function countAccounts(db: Db): Promise<number> {
  const { count } = await db
    .selectFrom('accounts')
    .select(db.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}
