import { expect, test } from 'bun:test';
import { countCodePoints, countUtf8Bytes, nextUpdatedAt, toStoredText } from '../src';

test.each(['', 'note', 'é߿ࠀ', '포장이사', '丁卯 😀𠮷'])('%p is counted as the platform counts it', (text) => {
  expect(countUtf8Bytes(text)).toBe(new TextEncoder().encode(text).length);
  expect(countCodePoints(text)).toBe([...text].length);
});

test('stored text is composed, and has no NUL or half of a surrogate pair', () => {
  expect(toStoredText('\u1112\u1161\u11ab\0 \ud83d 😀\ude00')).toBe('한 \ufffd 😀\ufffd');
});

test.each([
  ['the clock when it is ahead', '2026-01-02T00:00:00.000Z', '2026-01-02T00:00:00.000Z'],
  ['a millisecond on when the clock stands still', '2026-01-01T00:00:00.000Z', '2026-01-01T00:00:00.001Z'],
  ['a millisecond on when the clock is behind', '2020-01-01T00:00:00.000Z', '2026-01-01T00:00:00.001Z'],
])('a save is dated %s', (_, clock, expected) => {
  expect(nextUpdatedAt('2026-01-01T00:00:00.000Z', Date.parse(clock))).toBe(expected);
});
