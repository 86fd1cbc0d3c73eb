import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useLayoutEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { rememberFocus } from '@/lib/platform/keys';
import { InFrontContext, refreshUncovered } from '@/store/data/queries';

interface Props {
  navigation: { isFocused(): boolean; addListener(event: 'focus', listener: () => void): () => void };
  children: ReactNode;
}

/** Holds one screen. While it is covered it reads nothing, and so draws nothing; it catches up when it is back in front. */
export function Scene({ navigation, children }: Props) {
  useEffect(() => navigation.addListener('focus', refreshUncovered), [navigation]);
  // The keyboard goes with its screen. A layout effect ends before the next screen can focus a field of its own.
  const inFront = useIsFocused();
  const refocus = useRef(() => {});
  useLayoutEffect(() => {
    if (!inFront) return;
    refocus.current();
    return () => {
      refocus.current = rememberFocus();
      Keyboard.dismiss();
    };
  }, [inFront]);
  return <InFrontContext value={navigation.isFocused}>{children}</InFrontContext>;
}
