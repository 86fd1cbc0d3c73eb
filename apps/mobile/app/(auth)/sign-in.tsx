import { useState } from 'react';
import { CodeStep } from '@/components/account/CodeStep';
import { EmailStep } from '@/components/account/EmailStep';
import { KeptRecords } from '@/components/account/KeptRecords';
import { Welcome } from '@/components/account/Welcome';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { useAccount } from '@/store/account/account';
import { useWords } from '@/store/preferences';

export default function SignInScreen() {
  const t = useWords();
  const expiredEmail = useAccount(({ practitioner, expired }) => (expired ? practitioner?.email : undefined));
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [sent, setSent] = useState(false);
  return (
    <Screen>
      {expiredEmail && <Header title={t.signIn.title} />}
      <Scroll>
        {!expiredEmail && <Welcome />}
        {sent ? (
          <CodeStep email={email} onOtherEmail={() => setSent(false)} />
        ) : (
          <EmailStep
            firstEmail={email}
            onSent={(to) => {
              setEmail(to);
              setSent(true);
            }}
          />
        )}
        {!expiredEmail && !sent && <KeptRecords />}
      </Scroll>
    </Screen>
  );
}
