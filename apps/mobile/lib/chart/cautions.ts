import { type Birth, type Chart, type SolarTerm, verifyChart } from '@saju/engine';
import type { Words } from '../i18n';

export const termName = (t: Words, term: SolarTerm) => t.vocabulary.terms[term.index] ?? '';
export const termClock = ({ clock }: SolarTerm) => `${clock.date} ${clock.time}`;

/** What a practitioner must know about an exact time before trusting its chart, whatever the mode. */
export function timeCautions(t: Words, birth: Birth, chart: Chart): string[] {
  const verification = verifyChart(birth);
  if (!verification) return [];
  const { nearHourBoundary, hourSpan, nearMidnight, nearTerm, nearestTerm } = verification;
  return [
    chart.clockStatus === 'skipped' && t.chart.skippedTime,
    chart.clockStatus === 'repeated' && t.chart.repeatedTime[birth.repeatedHour ?? 'first'],
    nearHourBoundary && t.chart.nearHour(hourSpan.nearestBoundary.clock.time),
    nearMidnight !== null && t.chart.nearMidnight(nearMidnight.time),
    nearTerm && t.chart.nearTerm(termName(t, nearestTerm), termClock(nearestTerm)),
  ].filter((caution) => caution !== false);
}

/** For an uncertain month: the term in question, and the year and month on either side of it, earlier first. */
export function monthCandidates(t: Words, { uncertainty, pillars, yearUncertain }: Chart) {
  if (!uncertainty) return undefined;
  const { term, side, other } = uncertainty;
  const [before, after] = side === 'before' ? [pillars, other] : [other, pillars];
  return {
    explanation: `${t.chart.termAt(termName(t, term), termClock(term))}.${yearUncertain ? ` ${t.chart.yearUncertain}` : ''}`,
    candidates: (['before', 'after'] as const).map((value) => {
      const { year, month } = value === 'before' ? before : after;
      return { side: value, title: t.chart.sides[value], year, month };
    }),
  };
}
