import { type Place, placeById, PLACES } from '@saju/engine';
import { placeNames, placeWords, resolvePlace } from '@saju/intake/typed';
import type { Words } from '../i18n';
import { unfinishedPattern } from '../search/hangul';

export const regionName = (t: Words, place: Place) => (t.language === 'ko' ? place.regionKo : place.regionEn);

/** With its region where another place has the same name, as 광주 and 고성 do. */
export function placeName(t: Words, id: string): string {
  const place = placeById(id);
  if (!place) return id;
  const name = place[t.language];
  const shared = PLACES.some((other) => other !== place && other[t.language] === name);
  return shared ? `${name} (${regionName(t, place)})` : name;
}

/** 0 for a name typed in full, then one that begins so, one whose last syllable could, and one that only holds it. */
function fitOf(name: string, word: string, unfinished: RegExp): number {
  if (name.startsWith(word)) return name === word ? 0 : 1;
  const at = name.search(unfinished);
  return at < 0 ? Infinity : at === 0 ? 2 : 3;
}

/** The places with a name for every word, the best first: by how well it fits, then by how close a name it is. */
function withEvery(words: string[]): Place[] {
  const patterns = words.map((word) => ({ word, unfinished: unfinishedPattern(word) }));
  const ranked = placeNames().map(({ place, names }) => {
    const ranks = patterns.map(({ word, unfinished }) =>
      Math.min(
        ...names.flatMap((group, closeness) => group.map((name) => fitOf(name, word, unfinished) + closeness * 1.5)),
      ),
    );
    return { place, rank: ranks.reduce((sum, rank) => sum + rank) };
  });
  return ranked
    .filter(({ rank }) => rank < Infinity)
    .sort((one, other) => one.rank - other.rank)
    .map(({ place }) => place);
}

/**
 * What the text names outright, and then the places that it may be on its way to, in either language.
 * An address is read as far as it is known: 서울 강남구 역삼동 finds 서울.
 */
export function findPlaces(query: string): readonly Place[] {
  const words = placeWords(query);
  if (words.length === 0) return PLACES;
  const { value, candidates = [] } = resolvePlace(query);
  const found = [...new Set([...(value ? [value] : candidates), ...withEvery(words)])];
  return found.length > 0 || words.length === 1 ? found : findPlaces(words.slice(0, -1).join(' '));
}
