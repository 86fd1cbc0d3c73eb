import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/components/ui/theme';
import { withCommas } from '@/lib/format';
import { radius } from '@/lib/tokens';
import { useSyncStatus } from '@/store/account';
import { useWords } from '@/store/preferences';
import { useSyncNow } from '@/store/sync';

function Progress() {
  const t = useWords();
  const styles = useStyles();
  const { status } = useSyncStatus();
  const retry = useSyncNow();
  const count = status?.firstSyncCount ?? 0;
  const total = Math.max(status?.firstSyncTotal ?? 0, count);
  return (
    <>
      {total > 0 && (
        <>
          <View
            role="progressbar"
            aria-label={t.sync.fetching}
            aria-valuemin={0}
            aria-valuemax={total}
            aria-valuenow={count}
            style={styles.track}
          >
            <View style={[styles.done, { width: `${(100 * count) / total}%` }]} />
          </View>
          <Text variant="detail" tone="secondary" center>
            {t.sync.fetched(withCommas(count), withCommas(total))}
          </Text>
        </>
      )}
      {status?.hasFailed && (
        <>
          <Text variant="detail" tone="secondary" center>
            {t.sync.fetchWaits}
          </Text>
          <Button kind="quiet" label={t.sync.retry} busy={retry.busy} onPress={retry.run} />
        </>
      )}
    </>
  );
}

/** In place of an empty list, while the account may hold clients that have not arrived. */
export function FirstSync() {
  const t = useWords();
  const hasBegun = useSyncStatus(({ status }) => Boolean(status?.firstSyncCount));
  // Once records are arriving, the notice above the list says the same.
  if (hasBegun) return null;
  return (
    <EmptyState icon="cloud-download-outline" title={t.sync.fetching}>
      <Progress />
    </EmptyState>
  );
}

export function FirstSyncNotice() {
  return (
    <Notice text={useWords().sync.fetching}>
      <Progress />
    </Notice>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.line, overflow: 'hidden' },
  done: { height: 6, backgroundColor: colors.accent },
}));
