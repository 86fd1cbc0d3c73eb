// The history of each zone's clocks, from the bundled table alone.
import { SajuError } from '../errors';
import { lastAtOrBefore } from '../numbers';
import { unpack } from '../tables/decode';
import { ZONES } from '../tables/zones.generated';
import { DAY_MS, SECOND_MS, toReading, type ClockReading, type Instant } from './civil';

export const KOREA_ZONE = 'Asia/Seoul';

/** A stretch of time through which a zone's clocks were left alone. */
export interface ClockPeriod {
  start: Instant;
  end: Instant;
  standardSeconds: number;
  daylightSeconds: number;
  /** Both together: the clock less UTC. */
  offsetMs: number;
}

export interface Zone {
  periods: ClockPeriod[];
  starts: Instant[];
}

/** A clock time is `skipped` if the clocks jumped over it, and `repeated` if they showed it twice. */
export type ClockStatus = 'normal' | 'skipped' | 'repeated';
export type RepeatedHour = 'first' | 'second';

const decoded = new Map<string, Zone>();

/** The format is described in `generate/zones.ts`. */
function decode(timeZone: string): Zone {
  const packed = Object.keys(ZONES).includes(timeZone) && ZONES[timeZone];
  if (!packed) throw new SajuError({ code: 'unknownZone', timeZone });
  const [clocks, steps, order] = packed;
  const stepList = steps.split(' ');
  const periods: ClockPeriod[] = [];
  let seconds = 0;
  unpack(order, 2).forEach((stepIndex, i, all) => {
    const step = stepList[stepIndex]!;
    const [standardSeconds, daylightSeconds] = clocks[parseInt(step.charAt(0), 36)]!;
    seconds += parseInt(step.slice(1), 36);
    periods.push({
      start: periods[periods.length - 1]?.end ?? -Infinity,
      end: i + 1 < all.length ? seconds * SECOND_MS : Infinity,
      standardSeconds,
      daylightSeconds,
      offsetMs: (standardSeconds + daylightSeconds) * SECOND_MS,
    });
  });
  const zone = { periods, starts: periods.map((period) => period.start) };
  decoded.set(timeZone, zone);
  return zone;
}

export const zoneNamed = (timeZone: string) => decoded.get(timeZone) ?? decode(timeZone);

export const periodAt = (zone: Zone, instant: Instant) => zone.periods[lastAtOrBefore(zone.starts, instant)]!;

export const clockDialAt = (zone: Zone, instant: Instant) => instant + periodAt(zone, instant).offsetMs;

export const clockAt = (zone: Zone, instant: Instant): ClockReading => toReading(clockDialAt(zone, instant));

/** The period in which the clocks showed `dial`. A skipped time is read on the clock as it was before the change. */
export function periodShowing(
  { periods, starts }: Zone,
  dial: number,
  repeatedHour?: RepeatedHour | null,
): { period: ClockPeriod; status: ClockStatus } {
  // No clock is a whole day from UTC, so the search can start a day early.
  let index = lastAtOrBefore(starts, dial - DAY_MS);
  while (dial - periods[index]!.offsetMs >= periods[index]!.end) index++;
  const period = periods[index]!;
  if (dial - period.offsetMs < period.start) return { period: periods[index - 1]!, status: 'skipped' };
  const next = periods[index + 1];
  if (!next || dial - next.offsetMs < next.start) return { period, status: 'normal' };
  return { period: repeatedHour === 'second' ? next : period, status: 'repeated' };
}
