import { zodResolver } from '@hookform/resolvers/zod';
import type { Client, Session } from '@saju/records';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { AppState } from 'react-native';
import { discardDraft, type Draft, putDraft } from '@/db/drafts';
import { deleteSession, saveSession } from '@/db/sessions';
import { sameSessionForm, sessionFormOf, sessionFormSchema } from '@/lib/forms/session-form';
import { useDb } from './practice';
import { useWords } from './preferences';

/** The longest that a keystroke waits to reach the draft. */
const DRAFT_DELAY_MS = 400;

export interface OpenedSession {
  id: string;
  client: Client;
  /** Null until its first save. */
  session: Session | null;
  draft: Draft | null;
}

/** `draft`: it could not be saved, but the text is safe. `lost`: the text is only on the screen. */
type Outcome = 'unchanged' | 'saved' | 'draft' | 'lost';

/** The editor's fields, with a draft that follows them into SQLite until they are saved. */
export function useSessionEditor({ id, client, session, draft }: OpenedSession) {
  const t = useWords();
  const db = useDb();
  const [first] = useState(() => sessionFormOf(session, Date.now()));
  const form = useForm({
    defaultValues: { ...first, ...draft?.fields },
    resolver: zodResolver(sessionFormSchema(t)),
  });
  const [draftKept, setDraftKept] = useState(draft !== null);
  const [failure, setFailure] = useState<unknown>();
  const saved = useRef(first);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const removed = useRef(false);

  function stopTimer() {
    clearTimeout(timer.current);
    timer.current = undefined;
  }

  /** Brings the draft up to date, and says whether that worked. Fields that are back as they were saved leave none. */
  async function writeDraft(): Promise<boolean> {
    stopTimer();
    if (removed.current) return true;
    const fields = form.getValues();
    const changed = !sameSessionForm(fields, saved.current);
    try {
      await (changed ? putDraft(db, { sessionId: id, clientId: client.id, fields }) : discardDraft(db, id));
      setDraftKept(changed);
      return true;
    } catch (error) {
      setDraftKept(false);
      setFailure(error);
      return false;
    }
  }

  async function save(): Promise<Outcome> {
    const valid = await form.trigger();
    const fields = form.getValues();
    if (sameSessionForm(fields, saved.current)) {
      if (timer.current || draftKept) await writeDraft();
      return 'unchanged';
    }
    if (valid) {
      try {
        stopTimer();
        await saveSession(db, { ...fields, id, clientId: client.id, followUp: fields.followUp || null }, client);
        saved.current = fields;
        setDraftKept(false);
        setFailure(undefined);
        return 'saved';
      } catch (error) {
        setFailure(error);
      }
    }
    return (await writeDraft()) ? 'draft' : 'lost';
  }

  async function remove() {
    stopTimer();
    await deleteSession(db, id);
    removed.current = true;
  }

  const onChange = useEffectEvent(() => {
    timer.current ??= setTimeout(
      () => void writeDraft().then((written) => written && setFailure(undefined)),
      DRAFT_DELAY_MS,
    );
  });
  const flush = useEffectEvent(() => void (timer.current && writeDraft()));
  // A browser's Back button takes the editor away without asking it.
  const onGone = useEffectEvent(() => void (removed.current || save()));

  useEffect(() => {
    const stopWatching = form.subscribe({ formState: { values: true }, callback: () => onChange() });
    const background = AppState.addEventListener('change', () => flush());
    return () => {
      stopWatching();
      background.remove();
      flush();
      onGone();
    };
  }, [form]);

  return { form, draftKept, failure, save, remove };
}
