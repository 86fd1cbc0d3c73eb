import { assemble, disassemble } from 'es-hangul';
import { unfinishedPattern } from './hangul';

test.each(['김수진', '서울', '부산', '광주', '의왕', '김민지', '닭실', '박꽃님', '원주', '이쌍희'])(
  '%s is found after every key on the way to it',
  (word) => {
    const keys = [...disassemble(word)];
    for (let count = 1; count <= keys.length; count++) {
      const typed = assemble(keys.slice(0, count));
      expect([typed, word.search(unfinishedPattern(typed))]).toEqual([typed, 0]);
    }
  },
);

test.each([
  ['ㄳㅈ', '김수진', true],
  ['ㅄ', '부산', true],
  ['ㄲㅎ', '김경희', true],
  ['ㄲ', '까치', true],
  ['김숮', '김수민', false],
  ['기수', '김수진', false],
  ['서우', '서유', false],
  ['부산', '부상', false],
  ['a.(', 'a.(', true],
  ['a.', 'ab', false],
])('%s in %s: %s', (typed, text, found) => {
  expect(unfinishedPattern(typed).test(text)).toBe(found);
});
