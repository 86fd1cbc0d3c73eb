// 대운. The days between the birth and a month-starting term count as years, three days to one.
import { monthTermAt, sajuMonthAt, termInstant } from '../calendar/solar-terms';
import type { Chart } from '../chart/types';
import { range } from '../numbers';
import { stepPillar, type Pillar } from '../sexagenary';
import { DAY_MS, parseDate, YEAR_MS, type Instant } from '../time/civil';
import { clockAt, clockDialAt, zoneNamed } from '../time/zones';
import { stemPolarity } from './elements';

export type Gender = 'M' | 'F';

export interface LuckCycle {
  /** From 0. */
  index: number;
  pillar: Pillar;
  /** An international age, and only a rounded label: the cycle turns at `startUtc`. */
  age: number;
  startUtc: Instant;
  /** The next cycle's start. */
  endUtc: Instant;
  /** `YYYY-MM-DD` on the birthplace's clock. */
  startDate: string;
  /** The year of `startDate`. */
  startYear: number;
}

export interface Luck {
  direction: 'forward' | 'backward';
  /** 대운수, 1–10. Counting whole days, the longest months can give 11. */
  startingAge: number;
  /** The birth time is not exact. An hour of it moves every date by five days. */
  approximate: boolean;
  /** The saju year of the birth. */
  birthYear: number;
  /** Ten, or as many as reach the instant asked for. */
  cycles: LuckCycle[];
}

/** Ten cycles, and more for one who has outlived them by `through`. */
export function luckCycles(chart: Chart, gender: Gender, through: Instant = -Infinity): Luck {
  const { pillars, instantUtc, timeZone, precision } = chart;
  const forward = (stemPolarity(pillars.year.stem) === 'yang') === (gender === 'M');
  const monthTerm = monthTermAt(instantUtc);
  const term = termInstant(forward ? monthTerm + 2 : monthTerm);
  const years = Math.abs(term - instantUtc) / DAY_MS / 3;
  const zone = zoneNamed(timeZone);
  const counted =
    chart.school.startingAge === 'wholeDays'
      ? Math.floor((Math.abs(Math.floor(clockDialAt(zone, term) / DAY_MS) - parseDate(chart.date)) + 1) / 3)
      : Math.round(years);
  const startingAge = Math.max(counted, 1);
  const startOf = (index: number) => Math.round(instantUtc + (years + 10 * index) * YEAR_MS);
  let last = 9;
  while (startOf(last + 1) <= through) last++;

  const cycles = range(0, last).map((index): LuckCycle => {
    const startDate = clockAt(zone, startOf(index)).date;
    return {
      index,
      pillar: stepPillar(pillars.month, forward ? index + 1 : -index - 1),
      age: startingAge + 10 * index,
      startUtc: startOf(index),
      endUtc: startOf(index + 1),
      startDate,
      startYear: Number(startDate.slice(0, 4)),
    };
  });
  return {
    direction: forward ? 'forward' : 'backward',
    startingAge,
    approximate: precision !== 'exact',
    birthYear: sajuMonthAt(instantUtc).sajuYear,
    cycles,
  };
}

/** From its start up to, but not including, its end. */
export const isRunning = (cycle: LuckCycle, now: Instant) => cycle.startUtc <= now && now < cycle.endUtc;

/** Null before the first cycle and after the last that `luck` holds. */
export const currentCycle = ({ cycles }: Luck, now: Instant): LuckCycle | null =>
  cycles.find((cycle) => isRunning(cycle, now)) ?? null;
