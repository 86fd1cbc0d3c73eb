// The sun and moon come from tyme4ts's series, which run on dynamical time; the Earth's axis from astronomy-engine.
import { Timezone } from '@tubular/time';
import { e_tilt, MakeTime, SiderealTime } from 'astronomy-engine';
import { ShouXingUtil } from 'tyme4ts';
import { mod } from '../src/numbers';
import { DAY_MS, HOUR_MS, SECOND_MS, type Instant } from '../src/time/civil';

const J2000 = Date.UTC(2000, 0, 1, 12);
const CENTURY_MS = 36_525 * DAY_MS;
const LEAP_SECONDS_BEGAN = Date.UTC(1972, 0, 1);
const TT_MINUS_TAI_SECONDS = 32.184;

/** Before 1972 clocks followed the Earth, so the observed ΔT applies. No leap second is assumed after the last known. */
function dynamicalLeadMs(instant: Instant): number {
  if (instant < LEAP_SECONDS_BEGAN) return ShouXingUtil.dtT((instant - J2000) / DAY_MS) * DAY_MS;
  return (TT_MINUS_TAI_SECONDS + Timezone.findDeltaTaiFromUtc(instant).deltaTai) * SECOND_MS;
}

function toInstant(dynamicalCenturies: number): Instant {
  const dynamical = J2000 + dynamicalCenturies * CENTURY_MS;
  return dynamical - dynamicalLeadMs(dynamical);
}

/** Index 0 is 소한, with the sun at 285°. The series counts whole turns from the equinox of March 1999. */
export const solarTermInstant = (year: number, index: number): Instant =>
  toInstant(ShouXingUtil.saLonT((((year - 2000) * 24 + 19 + index) * Math.PI) / 12));

/** Lunation 0 is the new moon of 2000-01-06. */
export const newMoonInstant = (lunation: number): Instant => toInstant(ShouXingUtil.msaLonT(lunation * 2 * Math.PI));

/** The equation of time: the sun's hour angle at Greenwich, counted from midnight, less the time of day there. */
export function sundialLeadSeconds(instant: Instant): number {
  const time = MakeTime(new Date(instant));
  const longitude = ShouXingUtil.saLon((instant + dynamicalLeadMs(instant) - J2000) / CENTURY_MS, -1);
  const obliquity = (e_tilt(time).tobl * Math.PI) / 180;
  const rightAscensionHours =
    (Math.atan2(Math.cos(obliquity) * Math.sin(longitude), Math.cos(longitude)) * 12) / Math.PI;
  return (mod((SiderealTime(time) - rightAscensionHours) * HOUR_MS - instant, DAY_MS) - DAY_MS / 2) / SECOND_MS;
}
