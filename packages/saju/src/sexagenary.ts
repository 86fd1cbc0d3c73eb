import { mod, range } from './numbers';

export const STEM_HANJA = '甲乙丙丁戊己庚辛壬癸';
export const BRANCH_HANJA = '子丑寅卯辰巳午未申酉戌亥';

/** One of the sixty pairs. Stems count 0–9 from 甲, branches 0–11 from 子. */
export interface Pillar {
  readonly stem: number;
  readonly branch: number;
}

export interface Pillars {
  year: Pillar;
  month: Pillar;
  day: Pillar;
  /** Absent when the time of birth is unknown. */
  hour?: Pillar;
}

export type Position = keyof Pillars;
export const POSITIONS: readonly Position[] = ['year', 'month', 'day', 'hour'];

// Shared by every chart, hence frozen.
const CYCLE: readonly Pillar[] = range(0, 59).map((step) => Object.freeze({ stem: step % 10, branch: step % 12 }));

/** The pillar so many steps after 甲子. */
const pillarAt = (steps: number) => CYCLE[mod(steps, 60)]!;

/** Its place among the sixty, 0–59. */
export const stepsFromFirst = ({ stem, branch }: Pillar) => mod(6 * stem - 5 * branch, 60);

/** The pillar so many steps after another, or before it if negative. */
export const stepPillar = (pillar: Pillar, steps: number) => pillarAt(stepsFromFirst(pillar) + steps);

// Years, months, days and hours each run through the sixty without a break. For months and hours, that is all
// that the five-tiger and five-rat rules say. So each needs only one anchor.

/** 1984 was 甲子. */
export const yearPillar = (sajuYear: number) => pillarAt(sajuYear - 1984);

/** `month` counts from 0, the 寅 month that 입춘 starts. 1984 opened with 丙寅. */
export const monthPillar = (sajuYear: number, month: number) => pillarAt((sajuYear - 1984) * 12 + month + 2);

/** Day 0, 1970-01-01, was 辛巳. */
export const dayPillar = (day: number) => pillarAt(day + 17);

/** `hour` is a branch, or 12 for the 子 hour that opens the next day. */
export const hourPillar = (day: number, hour: number) => pillarAt((day + 17) * 12 + hour);

/** `庚午` */
export const pillarHanja = ({ stem, branch }: Pillar) => STEM_HANJA.charAt(stem) + BRANCH_HANJA.charAt(branch);

/** The pillars that a chart has, from year to hour. */
export function presentPillars(pillars: Pillars): { position: Position; pillar: Pillar }[] {
  return POSITIONS.flatMap((position) => {
    const pillar = pillars[position];
    return pillar ? [{ position, pillar }] : [];
  });
}

/** Where two charts differ, from year to hour. An hour that only one of them has counts as a difference. */
export function differingPositions(a: Pillars, b: Pillars): Position[] {
  return POSITIONS.filter((at) => a[at]?.stem !== b[at]?.stem || a[at]?.branch !== b[at]?.branch);
}
