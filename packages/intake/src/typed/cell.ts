// One field or cell may hold a calendar, a date and a time. This takes them apart and judges none of them.
import { CALENDAR_WORD, type CalendarSaid, takeCalendar } from './calendar';
import { dateReadings } from './date';
import { BRANCHES, LONGEST_TYPED_VALUE, type Parsed, STEMS, tidy } from './typed';

export type CellProblem = 'format' | 'twoCalendars' | 'twoDates';

export interface Cell extends CalendarSaid {
  date: string;
  /** Empty if nothing follows the date. */
  time: string;
  /** The branch of the year's name, if it has one: 3 for 정묘년. */
  yearBranch?: number;
  /** The same day in the other calendar, if that is given too. It may lack its year. */
  twin?: { date: string; leap?: boolean };
}

const YEAR_NAME = new RegExp(`\\([${STEMS}]([${BRANCHES}])[년年]?생?\\)|[${STEMS}]([${BRANCHES}])[년年]생?`);
export const ANIMAL = /\(?(쥐|소|호랑이|범|토끼|용|뱀|말|양|원숭이|닭|개|돼지) ?띠\)?/;
export const WEEKDAY = /\([월화수목금토일](요일)?\)|[월화수목금토일]요일/;
// Not inside `String.raw`: Korean there stays unescaped in the web app's script, which then takes twice as long to read in.
const WHOLE_DATE = /\d\D+\d+\D+\d\d?|\d{8}|\d{6}/.source;
const SECOND_DATE = /(?:\d{2,4} ?[-./,년] ?[윤閏]?)?\d\d? ?[-./,월] ?\d\d?(?![\d:시])일?|\d{8}|\d{6}|\d{4}(?=\))/
  .source;
/** "1987.7.15 (음 6.20)" gives the day in both calendars, and its 6.20 is no time. */
const TWO_DATES = new RegExp(
  `^(\\D*\\d*?(?:${WHOLE_DATE})(?!\\d).*?)((?:${CALENDAR_WORD})[^\\d시]*)(${SECOND_DATE})(.*)$`,
);
const FIRST_CALENDAR = new RegExp(`^(?:${CALENDAR_WORD})(?:[ (,]*[윤평]달?)?\\)*`);

/** 198707151000, with or without seconds. Ten digits that begin like a year could be cut in two places. */
const spaced = (text: string) =>
  text.replace(/^(\d{8})(\d{4})(\d\d)?$/, '$1 $2').replace(/^(?!19|20)(\d{6})(\d{4})$/, '$1 $2');

function cutAfterDate(text: string): Parsed<{ date: string; time: string }, 'format'> {
  for (const { index, 0: last } of text.matchAll(/\d(?:[일日]|(?!\d))/g)) {
    const date = text.slice(0, index + last.length);
    const after = text.slice(date.length);
    if (dateReadings(date).problem === 'format') continue;
    const time = after.replace(/^(?:[-.,/_ 일]|출?생|t(?=\d))+/, '');
    // 870715-1 begins a resident number, and "200101 10" is a date by itself as well.
    if (/^-[\d*]+$/.test(after) || (time && dateReadings(text).value?.[0]?.match(/^(19|20)/))) {
      return { problem: 'format' };
    }
    return { value: { date, time } };
  }
  return { value: { date: text, time: '' } };
}

function oneDate(text: string): Parsed<Cell, CellProblem> {
  const said = takeCalendar(text);
  if (said.problem) return said;
  const { rest, ...calendar } = said.value;
  const parts = cutAfterDate(spaced(rest.replace(/^[:,/ ]+/, '')));
  return parts.problem ? parts : { value: { ...calendar, ...parts.value } };
}

const unbracketed = (text: string) => tidy(text.replace(/[()[\]=]|[,/](?= |$)/g, ' '));

/** The first date is the birth as written. One calendar word is enough, since the other date is in the other. */
function twoDates([, head = '', between = '', date = '', tail = '']: string[]): Parsed<Cell, CellProblem> {
  const [word = ''] = FIRST_CALENDAR.exec(between) ?? [];
  const afterWord = between.slice(word.length);
  const followsFirst =
    !takeCalendar(head).value?.calendar &&
    (takeCalendar(afterWord + tail).value?.calendar || /\) |[(,/]/.test(word.slice(-1) + afterWord));
  const first = oneDate(unbracketed(followsFirst ? `${head} ${word}` : head));
  const second = takeCalendar(unbracketed(`${followsFirst ? afterWord : between} ${tail}`));
  if (first.problem) return first;
  if (second.problem) return second;
  const calendar = first.value.calendar ?? (second.value.calendar === 'lunar' ? 'solar' : 'lunar');
  if (calendar === second.value.calendar) return { problem: 'twoDates' };
  const time = tidy(`${first.value.time} ${second.value.rest.replace(/^(?:[., ]|출?생)+/, '')}`);
  const twin = { date: date.replace(/[윤閏]/, ''), leap: /[윤閏]/.test(date) || second.value.leap };
  return { value: { ...first.value, calendar, time, twin } };
}

export function splitCell(text: string): Parsed<Cell, CellProblem> {
  if (text.length > LONGEST_TYPED_VALUE) return { problem: 'format' };
  const plain = tidy(text);
  const [, bracketed, branch = bracketed] = YEAR_NAME.exec(plain) ?? [];
  const bare = tidy(plain.replace(YEAR_NAME, ' ').replace(ANIMAL, ' ').replace(WEEKDAY, ' ').replace('년생', '년'));
  const both = TWO_DATES.exec(bare);
  const cell = both ? twoDates(both) : oneDate(bare);
  if (cell.problem) return cell;
  return { value: { ...cell.value, yearBranch: branch ? BRANCHES.indexOf(branch) % 12 : undefined } };
}

/** For search: both centuries of a two-digit year, and nothing for text that is not a date alone. */
export function dateCandidates(text: string): string[] {
  const cell = splitCell(text).value;
  return (cell && !cell.time && dateReadings(cell.date).value) || [];
}
