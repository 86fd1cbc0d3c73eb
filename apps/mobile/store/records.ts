import type { Client, SortPref } from '@saju/records';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { findSameClients, listClients } from '@/db/client-list';
import { countClients, getClient, getClients } from '@/db/clients';
import { listDrafts } from '@/db/drafts';
import { getGroup, listGroups, listGroupsOfClient } from '@/db/groups';
import { listMembers } from '@/db/members';
import { searchClients } from '@/db/search/clients';
import { searchSessions } from '@/db/search/sessions';
import { countFollowUps, countSessions, listFollowUps, listSessions, listSessionsBetween } from '@/db/session-lists';
import { getSession } from '@/db/sessions';
import { localDate } from '@/lib/format';
import { useToday } from './clock';
import { type Key, queryClient, usePages, useRead } from './queries';

export const useClientList = (sort: SortPref) =>
  usePages([['client', 'session'], 'clients', sort], (db, page) => listClients(db, sort, page), { keepLast: true });

export const useClientCount = () => useRead([['client'], 'client count'], countClients);

const clientKey = (id: string): Key => [['client'], 'client', id];

export const useClient = (id: string) => useRead(clientKey(id), (db) => getClient(db, id));

/** A client that was just saved is shown without being read back. */
export const rememberClient = (client: Client) => queryClient.setQueryData(clientKey(client.id), client);

export const useClients = (ids: string[]) =>
  useRead([['client'], 'chosen clients', ids], (db) => getClients(db, ids), { keepLast: true });

export const useSameClients = (id: string, name: string, solarBirthDate = '') =>
  useRead([['client'], 'same clients', id, name, solarBirthDate], (db) =>
    findSameClients(db, { id, name, solarBirthDate }),
  );

export const useClientSearch = (query: string) =>
  usePages([['client', 'session'], 'client search', query], (db, page) => searchClients(db, query, page), {
    keepLast: true,
  });

export const useSessionSearch = (query: string) =>
  usePages([['client', 'session'], 'session search', query], (db, page) => searchSessions(db, query, page), {
    keepLast: true,
  });

export const useSessionList = (clientId: string) =>
  usePages([['session'], 'sessions', clientId], (db, page) => listSessions(db, clientId, page));

export const useSessionCount = (clientId: string) =>
  useRead([['session'], 'session count', clientId], (db) => countSessions(db, clientId));

export const useSession = (id: string | undefined) =>
  useRead([['session'], 'session', id], async (db) => (id ? getSession(db, id) : null));

export function useSessionsOn(date: string) {
  const start = parseISO(date);
  return useRead([['client', 'session'], 'sessions on', date], (db) =>
    listSessionsBetween(db, start.toISOString(), addDays(start, 1).toISOString()),
  );
}

/** Follow-ups that are overdue, or due within the seven days from today. */
export function useFollowUps(limit: number) {
  const until = localDate(addDays(parseISO(useToday()), 6));
  return useRead(
    [['client', 'session'], 'follow-ups', until, limit],
    async (db) => ({ first: await listFollowUps(db, until, limit), count: await countFollowUps(db, until) }),
    { keepLast: true },
  );
}

export const useDrafts = () => useRead([['draft'], 'drafts'], listDrafts);

export const useGroups = () => useRead([['group', 'member', 'client'], 'groups'], listGroups);

export const useGroupsOf = (clientId: string) =>
  useRead([['group', 'member'], 'groups of', clientId], (db) => listGroupsOfClient(db, clientId));

export const useGroup = (id: string) =>
  useRead([['group', 'member', 'client'], 'group', id], async (db) => {
    const group = await getGroup(db, id);
    return group && { ...group, members: await listMembers(db, id) };
  });
