import { moveToBin } from '@/db/bin/bin';
import { deleteGroup, getGroup, type GroupRow, listGroups, listGroupsOfClient, saveGroup } from '@/db/groups/groups';
import { addToFamily, listMembers, type Relative, removeMember, setMember } from '@/db/groups/members';
import { firstWords } from '@/lib/format';
import { useDb } from '../shell/practice';
import { useWords } from '../preferences';
import { useRead } from '../data/queries';

export type { GroupRow };
export type { Member } from '@/db/groups/members';

/** A group to join. One that has a `newName` is not stored until it has its first member. */
export type GroupToJoin = { id: string; newName?: string };

/** Of a client's name, what fits a group's name beside "’s family". */
const FAMILY_NAME_LENGTH = 20;

export const useGroups = () => useRead([['group', 'member', 'client'], 'groups'], listGroups);

export const useGroupsOf = (clientId: string) =>
  useRead([['group', 'member', 'client'], 'groups of', clientId], (db) => listGroupsOfClient(db, clientId));

export const useGroup = (id: string) =>
  useRead([['group', 'member', 'client'], 'group', id], async (db) => {
    const group = await getGroup(db, id);
    return group && { ...group, members: await listMembers(db, id) };
  });

export function useGroupWrites() {
  const t = useWords();
  const db = useDb();
  return {
    newGroup: (newName: string): GroupToJoin => ({ id: db.newId(), newName }),
    join: ({ id, newName }: GroupToJoin, member: Relative) => setMember(db, { groupId: id, ...member }, newName),
    addToFamily: (selfId: string, member: Relative) =>
      addToFamily(db, selfId, member, (name) => t.groups.familyOf(firstWords(name, FAMILY_NAME_LENGTH))),
    leave: (groupId: string, clientId: string) => removeMember(db, { groupId, clientId }),
    rename: (id: string, name: string) => saveGroup(db, { id, name }),
    moveToBin: (id: string) => moveToBin(db, 'group', [id]),
    remove: (id: string) => deleteGroup(db, id),
  };
}
