import { type Place, placeById, PLACES } from '@saju/engine';
import { getChoseong } from 'es-hangul';
import type { Words } from '../i18n';
import { tidy } from '@saju/intake/typed';

export const regionName = (t: Words, place: Place) => (t.language === 'ko' ? place.regionKo : place.regionEn);

/** With its region where another place has the same name, as 광주 and 고성 do. */
export function placeName(t: Words, id: string): string {
  const place = placeById(id);
  if (!place) return id;
  const name = place[t.language];
  const shared = PLACES.some((other) => other !== place && other[t.language] === name);
  return shared ? `${name} (${regionName(t, place)})` : name;
}

/** What people also call a place or a region, by its Korean name: short forms, older names and well-known districts. */
const ALSO_CALLED: Record<string, string> = {
  강원특별자치도: '강원도',
  충청북도: '충북',
  충청남도: '충남',
  전북특별자치도: '전라북도',
  전라남도: '전남',
  경상북도: '경북',
  경상남도: '경남',
  제주특별자치도: '제주도',
  성남: '분당 판교',
  고양: '일산',
  익산: '이리',
  통영: '충무',
  사천: '삼천포',
  아산: '온양',
  보령: '대천',
  문경: '점촌',
  평택: '송탄',
  정읍: '정주',
  로스앤젤레스: 'la 엘에이',
  뉴욕: 'nyc',
  호놀룰루: '하와이 hawaii',
  도쿄: '동경',
  베이징: '북경',
  상하이: '상해',
  호찌민: '호치민 사이공 saigon',
};

const keyOf = (text: string) =>
  tidy(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f.'’-]/g, '')
    .normalize('NFC');
const keysOf = (korean: string, ...others: string[]) =>
  [korean, ...others, ...(ALSO_CALLED[korean]?.split(' ') ?? [])].map((name) => keyOf(name).replace(/ /g, ''));

let searchable: { place: Place; names: string[]; regions: string[] }[] | undefined;

function withEvery(words: string[]): Place[] {
  searchable ??= PLACES.map((place) => ({
    place,
    names: keysOf(place.ko, place.en, getChoseong(place.ko)),
    regions: keysOf(place.regionKo, place.regionEn),
  }));
  const bare = (word: string) => word.replace(/(특별자치시|특별시|광역시|시|군|si|gun)$/, '');
  const rank = (names: string[]) =>
    names.some((name) => words.some((word) => name === word || name === bare(word)))
      ? 0
      : names.some((name) => name.startsWith(words.join('')))
        ? 1
        : 2;
  const found = searchable.filter(({ names, regions }) =>
    words.every((word) => names.includes(bare(word)) || [...names, ...regions].some((name) => name.includes(word))),
  );
  return [0, 1, 2].flatMap((wanted) => found.filter(({ names }) => rank(names) === wanted).map(({ place }) => place));
}

/**
 * Places whose name, initial consonants or region hold every word typed, in either language, the closest names first.
 * An address is read as far as it is known: 서울 강남구 finds 서울.
 */
export function findPlaces(query: string): readonly Place[] {
  const words = keyOf(query.slice(0, 100)).split(/[ ,]/).filter(Boolean);
  for (let count = words.length; count > 0; count--) {
    const found = withEvery(words.slice(0, count));
    if (found.length > 0) return found;
  }
  return words.length > 0 ? [] : PLACES;
}
