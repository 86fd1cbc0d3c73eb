import { describeTerm, nearestMonthTerm, sajuMonthAt, termInstant } from '../calendar/solar-terms';
import { SECOND_MS, type Instant } from '../time/civil';
import type { Zone } from '../time/zones';
import type { Uncertainty } from './types';

/**
 * The doubt over a birth known only to lie between two readings of a clock or sundial, if a month starts between them.
 * `dialAt` reads that clock or sundial, and `assumed` is the instant that stands for the birth.
 */
export function termWithin(
  start: number,
  end: number,
  dialAt: (instant: Instant) => number,
  assumed: Instant,
  zone: Zone,
): Uncertainty | null {
  const serial = nearestMonthTerm(assumed);
  const term = termInstant(serial);
  const dial = dialAt(term);
  if (dial < start || dial >= end) return null;

  const side = assumed < term ? 'before' : 'after';
  const instantUtc = side === 'before' ? term + (end - dial) / 2 : term - Math.max((dial - start) / 2, SECOND_MS);
  const { year, month } = sajuMonthAt(instantUtc);
  return { term: describeTerm(serial, zone), side, other: { year, month, instantUtc } };
}
