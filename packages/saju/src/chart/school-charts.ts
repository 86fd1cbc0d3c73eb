import { differingPositions, type Pillars, type Position } from '../sexagenary';
import { calculateChart, schoolTime } from './chart';
import { CORRECTIONS, RAT_HOURS, type School } from './school';
import type { Birth } from './types';

export interface SchoolChart {
  pillars: Pillars;
  /** Where it differs from the birth's own chart. */
  differing: Position[];
  /** Each keeps the birth's own rule for the starting age. `timeUsed` is as `schoolTime` gives it. */
  schools: { school: School; timeUsed: string | null }[];
}

/** Each distinct chart of a birth with the schools that give it, the birth's own first. One alone if all agree. */
export function schoolCharts(birth: Birth): SchoolChart[] {
  const own = calculateChart(birth);
  const charts: SchoolChart[] = [{ pillars: own.pillars, differing: [], schools: [] }];
  for (const ratHour of RAT_HOURS) {
    for (const correction of CORRECTIONS) {
      const chart = calculateChart({ ...birth, school: { ...own.school, correction, ratHour } });
      const { pillars, school } = chart;
      const entry = { school, timeUsed: schoolTime(chart) };
      const known = charts.find((each) => differingPositions(each.pillars, pillars).length === 0);
      if (known) known.schools.push(entry);
      else charts.push({ pillars, differing: differingPositions(own.pillars, pillars), schools: [entry] });
    }
  }
  return charts;
}
