// The chart form's state. Each field subscribes to its own part, so that a key redraws only what it changes.
import type { Client } from '@saju/records';
import { startTransition, useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { type BirthPreview, dateAlone, readBirth, saidWithDate } from '@/lib/forms/birth-entry';
import { type ClientEntry, personProblems, type ReadEntry } from '@/lib/forms/client-form';
import type { Words } from '@/lib/i18n';

/** In the order of the screen. */
export const TEXT_FIELDS = ['name', 'date', 'time', 'longitude', 'nextTag', 'phone'] as const;
export type TextName = (typeof TEXT_FIELDS)[number];

interface FormState extends ReadEntry {
  t: Words;
  problems: Partial<Record<TextName | 'gender' | 'place', string>>;
  /** Goes up when a field's text is replaced from outside it. */
  revisions: Partial<Record<TextName, number>>;
  /** The fields that have lost the focus at some time. */
  left: Partial<Record<TextName, true>>;
  submitted: boolean;
  dirty: boolean;
  /** Saved or discarded. */
  closed: boolean;
  /** The candidate that the unsaved chart holds for comparison. */
  held?: BirthPreview;
  /** The unsaved chart asks for a save once the form is back in front. */
  saveAsked: boolean;
}

const same = (one: unknown, other: unknown) => JSON.stringify(one) === JSON.stringify(other);

const birthEntryOf = (values: ClientEntry) => ({ ...values, name: 0, gender: 0, tags: 0, nextTag: 0, phone: 0 });

export function createClientForm(t: Words, values: ClientEntry, edited?: Client) {
  function read(words: Words, entry: ClientEntry, earlier?: BirthPreview) {
    const birth = readBirth(words, entry, Date.now());
    // Most keys leave the chart as it was, and it is then not drawn again.
    if (same(birth.preview?.fields, earlier?.fields)) birth.preview = earlier;
    // A stored birth that is left alone is not saved, so it need not be one that this device would accept.
    const leftAlone = edited && same(birthEntryOf(entry), birthEntryOf(values));
    if (leftAlone) Object.assign(birth, { problems: {}, farLongitude: undefined });
    const problems = { ...personProblems(words, entry), ...birth.problems };
    return { t: words, values: entry, birth, problems, dirty: !same(entry, values) };
  }

  const start = read(t, values);
  const store = createStore<FormState>(() => ({
    ...start,
    revisions: {},
    left: {},
    submitted: false,
    closed: false,
    saveAsked: false,
  }));
  const inputs: Partial<Record<TextName, { focus(): void } | null>> = {};

  /** `typedIn` already shows its new text; any other field whose text changes is given it. */
  function set(changes: Partial<ClientEntry>, typedIn?: TextName) {
    store.setState((state) => {
      const entry = { ...state.values, ...changes };
      const replaced = TEXT_FIELDS.filter((name) => name !== typedIn && entry[name] !== state.values[name]);
      const raised = Object.fromEntries(replaced.map((name) => [name, (state.revisions[name] ?? 0) + 1]));
      return { ...read(state.t, entry, state.birth.preview), revisions: { ...state.revisions, ...raised } };
    });
  }

  /** What the practitioner had set in the fields that the date's text now speaks for. */
  let overruled: Partial<ClientEntry> = {};
  function typeDate(date: string) {
    const [own, said] = [{ ...store.getState().values, ...overruled }, saidWithDate(date)];
    set({ ...own, date, ...said }, 'date');
    overruled = Object.fromEntries(Object.entries(own).filter(([name]) => name in said));
  }
  function settleDate() {
    overruled = {};
    set({ date: dateAlone(store.getState().values, Date.now()) });
  }

  return {
    store,
    start,
    edited,
    set,
    settleDate,
    type(name: TextName, text: string) {
      if (name === 'date') typeDate(text);
      else set({ [name]: text, ...(name === 'time' && { timeUnknown: false }) }, name);
    },
    leave(name: TextName) {
      if (name === 'date') settleDate();
      store.setState(({ left }) => ({ left: { ...left, [name]: true } }));
    },
    attach: (name: TextName, input: { focus(): void } | null) => void (inputs[name] = input),
    focus: (name: TextName) => inputs[name]?.focus(),
    /** Reads the entry again, in this language and at this moment. */
    reread: (words: Words) => store.setState((state) => read(words, state.values, state.birth.preview)),
  };
}

export type ClientForm = ReturnType<typeof createClientForm>;

/** A part of the form's state. The component is drawn again only when a value in it changes. */
export const useFormPart = <Part>(form: ClientForm, select: (state: FormState) => Part) =>
  useStore(form.store, useShallow(select));

/** The birth as typed so far. It is drawn after the key itself, so that quick typing skips the charts in between. */
export function useTypedBirth({ store }: ClientForm): BirthPreview | undefined {
  const [preview, setPreview] = useState(store.getState().birth.preview);
  useEffect(() => {
    const follow = () => startTransition(() => setPreview(store.getState().birth.preview));
    follow();
    return store.subscribe(follow);
  }, [store]);
  return preview;
}

/** Half-typed text is no error yet; one shows once the field is left, or the text can only be wrong. */
export function errorOf({ values, birth, problems, left, submitted }: FormState, name: TextName) {
  const settled = name === 'date' ? birth.dateTypedInFull : name !== 'time' && name !== 'longitude';
  return submitted || (values[name] && (settled || left[name])) ? problems[name] : undefined;
}
