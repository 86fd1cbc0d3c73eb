import type { MemberRelation } from '@saju/records';
import { router } from 'expo-router';
import { MiniChart } from '@/components/chart/MiniChart';
import { Divider } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { MenuRow } from '@/components/ui/MenuRow';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { peopleOf, type Person } from '@/lib/compare/people';
import { caveatsOf } from '@/lib/compare/person-text';
import { dotted } from '@/lib/format';
import { space } from '@/lib/tokens';
import type { Member } from '@/store/groups/groups';
import { useWords } from '@/store/preferences';
import type { Chosen } from './MemberDrawer';
import { PairHeadings, PairRow } from './PairGrid';

type Item = { id: string } & (
  | { kind: 'member'; person: Person; relation: MemberRelation }
  | { kind: 'grid' }
  | { kind: 'pair'; one: Person; other: Person }
);

function itemsOf(members: Member[], people: Person[]): Item[] {
  return [
    ...people.map((person, index): Item => ({
      id: person.client.id,
      kind: 'member',
      person,
      relation: members[index]!.relation,
    })),
    { id: 'grid', kind: 'grid' },
    ...people.flatMap((one, index) =>
      people
        .slice(index + 1)
        .map((other): Item => ({ id: `${one.client.id} ${other.client.id}`, kind: 'pair', one, other })),
    ),
  ];
}

function MemberRow({ person, relation, onEdit }: { person: Person; relation: MemberRelation; onEdit: () => void }) {
  const t = useWords();
  const { large } = useTheme();
  const { client, label, pillars } = person;
  return (
    <Column gap="none" testID="member">
      <Divider />
      <Row gap="xs">
        <Column fill>
          <MenuRow
            title={label}
            detail={dotted(t.groups.relations[relation], caveatsOf(t, person))}
            trailing={large || <MiniChart pillars={pillars} size={22} />}
            onPress={() => router.push(`/client/${client.id}`)}
          />
        </Column>
        <IconButton bare icon="ellipsis-vertical" label={t.groups.relationOf(label)} onPress={onEdit} />
      </Row>
    </Column>
  );
}

function GridHeading({ people }: { people: Person[] }) {
  const t = useWords();
  const hasPairs = people.length > 1;
  return (
    <Column gap="xs" style={{ paddingTop: space.lg }}>
      <SectionTitle title={t.groups.grid} />
      <Text variant="detail" tone="secondary">
        {hasPairs ? t.groups.gridOrder : t.groups.needsTwo}
      </Text>
      {hasPairs && people.some(({ otherwise }) => otherwise) && (
        <Text variant="detail" tone="caution">
          {t.groups.uncertainMark}
        </Text>
      )}
      {hasPairs && <PairHeadings />}
    </Column>
  );
}

/** A group's members and then every pair of them, as one list that is drawn as it scrolls. */
export function GroupList({ members, onEdit }: { members: Member[]; onEdit: (member: Chosen) => void }) {
  const t = useWords();
  const people = peopleOf(
    t,
    members.map(({ client }) => client),
  );
  const row = (item: Item) => {
    if (item.kind === 'grid') return <GridHeading people={people} />;
    if (item.kind === 'pair') return <PairRow one={item.one} other={item.other} />;
    const { id, person, relation } = item;
    return (
      <MemberRow person={person} relation={relation} onEdit={() => onEdit({ id, name: person.label, relation })} />
    );
  };
  return (
    <List
      items={itemsOf(members, people)}
      kindOf={({ kind }) => kind}
      row={row}
      header={
        <Column style={{ paddingVertical: space.sm }}>
          <SectionTitle title={t.groups.members} detail={t.groups.memberCount(members.length)} />
        </Column>
      }
    />
  );
}
