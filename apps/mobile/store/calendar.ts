import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { listSessionsBetween } from '@/db/session-lists';
import { create } from 'zustand';
import { today } from '@/lib/format';
import { useRead } from './queries';

/** The day chosen in Calendar, whose month is the one shown. "Add chart" fills it in. */
export const useCalendarDay = create(() => ({ date: today() }));

export const chooseDay = (date: string) => useCalendarDay.setState({ date });

export function useSessionsOn(date: string) {
  const start = parseISO(date);
  return useRead([['client', 'session'], 'sessions on', date], (db) =>
    listSessionsBetween(db, start.toISOString(), addDays(start, 1).toISOString()),
  );
}
