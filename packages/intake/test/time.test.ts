import { expect, test } from 'bun:test';
import fc from 'fast-check';
import { parseNamedHour, parseTime } from '../src/typed';

test.each([
  '14:30',
  '1430',
  '오후 2:30',
  '오후 2시 30분',
  '2:30 PM',
  '2:30p.m.',
  '230pm',
  '오후2시반',
  '14시 30분',
  '１４：３０',
  ' 14 : 30 ',
  '14.30',
  '14 30',
  '낮 2시 반',
  '오후 14:30',
  '14:30:00',
])('%s is 14:30', (text) => expect(parseTime(text)).toEqual({ value: '14:30' }));

test.each([
  ['오전 12:30', '00:30'],
  ['12:30 pm', '12:30'],
  ['930', '09:30'],
  ['0005', '00:05'],
  ['10', '10:00'],
  ['10시 3분', '10:03'],
  ['밤 11시', '23:00'],
  ['새벽 3시', '03:00'],
  ['정오', '12:00'],
])('%s is %s', (text, time) => expect(parseTime(text).value).toBe(time));

test.each([
  ['', 'empty'],
  ['25:00', 'hour'],
  ['오전 14:30', 'hour'],
  ['10:60', 'minute'],
  ['24:00', 'midnight'],
  ['밤 12시 반', 'midnight'],
  ['10:3', 'format'],
  ['15-17', 'format'],
  ['14300', 'format'],
  ['오전 2:30 pm', 'format'],
])('"%s" is refused as %s', (text, problem) => expect(parseTime(text)).toEqual({ problem }));

test('a named hour is read in Hangul or Hanja, and 자시 must say which end of the day', () => {
  expect(['인시', ' 寅時', '조자시', '야자시', '해 시'].map((text) => parseNamedHour(text).value)).toEqual([
    2, 2, 0, 12, 11,
  ]);
  expect(parseNamedHour('자시')).toEqual({ problem: 'whichRatHour' });
  expect(parseNamedHour('10시')).toBeUndefined();
});

test('every minute of the day comes back from each spelling', () => {
  const property = fc.property(fc.nat(23), fc.nat(59), (hour, minute) => {
    const [hh, mm] = [hour, minute].map((part) => String(part).padStart(2, '0'));
    const [korean, english] = hour < 12 ? ['오전', 'AM'] : ['오후', 'PM'];
    const h12 = hour % 12 || 12;
    for (const text of [`${hh}${mm}`, `${hour}:${mm}`, `${korean} ${h12}시 ${minute}분`, `${h12}:${mm} ${english}`]) {
      expect(parseTime(text).value).toBe(`${hh}:${mm}`);
    }
  });
  fc.assert(property, { seed: 3, numRuns: 500 });
});

test('any text gives a well-formed time or a reason', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0123456789:. 시분반밤', 'pm', '오전'), maxLength: 7 });
  const property = fc.property(text, (typed) => {
    const { value, problem } = parseTime(typed);
    expect(value ?? problem).toMatch(/^(([01]\d|2[0-3]):[0-5]\d|[a-z]+)$/);
  });
  fc.assert(property, { seed: 4, numRuns: 2000 });
});
