// Lines are broken here rather than by the web view, so that every phone prints the same pages and their number is known
// beforehand. No font can be measured from here, so widths are generous estimates, which a browser test holds to its own.

export interface Face {
  size: number;
  bold?: boolean;
}

export const SANS = `-apple-system, 'Apple SD Gothic Neo', 'Noto Sans CJK KR', 'Malgun Gothic', sans-serif`;

const LATIN_EMS: [characters: string, em: number][] = [
  ["ijl'|I.,:; \u00a0‘’", 0.29],
  ['frt()[]{}/\\-!°', 0.39],
  ['cksvxyzJ?"*“”', 0.55],
  ['aeg0123456789#$+<=>^_~EFLSTZ–−·', 0.6],
  ['bdhnopqu`', 0.62],
  ['ABCDGHKNOPQRUVXY&', 0.74],
  ['mwMW@%', 0.96],
];
const LATIN = new Map(LATIN_EMS.flatMap(([characters, em]) => [...characters].map((one) => [one, em] as const)));
const BOLD_LATIN_EXTRA = 0.05;
const HANGUL_EM = 0.95;

/** What is drawn as one: a flag, or a character with its marks, its skin tone and whatever is joined to it. */
const CLUSTER = /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:\p{M}|[\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200d[^]?)*/gu;

/** Hanja, kana, jamo, full-width forms, circled letters and numbers, and the signs of a Korean keyboard. */
const FULL_WIDTH = /^[\u2460-\u24c1\u24c3-\u24ff\u3000-\u9fff\uf900-\ufaff\uff00-\uffef—…※★☆○●◎◇◆□■△▲▽▼→←↑↓]$/;

/** Accented Latin, Greek and Cyrillic. */
const ALPHABETS = /^[\u00c0-\u017f\u0391-\u03c9\u0400-\u045f\u1e00-\u1eff]$/;

function emsOf(cluster: string, bold?: boolean): number {
  if (/^[가-힣]$/.test(cluster)) return HANGUL_EM;
  const latin = LATIN.get(cluster);
  if (latin) return bold ? latin + BOLD_LATIN_EXTRA : latin;
  if (FULL_WIDTH.test(cluster)) return 1;
  if (ALPHABETS.test(cluster)) return bold ? 1.2 : 1.1;
  // Emoji, and signs and scripts that we know nothing of. A phone that lacks a joined emoji draws its members side by side.
  return 1.5 * cluster.split(/\u200d|\p{Mc}/u).length;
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
