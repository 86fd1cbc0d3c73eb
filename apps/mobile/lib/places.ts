import { type Place, placeById, PLACES } from '@saju/engine';
import { getChoseong } from 'es-hangul';
import type { Words } from './i18n';
import { tidy } from './parse/typed';

export const regionName = (t: Words, place: Place) => (t.language === 'ko' ? place.regionKo : place.regionEn);

/** With its region where another place has the same name, as 광주 and 고성 do. */
export function placeName(t: Words, id: string): string {
  const place = placeById(id);
  if (!place) return id;
  const name = place[t.language];
  const shared = PLACES.some((other) => other !== place && other[t.language] === name);
  return shared ? `${name} (${regionName(t, place)})` : name;
}

const searchKey = (text: string) =>
  tidy(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f.'’-]/g, '')
    .normalize('NFC');

const SUFFIX = /(특별자치시|특별자치도|특별시|광역시|시|군|도)$| ?(si|gun|city)$/;

/** Places whose name, initial consonants or region hold every word typed, in either language. Names that start so come first. */
export function findPlaces(query: string): readonly Place[] {
  const words = searchKey(query).split(' ').filter(Boolean);
  const [first] = words;
  if (!first) return PLACES;
  const names = (place: Place) =>
    [place.ko, place.en, getChoseong(place.ko)].map((name) => searchKey(name).replace(/ /g, ''));
  const found = PLACES.filter((place) => {
    const own = names(place);
    const regions = [place.regionKo, place.regionEn].map(searchKey);
    const text = [...own, ...regions].join(' ');
    return words.every((word) => text.includes(word) || [...own, ...regions].includes(word.replace(SUFFIX, '')));
  });
  const leads = (place: Place) => names(place).some((name) => name.startsWith(first) || first.startsWith(name));
  return [...found.filter(leads), ...found.filter((place) => !leads(place))];
}
