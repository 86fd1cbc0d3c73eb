// Solar terms and new moons from tyme4ts's series for the sun and moon, moved from its dynamical time to civil time.
import { Timezone } from '@tubular/time';
import { ShouXingUtil } from 'tyme4ts';
import { DAY_MS, SECOND_MS, type Instant } from '../src/time/civil';

const J2000 = Date.UTC(2000, 0, 1, 12);
const LEAP_SECONDS_BEGAN = Date.UTC(1972, 0, 1);
const TT_MINUS_TAI_SECONDS = 32.184;

/** Before 1972 clocks followed the Earth, so the observed ΔT applies. No leap second is assumed after the last known. */
function toInstant(centuriesTt: number): Instant {
  const days = centuriesTt * 36_525;
  const dynamical = J2000 + days * DAY_MS;
  if (dynamical < LEAP_SECONDS_BEGAN) return dynamical - ShouXingUtil.dtT(days) * DAY_MS;
  return dynamical - (TT_MINUS_TAI_SECONDS + Timezone.findDeltaTaiFromUtc(dynamical).deltaTai) * SECOND_MS;
}

/** Index 0 is 소한, with the sun at 285°. The series counts whole turns from the equinox of March 1999. */
export const solarTermInstant = (year: number, index: number): Instant =>
  toInstant(ShouXingUtil.saLonT((((year - 2000) * 24 + 19 + index) * Math.PI) / 12));

/** Lunation 0 is the new moon of 2000-01-06. */
export const newMoonInstant = (lunation: number): Instant => toInstant(ShouXingUtil.msaLonT(lunation * 2 * Math.PI));
