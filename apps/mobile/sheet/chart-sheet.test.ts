import { chartFieldsOf } from '@saju/records';
import { USUAL_STARS } from '@/lib/chart/stars';
import { chartSheet } from './chart-sheet';
import { textWidth } from './measure';

const SENTENCE = '3월쯤 분당으로 이사를 생각 중이며, 아이 전학 문제로 배우자와 의견이 다르다고 하셨습니다. ';
const NONE = { months: false, stages: false, stars: false, relations: false, ledger: false };
const ALL = { months: true, stages: true, stars: true, relations: true, ledger: true };

function clientOf(fields) {
  const birth = {
    ...{ name: '성춘향', gender: 'F', solarBirthDate: '1987-07-15', birthTime: '10:00', namedHour: null },
    ...{ repeatedHour: null, placeId: 'seoul', longitude: 126.978, ...fields },
  };
  return { ...birth, ...chartFieldsOf(birth) };
}

const sheetOf = ({ client = {}, session = {}, ...content }) =>
  chartSheet({
    format: 'pdf',
    language: 'ko',
    layout: NONE,
    client: clientOf(client),
    period: { year: 2027 },
    stars: USUAL_STARS,
    session: {
      at: '2027-01-05T03:00:00Z',
      topic: '',
      note: '',
      clientText: '',
      clientTitle: '',
      pillarsAsRead: null,
      ...session,
    },
    chosen: { clientText: true, topic: true, note: true },
    others: [],
    practitioner: { displayName: '광한루 명리 상담소', contactLine: '010-0000-0000' },
    now: Date.UTC(2027, 0, 6),
    ...content,
  });

const labelsOf = ({ shapes }) => shapes.filter((shape) => 'text' in shape);
const textOf = (page) =>
  labelsOf(page)
    .map(({ text }) => text.replace(/\s/g, ' '))
    .join('\n');

const BIRTHS = {
  'an exact time': [{}, /True solar time 08:22/],
  'an unknown time': [{ birthTime: null }, /time unknown.*\nunknown/s],
  'a named hour': [{ birthTime: null, namedHour: 2 }, /寅 hour.*named hour, not corrected/s],
  'an uncertain month': [{ solarBirthDate: '2024-02-04', birthTime: null }, /month pillar uncertain/],
  'a time that occurred twice': [{ solarBirthDate: '1988-10-09', birthTime: '02:30' }, /occurred twice/],
  'a 40-character name': [{ name: '김수한무거북이와두루미'.repeat(4).slice(0, 40) }, /김수한무/],
  'another school': [{ school: { correction: 'flat30', ratHour: 'sameDay', startingAge: 'wholeDays' } }, /School: /],
  'a newborn': [{ solarBirthDate: '2027-01-03' }, /Before the first cycle/],
  'a life past the tenth cycle': [{ solarBirthDate: '1915-03-01' }, /age 112/],
};

describe.each(Object.entries(BIRTHS))('%s', (_, [client, said]) => {
  test('is said on the sheet', () => {
    expect(textOf(sheetOf({ client, language: 'en' }).pages[0])).toMatch(said);
  });

  test.each(['ko', 'en'])('fits one page in %s with 500 characters, or with the months and 250', (language) => {
    for (const [months, length] of [
      [false, 500],
      [true, 250],
    ]) {
      const session = { clientText: SENTENCE.repeat(10).slice(0, length) };
      expect(sheetOf({ client, language, session, layout: { ...NONE, months } }).pages.length).toBe(1);
    }
  });

  test.each([
    ['pdf', 'ko'],
    ['pdf', 'en'],
    ['picture', 'ko'],
    ['picture', 'en'],
  ])(
    'has no text off the page or over other text, as a %s in %s with everything at its longest',
    (format, language) => {
      const { width, pages } = sheetOf({
        ...{ client, format, language, layout: ALL },
        stars: { kinds: ['twelve', 'twelveByDay', 'stars', 'samjae', 'yearVoid', 'napeum'], hidden: [] },
        session: {
          ...{ topic: '주'.repeat(80), note: SENTENCE.repeat(30), clientTitle: '제'.repeat(80) },
          clientText: `${'W'.repeat(900)}\n[${SENTENCE.repeat(3)}]\n2028년 1월 癸丑 (${'1/6 '.repeat(30)}): ${SENTENCE.repeat(40)}`,
          pillarsAsRead: clientOf({ solarBirthDate: '1950-01-01' }).pillars,
        },
        others: Object.values(BIRTHS)
          .slice(1, 6)
          .map(([birth]) => clientOf(birth)),
        practitioner: { displayName: '상'.repeat(40), contactLine: '연'.repeat(80) },
      });
      for (const page of pages) {
        expect(page.height).toBeLessThanOrEqual(format === 'pdf' ? 1100 : 780);
        const boxes = labelsOf(page).map((label) => {
          const across = textWidth(label.text, label);
          const left = label.x - across * { start: 0, middle: 0.5, end: 1 }[label.align ?? 'start'];
          return { text: label.text, left, right: left + across, top: label.y - label.size * 0.8, bottom: label.y };
        });
        const overlap = (a, b) =>
          a !== b && a.left + 1 < b.right && b.left + 1 < a.right && a.top < b.bottom && b.top < a.bottom;
        expect(boxes.filter((one) => boxes.some((other) => overlap(one, other)))).toEqual([]);
        expect(
          boxes.filter(({ left, right, bottom }) => left < 10 || right > width - 10 || bottom > page.height),
        ).toEqual([]);
      }
    },
  );
});

test.each(['pdf', 'picture'])('wherever a text ends, the last %s page holds at least two of its lines', (format) => {
  for (let count = 2; count < 70; count++) {
    const { pages } = sheetOf({ format, session: { clientText: `\n\n${'줄\n'.repeat(count)}\n\n\n` } });
    const lines = pages.map((page) => labelsOf(page).filter(({ text }) => text === '줄').length);
    expect(lines.at(-1)).toBeGreaterThan(1);
    expect(lines.reduce((sum, each) => sum + each)).toBe(count);
  }
});

test('a run of empty lines makes no empty page', () => {
  const { pages } = sheetOf({ session: { clientText: `처음${'\n'.repeat(300)}끝` } });
  expect(pages.map((page) => textOf(page).match(/처음|끝/g))).toEqual([['처음'], ['끝']]);
});

const bodyOf = (page) => labelsOf(page).slice(0, -2);
const readingOf = (clientText) =>
  sheetOf({ format: 'picture', session: { clientText } })
    .pages.flatMap(bodyOf)
    .map(({ text }) => text)
    .join('|')
    .replace(/.*2027-01-05\|(성춘향\|)?/, '');

test.each([
  ['[총운]\n맑음\n\n[월별]\n2월 壬寅 (2/4~3/5): 서류\n먼저\n\n끝', '총운|맑음|월별|壬|寅|2월|2/4~3/5|서류|먼저|끝'],
  ['2월 壬寅 (2/4~3/5): \n3월 癸卯 (3/6~4/4): \n이사\n4월 甲辰: \n\n맺음', '癸|卯|3월|3/6~4/4|이사|맺음'],
  ['[월별]\n2월 壬寅: \n\n[맺음]\n건강\n[월별]\n3월 癸卯: ', '맺음|건강'],
  ['[2027]\n[총운]\n맑음', '2027|총운|맑음'],
  ['3월: 이사 [중요]\n[광한루 드림]', '3월: 이사 [중요]|[광한루 드림]'],
])('the reading %j prints as %s', (typed, printed) => expect(readingOf(typed)).toBe(printed));

test('an outline with nothing written in it adds nothing', () => {
  const blank = sheetOf({ format: 'picture', session: { clientText: '[월별]\n2월 壬寅: \n3월 癸卯: ' } });
  expect(blank).toEqual(sheetOf({ format: 'picture' }));
});

test.each(['pdf', 'picture'])('wherever headings fall, no %s page ends on one, and none is lost', (format) => {
  for (let count = 0; count < 50; count++) {
    const clientText = `${'줄\n'.repeat(count)}[머리]\n\n[머리]\n\n2월 壬寅: 줄\n[머리]\n줄`;
    const pages = sheetOf({ format, session: { clientText } }).pages.map((page) =>
      bodyOf(page).map(({ text }) => text),
    );
    expect(pages.map((page) => page.at(-1)).filter((last) => /머리|드리는 글|2027-|성춘향/.test(last))).toEqual([]);
    expect(pages.flat().filter((text) => /^(줄|머리)$/.test(text))).toHaveLength(count + 5);
  }
});

test('more headings in a row than a page holds still stay on their pages', () => {
  const { pages } = sheetOf({ format: 'picture', session: { clientText: `${'[머리]\n'.repeat(100)}끝` } });
  expect(Math.max(...pages.map(({ height }) => height))).toBeLessThanOrEqual(780);
  expect(pages.flatMap(labelsOf).filter(({ text }) => text === '머리')).toHaveLength(100);
});

test('a booking is never said to have been read with other pillars', () => {
  const pillarsAsRead = clientOf({ birthTime: '12:00' }).pillars;
  const said = (at) => textOf(sheetOf({ session: { at, pillarsAsRead, clientText: '글' } }).pages[0]);
  expect(said('2027-01-05T03:00:00.000Z')).toContain('다른 명식');
  expect(said('2027-01-09T03:00:00.000Z')).not.toContain('다른 명식');
});
