import { router } from 'expo-router';
import { useState } from 'react';
import { FirstSyncNotice } from './FirstSync';
import { OrphanNotice } from './Orphans';
import { ReturnsNotice, RivalsNotice, SetAsideNotice } from './RecordNotices';
import { Button } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Confirm';
import { Later } from '@/components/ui/Later';
import { Notice } from '@/components/ui/Notice';
import { Drawer } from '@/components/ui/Drawer';
import { useAccount, useSyncStatus } from '@/store/account';
import { usePractice } from '@/store/practice';
import { useWords } from '@/store/preferences';
import { eraseFromDevice } from '@/store/sign-in';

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
  const { status } = useSyncStatus();
  const expired = useAccount((account) => account.expired);
  if (status?.state === 'accountDeleted') return <DeletedNotice />;
  return (
    <>
      {expired && (
        <Notice kind="caution" text={t.sync.signInAgain}>
          <Button label={t.signIn.title} onPress={() => router.push('/sign-in')} />
        </Notice>
      )}
      {status?.state === 'diskFull' && <Notice kind="error" text={t.storage.problems.diskFull} />}
      {status?.firstSyncCount ? <FirstSyncNotice /> : null}
      {status?.overLimit ? <Notice kind="caution" text={t.sync.overLimit(status.overLimit)} /> : null}
      {status?.unread ? <Notice kind="caution" text={t.sync.unread} /> : null}
      {status?.setAside ? <SetAsideNotice count={status.setAside} /> : null}
      <Later>
        <RivalsNotice />
        <ReturnsNotice />
        <OrphanNotice />
      </Later>
    </>
  );
}
