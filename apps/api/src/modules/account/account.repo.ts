import { practitionerSchema, type Practitioner } from '@saju/records';
import type { Db, Tables } from '../../db/schema';

const PROFILE = practitionerSchema.keyof().options;

const rowOf = (practitioner: Practitioner) => ({
  ...practitioner,
  defaultSchool: JSON.stringify(practitioner.defaultSchool),
});

const practitionerOf = (row?: Pick<Tables['accounts'], keyof Practitioner>): Practitioner | undefined =>
  row && { ...row, defaultSchool: JSON.parse(row.defaultSchool) };

export async function findAccount(db: Db, by: 'id' | 'email', value: string) {
  return practitionerOf(await db.selectFrom('accounts').select(PROFILE).where(by, '=', value).executeTakeFirst());
}

export async function addAccount(db: Db, practitioner: Practitioner) {
  await db
    .insertInto('accounts')
    .values({ ...rowOf(practitioner), lastStampMs: 0, storedBytes: 0 })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Setting the id to itself locks the row until the transaction ends. */
export async function lockProfile(tx: Db, id: string) {
  return practitionerOf(
    await tx.updateTable('accounts').set({ id }).where('id', '=', id).returning(PROFILE).executeTakeFirst(),
  );
}

export async function saveProfile(db: Db, practitioner: Practitioner) {
  await db.updateTable('accounts').set(rowOf(practitioner)).where('id', '=', practitioner.id).execute();
}

/** The account row goes first: it is the lock that a push holds, so no push can add rows afterwards. */
export async function closeAccount(db: Db, id: string) {
  await db.deleteFrom('accounts').where('id', '=', id).execute();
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

/** Deleted accounts that still have records, because the server stopped while it erased them. */
export async function halfErasedAccounts(db: Db): Promise<string[]> {
  const rows = await db
    .selectFrom('deletedAccounts')
    .select('id')
    .where(({ exists, selectFrom }) =>
      exists(selectFrom('records').select('stampMs').whereRef('accountId', '=', 'deletedAccounts.id')),
    )
    .execute();
  return rows.map(({ id }) => id);
}

export async function eraseRecords(db: Db, accountId: string, sinceMs: number, untilMs: number) {
  await db
    .deleteFrom('records')
    .where('accountId', '=', accountId)
    .where('stampMs', '>', sinceMs)
    .where('stampMs', '<=', untilMs)
    .execute();
}
