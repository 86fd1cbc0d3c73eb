import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { type DefaultValues, type FieldValues, type Resolver, useForm, type UseFormReturn } from 'react-hook-form';
import { AppState } from 'react-native';
import type { z } from 'zod';
import type { Database } from '@/db/connection/database';
import { discardDraft, type Draft, putDraft } from '@/db/sessions/drafts';
import { type Cut, keepEarlierText } from '@/db/sessions/earlier-texts';
import type { Basis } from '@/db/writing/saves';
import { NOTE_LIMITS } from '@/lib/forms/session-form';
import { watchCuts } from '@/lib/forms/sharp-cuts';
import { leaveLastWords } from '@/lib/platform/last-words';
import { useKeptFromPurge } from '../clients/clients';
import { useDb } from '../shell/practice';

/** The longest that a keystroke waits to reach the draft. */
const DRAFT_DELAY_MS = 400;

/** The record that a form was opened on. It is read once, so a pull never changes text under the caret. */
interface Subject<Values> {
  id: string;
  clientId: string;
  stored: Values;
  draft: Draft | null;
  basis: Basis;
  /** For a record that is not stored yet: the fields that its first save needs. */
  startsWith?: (keyof Values & string)[];
  /** Whether a change of this field is, by itself, no reason to keep anything. */
  isIncidental?(name: string, now: { values: Values; asked: boolean; isStored: boolean }): boolean;
  /** Fields that are one value: when either has changed, both are kept. */
  joined?: (keyof Values & string)[];
  write(changes: Partial<Values>, basis: Basis): Promise<{ basis: Basis }>;
}

/** `draft`: it could not be saved, but the text is safe. `lost`: the text is only on the screen. */
type Outcome = 'unchanged' | 'saved' | 'draft' | 'lost';

interface Status {
  /** `leftover`: it began at an earlier opening. */
  draft?: 'leftover' | 'kept';
  failure?: unknown;
}

const changedFrom = (before: FieldValues, values: FieldValues) =>
  Object.keys(values).filter((name) => values[name] !== before[name]);

/** Keeps a draft of a form's changed fields, and saves those alone. */
function createKeeper<Values extends FieldValues>(
  db: Database,
  subject: Subject<Values>,
  form: UseFormReturn<Values>,
  report: (status: Status) => void,
) {
  const { id, clientId, joined = [] } = subject;
  let { stored, basis, startsWith } = subject;
  let leftover = subject.draft && { ...stored, ...subject.draft.fields };
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasDraft = subject.draft !== null;
  let closed = false;
  /** Something was typed that SQLite may not have yet. */
  let isAhead = false;

  function stopTimer() {
    clearTimeout(timer);
    timer = undefined;
  }

  const isUntouched = () => leftover !== null && changedFrom(leftover, form.getValues()).length === 0;

  /** Null if there is nothing to keep. */
  function changes(asked: boolean): Partial<Values> | null {
    const values = form.getValues();
    const changed = changedFrom(stored, values);
    // A new record whose text was all erased still has a draft, for its earlier versions, and saving it keeps those.
    const isWanted = asked && startsWith && hasDraft;
    const now = { values, asked, isStored: !startsWith };
    if (!isWanted && changed.every((name) => subject.isIncidental?.(name, now))) return null;
    if (startsWith) changed.push(...startsWith);
    if (joined.some((name) => changed.includes(name))) changed.push(...joined);
    return Object.fromEntries(changed.map((name) => [name, values[name]])) as Partial<Values>;
  }

  const currentDraft = () => ({ id, clientId, fields: (changes(false) ?? {}) as Draft['fields'], basis });

  /** Brings the draft up to date, and says whether that worked. `failure` is that of the save before it. */
  async function writeDraft(failure?: unknown): Promise<boolean> {
    stopTimer();
    if (closed) return true;
    try {
      hasDraft = await putDraft(db, currentDraft());
      isAhead = timer !== undefined;
      if (!hasDraft) leftover = null;
      report({ draft: hasDraft ? (leftover ? 'leftover' : 'kept') : undefined, failure });
      return true;
    } catch (error) {
      report({ failure: error });
      return false;
    }
  }

  /** Unless the practitioner `asked` for it, this saves neither a leftover draft nor a new record with nothing in it. */
  async function saveNow(asked: boolean): Promise<Outcome> {
    if (closed) return 'unchanged';
    const values = { ...form.getValues() };
    const changed = !asked && isUntouched() ? null : changes(asked);
    if (!changed) {
      if (timer || (asked && leftover)) await writeDraft();
      return 'unchanged';
    }
    let failure: unknown;
    if (await form.trigger(undefined, { shouldFocus: true })) {
      stopTimer();
      try {
        ({ basis } = await subject.write(changed, basis));
        [stored, startsWith, leftover] = [values, undefined, null];
        isAhead = timer !== undefined;
        report({});
        return 'saved';
      } catch (error) {
        failure = error;
      }
    }
    return (await writeDraft(failure)) ? 'draft' : 'lost';
  }

  let lastSave: Promise<Outcome> = Promise.resolve('unchanged');
  const save = (asked: boolean) => (lastSave = lastSave.then(() => saveNow(asked)));

  /** Ends the form with `work`, after which nothing more is kept. */
  async function closeWith(work: () => Promise<unknown>) {
    closed = true;
    try {
      await work();
    } catch (error) {
      closed = false;
      throw error;
    }
  }

  let isTakingBack = false;

  /** Undoes an insertion, which is no slip to keep an earlier version for. */
  function takeBack(undo: () => void) {
    isTakingBack = true;
    undo();
    isTakingBack = false;
  }

  function watch() {
    const unwritten = new Set<Cut>();
    const flush = () => void (timer && writeDraft());
    const texts = Object.entries(form.getValues())
      .filter(([name]) => name in NOTE_LIMITS)
      .map(([name, text]) => ({ name, cutFrom: watchCuts(text) }));
    function onChange({ values }: { values: Values }) {
      isAhead = true;
      timer ??= setTimeout(writeDraft, DRAFT_DELAY_MS);
      for (const { name, cutFrom } of texts) {
        const lost = cutFrom(values[name]);
        if (!lost || closed || isTakingBack) continue;
        const cut = { field: name, text: lost };
        unwritten.add(cut);
        keepEarlierText(db, id, name, lost).then(
          () => unwritten.delete(cut),
          (failure) => report({ failure }),
        );
      }
    }
    const stopWatching = form.subscribe({ formState: { values: true }, callback: onChange });
    const stopLeaving = leaveLastWords(db.accountId, () =>
      isAhead && !closed ? { ...currentDraft(), cuts: [...unwritten] } : null,
    );
    const background = AppState.addEventListener('change', flush);
    return () => {
      stopWatching();
      stopLeaving();
      background.remove();
      flush();
      // A browser's Back button takes the form away without asking it.
      void save(false);
    };
  }

  return {
    watch,
    save,
    closeWith,
    takeBack,
    /** These two end the form, which `next` must replace or leave. */
    discard: (next: () => unknown) => closeWith(() => discardDraft(db, id).then(next)),
    replace: (field: string, text: string, next: () => unknown) =>
      closeWith(() => subject.write({ [field]: text } as Partial<Values>, basis).then(next)),
    isStored: () => startsWith === undefined,
  };
}

/** A form with a draft that follows it into SQLite until it is saved. */
export function useDraftedForm<Values extends FieldValues>(
  subject: Subject<Values>,
  schema: () => z.ZodType<Values, Values>,
) {
  const db = useDb();
  const form = useForm<Values>({
    defaultValues: { ...subject.stored, ...subject.draft?.fields } as DefaultValues<Values>,
    resolver: (...check) => (zodResolver(schema()) as Resolver<Values>)(...check),
  });
  const [draft, setDraft] = useState<Status['draft']>(subject.draft ? 'leftover' : undefined);
  const [failure, setFailure] = useState<unknown>();
  const [keeper] = useState(() =>
    createKeeper(db, subject, form, (status) => {
      setDraft(status.draft);
      setFailure(status.failure);
    }),
  );
  useKeptFromPurge(subject.clientId);
  useEffect(() => keeper.watch(), [keeper]);
  return { form, ...keeper, draft, failure };
}

export type DraftedForm<Values extends FieldValues> = ReturnType<typeof useDraftedForm<Values>>;
