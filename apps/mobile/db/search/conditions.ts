// A query's terms as SQL. Their values are bound, so that the text of a statement depends only on their kinds.
import { APOSTROPHES, foldName, ignoresSpaces } from '@/lib/search/fold';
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

const globLiteral = (character: string) => ('*?['.includes(character) ? `[${character}]` : character);
const eitherApostrophe = (pattern: string) => pattern.replace(APOSTROPHES, APOSTROPHES.source);

/** Taking spaces out copies the text, so it waits until the word's first syllables are seen. */
export function holding(word: string, bind: Bind): (text: string) => string {
  const [first, second, third] = word;
  const spaced = ignoresSpaces(word);
  const pattern = spaced ? `${first}[ ${second}][ ${second}${third}]` : [...word].map(globLiteral).join('');
  const glob = bind(`*${eitherApostrophe(pattern)}*`);
  const whole = spaced && bind(word);
  return (text) =>
    whole ? `(${text} GLOB ${glob} AND instr(replace(${text}, ' ', ''), ${whole}))` : `${text} GLOB ${glob}`;
}

export const byName = ({ text }: Term, bind: Bind, patterns = typedPatterns) =>
  anyOf(
    patterns(foldName(text), globLiteral).map((pattern) => `nameKey GLOB ${bind(`*${eitherApostrophe(pattern)}*`)}`),
  );

export const byLunarDate = ({ dates }: Term, bind: Bind) =>
  anyOf(dates.map((date) => `lunarBirthDate = ${bind(date)}`));

export const byPhone = ({ phone }: Term, bind: Bind) => (phone ? `phoneKey GLOB ${bind(phone)}` : 'false');

export const bySign = ({ sign }: Term, bind: Bind) =>
  sign ? `(${sign.patterns.map((pattern) => `signKey GLOB ${bind(pattern)}`).join(' AND ')})` : 'false';

/** Whether the term says something true of a row of `clients`. Part of a date is also the lunar one, if given so. */
export function ofClient(term: Term, bind: Bind, patterns = typedPatterns): string {
  const bornIn = (part: string) =>
    `solarBirthDate GLOB ${part} OR (calendarInput = 'lunar' AND lunarBirthDate GLOB ${part})`;
  return anyOf([
    byName(term, bind, patterns),
    ...term.dates.map((date) => `solarBirthDate = ${bind(date)}`),
    byLunarDate(term, bind),
    ...term.born.map((part) => bornIn(bind(part))),
    bySign(term, bind),
    byPhone(term, bind),
    holding(term.text, bind)('memoKey'),
  ]);
}
