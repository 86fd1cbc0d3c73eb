import { type Birth, placeById, toLunar } from '@saju/engine';
import type { Client } from '@saju/records';
import { twoDigits } from '../parse/typed';

/** The birth as recorded. The lunar date, true solar time and pillars stored beside it are its cache. */
export type BirthFields = Pick<
  Client,
  'solarBirthDate' | 'birthTime' | 'namedHour' | 'repeatedHour' | 'placeId' | 'longitude'
>;

/** The engine's input. For a place that only a newer release knows, the engine then throws `unknownZone`. */
export function birthOf(client: BirthFields): Birth {
  return {
    date: client.solarBirthDate,
    time: client.birthTime,
    namedHour: client.namedHour,
    repeatedHour: client.repeatedHour,
    place: { longitude: client.longitude, timeZone: placeById(client.placeId)?.timeZone ?? client.placeId },
  };
}

export function lunarFields(solarDate: string): Pick<Client, 'lunarBirthDate' | 'lunarLeap'> {
  const { year, month, day, leap } = toLunar(solarDate);
  return { lunarBirthDate: `${year}-${twoDigits(month)}-${twoDigits(day)}`, lunarLeap: leap };
}
