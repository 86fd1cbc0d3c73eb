import type { Group } from '@saju/records';
import { router } from 'expo-router';
import { useState } from 'react';
import { ActionsDrawer } from '@/components/ui/ActionsDrawer';
import { Button } from '@/components/ui/Button';
import { goBack, Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Flex';
import { useTheme } from '@/components/ui/theme';
import { toast } from '@/components/ui/Toasts';
import { type Member, useGroupWrites } from '@/store/groups/groups';
import { useWords } from '@/store/preferences';
import { GroupList } from './GroupList';
import { GroupNameForm } from './GroupNameForm';
import { type Chosen, MemberDrawer } from './MemberDrawer';

export function GroupDetail({ group }: { group: Group & { members: Member[] } }) {
  const t = useWords();
  const { large } = useTheme();
  const Buttons = large ? Column : Row;
  const writes = useGroupWrites();
  const { id, name, members } = group;
  const [open, setOpen] = useState<'actions' | { client?: Chosen }>();
  const close = () => setOpen(undefined);
  const addChart = () => router.push(`/client/new?group=${id}`);
  const toBin = async () => {
    await writes.moveToBin(id);
    toast(t.bin.moved);
    goBack();
  };
  return (
    <Screen
      footer={
        <Buttons gap="sm">
          <Button fill={!large} kind="secondary" label={t.groups.newChart} onPress={addChart} />
          <Button fill={!large} label={t.groups.addMember} onPress={() => setOpen({})} />
        </Buttons>
      }
    >
      <Header title={name}>
        <IconButton icon="ellipsis-horizontal" label={t.groups.actions} onPress={() => setOpen('actions')} />
      </Header>
      <GroupList members={members} onEdit={(client) => setOpen({ client })} />
      {open === 'actions' ? (
        <ActionsDrawer
          title={name}
          onClose={close}
          actions={[
            {
              icon: 'create-outline',
              title: t.groups.rename,
              form: <GroupNameForm name={name} onSave={(to) => writes.rename(id, to).then(close)} />,
            },
          ]}
          deletion={{
            title: t.groups.deleteTitle,
            detail: t.groups.deleteDetail,
            toBin,
            run: () => writes.remove(id).then(goBack),
          }}
        />
      ) : open ? (
        <MemberDrawer
          group={group}
          client={open.client}
          taken={members.map(({ client }) => client.id)}
          onClose={close}
        />
      ) : null}
    </Screen>
  );
}
