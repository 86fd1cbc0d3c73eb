import { describe, expect, test } from 'bun:test';
import { calculateChart, verifyChart } from '../src';
import { birth, exactBirths, forAll, hanja } from './support';

const verify = (text, options) => verifyChart(birth(text, options));
const dial = ({ date, time }) => Date.parse(`${date}T${time}Z`);

test('there is nothing to verify without an exact time', () => {
  expect([verify('1987-07-15'), verify('1987-07-15', { namedHour: 2 })]).toEqual([null, null]);
});

describe('the ledger', () => {
  test('leads from the clock to the sun', () => {
    expect(verify('1987-07-15 10:00').ledger).toMatchObject({
      clock: { date: '1987-07-15', time: '10:00:00' },
      daylightSavingPeriod: { firstDate: '1987-05-10', lastDate: '1987-10-11' },
      meridian: 135,
      longitude: 126.978,
      trueSolarTime: '1987-07-15T08:22:05',
    });
  });

  test.each([
    ['1948-07-01 12:00', {}, { firstDate: '1948-06-01', lastDate: '1948-09-12' }],
    ['1988-10-09 02:30', { repeatedHour: 'first' }, { firstDate: '1988-05-08', lastDate: '1988-10-09' }],
    ['1988-10-09 02:30', { repeatedHour: 'second' }, null],
    ['1988-05-08 02:30', {}, null],
    ['1947-06-01 12:00', { at: 'london' }, { firstDate: '1947-03-16', lastDate: '1947-11-02' }],
  ])('names the period of daylight saving at %s %j', (text, options, period) => {
    expect(verify(text, options).ledger.daylightSavingPeriod).toEqual(period);
  });

  test('adds up for any birth', () => {
    forAll(exactBirths(), (born) => {
      const { clock, trueSolarTime, daylightSavingSeconds, longitudeSeconds, equationOfTimeSeconds } =
        verifyChart(born).ledger;
      const seconds = daylightSavingSeconds + longitudeSeconds + equationOfTimeSeconds;
      expect(clock).toEqual({ date: born.date, time: `${born.time}:00` });
      expect(Date.parse(`${trueSolarTime}Z`) - dial(clock)).toBe(seconds * 1000);
    });
  });
});

describe('the clock chart', () => {
  test.each([
    ['1987-07-15 10:00', '丁卯 丁未 乙丑 辛巳', ['hour']],
    ['1990-05-05 12:00', '庚午 庚辰 庚午 壬午', []],
    ['2024-03-10 23:10', '甲辰 丁卯 甲戌 甲子', ['day', 'hour']],
    // 입추 was at 16:20 in standard time, and 17:20 by the summer clock.
    ['1988-08-07 17:00', '戊辰 庚申 甲午 癸酉', ['month', 'hour']],
  ])('of %s is %s', (text, expected, differing) => {
    const { clockChart } = verify(text);
    expect([hanja(clockChart.pillars), clockChart.differing]).toEqual([expected, differing]);
  });
});

describe('boundaries', () => {
  test('the hour is given on the clock, with its nearer end', () => {
    const end = { date: '1987-07-15', time: '10:37:55' };
    expect(verify('1987-07-15 10:00').hourSpan).toEqual({
      branch: 4,
      start: { date: '1987-07-15', time: '08:37:55' },
      end,
      nearestBoundary: { edge: 'end', clock: end, secondsAfter: -2275, branchAcross: 5, turnsDay: false },
    });
  });

  test('the start of 子 turns the day, seen from either side', () => {
    expect(verify('2024-03-10 23:30').hourSpan.nearestBoundary).toMatchObject({ branchAcross: 0, turnsDay: true });
    expect(verify('2024-03-10 23:50').hourSpan.nearestBoundary).toMatchObject({ branchAcross: 11, turnsDay: true });
    expect(verify('2024-03-11 01:30').hourSpan.nearestBoundary).toMatchObject({ branchAcross: 1, turnsDay: false });
  });

  test('an hour in which the clocks went forward lasts three by the clock', () => {
    const { start, end } = verify('1988-05-08 01:45').hourSpan;
    expect(dial(end) - dial(start)).toBe(3 * 3_600_000);
  });

  test('two minutes from an hour boundary is near', () => {
    const times = ['10:35', '10:36', '10:39', '10:40'];
    expect(times.map((time) => verify(`1987-07-15 ${time}`).nearHourBoundary)).toEqual([false, true, true, false]);
  });

  test('two minutes from a term is near', () => {
    const times = ['21:38', '21:39', '21:42', '21:43'];
    expect(times.map((time) => verify(`2000-02-04 ${time}`).nearTerm)).toEqual([false, true, true, false]);
  });

  test('the term is read on the summer clock', () => {
    const { index, clock, secondsAfter } = verify('1988-08-07 17:00').nearestTerm;
    expect([index, clock.time.slice(0, 5), Math.ceil(secondsAfter / 60)]).toEqual([14, '17:20', -20]);
  });

  test('a birth a minute past the boundary has the branch that was promised', () => {
    forAll(exactBirths({ from: '1989-01-01', to: '2099-12-31', places: [birth('').place] }), (born) => {
      const { edge, clock, branchAcross } = verifyChart(born).hourSpan.nearestBoundary;
      const across = new Date(dial(clock) + (edge === 'end' ? 65_000 : -5000)).toISOString();
      const { pillars } = calculateChart({ ...born, date: across.slice(0, 10), time: across.slice(11, 16) });
      expect(pillars.hour.branch).toBe(branchAcross);
    });
  });
});
