// Where a text names a person, in full or by the given name.
import { regExpLiteral } from '../search/fold';

const LETTER = 'A-Za-z0-9가-힣';
const LONG_SURNAMES = /^(?:남궁|황보|제갈|선우|독고|사공|서문|동방)(?=..)/;

const word = (text: string) => `(?<![${LETTER}])${regExpLiteral(text)}`;

function koreanPatterns(full: string): string[] {
  const surname = LONG_SURNAMES.exec(full)?.[0] ?? full.charAt(0);
  const given = full.slice(surname.length);
  // One syllable is a name only before a title. Two may stand alone, as a given name that was entered by itself.
  if (given.length === 1) return [word(full), `${word(given)}(?= ?[님씨])`];
  return [full, word(`${surname} ${given}`), word(given)];
}

/** What a practitioner adds to tell namesakes apart, as in "김영희 (분당)" or "김영희B", is not needed for a match. */
export function namePattern(name: string): RegExp {
  const plain = name.replace(/[(（[].*/, '').trim() || name;
  const korean = /^[가-힣] ?[가-힣]+/.exec(plain)?.[0].replace(' ', '');
  const parts = [plain, ...plain.split(/[\s,]+/).filter((part) => part.length > 1)];
  const patterns = korean ? koreanPatterns(korean) : parts.map((part) => `${word(part)}(?![A-Za-z])`);
  return new RegExp([...(name === plain && name === (korean ?? name) ? [] : [word(name)]), ...patterns].join('|'), 'g');
}

export const namesIn = (text: string, names: string[]) =>
  [...new Set(names)].filter((name) => namePattern(name).test(text.normalize('NFC')));
