import { APOSTROPHES, foldText, ignoresSpaces, placesInOriginal, regExpLiteral } from './fold';

/** UTF-16 offsets, as `slice` and a text input's selection take them. `end` is past the last character. */
export type Range = { start: number; end: number };

/** Text with the stretches to highlight, which are in order and never touch. */
export type Highlighted = { text: string; ranges: Range[] };

/** How much of the text a snippet shows on each side of the match. Both sides fit two lines of a small phone. */
const CONTEXT = 22;
/** Matches that touch are one, which may be as long as the note. */
const LONGEST_MATCH = 60;

/** In order, and joined where they touch. */
export function joinedRanges(found: Range[]): Range[] {
  const ranges: Range[] = [];
  for (const { start, end } of [...found].sort((one, other) => one.start - other.start)) {
    const last = ranges.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else ranges.push({ start, end });
  }
  return ranges;
}

/** Every place where one of the folded `words` occurs. */
export function highlight(text: string, words: string[]): Highlighted {
  const folded = foldText(text);
  const places = placesInOriginal(text);
  const found: Range[] = [];
  for (const word of words) {
    const pattern = new RegExp(
      ignoresSpaces(word) ? [...word].join(' *') : regExpLiteral(word).replace(APOSTROPHES, APOSTROPHES.source),
      'g',
    );
    for (const { index: at, 0: match } of folded.matchAll(pattern)) {
      const end = at + match.length;
      found.push({ start: places?.starts[at] ?? at, end: places?.ends[end - 1] ?? end });
    }
  }
  return { text, ranges: joinedRanges(found) };
}

const splitsPair = (text: string, offset: number) => /[\uDC00-\uDFFF]/.test(text.charAt(offset));

/** One line centred on the first match, or the text's opening if there is none, with … where it was cut. */
export function snippetOf({ text, ranges }: Highlighted): Highlighted {
  const match = ranges[0] ?? { start: 0, end: 0 };
  const width = Math.min(match.end - match.start, LONGEST_MATCH) + 2 * CONTEXT;
  let start = Math.max(0, Math.min(match.start - CONTEXT, text.length - width));
  let end = Math.min(text.length, start + width);
  if (splitsPair(text, start)) start--;
  if (splitsPair(text, end)) end++;

  const opening = start > 0 ? '…' : '';
  const shift = opening.length - start;
  return {
    text: opening + text.slice(start, end).replace(/\s/g, ' ') + (end < text.length ? '…' : ''),
    ranges: ranges
      .filter((range) => range.start < end)
      .map((range) => ({ start: range.start + shift, end: Math.min(range.end, end) + shift })),
  };
}
