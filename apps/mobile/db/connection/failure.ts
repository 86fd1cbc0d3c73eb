import type { z } from 'zod';

type DbFailureCode =
  /** A newer version of the app wrote the database. It was left as it is. */
  | 'newerVersion'
  /** Another browser tab holds the database. Once that tab has let go, this page must be reloaded. */
  | 'otherTab'
  | 'cannotOpen'
  | 'diskFull'
  /** Any other failure of SQLite. The transaction was rolled back. */
  | 'failed'
  | 'closed'
  /** A search was given up through its signal. */
  | 'aborted'
  /** A field breaks the record's schema; the message names it. */
  | 'invalid'
  /** One more client would pass the cap that the caller gave. */
  | 'clientCap'
  /** The record, or one that it belongs to, no longer exists. */
  | 'gone'
  /** The account was deleted, so a record saved here would never leave the device. */
  | 'accountGone';

/** What every function of the database rejects with, the engine's errors for an impossible birth aside. */
export class DbFailure extends Error {
  override readonly name = 'DbFailure';

  constructor(
    readonly code: DbFailureCode,
    message: string = code,
  ) {
    super(message);
  }
}

/** expo-sqlite passes on messages only: SQLite's own, or in a browser those of the file system. */
export function failureOf(error: unknown, otherwise: DbFailureCode): DbFailure {
  if (error instanceof DbFailure && error.code !== 'failed') return error;
  const message = String(error);
  if (/disk is full|QuotaExceeded/.test(message)) return new DbFailure('diskFull', message);
  if (/NoModificationAllowed|Invalid VFS state/.test(message)) return new DbFailure('otherTab', message);
  return new DbFailure(otherwise, message);
}

export function checked<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  throw new DbFailure('invalid', error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('; '));
}
