import type { Pace } from '@saju/intake';
import { useEffect, useState } from 'react';
import { useAction } from './action';

class Cancelled extends Error {}

/** How long work may go on before the screen is drawn. */
const STRIDE_MS = 40;

export function paceOf(signal: AbortSignal, report: (done: number) => void = () => {}): Pace {
  let since = performance.now();
  return async (done) => {
    if (performance.now() - since > STRIDE_MS) {
      report(done);
      await new Promise((resolve) => setTimeout(resolve));
      since = performance.now();
    }
    if (signal.aborted) throw new Cancelled();
  };
}

export type Progress = { title: string; done: number; cancel: () => void };

/** Starts to show progress under this title, and gives the pace that moves it. */
export type Begin = (title: string) => Pace;

/** Long work, one at a time. Leaving the screen cancels it. */
export function useLongJob() {
  const [progress, setProgress] = useState<Progress>();
  const cancel = progress?.cancel;
  useEffect(() => cancel, [cancel]);

  const begin: Begin = (title) => {
    const controller = new AbortController();
    const started = { title, done: 0, cancel: () => controller.abort() };
    setProgress(started);
    return paceOf(controller.signal, (done) => setProgress({ ...started, done }));
  };
  const { run, busy, error, problem } = useAction((work: (begin: Begin) => Promise<unknown>) =>
    work(begin).finally(() => setProgress(undefined)),
  );
  const cancelled = error instanceof Cancelled;
  return { run, busy, progress, cancelled, error, problem: cancelled ? undefined : problem };
}
