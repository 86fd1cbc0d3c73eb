import { DbFailure } from '@/db/connection/failure';
import type { SyncProgress } from '@/db/sync/progress';
import { needsSignIn } from '@/lib/api/account-api';
import { failedWith, isUnreachable } from '@/lib/api/failure';

export type SyncState =
  | 'idle'
  | 'syncing'
  /** No answer, or none in time. Like the next two, it is retried without being asked. */
  | 'offline'
  | 'diskFull'
  /** The server, or the device's database, gave an error. */
  | 'failed'
  | 'needsSignIn'
  | 'accountDeleted';

export type SyncStatus = SyncProgress & {
  state: SyncState;
  /** The last sync failed. It stays true while the next is tried. */
  hasFailed: boolean;
};

export function stateAfter(error: unknown): SyncState {
  if (failedWith(error, 'account_deleted')) return 'accountDeleted';
  if (needsSignIn(error)) return 'needsSignIn';
  if (isUnreachable(error)) return 'offline';
  return error instanceof DbFailure && error.code === 'diskFull' ? 'diskFull' : 'failed';
}

export const isRetried = (state: SyncState) => state === 'offline' || state === 'diskFull' || state === 'failed';
