import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { ProgressTrack } from '@/components/ui/ProgressTrack';
import { Text } from '@/components/ui/Text';
import { withCommas } from '@/lib/format';
import { useSyncStatus } from '@/store/account/account';
import { useWords } from '@/store/preferences';
import { useSyncNow } from '@/store/sync/sync';

function Progress() {
  const t = useWords();
  const { status } = useSyncStatus();
  const retry = useSyncNow();
  const count = status?.firstSyncCount ?? 0;
  const total = Math.max(status?.firstSyncTotal ?? 0, count);
  return (
    <>
      {total > 0 && (
        <>
          <ProgressTrack label={t.sync.fetching} done={count} total={total} />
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
