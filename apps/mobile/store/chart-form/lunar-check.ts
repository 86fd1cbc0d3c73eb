import {
  type DoubtfulBirth,
  endLunarCheck,
  isLunarCheckDue,
  listDoubtfulBirths,
  readBirthAs,
} from '@/db/clients/lunar-check';
import { useRead } from '../data/queries';
import { useDb } from '../shell/practice';

export type { DoubtfulBirth };

export const useLunarCheckDue = () => useRead([['client', 'notice'], 'lunar check due'], isLunarCheckDue).data;

export function useLunarCheck() {
  const db = useDb();
  return {
    births: useRead([['client', 'notice'], 'doubtful births'], listDoubtfulBirths).data ?? [],
    /** From lunar to solar, or back. */
    turn: (birth: DoubtfulBirth) => readBirthAs(db, birth, birth.calendarInput === 'lunar' ? 'solar' : 'lunar'),
    end: () => endLunarCheck(db),
  };
}
