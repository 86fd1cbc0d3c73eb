import type { Drawn } from './documents';
import type { Shape } from './drawing';

/** How much of what stands above a change is shown with it, in page widths. */
const LEAD = 0.25;

/** A page's number is no change, though the count in it may have grown. */
const keyOf = (shape?: Shape) => JSON.stringify(shape ?? null).replace(/\d+ \/ \d+/, '');

/** A little above the first place where two sheets differ, in page widths from the top of the second. */
export function firstChange(before: Drawn, after: Drawn): number {
  let top = 0;
  for (const [index, { height, shapes }] of after.pages.entries()) {
    const old = before.pages[index]?.shapes ?? [];
    const changed = shapes.find((shape, at) => keyOf(shape) !== keyOf(old[at]));
    if (changed) return Math.max(0, (top + changed.y) / after.width - LEAD);
    top += height;
  }
  return 0;
}
