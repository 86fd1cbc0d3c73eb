import type { MemberRelation } from '@saju/records';
import { router } from 'expo-router';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { MenuRow } from '@/components/ui/MenuRow';
import { dotted } from '@/lib/format';
import type { GroupRow } from '@/store/groups/groups';
import { useWords } from '@/store/preferences';

interface Props {
  groups: (GroupRow & { relation?: MemberRelation })[];
  /** In place of opening the group. */
  onPick?: (id: string) => void;
}

const openGroup = (id: string) => router.push(`/group/${id}`);

export function GroupRows({ groups, onPick = openGroup }: Props) {
  const t = useWords();
  if (groups.length === 0)
    return <EmptyState icon="people-circle-outline" title={t.groups.empty} detail={t.groups.emptyDetail} />;
  return (
    <ListCard>
      {groups.map(({ id, name, memberCount, relation }) => (
        <MenuRow
          key={id}
          icon="people-circle-outline"
          title={name}
          detail={dotted(t.groups.memberCount(memberCount), relation && t.groups.relations[relation])}
          onPress={() => onPick(id)}
        />
      ))}
    </ListCard>
  );
}
