/**
 * Called often during long work, with the share done from 0 to 1. The caller lets the screen draw before it resolves,
 * and cancels by throwing.
 */
export type Pace = (done: number) => Promise<void> | void;

export const UNPACED: Pace = () => undefined;

/** The pace of one stretch of a longer work. */
export const stretch =
  (pace: Pace, from: number, to: number): Pace =>
  (done) =>
    pace(from + done * (to - from));

export async function eachPaced<Item>(items: readonly Item[], pace: Pace, visit: (item: Item, index: number) => void) {
  for (let index = 0; index < items.length; index++) {
    if (index % 50 === 0) await pace(index / items.length);
    visit(items[index]!, index);
  }
}
