import { toStoredText } from '@saju/records';

// Left alone: ASCII other than capitals, Hangul syllables, and lone jamo, which NFKC would swap for joining ones.
const FOLDABLE = /[^\0-@[-\x7f가-힣ㄱ-ㆎ]/gu;

const foldedCharacters = new Map<string, string>();

/** Down, up and down again brings ẞ, ß and ss together, and both Greek sigmas. */
function foldCharacter(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    folded = character.normalize('NFKC').toLowerCase().toUpperCase().toLowerCase();
    foldedCharacters.set(character, folded);
  }
  return folded;
}

/**
 * Stored (NFC) text without letter case, width or ligatures. Each character folds by itself, so that a place in the
 * result can be traced back to the original.
 */
export const foldText = (text: string) => text.replace(FOLDABLE, foldCharacter);

/** What SQLite's `lower` does. */
export const lowerAscii = (text: string) => text.replace(/[A-Z]+/g, (capitals) => capitals.toLowerCase());

/** Names compare without their spaces: 김 민준 is 김민준. */
export const foldName = (name: string) => foldText(toStoredText(name)).replace(/\s+/g, '');

/** The folded words of typed text. */
export const wordsOf = (query: string) => foldText(toStoredText(query)).split(/\s+/).filter(Boolean);

/** 재물운 is also "재물 운". A shorter word would be found across any two: 이사 in "같이 사는". */
export const ignoresSpaces = (word: string) => /^[가-힣]{3,}$/.test(word);

/** A phone's keyboard curls the apostrophe that a computer's leaves straight. */
export const APOSTROPHES = /['‘’]/g;

/** Finds the text itself. */
export const regExpLiteral = (text: string) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

/** Where each folded character starts and ends in the original, or null if every one keeps its place. */
export function placesInOriginal(text: string): { starts: number[]; ends: number[] } | null {
  if ((text.match(FOLDABLE) ?? []).every((character) => foldCharacter(character).length === character.length)) {
    return null;
  }
  const places = { starts: [] as number[], ends: [] as number[] };
  let offset = 0;
  for (const character of text) {
    for (let left = foldText(character).length; left > 0; left--) {
      places.starts.push(offset);
      places.ends.push(offset + character.length);
    }
    offset += character.length;
  }
  return places;
}
