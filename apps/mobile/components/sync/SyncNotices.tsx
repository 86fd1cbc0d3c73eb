import { router } from 'expo-router';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { FirstSyncNotice } from './FirstSync';
import { OrphanNotice } from './Orphans';
import { CopiesNotice, ReturnsNotice, RivalsNotice, SetAsideNotice } from './RecordNotices';
import { ReleaseNotice } from '@/components/browser/ReleaseNotice';
import { Button } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Confirm';
import { Notice } from '@/components/ui/Notice';
import { Drawer } from '@/components/ui/Drawer';
import { useAccount, useSyncStatus } from '@/store/account/account';
import { usePractice } from '@/store/shell/practice';
import { useWords } from '@/store/preferences';
import { eraseFromDevice } from '@/store/account/sign-in';

function DeletedNotice() {
  const t = useWords();
  const practice = usePractice();
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);
  return (
    <Notice kind="error" text={t.sync.accountDeleted}>
      <Button kind="quiet" label={t.sync.erase} onPress={() => setAsking(true)} />
      {asking && (
        <Drawer title={t.sync.erase} onClose={close}>
          <Confirm
            detail={t.sync.eraseDetail}
            action={t.sync.erase}
            onConfirm={() => eraseFromDevice(practice)}
            onCancel={close}
          />
        </Drawer>
      )}
    </Notice>
  );
}

/** What about sync needs the practitioner's eye or hand. Usually nothing. */
export function SyncNotices() {
  const t = useWords();
  // Every sync changes the status, and few change any of this.
  const { isDeleted, isDiskFull, isFetching, overLimit, unread, setAside } = useSyncStatus(
    useShallow(({ status }) => ({
      isDeleted: status?.state === 'accountDeleted',
      isDiskFull: status?.state === 'diskFull',
      isFetching: Boolean(status?.firstSyncCount),
      overLimit: status?.overLimit ?? 0,
      unread: status?.unread ?? 0,
      setAside: status?.setAside ?? 0,
    })),
  );
  const expired = useAccount((account) => account.expired);
  if (isDeleted) return <DeletedNotice />;
  return (
    <>
      {expired && (
        <Notice kind="caution" text={t.sync.signInAgain}>
          <Button label={t.signIn.title} onPress={() => router.push('/sign-in')} />
        </Notice>
      )}
      <ReleaseNotice />
      {isDiskFull && <Notice kind="error" text={t.storage.problems.diskFull} />}
      {isFetching && <FirstSyncNotice />}
      {overLimit > 0 && <Notice kind="caution" text={t.sync.overLimit(overLimit)} />}
      {unread > 0 && <Notice kind="caution" text={t.sync.unread} />}
      {setAside > 0 && <SetAsideNotice count={setAside} />}
      <RivalsNotice />
      <CopiesNotice />
      <ReturnsNotice />
      <OrphanNotice />
    </>
  );
}
