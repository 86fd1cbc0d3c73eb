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
 * Nothing is written until `join` is given the saved client; it returns the way on to the group.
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
    async join(clientId: string): Promise<() => void> {
      if (group) return writes.join({ id: group }, { clientId, relation }).then(() => goBack);
      const groupId = await writes.addToFamily(family!, { clientId, relation });
      return () => router.replace(`/group/${groupId}`);
    },
  };
}
