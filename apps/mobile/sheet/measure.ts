// Lines are broken here rather than by the web view, so that every phone prints the same pages and their number is known
// beforehand. No font can be measured from here, so widths are generous estimates, and the margin takes up any excess.

export interface Face {
  size: number;
  bold?: boolean;
}

const LATIN_EMS: [characters: string, em: number][] = [
  ["ijl'|I.,:;! ", 0.29],
  ['frt()[]{}/\\-"*`‘’·', 0.39],
  ['acksvxyzJ?', 0.54],
  ['bdeghnopqu0123456789#$+<=>^_~EFLSTZ–−°“”', 0.6],
  ['ABCDGHKNOPQRUVXY&', 0.72],
  ['mwMW@%', 0.92],
];
const LATIN = new Map(LATIN_EMS.flatMap(([characters, em]) => [...characters].map((one) => [one, em] as const)));
const BOLD_LATIN = 1.06;
const HANGUL_EM = 0.95;

/** What is drawn as one: a flag, or a character with its marks, its skin tone and whatever is joined to it. */
const CLUSTER = /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:\p{M}|[\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200d[^]?)*/gu;

function emsOf(cluster: string, bold?: boolean): number {
  if (cluster >= '가' && cluster <= '힣') return HANGUL_EM;
  const latin = LATIN.get(cluster) ?? LATIN.get(cluster.normalize('NFKD').replace(/[\u0300-\u036f]/g, ''));
  if (latin) return bold ? latin * BOLD_LATIN : latin;
  if (/^[\u0370-\u06ff\u3000-\u9fff\uff00-\uffef—…]$/.test(cluster)) return 1;
  // Emoji, and scripts that we know nothing of. A phone that lacks a joined emoji draws its members side by side.
  return 1.3 * cluster.split('\u200d').length;
}

const clustersOf = (text: string) => text.match(CLUSTER) ?? [];

export const textWidth = (text: string, { size, bold }: Face) =>
  size * clustersOf(text).reduce((sum, cluster) => sum + emsOf(cluster, bold), 0);

/** Fills each line with as many pieces as fit. A piece too wide for any line is handed to `split`. */
function fill(pieces: string[], joint: string, face: Face, width: number, split?: (piece: string) => string[]) {
  const lines: string[] = [];
  const jointWidth = textWidth(joint, face);
  let used = Infinity;
  for (const piece of pieces) {
    const needed = textWidth(piece, face);
    if (used + jointWidth + needed <= width) {
      lines.push(lines.pop() + joint + piece);
      used += jointWidth + needed;
    } else {
      lines.push(...(needed > width && split ? split(piece) : [piece]));
      used = textWidth(lines.at(-1) ?? '', face);
    }
  }
  return lines;
}

/** Breaks between words, in Korean too, and inside one only if it is longer than a line. Typed line breaks stay. */
export const wrap = (text: string, face: Face, width: number): string[] =>
  text
    .replace(/\t/g, '    ')
    .split(/\r\n|[\n\r\v\f\u2028\u2029]/)
    .flatMap((line) => fill(line.split(' '), ' ', face, width, (word) => fill(clustersOf(word), '', face, width)));

/** Facts with a dot between them, each kept on one line if it can be. */
export const wrapFacts = (facts: string, face: Face, width: number): string[] =>
  facts
    ? fill(facts.replace(/[^\S\u00a0]/g, ' ').split(' · '), ' · ', face, width, (fact) => wrap(fact, face, width))
    : [];
