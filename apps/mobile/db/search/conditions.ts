// A query's terms as SQL. Their values are bound, so that the text of a statement depends only on their kinds.
import { foldName, ignoresSpaces } from '@/lib/search/fold';
import { typedPatterns } from '@/lib/search/hangul';
import type { Term } from '@/lib/search/terms';
import type { Params } from '../connection/connection';

/** Gives the placeholder that stands for a value. */
export type Bind = (value: string | number) => string;

export function binder(): { bind: Bind; bound: Params } {
  const bound: Params = {};
  function bind(value: string | number) {
    const name = `value${Object.keys(bound).length}`;
    bound[name] = value;
    return `$${name}`;
  }
  return { bind, bound };
}

export const anyOf = (conditions: string[]) => `(${conditions.join(' OR ') || 'false'})`;

/** `instr` has no special characters. Taking spaces out copies the text, so it waits until each syllable is seen. */
export function holding(word: string, bind: Bind): (text: string) => string {
  const value = bind(word);
  if (!ignoresSpaces(word)) return (text) => `instr(${text}, ${value})`;
  const syllables = [...word.slice(0, 4)].map(bind);
  return (text) =>
    `(${syllables.map((syllable) => `instr(${text}, ${syllable}) AND `).join('')}instr(replace(${text}, ' ', ''), ${value}))`;
}

const globLiteral = (character: string) => ('*?['.includes(character) ? `[${character}]` : character);

export const byName = ({ text }: Term, bind: Bind, patterns = typedPatterns) =>
  anyOf(patterns(foldName(text), globLiteral).map((pattern) => `nameKey GLOB ${bind(`*${pattern}*`)}`));

export const byLunarDate = ({ dates }: Term, bind: Bind) =>
  anyOf(dates.map((date) => `lunarBirthDate = ${bind(date)}`));

export const byPhone = ({ phone }: Term, bind: Bind) => (phone ? `phoneKey GLOB ${bind(phone)}` : 'false');

/** Whether the term says something true of a row of `clients`. A birth year is also the lunar one, if given so. */
export function ofClient(term: Term, bind: Bind, patterns = typedPatterns): string {
  const bornIn = (year: string) =>
    `solarBirthDate GLOB ${year} OR (calendarInput = 'lunar' AND lunarBirthDate GLOB ${year})`;
  return anyOf([
    byName(term, bind, patterns),
    ...term.dates.map((date) => `solarBirthDate = ${bind(date)}`),
    byLunarDate(term, bind),
    ...term.years.map((year) => bornIn(bind(`${year}-*`))),
    ...(term.signs ? [`signKey GLOB ${bind(term.signs)}`] : []),
    byPhone(term, bind),
    holding(term.text, bind)('memoKey'),
  ]);
}
