import { wordsIn } from '../i18n';
import { fillBlanks, toPhrase } from './blanks';
import { insertionAt, withInsertion, withoutInsertion } from './insertion';
import { namesIn } from './names';
import { particularsIn } from './particulars';

const [ko, en] = [wordsIn('ko'), wordsIn('en')];

test.each([
  ['성춘향', '성춘향 님, 춘향님은 성 춘향 씨', '{이름} 님, {이름}님은 {이름} 씨'],
  ['성춘향', '이춘향 님', '이춘향 님'],
  ['남궁민수', '남궁민수, 민수 씨', '{이름}, {이름} 씨'],
  ['김영희 (분당)', '김영희 (분당), 김영희 님, 영희야, 분당으로', '{이름}, {이름} 님, {이름}야, 분당으로'],
  ['김영희B', '김영희님', '{이름}님'],
  ['김솔', '김솔 님, 솔 님, 솔직히', '{이름} 님, {이름} 님, 솔직히'],
  ['Ann Lee', 'Ann Lee, Ann’s Annual', '{이름}, {이름}’s Annual'],
  ['성춘향', '춘향 님'.normalize('NFD'), '{이름} 님'],
  ['(.*)', '글 (.*)', '글 {이름}'],
])('the name %s becomes the blank', (name, text, phrase) =>
  expect(toPhrase(ko, text, { name, year: 2027 })).toBe(phrase),
);

test('the year becomes a blank where it stands alone', () =>
  expect(toPhrase(ko, '2027년, 2026년, 2027 丁未년, 2027-02-04', { name: '성춘향', year: 2027 })).toBe(
    '{연도}년, 2026년, 2027 丁未년, 2027-02-04',
  ));

test('months become one empty blank, with all that was written under them', () => {
  const text = '[월별]\n2월 壬寅 (2/4~3/5): 이혼\n서류 정리\n\n3월 癸卯 (3/6~4/4): 이사\n\n감사합니다.';
  expect(toPhrase(ko, text, { name: '성춘향', year: 2027 })).toBe('[월별]\n{열두 달}\n\n감사합니다.');
});

test.each(['2027년 정미년', '2027 정미년', '2027년(丁未)'])('%s keeps the year with its pillar', (text) =>
  expect(toPhrase(ko, text, { name: '성춘향', year: 2027 })).toBe(text),
);

test('a month’s further paragraphs stay out of the phrase', () => {
  const text = '첫말\n2월 壬寅: 이혼\n\n위자료\n\n[봄]\n3월 癸卯: 이사\n\n전세금\n4월 甲辰: \n\n끝말';
  const phrase = toPhrase(ko, text, { name: '성춘향', year: 2027 });
  expect(phrase).toBe('첫말\n{열두 달}\n[봄]\n\n끝말');
});

describe('a birth date or phone number', () => {
  const people = [
    { name: '성춘향', solarBirthDate: '1987-07-15', lunarBirthDate: '1987-06-20', phone: '010-1234-5678' },
  ];
  test.each(['1987년 7월 15일', '1987. 6. 20', '870715', '87년생', '7월 15일생', '01012345678'])(
    'is found as %s',
    (written) => expect(particularsIn(`음력 ${written} 님`, people)).toEqual([written]),
  );
  test.each(['02-000-2222, 010-1234-5678', '010-1234-5678 (딸 2)', '+82 10-1234-5678'])(
    'is found where the phone field says %s',
    (phone) => expect(particularsIn('010-1234-5678로 연락', [{ ...people[0], phone }])).toEqual(['010-1234-5678']),
  );
  test('is not found in other numbers', () =>
    expect(particularsIn('2027년 7월 15일, 187년생, 1987-07-1, 010-1234-5679', people)).toEqual([]));
});

test('blanks of either language are filled, and other braces stay', () => {
  const lines = fillBlanks(ko, '{이름} {name} {연도} {메모} {twelve months}끝', {
    name: '$& {연도}',
    year: 2027,
  }).split('\n');
  expect(lines.slice(0, 2)).toEqual(['$& {연도} $& {연도} 2027 {메모} ', '2월 壬寅 (2/4~3/5): ']);
  expect(lines.slice(13)).toEqual(['끝']);
  expect(fillBlanks(en, '{열두 달}', { name: '', year: 2027 })).toMatch(/^Feb 壬寅/);
});

test('relatives are found by their given names too', () =>
  expect(namesIn('몽룡 씨와 월매', ['이몽룡', '변학도', '월매'])).toEqual(['이몽룡', '월매']));

test('several lines stand apart, the caret goes to the first empty month, and later typing outlasts Undo', () => {
  const insertion = insertionAt('앞뒤', 1, '2월 壬寅: \n3월 癸卯: ');
  const text = withInsertion('앞뒤', insertion);
  expect(text).toBe('앞\n2월 壬寅: \n3월 癸卯: \n뒤');
  expect(text.slice(0, insertion.caret)).toBe('앞\n2월 壬寅: ');
  expect(withoutInsertion(`${text} 더`, insertion)).toBe('앞뒤 더');
  expect(withoutInsertion(text.replace(': ', ': 글'), insertion)).toBeUndefined();
});
