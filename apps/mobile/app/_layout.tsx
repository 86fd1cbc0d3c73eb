import { type ErrorBoundaryProps, SplashScreen, Stack } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppLock } from '@/components/lock/AppLock';
import { Frame, useStackOptions } from '@/components/shell/Frame';
import { Crashed } from '@/components/shell/Trouble';
import { Later } from '@/components/ui/Later';
import { Toasts } from '@/components/ui/Toasts';
import { useAccount } from '@/store/account';
import { fetchHolidaysAtSync } from '@/store/holidays';
import { finishLaunch } from '@/store/launch';

void SplashScreen.preventAutoHideAsync();

function Routes() {
  const signedIn = useAccount(({ practitioner }) => practitioner !== null);
  const expired = useAccount((account) => account.expired);
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Protected guard={signedIn}>
        <Stack.Screen name="(practice)" />
      </Stack.Protected>
      <Stack.Protected guard={!signedIn || expired}>
        <Stack.Screen name="(auth)/sign-in" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout() {
  const [ready, setReady] = useState(false);
  useEffect(() => void finishLaunch().then(() => setReady(true)), []);
  useEffect(() => void (ready && SplashScreen.hideAsync()), [ready]);
  useEffect(() => fetchHolidaysAtSync(), []);
  return (
    <Frame>
      {ready && (
        <AppLock>
          <Routes />
          <Later>
            <Toasts />
          </Later>
        </AppLock>
      )}
    </Frame>
  );
}

export function ErrorBoundary(props: ErrorBoundaryProps) {
  return (
    <Frame>
      <Crashed {...props} />
    </Frame>
  );
}
