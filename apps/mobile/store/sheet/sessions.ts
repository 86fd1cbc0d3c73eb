import { toStoredText } from '@saju/records';
import { listSessionsForClient } from '@/db/sessions/for-client';
import { changeSession } from '@/db/sessions/sessions';
import { usePages } from '../data/queries';
import { useDb } from '../shell/practice';

export const useSessionsForClient = (clientId: string, query: string) =>
  usePages(
    [['session'], 'sessions for the client', clientId, query],
    (db, page) => listSessionsForClient(db, clientId, query, page),
    { keepLast: true },
  );

export function useRetitleSession() {
  const db = useDb();
  return (id: string, title: string) => changeSession(db, id, { clientTitle: toStoredText(title) });
}
