import type { Db, Tables } from '../../db/schema';

/** Writing a row that always exists makes code requests take turns, across processes too. */
export async function lockCodeRequests(db: Db) {
  await db.updateTable('settings').set({ name: 'epoch' }).where('name', '=', 'epoch').execute();
}

export async function forgetCodesBefore(db: Db, cutoffMs: number) {
  await db.deleteFrom('codeRequests').where('atMs', '<=', cutoffMs).execute();
  await db.deleteFrom('codes').where('expiresMs', '<=', cutoffMs).execute();
}

export async function requestTimes(db: Db, by: 'emailHash' | 'addressHash', hash: string): Promise<number[]> {
  const rows = await db.selectFrom('codeRequests').select('atMs').where(by, '=', hash).orderBy('atMs').execute();
  return rows.map(({ atMs }) => atMs);
}

export async function addRequest(db: Db, request: Tables['codeRequests']) {
  await db.insertInto('codeRequests').values(request).execute();
}

/** The request goes on counting against its address, which bounds the mail that one caller can have tried. */
export async function excuseEmail(db: Db, { emailHash, atMs }: Tables['codeRequests']) {
  await db
    .updateTable('codeRequests')
    .set({ emailHash: '' })
    .where('emailHash', '=', emailHash)
    .where('atMs', '=', atMs)
    .execute();
}

export async function saveCode(db: Db, code: Tables['codes']) {
  await db
    .insertInto('codes')
    .values(code)
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(code))
    .execute();
}

/** Counts before anything is compared, so that parallel guesses get no extra tries. */
export function countAttempt(db: Db, emailHash: string) {
  return db
    .updateTable('codes')
    .set((row) => ({ attempts: row('attempts', '+', 1) }))
    .where('emailHash', '=', emailHash)
    .returningAll()
    .executeTakeFirst();
}

/** False if another request spent it first. */
export async function deleteCode(db: Db, emailHash: string, codeHash: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('codes')
    .where('emailHash', '=', emailHash)
    .where('codeHash', '=', codeHash)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
