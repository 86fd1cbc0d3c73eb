import { expect, test } from 'bun:test';
import fc from 'fast-check';
import { readSpreadsheet } from '../src';
import { parseBirthTime, parseCalendar, readBirthDate, splitCell } from '../src/typed';

const today = '2027-01-06';
const read = (text, given = {}) => readBirthDate(text, { today, ...given });

test.each([
  '양력 1987년 7월 15일',
  '1987년 양력 7월 15일',
  '1987년 7월 15일 (양력)',
  '(양)1987.07.15',
  '양력: 870715',
  '19870715양',
  '陽 1987年7月15日',
  '+870715',
  '1987-07-15(+)',
  'Solar 15 July 1987',
])('%s is solar whatever is given beside it', (text) =>
  expect(read(text, { calendar: 'lunar', leap: true }).value).toEqual({
    solarBirthDate: '1987-07-15',
    calendarInput: 'solar',
    leap: false,
    written: '1987-07-15',
    time: '',
  }),
);

test.each(['1987년(정묘년) 7월 15일', '1987(丁卯) 7. 15.', '87년생 토끼띠 7월 15일', '1987. 7. 15. (수)'])(
  '%s names no calendar',
  (text) => {
    expect(read(text, { calendar: 'solar' }).value).toMatchObject({ solarBirthDate: '1987-07-15', time: '' });
    expect(read(text).problem).toEqual({ code: 'noCalendar' });
  },
);

test.each([
  '음력 87년 6월 20일 생',
  '(음)1987.06.20',
  '1987-06-20 음',
  '1987.6.20(-)',
  '1987-06-20 -',
  '-870620',
  '陰曆 1987.6.20',
  '음력(평달) 1987.6.20',
  '1987-06-20 lunar',
])('%s is lunar 1987-06-20', (text) =>
  expect(read(text, { calendar: 'solar' }).value).toEqual({
    solarBirthDate: '1987-07-15',
    calendarInput: 'lunar',
    leap: false,
    written: '1987-06-20',
    time: '',
  }),
);

test.each([
  '1987년 윤6월 10일',
  '1987. (윤) 6. 10',
  '음력 1987년 6월 10일 (윤달)',
  '1987년 6월(윤) 10일',
  '(음,윤)870610',
  'lunar leap 1987-06-10',
])('%s is in the leap month', (text) =>
  expect(read(text).value).toMatchObject({ solarBirthDate: '1987-08-04', calendarInput: 'lunar', leap: true }),
);

test.each([
  ['1987-07-15 10:00', '1987-07-15', '10:00'],
  ['1987-07-15T10:00:00', '1987-07-15', '10:00'],
  ['198707151000', '1987-07-15', '10:00'],
  ['8707151000', '1987-07-15', '10:00'],
  ['870715 1000', '1987-07-15', '10:00'],
  ['87 07 15 10', '1987-07-15', '10:00'],
  ['2013.08.14 23시 54분', '2013-08-14', '23:54'],
  ['1987. 7. 15. 오후 3시경', '1987-07-15', '15:00'],
  ['1987년7월15일21시생', '1987-07-15', '21:00'],
  ['1987년 7월 15일생, 새벽 4시쯤', '1987-07-15', '04:00'],
  ['July 15, 1987 at 2:30 PM', '1987-07-15', '14:30'],
  ['1987.7.15 (양) 10:00', '1987-07-15', '10:00'],
  ['1987.7.15 (10:00)', '1987-07-15', '10:00'],
  ['(양)2001.07.25 묘시(卯時)', '2001-07-25', 3],
  ['1987-07-15 축시 (01:00 - 02:59)', '1987-07-15', 1],
  ['양력 2013년 10월 12일 모름', '2013-10-12', null],
])('%s is %s at %s', (text, date, time) => {
  const { value } = read(text, { calendar: 'solar' });
  const { birthTime, namedHour } = parseBirthTime(value.time).value;
  expect([value.solarBirthDate, birthTime ?? namedHour]).toEqual([date, time]);
});

test.each([
  ['양력 1987년 윤6월 10일', 'twoCalendars'],
  ['1987.7.15 (음 6.21)', 'twoDates'],
  ['870715 음력 윤6월 20일', 'twoDates'],
  ['870715 (음 0720)', 'twoDates'],
  ['양 1980.5.5 (음 6.17)', 'twoDates'],
  ['양 1987.7.15 (양 7.16)', 'twoDates'],
  ['1987-', 'format'],
  ['윤가람 1987.6.10', 'format'],
  ['870715-1', 'format'],
  ['200101 10', 'format'],
  ['2001011012', 'format'],
  ['03/04/1990 10:00', 'dayMonthOrder'],
  ['1987년(경오년) 7월 15일', 'yearName'],
  ['1987-02-30', 'noSuchSolarDate'],
  ['음 2025-05-30', 'noSuchLunarDay'],
  ['윤 2023-01-01', 'noSuchLeapMonth'],
  ['1899-12-31', 'outOfRange'],
  ['음력', 'empty'],
])('%s is refused as %s', (text, code) => expect(read(text, { calendar: 'solar' }).problem?.code).toBe(code));

test.each([
  ['음 1980.5.5 (양 6.17)', '1980-06-17', 'lunar', ''],
  ['1980.5.5(음) 1980.6.17(양)', '1980-06-17', 'lunar', ''],
  ['1980.5.5 음력 / 양력 6월 17일 인시초', '1980-06-17', 'lunar', '인시초'],
  ['1987.6.20(음) 1987.7.15', '1987-07-15', 'lunar', ''],
  ['1987.7.15 (음 6.20)', '1987-07-15', 'solar', ''],
  ['1987.7.15 10:00 (음 6.20)', '1987-07-15', 'solar', '10:00'],
  ['870715 음력 6월 20일', '1987-07-15', 'solar', ''],
  ['870715 (음 0620)', '1987-07-15', 'solar', ''],
  ['음 1987.6.10 (양 8.4)', '1987-08-04', 'lunar', ''],
  ['양력 1990년 1월 20일(음력 1989년 12월 24일)', '1990-01-20', 'solar', ''],
])('%s is one birth in both calendars', (text, ...birth) => {
  const { value } = read(text);
  expect([value?.solarBirthDate, value?.calendarInput, value?.time]).toEqual(birth);
});

test.each([
  '윤가람 870610',
  '79년 양띠',
  '79년 양 띠',
  '790304 남양주',
  '790304 음성',
  '790304 평택',
  '1987-',
  '87.7-',
  '- 870715',
])('%s has no calendar word', (text) => expect(splitCell(text).value?.calendar).toBeUndefined());

test.each([
  ['점심 12시17분', '12:17'],
  ['점심 1시', '13:00'],
  ['저녁 여덟시 십분', '20:10'],
  ['밤에 열한시 사십오분', '23:45'],
  ['인시초', 2],
  ['술시말', 10],
  ['인시(추정)', 2],
  ['寅(03:30~05:30)', 2],
  ['새벽 3~4시', 'span'],
  ['3시에서 4시 사이', 'span'],
])('the time %s is %s, alone or after a date', (time, expected) => {
  for (const text of [time, read(`양 870715 ${time}`).value.time]) {
    const { value, problem } = parseBirthTime(text);
    expect(problem ?? value.birthTime ?? value.namedHour).toBe(expected);
  }
});

test("a two-digit year stops at today in its own calendar, unless the year's name says otherwise", () => {
  expect(read('양 261220').value.written).toBe('2026-12-20');
  expect(read('음 261220').value.written).toBe('1926-12-20');
  expect(read('양 25년(을축년) 7월 15일').value.written).toBe('1925-07-15');
  expect(read('양 1988년(정묘년) 1월 15일').value.written).toBe('1988-01-15');
});

test('a calendar cell', () => {
  const kinds = (...cells) => [...new Set(cells.map((cell) => JSON.stringify(parseCalendar(cell))))];
  expect(kinds('양', '양력', '陽', '+', 'Solar')).toEqual(['{"calendar":"solar","leap":false}']);
  expect(kinds('음', '음력', '陰曆', '-', '−', 'LUNAR', '음(평)')).toEqual(['{"calendar":"lunar","leap":false}']);
  expect(kinds('윤', '윤달', '음력(윤달)', '음/윤', '閏', 'lunar leap')).toEqual(['{"calendar":"lunar","leap":true}']);
  expect(kinds('', '양/음', '양미경', '윤년', '평택')).toEqual([undefined]);
});

test('any text gives a day of the calendar or a reason', () => {
  const unit = fc.constantFrom(...'01279-. ()년월일음양윤시:', '1987', '07', '정묘년', '인시');
  const property = fc.property(fc.string({ unit, maxLength: 14 }), (text) => {
    const { value, problem } = read(text, { calendar: 'solar' });
    expect(value?.solarBirthDate ?? problem.code).toMatch(/^(\d{4}-\d\d-\d\d|[a-zA-Z]+)$/);
  });
  fc.assert(property, { seed: 5, numRuns: 3000 });
});

test('a spreadsheet is read by the same readers', async () => {
  const rows = [
    '음 1980.5.5 (양 6.17),인시초',
    '양 1980.6.17,점심 12시17분',
    '양 1980.6.17,寅(03:30~05:30)',
    '음 1980.5.5 (양 6.18),',
  ];
  const file = ['이름,성별,생년월일,시간', ...rows.map((row, index) => `손님${index},여,${row}`)].join('\n');
  const { clients, problems } = await readSpreadsheet(new TextEncoder().encode(file), { today });
  expect(clients.map((client) => `${client.solarBirthDate} ${client.birthTime ?? client.namedHour}`)).toEqual([
    '1980-06-17 2',
    '1980-06-17 12:17',
    '1980-06-17 2',
  ]);
  expect(problems.map(({ cause }) => cause.date.code)).toEqual(['twoDates']);
});
