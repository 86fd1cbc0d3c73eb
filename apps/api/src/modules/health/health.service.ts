import { randomBytes } from 'node:crypto';
import { SYNC_LIMITS } from '@saju/records';
import type { Db } from '../../db/schema';
import { writeSetting } from '../../db/settings';

/** Healthy means that the store takes a write. */
export function createHealthService(db: Db) {
  let inDoubt = false;
  let checking: Promise<void> | undefined;
  const write = (bytes: number) => writeSetting(db, { name: 'probe', value: randomBytes(bytes / 2).toString('hex') });

  async function probe() {
    // A full disk still has room for a few bytes inside the store's own files, but none for a push.
    if (inDoubt) await write(SYNC_LIMITS.bodyBytes);
    await write(16);
    inDoubt = false;
  }

  return {
    /** Checks that arrive together share one write. */
    check: () => (checking ??= probe().finally(() => (checking = undefined))),
    /** A request has failed in a way that the store may be to blame for. */
    doubt: () => void (inDoubt = true),
  };
}

export type HealthService = ReturnType<typeof createHealthService>;
