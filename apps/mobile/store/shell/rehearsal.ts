import { useNavigation } from 'expo-router';
import { startTransition, useEffect, useState } from 'react';
import { type OpenedSession, openSampleSession } from '@/db/sessions/sessions';
import { useDb } from './practice';

/** A blank session of any one client, and a count of steps that ends for good when the screen is left. */
export function useRehearsal() {
  const db = useDb();
  const navigation = useNavigation();
  const [sample, setSample] = useState<OpenedSession | null>(null);
  const [step, setStep] = useState(0);
  useEffect(() => {
    const give = (opened: OpenedSession | null) => startTransition(() => setSample(opened));
    // Nothing depends on it, so a failure is left for the screens to meet and explain.
    openSampleSession(db).then(give, () => undefined);
  }, [db]);
  // React finishes all background renders together, so the next screen's own would wait for this one.
  useEffect(() => navigation.addListener('blur', () => setStep(Infinity)), [navigation]);
  return { sample, step, next: () => startTransition(() => setStep((last) => last + 1)) };
}
