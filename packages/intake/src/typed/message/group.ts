// Which pieces are about a birth, and whose.
import type { Piece, Scan } from './pieces';
import { COPULA, CORRECTION, isFiller } from './words';

/** A date, and what is said with it. */
export interface Group {
  date: Piece;
  pieces: Piece[];
}

const SENTENCE_END = /[\n.?!]/;
const STATED = new RegExp(`^${COPULA}`);

/** The pieces that stand with a date, or in a sentence that says nothing else. 남편 in a question is nobody's gender. */
function aboutBirths(scan: Scan): Piece[] {
  const all = [...scan.pieces].sort((a, b) => a.start - b.start);
  /** The date or occasion that only filler parts a piece from, in one direction. */
  function reaches(index: number, step: 1 | -1): Piece | undefined {
    for (let at = index; ; at += step) {
      const [piece, next] = [all[at], all[at + step]];
      if (!piece || !next) return undefined;
      const gap = step > 0 ? scan.rest.slice(piece.end, next.start) : scan.rest.slice(next.end, piece.start);
      if (SENTENCE_END.test(gap) || !isFiller(gap)) return undefined;
      if (next.kind === 'date' || next.kind === 'occasion') return next;
    }
  }
  let othersUntil = 0;
  return all.filter((piece, index) => {
    if (piece.kind === 'date' || piece.kind === 'phone') return true;
    if (piece.kind === 'occasion') return false;
    const [back, forth] = [reaches(index, -1), reaches(index, 1)];
    const after = scan.after(piece);
    if (forth?.kind === 'date') return true;
    const ofOccasion = (back ?? forth)?.kind === 'occasion' && piece.kind !== 'name' && piece.kind !== 'gender';
    if (ofOccasion || piece.start < othersUntil) return false;
    const isPlain = isFiller(scan.before(piece)) && isFiller(after);
    const before = scan.rest.slice(Math.max(0, piece.start - 20), piece.start);
    const corrects = piece.kind !== 'name' && CORRECTION.test(before) && (isFiller(after) || STATED.test(after));
    if (piece.kind !== 'relation') return piece.sure || corrects || isPlain || back?.kind === 'date';

    if (!/^[은는이가도] /.test(after) || piece.text === 'self') {
      const heads = all.slice(index).some(({ kind }) => kind === 'date');
      return (isPlain && (heads || STATED.test(after))) || (back?.kind === 'date' && isFiller(after));
    }
    // "남편은 10시에 태어났어요" gives no date, and its time is not the writer's.
    const hasDate = all.some(
      ({ kind, start }) => kind === 'date' && start > piece.end && start < piece.end + after.length,
    );
    if (!hasDate && !scan.plain.includes('쌍둥이')) othersUntil = piece.end + after.length;
    return false;
  });
}

/** How firmly the text between two pieces parts them. */
function firmness(gap: string, next: string): number {
  if (/\n *\n/.test(gap)) return 6;
  if (gap.includes('\n') || (/\( *$/.test(gap) && !next.startsWith(')'))) return 3;
  return SENTENCE_END.test(gap) || new RegExp(COPULA).test(gap) ? 2.5 : /[,/]/.test(gap) ? 1 : 0;
}

/**
 * How many of the pieces between two dates are the first person's. People are listed alike, so what stood before the
 * first date is expected before the second, and nobody has two names.
 */
function cutBetween(scan: Scan, { date, pieces: leading }: Group, between: Piece[], next: Piece): number {
  const led = new Set(leading.filter(({ start }) => start < date.start).map(({ kind }) => kind));
  const lead = ({ kind, end }: Piece) =>
    led.has(kind) || (kind === 'relation' && /^[은는이가]/.test(scan.rest.slice(end)))
      ? 2
      : kind === 'relation'
        ? 0.5
        : -1;
  const scores = [...between, next].map((piece, cut) => {
    const gap = scan.rest.slice((between[cut - 1] ?? date).end, piece.start);
    const mine = [...leading, ...between.slice(0, cut)].filter(({ kind }) => kind !== 'time' && kind !== 'calendar');
    const repeats = mine.length - new Set(mine.map(({ kind }) => kind)).size;
    const theirs = new Map(between.slice(cut).map((each) => [each.kind, lead(each)]));
    return firmness(gap, scan.after(piece)) - 2 * repeats + [...theirs.values()].reduce((sum, each) => sum + each, 0);
  });
  return scores.lastIndexOf(Math.max(...scores));
}

export function groupPieces(scan: Scan): Group[] {
  const groups: Group[] = [];
  let waiting: Piece[] = [];
  for (const piece of aboutBirths(scan)) {
    const last = groups[groups.length - 1];
    if (piece.kind !== 'date') {
      (last && piece.start < last.date.end ? last.pieces : waiting).push(piece);
      continue;
    }
    last?.pieces.push(...waiting.splice(0, cutBetween(scan, last, waiting, piece)));
    groups.push({ date: piece, pieces: waiting });
    waiting = [];
  }
  groups[groups.length - 1]?.pieces.push(...waiting);
  return groups;
}
