import { describe, expect, test } from 'bun:test';
import { ages, calendarMonth, leapMonthOf, sajuMonthAt, solarTerms, toLunar, toSolar } from '../src';
import { range } from '../src/numbers';
import { DAY_MS, dateOfDay, hanja, kst, problemOf } from './support';

const lunar = (year, month, day, leap = false) => ({ year, month, day, leap });

describe('lunar dates', () => {
  test.each([
    ['1900-01-01', lunar(1899, 12, 1)],
    ['1987-06-06', lunar(1987, 5, 10)],
    ['1990-03-26', lunar(1990, 2, 30)],
    ['2017-07-03', lunar(2017, 5, 10, true)],
    ['2024-03-10', lunar(2024, 2, 1)],
    ['2033-12-22', lunar(2033, 11, 1, true)],
    // The new moon came within two minutes after Korean midnight, when China was still on the day before.
    ['2074-08-23', lunar(2074, 7, 1)],
    ['2100-12-31', lunar(2100, 12, 1)],
  ])('%s is %j', (date, expected) => {
    expect(toLunar(date)).toEqual(expected);
    expect(toSolar(expected)).toBe(date);
  });

  test("leap months are Korea's, where China had the 4th in 2012 and the 6th in 2017", () => {
    expect([2012, 2017, 2023, 2024].map(leapMonthOf)).toEqual([3, 5, 2, null]);
  });

  test.each([
    [lunar(2025, 5, 30), { code: 'noSuchLunarDay', monthLength: 29 }],
    [lunar(2025, 5, 0), { code: 'noSuchLunarDay' }],
    [lunar(2025, 13, 1), { code: 'noSuchLunarMonth', month: 13 }],
    [lunar(2023, 1, 1, true), { code: 'noSuchLeapMonth', month: 1, actualLeapMonth: 2 }],
    [lunar(2024, 1, 1, true), { code: 'noSuchLeapMonth', actualLeapMonth: null }],
    [lunar(1898, 12, 1), { code: 'outOfRange' }],
    [lunar(1899, 11, 29), { code: 'outOfRange' }],
    [lunar(2100, 12, 2), { code: 'outOfRange' }],
    [lunar(NaN, 1, 1), { code: 'outOfRange' }],
  ])('%j is refused', (date, problem) => {
    expect(problemOf(() => toSolar(date))).toMatchObject(problem);
  });

  test('the error reads well in a log', () => {
    expect(() => toSolar(lunar(2023, 1, 1, true))).toThrow('This year has no leap month 1');
  });
});

describe('the calendar', () => {
  test('leap 6 of 2025 runs from 07-25 to 08-22', () => {
    const leap = [...calendarMonth(2025, 7), ...calendarMonth(2025, 8)].filter((day) => day.lunar.leap);
    expect([leap[0].date, leap.at(-1).date, leap[0].lunar.month]).toEqual(['2025-07-25', '2025-08-22', 6]);
  });

  test("a term's day shows the new month, and keeps the old one beside it", () => {
    const [, , eve, termDay] = calendarMonth(2024, 2);
    expect([hanja(eve.pillars), eve.term, eve.beforeTerm]).toEqual(['癸卯 乙丑 丁酉', null, null]);
    expect([hanja(termDay.pillars), hanja(termDay.beforeTerm)]).toEqual(['甲辰 丙寅 戊戌', '癸卯 乙丑']);
    expect([termDay.term.index, termDay.term.clock.time.slice(0, 5)]).toEqual([2, '17:27']);
  });

  test('holds every day and term of 1900–2100 once, and each lunar date converts back', () => {
    const days = range(1900, 2100).flatMap((year) => range(1, 12).flatMap((month) => calendarMonth(year, month)));
    const first = Date.parse('1900-01-01') / DAY_MS;
    const isRight = ({ date, weekday, lunar }, i) =>
      date === dateOfDay(first + i) && weekday === new Date(date).getUTCDay() && toSolar(lunar) === date;
    expect(days.filter((day, i) => !isRight(day, i))).toEqual([]);
    expect(days.at(-1).date).toBe('2100-12-31');
    expect(days.flatMap((day) => day.term ?? [])).toEqual(range(1900, 2100).flatMap(solarTerms));
  });

  test('refuses a month that it does not have', () => {
    expect(problemOf(() => calendarMonth(2101, 1)).code).toBe('outOfRange');
    expect(problemOf(() => calendarMonth(2024, 13)).code).toBe('noSuchSolarDate');
    expect(problemOf(() => solarTerms(2102)).code).toBe('outOfRange');
  });
});

describe('the saju month', () => {
  test('of early January belongs to the year before', () => {
    const january = sajuMonthAt(kst('2027-01-06 12:00'));
    expect([january.sajuYear, january.monthIndex, hanja(january)]).toEqual([2026, 11, '丙午 辛丑']);
  });

  test("turns on the term's own second", () => {
    const { instantUtc } = solarTerms(2024)[2];
    expect([instantUtc - 1, instantUtc].map((instant) => hanja(sajuMonthAt(instant)))).toEqual([
      '癸卯 乙丑',
      '甲辰 丙寅',
    ]);
  });

  test.each([kst('1890-01-01 00:00'), kst('2110-01-01 00:00'), NaN])('is unknown at %p', (instant) => {
    expect(problemOf(() => sajuMonthAt(instant)).code).toBe('outOfRange');
  });
});

test.each([
  ['1987-07-15', '2027-07-14', { international: 39, korean: 41 }],
  ['1987-07-15', '2027-07-15', { international: 40, korean: 41 }],
  ['2000-02-29', '2023-02-28', { international: 22, korean: 24 }],
  ['2000-02-29', '2023-03-01', { international: 23, korean: 24 }],
  ['2000-02-29', '2024-02-29', { international: 24, korean: 25 }],
  ['2026-12-31', '2026-12-31', { international: 0, korean: 1 }],
  ['2026-12-31', '2027-01-01', { international: 0, korean: 2 }],
  ['2027-01-02', '2027-01-01', null],
])('someone born on %s is, on %s, aged %j', (born, today, expected) => {
  expect(ages(born, today)).toEqual(expected);
});
