import { describe, expect, test } from 'bun:test';
import {
  BRANCH_HANJA,
  branchElement,
  branchPolarity,
  branchTenGod,
  chartRelations,
  elementCounts,
  hiddenStems,
  luckRelations,
  relationsBetween,
  STEM_HANJA,
  stemElement,
  stemPolarity,
} from '../src';
import { range } from '../src/numbers';
import { branch, pillars, stem } from './support';

describe('characters', () => {
  test('have their elements', () => {
    expect(range(0, 9).map(stemElement).join(' ')).toBe('wood wood fire fire earth earth metal metal water water');
    expect(range(0, 11).map(branchElement).join(' ')).toBe(
      'water earth wood wood earth fire fire earth metal metal earth water',
    );
  });

  test('alternate in polarity from yang', () => {
    expect([stemPolarity(0), stemPolarity(9), branchPolarity(0), branchPolarity(11)]).toEqual([
      'yang',
      'yin',
      'yang',
      'yin',
    ]);
  });

  test.each([
    ['子', 'residual 壬, main 癸'],
    ['卯', 'residual 甲, main 乙'],
    ['午', 'residual 丙, middle 己, main 丁'],
    ['酉', 'residual 庚, main 辛'],
    ['亥', 'residual 戊, middle 甲, main 壬'],
  ])('%s hides the stems of the Korean table: %s', (character, expected) => {
    const hidden = hiddenStems(branch(character)).map((one) => `${one.role} ${STEM_HANJA[one.stem]}`);
    expect(hidden.join(', ')).toBe(expected);
  });

  test("a branch's god goes by its main stem, not its order", () => {
    const gods = [...'子亥午巳'].map((character) => branchTenGod(stem('甲'), branch(character)));
    expect(gods).toEqual(['directResource', 'indirectResource', 'hurtingOfficer', 'eatingGod']);
  });

  test('elements are counted over eight, or six without an hour', () => {
    expect(elementCounts(pillars('丁卯 丁未 乙丑 庚辰'))).toEqual({ wood: 2, fire: 2, earth: 3, metal: 1, water: 0 });
    expect(elementCounts(pillars('丁卯 丁未 乙丑'))).toEqual({ wood: 2, fire: 2, earth: 2, metal: 0, water: 0 });
  });
});

const words = (relation) => `${relation.kind} ${relation.hanja} ${relation.positions.join('-')}`;

describe('relations inside a chart', () => {
  const found = (text) => chartRelations(pillars(text)).map(words);

  test('cover stems and branches, near or far', () => {
    expect(found('丁卯 丁未 乙丑 庚辰')).toEqual([
      'stemCombine 乙庚 day-hour',
      'halfHarmony 卯未 year-month',
      'branchClash 丑未 month-day',
      'punishment 丑未 month-day',
      'break 丑辰 day-hour',
      'harm 卯辰 year-hour',
    ]);
  });

  test('a set of three stands in for its pairs', () => {
    expect(found('壬辰 壬子 壬申')).toEqual(['threeHarmony 申子辰 year-month-day']);
    expect(found('丁丑 丁未 丙戌').filter((one) => /unishment/.test(one))).toEqual([
      'threePunishment 丑戌未 year-month-day',
    ]);
    expect(found('壬子 癸丑 癸亥')).toContain('directional 亥子丑 year-month-day');
  });

  test('characters follow the positions, whatever the customary order', () => {
    expect(chartRelations(pillars('壬辰 壬子 壬申'))[0].characters).toEqual([4, 0, 8]);
  });

  // The classical tables have a geometry on the circle of twelve, which checks them independently.
  const sum = (a, b) => (a + b) % 12;
  const among = (set) => (a, b) => a !== b && set.includes(BRANCH_HANJA[a]) && set.includes(BRANCH_HANJA[b]);
  const eitherWay = (rule) => (a, b) => rule(a, b) || rule(b, a);
  test.each([
    ['branchCombine', (a, b) => sum(a, b) === 1],
    ['branchClash', (a, b) => sum(a, 6) === b],
    ['harm', (a, b) => sum(a, b) === 7],
    ['break', eitherWay((a, b) => a % 2 === 0 && sum(a, 9) === b)],
    ['wonjin', eitherWay((a, b) => a % 2 === 0 && sum(a, 7) === b)],
    ['halfHarmony', eitherWay((a, b) => a % 3 === 0 && (sum(a, 4) === b || sum(a, 8) === b))],
    [
      'punishment',
      (a, b) =>
        ['寅巳申', '丑戌未', '子卯'].some((set) => among(set)(a, b)) ||
        (a === b && '辰午酉亥'.includes(BRANCH_HANJA[a])),
    ],
  ])('%s holds for exactly its pairs', (kind, rule) => {
    for (const a of range(0, 11)) {
      for (const b of range(0, 11)) {
        const pair = { year: { stem: a % 2, branch: a }, month: { stem: b % 2, branch: b } };
        expect([a, b, chartRelations(pair).some((one) => one.kind === kind)]).toEqual([a, b, rule(a, b)]);
      }
    }
  });
});

describe('relations between luck and a chart', () => {
  const { year: cycle, month: annual } = pillars('辛亥 丁未');
  const found = luckRelations(pillars('丁卯 丁未 乙丑 庚辰'), { cycle, annual }).map(words);

  test('include the sets of three that luck completes, and nothing that the chart holds alone', () => {
    expect(found).toEqual([
      'stemClash 乙辛 cycle-day',
      'threeHarmony 亥卯未 cycle-annual-year',
      'threeHarmony 亥卯未 cycle-year-month',
      'branchClash 丑未 annual-day',
      'punishment 丑未 annual-day',
      'wonjin 辰亥 cycle-hour',
      'gwimun 辰亥 cycle-hour',
    ]);
  });

  test.each(['甲子 丙寅 甲子', '丁卯 丁未 乙丑 庚辰'])('include those between cycle and year, beside %s', (chart) => {
    const luck = pillars('壬戌 丁未');
    const all = luckRelations(pillars(chart), { cycle: luck.year, annual: luck.month }).map(words);
    expect(all.filter((each) => each.endsWith(' cycle-annual'))).toEqual([
      'stemCombine 丁壬 cycle-annual',
      'punishment 戌未 cycle-annual',
      'break 未戌 cycle-annual',
    ]);
  });
});

describe('relations between two charts', () => {
  test('are the day stems, and the branches over every pair of positions, day branches first', () => {
    const { dayStems, branches } = relationsBetween(pillars('甲子 丙寅 甲辰'), pillars('庚午 己卯 己丑 乙亥'));
    expect(words(dayStems)).toBe('stemCombine 甲己 day-day');
    expect(branches.map(words)).toEqual([
      'break 丑辰 day-day',
      'branchCombine 子丑 year-day',
      'harm 卯辰 day-month',
      'wonjin 辰亥 day-hour',
      'branchClash 子午 year-year',
      'punishment 子卯 year-month',
      'branchCombine 寅亥 month-hour',
      'break 寅亥 month-hour',
    ]);
  });

  test('day stems combine five apart and clash six apart', () => {
    const withDayStem = (day) => ({ ...pillars('甲子 丙寅 甲子'), day: { stem: day, branch: day % 2 } });
    for (const a of range(0, 9)) {
      for (const b of range(0, 9)) {
        const expected = { 5: 'stemCombine', 6: 'stemClash' }[Math.abs(a - b)];
        expect(relationsBetween(withDayStem(a), withDayStem(b)).dayStems?.kind).toBe(expected);
      }
    }
  });
});
