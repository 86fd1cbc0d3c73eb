// A run through the whole engine, to be compared across device time zones and JavaScript engines.
import * as engine from '../src';
import { checkCases } from './chart-cases';
import csv from './charts.csv' with { type: 'text' };

const NOW = Date.UTC(2027, 0, 6);

function readingOf(line, i) {
  const [, date, time, longitude, timeZone] = line.split(',');
  const place = { longitude: Number(longitude), timeZone };
  const birth = { date, time: time || null, namedHour: i % 2 ? i % 13 : null, place };
  const chart = engine.calculateChart(birth);
  const luck = engine.luckCycles(engine.otherCandidate(chart) ?? chart, 'F');
  return [
    chart,
    luck,
    engine.verifyChart(birth),
    engine.chartRelations(chart.pillars),
    engine.schoolCharts(birth),
    engine.spiritStars(chart.pillars),
    engine.luckRelations(chart.pillars, { cycle: luck.cycles[3].pillar }),
    engine.elementCounts(chart.pillars),
    engine.hiddenStems(chart.pillars.day.branch),
    engine.cycleYears(luck.cycles[3], NOW),
    engine.yearMonths(luck.birthYear, NOW)[i % 12],
    engine.calendarMonth(Number(date.slice(0, 4)), Number(date.slice(5, 7)))[i % 28],
    engine.ages(date, '2027-01-06'),
  ];
}

function refusal() {
  try {
    return engine.toSolar({ year: 2023, month: 1, day: 1, leap: true });
  } catch (error) {
    return [error instanceof engine.SajuError, error.message, error.problem];
  }
}

export function sample() {
  const lines = csv
    .trim()
    .split('\n')
    .filter((_, i) => i % 50 === 1);
  return JSON.stringify({ fixture: checkCases(csv), refusal: refusal(), readings: lines.map(readingOf) });
}
