import { calculateChart, luckCycles, pillarHanja, placeById } from '@saju/engine';
import { cycleOfEvent, eventsIn, readEvent, typedEvent } from './events';

const NOW = Date.parse('2027-01-06T03:00:00Z');
const born = (date, time = '10:00') => calculateChart({ date, time, place: placeById('seoul') });
const birth = born('1987-07-15');

test.each([
  ['2019 결혼', 2019, '2019'],
  ['2019년에 결혼', 2019, '2019'],
  ['19년 3월 이직', 2019, '2019-03'],
  ["'98년12월 전학", 1998, '1998-12'],
  ['2021.5 수술', 2021, '2021-05'],
  ['2021. 5. 3. 수술', 2021, '2021-05-03'],
  ['  - 2021-11-30 개업', 2021, '2021-11-30'],
  ['２０１９　결혼', 2019, '2019'],
  ['2019 3개월 입원', 2019, '2019'],
  ['2020년 1월 이사', 2019, '2020-01'],
  ['2020.2 이사', 2020, '2020-02'],
  ['2020.2.3 이사', 2019, '2020-02-03'],
  ['2021.2.3 입춘 날 이사', 2021, '2021-02-03'],
  ['2019 생일에 청혼', 2019, '2019'],
  ['1987 출생', 1987, '1987'],
])('%s stands under %d', (line, year, date) => {
  expect(readEvent(line, birth, NOW)).toEqual({ year, date, line: line.trim() });
});

test.each([
  '10년 다닌 회사',
  '2000만원 대출',
  '2000 만원 대출',
  '5000 빌려줌',
  '1990년생 남편',
  '92년 3월 5일생 동생',
  '0300 출생',
  '1985 부모 결혼',
  '85년 3월 부모 결혼',
  '1987.3 이사',
  '2019-1234 집 전화',
  '2021.13 수술',
  '결혼 2019',
  '비고: 2019 결혼',
  '2019',
])('%s is no event', (line) => {
  expect(readEvent(line, birth, NOW)).toBeUndefined();
});

test("a note's events come in the order of the life", () => {
  const note = '정관격\r\n2021.5 수술\n\n2020.1 이사\n2019 결혼\n19년 3월 이직';
  const lines = eventsIn(note, birth, NOW).map(({ line }) => line);
  expect(lines).toEqual(['2019 결혼', '19년 3월 이직', '2020.1 이사', '2021.5 수술']);
});

test('what is typed under a year takes that year, unless it has its own', () => {
  expect(typedEvent(' 3월\n이직 ', 2019, birth, NOW)).toEqual({ year: 2019, date: '2019-03', line: '2019 3월 이직' });
  expect(typedEvent('2015 졸업', 2019, birth, NOW).line).toBe('2015 졸업');
  expect(typedEvent('입원', 1989, born('1990-01-20'), NOW).year).toBe(1989);
  expect(typedEvent('3월 이사', 1987, birth, NOW)).toBeUndefined();
});

test('in the year that a cycle turns, the month says which one was running', () => {
  const man = born('1990-05-15', '14:30');
  const cycles = eventsIn('1995 입원\n2007.3 전학\n2007.11 이사', man, NOW).map((event) => {
    const cycle = cycleOfEvent(luckCycles(man, 'M'), event);
    return cycle && pillarHanja(cycle.pillar);
  });
  expect(cycles).toEqual([undefined, '壬午', '癸未']);
});
