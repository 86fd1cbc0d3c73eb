import { moveToBin } from '@/db/bin/bin';
import { deleteGroup, getGroup, type GroupRow, listGroups, listGroupsOfClient, saveGroup } from '@/db/groups/groups';
import { findFamily, type GroupToJoin, listMembers, type Relative, removeMember, setMember } from '@/db/groups/members';
import { useClient } from '../clients/clients';
import { useDb } from '../shell/practice';
import { query, useRead } from '../data/queries';

export type { GroupRow, GroupToJoin };
export type { Member } from '@/db/groups/members';

export const useGroups = () => useRead([['group', 'member', 'client'], 'groups'], listGroups);

export const groupsOf = (clientId: string) =>
  query([['group', 'member', 'client'], 'groups of', clientId], (db) => listGroupsOfClient(db, clientId));

export const useGroupsOf = (clientId: string) => useRead(...groupsOf(clientId));

export const useFamilyId = (clientId: string) =>
  useRead([['group', 'member'], 'family of', clientId], (db) => findFamily(db, clientId));

export const useGroup = (id: string) =>
  useRead([['group', 'member', 'client'], 'group', id], async (db) => {
    const group = await getGroup(db, id);
    return group && { ...group, members: await listMembers(db, id) };
  });

/** Who is in it, or will be, and the client from whom its relations are counted. */
export function useGroupToJoin({ id, selfId }: GroupToJoin) {
  const members = useGroup(id).data?.members ?? [];
  const founder = useClient(selfId ?? '').data;
  return {
    self: founder ?? members.find(({ relation }) => relation === 'self')?.client,
    memberIds: selfId ? [selfId] : members.map(({ client }) => client.id),
  };
}

export function useGroupWrites() {
  const db = useDb();
  return {
    newGroup: (newName: string): GroupToJoin => ({ id: db.newId(), newName }),
    join: ({ id, newName, selfId }: GroupToJoin, member: Relative) =>
      setMember(db, { groupId: id, ...member }, newName, selfId),
    leave: (groupId: string, clientId: string) => removeMember(db, { groupId, clientId }),
    rename: (id: string, name: string) => saveGroup(db, { id, name }),
    moveToBin: (id: string) => moveToBin(db, 'group', [id]),
    remove: (id: string) => deleteGroup(db, id),
  };
}
