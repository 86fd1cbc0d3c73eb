import { expect, test } from 'bun:test';
import fc from 'fast-check';
import { dateCandidates, parseNearDate, readBirthDate, withLeadingZeros } from '../src/typed';

const TODAY = '2027-01-06';

function readDate(text) {
  const { value, problem } = readBirthDate(text, { today: TODAY, calendar: 'solar' });
  return problem ? { problem: problem.code } : { value: value.written };
}

test.each([
  '1987-07-15',
  '19870715',
  '870715',
  '1987.7.15',
  '1987. 7. 15.',
  '1987/7/15',
  '1987년 7월 15일',
  '87년7월15일생',
  '１９８７０７１５',
  '１９８７－０７－１５',
  '  1987 - 07 - 15 ',
  '1987 0715',
  '87 07 15',
  '8707 15',
  '1987–07–15',
  "'87.7.15",
  '15/07/1987',
  '7/15/1987',
  '15 July 1987',
  'JUL 15th, 1987',
  '1987年7月15日',
])('%s is 1987-07-15', (text) => expect(readDate(text)).toEqual({ value: '1987-07-15' }));

test.each([
  ['270106', '2027-01-06'],
  ['270107', '1927-01-07'],
  ['000229', '2000-02-29'],
  ['2030-01-01', '2030-01-01'],
  ['음 900230', '1990-02-30'],
])('%s takes the latest century that is not in the future: %s', (text, date) =>
  expect(readDate(text).value).toBe(date),
);

test.each([
  [' ', 'empty'],
  ['1987111', 'sevenDigits'],
  ['05/07/1987', 'dayMonthOrder'],
  ['1987-13-01', 'month'],
  ['1987-07-32', 'day'],
  ['2001-01', 'format'],
  ['2001 01', 'format'],
  ['1'.repeat(100_000), 'format'],
])('refusal %# names its cause', (text, problem) => expect(readDate(text)).toEqual({ problem }));

test.each([
  ['1220', 'nearest', '2026-12-20'],
  ['1/10', 'nearest', '2027-01-10'],
  ['3월 15일', 'nearest', '2027-03-15'],
  ['12.20 (일)', 'nearest', '2026-12-20'],
  ['990315', 'nearest', '1999-03-15'],
  ['2030-01-01', 'nearest', '2030-01-01'],
  ['1220', 'forward', '2027-12-20'],
  ['0106', 'forward', '2027-01-06'],
  ['0105', 'forward', '2028-01-05'],
  ['0229', 'forward', '2028-02-29'],
  ['261220', 'forward', '2026-12-20'],
  ['0110', 'back', '2026-01-10'],
  ['0106', 'back', '2027-01-06'],
])('on 6 January, %s looking %s is %s', (text, look, value) =>
  expect(parseNearDate(text, TODAY, look)).toEqual({ value }),
);

test.each([
  ['0230', 'noSuchSolarDate'],
  ['2027-02-29', 'noSuchSolarDate'],
  ['1320', 'month'],
  ['2101-01-01', 'outOfRange'],
  ['', 'empty'],
])('the near date "%s" is refused as %s', (text, code) => expect(parseNearDate(text, TODAY).problem.code).toBe(code));

test('a number gets back the zeros that a spreadsheet dropped, and a year alone stays no date', () => {
  const read = (text) => readDate(withLeadingZeros(text)).value;
  expect(['50314', '314', '870715', '1987'].map(read)).toEqual(['2005-03-14', '2000-03-14', '1987-07-15', undefined]);
});

test('search tries both centuries', () => {
  expect(dateCandidates('880314')).toEqual(['2088-03-14', '1988-03-14']);
  expect(dateCandidates('음력 1960-06-15')).toEqual(['1960-06-15']);
  expect(dateCandidates('(음)1960.06.15')).toEqual(['1960-06-15']);
  expect(dateCandidates('이사')).toEqual([]);
});

test('any date in any spelling comes back as that date', () => {
  const spellings = ['Y-M-D', 'YMD', 'Y.m.d', 'Y. m. d.', 'Y/m/d', 'Y년 m월 d일', ' Y m d '];
  const day = fc.date({ min: new Date('1900-01-01'), max: new Date('2100-12-31'), noInvalidDate: true });
  const property = fc.property(day, fc.constantFrom(...spellings), fc.boolean(), (date, spelling, wide) => {
    const iso = date.toISOString().slice(0, 10);
    const [Y, M, D] = iso.split('-');
    const text = spelling.replace(/[YMDmd]/g, (key) => ({ Y, M, D, m: +M, d: +D })[key]);
    const typed = wide ? text.replace(/\d/g, (digit) => String.fromCharCode(0xff10 + +digit)) : text;
    expect(readDate(typed).value).toBe(iso);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('any text gives a well-formed date or a reason', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0123456789-./ 년월일may') });
  const property = fc.property(text, (typed) => {
    const { value, problem } = readDate(typed);
    expect(value ?? problem).toMatch(/^(\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])|[a-zA-Z]+)$/);
  });
  fc.assert(property, { seed: 2, numRuns: 2000 });
});
