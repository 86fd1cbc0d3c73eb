import { describe, expect, test } from 'bun:test';
import fc from 'fast-check';
import {
  calculateChart,
  currentCycle,
  cycleYears,
  luckCycles,
  otherCandidate,
  pillarHanja,
  solarTerms,
  yearMonths,
  yearsBeforeFirstCycle,
} from '../src';
import { range } from '../src/numbers';
import { chart, DAY_MS, exactBirths, forAll, kst } from './support';

const man = luckCycles(chart('1990-05-15 14:30'), 'M');

describe('luck cycles', () => {
  test.each([
    ['1990-05-15 14:30', 'M', '壬午', 'forward', 7, '1997-08-10'],
    ['1990-05-15 14:30', 'F', '庚辰', 'backward', 3, '1993-07-10'],
    ['1990-05-05 12:00', 'M', '辛巳', 'forward', 1, '1990-07-23'],
    ['1990-07-07 20:00', 'M', '甲申', 'forward', 10, '2000-12-16'],
    ['1990-01-20 12:00', 'M', '丙子', 'backward', 5, '1994-11-22'],
  ])('%s %s starts with %s, %s, at %d, about %s', (text, gender, pillar, direction, startingAge, date) => {
    const luck = luckCycles(chart(text), gender);
    expect(luck).toMatchObject({ direction, startingAge, approximate: false });
    expect(pillarHanja(luck.cycles[0].pillar)).toBe(pillar);
    expect(Math.abs(Date.parse(luck.cycles[0].startDate) - Date.parse(date))).toBeLessThanOrEqual(2 * DAY_MS);
  });

  test('there are ten, a step and ten years apart', () => {
    expect(man.cycles.map((cycle) => pillarHanja(cycle.pillar)).join(' ')).toBe(
      '壬午 癸未 甲申 乙酉 丙戌 丁亥 戊子 己丑 庚寅 辛卯',
    );
    expect(man.cycles[9]).toMatchObject({ index: 9, age: 97, startYear: 2087 });
  });

  test('no month is long enough for a starting age of 11', () => {
    const starts = range(1899, 2101)
      .flatMap(solarTerms)
      .filter((term) => term.index % 2 === 0);
    const longest = Math.max(...starts.slice(1).map((term, i) => term.instantUtc - starts[i].instantUtc));
    expect(longest / DAY_MS).toBeLessThan(31.5);
  });

  test('the current one turns at its instant, and there is none before the first', () => {
    const [first, second] = man.cycles;
    const at = [first.startUtc - 1, first.startUtc, second.startUtc - 1, second.startUtc, man.cycles[9].endUtc];
    expect(at.map((now) => currentCycle(man, now))).toEqual([null, first, first, second, null]);
  });

  test('they run on past the tenth for one who has outlived it', () => {
    const now = man.cycles[9].endUtc;
    const current = currentCycle(luckCycles(chart('1990-05-15 14:30'), 'M', now), now);
    expect([current.index, current.age, pillarHanja(current.pillar)]).toEqual([10, 107, '壬辰']);
  });

  test('the two candidates of an 입춘 birth run in opposite directions', () => {
    const noon = chart('2024-02-04');
    const [own, other] = [noon, otherCandidate(noon)].map((candidate) => luckCycles(candidate, 'M'));
    expect(own).toMatchObject({ direction: 'backward', startingAge: 10, approximate: true, birthYear: 2023 });
    expect(other).toMatchObject({ direction: 'forward', startingAge: 10, approximate: true, birthYear: 2024 });
    expect([own, other].map((luck) => pillarHanja(luck.cycles[0].pillar))).toEqual(['甲子', '丁卯']);
  });

  test.each([
    ['1900-01-01 00:00', 'auckland'],
    ['2100-12-31 23:59', 'honolulu'],
  ])('%s in %s, at the edge of the tables, has luck in both directions', (text, at) => {
    for (const gender of ['M', 'F']) expect(luckCycles(chart(text, { at }), gender).cycles).toHaveLength(10);
  });
});

describe('years and months', () => {
  const now = kst('2027-01-06 12:00');

  test('a cycle lists ten years, and the current one turns at 입춘', () => {
    const years = cycleYears(man.cycles[2], now);
    expect(years.map(({ year }) => year)).toEqual(range(2017, 2026));
    expect(years.filter((year) => year.current).map((year) => pillarHanja(year.pillar))).toEqual(['丙午']);
  });

  test('in its last months a cycle lists an eleventh year', () => {
    const spring = kst('2027-04-01 12:00');
    expect(cycleYears(currentCycle(man, spring), spring).at(-1)).toMatchObject({ year: 2027, current: true });
  });

  test('today is marked at any age, also on either side of a change of cycle', () => {
    const cases = fc.tuple(exactBirths({ to: '2000-12-31' }), fc.nat(8), fc.integer({ min: -400, max: 400 }));
    forAll(cases, ([born, index, days]) => {
      const natal = calculateChart(born);
      const luck = luckCycles(natal, 'F');
      const today = Math.max(natal.instantUtc, luck.cycles[index].startUtc + days * DAY_MS);
      const cycle = currentCycle(luck, today);
      const marked = (cycle ? cycleYears(cycle, today) : yearsBeforeFirstCycle(luck, today)).filter((y) => y.current);
      expect(marked).toHaveLength(1);
      expect(yearMonths(marked[0].year, today).filter((month) => month.current)).toHaveLength(1);
    });
  });

  test('a month is known by its term and date', () => {
    const months = yearMonths(2026, now);
    expect([pillarHanja(months[9].pillar), months[9].termIndex, months[9].term.clock.date]).toEqual([
      '己亥',
      20,
      '2026-11-07',
    ]);
    expect(months[11]).toMatchObject({ termIndex: 0, current: true, term: { year: 2027 } });
  });

  test('past the tables a month keeps its pillar and loses its date', () => {
    expect(yearMonths(2101, now).map((month) => month.term !== null)).toEqual([...Array(11).fill(true), false]);
    expect(yearMonths(2164, now)[0]).toMatchObject({ pillar: { stem: 2, branch: 2 }, termIndex: 2, term: null });
  });
});
