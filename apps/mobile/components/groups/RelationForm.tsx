import { MEMBER_RELATIONS, type MemberRelation } from '@saju/records';
import { Button } from '@/components/ui/Button';
import { MenuRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { Scroll } from '@/components/ui/Scroll';
import { removeMember, setMember } from '@/db/members';
import { useAction } from '@/store/action';
import { useDb } from '@/store/practice';
import { useWords } from '@/store/preferences';

interface Props {
  groupId: string;
  clientId: string;
  /** Given for someone who is a member already. */
  relation?: MemberRelation;
  onDone: () => void;
}

/** The body of a drawer that puts a client in a group under a relation, or takes them out. */
export function RelationForm({ groupId, clientId, relation, onDone }: Props) {
  const t = useWords();
  const db = useDb();
  const change = useAction(async (to?: MemberRelation) => {
    await (to ? setMember(db, { groupId, clientId, relation: to }) : removeMember(db, { groupId, clientId }));
    onDone();
  });
  return (
    <Scroll style={{ gap: 0 }}>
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
