import { calculateChart, type Chart, SajuError } from '@saju/engine';
import { type BirthFields, birthOf } from '@saju/records';

/** Null for a birth that a later release stored and this one cannot calculate, such as one in a zone that it lacks. */
export function chartOf(birth: BirthFields): Chart | null {
  try {
    return calculateChart(birthOf(birth));
  } catch (error) {
    if (error instanceof SajuError) return null;
    throw error;
  }
}
