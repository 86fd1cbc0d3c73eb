import { watchCuts } from './sharp-cuts';

const NOTE = Array.from({ length: 100 }, (_, line) => `${line}번째 줄입니다.`).join('\n');
const typed = (text) => Array.from(text, (_, index) => text.slice(0, index + 1));
const keptOf = (first, values) => values.map(watchCuts(first)).filter(Boolean);

test.each([
  ['a key over all of it', ['ㅁ']],
  ['clearing it', ['']],
  ['a longer paste over all of it', ['가'.repeat(5000)]],
  ['cutting a long passage', [NOTE.slice(0, 100) + NOTE.slice(400)]],
  ['a held backspace', [...typed(NOTE).reverse(), '']],
])('%s keeps the whole text, once', (_, values) => {
  expect(keptOf('', [...typed(NOTE), ...values])).toEqual([NOTE]);
});

test('typing, composing, mending a word and clearing a few words keep nothing', () => {
  expect(keptOf('', ['ㅎ', '하', '한', '한 마디', ''])).toEqual([]);
  expect(keptOf(NOTE, [NOTE.slice(0, -30), `앞 ${NOTE.slice(0, -30)}`])).toEqual([]);
});

test('what is written after one cut is kept at the next', () => {
  const again = '처음부터 다시 쓰기 시작한 글이 이만큼 길어졌다';
  expect(keptOf(NOTE, [...typed(again), ''])).toEqual([NOTE, again]);
});
