// 세운 and 월운: the years under a luck cycle and the months under a year. Both turn at solar terms.
import {
  describeTerm,
  hasTerm,
  sajuMonthAt,
  START_OF_SPRING,
  termSerial,
  type SolarTerm,
} from '../calendar/solar-terms';
import { range } from '../numbers';
import { monthPillar, yearPillar, type Pillar } from '../sexagenary';
import type { Instant } from '../time/civil';
import { KOREA_ZONE, zoneNamed } from '../time/zones';
import { isRunning, type Luck, type LuckCycle } from './luck';

export interface LuckYear {
  /** The saju year, which starts at 입춘 of this Gregorian year. */
  year: number;
  pillar: Pillar;
  current: boolean;
}

export interface LuckMonth {
  /** 0 for the 寅 month to 11 for the 丑 month. */
  monthIndex: number;
  pillar: Pillar;
  /** The term that starts it: 2 입춘, 4 경칩 … 22 대설, 0 소한. */
  termIndex: number;
  /** With its date and time in Korea. Null past the tables, which end with 2101. */
  term: SolarTerm | null;
  current: boolean;
}

/** The years from `first` to `last`, stretched to the current one if `now` belongs to this list. */
function luckYears(first: number, last: number, now: Instant, holdsNow: boolean): LuckYear[] {
  const { sajuYear } = sajuMonthAt(now);
  const years = holdsNow ? range(Math.min(first, sajuYear), Math.max(last, sajuYear)) : range(first, last);
  return years.map((year) => ({ year, pillar: yearPillar(year), current: year === sajuYear }));
}

/**
 * The ten years from a cycle's start year. A cycle does not turn at 입춘, so near either end the current saju year
 * can lie just outside the ten: the running cycle then lists it as an eleventh.
 */
export const cycleYears = (cycle: LuckCycle, now: Instant): LuckYear[] =>
  luckYears(cycle.startYear, cycle.startYear + 9, now, isRunning(cycle, now));

/** The years from birth to the first cycle, where a small child's present lies. Never empty. */
export function yearsBeforeFirstCycle({ birthYear, cycles }: Luck, now: Instant): LuckYear[] {
  const { startYear, startUtc } = cycles[0]!;
  const holdsNow = now < startUtc && sajuMonthAt(now).sajuYear >= birthYear;
  return luckYears(birthYear, Math.max(birthYear, startYear - 1), now, holdsNow);
}

/** The twelve months of a saju year, from 입춘 to the next January's 소한. */
export function yearMonths(sajuYear: number, now: Instant): LuckMonth[] {
  const present = sajuMonthAt(now);
  return range(0, 11).map((monthIndex) => {
    const serial = termSerial(sajuYear, START_OF_SPRING + 2 * monthIndex);
    return {
      monthIndex,
      pillar: monthPillar(sajuYear, monthIndex),
      termIndex: (START_OF_SPRING + 2 * monthIndex) % 24,
      term: hasTerm(serial) ? describeTerm(serial, zoneNamed(KOREA_ZONE)) : null,
      current: sajuYear === present.sajuYear && monthIndex === present.monthIndex,
    };
  });
}
