// A phrase holds the client's name, the year and the twelve months as blanks, in either language.
import { STEM_HANJA, yearPillar } from '@saju/engine';
import { LINE_BREAK, monthLines, monthOfLine, headingOfLine } from '../chart/reading-text';
import { LANGUAGES, type Words, wordsIn } from '../i18n';
import { namePattern } from './names';

export const BLANKS = ['name', 'year', 'months'] as const;

export type Filling = { name: string; year: number };

const blankOf = (typed: string) =>
  BLANKS.find((blank) => LANGUAGES.some((language) => wordsIn(language).phrases.blanks[blank] === typed));

/** Months are known by how their lines begin, so they stand on lines of their own. */
export function fillBlanks(t: Words, phrase: string, { name, year }: Filling): string {
  return phrase.replace(/\{[^{}\n]+\}/g, (typed, at: number) => {
    const blank = blankOf(typed);
    if (blank !== 'months') return blank ? { name, year: String(year) }[blank] : typed;
    const breakBy = (neighbour = '\n') => (neighbour === '\n' ? '' : '\n');
    return breakBy(phrase[at - 1]) + monthLines(t, year).join('\n') + breakBy(phrase[at + typed.length]);
  });
}

/** A text that was written for one client, made fit for others: her name, year and months become blanks. */
export function toPhrase(t: Words, text: string, { name, year }: Filling): string {
  const blanks = t.phrases.blanks;
  const { months } = blanks;
  const { stems, branches } = wordsIn('ko').vocabulary;
  const { stem, branch } = yearPillar(year);
  const pillar = `[${STEM_HANJA}]|${stems[stem]}${branches[branch]}`;
  // In a date, or before its pillar, the year is not one that can change alone.
  const yearAlone = new RegExp(`(?<!\\d)${year}(?![\\d원]|[-./]\\d|년? ?\\(?(?:${pillar}))`, 'g');
  const kept: string[] = [];
  let inMonth = false;
  for (const line of text.normalize('NFC').replace(namePattern(name), blanks.name).split(LINE_BREAK)) {
    const beginsMonth = monthOfLine(line) !== undefined;
    inMonth = beginsMonth || (inMonth && line.trim() !== '' && !headingOfLine(line));
    if (!inMonth) kept.push(line.replace(yearAlone, blanks.year));
    else if (!kept.includes(months)) kept.push(months);
    // A paragraph between two months was written for her too. Only headings stay.
    else kept.push(...kept.splice(kept.indexOf(months) + 1).filter(headingOfLine));
  }
  return kept.join('\n');
}
