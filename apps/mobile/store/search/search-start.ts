import { create } from 'zustand';
import type { Chips } from './search';

/** What is asked in Search. It outlives the screen, which moves when the window gains or loses its rail. */
export const useAsked = create(() => ({ typed: '', chips: {} as Chips, start: 0 }));

/** Starts the Search tab afresh. */
export const startNewSearch = () => useAsked.setState(({ start }) => ({ typed: '', chips: {}, start: start + 1 }));
