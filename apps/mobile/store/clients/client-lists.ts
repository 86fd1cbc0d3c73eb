import type { SortPref } from '@saju/records';
import { useEffect } from 'react';
import { create } from 'zustand';
import { type ClientRow, findNextPlanned, listClients, listInitials } from '@/db/clients/client-list';
import { countClients } from '@/db/clients/clients';
import type { Database } from '@/db/connection/database';
import { isPlanned } from '@/lib/forms/session-form';
import { initialOf } from '@/lib/search/initials';
import { useNow } from '../shell/clock';
import { type Key, type PageReader, readFirstPage, refreshQueries, usePages, useRead } from '../data/queries';

export type { ClientRow };

const clientPages = (sort: SortPref, initial?: string): [Key, PageReader<ClientRow>] => [
  [['client', 'session'], 'clients', sort, initial],
  (db, page) => listClients(db, sort, { ...page, initial }),
];

export const useClientList = (sort: SortPref, initial?: string) =>
  usePages(...clientPages(sort, initial), { keepLast: true });

export const readFirstClients = (db: Database, sort: SortPref) => readFirstPage(db, ...clientPages(sort));

export const useInitials = () => useRead([['client'], 'initials'], listInitials);

const useIndex = create((): { letter?: string } => ({}));

const chooseLetter = (letter: string | undefined) => useIndex.setState({ letter });

/** The letter that narrows the list, until the list goes. */
export function useIndexLetter() {
  useEffect(() => () => chooseLetter(undefined), []);
  return [useIndex(({ letter }) => letter), chooseLetter] as const;
}

/** A chosen letter must not hide those who were just saved: it becomes theirs, or All if they have several. */
export function showInIndex(names: string[]) {
  const [letter, ...more] = new Set(names.map(initialOf));
  if (useIndex.getState().letter) chooseLetter(more.length > 0 ? undefined : letter);
}

/** Has the lists read again when the time of a planned visit comes, which makes it the last visit. */
export function useVisitsComingDue(): void {
  const next = useRead([['session'], 'next planned'], findNextPlanned).data;
  const now = useNow();
  useEffect(() => {
    if (next && !isPlanned(next, now)) refreshQueries(['session']);
  }, [next, now]);
}

export const useClientCount = () => useRead([['client'], 'client count'], countClients);
