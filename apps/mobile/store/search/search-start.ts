import { create } from 'zustand';

/** Counts the searches begun from Clients, each of which starts the Search tab afresh. */
export const useSearchStart = create(() => 0);

export const startNewSearch = () => useSearchStart.setState((count) => count + 1);
