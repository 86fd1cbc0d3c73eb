import { FollowUpList } from '@/components/sessions/FollowUps';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useWords } from '@/store/preferences';

export default function FollowUpsScreen() {
  return (
    <Screen>
      <Header title={useWords().sessions.followUps} />
      <FollowUpList />
    </Screen>
  );
}
