import type { TextInput } from 'react-native';
import type { Range } from '../search/highlight';

const areaOf = (input: TextInput) => input as unknown as HTMLTextAreaElement;

/** A browser reports the selection late, and not at all for some input methods. */
export const selectionOf = (input: TextInput | null, reported: Range): Range =>
  input ? { start: areaOf(input).selectionStart, end: areaOf(input).selectionEnd } : reported;

/** Taking the focus is what scrolls to the caret. */
export function placeCaret(input: TextInput, at: number) {
  areaOf(input).setSelectionRange(at, at);
  input.focus();
}
