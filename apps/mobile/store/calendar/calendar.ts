import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { useFocusEffect } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { countDays, type Day, listDay } from '@/db/calendar/calendar';
import { tickClock, useToday } from '../shell/clock';
import { useRead } from '../data/queries';

export type { DayCount } from '@/db/calendar/calendar';

interface Choice {
  /** `YYYY-MM`, or null to follow today. */
  month: string | null;
  /** The day whose names are listed. "Add chart" fills it in. */
  tapped: string | null;
}

const useChoice = create((): Choice => ({ month: null, tapped: null }));

export const showMonth = (month: string | null) => useChoice.setState({ month, tapped: null });
export const tapDay = (tapped: string | null) => useChoice.setState({ tapped });
export const tappedDay = () => useChoice.getState().tapped;

/** Names are listed only until Calendar or the app is left: the next to look may be another client. */
function forgetDayOnLeaving() {
  tickClock();
  const watching = AppState.addEventListener('change', (state) => state === 'background' && tapDay(null));
  return () => {
    watching.remove();
    tapDay(null);
  };
}

/** What Calendar shows. It returns to today at midnight and at sign-out. */
export function useCalendar() {
  const today = useToday();
  const { month, tapped } = useChoice();
  useFocusEffect(forgetDayOnLeaving);
  useEffect(() => () => showMonth(null), [today]);
  return { today, tapped, month: month ?? today.slice(0, 7) };
}

function dayOf(date: string): Day {
  const start = parseISO(date);
  return { date, from: start.toISOString(), to: addDays(start, 1).toISOString() };
}

export const useDayCounts = (dates: string[]) =>
  useRead([['client', 'session'], 'day counts', dates], (db) => countDays(db, dates.map(dayOf)));

export const useDayEntries = (date: string, limit: number) =>
  useRead([['client', 'session'], 'day entries', date, limit], (db) => listDay(db, dayOf(date), limit), {
    keepLast: true,
  });
