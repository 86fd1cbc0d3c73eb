import { type ReactNode, useDeferredValue } from 'react';

/** Leaves what lies below the fold out of a screen's first paint. */
export function Later({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
