import type { Database } from '../database';
import { readState } from '../state';

export type SyncProgress = {
  /** Saved records that wait for the server, and one more for changes to the profile. */
  pending: number;
  /** Records that the server refused. */
  setAside: number;
  drafts: number;
  /** When this device last had all that the server has. */
  lastSyncedAt: string | null;
  /** Records received so far by the first sync, or null once that is complete. */
  firstSyncCount: number | null;
};

export function readProgress(db: Database): Promise<SyncProgress> {
  return db.turn(async (sql) => {
    const { profilePatch = {}, lastSyncedAt = null, firstSyncCount = 0 } = await readState(sql);
    const {
      unsent = 0,
      setAside = 0,
      drafts = 0,
    } = (await sql.first<Record<string, number>>(
      `SELECT count(*) AS unsent, count(refusal) AS setAside, (SELECT count(*) FROM drafts) AS drafts
         FROM versions WHERE unsent IS NOT NULL`,
    )) ?? {};
    const pending = unsent - setAside + Math.min(Object.keys(profilePatch).length, 1);
    return { pending, setAside, drafts, lastSyncedAt, firstSyncCount };
  });
}

/** Whether this device holds anything that the server does not. If so, signing out must keep the database. */
export const holdsUnsent = ({ pending, setAside, drafts }: SyncProgress) => pending + setAside + drafts > 0;

export const hasUnsent = (db: Database): Promise<boolean> => readProgress(db).then(holdsUnsent);
