// Opening, keeping and saving the chart form.
import { useEffect, useState } from 'react';
import { changeClient, type OpenedClient } from '@/db/clients/clients';
import type { Database } from '@/db/connection/database';
import { blankEntry, changedFields, entryOf, fieldsOf } from '@/lib/forms/client-form';
import { type ClientForm, createClientForm } from './client-form-state';
import { rememberClient, useKeptFromPurge } from '../clients/clients';
import { saveWithinPlan } from '../account/plan';
import { useDb, useProfile } from '../shell/practice';
import { useWords } from '../preferences';

/** What a form is opened on. Forms with the same `key` are for the same job. */
export interface FormSubject {
  key: string;
  edited?: OpenedClient;
  date?: string;
}

export interface OpenForm {
  /** The client's, made when the form opens so that a double tap saves one. */
  id: string;
  form: ClientForm;
  edited: FormSubject['edited'];
}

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

/** A fresh form, or the one for this job that was dropped with something typed in it. */
export function useOpenForm({ key, edited, date }: FormSubject) {
  const t = useWords();
  const db = useDb();
  const profile = useProfile();
  const fresh = () => {
    const client = edited?.client;
    const form = createClientForm(t, client ? entryOf(t, client) : blankEntry(profile, date), client);
    return { open: { id: client?.id ?? db.newId(), form, edited }, restored: false };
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
      const { dirty, closed } = open.form.store.getState();
      if (dirty && !closed) dropped.set(key, open);
    };
  }, [db, key, open]);
  useKeptFromPurge(edited?.client.id);
  useEffect(() => open.form.reread(t), [open, t]);

  return { open, restored, startOver: () => setOpen(fresh()) };
}

/** For a screen opened from a form: that form, and the birth that was typed in it. */
export function useFormBelow(id: string) {
  const db = useDb();
  const [below] = useState(() => {
    const form = forms(db).showing.get(id)?.form;
    const typed = form?.store.getState().birth.preview;
    return form && typed && { form, typed };
  });
  return below;
}

/** Saves a form that has no problems. False, with nothing saved, if the plan has no room for another client. */
export function useSaveForm({ id, form, edited }: OpenForm) {
  const db = useDb();
  return async () => {
    const entry = form.store.getState();
    if (!edited) return saveWithinPlan(db, { id, ...fieldsOf(entry) });
    const fields = changedFields(form.start, entry);
    if (Object.keys(fields).length > 0) rememberClient((await changeClient(db, id, fields, edited.seen)).client);
    return true;
  };
}
