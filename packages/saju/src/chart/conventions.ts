// How other almanacs and apps would read the same birth. For display only: the chart itself never follows them.
import { dayPillar, differingPositions, type Pillars, type Position } from '../sexagenary';
import { DAY_MS, formatDial, HOUR_MS, SECOND_MS } from '../time/civil';
import { KOREA_ZONE, type Zone } from '../time/zones';
import { pillarsAt } from './chart';
import type { ExactChart } from './types';

/** The same birth read another way. */
export interface OtherReading {
  pillars: Pillars;
  /** Where it differs from the chart. */
  differing: Position[];
  /** The time from which it takes day and hour, `YYYY-MM-DDTHH:MM:SS`. */
  timeUsed: string;
}

/**
 * - `flatThirtyMinutes`: all of Korea on the mean time of 127.5°E. Daylight saving comes off first, and nothing more
 *   in the years when the clocks already kept that meridian. It has no meaning abroad.
 * - `longitudeOnly`: local mean time, without the equation of time.
 * - `dayTurnsAtMidnight`: 야자시. From 23:00 true solar time the day stays, while the hour is the next day's.
 */
export type Convention = 'flatThirtyMinutes' | 'longitudeOnly' | 'dayTurnsAtMidnight';

export interface ConventionReading extends OtherReading {
  convention: Convention;
}

const KOREAN_ZONES = [KOREA_ZONE, 'Asia/Pyongyang'];
const MID_KOREA_OFFSET_MS = 8.5 * HOUR_MS;

function reading(chart: ExactChart, dial: number, pillars = pillarsAt(chart.instantUtc, dial)): OtherReading {
  return { pillars, differing: differingPositions(chart.pillars, pillars), timeUsed: formatDial(dial) };
}

/** The clock at face value. For year and month it is taken as the zone's present standard time. */
export function clockReading(chart: ExactChart, clock: number, { periods }: Zone): OtherReading {
  const presentStandardMs = periods[periods.length - 1]!.standardSeconds * SECOND_MS;
  return reading(chart, clock, pillarsAt(clock - presentStandardMs, clock));
}

export function differingConventions(chart: ExactChart): ConventionReading[] {
  const { instantUtc, sundialMs, correction } = chart;
  const dayKept = { ...pillarsAt(instantUtc, sundialMs), day: dayPillar(Math.floor(sundialMs / DAY_MS)) };
  const readings: ConventionReading[] = [
    { convention: 'longitudeOnly', ...reading(chart, sundialMs - correction.equationOfTimeSeconds * SECOND_MS) },
    { convention: 'dayTurnsAtMidnight', ...reading(chart, sundialMs, dayKept) },
  ];
  if (KOREAN_ZONES.includes(chart.timeZone)) {
    readings.unshift({ convention: 'flatThirtyMinutes', ...reading(chart, instantUtc + MID_KOREA_OFFSET_MS) });
  }
  return readings.filter(({ differing }) => differing.length > 0);
}
