import type { Db, Tables } from '../../db/schema';

export async function addSignIn(db: Db, signIn: Tables['signIns']) {
  await db.insertInto('signIns').values(signIn).execute();
}

export async function addRefreshToken(db: Db, token: Tables['refreshTokens']) {
  await db.insertInto('refreshTokens').values(token).execute();
}

export async function forgetIdleSignIns(db: Db, accountId: string, cutoffMs: number) {
  await db.deleteFrom('signIns').where('accountId', '=', accountId).where('refreshedMs', '<=', cutoffMs).execute();
}

const signInOfToken = (db: Db, hash: string) =>
  db.selectFrom('refreshTokens').select('signInId').where('hash', '=', hash);

/** Finds the token's sign-in and locks it, unless it has been idle since `cutoffMs`. */
export function touchSignIn(db: Db, hash: string, cutoffMs: number, nowMs: number) {
  return db
    .updateTable('signIns')
    .set({ refreshedMs: nowMs })
    .where('id', '=', signInOfToken(db, hash))
    .where('refreshedMs', '>', cutoffMs)
    .returning(['id as signInId', 'accountId'])
    .executeTakeFirst();
}

/** A token's use retires its predecessor and siblings. Its own successors stay, as any one may be on its way. */
export async function retireOtherTokens(db: Db, signInId: string, hash: string) {
  await db
    .deleteFrom('refreshTokens')
    .where('signInId', '=', signInId)
    .where('hash', '!=', hash)
    .where('parentHash', 'is distinct from', hash)
    .execute();
}

/** Ends the sign-in that holds the token, or else the one that the token names. */
export async function endSignIn(db: Db, hash: string, namedId = '') {
  await db
    .deleteFrom('signIns')
    .where((row) => row.or([row('id', '=', signInOfToken(db, hash)), row('id', '=', namedId)]))
    .execute();
}

/** The server's epoch, if the sign-in and its account both stand. One query, since every request makes it. */
export async function epochForSignIn(db: Db, signInId: string): Promise<string | undefined> {
  const row = await db
    .selectFrom(['signIns', 'accounts', 'settings'])
    .select('settings.value')
    .where('signIns.id', '=', signInId)
    .whereRef('accounts.id', '=', 'signIns.accountId')
    .where('settings.name', '=', 'epoch')
    .executeTakeFirst();
  return row?.value;
}
