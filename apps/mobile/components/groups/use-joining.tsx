import type { MemberRelation } from '@saju/records';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { goBack } from '@/components/ui/Header';
import { Row } from '@/components/ui/Stack';
import { useGroupWrites } from '@/store/groups';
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
      <Field label={t.groups.relation}>
        <Row wrap gap="xs" role="radiogroup" aria-label={t.groups.relation}>
          {RELATIONS.map((value) => (
            <Chip
              key={value}
              label={t.groups.relations[value]}
              selected={value === relation}
              onPress={() => setRelation(value)}
            />
          ))}
        </Row>
      </Field>
    ),
    async join(clientId: string): Promise<() => void> {
      if (group) return writes.setMember({ groupId: group, clientId, relation }).then(() => goBack);
      const groupId = await writes.addToFamily(family!, { clientId, relation });
      return () => router.replace(`/group/${groupId}`);
    },
  };
}
