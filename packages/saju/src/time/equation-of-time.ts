import { once, unpack } from '../tables/decode';
import { BIAS, FIRST_SAMPLE_MS, SAMPLE_STEP_MS, SAMPLES, UNITS_PER_SECOND } from '../tables/equation-of-time.generated';
import type { Instant } from './civil';

const samples = once(() => unpack(SAMPLES, 3));

/** How far a sundial is ahead of local mean time: the cubic through the four nearest samples of the table. */
export function equationOfTimeSeconds(instant: Instant): number {
  const table = samples();
  const steps = (instant - FIRST_SAMPLE_MS) / SAMPLE_STEP_MS;
  const i = Math.floor(steps);
  const t = steps - i;
  const line = (1 - t) * table[i]! + t * table[i + 1]!;
  const bend = (index: number) => table[index - 1]! - 2 * table[index]! + table[index + 1]!;
  const curve = (t * (t - 1) * ((2 - t) * bend(i) + (1 + t) * bend(i + 1))) / 6;
  return (line + curve - BIAS) / UNITS_PER_SECOND;
}
