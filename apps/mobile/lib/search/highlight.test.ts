import fc from 'fast-check';
import { toStoredText } from '@saju/records';
import { foldText, wordsOf } from './fold';
import { highlight, snippetOf } from './highlight';

test('overlapping and touching matches become one stretch', () => {
  expect(highlight('포장이사 이사', ['장이', '이사', '포']).ranges).toEqual([
    { start: 0, end: 4 },
    { start: 5, end: 7 },
  ]);
});

test('any stretch of any text is found, and its snippet shows it with no character cut in half', () => {
  const texts = fc.string({ unit: 'binary', maxLength: 90, size: 'max' }).map(toStoredText);
  const property = fc.property(texts, fc.nat(), (text, choice) => {
    const start = choice % (text.length + 1);
    const words = wordsOf([...text].slice(start, start + 3).join(''));
    fc.pre(words.length > 0);
    const snippet = snippetOf(highlight(text, words));
    const [first] = snippet.ranges;
    const shown = foldText(snippet.text.slice(first.start, first.end));
    expect(words.some((word) => shown.includes(word))).toBe(true);
    expect(snippet.text.isWellFormed()).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
