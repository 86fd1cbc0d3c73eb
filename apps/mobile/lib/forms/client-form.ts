import { DEFAULT_PLACE_ID, placeById } from '@saju/engine';
import { type Client, TEXT_LIMITS } from '@saju/records';
import { z } from 'zod';
import { lengthProblem } from '../format';
import type { Words } from '../i18n';
import { namedHourText } from '@saju/intake/typed';
import { type BirthEntry, readBirth } from './birth-entry';
import { degrees } from '../chart/ledger';

export interface ClientFormValues extends BirthEntry {
  name: string;
  /** Never preselected: a wrong one would turn the luck cycles round unnoticed. */
  gender: Client['gender'] | null;
  tags: string[];
  /** Typed in the tag field but not yet added. It is saved too. */
  nextTag: string;
  phone: string;
}

export const tagsOf = (memo: string) => memo.split('\n').filter(Boolean);

export const withTags = (tags: string[], typed: string) => [
  ...new Set([...tags, ...typed.split(/[,，、#\n]/).map((tag) => tag.trim().normalize('NFC'))].filter(Boolean)),
];

export function blankForm(placeId: string, date = ''): ClientFormValues {
  const place = placeById(placeId) ?? placeById(DEFAULT_PLACE_ID);
  return {
    name: '',
    gender: null,
    calendar: 'solar',
    leap: false,
    date,
    time: '',
    timeUnknown: false,
    repeatedHour: 'first',
    placeId: place?.id ?? DEFAULT_PLACE_ID,
    longitude: place ? degrees(place.longitude) : '',
    tags: [],
    nextTag: '',
    phone: '',
  };
}

export function formOf(t: Words, client: Client): ClientFormValues {
  const lunar = client.calendarInput === 'lunar';
  return {
    name: client.name,
    gender: client.gender,
    calendar: client.calendarInput,
    leap: lunar && client.lunarLeap,
    date: lunar ? client.lunarBirthDate : client.solarBirthDate,
    time: client.birthTime ?? (client.namedHour === null ? '' : namedHourText(client.namedHour, t.language === 'ko')),
    timeUnknown: client.timeUnknown,
    repeatedHour: client.repeatedHour ?? 'first',
    placeId: client.placeId,
    longitude: degrees(client.longitude),
    tags: tagsOf(client.memo),
    nextTag: '',
    phone: client.phone,
  };
}

/** The form's rules: each field's problem, the preview, and the client's fields once nothing is wrong. */
export function readClientForm(t: Words, values: ClientFormValues, now: number) {
  const { gender, phone, calendar: calendarInput } = values;
  const name = values.name.trim().replace(/\s+/g, ' ');
  const memo = withTags(values.tags, values.nextTag).join('\n');
  const birth = readBirth(t, values, now);
  const problems = {
    name: name ? lengthProblem(t, name, TEXT_LIMITS.clientName) : t.form.nameMissing,
    gender: gender ? undefined : t.form.genderMissing,
    ...birth.problems,
    nextTag: lengthProblem(t, memo, TEXT_LIMITS.memo),
    phone: lengthProblem(t, phone, TEXT_LIMITS.phone),
  };
  const valid = gender && birth.preview && !Object.values(problems).some(Boolean);
  return {
    ...birth,
    problems,
    client: valid ? { ...birth.preview.fields, name, gender, calendarInput, memo, phone } : undefined,
  };
}

export const clientFormSchema = (t: Words) =>
  z.custom<ClientFormValues>().transform((values, context) => {
    const { problems, client } = readClientForm(t, values, Date.now());
    for (const [field, message] of Object.entries(problems)) {
      if (message) context.addIssue({ code: 'custom', path: [field], message });
    }
    return client ?? z.NEVER;
  });
