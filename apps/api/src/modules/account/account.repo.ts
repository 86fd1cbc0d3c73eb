import { practitionerSchema, type AccountPatch, type Practitioner } from '@saju/records';
import type { Db } from '../../db/schema';

const PROFILE = practitionerSchema.keyof().options;

export function findAccount(db: Db, by: 'id' | 'email', value: string): Promise<Practitioner | undefined> {
  return db.selectFrom('accounts').select(PROFILE).where(by, '=', value).executeTakeFirst();
}

export async function addAccount(db: Db, practitioner: Practitioner) {
  await db
    .insertInto('accounts')
    .values({ ...practitioner, lastStampMs: 0 })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function updateAccount(db: Db, id: string, patch: AccountPatch): Promise<Practitioner | undefined> {
  // Setting the id to itself keeps an empty patch valid SQL.
  return db
    .updateTable('accounts')
    .set({ ...patch, id })
    .where('id', '=', id)
    .returning(PROFILE)
    .executeTakeFirst();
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
