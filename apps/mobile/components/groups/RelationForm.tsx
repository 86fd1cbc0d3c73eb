import { MEMBER_RELATIONS, type MemberRelation } from '@saju/records';
import { Button } from '@/components/ui/Button';
import { MenuRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { Scroll } from '@/components/ui/Scroll';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/store/data/action';
import { type GroupToJoin, useGroupToJoin, useGroupWrites } from '@/store/groups/groups';
import { useWords } from '@/store/preferences';

interface Props {
  group: GroupToJoin;
  clientId: string;
  /** Given for someone who is a member already. */
  relation?: MemberRelation;
  onDone: () => void;
}

/** The body of a drawer that puts a client in a group under a relation, or takes them out. */
export function RelationForm({ group, clientId, relation, onDone }: Props) {
  const t = useWords();
  const { join, leave } = useGroupWrites();
  const { self } = useGroupToJoin(group);
  const change = useAction(async (to?: MemberRelation) => {
    await (to ? join(group, { clientId, relation: to }) : leave(group.id, clientId));
    onDone();
  });
  return (
    <Scroll style={{ gap: 0 }}>
      {self && self.id !== clientId && (
        <Text variant="label" tone="muted">
          {t.groups.relationTo(self.name)}
        </Text>
      )}
      {MEMBER_RELATIONS.map((value) => (
        <MenuRow
          key={value}
          title={t.groups.relations[value]}
          selected={value === relation}
          onPress={() => change.run(value)}
        />
      ))}
      {change.problem && <Notice kind="error" text={change.problem} />}
      {relation && <Button kind="danger" label={t.groups.removeMember} onPress={() => change.run()} />}
    </Scroll>
  );
}
