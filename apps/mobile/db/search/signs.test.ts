import {
  BRANCH_HANJA,
  chartRelations,
  elementCounts,
  ELEMENTS,
  RELATION_KINDS,
  RELATION_MEMBERS,
  spiritStars,
  STARS,
  STARS_AMONG_TWELVE,
  STEM_HANJA,
} from '@saju/engine';
import fc from 'fast-check';
import { wordsIn } from '@/lib/i18n';
import { nearQueries, readingOf, termsOf } from '@/lib/search/terms';
import { addClient, openTestDatabase } from '@/test/records';
import { eraseAllDatabases } from '@/test/sqlite';
import { searchClients } from './clients';

const [ko, en] = [wordsIn('ko'), wordsIn('en')];
const HANGUL = Object.fromEntries(
  [...STEM_HANJA, ...BRANCH_HANJA].map((hanja, index) => [
    hanja,
    '갑을병정무기경신임계자축인묘진사오미신유술해'[index],
  ]),
);
const inHangul = (hanja) => [...hanja].map((one) => HANGUL[one]).join('');

let db;
const clients = [];
beforeAll(async () => {
  db = await openTestDatabase();
  const moments = fc.date({ min: new Date('1930-01-01'), max: new Date('2020-01-01'), noInvalidDate: true });
  for (const [index, moment] of fc.sample(fc.noBias(moments), { seed: 1, numRuns: 150 }).entries()) {
    const [solarBirthDate, time] = moment.toISOString().split('T');
    clients.push(await addClient(db, { name: '손님', solarBirthDate, birthTime: index % 7 ? time.slice(0, 5) : null }));
  }
}, 60_000);
afterAll(eraseAllDatabases);

/** Each case is some spellings of a word, and what the engine says of a chart. */
async function expectAsTheEngine(cases) {
  let found = 0;
  for (const [words, holds] of cases) {
    const expected = clients.filter(({ pillars }) => holds(pillars)).map(({ id }) => id);
    for (const word of words) {
      const { items } = await searchClients(db, word, { limit: 200 });
      expect([word, items.map(({ id }) => id).sort()]).toEqual([word, expected.sort()]);
    }
    found += expected.length;
  }
  expect(found).toBeGreaterThan(clients.length);
}

test('a month, a day or an hour, by its branch or its pillar', () =>
  expectAsTheEngine(
    Object.entries({ month: '월月', day: '일日', hour: '시時' }).flatMap(([at, [hangul, hanja]]) =>
      [...BRANCH_HANJA].flatMap((name, branch) => {
        const stem = branch % 10;
        const pillar = STEM_HANJA[stem] + name;
        return [
          [[inHangul(name) + hangul, name + hangul, name + hanja], (chart) => chart[at]?.branch === branch],
          [
            [inHangul(pillar) + hangul, pillar + hanja],
            (chart) => chart[at]?.branch === branch && chart[at].stem === stem,
          ],
        ];
      }),
    ),
  ));

test('a relation, in either order; a half is also found within its whole', () => {
  const WHOLES = { halfHarmony: 'threeHarmony', punishment: 'threePunishment' };
  return expectAsTheEngine(
    RELATION_KINDS.flatMap((kind) =>
      RELATION_MEMBERS[kind].split(' ').map((hanja) => {
        const name = ko.vocabulary.relations[kind];
        const isWithin = (found) =>
          found.kind === WHOLES[kind] && hanja[0] !== hanja[1] && [...hanja].every((one) => found.hanja.includes(one));
        return [
          [inHangul(hanja) + name, `${[...hanja].reverse().join('')} ${name}`],
          (chart) =>
            chartRelations(chart).some((found) => (found.kind === kind && found.hanja === hanja) || isWithin(found)),
        ];
      }),
    ),
  );
});

test('a star on any pillar, with or without 살', () => {
  const onAny = (lands) => (chart) => Object.values(spiritStars(chart)).some(lands);
  const twenty = STARS.map((star) => [
    [ko.stars.names[star], en.stars.names[star], ko.stars.names[star].replace(/(?<!귀인)$/, '살')],
    onAny(({ stars, twelveByYear }) => stars.includes(star) || twelveByYear === STARS_AMONG_TWELVE[star]),
  ]);
  const twelve = [0, 1, 2, 3, 5, 6, 7, 8, 10].map((index) => [
    [ko.stars.twelve[index]],
    onAny(({ twelveByYear }) => twelveByYear === index),
  ]);
  return expectAsTheEngine([...twenty, ...twelve]);
});

test('a count of one element', () =>
  expectAsTheEngine(
    ELEMENTS.flatMap((element, index) =>
      [0, 1, 2, 3, 4].map((count) => [
        [`${'木火土金水'[index]}${count}`, `${'목화토금수'[index]} ${count}개`],
        (chart) => elementCounts(chart)[element] === count,
      ]),
    ),
  ));

test.each([
  ['을목 미월 이혼', '일간 乙 / 월지 未 / 이름·단어'],
  ['未丑충 인해합 해묘미 인사신 삼형', '丑未 충 / 寅亥 육합 / 亥卯未 삼합 / 寅巳申 삼형'],
  ['桃花殺 천을 망신 水0', '신살 도화 / 신살 천을귀인 / 신살 망신살 / 수 0개'],
  ['경진시 토끼띠 0314', '시주 庚辰 / 연지 卯 / 생년월일, 전화번호'],
  ['인사 축미 자충 임신', '이름·단어 / 이름·단어 / 이름·단어 / 이름·단어'],
])('%s is read as %s', (query, read) => {
  expect(
    termsOf(query)
      .map((term) => readingOf(ko, term))
      .join(' / '),
  ).toBe(read);
});

test('a word that is nearly one for a chart is offered whole', () => {
  expect(['경오 이혼', '축미', '토끼 이사', '이혼'].map((query) => nearQueries(termsOf(query)))).toEqual([
    ['경오일주 이혼'],
    ['축미충', '축미형'],
    ['토끼띠 이사'],
    [],
  ]);
});
