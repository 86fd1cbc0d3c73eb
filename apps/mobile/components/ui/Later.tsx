import { createContext, type ReactNode, startTransition, use, useEffect, useState } from 'react';

/** True in a tree that is never painted, where there is nothing to wait for. */
export const AtOnce = createContext(false);

/** False for a screen's first paint, unless there is nothing to `wait` for. */
export function useIsDue(wait = true) {
  const [due, setDue] = useState(use(AtOnce) || !wait);
  useEffect(() => startTransition(() => setDue(true)), []);
  return due;
}

/** Leaves its children out of a screen's first paint. One inside another is drawn later still. */
export function Later({ children }: { children: ReactNode }) {
  return useIsDue() ? children : null;
}
