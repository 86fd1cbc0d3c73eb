import { moveToBin } from '@/db/bin';
import { deleteGroup, getGroup, type GroupRow, listGroups, listGroupsOfClient, saveGroup } from '@/db/groups';
import { addToFamily, listMembers, type Relative, removeMember, setMember } from '@/db/members';
import { firstWords } from '@/lib/format';
import { useDb } from './practice';
import { useWords } from './preferences';
import { useRead } from './queries';

export type { GroupRow };
export type { Member } from '@/db/members';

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
