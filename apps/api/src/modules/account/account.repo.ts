import { practitionerSchema, type AccountPatch, type Practitioner } from '@saju/records';
import type { Db, Tables } from '../../db/schema';

const PROFILE = practitionerSchema.keyof().options;

const practitionerOf = (row?: Pick<Tables['accounts'], keyof Practitioner>): Practitioner | undefined =>
  row && { ...row, defaultSchool: JSON.parse(row.defaultSchool) };

export async function findAccount(db: Db, by: 'id' | 'email', value: string) {
  return practitionerOf(await db.selectFrom('accounts').select(PROFILE).where(by, '=', value).executeTakeFirst());
}

export async function addAccount(db: Db, practitioner: Practitioner) {
  await db
    .insertInto('accounts')
    .values({ ...practitioner, defaultSchool: JSON.stringify(practitioner.defaultSchool), lastStampMs: 0 })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function updateAccount(db: Db, id: string, patch: AccountPatch) {
  // Setting the id to itself keeps an empty patch valid SQL.
  const row = await db
    .updateTable('accounts')
    .set({ ...patch, defaultSchool: JSON.stringify(patch.defaultSchool), id })
    .where('id', '=', id)
    .returning(PROFILE)
    .executeTakeFirst();
  return practitionerOf(row);
}

/** The account row goes first: it is the lock that a push holds, so no push can add rows afterwards. */
export async function eraseAccount(db: Db, id: string) {
  await db.deleteFrom('accounts').where('id', '=', id).execute();
  await db.deleteFrom('records').where('accountId', '=', id).execute();
  await db.deleteFrom('signIns').where('accountId', '=', id).execute();
  await db
    .insertInto('deletedAccounts')
    .values({ id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function wasDeleted(db: Db, id: string): Promise<boolean> {
  return (await db.selectFrom('deletedAccounts').select('id').where('id', '=', id).executeTakeFirst()) !== undefined;
}
