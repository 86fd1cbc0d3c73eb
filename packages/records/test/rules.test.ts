import { expect, test } from 'bun:test';
import { countCodePoints, countUtf8Bytes, toStoredText } from '../src';

test.each(['', 'note', 'é߿ࠀ', '포장이사', '丁卯 😀𠮷'])('%p is counted as the platform counts it', (text) => {
  expect(countUtf8Bytes(text)).toBe(new TextEncoder().encode(text).length);
  expect(countCodePoints(text)).toBe([...text].length);
});

test('stored text is composed, and has no NUL or half of a surrogate pair', () => {
  expect(toStoredText('\u1112\u1161\u11ab\0 \ud83d 😀\ude00')).toBe('한 \ufffd 😀\ufffd');
});
