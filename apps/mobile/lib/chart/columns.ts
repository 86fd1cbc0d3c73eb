// What stands in each column of a chart. The screen and the sheet both draw from here.
import {
  branchTenGod,
  type Chart,
  hiddenStems,
  type Luck,
  type LuckCycle,
  type LuckMonth,
  type Period,
  type Pillar,
  pillarHanja,
  type Pillars,
  type Position,
  tenGod,
  twelveStage,
  voidBranches,
  yearMonths,
} from '@saju/engine';
import { dotted } from '../format';
import type { Words } from '../i18n';
import { characterOf } from './characters';
import { type Periods, yearsOf } from './periods';
import { NO_STARS, type ShownStars, starNames } from './stars';

/** Pillars read from right to left. */
export const LEFT_TO_RIGHT: readonly Position[] = ['hour', 'day', 'month', 'year'];

/** A pillar of the chart or of luck, with what heads it. `short` is the title where there is least room. */
interface Head {
  key: Position | Period;
  position?: Position;
  title: string;
  short: string;
  pillar: Pillar | undefined;
}

export const natalHeads = (t: Words, pillars: Pillars) =>
  LEFT_TO_RIGHT.map((position) => {
    const title = t.vocabulary.pillars[position];
    return { key: position, position, title, short: title, pillar: pillars[position] } satisfies Head;
  });

/** From left to right: month, year, cycle. */
export function periodHeads(t: Words, { cycle, year, month }: Periods): Head[] {
  const { periods } = t.luck;
  const heads: (Head | undefined)[] = [
    month && {
      key: 'monthly',
      title: periods.monthly,
      short: t.luck.solarMonths[month.termIndex / 2] ?? '',
      pillar: month.pillar,
    },
    { key: 'annual', title: String(year.year), short: String(year.year), pillar: year.pillar },
    cycle && { key: 'cycle', title: `${periods.cycle} ${cycle.age}`, short: periods.cycle, pillar: cycle.pillar },
  ];
  return heads.filter((head) => head !== undefined);
}

/** What a pillar is to the chart's day stem. */
export function godsAndStage({ vocabulary: { gods, stages } }: Words, { day }: Pillars, { stem, branch }: Pillar) {
  return {
    stemGod: gods[tenGod(day.stem, stem)],
    branchGod: gods[branchTenGod(day.stem, branch)],
    stage: stages[twelveStage(day.stem, branch)],
  };
}

/** Adds what a pillar is to the chart: its ten gods, hidden stems, stage and stars. */
function read<Column extends Head>(t: Words, chart: Pillars, stars: ShownStars, head: Column) {
  const { key, pillar } = head;
  return {
    ...head,
    reading: pillar && {
      ...godsAndStage(t, chart, pillar),
      ...(key === 'day' && { stemGod: t.vocabulary.dayMaster }),
      hidden: hiddenStems(pillar.branch).map(({ stem }) => characterOf(t, 'stem', stem)),
      void: voidBranches(chart.day).includes(pillar.branch),
      stars: starNames(t, chart, key, pillar, stars),
    },
  };
}

export type ChartColumn = ReturnType<typeof read<Head>>;

export const natalColumns = (t: Words, pillars: Pillars, stars = NO_STARS) =>
  natalHeads(t, pillars).map((head) => read(t, pillars, stars, head));

export const periodColumns = (t: Words, pillars: Pillars, periods: Periods, stars = NO_STARS) =>
  periodHeads(t, periods).map((head) => read(t, pillars, stars, head));

export interface LuckColumn {
  /** A cycle's index, a year, or a month's index. */
  key: number;
  label: string;
  detail?: string;
  /** Under the tiles. */
  note?: string;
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

export const yearColumns = (luck: Luck, cycle: LuckCycle | undefined, now: number): LuckColumn[] =>
  yearsOf(luck, cycle, now)
    .map(({ year, pillar, current }) => ({ key: year, label: String(year), pillar, current }))
    .reverse();

/** Each year with the international age that is reached in it. */
export const withAges = (t: Words, { date }: Chart, years: LuckColumn[]): LuckColumn[] =>
  years.map((column) => ({ ...column, detail: t.luck.age(Math.max(0, column.key - Number(date.slice(0, 4)))) }));

/** "11/7". January lies in the year after the one that it closes, and says so: "2027/1/5". */
function monthDate({ term }: LuckMonth): string | undefined {
  if (!term) return undefined;
  const [year, month, day] = term.clock.date.split('-').map(Number);
  return `${month === 1 ? `${year}/` : ''}${month}/${day}`;
}

export const monthColumns = (t: Words, year: number, now: number): LuckColumn[] =>
  yearMonths(year, now)
    .map((month) => ({
      key: month.monthIndex,
      label: t.vocabulary.terms[month.termIndex] ?? '',
      detail: monthDate(month),
      pillar: month.pillar,
      current: month.current,
    }))
    .reverse();

export const luckCaption = (t: Words, luck: Luck) =>
  dotted(t.chart.directions[luck.direction], t.chart.startingAge(luck.startingAge));

/** "대운 辛亥 · 2027 丁未 · 입춘 2/4 壬寅" */
export const periodsCaption = (t: Words, { cycle, year, month }: Periods) =>
  dotted(
    cycle && `${t.luck.periods.cycle} ${pillarHanja(cycle.pillar)}`,
    `${year.year} ${pillarHanja(year.pillar)}`,
    month &&
      [t.vocabulary.terms[month.termIndex], monthDate(month), pillarHanja(month.pillar)].filter(Boolean).join(' '),
  );

/** Whole months from one `YYYY-MM-DD` to another. */
function monthsBetween(from: string, to: string) {
  const months = (date: string) => 12 * Number(date.slice(0, 4)) + Number(date.slice(5, 7));
  return months(to) - months(from) - (to.slice(8) < from.slice(8) ? 1 : 0);
}

/** A cycle's label is a rounded age, and may be one off the age under its first year. This gives the exact one. */
export function cycleCaption(t: Words, { date }: Chart, { luck, cycle }: Periods) {
  if (!cycle) return t.chart.beforeFirstCycle(luck.cycles[0]?.startDate ?? '');
  const months = monthsBetween(date, cycle.startDate);
  const age = t.chart.exactAge(Math.floor(months / 12), months % 12);
  return t.chart.cycleStart(pillarHanja(cycle.pillar), cycle.startDate, age, luck.approximate);
}
