import { emailSchema } from '@saju/records';
import { useNetworkState } from 'expo-network';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { failedWith, isUnreachable } from '@/lib/api/failure';
import { SERVER_ADDRESS } from '@/lib/platform/server-address';
import { useAction } from '@/store/data/action';
import { publicApi } from '@/store/shell/open-practice';
import { useWords } from '@/store/preferences';

export function EmailStep({ firstEmail, onSent }: { firstEmail: string; onSent: (email: string) => void }) {
  const t = useWords();
  const { isConnected } = useNetworkState();
  const [typed, setTyped] = useState(firstEmail);
  const [tried, setTried] = useState(false);
  const email = emailSchema.safeParse(typed.normalize('NFKC')).data;
  const request = useAction(async () => {
    setTried(true);
    if (!email) return;
    await publicApi.requestCode(email);
    onSent(email);
  });

  if (!SERVER_ADDRESS) return <Notice kind="error" text={t.signIn.noAddress} />;
  const problem = isConnected === false || isUnreachable(request.error) ? t.signIn.offline : request.problem;
  return (
    <>
      <TextField
        label={t.signIn.email}
        hint={t.signIn.emailHint}
        error={tried && !email ? t.signIn.badEmail : undefined}
        text={typed}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onChangeText={setTyped}
        onSubmitEditing={() => request.run()}
      />
      {problem && <Notice kind="error" text={problem} />}
      <Button label={t.signIn.sendCode} onPress={request.run} busy={request.busy} />
      {email && failedWith(request.error, 'rate_limited') && (
        <Button kind="quiet" label={t.signIn.haveCode} onPress={() => onSent(email)} />
      )}
    </>
  );
}
