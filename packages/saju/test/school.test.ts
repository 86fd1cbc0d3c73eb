import { describe, expect, test } from 'bun:test';
import fc from 'fast-check';
import {
  calculateChart,
  CORRECTIONS,
  luckCycles,
  pillarHanja,
  RAT_HOURS,
  schoolCharts,
  schoolTime,
  verifyChart,
} from '../src';
import csv from './schools.csv' with { type: 'text' };
import { birth, chart, exactBirths, forAll, hanja } from './support';

const dayAndHour = ({ pillars }) => hanja(pillars).slice(6);
const schools = fc.record({ correction: fc.constantFrom(...CORRECTIONS), ratHour: fc.constantFrom(...RAT_HOURS) });

describe('a school', () => {
  test('gives the pillars of the 600 cases computed apart from the engine', () => {
    const rows = csv.trim().split('\n').slice(1);
    const wrong = rows.filter((row) => {
      const [date, time, longitude, correction, ratHour, ...expected] = row.split(',');
      const place = { longitude: Number(longitude), timeZone: 'Asia/Seoul' };
      return (
        hanja(calculateChart({ date, time, place, school: { correction, ratHour } }).pillars) !== expected.join(' ')
      );
    });
    expect([rows.length, wrong]).toEqual([600, []]);
  });

  test('never moves the year, the month or the dates of luck', () => {
    const fixed = (each) => [each.pillars.year, each.pillars.month, luckCycles(each, 'M').cycles[0].startUtc];
    forAll(fc.tuple(exactBirths(), schools), ([born, school]) => {
      const other = calculateChart({ ...born, school: { ...school, startingAge: 'wholeDays' } });
      expect(fixed(other)).toEqual(fixed(calculateChart(born)));
    });
  });

  test.each([
    ['1987-07-15 10:31', 'seoul', '1987-07-15T09:01:00'],
    ['1957-02-10 11:05', 'seoul', '1957-02-10T11:05:00'],
  ])('flat30 reads %s in %s as %s, the mean time of 127.5°', (text, at, time) => {
    expect(schoolTime(chart(text, { at, school: { correction: 'flat30' } }))).toBe(time);
  });

  test('flat30 goes by longitude abroad', () => {
    const time = (correction) => schoolTime(chart('2024-02-04 10:00', { at: 'new-york', school: { correction } }));
    expect(time('flat30')).toBe(time('longitude'));
  });

  test('decides the day of a late 子 hour that was named', () => {
    const named = (ratHour) => dayAndHour(chart('2000-01-01', { namedHour: 12, school: { ratHour } }));
    expect(RAT_HOURS.map(named)).toEqual(['己未 甲子', '戊午 甲子']);
  });

  test('can count the starting age in whole days', () => {
    const age = (startingAge) => luckCycles(chart('1990-06-01 22:00', { school: { startingAge } }), 'M').startingAge;
    expect(['exact', 'wholeDays'].map(age)).toEqual([1, 2]);
  });

  test('has its own boundaries to be near', () => {
    const verify = (time, school) => verifyChart(birth(`2024-03-10 ${time}`, { school }));
    expect(verify('13:31', { correction: 'flat30' })).toMatchObject({
      nearHourBoundary: true,
      hourSpan: { start: { time: '13:30:00' } },
    });
    expect(verify('13:31').nearHourBoundary).toBe(false);
    expect(verify('00:29', { correction: 'flat30', ratHour: 'sameDay' }).nearMidnight.time).toBe('00:30:00');
    expect(verify('00:29', { correction: 'flat30' }).nearMidnight).toBeNull();
  });
});

describe('the charts by school', () => {
  const listed = (text, options) =>
    Object.fromEntries(
      schoolCharts(birth(text, options)).map((each) => [
        dayAndHour(each),
        each.schools.map(({ school }) => `${school.correction}/${school.ratHour}`).join(' '),
      ]),
    );

  test('are one where all agree, as without a time', () => {
    expect([Object.keys(listed('1990-05-05 12:00')), Object.keys(listed('1990-05-05'))]).toEqual([
      ['庚午 壬午'],
      ['庚午'],
    ]);
  });

  test('name every school that gives each', () => {
    expect(listed('1968-11-05 23:20')).toEqual({
      '庚辰 丙子': 'trueSolar/nextDay clock/nextDay',
      '己卯 乙亥': 'longitude/nextDay flat30/nextDay longitude/sameDay flat30/sameDay',
      '己卯 丙子': 'trueSolar/sameDay clock/sameDay',
    });
    expect(listed('1990-05-05 23:10')['庚午 戊子']).toBe('clock/sameDay');
  });

  test("start with the birth's own, and hold all eight schools", () => {
    forAll(
      fc.tuple(exactBirths(), schools),
      ([born, school]) => {
        const charts = schoolCharts({ ...born, school });
        expect(charts[0].schools.map((each) => each.school)).toContainEqual({ ...school, startingAge: 'exact' });
        expect(charts.flatMap((each) => each.schools)).toHaveLength(8);
      },
      200,
    );
  });
});

describe('the side of a term that was settled on', () => {
  test('gives the pillars and the luck, which stay uncertain', () => {
    const after = chart('2024-02-04', { termSide: 'after' });
    expect(hanja(after.pillars)).toBe('甲辰 丙寅 戊戌');
    expect(after).toMatchObject({ monthUncertain: true, yearUncertain: true, uncertainty: { side: 'after' } });
    expect(pillarHanja(luckCycles(after, 'M').cycles[0].pillar)).toBe('丁卯');
    expect(chart('2024-02-04', { termSide: 'before' })).toEqual(chart('2024-02-04'));
  });

  test('counts for nothing where there is no doubt', () => {
    for (const text of ['2024-02-04 10:00', '2024-02-03'])
      expect(chart(text, { termSide: 'after' })).toEqual(chart(text));
  });
});
