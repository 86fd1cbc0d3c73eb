import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { router, useFocusEffect, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { countDays, type Day, listDay } from '@/db/calendar/calendar';
import { today as currentDate } from '@/lib/format';
import { tickClock, useToday } from '../shell/clock';
import { useRead } from '../data/queries';

export type { DayCount } from '@/db/calendar/calendar';

interface Choice {
  /** `YYYY-MM`, or null to follow today. */
  month: string | null;
  /** The day whose names are listed. "Add chart" fills it in. */
  tapped: string | null;
  /** One of that day's sessions is open over Calendar. */
  inSession?: boolean;
  /** The date on which Calendar was left. */
  leftOn?: string;
}

const useChoice = create((): Choice => ({ month: null, tapped: null }));

export const showMonth = (month: string | null) => useChoice.setState({ month, tapped: null });
export const tapDay = (tapped: string | null) => useChoice.setState({ tapped });
export const tappedDay = () => useChoice.getState().tapped;

/** Back from it, the day is still open. */
export function openDaySession(id: string) {
  useChoice.setState({ inSession: true });
  router.push(`/session/${id}`);
}

/** Calendar returns to today if it was left on an earlier day, but never while it is being read. */
function enterAndLeave() {
  tickClock();
  const { leftOn } = useChoice.getState();
  if (leftOn && leftOn !== currentDate()) showMonth(null);
  useChoice.setState({ inSession: false, leftOn: undefined });
  return () => {
    if (!useChoice.getState().inSession) useChoice.setState({ tapped: null, leftOn: currentDate() });
  };
}

/** What Calendar shows. Names are listed only until it or the app is left: the next to look may be another client. */
export function useCalendar() {
  const today = useToday();
  const navigation = useNavigation();
  const { month, tapped } = useChoice();
  useFocusEffect(enterAndLeave);
  useEffect(() => {
    const watching = AppState.addEventListener('change', (state) => state === 'background' && tapDay(null));
    // From a day's session, another tab can be reached without passing through Calendar.
    const unlisten = navigation.addListener('state', () => navigation.isFocused() || tapDay(null));
    return () => {
      watching.remove();
      unlisten();
      showMonth(null);
    };
  }, [navigation]);
  return { today, tapped, month: month ?? (tapped ?? today).slice(0, 7) };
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
