import { DEFAULT_PLACE_ID, placeById } from '@saju/engine';
import { splitTags } from '@saju/intake/typed';
import { type Client, lunarFields, TEXT_LIMITS } from '@saju/records';
import { degrees } from '../chart/ledger';
import { lengthProblem } from '../format';
import type { Words } from '../i18n';
import { type BirthEntry, type BirthReading, momentEntry, readBirth } from './birth-entry';
import { shownEntry } from './birth-switches';

/** One person in the chart form. */
export interface ClientEntry extends BirthEntry {
  /** The client's, made beforehand so that a double tap saves one. */
  id: string;
  name: string;
  /** Never preselected: a wrong one would turn the luck cycles round unnoticed. */
  gender: Client['gender'] | null;
  tags: string[];
  /** Typed in the tag field but not yet added. It is saved too. */
  nextTag: string;
  phone: string;
}

export const tagsOf = (memo: string) => memo.split('\n').filter(Boolean);

export const allTags = ({ tags, nextTag }: Pick<ClientEntry, 'tags' | 'nextTag'>) => [
  ...new Set([...tags, ...splitTags(nextTag)]),
];

export const placeEntry = ({ id, timeZone, longitude }: Pick<Client, 'id' | 'timeZone' | 'longitude'>) => ({
  placeId: id,
  timeZone,
  longitude: degrees(longitude),
});

export function blankEntry(id: string, defaultPlaceId: string, date = ''): ClientEntry {
  return {
    id,
    name: '',
    gender: null,
    calendar: 'solar',
    leap: false,
    date,
    time: '',
    timeUnknown: false,
    repeatedHour: 'first',
    ...placeEntry(placeById(defaultPlaceId) ?? placeById(DEFAULT_PLACE_ID)!),
    school: 'default',
    termChoice: null,
    tags: [],
    nextTag: '',
    phone: '',
  };
}

export function entryOf(t: Words, client: Client): ClientEntry {
  const { id, name, gender, placeId, timeZone, school, termChoice, phone } = client;
  return {
    ...{ id, name, gender, placeId, timeZone, school, termChoice, phone },
    ...momentEntry(t, client, client.calendarInput),
    longitude: degrees(client.longitude),
    tags: tagsOf(client.memo),
    nextTag: '',
  };
}

const nameOf = ({ name }: ClientEntry) => name.trim().replace(/\s+/g, ' ');

/** What is wrong with each field outside the birth. */
function personProblems(t: Words, values: ClientEntry) {
  const name = nameOf(values);
  return {
    name: name ? lengthProblem(t, name, TEXT_LIMITS.clientName) : t.form.nameMissing,
    gender: values.gender ? undefined : t.form.genderMissing,
    nextTag: lengthProblem(t, allTags(values).join('\n'), TEXT_LIMITS.memo),
    phone: lengthProblem(t, values.phone, TEXT_LIMITS.phone),
  };
}

/** The fields that are typed in, in the order of the screen. */
export const TEXT_FIELDS = ['name', 'date', 'time', 'longitude', 'nextTag', 'phone'] as const;
export type TextName = (typeof TEXT_FIELDS)[number];

/** An entry as it is shown, with the reading of its birth. */
export interface ReadEntry {
  values: ClientEntry;
  birth: BirthReading;
  problems: BirthReading['problems'] & Partial<Record<TextName | 'gender', string>>;
}

export interface Setting {
  t: Words;
  now: number;
  defaultSchool: Client['school'];
  /** The entry of the client that is being edited. */
  stored?: ClientEntry;
}

const birthText = (entry: ClientEntry) =>
  JSON.stringify({ ...entry, name: 0, gender: 0, tags: 0, nextTag: 0, phone: 0 });

/** All that the form shows and saves follows from here, so the keys that led to an entry cannot matter. */
export function readEntry(entry: ClientEntry, { t, now, defaultSchool, stored }: Setting): ReadEntry {
  const shown = shownEntry(entry);
  const read = readBirth(t, shown, defaultSchool, now);
  // A date given in both calendars can be in a leap month without saying so.
  const lunarDay = shown.calendar === 'lunar' && read.preview?.fields.solarBirthDate;
  const values = lunarDay ? { ...shown, leap: lunarFields(lunarDay).lunarLeap } : shown;
  // A stored birth that is left alone is not saved, so it need not be one that this device would accept.
  const leftAlone = stored && birthText(entry) === birthText(stored);
  const birth = leftAlone ? { ...read, problems: {}, farLongitude: undefined } : read;
  return { values, birth, problems: { ...personProblems(t, values), ...birth.problems } };
}

export const firstProblem = ({ problems }: ReadEntry) => Object.values(problems).find(Boolean);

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
