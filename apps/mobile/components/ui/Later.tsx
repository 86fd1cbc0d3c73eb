import { type ReactNode, startTransition, useEffect, useState } from 'react';

/** Leaves its children out of a screen's first paint. One inside another is drawn later still. */
export function Later({ children }: { children: ReactNode }) {
  const [due, setDue] = useState(false);
  useEffect(() => startTransition(() => setDue(true)), []);
  return due ? children : null;
}
