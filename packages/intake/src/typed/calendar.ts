import { dateReadings } from './date';
import { LONGEST_TYPED_VALUE, type Parsed, tidy } from './typed';

export type Calendar = 'solar' | 'lunar';

/** What a text says of its calendar. Each is undefined where it says nothing. */
export interface CalendarSaid {
  calendar?: Calendar;
  leap?: boolean;
}

const LETTER = /[a-zᄀ-ᇿㄱ-ㆎ가-힣一-鿿]/.source;
const STARTS = `(?:(?<!${LETTER})|(?<=\\d[년월일시분年月日]생?|[음력陰曆暦歷]))`;
const ENDS = `(?! 띠)(?=[생윤평閏平](?!${LETTER})|[윤평]달|(?!${LETTER}))`;
/** One syllable is a calendar only by itself: it also begins 윤가람, 남양주, 양띠 and 윤년. */
const alone = (syllables: string) => `${STARTS}[${syllables}]${ENDS}`;

const SOLAR = `양력|陽[曆暦歷]|solar|gregorian|${alone('양陽')}`;
const LUNAR = `음력|陰[曆暦歷]|lunar|${alone('음陰')}`;
const REGULAR = `윤달[은이]? ?(?:아님|아니[가-힣]*|아닙니다|아닌|x)|평달|平月|regular(?: month)?|${alone('평平')}`;
const LEAP = `윤[달월]|閏月|leap(?! year)(?: month)?|${alone('윤閏')}`;
export const CALENDAR_WORD = [SOLAR, LUNAR, REGULAR, LEAP].join('|');
const WORDS = new RegExp(`(${SOLAR})|(${LUNAR})|(${REGULAR})|(${LEAP})`, 'g');

/** A dash also parts a date's numbers and begins a line of a list. It is a sign only in brackets or with a whole date. */
function signsAsWords(plain: string): string {
  const [, before, after, date = before ?? after] = /^[-−–](\d\S*)|^([\d./]+)[-−–]$|^(.+) [-−–]$/.exec(plain) ?? [];
  const signed = date && dateReadings(date).value ? `음 ${plain.replace(/^[-−–]|[-−–]$/, '')}` : plain;
  return signed.replace(/\(\+\)|^\+|\+$/g, ' 양 ').replace(/\([-−–]\)/g, ' 음 ');
}

/** The text, tidied, without its calendar's words and signs. */
export const withoutCalendar = (text: string) =>
  tidy(
    signsAsWords(tidy(text))
      .replace(WORDS, ' ')
      .replace(/[([][ ,/]*[)\]]/g, ' '),
  );

/** Takes the calendar's words out of tidied text. */
export function takeCalendar(plain: string): Parsed<CalendarSaid & { rest: string }, 'twoCalendars'> {
  const matches = [...signsAsWords(plain).matchAll(WORDS)];
  const [solar, lunar, regular, leap] = [1, 2, 3, 4].map((group) => matches.some((match) => match[group]));
  if ((solar && (lunar || leap)) || (leap && regular)) return { problem: 'twoCalendars' };
  return {
    value: {
      calendar: solar ? 'solar' : lunar || leap || regular ? 'lunar' : undefined,
      leap: leap ? true : regular || solar ? false : undefined,
      rest: withoutCalendar(plain),
    },
  };
}

/** A cell that holds the calendar alone: 양, 음력, 윤, 陰, +, "lunar leap". Undefined for any other text. */
export function parseCalendar(text: string): { calendar: Calendar; leap: boolean } | undefined {
  const plain = tidy(text.slice(0, LONGEST_TYPED_VALUE)).replace(/^[-−–]/, '음 ');
  const { calendar, leap = false, rest = '' } = takeCalendar(plain).value ?? {};
  return calendar && /^[ ,/·생()-]*$/.test(rest) ? { calendar, leap } : undefined;
}
