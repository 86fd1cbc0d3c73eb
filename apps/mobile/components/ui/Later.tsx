import { createContext, type ReactNode, startTransition, use, useEffect, useState } from 'react';

/** True in a tree that is never painted, where there is nothing to wait for. */
export const AtOnce = createContext(false);

/** Leaves its children out of a screen's first paint. One inside another is drawn later still. */
export function Later({ children }: { children: ReactNode }) {
  const [due, setDue] = useState(use(AtOnce));
  useEffect(() => startTransition(() => setDue(true)), []);
  return due ? children : null;
}
