import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Confirm';
import { Drawer } from '@/components/ui/Drawer';
import { Notice } from '@/components/ui/Notice';
import { localDate } from '@/lib/format';
import { eraseKept, type KeptAccount, useKeptAccounts } from '@/store/account/kept-records';
import { useWords } from '@/store/preferences';

function KeptNotice({ id, left, isDeleted }: KeptAccount) {
  const { signIn: words, sync } = useWords();
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);
  return (
    <Notice
      text={left ? words[isDeleted ? 'keptOfDeleted' : 'kept'](left.email, localDate(left.at)) : words.keptUnnamed}
    >
      <Button kind="quiet" label={words.eraseKept} onPress={() => setAsking(true)} />
      {asking && (
        <Drawer title={words.eraseKept} onClose={close}>
          <Confirm
            detail={isDeleted ? sync.eraseDetail : words.eraseKeptDetail}
            action={words.eraseForGood}
            onConfirm={() => eraseKept(id)}
            onCancel={close}
          />
        </Drawer>
      )}
    </Notice>
  );
}

/** The records that signing out left on the device, because some were unsent. */
export function KeptRecords() {
  const { accounts } = useKeptAccounts();
  return accounts.map((account) => <KeptNotice key={account.id} {...account} />);
}
