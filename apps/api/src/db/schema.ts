import type { Practitioner } from '@saju/records';
import type { Kysely } from 'kysely';

/** Only text and whole numbers, which both stores hand back alike. Times are milliseconds since 1970. */
export type Tables = {
  settings: { name: 'epoch' | 'secret'; value: string };
  accounts: Practitioner & { lastStampMs: number };
  /** Tells a phone that its account was deleted from one that a restored backup merely lacks. */
  deletedAccounts: { id: string };
  /** `change` is the JSON that a pull returns. `keptClientId` is set for a live session only. */
  records: {
    accountId: string;
    key: string;
    stampMs: number;
    keptClientId: string | null;
    bytes: number;
    change: string;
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
