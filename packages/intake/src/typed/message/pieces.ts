/** Offsets into the text as it was given. `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export type PieceKind = 'date' | 'occasion' | 'time' | 'calendar' | 'gender' | 'relation' | 'name' | 'place' | 'phone';

/** A stretch of a message that may say one thing about a person. */
export interface Piece extends Span {
  kind: PieceKind;
  /** What the reader of its kind is given. A date that is not whole has none. */
  text: string;
  /** Its own words show that it is about a birth. Any other piece counts only by the company it keeps. */
  sure?: boolean;
}

/** Stands in for each character that a piece has taken. */
export const TAKEN = '¤';

/** A message being read: each find takes its text, so that no later pattern sees it. Offsets never shift. */
export class Scan {
  readonly pieces: Piece[] = [];
  /** The message in plain lower-case characters. */
  readonly plain: string;
  rest: string;

  constructor(text: string) {
    this.plain = text.replace(/[^\n가-힣]/g, (character) => {
      const plain = /[\s\u200b-\u200f¤]/.test(character) ? ' ' : character.normalize('NFKC').toLowerCase();
      return plain.length === 1 && !/[①-⑳]/.test(character) ? plain : ' ';
    });
    this.rest = this.plain;
  }

  fill({ start, end }: Span, character = ' ') {
    this.rest = this.rest.slice(0, start) + character.repeat(end - start) + this.rest.slice(end);
  }

  add(piece: Piece) {
    this.pieces.push(piece);
    this.fill(piece, TAKEN);
  }

  each(pattern: RegExp | string, found: (span: Span, ...groups: string[]) => void) {
    for (const match of this.rest.matchAll(new RegExp(pattern, 'gm'))) {
      found({ start: match.index, end: match.index + match[0].length }, ...match);
    }
  }

  /** Takes each match as a piece. */
  take(kind: PieceKind, pattern: RegExp | string, isSure: (span: Span) => boolean = () => false, as?: string) {
    this.each(pattern, (span, text = '') => this.add({ ...span, kind, text: as ?? text, sure: isSure(span) }));
  }

  /** Passes over each match. */
  drop(pattern: RegExp | string) {
    this.each(pattern, (span) => this.fill(span));
  }

  /** What is left of the span's sentence before it, up to a few words. */
  before({ start }: Span): string {
    return /[^\n.?!]*$/.exec(this.rest.slice(Math.max(0, start - NEAR), start))?.[0] ?? '';
  }

  /** And after it. */
  after({ end }: Span): string {
    return /^[^\n.?!]*/.exec(this.rest.slice(end, end + NEAR))?.[0] ?? '';
  }
}

const NEAR = 60;
