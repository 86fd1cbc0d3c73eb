import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { type ErrorBoundaryProps, SplashScreen, Stack } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppLock } from '@/components/lock/AppLock';
import { Frame, useStackOptions } from '@/components/shell/Frame';
import { Crashed } from '@/components/shell/Trouble';
import { HANJA_FONT } from '@/lib/tokens';
import { useAccount } from '@/store/account';
import { fetchHolidaysAtSync } from '@/store/holidays';
import { restoreLock } from '@/store/lock';
import { restoreSignIn } from '@/store/sign-in';

void SplashScreen.preventAutoHideAsync();

const FONTS = { [HANJA_FONT]: require('@/assets/hanja.ttf'), ...Ionicons.font };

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
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const [restored, setRestored] = useState(false);
  const ready = restored && (fontsLoaded || fontError !== null);
  useEffect(() => void Promise.allSettled([restoreLock(), restoreSignIn()]).then(() => setRestored(true)), []);
  useEffect(() => void (ready && SplashScreen.hideAsync()), [ready]);
  useEffect(() => fetchHolidaysAtSync(), []);
  return (
    <Frame>
      {ready && (
        <AppLock>
          <Routes />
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
