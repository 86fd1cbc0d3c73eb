import { SyncNotices } from '@/components/sync/SyncNotices';
import { LunarCheck } from '@/components/chart-form/LunarCheck';
import { ClientCounter } from './ClientCounter';
import { ClientList } from './ClientList';
import { SortChips } from './SortChips';
import { SearchEntry } from '@/components/search/SearchEntry';
import { DraftOffers } from '@/components/sessions/DraftOffers';
import { FollowUpBanner } from '@/components/sessions/FollowUps';
import { TabHeader } from '@/components/ui/Header';
import { Later } from '@/components/ui/Later';
import { Gutter } from '@/components/ui/Screen';
import { useTheme } from '@/components/ui/theme';
import { Column, Row } from '@/components/ui/Flex';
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

export function Clients() {
  const t = useWords();
  const { desk } = useTheme();
  return (
    <>
      <TabHeader title={t.clients.title}>
        {!desk && <SearchEntry />}
        <Later>
          <ClientCounter />
        </Later>
      </TabHeader>
      {desk && (
        <Gutter>
          <Row>
            <SearchEntry />
          </Row>
        </Gutter>
      )}
      <SortChips />
      <ClientList notices={notices} />
    </>
  );
}
