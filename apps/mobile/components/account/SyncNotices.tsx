import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Confirm';
import { MenuRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { Drawer } from '@/components/ui/Drawer';
import { listSetAside, type SetAside } from '@/db/sync/set-aside';
import { dotted, withCommas } from '@/lib/format';
import { useAccount, useSyncStatus } from '@/store/account';
import { usePractice } from '@/store/practice';
import { useWords } from '@/store/preferences';
import { useRead } from '@/store/queries';
import { eraseFromDevice } from '@/store/sign-in';

function open({ kind, id, clientId }: SetAside) {
  if (kind === 'session') router.push(`/session/${id}`);
  else router.push(kind === 'group' ? `/group/${id}` : `/client/${clientId}`);
}

function SetAsideNotice({ count }: { count: number }) {
  const t = useWords();
  const records = useRead([['client', 'session', 'group', 'member'], 'set aside', count], listSetAside).data;
  return (
    <Notice kind="caution" text={t.sync.setAside}>
      {records?.map((record) => (
        <MenuRow
          key={record.id}
          title={dotted(record.name, record.topic)}
          detail={record.reason}
          onPress={() => open(record)}
        />
      ))}
    </Notice>
  );
}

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
      {status?.firstSyncCount ? <Notice text={t.sync.fetching(withCommas(status.firstSyncCount))} /> : null}
      {status?.setAside ? <SetAsideNotice count={status.setAside} /> : null}
    </>
  );
}
