// The pickers run in UTC, so that neither the phone's zone nor its history can shift what was picked.
import { FIRST_YEAR, LAST_YEAR } from '@saju/engine';

export interface PickerProps {
  mode: 'date' | 'time';
  label: string;
  /** Asked as the picker opens. `YYYY-MM-DD` or `HH:MM`, as is the text that `onPick` gets. */
  startAt: () => string;
  onPick: (text: string) => void;
}

export const PICKER_ICONS = { date: 'calendar-outline', time: 'time-outline' } as const;
export const FIRST_DATE = `${FIRST_YEAR}-01-01`;
export const LAST_DATE = `${LAST_YEAR}-12-31`;

type Mode = PickerProps['mode'];

const toDate = (mode: Mode, text: string) => new Date(mode === 'date' ? `${text}T12:00:00Z` : `2000-01-01T${text}:00Z`);

export const pickedText = (mode: Mode, date: Date) =>
  mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16);

/** Both limits are given: with a maximum alone, Android's picker stops at 1970. */
export const pickerOptions = (mode: Mode, text: string) => ({
  mode,
  value: toDate(mode, text),
  timeZoneName: 'UTC',
  ...(mode === 'date' && { minimumDate: toDate(mode, FIRST_DATE), maximumDate: toDate(mode, LAST_DATE) }),
});
