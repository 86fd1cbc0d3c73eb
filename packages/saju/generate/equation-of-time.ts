import { range } from '../src/numbers';
import { DAY_MS, FIRST_YEAR, LAST_YEAR } from '../src/time/civil';
import { sundialLeadSeconds } from './astronomy';

// A cubic through samples this far apart stays within 0.2 s, the moon's monthly pull included.
const STEP_DAYS = 8;
const UNITS_PER_SECOND = 20;
const BIAS = 20_000;

/** Each sample is three base-36 digits. Two spare months lie on either side of the range. */
export function equationOfTimeTable(): string {
  const start = Date.UTC(FIRST_YEAR - 1, 10, 1);
  const steps = Math.ceil((Date.UTC(LAST_YEAR + 1, 2, 1) - start) / DAY_MS / STEP_DAYS);
  const samples = range(0, steps).map((step) => {
    const units = Math.round(sundialLeadSeconds(start + step * STEP_DAYS * DAY_MS) * UNITS_PER_SECOND);
    return (units + BIAS).toString(36).padStart(3, '0');
  });
  return `export const FIRST_SAMPLE_MS = ${start};
export const SAMPLE_STEP_MS = ${STEP_DAYS * DAY_MS};
export const UNITS_PER_SECOND = ${UNITS_PER_SECOND};
export const BIAS = ${BIAS};
export const SAMPLES: string = '${samples.join('').replace(/.{120}/g, '\\\n$&')}';
`;
}
