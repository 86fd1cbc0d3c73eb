import { loadAsync } from 'expo-font';
import { HANJA_FONT, ICON_FONT } from '@/lib/tokens';
import { restoreLock } from '../lock/lock';
import { restoreSignIn } from '../account/sign-in';
import { restoreReading } from '../chart/reading';
import { useSheetLayout } from '../sheet/sheet';

const FONTS = {
  [HANJA_FONT]: require('@/assets/hanja.ttf'),
  [ICON_FONT]: require('@/assets/icons.ttf'),
};

let begun: Promise<unknown> | undefined;

/** Starts all that the first screen waits for. It never fails: each part has its own way to show trouble. */
export const beginLaunch = () =>
  (begun ??= Promise.allSettled([
    restoreLock(),
    restoreSignIn(),
    restoreReading(),
    useSheetLayout.persist.rehydrate(),
    loadAsync(FONTS),
  ]));

/** Waits for the launch, beginning it if need be. Android can start the screens again without reloading the code. */
export const finishLaunch = () => beginLaunch().then(() => void (begun = undefined));
