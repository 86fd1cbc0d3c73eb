import { calculateChart, chartRelations, luckRelations, pillarHanja, placeById, POSITIONS } from '@saju/engine';
import { wordsIn } from '../i18n';
import { cycleCaption, monthColumns, natalColumns, periodColumns } from './columns';
import { correctionText } from './ledger';
import { monthRows } from './months';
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

  test("have a caption with the exact age, where the cycle's label is rounded up", () => {
    const man = chart('1990-01-20', '12:00');
    const periods = periodsOf(man, 'M', NOW, { year: 1995 });
    expect(periods.cycle.age).toBe(5);
    expect(cycleCaption(t, man, periods)).toMatch(/^丙子 대운 · 1994-11-2\d부터 \(만 4세 10개월\)$/);
  });
});

const plain = (text) => text.replaceAll('\u00a0', ' ');

describe('relations', () => {
  const rows = (relations) => relationLines(t, relations).map(({ written, places }) => plain(`${written}: ${places}`));

  test('take one row for a pair, in its customary order, with all its kinds and places', () => {
    const periods = periodsOf(chunhyang, 'F', NOW, { year: 2027, month: 0 });
    expect(rows(luckRelations(chunhyang.pillars, periodPillars(periods)))).toEqual([
      '丁壬합: 세운, 연간, 월간 · 월운',
      '乙辛충: 일간 · 대운',
      '亥卯未 삼합: 대운 · 연지 · 세운, 월지',
      '寅卯辰 방합: 월운 · 연지 · 시지',
      '寅亥합·파: 월운 · 대운',
      '丑未충·형: 일지 · 세운',
      '辰亥 원진·귀문관: 시지 · 대운',
      '寅未 귀문관: 월운 · 세운, 월지',
    ]);
  });

  test('leave out the half harmony of a cycle and a month that the chart completes', () => {
    const periods = periodsOf(chunhyang, 'F', NOW, { year: 2026, month: 1 });
    const harmonies = rows(luckRelations(chunhyang.pillars, periodPillars(periods))).filter((row) =>
      row.includes('亥卯'),
    );
    expect(harmonies).toEqual(['亥卯未 삼합: 대운 · 월운, 연지 · 월지']);
  });

  test('join kinds whose tables write the pair differently, and name a branch with itself 자형', () => {
    const [stem, 辰, 未, 戌] = [0, 4, 7, 10];
    const pillars = (...branches) =>
      Object.fromEntries(branches.map((branch, index) => [POSITIONS[index], { stem, branch }]));
    expect(rows(chartRelations(pillars(未, 戌, 未)))).toEqual(['戌未형·파: 월지 · 연지, 일지']);
    expect(rows(chartRelations(pillars(辰, 辰, 辰)))).toEqual(['辰辰 자형: 연지, 월지, 일지']);
  });
});

test("a year's months have their gods, stage, and 합, 충 and 형 with the chart alone", () => {
  const rows = monthRows(t, chunhyang.pillars, 2027, NOW).map((row) =>
    plain(
      [row.label, row.term, row.date, pillarHanja(row.pillar), row.stemGod, row.branchGod, row.stage]
        .concat(row.relations)
        .join(' '),
    ),
  );
  expect(rows).toEqual([
    '2월 입춘 2/4 壬寅 정인 겁재 제왕 丁壬합 寅卯辰 방합',
    '3월 경칩 3/6 癸卯 편인 비견 건록 丁癸충 卯未 반합',
    '4월 청명 4/5 甲辰 겁재 정재 관대 甲庚충 辰辰 자형',
    '5월 입하 5/6 乙巳 비견 상관 목욕 乙庚합',
    '6월 망종 6/6 丙午 상관 식신 장생 午未합',
    '7월 소서 7/7 丁未 식신 편재 양 卯未 반합 丑未충·형',
    '8월 입추 8/8 戊申 정재 정관 태',
    '9월 백로 9/8 己酉 편재 편관 절 酉丑 반합 辰酉합 卯酉충',
    '10월 한로 10/8 庚戌 정관 정재 묘 乙庚합 卯戌합 辰戌충 丑戌未 삼형',
    '11월 입동 11/8 辛亥 편관 정인 사 乙辛충 亥卯未 삼합',
    '12월 대설 12/7 壬子 정인 편인 병 丁壬합 子辰 반합 子丑합 子卯형',
    '1월 소한 1/6 癸丑 편인 편재 쇠 丁癸충 丑未충·형',
  ]);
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
