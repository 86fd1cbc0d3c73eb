import { DEFAULT_PLACE_ID, type Place, placeById } from '@saju/engine';
import { splitTags } from '@saju/intake/typed';
import { type Client, type Practitioner, TEXT_LIMITS } from '@saju/records';
import { degrees } from '../chart/ledger';
import { lengthProblem } from '../format';
import type { Words } from '../i18n';
import { type BirthEntry, type BirthReading, momentEntry } from './birth-entry';

export interface ClientFormValues {
  name: string;
  /** Never preselected: a wrong one would turn the luck cycles round unnoticed. */
  gender: Client['gender'] | null;
  tags: string[];
  /** Typed in the tag field but not yet added. It is saved too. */
  nextTag: string;
  phone: string;
}

/** All that the chart form holds. */
export type ClientEntry = ClientFormValues & BirthEntry;

export const tagsOf = (memo: string) => memo.split('\n').filter(Boolean);

export const allTags = ({ tags, nextTag }: ClientFormValues) => [...new Set([...tags, ...splitTags(nextTag)])];

export const placeEntry = ({ id, timeZone, longitude }: Place) => ({
  placeId: id,
  timeZone,
  longitude: degrees(longitude),
});

export function blankEntry({ defaultPlaceId, defaultSchool }: Practitioner, date = ''): ClientEntry {
  return {
    name: '',
    gender: null,
    calendar: 'solar',
    leap: false,
    date,
    time: '',
    timeUnknown: false,
    repeatedHour: 'first',
    ...placeEntry(placeById(defaultPlaceId) ?? placeById(DEFAULT_PLACE_ID)!),
    school: defaultSchool,
    termChoice: null,
    tags: [],
    nextTag: '',
    phone: '',
  };
}

export function entryOf(t: Words, client: Client): ClientEntry {
  const { name, gender, placeId, timeZone, school, termChoice, phone } = client;
  return {
    ...{ name, gender, placeId, timeZone, school, termChoice, phone },
    ...momentEntry(t, client, client.calendarInput),
    longitude: degrees(client.longitude),
    tags: tagsOf(client.memo),
    nextTag: '',
  };
}

const nameOf = ({ name }: ClientFormValues) => name.trim().replace(/\s+/g, ' ');

/** What is wrong with each field outside the birth. */
export function personProblems(t: Words, values: ClientFormValues) {
  const name = nameOf(values);
  return {
    name: name ? lengthProblem(t, name, TEXT_LIMITS.clientName) : t.form.nameMissing,
    gender: values.gender ? undefined : t.form.genderMissing,
    nextTag: lengthProblem(t, allTags(values).join('\n'), TEXT_LIMITS.memo),
    phone: lengthProblem(t, values.phone, TEXT_LIMITS.phone),
  };
}

/** An entry with the reading of its birth. */
export interface ReadEntry {
  values: ClientEntry;
  birth: BirthReading;
}

/** The client's fields in the parts that are saved separately. A birth is one part, so that two can never be mixed. */
function partsOf({ values, birth }: ReadEntry) {
  const { school, termChoice, ...when } = birth.preview?.fields ?? {};
  return [
    { name: nameOf(values) },
    { gender: values.gender },
    { memo: allTags(values).join('\n') },
    { phone: values.phone },
    { school },
    { termChoice },
    { ...when, calendarInput: values.calendar },
  ];
}

export type ClientFields = Pick<Client, 'name' | 'gender' | 'memo' | 'phone' | 'calendarInput'> &
  NonNullable<BirthReading['preview']>['fields'];

/** Of an entry without problems. */
export const fieldsOf = (entry: ReadEntry): ClientFields => Object.assign({}, ...partsOf(entry));

/** The parts that differ from those the form opened with. Another device may have changed the rest meanwhile. */
export function changedFields(start: ReadEntry, entry: ReadEntry): Partial<ClientFields> {
  const before = partsOf(start).map((part) => JSON.stringify(part));
  return Object.assign({}, ...partsOf(entry).filter((part, index) => JSON.stringify(part) !== before[index]));
}
