import type { MemberRelation } from '@saju/records';
import { getClient } from '@/db/clients';
import { getGroup, listGroups, listGroupsOfClient, saveGroup } from '@/db/groups';
import { listMembers, setMember } from '@/db/members';
import { useDb } from './practice';
import { useWords } from './preferences';
import { useRead } from './queries';

export const useGroups = () => useRead([['group', 'member', 'client'], 'groups'], listGroups);

export const useGroupsOf = (clientId: string) =>
  useRead([['group', 'member'], 'groups of', clientId], (db) => listGroupsOfClient(db, clientId));

export const useGroup = (id: string) =>
  useRead([['group', 'member', 'client'], 'group', id], async (db) => {
    const group = await getGroup(db, id);
    return group && { ...group, members: await listMembers(db, id) };
  });

export function useGroupWrites() {
  const t = useWords();
  const db = useDb();
  return {
    setMember: (member: Parameters<typeof setMember>[1]) => setMember(db, member),
    async addToFamily(selfId: string, member: { clientId: string; relation: MemberRelation }) {
      let groupId = (await listGroupsOfClient(db, selfId)).find(({ relation }) => relation === 'self')?.id;
      if (!groupId) {
        const self = await getClient(db, selfId);
        groupId = (await saveGroup(db, { id: db.newId(), name: t.groups.familyOf(self?.name.slice(0, 20) ?? '') })).id;
        await setMember(db, { groupId, clientId: selfId, relation: 'self' });
      }
      await setMember(db, { groupId, ...member });
      return groupId;
    },
  };
}
