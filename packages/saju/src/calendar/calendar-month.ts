import { mod, range } from '../numbers';
import { dayPillar, type Pillar } from '../sexagenary';
import { dayOf, formatDay, parseDate, requireYear } from '../time/civil';
import { KOREA_ZONE, zoneNamed } from '../time/zones';
import { lunarDateOfDay, type LunarDate } from './lunar';
import { describeTerm, monthStartedBy, termSerial, type SolarTerm } from './solar-terms';

export interface CalendarDay {
  /** `YYYY-MM-DD` */
  date: string;
  /** 0 is Sunday. */
  weekday: number;
  lunar: LunarDate;
  /** On the day of a month-starting term, year and month are the new ones. */
  pillars: { year: Pillar; month: Pillar; day: Pillar };
  /** The term, of all 24, that falls on this day in Korea. */
  term: SolarTerm | null;
  /** On the day of a month-starting term, the pillars that hold until the term's time. */
  beforeTerm: { year: Pillar; month: Pillar } | null;
}

/** Every day of a Gregorian month (1–12) as Korea counts it. */
export function calendarMonth(year: number, month: number): CalendarDay[] {
  requireYear(year);
  const firstDay = parseDate(`${year}-${String(month).padStart(2, '0')}-01`);
  // Each Gregorian month holds exactly two terms, and the first of them starts a saju month.
  const serial = termSerial(year, 2 * (month - 1));
  const opening = describeTerm(serial, zoneNamed(KOREA_ZONE));
  const middle = describeTerm(serial + 1, zoneNamed(KOREA_ZONE));
  const before = monthStartedBy(serial - 2);
  const after = monthStartedBy(serial);

  return range(firstDay, dayOf(year, month + 1, 1) - 1).map((day) => {
    const date = formatDay(day);
    const inForce = date < opening.clock.date ? before : after;
    return {
      date,
      weekday: mod(day + 4, 7),
      lunar: lunarDateOfDay(day),
      pillars: { year: inForce.year, month: inForce.month, day: dayPillar(day) },
      term: [opening, middle].find((term) => term.clock.date === date) ?? null,
      beforeTerm: date === opening.clock.date ? { year: before.year, month: before.month } : null,
    };
  });
}
