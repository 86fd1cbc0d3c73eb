import type { Database } from '@/db/database';
import { readProgress } from '@/db/sync/progress';
import type { AccountApi } from '@/lib/api/account-api';
import { createCycle } from './cycle';
import { isRetried, stateAfter, type SyncState, type SyncStatus } from './status';

type SyncOptions = { db: Database; api: AccountApi; onStatus(status: SyncStatus): void };

export type Sync = {
  /**
   * Syncs now or, if a sync is running, once more after it: for launch, reconnect, foreground and "Sync now".
   * Never rejects; gives the state in which it ended.
   */
  request(): Promise<SyncState>;
  /** Holds back pulls while an edit form is open. Take it before reading the record. Returns the release. */
  hold(): () => void;
  /** For good: no further request starts and no status is given. Call it before closing the database. */
  stop(): void;
};

const AFTER_SAVE_MS = 1000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

/** Syncs one database: on request, shortly after each save, when the last hold is released, and after a failure. */
export function createSync({ db, api, onStatus }: SyncOptions): Sync {
  const holds = new Set<object>();
  let state: SyncState = 'idle';
  let isStopped = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running = Promise.resolve<SyncState>(state);
  let queued: Promise<SyncState> | undefined;

  const syncOnce = createCycle({
    db,
    api,
    isFormOpen: () => holds.size > 0,
    isStopped: () => isStopped,
    onProgress: report,
  });

  async function report() {
    // A database that cannot be read has failed the sync, and every screen, already.
    const progress = await readProgress(db).catch(() => null);
    if (progress && !isStopped) onStatus({ ...progress, state });
  }

  function schedule(delayMs: number) {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(request, delayMs);
  }

  async function run(): Promise<SyncState> {
    queued = undefined;
    if (isStopped || state === 'accountDeleted') return state;
    clearTimeout(timer);
    state = 'syncing';
    void report();
    const ended = await syncOnce().catch(stateAfter);
    state = ended;
    failures = isRetried(ended) ? failures + 1 : 0;
    if (failures > 0) schedule(Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS));
    await report();
    return ended;
  }

  function request(): Promise<SyncState> {
    running = queued ??= running.then(run, run);
    return running;
  }

  function soon() {
    if (state !== 'needsSignIn') schedule(AFTER_SAVE_MS);
  }

  const unsubscribe = db.subscribe(({ origin }) => {
    if (origin !== 'save') return;
    soon();
    void report();
  });

  return {
    request,
    hold() {
      const hold = {};
      holds.add(hold);
      return () => {
        const mayHaveHeldBack = state === 'waiting' || state === 'syncing';
        if (holds.delete(hold) && holds.size === 0 && mayHaveHeldBack) soon();
      };
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
      unsubscribe();
    },
  };
}
