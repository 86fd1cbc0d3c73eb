import type { ErrorBoundaryProps } from 'expo-router';
import { OtherTab } from '@/components/browser/OtherTab';
import { ReleaseNotice } from '@/components/browser/ReleaseNotice';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { restart } from '@/lib/platform/host';
import { isInOtherTab, problemText } from '@/store/data/action';
import { closePractice } from '@/store/shell/open-practice';
import { useWords } from '@/store/preferences';

/** In place of a screen that crashed. An open editor has written its draft by then. */
export function Crashed({ retry }: ErrorBoundaryProps) {
  const t = useWords();
  return (
    <Screen>
      <Scroll>
        <EmptyState icon="warning-outline" title={t.common.crashed} detail={t.common.crashedDetail}>
          <Button label={t.common.retry} onPress={retry} />
          <Button kind="secondary" label={t.common.toClients} onPress={restart} />
        </EmptyState>
      </Scroll>
    </Screen>
  );
}

/** In place of the whole app, when the account's database will not open. Signing out leaves the file as it is. */
export function CannotOpen({ failure }: { failure: unknown }) {
  const t = useWords();
  return (
    <Screen>
      <Scroll>
        {isInOtherTab(failure) ? (
          <OtherTab />
        ) : (
          <EmptyState icon="lock-closed-outline" title={t.storage.cannotOpen} detail={problemText(t, failure)}>
            <ReleaseNotice />
            <Button label={t.common.retry} onPress={restart} />
            <Button kind="quiet" label={t.signIn.otherEmail} onPress={closePractice} />
          </EmptyState>
        )}
      </Scroll>
    </Screen>
  );
}
