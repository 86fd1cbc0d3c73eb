import { create } from 'zustand';
import type { Chips } from './search';

interface Asked {
  typed: string;
  chips: Chips;
  start: number;
  /** Set while the field is to take the focus, with its caret here, as soon as it is in view. */
  caret?: number;
}

/** What is asked in Search. It outlives the screen, which moves when the window gains or loses its rail. */
export const useAsked = create<Asked>(() => ({ typed: '', chips: {}, start: 0, caret: 0 }));

/** Starts the Search tab afresh. */
export const startNewSearch = () =>
  useAsked.setState(({ start }) => ({ typed: '', chips: {}, start: start + 1, caret: 0 }));

export const resumeSearch = () => useAsked.setState(({ typed }) => ({ caret: typed.length }));
