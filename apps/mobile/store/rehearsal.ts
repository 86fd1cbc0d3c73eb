import { startTransition, useEffect, useState } from 'react';
import { type OpenedSession, openSampleSession } from '@/db/sessions';
import { useDb } from './practice';

/** Long enough for the first screen to have been drawn. */
const AFTER_LAUNCH_MS = 250;

/** Soon after launch, a blank session of any one client, until the function returned is called. */
export function useSample() {
  const db = useDb();
  const [sample, setSample] = useState<OpenedSession | null>(null);
  useEffect(() => {
    const give = (opened: OpenedSession | null) => startTransition(() => setSample(opened));
    // Nothing depends on it, so a failure is left for the screens to meet and explain.
    const timer = setTimeout(() => openSampleSession(db).then(give, () => undefined), AFTER_LAUNCH_MS);
    return () => clearTimeout(timer);
  }, [db]);
  return [sample, () => setSample(null)] as const;
}
