import { type ReactNode, useEffect, useRef } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { guardApp, isAsking, useCovered, useInFront, useLocked, useLockIsOn } from '@/store/lock/lock';
import { useWords } from '@/store/preferences';
import { askToUnlock, Cover } from './Cover';
import { Topmost } from './Topmost';

/** Mounted for as long as the app is locked. It asks once by itself, so that Cancel does not bring the prompt back. */
function WhileLocked() {
  const t = useWords();
  const inFront = useInFront();
  const asked = useRef(false);
  useEffect(() => {
    Keyboard.dismiss();
    const back = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => back.remove();
  }, []);
  useEffect(() => {
    if (!inFront || asked.current) return;
    asked.current = true;
    // If that fails, the cover's button is still there.
    if (!isAsking()) askToUnlock(t).catch(() => undefined);
  }, [inFront, t]);
  return null;
}

/** Keeps the screens behind the lock's cover. A drawer is a window of its own, and draws the cover itself. */
export function AppLock({ children }: { children: ReactNode }) {
  const isOn = useLockIsOn();
  const covered = useCovered();
  const locked = useLocked();
  useEffect(() => (isOn ? guardApp() : undefined), [isOn]);
  return (
    <>
      <View collapsable={false} aria-hidden={covered} style={{ flex: 1 }}>
        {children}
      </View>
      {covered && (
        <Topmost>
          <Cover />
        </Topmost>
      )}
      {locked && <WhileLocked />}
    </>
  );
}
