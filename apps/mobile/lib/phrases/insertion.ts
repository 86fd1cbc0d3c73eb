import { monthOfLine } from '../chart/reading-text';

export interface Insertion {
  at: number;
  /** With any line breaks that were added around it. */
  piece: string;
  caret: number;
}

/**
 * Nothing is replaced, since some input methods select the syllable that they are composing. Several lines stand on
 * lines of their own. The caret goes to the first month that waits for its text, or else to the end.
 */
export function insertionAt(text: string, at: number, given: string): Insertion {
  const breakBy = (neighbour = '\n') => (neighbour !== '\n' && given.includes('\n') ? '\n' : '');
  const piece = breakBy(text[at - 1]) + given + breakBy(text[at]);
  const lines = piece.split('\n');
  const waiting = lines.findIndex((line) => monthOfLine(line)?.text === '');
  return { at, piece, caret: at + (waiting < 0 ? piece : lines.slice(0, waiting + 1).join('\n')).length };
}

export const withInsertion = (text: string, { at, piece }: Insertion) => text.slice(0, at) + piece + text.slice(at);

/** Undefined once what was inserted has been written in. */
export const withoutInsertion = (text: string, { at, piece }: Insertion) =>
  text.startsWith(piece, at) ? text.slice(0, at) + text.slice(at + piece.length) : undefined;
