import { create } from 'zustand';
import { localDate } from '@/lib/format';

const useClock = create(() => ({ now: Date.now() }));

/** Moves ages, due dates and the current luck on. The app calls it on return to the foreground, and every minute. */
export const tickClock = () => useClock.setState({ now: Date.now() });

export const clockNow = () => useClock.getState().now;
export const useNow = () => useClock(({ now }) => now);
export const useToday = () => useClock(({ now }) => localDate(now));
