// A year's twelve months, read against a chart.
import { luckRelations, type Pillars, type RelationKind, yearMonths } from '@saju/engine';
import type { Words } from '../i18n';
import { godsAndStage } from './columns';
import { relationLines } from './relations';

/** The table names 합, 충 and 형. These are left for a month that is chosen. */
const LESSER_KINDS: RelationKind[] = ['break', 'harm', 'wonjin', 'gwimun'];

/** From 입춘. A month goes by the solar month in which it begins, never by its own number. */
export const monthRows = (t: Words, chart: Pillars, sajuYear: number, now: number) =>
  yearMonths(sajuYear, now).map(({ monthIndex, termIndex, term, pillar, current }) => {
    const found = luckRelations(chart, { monthly: pillar }).filter(({ kind }) => !LESSER_KINDS.includes(kind));
    return {
      monthIndex,
      pillar,
      current,
      /** January lies in the calendar year after the one that it closes. */
      calendarYear: termIndex === 0 ? sajuYear + 1 : sajuYear,
      label: t.luck.solarMonths[termIndex / 2] ?? '',
      term: t.vocabulary.terms[termIndex] ?? '',
      /** "11/7". Absent past the tables. */
      date: term?.clock.date.slice(5).split('-').map(Number).join('/'),
      ...godsAndStage(t, chart, pillar),
      relations: relationLines(t, found).map(({ written }) => written),
    };
  });

export type MonthRow = ReturnType<typeof monthRows>[number];
