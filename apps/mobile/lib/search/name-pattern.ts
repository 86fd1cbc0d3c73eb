import { canBeChoseong, combineCharacter } from 'es-hangul';
import { foldName } from './fold';

function patternOf(character: string): string {
  // Syllables are numbered by their initial consonant first, so those that share one form a range.
  if (canBeChoseong(character)) {
    return `[${character}${combineCharacter(character, 'ㅏ')}-${combineCharacter(character, 'ㅣ', 'ㅎ')}]`;
  }
  return '*?['.includes(character) ? `[${character}]` : character;
}

/** A GLOB for folded names that contain the typed one. A consonant stands for its syllables: ㄱㅁㅈ and 김ㅁ find 김민준. */
export const namePattern = (typed: string) => `*${[...foldName(typed)].map(patternOf).join('')}*`;
