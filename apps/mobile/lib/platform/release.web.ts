import { Workbox } from 'workbox-window';
import { create } from 'zustand';

const useWaiting = create<{ takeOver?: () => void }>(() => ({}));

/** Has the service worker keep this release, and fetch the next. The development server has no worker. */
export function keepReleaseOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const worker = new Workbox('/sw.js');
  // An open editor leaves its last words as the page goes.
  function takeOver() {
    worker.addEventListener('controlling', () => location.reload());
    worker.messageSkipWaiting();
  }
  worker.addEventListener('waiting', () => useWaiting.setState({ takeOver }));
  // Both fail with no network, and are tried again. A desk's tab can stay open for weeks, so each return to it looks.
  const look = () => worker.update().catch(() => undefined);
  worker.register().then(
    () => addEventListener('focus', look),
    () => undefined,
  );
}

/** While a new release is waiting, the function that restarts the app as that release. */
export const useNewRelease = () => useWaiting(({ takeOver }) => takeOver);
