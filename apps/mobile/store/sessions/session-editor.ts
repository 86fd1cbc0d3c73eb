import type { Pillars } from '@saju/engine';
import { useState } from 'react';
import { moveToBin } from '@/db/bin/bin';
import { changeSession, deleteSession, saveSession } from '@/db/sessions/sessions';
import {
  idsIn,
  isPlanned,
  isTodayOrLater,
  sessionFormOf,
  sessionFormSchema,
  type SessionFormValues,
  yearOfForm,
} from '@/lib/forms/session-form';
import { usePeriodChoice } from '../chart/reading';
import { useDraftedForm } from './drafted-form';
import type { OpenedSession } from './editing';
import { useDb } from '../shell/practice';
import { useWords } from '../preferences';

/** A session's form, and all else that the editor can do with the session. */
export function useSessionEditor({ id, client, session, draft, basis }: OpenedSession) {
  const t = useWords();
  const db = useDb();
  const clientId = client.id;
  const chosenYear = usePeriodChoice(clientId)?.year;
  const [{ stored, yearIsOpen }] = useState(() => {
    const values = sessionFormOf(session, Date.now());
    const isOpen = !draft && !values.readForYear && isTodayOrLater(values.at, Date.now());
    // An earlier year was left chosen by a look back.
    if (!session && !draft && chosenYear && chosenYear >= yearOfForm(values)) values.readForYear = String(chosenYear);
    return { stored: values, yearIsOpen: isOpen };
  });
  const editor = useDraftedForm<SessionFormValues>(
    {
      ...{ id, clientId, stored, draft, basis },
      startsWith: session ? undefined : ['at', 'readForYear'],
      isIncidental(name, { values, asked, isStored }) {
        if (name === 'readForYear') return !isStored || (yearIsOpen && !asked);
        // A date to come is a booking.
        return name === 'at' && !isStored && !asked && !isPlanned(values.at, Date.now());
      },
      joined: ['followUp', 'followUpDone'],
      write({ followUp, readForYear, about, ...changes }, known) {
        const typed = {
          ...(followUp !== undefined && { followUp: followUp || null }),
          ...(readForYear && { readForYear: Number(readForYear) }),
          ...(about !== undefined && { aboutClientIds: idsIn(about) }),
        };
        return saveSession(db, { ...changes, ...typed, id, clientId }, known);
      },
    },
    () => sessionFormSchema(t, session),
  );
  return {
    ...editor,
    yearIsOpen,
    applyPillars: (pillarsAsRead: Pillars) => changeSession(db, id, { pillarsAsRead }),
    remove: () => editor.closeWith(() => deleteSession(db, id)),
    toBin: () => editor.closeWith(() => moveToBin(db, 'session', [id])),
    moveTo: (otherId: string) => editor.closeWith(() => changeSession(db, id, { clientId: otherId })),
    keepAsOrdinary: () => changeSession(db, id, { conflictCopy: false }),
  };
}

export type SessionEditing = ReturnType<typeof useSessionEditor>;
