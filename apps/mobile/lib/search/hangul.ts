// Hangul as it stands in a field before the word is finished. Patterns here are both GLOBs and regular expressions.
import { canBeChoseong, combineCharacter, disassemble, disassembleCompleteCharacter } from 'es-hangul';
import { regExpLiteral } from './fold';

/** Writes a character so that it stands only for itself. */
type Escape = (character: string) => string;

/** Consonants that a keyboard joins when they are typed in a row: always, or as a double tap. */
const JOINED = /[ㄳㄵㄶㄺ-ㅀㅄ]/g;
const DOUBLED = /[ㄲㄸㅃㅆㅉ]/g;

/** Syllables are numbered by initial, vowel and final. These are the last vowel and final that each can grow into. */
const LAST_VOWEL: Record<string, string> = { ㅗ: 'ㅗㅣ', ㅜ: 'ㅜㅣ', ㅡ: 'ㅡㅣ' };
const LAST_FINAL: Record<string, string> = { '': 'ㅎ', ㄱ: 'ㄱㅅ', ㄴ: 'ㄴㅎ', ㄹ: 'ㄹㅎ', ㅂ: 'ㅂㅅ' };

const withInitial = (consonant: string) =>
  `[${consonant}${combineCharacter(consonant, 'ㅏ')}-${combineCharacter(consonant, 'ㅣ', 'ㅎ')}]`;

/** A lone consonant stands for its syllables: ㄱㅁㅈ and 김ㅁ are 김민준, and ㄳㅈ is 김수진. */
export function typedPatterns(word: string, escape: Escape): string[] {
  const parted = word.replace(JOINED, (joined) => disassemble(joined));
  const undoubled = parted.replace(DOUBLED, (doubled) => String.fromCharCode(doubled.charCodeAt(0) - 1).repeat(2));
  return [...new Set([parted, undoubled])].map((reading) =>
    [...reading].map((character) => (canBeChoseong(character) ? withInitial(character) : escape(character))).join(''),
  );
}

/** What the next keys can make of a syllable: 사 may become 산, and 숮 may be 수 and the start of 진. */
function endings(syllable: string): string[] {
  const parts = disassembleCompleteCharacter(syllable);
  if (!parts) return [];
  const { choseong, jungseong, jongseong } = parts;
  const vowel = jongseong ? jungseong : (LAST_VOWEL[jungseong] ?? jungseong);
  const grown = `[${syllable}-${combineCharacter(choseong, vowel, LAST_FINAL[jongseong] ?? jongseong)}]`;
  if (!jongseong) return [grown];
  return [grown, combineCharacter(choseong, jungseong, jongseong.slice(0, -1)) + withInitial(jongseong.slice(-1))];
}

/** As `typedPatterns`, with the last syllable still being typed: 김숮 and 김수지 are 김수진, and 서우 is 서울. */
export function unfinishedPatterns(word: string, escape: Escape): string[] {
  const last = endings(word.slice(-1));
  if (last.length === 0) return typedPatterns(word, escape);
  return typedPatterns(word.slice(0, -1), escape).flatMap((start) => last.map((ending) => start + ending));
}

/** Finds a word that may be half typed. Text starts with it if `text.search(pattern)` is 0. */
export const unfinishedPattern = (word: string) => new RegExp(unfinishedPatterns(word, regExpLiteral).join('|'));
