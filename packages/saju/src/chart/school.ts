// Schools differ over which time gives the day and hour, and over when the day turns. Year and month never differ.
import { HOUR_MS, SECOND_MS, type Instant } from '../time/civil';
import type { Correction } from '../time/solar-time';
import { KOREA_ZONE } from '../time/zones';

/**
 * - `trueSolar`: the sundial at the birthplace.
 * - `longitude`: local mean time, without the equation of time.
 * - `flat30`: all of Korea on the mean time of 127.5°E, which is 30 minutes behind today's clock. Abroad, `longitude`.
 * - `clock`: the clock at face value, daylight saving left in.
 */
export const CORRECTIONS = ['trueSolar', 'longitude', 'flat30', 'clock'] as const;

/** From 23:00, `nextDay` (정자시) takes the next day's pillar. `sameDay` (야자시) keeps the day, with the next day's hour. */
export const RAT_HOURS = ['nextDay', 'sameDay'] as const;

/** 대운수 from the exact time between birth and term, or from the days between their dates. */
export const STARTING_AGES = ['exact', 'wholeDays'] as const;

/** A school of calculation. It moves only the day and hour, and the label of the starting age. */
export interface School {
  correction: (typeof CORRECTIONS)[number];
  ratHour: (typeof RAT_HOURS)[number];
  startingAge: (typeof STARTING_AGES)[number];
}

export const DEFAULT_SCHOOL: School = Object.freeze({
  correction: 'trueSolar',
  ratHour: 'nextDay',
  startingAge: 'exact',
});

/** Whatever is left out follows the default school. */
export const wholeSchool = (school?: Partial<School> | null): School =>
  school
    ? {
        correction: school.correction ?? DEFAULT_SCHOOL.correction,
        ratHour: school.ratHour ?? DEFAULT_SCHOOL.ratHour,
        startingAge: school.startingAge ?? DEFAULT_SCHOOL.startingAge,
      }
    : DEFAULT_SCHOOL;

export function isSameSchool(one?: Partial<School> | null, other?: Partial<School> | null): boolean {
  const [a, b] = [wholeSchool(one), wholeSchool(other)];
  return a.correction === b.correction && a.ratHour === b.ratHour && a.startingAge === b.startingAge;
}

const KOREAN_ZONES = [KOREA_ZONE, 'Asia/Pyongyang'];
const MID_KOREA_OFFSET_MS = 8.5 * HOUR_MS;

/** The time from which a school takes day and hour, for a birth at `instant` while the clock showed `clock`. */
export function schoolDial(
  { correction }: School,
  instant: Instant,
  clock: number,
  timeZone: string,
  { totalSeconds, equationOfTimeSeconds }: Correction,
): number {
  if (correction === 'trueSolar') return clock + totalSeconds * SECOND_MS;
  if (correction === 'clock') return clock;
  if (correction === 'flat30' && KOREAN_ZONES.includes(timeZone)) return instant + MID_KOREA_OFFSET_MS;
  return clock + (totalSeconds - equationOfTimeSeconds) * SECOND_MS;
}
