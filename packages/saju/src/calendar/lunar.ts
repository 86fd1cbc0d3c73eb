// Korea's lunisolar calendar, which is not China's: a month starts on the Korean civil day of the new moon.
import { SajuError } from '../errors';
import { lastAtOrBefore } from '../numbers';
import { once } from '../tables/decode';
import { FIRST_LUNAR_DAY, FIRST_LUNAR_YEAR, LUNAR_YEARS } from '../tables/lunar-years.generated';
import { dayOf, FIRST_YEAR, formatDay, LAST_YEAR, outOfRange, parseDate, requireYear } from '../time/civil';

export interface LunarDate {
  year: number;
  month: number;
  day: number;
  /** In the leap month (윤달) that follows the regular month of the same number. */
  leap: boolean;
}

// A year is one number: its leap month (or 0) in the low four bits, then a bit for each month that has 30 days.
// A month's "slot" is its place in the year from 0, the leap month included.
const leapMonthIn = (packed: number) => packed & 15;
const monthLengthIn = (packed: number, slot: number) => 29 + ((packed >> (4 + slot)) & 1);

function daysBefore(packed: number, slot: number): number {
  let days = 0;
  for (let earlier = 0; earlier < slot; earlier++) days += monthLengthIn(packed, earlier);
  return days;
}

const newYearDays = once(() => {
  const days = [FIRST_LUNAR_DAY];
  LUNAR_YEARS.forEach((packed, i) => days.push(days[i]! + daysBefore(packed, leapMonthIn(packed) ? 13 : 12)));
  return days;
});

/** January 1900 lies in lunar 1899, so that year is known too. */
function packedYear(year: number): number {
  requireYear(year, FIRST_LUNAR_YEAR);
  return LUNAR_YEARS[year - FIRST_LUNAR_YEAR]!;
}

export function lunarDateOfDay(solarDay: number): LunarDate {
  const yearIndex = lastAtOrBefore(newYearDays(), solarDay);
  const packed = LUNAR_YEARS[yearIndex]!;
  let day = solarDay - newYearDays()[yearIndex]! + 1;
  let slot = 0;
  while (day > monthLengthIn(packed, slot)) day -= monthLengthIn(packed, slot++);
  const leapSlot = leapMonthIn(packed) || Infinity;
  return { year: FIRST_LUNAR_YEAR + yearIndex, month: slot < leapSlot ? slot + 1 : slot, day, leap: slot === leapSlot };
}

/** The number of a lunar year's leap month, or null if it has none. */
export const leapMonthOf = (year: number): number | null => leapMonthIn(packedYear(year)) || null;

/** The lunar date of a `YYYY-MM-DD` solar date. */
export const toLunar = (date: string): LunarDate => lunarDateOfDay(parseDate(date));

/** The `YYYY-MM-DD` solar date of a lunar date. */
export function toSolar({ year, month, day, leap }: LunarDate): string {
  const packed = packedYear(year);
  const actualLeapMonth = leapMonthOf(year);
  if (!Number.isInteger(month) || month < 1 || month > 12) throw new SajuError({ code: 'noSuchLunarMonth', month });
  if (leap && month !== actualLeapMonth) throw new SajuError({ code: 'noSuchLeapMonth', year, month, actualLeapMonth });

  const slot = leap || month > (actualLeapMonth ?? Infinity) ? month : month - 1;
  const monthLength = monthLengthIn(packed, slot);
  if (!Number.isInteger(day) || day < 1 || day > monthLength) {
    throw new SajuError({ code: 'noSuchLunarDay', year, month, leap, day, monthLength });
  }

  const solarDay = newYearDays()[year - FIRST_LUNAR_YEAR]! + daysBefore(packed, slot) + day - 1;
  if (solarDay < dayOf(FIRST_YEAR, 1, 1) || solarDay > dayOf(LAST_YEAR, 12, 31)) throw outOfRange();
  return formatDay(solarDay);
}
