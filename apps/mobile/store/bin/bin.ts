import type { Pace } from '@saju/intake';
import { differenceInDays } from 'date-fns/differenceInDays';
import { BIN_DAYS, emptyBin, moveToBin, restoreFromBin } from '@/db/bin/bin';
import { type BinRow, countBin, countDraftsOf, listBin } from '@/db/bin/bin-lists';
import { deleteClient } from '@/db/clients/clients';
import type { DataKind } from '@/db/connection/database';
import { deleteGroup } from '@/db/groups/groups';
import { mergeClients } from '@/db/bin/merge-clients';
import { deleteSession } from '@/db/sessions/sessions';
import { withinPlan } from '../account/plan';
import { useWords } from '../preferences';
import { useDb } from '../shell/practice';
import { usePages, useRead } from '../data/queries';

export type { BinRow };

const KINDS: DataKind[] = ['client', 'session', 'group'];
const DELETE = { client: deleteClient, session: deleteSession, group: deleteGroup };

export const useBinList = (name: string) =>
  usePages([KINDS, 'bin', name], (db, page) => listBin(db, name, page), { keepLast: true });

export const useBinCount = () => useRead([KINDS, 'bin count'], countBin);

/** At the least: the days are counted from the next sync, so one that is overdue has not gone yet. */
export const daysLeft = ({ binnedAt }: BinRow, now: number) =>
  Math.max(1, BIN_DAYS - Math.max(0, differenceInDays(now, binnedAt)));

/** The sentence to add to a question before deleting, if drafts would go too. `id` is a client's, a session's or `'bin'`. */
export function useDraftWarning(id: string): string {
  const t = useWords();
  const count = useRead([[...KINDS, 'draft'], 'drafts of', id], (db) => countDraftsOf(db, id)).data;
  return count ? ` ${t.bin.draftsToo(count)}` : '';
}

export function useBin() {
  const db = useDb();
  return {
    /** False, with nothing restored, if that would be one client more than the free tier allows. */
    restore: ({ kind, id }: BinRow) => withinPlan(db, (cap) => restoreFromBin(db, kind, id, { cap })),
    remove: ({ kind, id }: BinRow) => DELETE[kind](db, id),
    empty: (pace: Pace) => emptyBin(db, pace),
  };
}

/** The ways in which a client is taken away, or takes in another. */
export function useClientMending(id: string) {
  const t = useWords();
  const db = useDb();
  return {
    remove: () => deleteClient(db, id),
    toBin: () => moveToBin(db, 'client', [id]),
    merge: (otherId: string, birthOfId: string) => mergeClients(db, { keepId: id, otherId, birthOfId }, t),
  };
}
