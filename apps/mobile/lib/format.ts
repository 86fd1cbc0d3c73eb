import { lightFormat } from 'date-fns/lightFormat';
import { countCodePoints } from '@saju/records';
import type { Words } from './i18n';
import { withCommas } from './i18n/table';

export { withCommas };

/** The date of an instant on this phone's clock. For sessions and today only: a birth never passes through a `Date`. */
export const localDate = (instant: string | number | Date) => lightFormat(instant, 'yyyy-MM-dd');
export const localTime = (instant: string | number | Date) => lightFormat(instant, 'HH:mm');
export const dateAndTime = (instant: string) => `${localDate(instant)} ${localTime(instant)}`;
export const today = () => localDate(Date.now());

/** "1월 6일" within this year, and the whole date outside it. */
export function shortDate(t: Words, date: string): string {
  return date.startsWith(today().slice(0, 4)) ? t.common.monthDay(+date.slice(5, 7), +date.slice(8)) : date;
}

/** `HH:MM` on the twelve-hour clock, so that 230 typed for the afternoon is noticed. */
export function twelveHourTime(t: Words, time: string): string {
  const hour = +time.slice(0, 2);
  return t.entry.twelveHour(hour >= 12, `${hour % 12 || 12}${time.slice(2)}`);
}

/** The parts that are there, on one line. */
export const dotted = (...parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(' · ');

/** The characters that count against a limit: code points, once composed. */
export const storedLength = (text: string) => countCodePoints(text.normalize('NFC'));

/** What to say of text past its limit. */
export function lengthProblem(t: Words, text: string, limit: number): string | undefined {
  const over = text.length <= limit ? 0 : storedLength(text) - limit;
  return over > 0 ? t.common.tooLong(withCommas(limit), withCommas(over)) : undefined;
}

/** The start of a user's text on one line, for a preview. `numberOfLines` alone would still lay out all of it. */
export function firstWords(text: string, length = 120): string {
  const characters = [
    ...text
      .slice(0, 4 * length)
      .trim()
      .replace(/\s+/g, ' '),
  ];
  return characters.slice(0, length).join('') + (characters.length > length ? '…' : '');
}
