// The app lock only covers the screens. They stay mounted, so typed text, drafts and sync go on behind it.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, type AppStateStatus } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Words } from '@/lib/i18n';
import { type Answer, askOwner, hideFromSwitcher } from '@/lib/platform/device-lock';
import { escortErrands, type RunErrand } from '@/lib/platform/errand';

export const AWAY_MINUTES = [0, 1, 5, 15];

/** How long the app may be away before it locks. Null while the lock is off. It belongs to the phone, not the account. */
export const useLockSetting = create<{ awayMinutes: number | null }>()(
  persist(() => ({ awayMinutes: null as number | null }), {
    name: 'lock',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

const useLock = create(() => ({ locked: false, inFront: true }));

const hidesScreens = ({ locked, inFront }: { locked: boolean; inFront: boolean }) => locked || !inFront;

export const useLockIsOn = () => useLockSetting(({ awayMinutes }) => awayMinutes !== null);
export const useLocked = () => useLock(({ locked }) => locked);
export const useInFront = () => useLock(({ inFront }) => inFront);

/** Whether the screens must be out of sight: locked, or on show in the app switcher. */
export function useCovered() {
  const isOn = useLockIsOn();
  return useLock((lock) => isOn && hidesScreens(lock));
}

const readClocks = () => ({ wall: Date.now(), steady: performance.now() });
/** What a phone's own correction of its clock may come to. */
const DRIFT_MS = 2000;

/** How long after it opens a picker or a share sheet may keep the app away. */
const ERRAND_MINUTES = 2;

type Moment = ReturnType<typeof readClocks>;

let errandBegan: Moment | null = null;
let left: { at: Moment; errandBegan: Moment | null } | null = null;
let openPrompts = 0;

/** The wall clock can be set back, and the steady one stops while the phone sleeps: each checks the other. */
function havePassed(minutes: number, since: Moment): boolean {
  const now = readClocks();
  const [wall, steady] = [now.wall - since.wall, now.steady - since.steady];
  return wall < steady - DRIFT_MS || Math.max(wall, steady) >= minutes * 60_000;
}

function wasAwayTooLong(): boolean {
  const { awayMinutes } = useLockSetting.getState();
  if (awayMinutes === null || !left) return false;
  return havePassed(awayMinutes, left.at) && (!left.errandBegan || havePassed(ERRAND_MINUTES, left.errandBegan));
}

/** A job can end behind the cover. Its share sheet waits until the owner is back. */
const escort: RunErrand = async (errand) => {
  await new Promise<void>((resolve) => {
    const check = () => {
      if (hidesScreens(useLock.getState())) return;
      stop();
      resolve();
    };
    const stop = useLock.subscribe(check);
    check();
  });
  errandBegan = readClocks();
  return errand().finally(() => (errandBegan = null));
};

function follow(state: AppStateStatus) {
  // iOS is merely `inactive` under its own prompts and the notification shade, which is no time away.
  if (state === 'background') left ??= { at: readClocks(), errandBegan };
  const inFront = state === 'active';
  useLock.setState(({ locked }) => ({ inFront, locked: locked || (inFront && wasAwayTooLong()) }));
  if (inFront) left = null;
}

/** Reads the setting and locks if it is on. No screen may be drawn before this ends. */
export async function restoreLock(): Promise<void> {
  await useLockSetting.persist.rehydrate();
  left = null;
  useLock.setState({ locked: useLockSetting.getState().awayMinutes !== null });
}

/** Follows the app's comings and goings while the lock is on. Returns the way to stop. */
export function guardApp(): () => void {
  useLock.setState({ inFront: AppState.currentState !== 'background' });
  const watching = AppState.addEventListener('change', follow);
  void hideFromSwitcher(true);
  escortErrands(escort);
  return () => {
    watching.remove();
    escortErrands(null);
    // Android's window may be gone already, and its flag with it.
    hideFromSwitcher(false).catch(() => undefined);
  };
}

export const isAsking = () => openPrompts > 0;

/** A phone without a passcode cannot tell its owner from anyone else, and lets them in rather than lock them out. */
export async function unlock(t: Words): Promise<Answer> {
  openPrompts++;
  const answer = await askOwner(t.lock.prompt, t.common.cancel).finally(() => openPrompts--);
  if (answer === 'refused') return answer;
  // Android's passcode screen sends the app to the background, which must not lock it again.
  left = null;
  useLock.setState({ locked: false });
  return answer;
}

/** Only the owner changes the lock. Without a passcode it can be switched off, but not on. */
export async function changeLock(t: Words, awayMinutes: number | null): Promise<Answer> {
  const answer = await unlock(t);
  if (answer === 'owner' || (answer === 'noPasscode' && awayMinutes === null)) useLockSetting.setState({ awayMinutes });
  return answer;
}
