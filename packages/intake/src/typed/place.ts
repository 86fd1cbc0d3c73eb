import { type Place, PLACES } from '@saju/engine';
import { AREAS, OTHER_NAMES, REGION_NAMES, SOUTH_KOREA } from './place-names';

export type PlaceProblem = 'empty' | 'unknownPlace' | 'whichPlace';

export type PlaceReading =
  | { value: Place; problem?: undefined; candidates?: undefined }
  | { value?: undefined; problem: PlaceProblem; candidates: Place[] };

/** A place's own names, its other names, and the names of the areas that it lies in: the closest first. */
export interface PlaceNames {
  place: Place;
  names: [own: string[], other: string[], areas: string[]];
}

const AREA = 2;
const LONGEST_ADDRESS = 100;
/** "United States of America", "Sejong Special Self-Governing City". */
const MOST_WORDS_IN_A_NAME = 4;

/** The words of a name or an address, without case, width, accents or punctuation. Lone jamo (ㅂㅅ) stay as typed. */
export const placeWords = (text: string) =>
  text
    .slice(0, LONGEST_ADDRESS)
    .replace(/[^ㄱ-ㆎ]+/g, (run) => run.normalize('NFKD'))
    .replace(/[\u0300-\u036f\u200b-\u200f.'’-]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .split(/[\s,/()·]/)
    .filter(Boolean);

const keyOf = (name: string) => placeWords(name).join('');
const listed = (names = '') => names.split(' ').filter(Boolean).map(keyOf);

/** Before 2000 Busan was Pusan, and Gyeongju was Kyongju or Kyungju. */
function olderSpellings(name: string): string[] {
  const voiceless = name.replace(/^[gdbj]/, (letter) => ({ g: 'k', d: 't', b: 'p' })[letter] ?? 'ch');
  return [voiceless, ...['o', 'u'].map((vowel) => voiceless.replace(/eo/g, vowel).replace(/eu/g, 'u'))];
}

function namesOf(place: Place): PlaceNames['names'] {
  const korean = place.country === 'KR';
  const regionNames = [keyOf(place.regionKo), keyOf(place.regionEn), ...listed(REGION_NAMES[place.regionKo])];
  const metropolis = korean && place.regionKo.endsWith('시') && place.regionKo.startsWith(place.ko);
  const areas = AREAS.filter(([, ids]) => ids.split(' ').includes(place.id)).flatMap(([names]) => listed(names));
  return [
    // 옌지(연길) is two names.
    [...place.ko.split('(').map(keyOf), keyOf(place.en), ...(metropolis ? regionNames : [])],
    [...listed(OTHER_NAMES[place.id]), ...(korean ? olderSpellings(keyOf(place.en)) : [])],
    [...regionNames, ...areas, ...(korean ? listed(SOUTH_KOREA) : [])],
  ];
}

let allNames: PlaceNames[] | undefined;

export function placeNames(): PlaceNames[] {
  allNames ??= PLACES.map((place) => ({ place, names: namesOf(place) }));
  return allNames;
}

/** How closely a name names each of its places: an index into `PlaceNames.names`. */
type Closeness = Map<Place, number>;

function endingsOf(place: Place, closeness: number): string[] {
  if (closeness === AREA) return ['', '도', '성', '주', '현', '시', '군', 'do', 'province', 'state'];
  return place.country === 'KR'
    ? ['', '시', '군', '구', '신도시', '국제도시', '혁신도시', 'si', 'gun', 'gu', 'city', 'newtown']
    : ['', '시', 'city'];
}

let byName: Map<string, Closeness> | undefined;

function indexNames(): Map<string, Closeness> {
  const index = new Map<string, Closeness>();
  for (const { place, names } of placeNames()) {
    names.forEach((group, closeness) => {
      for (const key of group.flatMap((name) => endingsOf(place, closeness).map((ending) => name + ending))) {
        const places = index.get(key) ?? new Map<Place, number>();
        if (!places.has(place)) index.set(key, places.set(place, closeness));
      }
    });
  }
  return index;
}

function named(name: string): Closeness | undefined {
  byName ??= indexNames();
  return byName.get(name);
}

/** 경기도수원시 is two names run together. Nothing may be left over: 사천왕사 is not 사천. */
function runTogether(word: string): Closeness[] | undefined {
  const whole = named(word);
  if (whole) return [whole];
  for (let length = word.length - 2; length >= 2; length--) {
    const first = named(word.slice(0, length));
    const rest = first && runTogether(word.slice(length));
    if (first && rest) return [first, ...rest];
  }
  return undefined;
}

/** The names that the words begin with, and the words from the first unknown one on. */
function leadingNames(words: string[]): { found: Closeness[]; rest: string[] } {
  for (let count = Math.min(words.length, MOST_WORDS_IN_A_NAME); count > 0; count--) {
    const name = words.slice(0, count).join('');
    const whole = named(name);
    const found = whole ? [whole] : count === 1 && /^[가-힣]{4,20}$/.test(name) && runTogether(name);
    if (!found) continue;
    const next = leadingNames(words.slice(count));
    return { found: [...found, ...next.found], rest: next.rest };
  }
  return { found: [], rest: words };
}

/**
 * The one place that a name or an address means. A name that several share (광주), or an area alone (캘리포니아), gives
 * its `candidates`. Names that disagree (Paris, Texas) give none.
 */
export function resolvePlace(text: string): PlaceReading {
  const words = placeWords(text);
  if (words.length === 0) return { problem: 'empty', candidates: [] };
  const { found, rest } = leadingNames(words);
  const fitting = [...(found[0]?.keys() ?? [])].filter((place) => found.every((name) => name.has(place)));
  const closeness = (place: Place) => Math.min(...found.map((name) => name.get(place) ?? AREA));
  const closest = Math.min(...fitting.map(closeness));
  const candidates = fitting.filter((place) => closeness(place) === closest);
  const [place] = candidates;
  if (!place) return { problem: 'unknownPlace', candidates };

  // A Korean address goes on to the street. Abroad, an unknown word may be the country: Santiago, Cuba.
  const restIsStreet = rest.every((word) => place.country === 'KR' && /^[가-힣\d]+$/.test(word) && !named(word));
  return candidates.length === 1 && closest !== AREA && restIsStreet
    ? { value: place }
    : { problem: 'whichPlace', candidates };
}
