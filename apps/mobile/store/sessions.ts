import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { listDrafts } from '@/db/drafts';
import { countFollowUps, countSessions, listFollowUps, listSessions } from '@/db/session-lists';
import { getSession } from '@/db/sessions';
import { localDate } from '@/lib/format';
import { useToday } from './clock';
import { usePages, useRead } from './queries';

export const useSessionList = (clientId: string) =>
  usePages([['session'], 'sessions', clientId], (db, page) => listSessions(db, clientId, page));

export const useSessionCount = (clientId: string) =>
  useRead([['session'], 'session count', clientId], (db) => countSessions(db, clientId));

export const useSession = (id: string | undefined) =>
  useRead([['session'], 'session', id], async (db) => (id ? getSession(db, id) : null));

/** Follow-ups that are overdue, or due within the seven days from today. */
export function useFollowUps(limit: number) {
  const until = localDate(addDays(parseISO(useToday()), 6));
  return useRead(
    [['client', 'session'], 'follow-ups', until, limit],
    async (db) => ({ first: await listFollowUps(db, until, limit), count: await countFollowUps(db, until) }),
    { keepLast: true },
  );
}

export const useDrafts = () => useRead([['draft'], 'drafts'], listDrafts);
