// Some cells mean one thing or another by the company they keep. These look at a whole column, and respell its cells.
import { serialParts } from '../files/number-text';
import type { Field, Table } from '../people/types';
import { fail, type RowInHand } from './read-rows';
import { dateReadings, withLeadingZeros } from '../typed';

/** How many cells it takes to show a habit. */
const ENOUGH = 3;

const YEAR_LAST = /(^|[^\d/.-])(\d\d?)([/.-]) ?(\d\d?)\3 ?(\d{4}|\d\d)(?![\d:])/;
const MIDNIGHT = /[ T](00?:00(:00)?|12:00(:00)? AM|오전 12:00(:00)?)$/;

function valuesOf({ columns, rows }: Table, field: Field): string[] {
  const column = columns.findIndex((each) => each.field === field);
  return column < 0 ? [] : rows.map(({ cells }) => cells[column]?.trim() ?? '').filter(Boolean);
}

const isTypedDate = (digits: string) => !dateReadings(withLeadingZeros(digits)).problem;

export type Respell = (row: RowInHand) => string;

export function dateHabits(table: Table, field: Field): Respell {
  const values = valuesOf(table, field);
  const count = (pattern: RegExp) => values.filter((text) => pattern.test(text)).length;

  // Five digits are a typed date that lost its zero, unless most cannot be: then the column lost its date format.
  const fives = values.filter((text) => /^\d{5}$/.test(text));
  const notDates = fives.filter((text) => !isTypedDate(text)).length;
  const areSerials = notDates >= 2 && notDates > fives.length / 2;
  // Without six digits anywhere, 1205 is as likely a birthday with no year.
  const hasSixDigits = count(/^\d{6}$/) > 0;
  // A program that writes 00:00 after every date knows no times.
  const midnightIsPadding = count(MIDNIGHT) >= ENOUGH && count(MIDNIGHT) === count(/\d:\d\d/);

  // 03/04/12 starts with its year, unless the column has the like of 03/04/90 and 1/31/24, and none like 87/07/15.
  const short = values.flatMap((text) => {
    const [, , first = '', , second = '', last = ''] = YEAR_LAST.exec(text) ?? [];
    return last.length === 2 ? [{ leads: +first > 31, ends: +last > 31 || +second > 12 || first.length === 1 }] : [];
  });
  const shortYearIsLast = short.filter(({ ends }) => ends).length >= 2 && !short.some(({ leads }) => leads);

  const isVisit = field === 'visitDate' || field === 'followUp';
  const counted = (text: string) => serialParts(+text, table.worksheet.date1904) ?? { date: '', time: '' };

  return ({ fields, today, ask }) => {
    const text = fields[field] ?? '';
    if (areSerials && /^\d{1,5}(\.\d+)?$/.test(text)) {
      const { date, time } = counted(text);
      if (!hasSixDigits || !isTypedDate(text)) return text.includes('.') ? `${date} ${time}` : date;
      if (date <= today) fail(field, 'serialOrDigits');
    }
    // 41222 is a visit in 2004 as typed, and in 2012 as counted. Typed digits come with others of six.
    const mayBeSerial = isVisit && !hasSixDigits && /^[34]\d{4}$/.test(text);
    if (mayBeSerial) return isTypedDate(text) ? fail(field, 'serialOrDigits') : counted(text).date;
    if (/^[1-9]\d*$/.test(text)) return hasSixDigits || text.length >= 5 ? withLeadingZeros(text) : text;
    return (midnightIsPadding ? text.replace(MIDNIGHT, '') : text).replace(
      YEAR_LAST,
      (whole, before: string, first: string, _, second: string, year: string) => {
        if (year.length === 2 && !shortYearIsLast) return whole;
        const plain = +first > 12 || +first === +second ? 'dayFirst' : +second > 12 ? 'monthFirst' : undefined;
        const order = plain ?? ask('dateOrder', field);
        return `${before}${year}-${order === 'dayFirst' ? `${second}-${first}` : `${first}-${second}`}`;
      },
    );
  };
}

export function timeHabits(table: Table, field: Field): Respell {
  const values = valuesOf(table, field);
  const count = (pattern: RegExp) => values.filter((text) => pattern.test(text)).length;
  // Among numbers like 930, a 14 may have been typed as 0014. Where many are so short, they are hours.
  const short = count(/^\d\d?$/);
  const hasMinutes = count(/^\d{3,4}$/) > short;

  return ({ fields }) => {
    const text = fields[field] ?? '';
    if (/^0\.\d{3,}$/.test(text)) return serialParts(+text)?.time ?? text;
    if (!hasMinutes || !/^[1-9]\d?$/.test(text) || fields.minute) return text;
    return +text > 24 ? `00:${text}` : fail(field, 'hourOrMinutes');
  };
}

/** A dash is lunar where a plus is solar. Among words alone it is as likely a blank. */
export function calendarHabits(table: Table): Respell {
  const values = new Set(valuesOf(table, 'calendar'));
  const dashIsBlank = values.size > 1 && !values.has('+');
  return ({ fields: { calendar = '' } }) => (dashIsBlank && calendar === '-' ? '' : calendar);
}
