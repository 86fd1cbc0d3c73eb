import type { Client } from '@saju/records';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionsDrawer } from '@/components/ui/ActionsDrawer';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { useTheme } from '@/components/ui/theme';
import { toast } from '@/components/ui/Toasts';
import { deleteClient } from '@/db/clients';
import { useDb } from '@/store/practice';
import { useWords } from '@/store/preferences';
import { useSessionCount } from '@/store/sessions';

/** Back, and all that can be done with a client. It is `named` once the hero has scrolled away. */
export function ClientHeader({ client: { id, name }, named }: { client: Client; named: boolean }) {
  const t = useWords();
  const db = useDb();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const sessions = useSessionCount(id).data ?? 0;
  const [open, setOpen] = useState(false);
  return (
    <View style={{ paddingTop: top, backgroundColor: colors.soft[0] }}>
      <Header title={named ? name : undefined}>
        <IconButton icon="document-text-outline" label={t.sheet.export} onPress={() => router.push(`/sheet/${id}`)} />
        <IconButton icon="ellipsis-horizontal" label={t.clients.actions} onPress={() => setOpen(true)} />
      </Header>
      {open && (
        <ActionsDrawer
          title={name}
          onClose={() => setOpen(false)}
          actions={[
            { icon: 'create-outline', title: t.common.edit, onPress: () => router.push(`/client/${id}/edit`) },
            {
              icon: 'git-compare-outline',
              title: t.compare.action,
              onPress: () => router.push(`/compare?client=${id}`),
            },
          ]}
          deletion={{
            title: t.clients.deleteTitle(name),
            detail: t.clients.deleteDetail(sessions),
            async run() {
              await deleteClient(db, id);
              toast(t.clients.deleted);
              router.dismissTo('/');
            },
          }}
        />
      )}
    </View>
  );
}
