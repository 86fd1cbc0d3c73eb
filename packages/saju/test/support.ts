import fc from 'fast-check';
import { BRANCH_HANJA, calculateChart, placeById, PLACES, SajuError, STEM_HANJA } from '../src';

export { hanja } from './chart-cases';

export const DAY_MS = 86_400_000;

export const stem = (character) => STEM_HANJA.indexOf(character);
export const branch = (character) => BRANCH_HANJA.indexOf(character);

/** Pillars from `庚午 庚辰 庚午 壬午`, year first. */
export function pillars(text) {
  const [year, month, day, hour] = text.split(' ').map((pair) => ({ stem: stem(pair[0]), branch: branch(pair[1]) }));
  return { year, month, day, ...(hour && { hour }) };
}

/** A birth from `1987-07-15 10:00`, or from a date alone. */
export function birth(text, { at = 'seoul', ...more } = {}) {
  const [date, time = null] = text.split(' ');
  return { date, time, place: placeById(at), ...more };
}

export const chart = (text, options) => calculateChart(birth(text, options));

export const kst = (text) => Date.parse(`${text.replace(' ', 'T')}+09:00`);

export const dateOfDay = (day) => new Date(day * DAY_MS).toISOString().slice(0, 10);

/** The `problem` of the `SajuError` that `run` throws. */
export function problemOf(run) {
  try {
    run();
  } catch (error) {
    if (error instanceof SajuError) return error.problem;
    throw error;
  }
  return null;
}

export const exactBirths = ({ from = '1900-01-01', to = '2100-12-31', places = PLACES } = {}) =>
  fc
    .record({
      minute: fc.noBias(fc.integer({ min: Date.parse(from) / 60_000, max: Date.parse(to) / 60_000 + 1439 })),
      place: fc.constantFrom(...places),
    })
    .map(({ minute, place }) => {
      const text = new Date(minute * 60_000).toISOString();
      return { date: text.slice(0, 10), time: text.slice(11, 16), place };
    });

export const forAll = (arbitrary, check, numRuns = 1000) =>
  fc.assert(fc.property(arbitrary, check), { seed: 20_240_204, numRuns });
