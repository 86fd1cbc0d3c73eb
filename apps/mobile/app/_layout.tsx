import { type ErrorBoundaryProps, SplashScreen, Stack } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppLock } from '@/components/lock/AppLock';
import { Frame } from '@/components/shell/Frame';
import { Place } from '@/components/shell/Place';
import { Scene } from '@/components/shell/Scene';
import { CannotOpen, Crashed } from '@/components/shell/Trouble';
import { useStackOptions } from '@/components/shell/use-stack-options';
import { Later } from '@/components/ui/Later';
import { Toasts } from '@/components/ui/Toasts';
import { useAccount } from '@/store/account/account';
import { fetchHolidaysAtSync } from '@/store/calendar/holidays';
import { finishLaunch } from '@/store/shell/launch';

void SplashScreen.preventAutoHideAsync();

function Routes() {
  const { practice, practitioner, expired, failure } = useAccount();
  const options = useStackOptions();
  const isOpen = practice !== null && practitioner !== null;
  if (failure)
    return (
      <Place>
        <CannotOpen failure={failure} />
      </Place>
    );
  return (
    <Stack
      screenLayout={(screen) => (
        <Place wide={screen.route.name === '(practice)'}>
          <Scene {...screen} />
        </Place>
      )}
      screenOptions={options}
    >
      <Stack.Protected guard={isOpen}>
        <Stack.Screen name="(practice)" />
      </Stack.Protected>
      <Stack.Protected guard={!isOpen || expired}>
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
      <Place>
        <Crashed {...props} />
      </Place>
    </Frame>
  );
}
