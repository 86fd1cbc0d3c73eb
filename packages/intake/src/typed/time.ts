import { LONGEST_TYPED_VALUE, type Parsed, tidy, twoDigits } from './typed';

export type TimeProblem = 'empty' | 'format' | 'hour' | 'minute' | 'midnight' | 'whichRatHour' | 'twoHours' | 'span';

const PERIOD = 'am|pm|새벽|아침|점심|낮|저녁|밤';
// A hyphen is no separator: 15-17 is a span of hours, not 15:17.
const CLOCK = /(\d{1,2})(?:(?:[:;.h]| |시 ?|時 ?)(\d{1,2}|반)(?:분|分|:\d\d)?|시|時)?/.source;
const TIME = new RegExp(`^(?:(${PERIOD})에? ?)?${CLOCK}(?: ?(${PERIOD}))?$`);

/** The hours that each word for a part of the day can stand with, on the 24-hour clock. */
const PERIOD_HOURS: Record<string, number[]> = {
  am: [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11],
  pm: [12, 13, 14, 15, 16, 17, 18, 19, 20, 21, 22, 23],
  새벽: [0, 1, 2, 3, 4, 5, 6, 7],
  아침: [4, 5, 6, 7, 8, 9, 10, 11],
  점심: [11, 12, 13, 14],
  낮: [10, 11, 12, 13, 14, 15, 16, 17],
  저녁: [16, 17, 18, 19, 20, 21, 22, 23],
  밤: [18, 19, 20, 21, 22, 23, 0, 1, 2, 3, 4],
};

/** What may follow a time without changing it: 21시생, 4시쯤, 3시경에 태어남. */
const AFTERWORDS = /(?: ?(?:출생|생|쯤|경|정도|무렵|즈음|전후|정각|에|태어남|추정|\((?:추정|대략|쯤|경)\)))+\.?$/;

const HOUR_WORDS = '한 두 세 네 다섯 여섯 일곱 여덟 아홉 열 열한 열두'.split(' ');
export const SPOKEN_HOUR = `(?:${HOUR_WORDS.join('|')})`;
export const SPOKEN_MINUTE = '(?:[이삼사오]?십[일이삼사오육칠팔구]?|[일이삼사오육칠팔구])';
const digitOf = (word: string) => (word ? '일이삼사오육칠팔구'.indexOf(word) + 1 : 0);

/** 여덟시 십분 as 8시 10분. */
const inDigits = (text: string) =>
  text
    .replace(new RegExp(`${SPOKEN_HOUR}(?= ?시)`), (word) => String(HOUR_WORDS.indexOf(word) + 1))
    .replace(new RegExp(`${SPOKEN_MINUTE}(?= ?분)`), (word) => {
      const [ones = '', tens] = word.split('십').reverse();
      return String((tens === undefined ? 0 : digitOf(tens) || 1) * 10 + digitOf(ones));
    });

/** 3~4시, 3시에서 4시 사이, 3시 이후. */
const SPAN =
  /[\d시분반] ?(?:[-~–〜]|에서|부터|이?나|또는|아니면)\D{0,4}\d+(?:[:시]|$)|[시분반] ?(?:사이|이전|이후|넘어)/;

export const withoutAfterwords = (text: string) =>
  tidy(text)
    .replace(/^\(([^()]*)\)$/, '$1')
    .replace(/^(약|대략|about|around|at) ?/, '')
    .replace(AFTERWORDS, '');

/** A typed clock time as `HH:MM`. */
export function parseTime(text: string): Parsed<string, TimeProblem> {
  if (text.length > LONGEST_TYPED_VALUE) return { problem: 'format' };
  const plain = inDigits(withoutAfterwords(text))
    .replace(/([ap])\.? ?m\.?/, '$1m')
    .replace(/오전|午前/, 'am')
    .replace(/오후|午後/, 'pm')
    .replace(/[한오]?밤중|한밤|심야/, '밤')
    .replace('초저녁', '저녁')
    .replace(/정오|noon/, '12:00')
    .replace(/ ?([:;.시분時分]) ?/g, '$1')
    .replace(/(^|\D)(\d{1,2})(\d\d)(?!\d)/, '$1$2:$3');
  if (!plain) return { problem: 'empty' };
  if (plain === '자정' || plain === 'midnight') return { problem: 'midnight' };

  const [, before, hourText, minuteText = '0', after] = TIME.exec(plain) ?? [];
  if (!hourText && /[:시]/.test(plain) && SPAN.test(plain)) return { problem: 'span' };
  if (!hourText || (before && after)) return { problem: 'format' };
  // "10:3" is half typed; only words ("10시 3분") make a single digit mean three minutes.
  if (/\d[:;. h]\d(?!\d)/.test(plain)) return { problem: 'format' };
  const minute = minuteText === '반' ? 30 : +minuteText;
  if (minute > 59) return { problem: 'minute' };

  const period = before ?? after;
  const typed = +hourText;
  // 24:00 and 밤 12시 may belong to this date or the next.
  if (typed === 24 || (period === '밤' && typed === 12)) return { problem: 'midnight' };
  const hour = period
    ? PERIOD_HOURS[period]?.find((h) => h === typed || (typed <= 12 && h % 12 === typed % 12))
    : typed;
  if (hour === undefined || hour > 23) return { problem: 'hour' };
  return { value: `${twoDigits(hour)}:${twoDigits(minute)}` };
}
