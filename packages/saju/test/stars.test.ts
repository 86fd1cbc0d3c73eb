import { expect, test } from 'bun:test';
import { BRANCH_HANJA, samjae, spiritStars, STARS } from '../src';
import { range } from '../src/numbers';
import csv from './stars.csv' with { type: 'text' };
import { branch, pillars } from './support';

test('the stars of 300 charts are those computed apart from the engine, and all twenty occur', () => {
  const rows = csv.trim().split('\n').slice(1);
  const seen = new Set();
  const wrong = rows.filter((row) => {
    const [chart, position, ...expected] = row.split(',');
    const { twelveByYear, twelveByDay, napeum, stars } = spiritStars(pillars(chart))[position];
    for (const star of stars) seen.add(star);
    return [twelveByYear, twelveByDay, napeum, stars.toSorted().join(' ')].join() !== expected.join();
  });
  expect([rows.length, wrong, seen.size, STARS.length]).toEqual([1162, [], 20, 20]);
});

test.each([
  ['申子辰', '寅卯辰'],
  ['巳酉丑', '亥子丑'],
  ['寅午戌', '申酉戌'],
  ['亥卯未', '巳午未'],
])('those born in %s have 삼재 in %s', (born, years) => {
  const expected = range(0, 11).map(
    (year) => ['entering', 'staying', 'leaving'][years.indexOf(BRANCH_HANJA[year])] ?? null,
  );
  for (const each of born) expect(range(0, 11).map((year) => samjae(branch(each), year))).toEqual(expected);
});
