import { range } from '../src/numbers';
import { FIRST_YEAR, LAST_YEAR, SECOND_MS } from '../src/time/civil';
import { solarTermInstant } from './astronomy';

/** Each term is its gap in seconds from the one before, in four base-36 digits. A spare year lies on either side. */
export function solarTermsTable(): string {
  const years = range(FIRST_YEAR - 1, LAST_YEAR + 1);
  const seconds = (year: number, index: number) => Math.round(solarTermInstant(year, index) / SECOND_MS);
  const gap = (year: number, index: number) => (seconds(year, index) - seconds(year, index - 1)).toString(36);
  const gapsOf = (year: number) => range(0, 23).map((index) => gap(year, index));
  return `export const FIRST_TERM_YEAR = ${FIRST_YEAR - 1};
export const LAST_TERM_YEAR = ${LAST_YEAR + 1};
export const TERM_EPOCH_SECONDS = ${seconds(FIRST_YEAR - 1, -1)};
export const TERM_GAPS: string = '\\
${years.map((year) => gapsOf(year).join('')).join('\\\n')}';
`;
}
