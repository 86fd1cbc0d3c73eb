// The cycle, year and month that are set beside a chart.
import {
  type Chart,
  currentCycle,
  cycleYears,
  type Gender,
  type Luck,
  type LuckCycle,
  luckCycles,
  type LuckMonth,
  type LuckYear,
  sajuMonthAt,
  yearMonths,
  yearsBeforeFirstCycle,
} from '@saju/engine';

export interface PeriodChoice {
  /** A saju year. */
  year: number;
  /** A cycle's index. It settles only the year in which two cycles meet. */
  cycle?: number;
  /** 0 for the 寅 month. */
  month?: number;
}

export interface Periods {
  luck: Luck;
  /** Today's cycle. Null before the first. */
  running: LuckCycle | null;
  /** Absent for a year before the first cycle. */
  cycle?: LuckCycle;
  year: LuckYear;
  month?: LuckMonth;
}

/** Far enough ahead for the cycle of next year, however late in that year it starts. */
const LOOK_AHEAD_MS = 2 * 366 * 86_400_000;

export const yearsOf = (luck: Luck, cycle: LuckCycle | undefined, now: number): LuckYear[] =>
  cycle ? cycleYears(cycle, now) : yearsBeforeFirstCycle(luck, now);

/** The cycle in whose row a year stands. None before the first. */
export const cycleOfYear = ({ cycles }: Luck, year: number) =>
  cycles.filter(({ startYear }) => startYear <= year).pop();

/**
 * Today's cycle and year unless others are chosen. A choice outlives an edit of the birth, so its year leads: the cycle
 * is one that holds it, and a year outside the life gives way to the nearest within it.
 */
export function periodsOf(chart: Chart, gender: Gender, now: number, choice?: PeriodChoice): Periods {
  const luck = luckCycles(chart, gender, now + LOOK_AHEAD_MS);
  const running = currentCycle(luck, now);
  const wanted = choice?.year ?? sajuMonthAt(now).sajuYear;
  const preferred = choice?.cycle === undefined ? (running ?? undefined) : luck.cycles[choice.cycle];
  const holds = yearsOf(luck, preferred, now).some(({ year }) => year === wanted);
  const cycle = holds ? preferred : cycleOfYear(luck, wanted);
  const year = yearsOf(luck, cycle, now).reduce((nearest, each) => (each.year <= wanted ? each : nearest));
  const month = choice?.month === undefined ? undefined : yearMonths(year.year, now)[choice.month];
  return { luck, running, cycle, year, month };
}

/** A cycle opens at today's year if it is running, else at its first. */
export function choiceOfCycle({ luck }: Periods, cycle: number, now: number): PeriodChoice {
  const years = yearsOf(luck, luck.cycles[cycle], now);
  return { cycle, year: (years.find(({ current }) => current) ?? years[0]!).year };
}

/** A year of the row that is shown. */
export const choiceOfYear = ({ cycle }: Periods, year: number): PeriodChoice => ({ cycle: cycle?.index ?? -1, year });

export const periodPillars = ({ cycle, year, month }: Periods) => ({
  cycle: cycle?.pillar,
  annual: year.pillar,
  monthly: month?.pillar,
});
