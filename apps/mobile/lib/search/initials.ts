// The letters of the index beside the list of clients.
import { foldName } from './fold';

/** The first syllable under each. A doubled consonant follows its single one, so 까치 is under ㄱ. */
const FIRST_SYLLABLES = '가나다라마바사아자차카타파하\uD7A4';

/** For each letter, the folded names from the first up to but not including the second. In the order of the list. */
export const INITIALS: Record<string, [from: string, to: string]> = {
  A: ['a', '{'],
  ...Object.fromEntries(
    [...'ㄱㄴㄷㄹㅁㅂㅅㅇㅈㅊㅋㅌㅍㅎ'].map((letter, index) => [
      letter,
      [FIRST_SYLLABLES.charAt(index), FIRST_SYLLABLES.charAt(index + 1)],
    ]),
  ),
};

export function initialOf(name: string): string | undefined {
  const key = foldName(name);
  return Object.entries(INITIALS).find(([, [from, to]]) => key >= from && key < to)?.[0];
}
