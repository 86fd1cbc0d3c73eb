// The account's settings, as the one row of their worksheet.
import { placeById, type School } from '@saju/engine';
import { type Practitioner, practitionerSchema } from '@saju/records';
import { readPlace } from '../people/read-birth';
import type { Field, Fields } from '../people/types';
import { fail } from '../tables/read-rows';
import type { Cells, Language } from './columns';

/** No file may say who the account is, or what it has paid for. */
export type Settings = Omit<Practitioner, 'id' | 'email' | 'plan' | 'planExpiresAt'>;

type Schema<Value> = { safeParse(value: unknown): { data?: Value } };

export function checked<Value>(field: Field, schema: Schema<Value>, value: unknown): Value {
  const { data } = schema.safeParse(value);
  return data === undefined ? fail(field, 'unreadable') : data;
}

const { shape } = practitionerSchema;

export const schoolText = (school: School | null) =>
  school ? `${school.correction} ${school.ratHour} ${school.startingAge}` : '';

export function schoolIn(text = ''): School | null {
  const [correction, ratHour, startingAge] = text.split(' ');
  return checked('school', shape.defaultSchool, text ? { correction, ratHour, startingAge } : null);
}

export const placeText = (placeId: string, language: Language) => placeById(placeId)?.[language] ?? placeId;

/** Whether the birthplace's name is still the one that was exported beside its id. */
export function isPlaceUnchanged({ place = '', placeId = '' }: Fields): boolean {
  return !!placeId && [placeId, placeText(placeId, 'ko'), placeText(placeId, 'en')].includes(place);
}

export const settingsCells = (settings: Settings, language: Language): Cells<'settings'> => ({
  displayName: settings.displayName,
  contactLine: settings.contactLine,
  place: placeText(settings.defaultPlaceId, language),
  placeId: settings.defaultPlaceId,
  school: schoolText(settings.defaultSchool),
  sortPref: settings.sortPref,
});

export const settingsIn = (fields: Fields): Settings => ({
  displayName: checked('displayName', shape.displayName, fields.displayName ?? ''),
  contactLine: checked('contactLine', shape.contactLine, fields.contactLine ?? ''),
  defaultPlaceId: checked(
    'place',
    shape.defaultPlaceId,
    (isPlaceUnchanged(fields) ? fields : readPlace(fields.place))?.placeId,
  ),
  defaultSchool: schoolIn(fields.school),
  sortPref: checked('sortPref', shape.sortPref, fields.sortPref),
});
