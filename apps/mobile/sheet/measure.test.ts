import fc from 'fast-check';
import { textWidth, wrap, wrapFacts } from './measure';

const face = { size: 10 };
const FIVE_SYLLABLES = textWidth('가나다라마', face) + 0.01;

test('Korean breaks between words, and inside one only if it is longer than a line', () => {
  expect(wrap('내년 봄에 포장이사를', face, FIVE_SYLLABLES)).toEqual(['내년 봄에', '포장이사를']);
  expect(wrap('김수한무거북이 와', face, FIVE_SYLLABLES)).toEqual(['김수한무거', '북이 와']);
});

test('typed line breaks, empty lines and indents stay', () => {
  expect(wrap('첫째\r\n\n  둘째\n\t셋', face, 500)).toEqual(['첫째', '', '  둘째', '    셋']);
});

test('an emoji, a flag or an accented letter is never broken in two', () => {
  const whole = ['👨‍👩‍👧', '🇰🇷', '🇯🇵', '👍🏽', 'e\u0301', '1️⃣'];
  expect(wrap(whole.join(''), face, 1)).toEqual(whole);
});

test('facts break at their dots, which are then left out', () => {
  expect(wrapFacts('곤명 · 토끼띠 · 만 39세', face, 70)).toEqual(['곤명 · 토끼띠', '만 39세']);
  expect(wrapFacts('', face, 70)).toEqual([]);
});

test('any text comes out whole, in lines that fit', () => {
  const unit = fc.oneof(fc.constantFrom(' ', '\n', '가', 'W'), fc.string({ unit: 'grapheme', maxLength: 1 }));
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 200, size: 'max' }), (text) => {
      const lines = wrap(text, face, 120);
      expect(lines.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
      expect(Math.max(...lines.map((line) => textWidth(line, face)))).toBeLessThan(120.01);
    }),
    { seed: 16 },
  );
});
