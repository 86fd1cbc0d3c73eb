/** A cut is sharp if it takes this many characters, or half of a text and at least a few words. */
const ALWAYS_SHARP = 200;
const FEW_WORDS = 20;

function isSharpCut(before: string, after: string): boolean {
  const shorter = Math.min(before.length, after.length);
  let [head, tail] = [0, 0];
  while (head < shorter && before[head] === after[head]) head++;
  while (head + tail < shorter && before[before.length - 1 - tail] === after[after.length - 1 - tail]) tail++;
  return before.length - head - tail >= Math.min(ALWAYS_SHARP, Math.max(FEW_WORDS, before.length / 2));
}

/**
 * Follows a text as it is typed. The function that it returns takes each new value, and gives the text as it last was
 * whole if much of that has now gone: at one stroke, or under a held backspace.
 */
export function watchCuts(first: string): (text: string) => string | undefined {
  let [whole, last] = [first, first];
  return (text) => {
    if (text === last) return undefined;
    const hasGrown = text.length >= last.length;
    const before = hasGrown ? last : whole;
    const lost = isSharpCut(before, text) ? before : undefined;
    if (hasGrown) whole = text;
    else if (lost) whole = '';
    last = text;
    return lost;
  };
}
