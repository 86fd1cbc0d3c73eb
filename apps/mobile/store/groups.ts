import { getGroup, listGroups, listGroupsOfClient } from '@/db/groups';
import { listMembers } from '@/db/members';
import { useRead } from './queries';

export const useGroups = () => useRead([['group', 'member', 'client'], 'groups'], listGroups);

export const useGroupsOf = (clientId: string) =>
  useRead([['group', 'member'], 'groups of', clientId], (db) => listGroupsOfClient(db, clientId));

export const useGroup = (id: string) =>
  useRead([['group', 'member', 'client'], 'group', id], async (db) => {
    const group = await getGroup(db, id);
    return group && { ...group, members: await listMembers(db, id) };
  });
