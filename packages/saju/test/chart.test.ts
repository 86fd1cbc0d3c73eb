import { describe, expect, test } from 'bun:test';
import fc from 'fast-check';
import { calculateChart, differingPositions, otherCandidate, pillarHanja, toSolar, trueSolarTime } from '../src';
import { birth, chart, exactBirths, forAll, hanja, kst, pillars, problemOf } from './support';

describe('an exact time', () => {
  test.each([
    ['1990-05-05 12:00', 'seoul', '庚午 庚辰 庚午 壬午'],
    ['1987-07-15 10:00', 'seoul', '丁卯 丁未 乙丑 庚辰'],
    ['2000-02-04 05:00', 'seoul', '己卯 丁丑'],
    ['2000-02-04 21:38', 'seoul', '己卯 丁丑'],
    ['2000-02-04 21:42', 'seoul', '庚辰 戊寅'],
    ['2024-02-04 17:40', 'seoul', '甲辰 丙寅 戊戌 庚申'],
    ['2024-02-04 10:00', 'new-york', '甲辰 丙寅 戊戌 丁巳'],
    ['1988-08-07 17:00', 'seoul', '戊辰 己未 甲午 壬申'],
    ['1957-02-04 10:40', 'seoul', '丁酉 壬寅'],
    ['2024-03-10 23:50', 'seoul', '甲辰 丁卯 甲戌 甲子'],
    ['1990-11-03 13:20', 'seoul', '庚午 丙戌 壬申 丁未'],
  ])('%s in %s is %s', (text, at, expected) => {
    expect(hanja(chart(text, { at }).pillars)).toStartWith(expected);
  });

  test('10:00 in the summer of 1987 is 08:22 by the sun', () => {
    const summer = chart('1987-07-15 10:00');
    expect(summer.correction).toEqual({
      daylightSavingSeconds: -3600,
      longitudeSeconds: -1925,
      equationOfTimeSeconds: -350,
      totalSeconds: -5875,
      meridian: 135,
    });
    expect(trueSolarTime(summer)).toBe('1987-07-15T08:22:05');
    expect(summer.instantUtc).toBe(Date.parse('1987-07-15T00:00Z'));
  });

  test.each([
    ['1900-01-01 00:00', 135],
    ['1908-03-31 23:59', 135],
    ['1908-04-01 00:00', 127.5],
    ['1911-12-31 23:59', 127.5],
    ['1912-01-01 00:30', 135],
    ['1954-03-20 23:59', 135],
    ['1954-03-21 00:00', 127.5],
    ['1961-08-09 23:59', 127.5],
    ['1961-08-10 00:30', 135],
    ['2100-12-31 23:59', 135],
  ])('at %s Seoul keeps the meridian %d', (text, meridian) => {
    expect(chart(text).correction.meridian).toBe(meridian);
  });

  test('Pyongyang kept 127.5° from 2015 to 2018, and had no Olympic summer time', () => {
    expect(chart('2016-05-05 12:00', { at: 'pyongyang' }).correction.meridian).toBe(127.5);
    expect(chart('1988-07-15 12:00', { at: 'pyongyang' }).correction.daylightSavingSeconds).toBe(0);
  });

  test('a place across the date line from its meridian keeps its date', () => {
    const east = calculateChart({
      ...birth('2000-06-13 12:00'),
      place: { longitude: -176, timeZone: 'Pacific/Auckland' },
    });
    expect(east.correction.longitudeSeconds).toBe(4 * 240);
    expect(trueSolarTime(east)).toStartWith('2000-06-13T12:1');
  });
});

describe('a change of the clocks', () => {
  test.each([
    ['1988-05-08 01:59', null, 'normal', '1988-05-07T16:59Z'],
    ['1988-05-08 02:00', null, 'skipped', '1988-05-07T17:00Z'],
    ['1988-05-08 02:30', 'second', 'skipped', '1988-05-07T17:30Z'],
    ['1988-05-08 03:00', null, 'normal', '1988-05-07T17:00Z'],
    ['1988-10-09 01:59', 'second', 'normal', '1988-10-08T15:59Z'],
    ['1988-10-09 02:00', null, 'repeated', '1988-10-08T16:00Z'],
    ['1988-10-09 02:30', 'first', 'repeated', '1988-10-08T16:30Z'],
    ['1988-10-09 02:30', 'second', 'repeated', '1988-10-08T17:30Z'],
    ['1988-10-09 03:00', null, 'normal', '1988-10-08T18:00Z'],
    ['1954-03-20 23:45', 'second', 'repeated', '1954-03-20T15:15Z'],
    ['1961-08-10 00:15', null, 'skipped', '1961-08-09T15:45Z'],
  ])('%s (%s) is %s, at %s', (text, repeatedHour, clockStatus, utc) => {
    expect(chart(text, { repeatedHour })).toMatchObject({ clockStatus, instantUtc: Date.parse(utc) });
  });
});

describe('an unknown time', () => {
  test('has no hour and no correction', () => {
    const unknown = chart('1987-07-15');
    expect(hanja(unknown.pillars)).toBe('丁卯 丁未 乙丑');
    expect(unknown).toMatchObject({ precision: 'unknown', correction: null, monthUncertain: false });
    expect([trueSolarTime(unknown), otherCandidate(unknown)]).toEqual([null, null]);
  });

  test('on the day of 입춘 gives both years, and the time of the term', () => {
    const noon = chart('2024-02-04');
    expect(hanja(noon.pillars)).toBe('癸卯 乙丑 戊戌');
    expect(noon).toMatchObject({ monthUncertain: true, yearUncertain: true, uncertainty: { side: 'before' } });
    expect(noon.uncertainty.term.clock.time).toStartWith('17:27');
    expect(hanja(otherCandidate(noon).pillars)).toBe('甲辰 丙寅 戊戌');
    expect(otherCandidate(otherCandidate(noon))).toEqual(noon);
  });

  test('on the day of another month-starting term leaves the year certain', () => {
    const noon = chart('2024-03-05');
    expect(noon).toMatchObject({ monthUncertain: true, yearUncertain: false, uncertainty: { side: 'after' } });
    expect([noon.pillars.month, noon.uncertainty.other.month].map(pillarHanja)).toEqual(['丁卯', '丙寅']);
  });

  test('is certain on the day of a mid-month term', () => {
    expect(chart('2024-03-20').monthUncertain).toBe(false);
  });

  test("goes by the birthplace's date", () => {
    expect(chart('2024-02-03', { at: 'honolulu' }).uncertainty.term.clock.time).toStartWith('22:27');
    expect(chart('2024-02-04', { at: 'honolulu' }).monthUncertain).toBe(false);
  });
});

describe('a named hour', () => {
  test('인시 on lunar 1987-05-10 is 庚寅, with no correction', () => {
    const named = chart(toSolar({ year: 1987, month: 5, day: 10, leap: false }), { namedHour: 2 });
    expect(pillarHanja(named.pillars.hour)).toBe('庚寅');
    expect(named).toMatchObject({ precision: 'named', correction: null });
  });

  test('the 자시 that closes a date takes the next day', () => {
    expect(hanja(chart('2024-03-10', { namedHour: 0 }).pillars)).toEndWith('癸酉 壬子');
    expect(hanja(chart('2024-03-10', { namedHour: 12 }).pillars)).toEndWith('甲戌 甲子');
  });

  test('stands for the middle of its span by the sun', () => {
    // 10:00 by the sun is 10:00 + 32:05 + 5:50 in standard time.
    expect(Math.abs(chart('1987-07-15', { namedHour: 5 }).instantUtc - kst('1987-07-15 10:37:55'))).toBeLessThan(2000);
  });

  // 입춘 of 2024 was at 17:27 by the clock, which is 酉, and 16:41 by the sun, which is 申.
  test.each([
    [7, '癸卯 乙丑', null],
    [8, '癸卯 乙丑', '甲辰 丙寅'],
    [9, '甲辰 丙寅', '癸卯 乙丑'],
    [10, '甲辰 丙寅', null],
  ])('hour %d of 2024-02-04 is %s, or else %s', (namedHour, own, other) => {
    const named = chart('2024-02-04', { namedHour });
    expect(hanja(named.pillars)).toStartWith(own);
    expect(named.uncertainty && hanja(named.uncertainty.other)).toBe(other);
  });

  test('always comes back as the branch that was named', () => {
    forAll(fc.tuple(exactBirths(), fc.nat(12)), ([born, namedHour]) => {
      expect(calculateChart({ ...born, time: null, namedHour }).pillars.hour.branch).toBe(namedHour % 12);
    });
  });
});

describe('bad input', () => {
  const valid = birth('1990-05-05 12:00');
  const problem = (change) => problemOf(() => calculateChart({ ...valid, ...change }));

  test.each([
    '2023-02-30',
    '1900-02-29',
    '2023-13-01',
    '2023-00-10',
    '2023-04-00',
    '2023-4-5',
    '2023/04/05',
    '２０２３-04-05',
    '',
  ])('there is no date "%s"', (date) => expect(problem({ date })).toEqual({ code: 'noSuchSolarDate', date }));

  test.each(['1899-12-31', '2101-01-01'])('%s is out of range', (date) => {
    expect(problem({ date })).toEqual({ code: 'outOfRange', firstYear: 1900, lastYear: 2100 });
  });

  test.each(['24:00', '12:60', '9:30', '12:30:00', '12.30', '-1:30', ''])('there is no time "%s"', (time) => {
    expect(problem({ time })).toEqual({ code: 'badTime', time });
  });

  test.each([-1, 13, 1.5, NaN])('there is no named hour %p', (namedHour) => {
    expect(problem({ time: null, namedHour }).code).toBe('badTime');
  });

  test.each(['Mars/Olympus', 'constructor', ''])('the zone "%s" is unknown', (timeZone) => {
    expect(problem({ place: { longitude: 127, timeZone } })).toEqual({ code: 'unknownZone', timeZone });
  });

  test.each([180.1, -181, NaN, Infinity])('%p is no longitude', (longitude) => {
    expect(problem({ place: { longitude, timeZone: 'Asia/Seoul' } })).toEqual({ code: 'badLongitude', longitude });
  });
});

test('two charts differ where a stem, a branch or the hour itself does', () => {
  const own = pillars('庚午 庚辰 庚午 壬午');
  expect(differingPositions(own, own)).toEqual([]);
  expect(differingPositions(own, pillars('庚午 壬辰 庚申'))).toEqual(['month', 'day', 'hour']);
});
