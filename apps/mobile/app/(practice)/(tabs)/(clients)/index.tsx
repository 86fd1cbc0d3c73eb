import { SyncNotices } from '@/components/sync/SyncNotices';
import { LunarCheck } from '@/components/chart-form/LunarCheck';
import { ClientCounter } from '@/components/clients/ClientCounter';
import { ClientList } from '@/components/clients/ClientList';
import { SortChips } from '@/components/clients/SortChips';
import { SearchEntry } from '@/components/search/SearchEntry';
import { DraftOffers } from '@/components/sessions/DraftOffers';
import { FollowUpBanner } from '@/components/sessions/FollowUps';
import { TabHeader } from '@/components/ui/Header';
import { Later } from '@/components/ui/Later';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Flex';
import { useWords } from '@/store/preferences';

const notices = (
  <Column gap="sm" style={{ paddingTop: 4 }}>
    <Later>
      <SyncNotices />
      <LunarCheck />
      <DraftOffers />
      <FollowUpBanner />
    </Later>
  </Column>
);

export default function ClientsScreen() {
  const t = useWords();
  return (
    <Screen tab>
      <TabHeader title={t.clients.title}>
        <SearchEntry />
        <Later>
          <ClientCounter />
        </Later>
      </TabHeader>
      <SortChips />
      <ClientList notices={notices} />
    </Screen>
  );
}
