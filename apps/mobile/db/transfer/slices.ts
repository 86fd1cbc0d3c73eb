import type { Pace } from '@saju/intake';

/** Few enough for the screen to be drawn in between. */
const SLICE = 250;

export async function inSlices<Item>(
  items: Item[],
  pace: Pace,
  work: (slice: Item[]) => Promise<unknown>,
  size = SLICE,
) {
  for (let start = 0; start < items.length; start += size) {
    await pace(start / items.length);
    await work(items.slice(start, start + size));
  }
}
