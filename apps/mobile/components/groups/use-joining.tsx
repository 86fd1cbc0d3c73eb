import type { MemberRelation } from '@saju/records';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ChipChoice } from '@/components/ui/ChipChoice';
import { goBack } from '@/components/ui/Header';
import { useGroupWrites } from '@/store/groups/groups';
import { useWords } from '@/store/preferences';

const RELATIONS: MemberRelation[] = ['spouse', 'child', 'parent', 'sibling', 'friend', 'other'];

/**
 * For Add chart opened with `?family=<client>` or `?group=<group>`, and otherwise null. `field` asks for the relation.
 * Nothing is written until `join` is given the saved clients; it returns the way on to the group.
 */
export function useJoining() {
  const t = useWords();
  const { family, group } = useLocalSearchParams<{ family?: string; group?: string }>();
  const writes = useGroupWrites();
  const [relation, setRelation] = useState<MemberRelation>('other');
  if (!family && !group) return null;
  return {
    field: (
      <ChipChoice
        label={t.groups.relation}
        values={RELATIONS}
        labelOf={(value) => t.groups.relations[value]}
        chosen={relation}
        onChoose={setRelation}
      />
    ),
    async join(clientIds: string[]): Promise<() => void> {
      let groupId = group;
      for (const clientId of clientIds.filter((id) => id !== family)) {
        if (group) await writes.join({ id: group }, { clientId, relation });
        else groupId = await writes.addToFamily(family!, { clientId, relation });
      }
      return group || !groupId ? goBack : () => router.replace(`/group/${groupId}`);
    },
  };
}
