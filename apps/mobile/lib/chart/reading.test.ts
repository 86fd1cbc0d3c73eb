import { calculateChart, luckRelations, pillarHanja, placeById } from '@saju/engine';
import { wordsIn } from '../i18n';
import { monthColumns, natalColumns, periodColumns } from './columns';
import { correctionText } from './ledger';
import { periodPillars, periodsOf } from './periods';
import { phoneParts } from './phone-numbers';
import { relationLines } from './relations';
import { schoolName } from './school';
import { NO_STARS, STAR_KINDS, USUAL_STARS } from './stars';

const t = wordsIn('ko');
const NOW = Date.parse('2027-01-06T03:00:00Z');
const chart = (date, time = '10:00', school) => calculateChart({ date, time, place: placeById('seoul'), school });
const chunhyang = chart('1987-07-15');
const chosen = ({ cycle, year }) => [cycle && pillarHanja(cycle.pillar), year.year];

describe('the periods beside a chart', () => {
  test("are today's at first, and January still belongs to the old year", () => {
    expect(chosen(periodsOf(chunhyang, 'F', NOW))).toEqual(['辛亥', 2026]);
    expect(monthColumns(t, 2026, NOW)[0]).toMatchObject({ label: '소한', detail: '2027/1/5', current: true });
  });

  test('take the next cycle when next year lies in it', () => {
    const man = chart('1990-05-15', '14:30');
    expect(chosen(periodsOf(man, 'M', NOW))).toEqual(['甲申', 2026]);
    expect(chosen(periodsOf(man, 'M', NOW, { year: 2027 }))).toEqual(['乙酉', 2027]);
  });

  test('have a cycle past the tenth, and none before the first', () => {
    expect(periodsOf(chart('1905-03-20'), 'F', NOW).cycle.index).toBe(11);
    expect(chosen(periodsOf(chart('2026-06-07'), 'M', NOW))).toEqual([undefined, 2026]);
  });

  test('stay within the life, for a planned birth or one edited after the choice', () => {
    expect(chosen(periodsOf(chart('2031-06-07'), 'M', NOW))).toEqual([undefined, 2031]);
    expect(chosen(periodsOf(chunhyang, 'F', NOW, { cycle: 0, year: 2027 }))).toEqual(['辛亥', 2027]);
  });

  test('are related to the chart, a line for each relation', () => {
    const periods = periodsOf(chunhyang, 'F', NOW, { year: 2027, month: 0 });
    const lines = relationLines(t, luckRelations(chunhyang.pillars, periodPillars(periods)));
    expect(lines.map(({ name, hanja, places }) => `${name} ${hanja} ${places}`)).toEqual(
      expect.arrayContaining([
        '삼합 亥卯未 대운 · 연지 · 세운, 월지',
        '충 未丑 세운 · 일지',
        '천간충 辛乙 대운 · 일간',
        '방합 寅卯辰 월운 · 연지 · 시지',
        '천간합 壬丁 월운 · 연간, 월간',
      ]),
    );
  });
});

describe('the stars under the pillars', () => {
  const names = (columns) => columns.map(({ reading }) => reading.stars.join(' '));

  test('are 12신살, the twenty and 삼재 by default, with none named twice', () => {
    const periods = periodsOf(chunhyang, 'F', NOW, { year: 2027 });
    expect(names(natalColumns(t, chunhyang.pillars, USUAL_STARS))).toEqual([
      '반안살',
      '월살 과숙',
      '화개살 현침',
      '장성살 현침',
    ]);
    expect(names(periodColumns(t, chunhyang.pillars, periods, USUAL_STARS))).toEqual(['화개살 날삼재', '지살']);
  });

  test('follow the choice', () => {
    expect(names(natalColumns(t, chunhyang.pillars, NO_STARS)).join('')).toBe('');
    expect(names(natalColumns(t, chunhyang.pillars, { kinds: STAR_KINDS, hidden: ['hyeonchim'] }))[3]).toBe(
      '장성살 재살 (일) 노중화',
    );
  });
});

test('a school is named by where it departs from the default, and gives its own time', () => {
  const school = { correction: 'flat30', ratHour: 'sameDay', startingAge: 'exact' };
  expect([schoolName(t, null), schoolName(t, school)]).toEqual([undefined, '−30분 보정 · 야자시']);
  expect(correctionText(t, chart('1987-07-15', '10:00', school), '1987-07-15')).toBe('−30분 보정 08:30 (−90분)');
});

test.each([
  ['010-1234-5678', ['01012345678']],
  ['010 1234 5678 02 123 4567', ['01012345678', '021234567']],
  ['딸 010.1234.5678 / 집 (031) 123-4567', ['01012345678', '0311234567']],
  ['０１０–１２３４–５６７８,01098765432', ['01012345678', '01098765432']],
  ['+82 (0)10-1234-5678 02-123-4567', ['+821012345678', '021234567']],
  ['+1 (212) 555-0123, +86 138 1234 5678', ['+12125550123', '+8613812345678']],
  ['1588-1234 (2020.03.01 변경)', ['15881234']],
  ['없음', []],
])('the phone field %s dials %j', (phone, numbers) => {
  expect(phoneParts(phone).flatMap(({ dial }) => dial ?? [])).toEqual(numbers);
});
