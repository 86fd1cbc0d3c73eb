import { STORAGE_FULL } from '@saju/records';
import type { Database } from '../connection/database';
import { readState } from '../connection/state';
import { UNREAD } from '../writing/versions';

export type SyncProgress = {
  /** Saved records that wait for the server, and one more for changes to the profile. */
  pending: number;
  /** Records that the server refused as faulty. */
  setAside: number;
  /** Records that the server has no room for. */
  overLimit: number;
  /** Records that only a newer release can read. */
  unread: number;
  drafts: number;
  /** The last sync did not reach its end, where a note that met a deletion gets its client's name. */
  unfinished: boolean;
  accountGone: boolean;
  /** When this device last had all that the server has. */
  lastSyncedAt: string | null;
  /** Records received so far by the first sync, or null once that is complete. */
  firstSyncCount: number | null;
  firstSyncTotal: number | null;
};

export function readProgress(db: Database): Promise<SyncProgress> {
  return db.exclusively(async (sql) => {
    const { profilePatch = {}, reconcileDue = false, accountGone = false, ...state } = await readState(sql);
    const { lastSyncedAt = null, firstSyncCount = 0, firstSyncTotal = null } = state;
    const counts = await sql.first<Record<string, number>>(
      `SELECT count(*) AS unsent, count(refusal) AS refused, count(*) FILTER (WHERE refusal = '${STORAGE_FULL}') AS overLimit,
         (SELECT count(*) FROM drafts) AS drafts,
         (SELECT count(*) FROM versions WHERE kind = '${UNREAD}' AND envelope ->> '$.record.deletedAt' IS NULL) AS unread
       FROM versions WHERE unsent IS NOT NULL`,
    );
    const { unsent = 0, refused = 0, overLimit = 0, drafts = 0, unread = 0 } = counts ?? {};
    return {
      pending: unsent - refused + Math.min(Object.keys(profilePatch).length, 1),
      setAside: refused - overLimit,
      overLimit,
      unread,
      drafts,
      unfinished: reconcileDue && firstSyncCount === null,
      accountGone,
      lastSyncedAt,
      firstSyncCount,
      firstSyncTotal,
    };
  });
}

/** Whether this device holds anything that the server does not. If so, signing out must keep the database. */
export const holdsUnsent = ({ pending, setAside, overLimit, drafts, unfinished }: SyncProgress) =>
  pending + setAside + overLimit + drafts > 0 || unfinished;

export const hasUnsent = (db: Database): Promise<boolean> => readProgress(db).then(holdsUnsent);
