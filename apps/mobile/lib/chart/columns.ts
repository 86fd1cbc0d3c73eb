// What stands in each column of a chart. The screen and the sheet both draw from here.
import {
  branchTenGod,
  cycleYears,
  hiddenStems,
  type Luck,
  type LuckCycle,
  type LuckYear,
  type Pillar,
  pillarHanja,
  type Pillars,
  type Position,
  tenGod,
  twelveStage,
  voidBranches,
  yearMonths,
  yearsBeforeFirstCycle,
} from '@saju/engine';
import { dotted } from '../format';
import type { Words } from '../i18n';
import { characterOf } from './characters';

/** Pillars read from right to left. */
export const LEFT_TO_RIGHT: readonly Position[] = ['hour', 'day', 'month', 'year'];

/** A pillar's ten gods and twelve stage, against the chart's day stem. */
export function againstDayStem({ vocabulary }: Words, { day }: Pillars, { stem, branch }: Pillar) {
  return {
    stemGod: vocabulary.gods[tenGod(day.stem, stem)],
    branchGod: vocabulary.gods[branchTenGod(day.stem, branch)],
    stage: vocabulary.stages[twelveStage(day.stem, branch)],
  };
}

export function natalColumns(t: Words, pillars: Pillars) {
  return LEFT_TO_RIGHT.map((position) => {
    const pillar = pillars[position];
    return {
      position,
      title: t.vocabulary.pillars[position],
      pillar,
      reading: pillar && {
        ...againstDayStem(t, pillars, pillar),
        ...(position === 'day' && { stemGod: t.vocabulary.dayMaster }),
        hidden: hiddenStems(pillar.branch).map(({ stem }) => characterOf(t, 'stem', stem)),
        void: voidBranches(pillars.day).includes(pillar.branch),
      },
    };
  });
}

export interface LuckColumn {
  /** A cycle's index, a year, or a month's index. */
  key: number;
  label: string;
  detail?: string;
  pillar: Pillar;
  current: boolean;
}

export const cycleColumns = ({ cycles }: Luck, current: LuckCycle | null): LuckColumn[] =>
  cycles
    .map(({ index, age, startYear, pillar }) => ({
      key: index,
      label: String(age),
      detail: String(startYear),
      pillar,
      current: index === current?.index,
    }))
    .reverse();

/** The latest cycle to have begun: the running one, none before the first, and the last after the tenth. */
export const cycleAt = ({ cycles }: Luck, now: number): LuckCycle | undefined =>
  cycles.filter((cycle) => cycle.startUtc <= now).pop();

export function yearColumns(luck: Luck, cycle: LuckCycle | undefined, now: number): LuckColumn[] {
  const years: LuckYear[] = cycle ? cycleYears(cycle, now) : yearsBeforeFirstCycle(luck, now);
  return years.map(({ year, pillar, current }) => ({ key: year, label: String(year), pillar, current })).reverse();
}

export const monthColumns = (t: Words, year: number, now: number): LuckColumn[] =>
  yearMonths(year, now)
    .map(({ monthIndex, termIndex, term, pillar, current }) => ({
      key: monthIndex,
      label: t.vocabulary.terms[termIndex] ?? '',
      detail: term ? `${+term.clock.date.slice(5, 7)}/${+term.clock.date.slice(8)}` : undefined,
      pillar,
      current,
    }))
    .reverse();

export const luckCaption = (t: Words, luck: Luck) =>
  dotted(t.chart.directions[luck.direction], t.chart.startingAge(luck.startingAge));

export const cycleCaption = (t: Words, luck: Luck, cycle: LuckCycle | undefined) =>
  cycle
    ? t.chart.cycleStart(pillarHanja(cycle.pillar), cycle.startDate, luck.approximate)
    : t.chart.beforeFirstCycle(luck.cycles[0]?.startDate ?? '');
