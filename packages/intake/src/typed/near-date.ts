import { type DayProblem, solarDay } from './birth-date';
import { WEEKDAY } from './cell';
import { dateReadings, withYear } from './date';
import type { Parsed } from './typed';

/** Far enough to reach a 29 February. */
const YEARS_AROUND = [0, -1, 1, -2, 2, -3, 3, -4, 4];

/**
 * The solar date of a visit or a follow-up. A month and day alone ("1220") are the nearest such day to `from`, or the
 * first on or after it (`forward`), or the last on or before it (`back`). A two-digit year takes the nearer century.
 */
export function parseNearDate(
  text: string,
  from: string,
  look: 'nearest' | 'forward' | 'back' = 'nearest',
): Parsed<string, DayProblem> {
  const typed = text.replace(WEEKDAY, '');
  const year = +from.slice(0, 4);
  const readings = dateReadings(withYear(typed, year));
  if (readings.problem) return { problem: { code: readings.problem } };

  const [reading = ''] = readings.value;
  const dates =
    withYear(typed, year) === typed
      ? readings.value
      : YEARS_AROUND.map((step) => year + step + reading.slice(4)).filter(
          (date) => look === 'nearest' || (look === 'forward' ? date >= from : date <= from),
        );
  const distance = (date: string) => Math.abs(Date.parse(date) - Date.parse(from));
  const [nearest = reading] = dates.filter((date) => solarDay(date).value).sort((a, b) => distance(a) - distance(b));
  return solarDay(nearest);
}
