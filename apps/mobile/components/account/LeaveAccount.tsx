import { useState } from 'react';
import { ListCard } from '@/components/ui/Card';
import { Confirm } from '@/components/ui/Confirm';
import { MenuRow } from '@/components/ui/MenuRow';
import { Drawer } from '@/components/ui/Drawer';
import { TextField } from '@/components/ui/TextField';
import { useSyncStatus } from '@/store/account/account';
import { usePractice } from '@/store/shell/practice';
import { useWords } from '@/store/preferences';
import { deleteAccount, signOut, useHoldsUnsent } from '@/store/account/sign-in';

/** Sign out and Delete account. */
export function LeaveAccount() {
  const t = useWords();
  const practice = usePractice();
  const { email } = practice.profile;
  const unsent = useHoldsUnsent();
  const deleted = useSyncStatus(({ status }) => status?.state === 'accountDeleted');
  const [open, setOpen] = useState<'signOut' | 'delete'>();
  const [typed, setTyped] = useState('');
  const close = () => {
    setOpen(undefined);
    setTyped('');
  };
  const askToSignOut = () => {
    void practice.sync.request();
    setOpen('signOut');
  };
  // The records of a deleted account may be the last copy: only its own notice offers to erase them.
  // A deletion that was asked for here, and whose answer was lost, stays open to be finished.
  if (deleted && open !== 'delete') return null;
  return (
    <>
      <ListCard>
        <MenuRow icon="log-out-outline" title={t.account.signOut} detail={email} onPress={askToSignOut} />
        <MenuRow danger icon="trash-outline" title={t.account.delete} onPress={() => setOpen('delete')} />
      </ListCard>
      {open && (
        <Drawer title={t.account[open]} onClose={close}>
          {open === 'signOut' ? (
            <Confirm
              detail={unsent ? t.account.signOutUnsent : t.account.signOutClean}
              action={t.account.signOut}
              onConfirm={() => signOut(practice)}
              onCancel={close}
            />
          ) : (
            <Confirm
              detail={t.account.deleteDetail}
              action={t.account.delete}
              disabled={typed.trim().toLowerCase() !== email}
              onConfirm={() => deleteAccount(practice)}
              onCancel={close}
            >
              <TextField
                label={t.account.deleteConfirm}
                hint={email}
                inputMode="email"
                autoCapitalize="none"
                autoCorrect={false}
                text={typed}
                onChangeText={setTyped}
              />
            </Confirm>
          )}
        </Drawer>
      )}
    </>
  );
}
