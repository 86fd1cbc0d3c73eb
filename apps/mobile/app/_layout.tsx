import { type ErrorBoundaryProps, SplashScreen } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppLock } from '@/components/lock/AppLock';
import { Frame } from '@/components/shell/Frame';
import { Routes } from '@/components/shell/Routes';
import { Crashed } from '@/components/shell/Trouble';
import { Later } from '@/components/ui/Later';
import { Toasts } from '@/components/ui/Toasts';
import { fetchHolidaysAtSync } from '@/store/calendar/holidays';
import { finishLaunch } from '@/store/shell/launch';

void SplashScreen.preventAutoHideAsync();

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
