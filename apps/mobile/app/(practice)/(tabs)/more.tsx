import { router } from 'expo-router';
import { LeaveAccount } from '@/components/account/LeaveAccount';
import { ProfileSettings } from '@/components/account/ProfileSettings';
import { SyncNotices } from '@/components/account/SyncNotices';
import { SyncRow } from '@/components/account/SyncRow';
import { usePlanText } from '@/components/account/use-plan-text';
import { LockSettings } from '@/components/lock/LockSettings';
import { ListCard } from '@/components/ui/Card';
import { TabHeader } from '@/components/ui/Header';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { Text } from '@/components/ui/Text';
import { useWords } from '@/store/preferences';

export default function MoreScreen() {
  const t = useWords();
  const plan = usePlanText();
  return (
    <Screen tab>
      <TabHeader title={t.account.more} />
      <Scroll>
        <SyncNotices />
        <ListCard>
          <MenuRow icon="people-circle-outline" title={t.groups.title} onPress={() => router.push('/groups')} />
          <MenuRow icon="link-outline" title={t.compare.compatibility} onPress={() => router.push('/compatibility')} />
          <MenuRow icon="git-compare-outline" title={t.compare.comparison} onPress={() => router.push('/compare')} />
        </ListCard>
        <ListCard>
          <SyncRow />
          <MenuRow
            icon="infinite-outline"
            title={t.billing.title}
            detail={plan}
            onPress={() => router.push('/paywall')}
          />
        </ListCard>
        <ProfileSettings />
        <LockSettings />
        <LeaveAccount />
        <Text variant="detail" tone="muted" center>
          {t.account.disclaimer}
        </Text>
      </Scroll>
    </Screen>
  );
}
