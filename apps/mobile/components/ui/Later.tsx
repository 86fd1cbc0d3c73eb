import { type ReactNode, useEffect, useState } from 'react';

/** Leaves its children out of a screen's first paint. One inside another is drawn later still. */
export function Later({ children }: { children: ReactNode }) {
  const [due, setDue] = useState(false);
  // No transition: React would throw its work away, and begin again, at each query that answers meanwhile.
  useEffect(() => {
    const frame = requestAnimationFrame(() => setDue(true));
    return () => cancelAnimationFrame(frame);
  }, []);
  return due ? children : null;
}
