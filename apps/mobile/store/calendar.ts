import { create } from 'zustand';
import { today } from '@/lib/format';

/** The day chosen in Calendar, whose month is the one shown. "Add chart" fills it in. */
export const useCalendarDay = create(() => ({ date: today() }));

export const chooseDay = (date: string) => useCalendarDay.setState({ date });
