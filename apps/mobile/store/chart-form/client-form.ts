// The chart form as its screens see it. Everything here is worked out from its values.
import type { MessagePerson } from '@saju/intake/typed';
import { useEffect, useState } from 'react';
import { type FieldErrors, type ResolverResult, useForm, useFormState, useWatch } from 'react-hook-form';
import { findSameClients } from '@/db/clients/client-list';
import type { Database } from '@/db/connection/database';
import { localDate } from '@/lib/format';
import {
  blankEntry,
  type ReadEntry,
  readEntry,
  type Setting,
  TEXT_FIELDS,
  type TextName,
} from '@/lib/forms/client-form';
import { messageDoubts } from '@/lib/forms/client-form-message';
import { useRead } from '../data/queries';
import { useWords } from '../preferences';
import { useNow } from '../shell/clock';
import { useDb, useProfile } from '../shell/practice';
import type { FormValues } from './form-control';
import { isDirty, type OpenForm } from './open-form';

export interface Person extends ReadEntry {
  /** What a pasted message says of them, and why it left a field empty. */
  said?: MessagePerson;
  doubts?: ReturnType<typeof messageDoubts>;
  /** A client who is here already under this name and birth date. */
  sameId?: string;
}

function readPeople({ people, message }: FormValues, setting: Setting, sameIds?: (string | undefined)[]): Person[] {
  return people.map((entry, index) => {
    const person = { ...readEntry(entry, setting), said: message?.said[index], sameId: sameIds?.[index] };
    if (!person.said) return person;
    // A message never changes a client who is here, so it need not say all of them.
    if (person.sameId) return { ...person, problems: {} };
    const doubts = messageDoubts(setting.t, person.said, person.values);
    return { ...person, doubts, problems: { ...person.problems, ...doubts } };
  });
}

function errorsOf({ problems }: Person) {
  const found = Object.entries(problems).filter(([, message]) => message);
  if (found.length === 0) return undefined;
  return Object.fromEntries(found.map(([name, message]) => [name, { type: 'validate', message }]));
}

/** The database is asked only of those who have both a name and a date. */
function useSameIds(people: ReadEntry[]) {
  const asked = people.map(({ values: { id, name }, birth: { preview }, problems }) =>
    preview && !problems.name ? { id, name, solarBirthDate: preview.fields.solarBirthDate } : null,
  );
  const read = (db: Database) =>
    Promise.all(asked.map(async (person) => (person ? (await findSameClients(db, person))[0]?.id : undefined)));
  return useRead([['client'], 'same clients', asked], asked.some(Boolean) && read).data;
}

export function useReadForm(open: OpenForm) {
  const t = useWords();
  const { defaultSchool } = useProfile();
  const setting: Setting = { t, defaultSchool, now: useNow(), stored: open.edited && open.start };
  const values = useWatch({ control: open.formControl.control }) as FormValues;
  const people = readPeople(values, setting);
  return { ...open, setting, values, people, person: people[values.at]! };
}

export function useClientForm(open: OpenForm) {
  const db = useDb();
  const { defaultPlaceId } = useProfile();
  const form = useReadForm(open);
  const { setting, values } = form;
  const { t } = setting;
  const { at } = values;
  const sameIds = useSameIds(form.people);
  const people = sameIds?.some(Boolean) ? readPeople(values, setting, sameIds) : form.people;

  const { control, handleSubmit, setFocus, setValue } = useForm<FormValues, unknown, ReadEntry[]>({
    formControl: open.formControl,
    shouldFocusError: false,
    reValidateMode: 'onSubmit',
    resolver(entered): ResolverResult<FormValues, ReadEntry[]> {
      const all = readPeople(entered, { ...setting, now: Date.now() }, sameIds);
      const isTicked = (person: Person) => !entered.leftOut.includes(person.values.id);
      const errors = all.map((person) => (isTicked(person) ? errorsOf(person) : undefined));
      if (errors.some(Boolean)) return { values: {}, errors: { people: errors } };
      return { values: all.filter(isTicked), errors: {} };
    },
  });

  // Another person's fields can take the focus only once they are on the screen.
  const [faulty, setFaulty] = useState<{ at: number; name: TextName }>();
  useEffect(() => {
    if (faulty) setFocus(`people.${faulty.at}.${faulty.name}`);
  }, [faulty, setFocus]);

  function showFault({ people: errors = [] }: FieldErrors<FormValues>) {
    const first = errors.findIndex?.(Boolean) ?? 0;
    const fault = errors[first] ?? {};
    setValue('at', first);
    // A choice takes no focus, so the text field beside it does.
    const beside = 'gender' in fault ? 'name' : 'calendar' in fault ? 'date' : 'longitude';
    setFaulty({ at: first, name: TEXT_FIELDS.find((name) => name in fault) ?? beside });
  }

  return {
    ...form,
    people,
    person: people[at]!,
    dirty: isDirty(open, values.people),
    submitted: useFormState({ control }).isSubmitted,
    paste: (text: string) => open.paste(t, text, localDate(Date.now()), () => blankEntry(db.newId(), defaultPlaceId)),
    focus: (name: TextName) => setFocus(`people.${at}.${name}`),
    submit: (save: (people: ReadEntry[]) => void) => handleSubmit(save, showFault)(),
  };
}

export type ClientForm = ReturnType<typeof useClientForm>;
