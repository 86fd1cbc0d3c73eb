import { MenuRow } from '@/components/ui/MenuRow';
import { Icon } from '@/components/ui/Icon';
import { retrySetAside } from '@/db/sync/set-aside';
import { localDate, localTime, shortDate } from '@/lib/format';
import type { Words } from '@/lib/i18n';
import { useSyncStatus } from '@/store/account';
import { useAction } from '@/store/action';
import { usePractice } from '@/store/practice';
import { useWords } from '@/store/preferences';
import type { SyncStatus } from '@/sync/status';

function headline(t: Words, status: SyncStatus | null): string {
  if (status?.pending) return t.sync.pending(status.pending);
  if (status?.state === 'idle') return status.setAside ? t.sync.stopped : t.sync.upToDate;
  if (!status || status.state === 'syncing') return t.sync.running;
  if (status.state === 'waiting') return t.sync.waiting;
  return status.state === 'offline' ? t.sync.unreachable : t.sync.stopped;
}

/** How sync stands. Tapping it syncs now. */
export function SyncRow() {
  const t = useWords();
  const { db, sync } = usePractice();
  const { status } = useSyncStatus();
  const now = useAction(() => retrySetAside(db).finally(sync.request));
  const at = status?.lastSyncedAt;
  const last = at ? t.sync.last(`${shortDate(t, localDate(at))} ${localTime(at)}`) : t.sync.never;
  return (
    <MenuRow
      icon={status?.state === 'offline' ? 'cloud-offline-outline' : 'cloud-done-outline'}
      title={headline(t, status)}
      detail={`${last}\n${t.sync.now}`}
      onPress={() => now.run()}
      trailing={<Icon name="refresh" tone="accent" />}
    />
  );
}
