import { router } from 'expo-router';
import { DefaultPlaceRow } from '@/components/account/DefaultPlaceRow';
import { DeviceSettings } from '@/components/account/DeviceSettings';
import { LeaveAccount } from '@/components/account/LeaveAccount';
import { ProfileTextRow } from '@/components/account/ProfileTextRow';
import { SyncNotices } from '@/components/sync/SyncNotices';
import { SyncRow } from '@/components/sync/SyncRow';
import { usePlanText } from '@/components/account/use-plan-text';
import { ComingYearSwitch } from '@/components/chart/ComingYearSwitch';
import { LockSettings } from '@/components/lock/LockSettings';
import { SchoolSettings } from '@/components/school/SchoolSettings';
import { Shortcuts } from '@/components/shell/Shortcuts';
import { ExportRow } from '@/components/transfer/ExportRow';
import { ListCard } from '@/components/ui/Card';
import { SectionTitle, TabHeader } from '@/components/ui/Header';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { Text } from '@/components/ui/Text';
import { useWords } from '@/store/preferences';

export default function MoreScreen() {
  const t = useWords();
  const { sections } = t.account;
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
          <MenuRow icon="help-circle-outline" title={t.account.manual} onPress={() => router.push('/manual')} />
        </ListCard>
        <SectionTitle title={sections.records} />
        <ListCard>
          <SyncRow />
          <MenuRow icon="download-outline" title={t.transfer.importRow} onPress={() => router.push('/import')} />
          <ExportRow />
          <MenuRow icon="trash-outline" title={t.bin.title} onPress={() => router.push('/bin')} />
        </ListCard>
        <SectionTitle title={sections.charts} />
        <ListCard>
          <ComingYearSwitch />
          <DefaultPlaceRow />
          <SchoolSettings />
        </ListCard>
        <SectionTitle title={sections.sheet} />
        <ListCard>
          <MenuRow icon="text" title={t.phrases.title} onPress={() => router.push('/phrases')} />
          <ProfileTextRow field="displayName" />
          <ProfileTextRow field="contactLine" />
        </ListCard>
        <SectionTitle title={sections.device} />
        <DeviceSettings />
        <LockSettings />
        <Shortcuts />
        <SectionTitle title={sections.account} />
        <ListCard>
          <MenuRow
            icon="infinite-outline"
            title={t.billing.title}
            detail={plan}
            onPress={() => router.push('/paywall')}
          />
        </ListCard>
        <LeaveAccount />
        <Text variant="detail" tone="muted" center>
          {t.account.disclaimer}
        </Text>
      </Scroll>
    </Screen>
  );
}
