import { DAY_MS, type Instant } from './civil';

const J2000: Instant = 946_728_000_000;
const CENTURY_MS = 36_525 * DAY_MS;
const RADIANS = Math.PI / 180;
const SECONDS_PER_RADIAN = 43_200 / Math.PI;

/**
 * How far a sundial is ahead of local mean time: the mean sun's longitude less the true sun's right ascension.
 * The orbit is from Meeus, Astronomical Algorithms, chapters 25 and 28. Newcomb's five largest perturbations, as in
 * Meeus, Astronomical Formulae for Calculators, chapter 18, bring the error from three seconds to under one.
 */
export function equationOfTimeSeconds(instant: Instant): number {
  const centuries = (instant - J2000) / CENTURY_MS;
  const sine = (degrees: number, degreesPerCentury: number) =>
    Math.sin((degrees + degreesPerCentury * centuries) * RADIANS);

  const anomaly = (357.52911 + 35_999.05029 * centuries) * RADIANS;
  const sinAnomaly = Math.sin(anomaly);
  const cosAnomaly = Math.cos(anomaly);
  const ellipse =
    sinAnomaly * (1.914602 - 0.004817 * centuries + 2 * cosAnomaly * (0.019993 - 0.000101 * centuries)) +
    0.000289 * sinAnomaly * (3 - 4 * sinAnomaly * sinAnomaly);
  const perturbations =
    0.00134 * sine(81.98, 22_518.7541) + // Venus
    0.00154 * sine(344.08, 45_037.5082) + // Venus
    0.002 * sine(247.05, 32_964.3577) + // Jupiter
    0.00179 * sine(297.85, 445_267.1142) + // the Moon
    0.00178 * sine(251.39, 20.2); // a period of some 1,800 years
  const aheadOfMeanSun = (ellipse + perturbations) * RADIANS;

  // Longitude less right ascension, as a series in tan²(obliquity / 2).
  const twiceLongitude = 2 * ((280.46077 + 36_000.76983 * centuries) * RADIANS + aheadOfMeanSun);
  const sin2 = Math.sin(twiceLongitude);
  const cos2 = Math.cos(twiceLongitude);
  const y = 0.0430314 - 0.0000491 * centuries;
  const tilt = y * sin2 * (1 - y * cos2 + y * y * (1 - (4 / 3) * sin2 * sin2));

  return (tilt - aheadOfMeanSun) * SECONDS_PER_RADIAN;
}
