// True solar time = clock − daylight saving + (longitude − standard meridian) × 4 min + equation of time.
import { mod } from '../numbers';
import { SECOND_MS, type Instant } from './civil';
import { equationOfTimeSeconds } from './equation-of-time';
import { periodAt, type ClockPeriod, type Zone } from './zones';

/** What is added to the clock to get true solar time. Each part is whole seconds, and the parts add up to the total. */
export interface Correction {
  /** −3600 under Korean summer time, else 0. */
  daylightSavingSeconds: number;
  longitudeSeconds: number;
  equationOfTimeSeconds: number;
  totalSeconds: number;
  /** The meridian of the era's standard time in degrees east: 135 or 127.5 in South Korea. */
  meridian: number;
}

const SECONDS_PER_DEGREE = 240;
const HALF_DAY_SECONDS = 43_200;

export function correctionAt(instant: Instant, period: ClockPeriod, longitude: number): Correction {
  // Subtracting from 0 and adding 0 keep −0 out of the results.
  const daylightSavingSeconds = 0 - period.daylightSeconds;
  const equation = Math.round(equationOfTimeSeconds(instant)) + 0;
  // Wrapped to ±12 hours, so that a place across the date line from its meridian keeps its date.
  const fromMeridian = Math.round(longitude * SECONDS_PER_DEGREE - period.standardSeconds);
  const longitudeSeconds = mod(fromMeridian + HALF_DAY_SECONDS, 2 * HALF_DAY_SECONDS) - HALF_DAY_SECONDS;
  return {
    daylightSavingSeconds,
    longitudeSeconds,
    equationOfTimeSeconds: equation,
    totalSeconds: daylightSavingSeconds + longitudeSeconds + equation,
    meridian: period.standardSeconds / SECONDS_PER_DEGREE,
  };
}

/** What a sundial at `longitude` showed at an instant. */
export function sundialAt(instant: Instant, zone: Zone, longitude: number): number {
  const period = periodAt(zone, instant);
  return instant + period.offsetMs + correctionAt(instant, period, longitude).totalSeconds * SECOND_MS;
}

/** When a sundial at `longitude` showed `dial`. Each pass leaves under a thousandth of the error before it. */
export function instantOfSundial(dial: number, zone: Zone, longitude: number): Instant {
  let instant = dial;
  for (let pass = 0; pass < 2; pass++) instant += dial - sundialAt(instant, zone, longitude);
  return instant;
}
