import { LONGEST_TYPED_VALUE, type Parsed, tidy } from './typed';

export type Calendar = 'solar' | 'lunar';

/** What a text says of its calendar. Each is undefined where it says nothing. */
export interface CalendarSaid {
  calendar?: Calendar;
  leap?: boolean;
}

const SOLAR = '양력?|陽[曆暦歷]?|solar|gregorian';
const LUNAR = '음력?|陰[曆暦歷]?|lunar';
// 윤년 is a leap year, which says nothing of the month.
const LEAP = '윤(?!년)[달월]?|閏月?|leap(?! year)(?: month)?';
const REGULAR = '평달?|平月?|regular(?: month)?';
export const CALENDAR_WORD = [SOLAR, LUNAR, LEAP, REGULAR].join('|');
const WORDS = new RegExp(`(${SOLAR})|(${LUNAR})|(${LEAP})|(${REGULAR})`, 'g');

/** A sign is a calendar only where it cannot be part of the date: in brackets, in front, or apart at the end. */
const signsAsWords = (plain: string) =>
  plain
    .replace(/\(\+\)|^\+|\+$/g, '양')
    .replace(/\([-−–]\)|^[-−–]| [-−–]$/g, '음')
    .replace(/^([\d./]+)[-−–]$/, '$1음');

/** Takes the calendar's words out of tidied text. */
export function takeCalendar(plain: string): Parsed<CalendarSaid & { rest: string }, 'twoCalendars'> {
  const text = signsAsWords(plain);
  const matches = [...text.matchAll(WORDS)];
  const [solar, lunar, leap, regular] = [1, 2, 3, 4].map((group) => matches.some((match) => match[group]));
  if ((solar && (lunar || leap)) || (leap && regular)) return { problem: 'twoCalendars' };
  return {
    value: {
      calendar: solar ? 'solar' : lunar || leap || regular ? 'lunar' : undefined,
      leap: leap ? true : regular || solar ? false : undefined,
      rest: tidy(text.replace(WORDS, ' ').replace(/[([][ ,/]*[)\]]/g, ' ')),
    },
  };
}

/** A cell that holds the calendar alone: 양, 음력, 윤, 陰, +, "lunar leap". Undefined for any other text. */
export function parseCalendar(text: string): { calendar: Calendar; leap: boolean } | undefined {
  const { calendar, leap = false, rest = '' } = takeCalendar(tidy(text.slice(0, LONGEST_TYPED_VALUE))).value ?? {};
  return calendar && /^[ ,/·생-]*$/.test(rest) ? { calendar, leap } : undefined;
}
