import { LONGEST_TYPED_VALUE, type Parsed, tidy, twoDigits } from './typed';

export type DateProblem = 'empty' | 'format' | 'sevenDigits' | 'dayMonthOrder' | 'month' | 'day';

type Parts = [year: string, month: string, day: string];

const MONTHS = 'january february march april may june july august september october november december'.split(' ');
const SEPARATORS = /[-\u2010-\u2015\u2212./,·_ 년월일年月日]+/;

function fromDigits(digits: string): Parsed<Parts, DateProblem> {
  if (digits.length === 7) return { problem: 'sevenDigits' };
  if (digits.length !== 6 && digits.length !== 8) return { problem: 'format' };
  return { value: [digits.slice(0, -4), digits.slice(-4, -2), digits.slice(-2)] };
}

/** "15 July 1987", "Jul 15, 1987" or "1987-Jul-15": the name settles the order. */
function fromMonthName(groups: string[]): Parsed<Parts, DateProblem> {
  const month = MONTHS.findIndex((name) => groups.some((group) => group.length >= 3 && name.startsWith(group)));
  const year = groups.find((group) => /^\d{4}$/.test(group));
  const day = groups.map((group) => /^(\d{1,2})(st|nd|rd|th)?$/.exec(group)?.[1]).find(Boolean);
  return groups.length === 3 && month >= 0 && year && day
    ? { value: [year, String(month + 1), day] }
    : { problem: 'format' };
}

function split(text: string): Parsed<Parts, DateProblem> {
  if (text.length > LONGEST_TYPED_VALUE) return { problem: 'format' };
  const plain = tidy(text).replace(/^['’]| ?생$/g, '');
  if (!plain) return { problem: 'empty' };
  const groups = plain.split(SEPARATORS).filter(Boolean);
  if (/[a-z]/.test(plain)) return fromMonthName(groups);

  const shape = groups.join('-');
  const [first = '', second = '', third = ''] = groups;
  if (/^(\d{2}|\d{4})-\d{1,2}-\d{1,2}$/.test(shape)) return { value: [first, second, third] };
  if (/^\d{1,2}-\d{1,2}-\d{4}$/.test(shape)) {
    if (+first > 12 || +first === +second) return { value: [third, second, first] };
    return +second > 12 ? { value: [third, first, second] } : { problem: 'dayMonthOrder' };
  }
  // A year and a month alone ("1987 07", "2001-01") must not be read as six digits.
  if (/^(19|20|21)\d{2}-\d{1,2}$/.test(shape)) return { problem: 'format' };
  if (/^[\d ]+\.?$/.test(plain) || /^\d{4}-\d{4}$/.test(shape)) return fromDigits(groups.join(''));
  return { problem: 'format' };
}

/** Every `YYYY-MM-DD` that the text may mean, latest first. Whether the month has that day is the calendar's to say. */
export function dateReadings(text: string): Parsed<string[], DateProblem> {
  const parts = split(text);
  if (parts.problem) return parts;
  const [year, month, day] = parts.value;
  if (+month < 1 || +month > 12) return { problem: 'month' };
  if (+day < 1 || +day > 31) return { problem: 'day' };
  const years = year.length === 4 ? [year] : [`20${year}`, `19${year}`];
  return { value: years.map((full) => `${full}-${twoDigits(+month)}-${twoDigits(+day)}`) };
}

/** A spreadsheet drops the zeros that begin a number: 50314 was typed as 050314. Other text is left as it is. */
export const withLeadingZeros = (text: string) => (/^\d{3,5}$/.test(tidy(text)) ? tidy(text).padStart(6, '0') : text);

/** Puts a year before a month and day typed alone ("3/15", "0315", "3월 15일"). Other text is left as it is. */
export function withYear(text: string, year: number): string {
  const groups = tidy(text.slice(0, LONGEST_TYPED_VALUE)).split(SEPARATORS).filter(Boolean);
  return /^(\d{1,2}-\d{1,2}|\d{4})$/.test(groups.join('-')) ? [year, ...groups].join('-') : text;
}
