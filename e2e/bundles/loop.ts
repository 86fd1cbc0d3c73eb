// The app's one thread: its timers, React's scheduler, and the answers that the native side sends back later.

export type Loop = ReturnType<typeof createLoop>;

export function createLoop(onError: (error: unknown) => void) {
  let [isStopped, waiting, lastId] = [false, 0, 0];
  const timers = new Map<number, NodeJS.Timeout>();

  function run(task) {
    try {
      if (!isStopped) task();
    } catch (error) {
      onError(error);
    }
  }
  function later(task) {
    waiting++;
    setImmediate(() => {
      waiting--;
      run(task);
    });
  }
  const timerOf =
    (start) =>
    (task, ms = 0, ...values) => {
      timers.set(
        ++lastId,
        start(run, ms, () => task(...values)),
      );
      return lastId;
    };
  const cancel = (id) => clearTimeout(timers.get(id));

  function schedule(job) {
    later(() => {
      job.work = job.work?.(false);
      if (typeof job.work === 'function') schedule(job);
    });
    return job;
  }

  return {
    later,
    isBusy: () => waiting > 0,
    /** A native method that answers with a promise. */
    async:
      (method = (...values): unknown => undefined) =>
      (...values) =>
        new Promise((resolve) => later(() => resolve((async () => method(...values))()))),
    stop() {
      isStopped = true;
      timers.forEach((timer) => clearTimeout(timer));
    },
    globals: {
      setTimeout: timerOf(setTimeout),
      setInterval: timerOf(setInterval),
      requestAnimationFrame: (draw) => timerOf(setTimeout)(() => draw(performance.now()), 16),
      clearTimeout: cancel,
      clearInterval: cancel,
      cancelAnimationFrame: cancel,
      nativePerformanceNow: () => performance.now(),
      nativeRuntimeScheduler: {
        unstable_ImmediatePriority: 1,
        unstable_UserBlockingPriority: 2,
        unstable_NormalPriority: 3,
        unstable_LowPriority: 4,
        unstable_IdlePriority: 5,
        unstable_scheduleCallback: (_priority, work) => schedule({ work }),
        unstable_cancelCallback: (job) => void (job.work = undefined),
        unstable_getCurrentPriorityLevel: () => 3,
        unstable_shouldYield: () => false,
        unstable_requestPaint() {},
        unstable_now: () => performance.now(),
      },
    },
  };
}
