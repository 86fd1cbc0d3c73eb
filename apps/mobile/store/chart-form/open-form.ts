// Opening the chart form, and keeping one that was taken away.
import { maskResidentNumbers } from '@saju/intake/typed';
import { useEffect, useState } from 'react';
import { createStore } from 'zustand';
import type { OpenedClient } from '@/db/clients/clients';
import type { Database } from '@/db/connection/database';
import type { BirthPreview } from '@/lib/forms/birth-entry';
import { blankEntry, type ClientEntry, entryOf } from '@/lib/forms/client-form';
import { useKeptFromPurge } from '../clients/clients';
import { useWords } from '../preferences';
import { useDb, useProfile } from '../shell/practice';
import { createChartForm } from './form-control';

/** What a form is opened on. Forms with the same `key` are for the same job. */
export interface FormSubject {
  key: string;
  edited?: OpenedClient;
  date?: string;
  name?: string;
}

/** What the form's screens tell each other. None of it is saved. */
interface Passing {
  /** The candidate that the unsaved chart holds for comparison. */
  held?: BirthPreview;
  /** The unsaved chart asks for a save once the form is back in front. */
  saveAsked?: boolean;
  /** Saved or discarded. */
  closed?: boolean;
}

function openForm(start: ClientEntry, edited?: OpenedClient) {
  return { ...createChartForm(start), id: start.id, edited, store: createStore<Passing>(() => ({})) };
}

export type OpenForm = ReturnType<typeof openForm>;

export const isDirty = ({ start }: OpenForm, people: ClientEntry[]) =>
  JSON.stringify(people) !== JSON.stringify([start]);

interface Forms {
  /** By id. */
  showing: Map<string, OpenForm>;
  /** By key: those taken away without a question, as the browser's Back does. */
  dropped: Map<string, OpenForm>;
}

const formsByAccount = new WeakMap<Database, Forms>();

function forms(db: Database): Forms {
  const known = formsByAccount.get(db) ?? { showing: new Map(), dropped: new Map() };
  formsByAccount.set(db, known);
  return known;
}

const masked = (entry: ClientEntry) => ({
  ...entry,
  name: maskResidentNumbers(entry.name),
  date: maskResidentNumbers(entry.date),
});

/** A fresh form, or the one for this job that was dropped with something typed in it. */
export function useOpenForm({ key, edited, date, name = '' }: FormSubject) {
  const t = useWords();
  const db = useDb();
  const { defaultPlaceId } = useProfile();
  const fresh = () => {
    const start = edited ? entryOf(t, edited.client) : { ...blankEntry(db.newId(), defaultPlaceId, date), name };
    return { open: openForm(start, edited), restored: false };
  };
  const [{ open, restored }, setOpen] = useState(() => {
    const dropped = forms(db).dropped.get(key);
    return dropped ? { open: dropped, restored: true } : fresh();
  });

  useEffect(() => {
    const { showing, dropped } = forms(db);
    dropped.delete(key);
    showing.set(open.id, open);
    return () => {
      showing.delete(open.id);
      const { people } = open.formControl.getValues();
      if (open.store.getState().closed || !isDirty(open, people)) return;
      open.formControl.setValues({ people: people.map(masked) });
      dropped.set(key, open);
    };
  }, [db, key, open]);
  useKeptFromPurge(edited?.client.id);

  return { open, restored, startOver: () => setOpen(fresh()) };
}

/** For a screen opened from a form: that form. */
export function useFormBelow(id: string) {
  const db = useDb();
  return useState(() => forms(db).showing.get(id))[0];
}
