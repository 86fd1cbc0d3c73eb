import type { MemberRelation } from '@saju/records';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ChipChoice } from '@/components/ui/ChipChoice';
import { goBack } from '@/components/ui/Header';
import { firstWords } from '@/lib/format';
import { useClient } from '@/store/clients/clients';
import { handBack } from '@/store/groups/added';
import { type GroupToJoin, useFamilyId, useGroupsOf, useGroupToJoin, useGroupWrites } from '@/store/groups/groups';
import { useWords } from '@/store/preferences';
import { useDb } from '@/store/shell/practice';
import { MemberDrawer } from './MemberDrawer';

const RELATIONS: MemberRelation[] = ['spouse', 'child', 'parent', 'sibling', 'friend', 'other'];

/** Of a client's name, what fits a group's name beside "’s family". */
const FAMILY_NAME_LENGTH = 20;

/** In Add chart's address: the client whose family it adds to, a group, or that a picker awaits the client. */
export type JoiningParams = { family?: string; group?: string; picking?: string };

/** What Add chart was opened for, other than to open the new client. */
export interface Joining {
  fields?: ReactNode;
  /** Takes the clients, saved just now or here already, and gives the way on. */
  join(clientIds: string[]): Promise<() => void>;
  /** A drawer in which to choose a client instead of typing one. */
  picker?(onClose: () => void, leaveBy: (navigate: () => void) => void): ReactNode;
}

/** The choice among a client's groups and a new family. It begins at the family that the client has. */
function useFamilyChoice(clientId: string) {
  const t = useWords();
  const db = useDb();
  const [newId] = useState(() => db.newId());
  const [chosenId, choose] = useState<string>();
  const name = useClient(clientId).data?.name;
  const groups = useGroupsOf(clientId).data;
  const familyId = useFamilyId(clientId).data;
  if (!name || !groups || familyId === undefined) return undefined;
  const newName = t.groups.familyOf(firstWords(name, FAMILY_NAME_LENGTH));
  const id = chosenId ?? familyId ?? groups.find((group) => group.name === newName)?.id ?? newId;
  const names = new Map([...groups.map((group) => [group.id, group.name] as const), [newId, t.groups.newFamily]]);
  return {
    group: id === newId ? { id, newName, selfId: clientId } : { id },
    field: (
      <ChipChoice
        label={t.groups.group}
        values={[...names.keys()]}
        labelOf={(value) => names.get(value)!}
        chosen={id}
        onChoose={choose}
      />
    ),
  };
}

/** Nothing is written before `join`. */
export function useJoining(given: JoiningParams): Joining | undefined {
  const t = useWords();
  const writes = useGroupWrites();
  const [chosen, setRelation] = useState<MemberRelation>();
  const relation = chosen ?? 'other';
  const family = useFamilyChoice(given.family ?? '');
  const group: GroupToJoin = family?.group ?? { id: given.group ?? '' };
  const { self, memberIds } = useGroupToJoin(group);
  if (given.picking) {
    return {
      async join(clientIds) {
        handBack(clientIds);
        return goBack;
      },
    };
  }
  if (!group.id) return undefined;
  const onward = family ? () => router.replace(`/group/${group.id}`) : goBack;
  return {
    fields: (
      <>
        {family?.field}
        <ChipChoice
          label={self ? t.groups.relationTo(self.name) : t.groups.relation}
          values={RELATIONS}
          labelOf={(value) => t.groups.relations[value]}
          chosen={relation}
          onChoose={setRelation}
        />
      </>
    ),
    async join(clientIds) {
      // Those who are members already keep their relation.
      const joining = clientIds.filter((id) => !memberIds.includes(id));
      for (const clientId of joining) await writes.join(group, { clientId, relation });
      return group.newName && joining.length === 0 ? goBack : onward;
    },
    picker: (onClose, leaveBy) => (
      <MemberDrawer
        group={group}
        joinAs={chosen}
        taken={memberIds}
        onClose={onClose}
        onJoined={() => leaveBy(onward)}
      />
    ),
  };
}
