import { pillarHanja } from '@saju/engine';
import { wordsIn } from '../i18n';
import { headingOfLine, monthAt, monthLines, monthOfLine, readingParts } from './reading-text';

test('a year has twelve lines, each from its term to the eve of the next', () => {
  const lines = monthLines(wordsIn('ko'), 2027);
  expect(lines.slice(0, 2)).toEqual(['2월 壬寅 (2/4~3/5): ', '3월 癸卯 (3/6~4/4): ']);
  expect(lines.slice(10)).toEqual(['12월 壬子 (12/7~1/5): ', '1월 癸丑 (1/6~2/3): ']);
  expect(monthLines(wordsIn('en'), 2027)[0]).toBe('Feb 壬寅 (2/4~3/5): ');
  expect(monthLines(wordsIn('ko'), 2207)[0]).toBe('2월 壬寅: ');
});

test.each(['ko', 'en'])('every line written in %s is read back as its month', (language) => {
  for (const year of [1900, 2027, 2207])
    expect(monthLines(wordsIn(language), year).map(monthOfLine)).toMatchObject(
      Array.from({ length: 12 }, (_, monthIndex) => ({ monthIndex, text: '' })),
    );
});

test.each([
  ['2월 壬寅 (2/4~3/5): 서류: 먼저', '2월', '2/4~3/5', '서류: 먼저'],
  ['2월 壬寅 (2/4~3/5):서류', '2월', '2/4~3/5', '서류'],
  ['2월 壬寅 (2/4~3/5) 서류', '2월', '2/4~3/5', '서류'],
  [' - 2027년 2월 壬寅월(입춘 2.4 ~ 3.5)： 서류', '2027년 2월', '입춘 2.4 ~ 3.5', '서류'],
  ['2월 壬寅 - 서류', '2월', '', '서류'],
  ['2월 壬寅 (조심)', '2월', '', '(조심)'],
  ['2월 임인월: 서류', '2월', '', '서류'],
  ['February 壬寅: papers', 'February', '', 'papers'],
])('%s is still a month', (line, label, dates, text) => {
  expect(monthOfLine(line)).toMatchObject({ label, dates, text, monthIndex: 0 });
  expect(pillarHanja(monthOfLine(line).pillar)).toBe('壬寅');
});

test.each([
  '3월쯤 이사',
  '2월: 서류',
  '2월 壬寅월에는 조심',
  '2월 임신: 축하',
  '8월 임신 계획',
  'May be: so',
  '壬寅: 서류',
])('%s is no month', (line) => expect(monthOfLine(line)).toBeUndefined());

test('a heading is a whole line in square brackets', () => {
  expect([' [ 총운 ] ', '［Work］'].map(headingOfLine)).toEqual(['총운', 'Work']);
  expect(['[총운] 올해는', '[1] 과 [2]', '[ ]'].filter(headingOfLine)).toEqual([]);
});

const READING = '[월별]\n2월 壬寅: 하나\n둘\n3월 癸卯: \n셋\n4월 甲辰: \n\n맺음\n\n말\n5월 乙巳: \n[끝]';

test('a month runs to the next month, heading or blank line', () => {
  expect(readingParts(READING).map(({ kind, text }) => `${kind} ${text}`)).toEqual([
    ...['heading 월별', 'month 하나\n둘', 'month 셋', 'month '],
    ...['text \n맺음\n\n말', 'month ', 'heading 끝'],
  ]);
});

test('the caret is in a month from the start of its line to the end of its last', () => {
  const at = (words, on = 0) => monthAt(READING, READING.indexOf(words) + on)?.label;
  expect([at(']', 1), at('2월'), at('둘', 1), at('3월'), at('\n맺음')]).toEqual([
    undefined,
    '2월',
    '2월',
    '3월',
    undefined,
  ]);
});
