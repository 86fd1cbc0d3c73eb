import type { TextInput } from 'react-native';
import type { Range } from '../search/highlight';

/** A phone's input cannot be asked for its selection, but it reports every change. */
export const selectionOf = (_input: TextInput | null, reported: Range): Range => reported;

export function placeCaret(input: TextInput, at: number) {
  input.focus();
  input.setSelection(at, at);
}
