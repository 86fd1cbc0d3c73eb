/** The remainder that is never negative, for counting round a cycle in either direction. */
export const mod = (value: number, cycle: number) => value - Math.floor(value / cycle) * cycle;

/** The whole numbers from `first` to `last`, both included. */
export const range = (first: number, last: number) => Array.from({ length: last - first + 1 }, (_, i) => first + i);

/** The index of the last entry that is at most `value` in an ascending list, or -1. */
export function lastAtOrBefore(ascending: readonly number[], value: number): number {
  let low = 0;
  let high = ascending.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (ascending[middle]! <= value) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}
