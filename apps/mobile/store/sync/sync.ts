// What the screens show of sync, and what the practitioner can settle.
import type { Rival } from '@saju/records';
import type { ClientFields } from '@/db/clients/clients';
import { listConflictCopies } from '@/db/sessions/session-lists';
import { dismissReturns, listReturns } from '@/db/writing/returns';
import { listClientsWithRivals, listRivals, settleRival } from '@/db/sync/rivals';
import { hasUnread } from '@/db/sync/inbox';
import { deleteOrphan, listOrphans, type Orphan, rehomeOrphan } from '@/db/sync/orphans';
import { listSetAside, retrySetAside } from '@/db/sync/set-aside';
import { useSyncStatus } from '../account/account';
import { useAction } from '../data/action';
import { useDb, usePractice } from '../shell/practice';
import { useRead } from '../data/queries';

export type { Orphan } from '@/db/sync/orphans';
export type { SetAside } from '@/db/sync/set-aside';
export type { SyncStatus } from '@/sync/status';

/** The records that a notice names. Once those are seen to, it names the next. */
const NAMED = 5;

/** True until this device has once had all that the server has. Undefined for a moment at launch. */
export const useFirstSync = () => useSyncStatus(({ status }) => (status ? status.firstSyncCount !== null : undefined));

export function useSyncNow() {
  const { db, sync } = usePractice();
  return useAction(() => retrySetAside(db).finally(sync.request));
}

export const useSetAside = (count: number) =>
  useRead([['client', 'session', 'group'], 'set aside', count], (db) => listSetAside(db, NAMED)).data;

export const useReturns = () =>
  useRead([['notice', 'client', 'group'], 'returns'], (db) => listReturns(db, NAMED)).data;

export function useDismissReturns() {
  const db = useDb();
  return useAction(() => dismissReturns(db));
}

export const useClientsWithRivals = () =>
  useRead([['rival'], 'clients with rivals'], (db) => listClientsWithRivals(db, NAMED)).data;

export const useConflictCopies = () =>
  useRead([['session'], 'conflict copies'], (db) => listConflictCopies(db, NAMED)).data;

export const useConflicts = (clientId: string) =>
  useRead([['rival', 'notice'], 'conflicts', clientId], async (db) => ({
    rivals: await listRivals(db, clientId),
    isOutdated: await hasUnread(db, 'client', clientId),
  })).data;

export function useSettleRival(rival: Rival) {
  const db = useDb();
  return useAction((fields?: ClientFields) => settleRival(db, rival, fields));
}

export const useOrphans = () => useRead([['notice', 'session', 'rival', 'draft'], 'orphans'], listOrphans).data;

export function useOrphanActions(orphan: Orphan) {
  const db = useDb();
  return {
    rehome: useAction((clientId: string) => rehomeOrphan(db, orphan, clientId)),
    remove: () => deleteOrphan(db, orphan),
  };
}
