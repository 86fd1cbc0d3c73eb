import { SYNC_LIMITS } from '@saju/records';
import { failedWith } from '@/lib/api/failure';

const SMALLEST_BYTES = 16_000;
/** At 400 kbit/s this takes a fifth of the time that a request has. */
const FIRST_BYTES = 128_000;
const QUICK_MS = 3000;

/** The size of the next push or pulled page: it doubles while answers are quick, and shrinks after one is missed. */
export function createBatchSize() {
  let bytes = FIRST_BYTES;
  return {
    bytes: () => bytes,
    /** `wasFull` tells from the answer whether the request was as large as it might be. */
    async timed<Answer>(request: () => Promise<Answer>, wasFull: (answer: Answer) => boolean): Promise<Answer> {
      const startMs = Date.now();
      try {
        const answer = await request();
        if (wasFull(answer) && Date.now() - startMs < QUICK_MS) bytes = Math.min(bytes * 2, SYNC_LIMITS.batchBytes);
        return answer;
      } catch (error) {
        // On a slow link, or behind a strict proxy, the same request would fail forever.
        if (failedWith(error, 'timeout', 'too_large')) bytes = Math.max(Math.floor(bytes / 4), SMALLEST_BYTES);
        throw error;
      }
    },
  };
}
