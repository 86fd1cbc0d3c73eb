import { Icon, type IconName } from '@/components/ui/Icon';
import { MenuRow } from '@/components/ui/MenuRow';
import { localDate, localTime, shortDate } from '@/lib/format';
import type { Words } from '@/lib/i18n';
import { useMayBeEvicted } from '@/lib/platform/eviction';
import { useSyncStatus } from '@/store/account/account';
import { useWords } from '@/store/preferences';
import { type SyncStatus, useSyncNow } from '@/store/sync/sync';

function standing(t: Words, status: SyncStatus | null): [title: string, icon: IconName] {
  const isOffline = status?.state === 'offline';
  if (status?.pending)
    return [t.sync.pending(status.pending), isOffline ? 'cloud-offline-outline' : 'cloud-upload-outline'];
  // A routine sync stays `idle` while it runs.
  const isUnderWay = status?.state === 'syncing' || (status?.state === 'idle' && status.unfinished);
  if (!status || isUnderWay) return [t.sync.running, 'sync-outline'];
  if (isOffline) return [t.sync.unreachable, 'cloud-offline-outline'];
  const isWhole = status.state === 'idle' && status.setAside + status.overLimit === 0;
  return isWhole ? [t.sync.upToDate, 'cloud-done-outline'] : [t.sync.stopped, 'alert-circle-outline'];
}

/** How sync stands. Tapping it syncs now. */
export function SyncRow() {
  const t = useWords();
  const { status } = useSyncStatus();
  const now = useSyncNow();
  const at = status?.lastSyncedAt;
  const last = at ? t.sync.last(`${shortDate(t, localDate(at))} ${localTime(at)}`) : t.sync.never;
  const [title, icon] = standing(t, status);
  const isAtRisk = useMayBeEvicted() && Boolean(status?.pending);
  return (
    <MenuRow
      icon={icon}
      title={title}
      detail={[last, isAtRisk && t.storage.mayBeCleared, t.sync.now].filter(Boolean).join('\n')}
      onPress={() => now.run()}
      trailing={<Icon name="refresh" tone="accent" />}
    />
  );
}
