import { SyncNotices } from '@/components/account/SyncNotices';
import { ClientCounter } from '@/components/clients/ClientCounter';
import { ClientItem } from '@/components/clients/ClientItem';
import { SortChips } from '@/components/clients/SortChips';
import { DraftOffers } from '@/components/sessions/DraftOffers';
import { FollowUpBanner } from '@/components/sessions/FollowUps';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { List } from '@/components/ui/List';
import { Pending } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { useProfile } from '@/store/practice';
import { useWords } from '@/store/preferences';
import { useClientList } from '@/store/client-lists';

const notices = (
  <Column gap="sm" style={{ paddingTop: 4 }}>
    <SyncNotices />
    <DraftOffers />
    <FollowUpBanner />
  </Column>
);

export default function ClientsScreen() {
  const t = useWords();
  const sort = useProfile().sortPref;
  const clients = useClientList(sort);
  return (
    <Screen tab>
      <TabHeader title={t.clients.title}>
        <ClientCounter />
      </TabHeader>
      <SortChips />
      <List
        items={clients.data ?? []}
        restartOn={sort}
        onEnd={clients.loadMore}
        header={notices}
        empty={
          clients.data ? (
            <EmptyState icon="people-outline" title={t.clients.empty} detail={t.clients.emptyDetail} />
          ) : (
            <Pending of={clients} />
          )
        }
        row={(client) => <ClientItem client={client} showsVisit={sort === 'recent'} />}
      />
    </Screen>
  );
}
