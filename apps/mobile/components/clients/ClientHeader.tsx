import type { Client } from '@saju/records';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MergeClients } from '@/components/bin/MergeClients';
import { NewSessionButton } from '@/components/sessions/NewSessionButton';
import { ActionsDrawer } from '@/components/ui/ActionsDrawer';
import { goBack, Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { useTheme } from '@/components/ui/theme';
import { toast } from '@/components/ui/Toasts';
import { space } from '@/lib/tokens';
import { useClientMending, useDraftWarning } from '@/store/bin/bin';
import { useWords } from '@/store/preferences';
import { useHistoriesWarning, useSessionCount } from '@/store/sessions/sessions';
import { ClientHero } from './ClientHero';

function ClientMenu({ client, onClose }: { client: Client; onClose: () => void }) {
  const t = useWords();
  const { id, name } = client;
  const { remove, toBin } = useClientMending(id);
  const sessions = useSessionCount(id).data ?? 0;
  const drafts = useDraftWarning(id);
  const histories = useHistoriesWarning(id);
  async function leaveAfter(work: () => Promise<unknown>, done: string) {
    await work();
    goBack();
    toast(done);
  }
  return (
    <ActionsDrawer
      title={name}
      onClose={onClose}
      actions={[
        { icon: 'create-outline', title: t.common.edit, onPress: () => router.push(`/client/${id}/edit`) },
        {
          icon: 'heart-outline',
          title: t.compare.compatibility,
          onPress: () => router.push(`/compatibility?client=${id}`),
        },
        { icon: 'git-compare-outline', title: t.compare.action, onPress: () => router.push(`/compare?client=${id}`) },
        {
          icon: 'person-add-outline',
          title: t.groups.addFamily,
          onPress: () => router.push(`/client/new?family=${id}`),
        },
        {
          icon: 'git-merge-outline',
          title: t.takingBack.mergeTitle,
          tall: true,
          form: <MergeClients client={client} onDone={onClose} />,
        },
      ]}
      deletion={{
        title: t.clients.deleteTitle(name),
        detail: t.clients.deleteDetail(sessions) + histories + drafts,
        run: () => leaveAfter(remove, t.clients.deleted),
        toBin: () => leaveAfter(toBin, t.bin.moved),
      }}
    />
  );
}

interface Props {
  client: Client;
  /** The hero has scrolled away. */
  named: boolean;
  /** It holds the hero and New session too. */
  wide: boolean;
}

/** Back, and all that can be done with a client. */
export function ClientHeader({ client, named, wide }: Props) {
  const t = useWords();
  const { id, name } = client;
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const [open, setOpen] = useState(false);
  return (
    <View
      style={{
        paddingTop: top,
        paddingBottom: wide ? space.xs : 0,
        backgroundColor: wide ? colors.page : colors.soft[0],
      }}
    >
      <Header title={named ? name : undefined} body={wide && <ClientHero plain client={client} />}>
        <IconButton icon="eye-outline" label={t.shown.title} onPress={() => router.push(`/show/${id}`)} />
        <IconButton icon="document-text-outline" label={t.sheet.export} onPress={() => router.push(`/sheet/${id}`)} />
        <IconButton icon="ellipsis-horizontal" label={t.clients.actions} onPress={() => setOpen(true)} />
        {wide && <NewSessionButton fill={false} client={client} />}
      </Header>
      {open && <ClientMenu client={client} onClose={() => setOpen(false)} />}
    </View>
  );
}
