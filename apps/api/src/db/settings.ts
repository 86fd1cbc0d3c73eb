import type { Db, Tables } from './schema';

type Name = Tables['settings']['name'];

/** The stored value, or else `initial`, which is then stored. Processes that start together agree on one. */
export async function settleSetting(db: Db, name: Name, initial: string): Promise<string> {
  const { value } = await db
    .insertInto('settings')
    .values({ name, value: initial })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ name }))
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}

/** Makes every phone forget its cursor and send all that it holds. */
export async function changeEpoch(db: Db): Promise<void> {
  await db.updateTable('settings').set({ value: crypto.randomUUID() }).where('name', '=', 'epoch').execute();
}

export async function writeSetting(db: Db, setting: Tables['settings']): Promise<void> {
  await db
    .insertInto('settings')
    .values(setting)
    .onConflict((conflict) => conflict.column('name').doUpdateSet(setting))
    .execute();
}
