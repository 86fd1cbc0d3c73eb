import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FirstSync } from '@/components/sync/FirstSync';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Pending } from '@/components/ui/Loaded';
import { useClientList, useIndexLetter, useInitials } from '@/store/clients/client-lists';
import { useProfile } from '@/store/shell/practice';
import { useWords } from '@/store/preferences';
import { useFirstSync } from '@/store/sync/sync';
import { ClientItem } from './ClientItem';
import { InitialIndex } from './InitialIndex';

function NoClients() {
  const t = useWords();
  const isFirstSync = useFirstSync();
  if (isFirstSync === undefined) return null;
  if (isFirstSync) return <FirstSync />;
  return (
    <EmptyState icon="people-outline" title={t.clients.empty} detail={t.clients.emptyDetail}>
      <Button
        kind="secondary"
        icon="download-outline"
        label={t.transfer.importRow}
        onPress={() => router.push('/import')}
      />
    </EmptyState>
  );
}

/** Every client in the chosen order. By name, it has an index of initials. */
export function ClientList({ notices }: { notices: ReactElement }) {
  const sort = useProfile().sortPref;
  const initials = useInitials().data ?? [];
  const [tapped, setTapped] = useIndexLetter();
  const initial = sort === 'name' ? initials.find((letter) => letter === tapped) : undefined;
  const clients = useClientList(sort, initial);
  return (
    <View style={styles.sides}>
      <View style={styles.list}>
        <List
          items={clients.data ?? []}
          restartOn={`${sort} ${initial}`}
          onEnd={clients.loadMore}
          header={notices}
          empty={clients.data ? <NoClients /> : <Pending of={clients} />}
          row={(client) => <ClientItem client={client} showsVisit={sort === 'recent'} />}
        />
      </View>
      {sort === 'name' && clients.data?.length !== 0 && (
        <InitialIndex initials={initials} chosen={initial} onChange={setTapped} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ sides: { flex: 1, flexDirection: 'row' }, list: { flex: 1 } });
