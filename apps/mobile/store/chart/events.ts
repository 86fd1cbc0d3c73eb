import { useEffect } from 'react';
import { create } from 'zustand';
import { addEventLine } from '@/db/clients/events';
import { rememberClient } from '../clients/clients';
import { useDb } from '../shell/practice';

export function useAddEvent(clientId: string) {
  const db = useDb();
  return async (line: string) => void rememberClient(await addEventLine(db, clientId, line));
}

/** By client. An editor reads its note once, so while one is open, events are typed in it and added nowhere else. */
const useOpenNotes = create<Record<string, boolean>>(() => ({}));

export const useIsNoteOpen = (clientId = '') => useOpenNotes((open) => open[clientId] === true);

export function useMarkNoteOpen(clientId: string) {
  useEffect(() => {
    useOpenNotes.setState({ [clientId]: true });
    return () => useOpenNotes.setState({ [clientId]: false });
  }, [clientId]);
}
