// From a row's cells to a person. Cells that disagree are a problem, and nothing is guessed.
import { lunarFields, TEXT_LIMITS } from '@saju/records';
import { calendarHabits, dateHabits, type Respell, timeHabits } from '../tables/habits';
import { parseGender, parseLeap, parseLunarMark } from '../tables/cell-values';
import { isOwnNotes } from '../tables/headers';
import { BIRTH_MEANINGS } from '../tables/meanings';
import type { Field, Fields, Person, ReadClient, Table } from './types';
import { fail, type RowInHand, within } from '../tables/read-rows';
import {
  type BirthDate,
  type BirthTime,
  type CalendarSaid,
  dateCandidates,
  exactness,
  parseBirthTime,
  parseCalendar,
  readBirthDate,
  resolvePlace,
  splitCell,
  UNKNOWN_TIME,
} from '../typed';

const DATE_FIELDS: Field[] = ['birthDate', 'solarDate', 'lunarDate', 'day', 'month', 'year'];

/** What the calendar and leap columns say. */
function calendarBeside(word: string, { isLunar, leap: mark = '' }: Fields): CalendarSaid {
  const said = word ? (parseCalendar(word.replace(/\.$/, '')) ?? fail('calendar', 'unreadable')) : undefined;
  const ticked = isLunar === undefined ? undefined : (parseLunarMark(isLunar) ?? fail('isLunar', 'unreadable'));
  const leap = (parseLeap(mark) ?? fail('leap', 'unreadable')) || !!(said ?? parseCalendar(isLunar ?? ''))?.leap;
  const calendar = said?.calendar ?? (ticked || leap ? 'lunar' : ticked === false ? 'solar' : undefined);
  return leap && calendar === 'solar' ? fail('leap', 'calendarsDiffer') : { calendar, leap };
}

const REMARK = /(?:^|[,.\n(] ?)(음력? ?윤달|음력|양력|윤달)(?:생|임)?(?:$|[,.\n)])/;

/** The reader of a calendar that is only remarked on: 윤달 under 비고. With two people in a row it may be either's. */
function remarkReader({ columns }: Table): (row: RowInHand) => CalendarSaid | undefined {
  if (columns.some(({ passedOver }) => passedOver === 'name')) return () => undefined;
  const notes = columns.flatMap(({ header }, at) => (isOwnNotes(header) ? at : []));
  // It is made once, and holds for the same birth in the rows below.
  const made = new Map<string, CalendarSaid | undefined>();
  return ({ source, fields }) => {
    const whose = [fields.name, ...DATE_FIELDS.map((field) => fields[field])].join('|');
    const word = REMARK.exec(notes.map((at) => source.cells[at]?.trim()).join('\n'))?.[1];
    if (word) made.set(whose, parseCalendar(word));
    return made.get(whose);
  };
}

/** Year, month and day from columns of their own, or a year beside a birthday. */
function joinedDate({ year = '', month = '', day = '', birthDate = '' }: Fields): string {
  const digits = year.replace(/^\d$/, '0$&').replace(/ ?[년年]?생?( ?\(.*\))?$/, '');
  if (day) return `${digits}년 ${month.replace(/[월月]$/, '')}월 ${day}`;
  // Excel gives a date typed as "3/14" the year in which it was typed.
  const birthday = birthDate.replace(/^\d{4}-(?=\d\d-\d\d$)/, '').replace(/^(\d\d?)(\d\d)$/, '$1-$2');
  return digits && /^\D*\d\d?\D+\d\d?\D*$/.test(birthday) ? `${digits}년 ${birthday}` : '';
}

/** A `remark` says what the birth's own cells leave out. */
function dateIn(row: RowInHand, field: Field, text: string, given: CalendarSaid, remark?: CalendarSaid): BirthDate {
  const { today } = row;
  if (/^\D*\d\d?월/.test(text)) fail(field, 'noYear');
  const { value, problem } = readBirthDate(text, { ...given, today });
  if (problem?.code === 'noCalendar') {
    return dateIn(row, field, text, { calendar: remark?.calendar ?? row.ask('calendar', 'calendar') }, remark);
  }
  if (problem) return fail(field, { code: 'date', date: problem });
  const date = (remark?.leap && readBirthDate(text, { ...given, leap: true, today }).value) || value;
  return date.solarBirthDate > today ? fail(field, 'future') : date;
}

/** A solar date and a lunar one must be the same day. The lunar one need not say that its month is a leap month. */
function inBothCalendars(
  row: RowInHand,
  solar: string,
  lunar: string,
  { calendar = 'solar' }: CalendarSaid,
): BirthDate {
  const date = dateIn(row, 'solarDate', solar, { calendar: 'solar' });
  const agrees = dateCandidates(splitCell(lunar).value?.date ?? '').includes(
    lunarFields(date.solarBirthDate).lunarBirthDate,
  );
  return agrees ? { ...date, calendarInput: calendar } : fail('lunarDate', 'calendarsDiffer');
}

/** The date, and the fields that it came from. */
function readDate(
  row: RowInHand,
  [word = '', written, solar, lunar]: string[],
  remark?: CalendarSaid,
): [BirthDate, ...Field[]] {
  const { fields } = row;
  const beside = calendarBeside(word, fields);
  function read(field: Field, text: string, calendar = beside.calendar): BirthDate {
    const date = dateIn(row, field, text, { ...beside, calendar }, remark);
    const differs = (beside.calendar && date.calendarInput !== beside.calendar) || (beside.leap && !date.leap);
    return differs ? fail('calendar', 'calendarsDiffer') : date;
  }
  const joined = joinedDate(fields);
  if (fields.day) return [read('day', joined), 'day', 'month', 'year'];
  if (written)
    return joined ? [read('birthDate', joined), 'birthDate', 'year'] : [read('birthDate', written), 'birthDate'];
  if (solar && lunar) return [inBothCalendars(row, solar, lunar, beside), 'solarDate', 'lunarDate'];
  if (solar) return [read('solarDate', solar, 'solar'), 'solarDate'];
  if (lunar) return [read('lunarDate', lunar, 'lunar'), 'lunarDate'];
  return fail(DATE_FIELDS.find((field) => field in fields) ?? 'birthDate', 'missing');
}

function timeIn(row: RowInHand, field: Field, text: string): BirthTime {
  const { value, problem } = parseBirthTime(text, { hourColumn: field === 'birthTime' });
  if (!problem) return value;
  if (problem === 'empty') return UNKNOWN_TIME;
  if (problem !== 'whichRatHour') return fail(field, { code: 'time', time: problem });
  const answer = row.ask('ratHour', field);
  return answer === 'unknown' ? UNKNOWN_TIME : { birthTime: null, namedHour: answer };
}

const isTimeKnown = (time: BirthTime) => exactness(time) > 0;

function readTime(row: RowInHand, hour: string, dateField: Field, afterDate: string): BirthTime {
  const { minute = '', dayHalf = '' } = row.fields;
  // Programs fill the minute with 0 beside a named or unknown hour.
  const isClock = /\d/.test(hour);
  const hasMinute = /\d/.test(minute) && (/^\D*\d\d?[시時]?$/.test(hour) || +minute !== 0);
  const clock = hasMinute ? `${hour.replace(/[시時]$/, '')}시 ${minute.replace(/[분分]$/, '')}분` : hour;
  const own = timeIn(row, 'birthTime', isClock ? `${dayHalf} ${clock}`.trim() : clock);
  if (!afterDate) return own;
  const other = timeIn(row, dateField, afterDate);
  if (!isTimeKnown(own)) return other;
  const agrees = other.birthTime === own.birthTime && other.namedHour === own.namedHour;
  return agrees || !isTimeKnown(other) || other.birthTime === '00:00' ? own : fail('birthTime', 'twoTimes');
}

type Birth = Omit<Person, 'name'> &
  Pick<ReadClient, 'calendarInput'> & {
    /** The fields that give the birth again, or say too little of it. */
    unused: Field[];
  };

/** The reader of one table's genders and births. */
export function birthReader(table: Table): (row: RowInHand) => Birth {
  const dates: Respell[] = [
    calendarHabits(table),
    ...(['birthDate', 'solarDate', 'lunarDate'] as const).map((field) => dateHabits(table, field)),
  ];
  const hour = timeHabits(table, 'birthTime');
  const remarkOn = remarkReader(table);
  function read(row: RowInHand, remark?: CalendarSaid): Birth {
    const { gender: word } = row.fields;
    const gender = word ? (parseGender(word) ?? fail('gender', 'unreadable')) : fail('gender', 'missing');
    const [date, ...used] = readDate(
      row,
      dates.map((respell) => respell(row)),
      remark,
    );
    const time = readTime(row, hour(row), used[0] ?? 'birthDate', date.time);
    const unused = [
      ...DATE_FIELDS.filter((field) => !used.includes(field)),
      ...(time.birthTime ? [] : ['dayHalf' as const]),
    ];
    return { gender, solarBirthDate: date.solarBirthDate, calendarInput: date.calendarInput, ...time, unused };
  }
  // Each visit repeats its client's birth. A row that asks a question is read every time, so that it is counted.
  const known = new Map<string, Birth>();
  return (row) => {
    const remark = remarkOn(row);
    const key = [remark?.calendar, remark?.leap, ...BIRTH_MEANINGS.map((field) => row.fields[field] ?? '\0')].join(
      '\0',
    );
    const birth = known.get(key) ?? read(row, remark);
    if (row.asked.size === 0) known.set(key, birth);
    return birth;
  };
}

export const checkedName = (name: string) =>
  name.trim() ? within('name', name, TEXT_LIMITS.clientName) : fail('name', 'missing');

export function readPlace(text = ''): ReadClient['place'] {
  const { value: place, problem } = resolvePlace(text);
  if (problem)
    return problem === 'empty' && !text.trim() ? null : fail('place', problem === 'empty' ? 'unknownPlace' : problem);
  return { placeId: place.id, longitude: place.longitude, timeZone: place.timeZone };
}
