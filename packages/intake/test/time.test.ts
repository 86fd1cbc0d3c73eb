import { expect, test } from 'bun:test';
import fc from 'fast-check';
import { namedHourText, parseBirthTime, parseTime } from '../src/typed';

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
  ['새벽 4시쯤', '04:00'],
  ['오후 3시경', '15:00'],
  ['21시생', '21:00'],
  ['약 9시 20분 경 출생', '09:20'],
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

test.each([
  ['인시', 2],
  [' 寅時', 2],
  ['조자시', 0],
  ['야자시', 12],
  ['夜子時', 12],
  ['해 시', 11],
  ['미시 생', 7],
  ['인시(寅時)', 2],
  ['인(寅)시', 2],
  ['축시 (01:00 - 02:59)', 1],
  ['축시(丑時) 01:30~03:29', 1],
  ['새벽 인시쯤', 2],
  ['경진시', 4],
  ['신시', 8],
])('%s is the named hour %d', (text, namedHour) =>
  expect(parseBirthTime(text)).toEqual({ value: { birthTime: null, namedHour } }),
);

test.each([
  ['미시 14:10', '14:10'],
  ['14:10 (미시)', '14:10'],
  ['자시(23:40)', '23:40'],
  ['미시 2시 10분', '14:10'],
])('%s is the clock time %s', (text, birthTime) =>
  expect(parseBirthTime(text)).toEqual({ value: { birthTime, namedHour: null } }),
);

test.each(['모름', '미상', '?', 'Unknown', '시간 모름', '(시 모름)', '不明', '-'])('%s is an unknown time', (text) =>
  expect(parseBirthTime(text)).toEqual({ value: { birthTime: null, namedHour: null } }),
);

test.each([
  ['자시', 'whichRatHour'],
  ['자시(子時) 23:30~01:29', 'whichRatHour'],
  ['인시(卯時)', 'twoHours'],
  ['인시 또는 묘시', 'twoHours'],
  ['인시 10:00', 'twoHours'],
  ['인시 아님', 'format'],
  ['오', 'format'],
  ['', 'empty'],
])('the birth time "%s" is refused as %s', (text, problem) => expect(parseBirthTime(text)).toEqual({ problem }));

test('every named hour is read back as it is written', () => {
  const hours = [...Array(13).keys()];
  for (const hangul of [true, false]) {
    expect(hours.map((hour) => parseBirthTime(namedHourText(hour, hangul)).value.namedHour)).toEqual(hours);
  }
});

test('in a column of hours a name needs no 시', () => {
  const read = (text) => parseBirthTime(text, { hourColumn: true });
  expect(['오', '寅', '야자', '미(未)'].map((text) => read(text).value.namedHour)).toEqual([6, 2, 12, 7]);
  expect(read('자').problem).toBe('whichRatHour');
  expect(read('미상').value.namedHour).toBeNull();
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
