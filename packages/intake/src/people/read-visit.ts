import { dateHabits, timeHabits } from '../tables/habits';
import type { Field, ReadSession, Table } from './types';
import { fail, type RowInHand } from '../tables/read-rows';
import { parseBirthTime, readBirthDate } from '../typed';

/** A visit may be planned, so a two-digit year reaches this many years ahead. */
const YEARS_AHEAD = 10;

export const readDay = (text: string, today: string) =>
  readBirthDate(text, { calendar: 'solar', today: `${+today.slice(0, 4) + YEARS_AHEAD}-12-31` });

/** The reader of one table's visits. It gives nothing for a row without a visit date. */
export function visitReader(table: Table): (row: RowInHand) => Pick<ReadSession, 'date' | 'time'> | undefined {
  const [date, time] = [dateHabits(table, 'visitDate'), timeHabits(table, 'visitTime')];
  function clock(field: Field, text: string): string | null {
    const { value, problem } = parseBirthTime(text);
    return value?.birthTime ?? (!problem || problem === 'empty' ? null : fail(field, { code: 'time', time: problem }));
  }
  return (row) => {
    if (/^-?$/.test(row.fields.visitDate ?? '')) return undefined;
    const { value, problem } = readDay(date(row), row.today);
    if (problem) return fail('visitDate', { code: 'date', date: problem });
    return { date: value.solarBirthDate, time: clock('visitTime', time(row)) ?? clock('visitDate', value.time) };
  };
}

/** The reader of one table's follow-up dates. It gives nothing for words such as "봄에". */
export function followUpReader(table: Table): (row: RowInHand) => string | undefined {
  const date = dateHabits(table, 'followUp');
  return (row) => (row.fields.followUp ? readDay(date(row), row.today).value?.solarBirthDate : undefined);
}
