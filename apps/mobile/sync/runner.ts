import type { Database } from '@/db/connection/database';
import { refuseSaves } from '@/db/connection/state';
import { readProgress } from '@/db/sync/progress';
import type { AccountApi } from '@/lib/api/account-api';
import { createCycle } from './cycle';
import { isRetried, stateAfter, type SyncState, type SyncStatus } from './status';

type SyncOptions = { db: Database; api: AccountApi; onStatus(status: SyncStatus): void };

export type Sync = {
  /**
   * Syncs now or, if a sync is running, once more after it: for launch, reconnect and "Sync now".
   * Never rejects; gives the state in which it ended.
   */
  request(): Promise<SyncState>;
  /** The app has come to the front, or left it. Either way it syncs at once, but only in front does it go on asking. */
  setInFront(isInFront: boolean): void;
  /** For good: no further request starts and no status is given. Call it before closing the database. */
  stop(): void;
};

const AFTER_SAVE_MS = 1000;
const POLL_MS = 20_000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

/** Syncs one database: on request, shortly after each save, now and then while the app is in front, and after a failure. */
export function createSync({ db, api, onStatus }: SyncOptions): Sync {
  let state: SyncState = 'syncing';
  let isInFront = true;
  let isStopped = false;
  let isAsked = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running = Promise.resolve<SyncState>(state);
  let queued: Promise<SyncState> | undefined;

  const syncOnce = createCycle({ db, api, isStopped: () => isStopped, onProgress: report });

  async function report() {
    // A database that cannot be read has failed the sync, and every screen, already.
    const progress = await readProgress(db).catch(() => null);
    if (progress && !isStopped)
      onStatus({ ...progress, hasFailed: failures > 0, state: progress.accountGone ? 'accountDeleted' : state });
  }

  function schedule(delayMs: number) {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(enqueue, delayMs);
  }

  async function run(): Promise<SyncState> {
    queued = undefined;
    if (isStopped || state === 'accountDeleted') return state;
    clearTimeout(timer);
    timer = undefined;
    // A poll that finds nothing is not worth a flicker.
    if (isAsked || state !== 'idle') {
      state = 'syncing';
      void report();
    }
    isAsked = false;
    const ended = await syncOnce().then((): SyncState => 'idle', stateAfter);
    if (ended === 'accountDeleted') await refuseSaves(db).catch(() => undefined);
    state = ended;
    failures = isRetried(ended) ? failures + 1 : 0;
    if (failures > 0) schedule(Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS));
    else if (ended === 'idle' && isInFront && timer === undefined) schedule(POLL_MS);
    await report();
    return ended;
  }

  function enqueue(): Promise<SyncState> {
    running = queued ??= running.then(run, run);
    return running;
  }

  function request(): Promise<SyncState> {
    isAsked = true;
    return enqueue();
  }

  const unsubscribe = db.subscribe(({ origin }) => {
    if (origin !== 'save') return;
    void report();
    if (state === 'needsSignIn') return;
    // Android stops timers in the background, where an editor that is left may still save.
    if (isInFront) schedule(AFTER_SAVE_MS);
    else void enqueue();
  });
  void report();

  return {
    request,
    setInFront(next) {
      if (next === isInFront) return;
      isInFront = next;
      void (next ? request() : enqueue());
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
      unsubscribe();
    },
  };
}
