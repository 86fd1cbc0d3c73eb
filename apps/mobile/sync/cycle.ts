import { SYNC_LIMITS } from '@saju/records';
import type { Database } from '@/db/database';
import { acceptProfile } from '@/db/profile';
import { readState } from '@/db/state';
import { applyPage, readPull } from '@/db/sync/inbox';
import { acknowledge, readPush, startEpoch } from '@/db/sync/outbox';
import { purge } from '@/db/sync/purge';
import type { AccountApi } from '@/lib/api/account-api';
import { failedWith } from '@/lib/api/failure';

type CycleOptions = {
  db: Database;
  api: AccountApi;
  isFormOpen(): boolean;
  /** Once true, no further request starts. */
  isStopped(): boolean;
  /** After each batch pushed and each page pulled. */
  onProgress(): void;
};

/** `waiting`: all is pushed, but a draft or an open form holds back the pull. */
type Outcome = 'idle' | 'waiting';

const SMALLEST_PUSH_BYTES = 16_000;

/** Gives the function that syncs once: push, pull, purge, profile. It must not be called again before it ends. */
export function createCycle({ db, api, isFormOpen, isStopped, onProgress }: CycleOptions) {
  let pushBytes: number = SYNC_LIMITS.batchBytes;

  async function pushBatch(): Promise<boolean> {
    const push = await readPush(db, pushBytes);
    if (!push) return false;
    try {
      await acknowledge(db, push, await api.push(push));
      return true;
    } catch (error) {
      // On a slow link, or behind a strict proxy, the same batch would fail forever.
      if (failedWith(error, 'timeout', 'too_large')) pushBytes = Math.max(pushBytes / 4, SMALLEST_PUSH_BYTES);
      throw error;
    }
  }

  /** One request. Null while there is more to do. */
  async function step(): Promise<Outcome | null> {
    if (await pushBatch()) return null;
    const query = await readPull(db, isFormOpen);
    if (query === 'unsent') return null;
    if (typeof query === 'string') return 'waiting';
    const page = await api.pull(query);
    const isApplied = await applyPage(db, query, page, isFormOpen);
    return isApplied && !page.hasMore ? 'idle' : null;
  }

  async function stepOrStartEpoch(): Promise<Outcome | null> {
    try {
      return await step();
    } catch (error) {
      if (!failedWith(error, 'epoch_mismatch') || !error.epoch) throw error;
      await startEpoch(db, error.epoch);
      return null;
    }
  }

  async function syncProfile() {
    const { profilePatch = {} } = await readState(db);
    const profile = await (Object.keys(profilePatch).length > 0 ? api.patchAccount(profilePatch) : api.getAccount());
    await acceptProfile(db, profile, profilePatch);
  }

  return async function syncOnce(): Promise<Outcome> {
    let outcome: Outcome | null = null;
    while (!outcome && !isStopped()) {
      outcome = await stepOrStartEpoch();
      await purge(db);
      onProgress();
    }
    pushBytes = SYNC_LIMITS.batchBytes;
    if (!isStopped()) await syncProfile();
    return outcome ?? 'waiting';
  };
}
