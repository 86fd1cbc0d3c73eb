// One process serves every account, so none may keep it, or the store's connections, to itself.
import { setImmediate as yieldOnce, setTimeout as sleep } from 'node:timers/promises';
import { SYNC_LIMITS } from '@saju/records';
import { Refusal } from '@saju/records/server';

/** An account counts as present for this long after its last request. */
const PRESENT_MS = 1000;
/** Beside others, long work rests this many times as long as it ran. */
const REST_FACTOR = 3;
const LONGEST_REST_MS = 500;
const MOST_WAITING = 64;
/** Alone, a phone's whole batch is one step, since each commit has its cost. */
const STEP_BYTES = { alone: 1.1 * SYNC_LIMITS.batchBytes, shared: 48_000 };

/** How long work is cut up. */
export type Turn = {
  /** How many bytes of records the next step may handle. */
  stepBytes(): number;
  /** Call it after each step, outside any transaction. */
  giveWay(): Promise<void>;
};

type Queue = { last: Promise<unknown>; length: number; leaving?: Timer };

/** Gives a function that runs each account's requests one at a time. One that waits holds no connection. */
export function createTurns() {
  const queues = new Map<string, Queue>();

  function startTurn(accountId: string, queue: Queue): Turn {
    const isShared = () => queues.size > (queues.has(accountId) ? 1 : 0);
    let sinceMs = performance.now();
    return {
      // Behind a backlog, a newcomer would never find the process idle.
      stepBytes: () => STEP_BYTES[isShared() || queue.length > 1 ? 'shared' : 'alone'],
      async giveWay() {
        const restMs = Math.min((performance.now() - sinceMs) * REST_FACTOR, LONGEST_REST_MS);
        await (isShared() ? sleep(restMs) : yieldOnce());
        sinceMs = performance.now();
      },
    };
  }

  return async function takeTurn<Result>(accountId: string, work: (turn: Turn) => Promise<Result>): Promise<Result> {
    const queue = queues.get(accountId) ?? { last: Promise.resolve(), length: 0 };
    if (queue.length >= MOST_WAITING) {
      throw new Refusal('rate_limited', { message: 'Too many requests at once', retryAfterSeconds: 5 });
    }
    queues.set(accountId, queue);
    clearTimeout(queue.leaving);
    queue.length++;
    const done = queue.last.then(async () => {
      const turn = startTurn(accountId, queue);
      try {
        return await work(turn);
      } finally {
        // A backlog of short requests is long work too.
        if (queue.length > 1) await turn.giveWay();
        if (--queue.length === 0) queue.leaving = setTimeout(() => queues.delete(accountId), PRESENT_MS).unref();
      }
    });
    queue.last = done.catch(() => undefined);
    return done;
  };
}
