import { pillarHanja } from '@saju/engine';
import { previewOf } from './birth-entry';
import { clockSpan, stepDay, stepHour } from './birth-steps';

const SEOUL = { placeId: 'seoul', longitude: 126.978, timeZone: null, repeatedHour: null, termChoice: null };
const born = (solarBirthDate, birthTime, more = {}) =>
  previewOf({ ...SEOUL, solarBirthDate, birthTime, namedHour: null, school: null, ...more });
const dayAndHour = ({ chart: { pillars } }) => `${pillarHanja(pillars.day)} ${pillarHanja(pillars.hour)}`;

function walk(from, step, count) {
  const births = [from];
  while (births.length <= count) births.push(stepHour(births.at(-1), step, from.fields.birthTime));
  return births.slice(1);
}

test.each([
  ['1987-07-15', '10:00'],
  ['2000-01-01', '00:10'],
  ['2000-01-01', '23:50'],
])('from %s %s each step is the next hour pillar, and the typed time comes back', (date, time) => {
  const start = born(date, time);
  for (const step of [1, -1]) {
    const births = walk(start, step, 12);
    const { stem, branch } = start.chart.pillars.hour;
    expect(births.map(({ chart }) => chart.pillars.hour)).toEqual(
      births.map((_, n) => ({ stem: (stem + 20 + step * (n + 1)) % 10, branch: (branch + 12 + step * (n + 1)) % 12 })),
    );
    expect(births.at(-1).fields).toEqual(stepDay(start, step).fields);
    expect(stepHour(births[0], -step, time).fields).toEqual(start.fields);
  }
});

test('a school that keeps the day until midnight has two steps in the 子 hour', () => {
  const school = { correction: 'clock', ratHour: 'sameDay', startingAge: 'exact' };
  expect(walk(born('2000-01-01', '22:00', { school }), 1, 3).map(dayAndHour)).toEqual([
    '戊午 甲子',
    '己未 甲子',
    '己未 乙丑',
  ]);
});

test('an unknown time steps into either end of its own day', () => {
  const ends = [1, -1].map((step) => stepHour(born('2000-01-01', null), step, null).fields);
  expect(ends).toMatchObject([
    { solarBirthDate: '2000-01-01', namedHour: 0 },
    { solarBirthDate: '2000-01-01', namedHour: 12 },
  ]);
});

test('there is no step past the calendar', () => {
  expect(stepDay(born('1900-01-01', '12:00'), -1)).toBeUndefined();
  expect(stepHour(born('2100-12-31', null, { namedHour: 12 }), 1, null)).toBeUndefined();
});

test('the first and last minute of a span on the clock have its branch, and their neighbours do not', () => {
  const branchAt = (time) => born('1987-07-15', time).chart.pillars.hour.branch;
  expect(clockSpan(born('1987-07-15', null), 5)).toBe('10:38–12:37');
  expect(['10:37', '10:38', '12:37', '12:38'].map(branchAt)).toEqual([4, 5, 5, 6]);
  const school = { correction: 'flat30', ratHour: 'nextDay', startingAge: 'exact' };
  expect(clockSpan(born('2027-03-15', null, { school }), 12)).toBe('23:30–00:29');
});

test('a step into the 子 hour keeps the birthday, though the sun is still on the day before', () => {
  const next = stepHour(born('1987-08-04', '00:30'), 1, '00:30');
  expect(next.fields).toMatchObject({ solarBirthDate: '1987-08-04', namedHour: 0 });
  expect(dayAndHour(next)).toBe('乙酉 丙子');
});

test('where the day turns at midnight, that step is into the late 子 hour of the day before, and then the birthday', () => {
  const school = { correction: 'trueSolar', ratHour: 'sameDay', startingAge: 'exact' };
  const start = born('1987-08-04', '00:30', { school });
  const births = [start, ...walk(start, 1, 3)];
  expect(births.map((birth) => `${birth.fields.solarBirthDate} ${dayAndHour(birth)}`)).toEqual([
    '1987-08-04 甲申 乙亥',
    '1987-08-03 甲申 丙子',
    '1987-08-04 乙酉 丙子',
    '1987-08-04 乙酉 丁丑',
  ]);
  expect(stepHour(births[1], -1, '00:30').fields).toEqual(start.fields);
});
