import { type ReactNode, useEffect } from 'react';
import { InFrontContext, refreshUncovered } from '@/store/data/queries';

interface Props {
  navigation: { isFocused(): boolean; addListener(event: 'focus', listener: () => void): () => void };
  children: ReactNode;
}

/** Holds one screen. While it is covered it reads nothing, and so draws nothing; it catches up when it is back in front. */
export function Scene({ navigation, children }: Props) {
  useEffect(() => navigation.addListener('focus', refreshUncovered), [navigation]);
  return <InFrontContext value={navigation.isFocused}>{children}</InFrontContext>;
}
