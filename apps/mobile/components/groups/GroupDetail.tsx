import type { Group, MemberRelation } from '@saju/records';
import { useState } from 'react';
import { MiniChart } from '@/components/chart/MiniChart';
import { ClientPicker } from '@/components/clients/ClientPicker';
import { ActionsDrawer } from '@/components/ui/ActionsDrawer';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { goBack, Header, SectionTitle } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { Drawer } from '@/components/ui/Drawer';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { deleteGroup } from '@/db/groups';
import type { Member } from '@/db/members';
import { monthDoubt } from '@/lib/chart/cautions';
import { dotted } from '@/lib/format';
import { space } from '@/lib/tokens';
import { useDb } from '@/store/practice';
import { useWords } from '@/store/preferences';
import { GroupNameForm } from './GroupNameForm';
import { PairHeadings, PairRow, pairsOf } from './PairGrid';
import { RelationForm } from './RelationForm';

interface Person {
  client: { id: string; name: string };
  relation?: MemberRelation;
}

export function GroupDetail({ group }: { group: Group & { members: Member[] } }) {
  const t = useWords();
  const db = useDb();
  const { id, name, members } = group;
  const [open, setOpen] = useState<'actions' | 'pick' | Person>();
  const close = () => setOpen(undefined);
  const clients = members.map(({ client }) => client);

  const header = (
    <Column style={{ paddingTop: space.sm }}>
      <SectionTitle title={t.groups.members} detail={t.groups.memberCount(members.length)} />
      {members.length > 0 && (
        <ListCard>
          {members.map(({ client, relation }) => (
            <MenuRow
              key={client.id}
              title={client.name}
              detail={dotted(t.groups.relations[relation], monthDoubt(t, client))}
              trailing={<MiniChart pillars={client.pillars} size={22} />}
              onPress={() => setOpen({ client, relation })}
            />
          ))}
        </ListCard>
      )}
      <SectionTitle title={t.groups.grid} />
      {members.length > 1 ? <PairHeadings /> : <Text tone="secondary">{t.groups.needsTwo}</Text>}
    </Column>
  );

  return (
    <Screen footer={<Button icon="person-add-outline" label={t.groups.addMember} onPress={() => setOpen('pick')} />}>
      <Header title={name}>
        <IconButton icon="ellipsis-horizontal" label={t.groups.actions} onPress={() => setOpen('actions')} />
      </Header>
      <List items={pairsOf(clients)} header={header} row={({ one, other }) => <PairRow one={one} other={other} />} />
      {open === 'actions' ? (
        <ActionsDrawer
          title={name}
          onClose={close}
          actions={[
            { icon: 'create-outline', title: t.groups.rename, form: <GroupNameForm group={group} onSaved={close} /> },
          ]}
          deletion={{
            title: t.groups.deleteTitle,
            detail: t.groups.deleteDetail,
            run: () => deleteGroup(db, id).then(goBack),
          }}
        />
      ) : open ? (
        <Drawer
          tall={open === 'pick'}
          title={open === 'pick' ? t.clients.choose : t.groups.relationOf(open.client.name)}
          onClose={close}
        >
          {open === 'pick' ? (
            <ClientPicker taken={clients.map((client) => client.id)} onPick={(client) => setOpen({ client })} />
          ) : (
            <RelationForm groupId={id} clientId={open.client.id} relation={open.relation} onDone={close} />
          )}
        </Drawer>
      ) : null}
    </Screen>
  );
}
