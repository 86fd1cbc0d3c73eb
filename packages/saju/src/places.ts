import { PLACE_ROWS, REGIONS } from './tables/places.generated';

export interface Place {
  /** Records store it, so it never changes. */
  id: string;
  ko: string;
  en: string;
  /** The province in South Korea, and the country elsewhere. It tells namesakes such as 광주 and 고성 apart. */
  regionKo: string;
  regionEn: string;
  /** ISO 3166: `KR`, `KP`, `US`. */
  country: string;
  /** Degrees east. */
  longitude: number;
  timeZone: string;
}

export const DEFAULT_PLACE_ID = 'seoul';

/** Seoul and the metropolitan cities, then each province, North Korea and the rest of the world. */
export const PLACES: readonly Place[] = PLACE_ROWS.map(([id, ko, en, region, longitude, timeZone]) => {
  const [country, regionKo, regionEn] = REGIONS[region]!;
  return { id, ko, en, regionKo, regionEn, country, longitude, timeZone };
});

const PLACES_BY_ID = new Map(PLACES.map((place) => [place.id, place]));

export const placeById = (id: string): Place | undefined => PLACES_BY_ID.get(id);
