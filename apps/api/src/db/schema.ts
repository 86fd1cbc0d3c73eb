import type { Practitioner } from '@saju/records';
import type { Kysely } from 'kysely';

/** Only text, bytes and whole numbers, which both stores hand back alike. Times are milliseconds since 1970. */
export type Tables = {
  settings: { name: 'epoch' | 'secret' | 'probe'; value: string };
  accounts: Omit<Practitioner, 'defaultSchool'> & {
    /** As JSON. */
    defaultSchool: string;
    lastStampMs: number;
    /** The sum of its records' `bytes`. */
    storedBytes: number;
  };
  /** Tells a phone that its account was deleted from one that a restored backup merely lacks. */
  deletedAccounts: { id: string };
  records: {
    /** The account's id and the record's key. */
    id: string;
    accountId: string;
    stampMs: number;
    bytes: number;
    /** The JSON that a pull returns, in UTF-8. */
    change: Uint8Array;
  };
  codes: { emailHash: string; codeHash: string; expiresMs: number; attempts: number };
  codeRequests: { emailHash: string; addressHash: string; atMs: number };
  signIns: { id: string; accountId: string; refreshedMs: number };
  refreshTokens: { hash: string; signInId: string; parentHash: string | null };
};

export type Db = Kysely<Tables>;

export type Store = {
  db: Db;
  /** Clears deleted text out of the store's files, as far as the store allows. */
  scrub(): Promise<void>;
};
