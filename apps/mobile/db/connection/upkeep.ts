import { refreshCharts } from '../clients/charts';
import type { Database } from './database';
import { updatePairIndex } from '../search/pair-index';
import { rereadUnknown } from '@/db/sync/inbox';

/** Long enough for a launch, or the screen after a save, to have read what it shows. */
const QUIET_MS = 2000;

/**
 * Keeps the cached charts and the search index up to date in the background. `release` is the app's version.
 * Returns the function that stops it.
 */
export function startUpkeep(db: Database, release: string): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running = Promise.resolve();

  async function catchUp() {
    await rereadUnknown(db, release);
    await refreshCharts(db, release);
    await updatePairIndex(db);
  }

  function schedule() {
    clearTimeout(timer);
    // After a failure, such as a full disk, the next change or launch tries again.
    timer = setTimeout(() => (running = running.then(catchUp).catch(() => undefined)), QUIET_MS);
  }

  const unsubscribe = db.subscribe(({ kinds }) => kinds.includes('session') && schedule());
  schedule();
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
