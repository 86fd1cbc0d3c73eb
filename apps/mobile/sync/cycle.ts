import { TOO_LARGE, type PullResponse } from '@saju/records';
import type { Database } from '@/db/connection/database';
import { acceptProfile } from '@/db/account/profile';
import { readState } from '@/db/connection/state';
import { applyPages } from '@/db/sync/inbox';
import { acknowledge, readPush, startEpoch } from '@/db/sync/outbox';
import { reconcile } from '@/db/sync/reconcile';
import { retrySetAside } from '@/db/sync/set-aside';
import type { AccountApi } from '@/lib/api/account-api';
import { failedWith, isUnreachable } from '@/lib/api/failure';
import { createBatchSize } from './batch-size';

type CycleOptions = {
  db: Database;
  api: AccountApi;
  /** Once true, no further request starts. */
  isStopped(): boolean;
  /** After each batch pushed and each run of pages applied. */
  onProgress(): void;
};

/**
 * Each transaction rewrites much of every index, so a long pull applies its pages in runs. The first is one page, for
 * the first rows to show soon, and each is twice the last, up to this many pages or this much waiting.
 */
const RUN = { pages: 24, ms: 5000 };

/** Handles a failure by doing `next` all the same, unless the server is out of reach, and then passing the failure on. */
const despite = (next: () => Promise<void>) => async (error: unknown) => {
  if (!isUnreachable(error)) await next();
  throw error;
};

/** Gives the function that syncs once: push, pull, reconcile, profile. It must not be called again before it ends. */
export function createCycle({ db, api, isStopped, onProgress }: CycleOptions) {
  const [pushSize, pullSize] = [createBatchSize(), createBatchSize()];

  /** False if nothing was unsent. */
  async function pushAll(): Promise<boolean> {
    let hasPushed = false;
    let hasDeleted = false;
    for (let batch; !isStopped() && (batch = await readPush(db, pushSize.bytes())); hasPushed = true) {
      const { request, isFull, isOversize } = batch;
      const answer = await pushSize
        .timed(
          () => api.push(request),
          () => isFull,
        )
        .catch((error: unknown) => {
          // No smaller request could carry it, so it would stand in the way of all that follows.
          if (isOversize && failedWith(error, 'too_large')) return { rejected: [{ index: 0, reason: TOO_LARGE }] };
          throw error;
        });
      await acknowledge(db, batch, answer);
      hasDeleted ||= request.changes.some(
        ({ record }, at) => record.deletedAt && answer.rejected.every(({ index }) => index !== at),
      );
      onProgress();
    }
    // A deletion may have made room on a server that was full.
    if (hasDeleted) await retrySetAside(db, { onlyOverLimit: true });
    return hasPushed;
  }

  /** Gives the last page. What has arrived is applied even if the next request fails. */
  async function pullRun(mostPages: number): Promise<PullResponse | undefined> {
    const state = await readState(db);
    const pages: PullResponse[] = [];
    const untilMs = Date.now() + RUN.ms;
    try {
      do {
        const { epoch, lastPulledAt } = pages.at(-1) ?? state;
        const query = { epoch, since: lastPulledAt ?? undefined, bytes: pullSize.bytes() };
        pages.push(
          await pullSize.timed(
            () => api.pull(query),
            ({ hasMore }) => hasMore,
          ),
        );
      } while (pages.at(-1)?.hasMore && pages.length < mostPages && Date.now() < untilMs && !isStopped());
    } finally {
      if (pages.length > 0) await applyPages(db, pages);
    }
    return pages.at(-1);
  }

  /** A push that fails holds back no pull: its failure is thrown once all has arrived. */
  async function syncRecords() {
    let failure: unknown;
    const push = () =>
      pushAll().catch((error: unknown) => {
        if (failedWith(error, 'epoch_mismatch')) throw error;
        failure = error;
        return false;
      });
    await push();
    for (let mostPages = 1; !isStopped(); mostPages = Math.min(mostPages * 2, RUN.pages)) {
      const last = await pullRun(mostPages);
      if (last && !last.hasMore) await reconcile(db, last.now);
      onProgress();
      const hasPushed = !failure && (await push());
      if (!hasPushed && !last?.hasMore) break;
    }
    if (failure) throw failure;
  }

  async function syncRecordsInEpoch(): Promise<void> {
    try {
      await syncRecords();
    } catch (error) {
      if (!failedWith(error, 'epoch_mismatch') || !error.epoch) throw error;
      await startEpoch(db, error.epoch);
      await syncRecordsInEpoch();
    }
  }

  async function syncProfile() {
    if (isStopped()) return;
    const { profilePatch = {} } = await readState(db);
    const fetchProfile = async () => acceptProfile(db, await api.getAccount(), {});
    if (Object.keys(profilePatch).length === 0) return fetchProfile();
    const patched = await api.patchAccount(profilePatch).catch(despite(fetchProfile));
    await acceptProfile(db, patched, profilePatch);
  }

  return () => syncRecordsInEpoch().then(syncProfile, despite(syncProfile));
}
