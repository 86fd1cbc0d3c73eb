// The one way from a client to its chart. The lunar date, true solar time and pillars stored with it are a cache.
import { type Birth, calculateChart, placeById, SajuError, toLunar, trueSolarTime } from '@saju/engine';
import type { Client } from './records';

/** All that a chart depends on. A birth that is not a client yet may leave out the last three. */
export type BirthFields = Pick<
  Client,
  'solarBirthDate' | 'birthTime' | 'namedHour' | 'repeatedHour' | 'placeId' | 'longitude'
> &
  Partial<Pick<Client, 'timeZone' | 'school' | 'termChoice'>>;

/** The engine's input, in the client's school and on the side of a term that was settled on. */
export function birthOf(client: BirthFields): Birth {
  const { solarBirthDate, placeId, termChoice } = client;
  return {
    date: solarBirthDate,
    time: client.birthTime,
    namedHour: client.namedHour,
    repeatedHour: client.repeatedHour,
    place: { longitude: client.longitude, timeZone: placeById(placeId)?.timeZone ?? client.timeZone ?? placeId },
    school: client.school,
    termSide: termChoice?.solarBirthDate === solarBirthDate ? termChoice.side : null,
  };
}

export function lunarFields(solarDate: string): Pick<Client, 'lunarBirthDate' | 'lunarLeap'> {
  const { year, month, day, leap } = toLunar(solarDate);
  return {
    lunarBirthDate: `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`,
    lunarLeap: leap,
  };
}

/** The cache. Throws a `SajuError` for a birth that this release cannot calculate. */
export function chartFieldsOf(birth: BirthFields) {
  const chart = calculateChart(birthOf(birth));
  return {
    ...lunarFields(birth.solarBirthDate),
    timeUnknown: chart.precision === 'unknown',
    correctedBirthAt: trueSolarTime(chart),
    pillars: chart.pillars,
  };
}

/** The client with this release's chart, or null for a birth that this release cannot calculate. */
export function withFreshChart(client: Client): Client | null {
  try {
    return { ...client, ...chartFieldsOf(client) };
  } catch (error) {
    if (error instanceof SajuError) return null;
    throw error;
  }
}
