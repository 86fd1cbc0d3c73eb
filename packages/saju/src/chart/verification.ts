// Accounts for every second between the clock and the chart, and says how close the chart is to being another.
import { describeTerm, nearestMonthTerm, type SolarTerm } from '../calendar/solar-terms';
import { mod } from '../numbers';
import { differingPositions, type Pillars, type Position } from '../sexagenary';
import { DAY_MS, formatDial, HOUR_MS, SECOND_MS, toReading, type ClockReading } from '../time/civil';
import type { Correction } from '../time/solar-time';
import { clockAt, periodShowing, zoneNamed, type ClockPeriod, type Zone } from '../time/zones';
import { exactChart, pillarsAt } from './chart';
import type { Birth, ExactChart } from './types';

/** `clock` plus the three corrections is `trueSolarTime`, to the second. */
export interface Ledger extends Correction {
  clock: ClockReading;
  /** The first and last dates, `YYYY-MM-DD`, on which that summer's clock ran. Null outside daylight saving. */
  daylightSavingPeriod: { firstDate: string; lastDate: string } | null;
  /** The birthplace's, in degrees east. */
  longitude: number;
  /** `YYYY-MM-DDTHH:MM:SS` */
  trueSolarTime: string;
}

/** The two hours of the birth's branch in its school, on the birthplace's clock. */
export interface HourSpan {
  branch: number;
  start: ClockReading;
  /** The first second of the next branch. */
  end: ClockReading;
  nearestBoundary: {
    edge: 'start' | 'end';
    clock: ClockReading;
    /** The birth less the boundary: negative if the birth came first. */
    secondsAfter: number;
    branchAcross: number;
    /** It lies between 亥 and 子, and the school turns the day there. */
    turnsDay: boolean;
  };
}

export interface Verification {
  ledger: Ledger;
  /** The chart of the uncorrected clock time. Its `differing` is empty when the correction changes nothing. */
  clockChart: { pillars: Pillars; differing: Position[] };
  hourSpan: HourSpan;
  /** The closest month-starting term. `secondsAfter` is the birth less the term: negative if the birth came first. */
  nearestTerm: SolarTerm & { secondsAfter: number };
  /** Within two minutes. */
  nearHourBoundary: boolean;
  nearTerm: boolean;
  /** The clock at the school's midnight, if the day turns then and the birth is within two minutes of it. */
  nearMidnight: ClockReading | null;
}

const NEAR_SECONDS = 120;
const BRANCH_MS = 2 * HOUR_MS;

/** Britain's double summer time is several periods in a row, which count as one. */
function daylightSavingPeriod({ periods }: Zone, period: ClockPeriod): Ledger['daylightSavingPeriod'] {
  if (!period.daylightSeconds) return null;
  let first = periods.indexOf(period);
  let last = first;
  while (periods[first - 1]?.daylightSeconds) first--;
  while (periods[last + 1]?.daylightSeconds) last++;
  const dateOn = ({ offsetMs }: ClockPeriod, instant: number) => toReading(instant + offsetMs).date;
  return {
    firstDate: dateOn(periods[first]!, periods[first]!.start),
    lastDate: dateOn(periods[last]!, periods[last]!.end - SECOND_MS),
  };
}

/** The clock so long after the birth by the school's time. It keeps the birth's equation of time, as the ledger does. */
const clockAfter = ({ school, instantUtc, dialMs }: ExactChart, zone: Zone, ms: number) =>
  school.correction === 'clock' ? toReading(dialMs + ms) : clockAt(zone, instantUtc + ms);

function nearMidnight(chart: ExactChart, zone: Zone): ClockReading | null {
  const untilMs = Math.round(chart.dialMs / DAY_MS) * DAY_MS - chart.dialMs;
  const near = chart.school.ratHour === 'sameDay' && Math.abs(untilMs) <= NEAR_SECONDS * SECOND_MS;
  return near ? clockAfter(chart, zone, untilMs) : null;
}

/** The clock at face value. For year and month it is taken as the zone's present standard time. */
function clockChart(chart: ExactChart, clock: number, { periods }: Zone): Verification['clockChart'] {
  const presentStandardMs = periods[periods.length - 1]!.standardSeconds * SECOND_MS;
  const pillars = pillarsAt(clock - presentStandardMs, clock, chart.school);
  return { pillars, differing: differingPositions(chart.pillars, pillars) };
}

function hourSpan(chart: ExactChart, zone: Zone): HourSpan {
  const branch = mod(Math.floor((chart.dialMs + HOUR_MS) / BRANCH_MS), 12);
  const elapsedMs = mod(chart.dialMs + HOUR_MS, BRANCH_MS);
  const start = clockAfter(chart, zone, -elapsedMs);
  const end = clockAfter(chart, zone, BRANCH_MS - elapsedMs);
  const early = elapsedMs < HOUR_MS;
  const branchAcross = mod(early ? branch - 1 : branch + 1, 12);
  return {
    branch,
    start,
    end,
    nearestBoundary: {
      edge: early ? 'start' : 'end',
      clock: early ? start : end,
      secondsAfter: (early ? elapsedMs : elapsedMs - BRANCH_MS) / SECOND_MS,
      branchAcross,
      turnsDay: chart.school.ratHour === 'nextDay' && (early ? branch : branchAcross) === 0,
    },
  };
}

/** What verification mode shows. Null without an exact time, since nothing is corrected then. */
export function verifyChart(birth: Birth): Verification | null {
  if (birth.time == null) return null;
  const chart = exactChart(birth, birth.time);
  const zone = zoneNamed(chart.timeZone);
  const clock = chart.sundialMs - chart.correction.totalSeconds * SECOND_MS;
  const span = hourSpan(chart, zone);
  const term = describeTerm(nearestMonthTerm(chart.instantUtc), zone);
  const secondsAfter = (chart.instantUtc - term.instantUtc) / SECOND_MS;
  return {
    ledger: {
      ...chart.correction,
      clock: toReading(clock),
      daylightSavingPeriod: daylightSavingPeriod(zone, periodShowing(zone, clock, birth.repeatedHour).period),
      longitude: birth.place.longitude,
      trueSolarTime: formatDial(chart.sundialMs),
    },
    clockChart: clockChart(chart, clock, zone),
    hourSpan: span,
    nearestTerm: { ...term, secondsAfter },
    nearHourBoundary: Math.abs(span.nearestBoundary.secondsAfter) <= NEAR_SECONDS,
    nearTerm: Math.abs(secondsAfter) <= NEAR_SECONDS,
    nearMidnight: nearMidnight(chart, zone),
  };
}
