import type { Session } from '@saju/records';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { discardDraft } from '@/db/sessions/drafts';
import { listEarlierTexts } from '@/db/sessions/earlier-texts';
import { listGroupmates } from '@/db/groups/groupmates';
import {
  countFollowUps,
  countSessions,
  findSessionBefore,
  listDraftOffers,
  listFollowUps,
  listFrequentTopics,
  listSessions,
  type SessionSummary,
} from '@/db/sessions/session-lists';
import { changeSession, getSession } from '@/db/sessions/sessions';
import { localDate } from '@/lib/format';
import { plannedFrom } from '@/lib/forms/session-form';
import { useNow, useToday } from '../shell/clock';
import { useDb } from '../shell/practice';
import { type Key, queryClient, usePages, useRead } from '../data/queries';

export type { EarlierText } from '@/db/sessions/earlier-texts';
export type { SessionSummary };

const DRAFTS_OFFERED = 3;
const TOPICS_OFFERED = 8;
const GROUPMATES_OFFERED = 30;

export const useSessionList = (clientId: string) =>
  usePages([['session'], 'sessions', clientId], (db, page) => listSessions(db, clientId, page));

export const useSessionCount = (clientId: string) =>
  useRead([['session'], 'session count', clientId], (db) => countSessions(db, clientId));

const beforeKey = (clientId: string): Key => [['session'], 'session before', clientId];

export const useSessionBefore = (clientId: string, before: string, except?: string) =>
  useRead([...beforeKey(clientId), before, except], (db) => findSessionBefore(db, clientId, before, except), {
    keepLast: true,
  });

/** The last visit that has happened. */
export const useLatestSession = (clientId: string) => useSessionBefore(clientId, plannedFrom(useNow())).data;

/** A session that was just saved is its client's latest without being read back, so the old card never shows first. */
export function rememberSession(session: Session, clientName: string): void {
  const { clientId, at, note, clientText } = session;
  const summary: SessionSummary = { ...session, clientName, firstLines: note || clientText };
  const shown = queryClient.getQueriesData<SessionSummary | null>({ queryKey: beforeKey(clientId) });
  for (const [key, latest] of shown) {
    const [before, except] = key.slice(-2) as [string, string | undefined];
    if (except === undefined && at < before && (latest === null || (latest && at >= latest.at))) {
      queryClient.setQueryData(key, summary);
    }
  }
}

export const useFrequentTopics = () => useRead([['session'], 'topics'], (db) => listFrequentTopics(db, TOPICS_OFFERED));

export const useGroupmates = (clientId: string) =>
  useRead([['group', 'member'], 'groupmates', clientId], (db) => listGroupmates(db, clientId, GROUPMATES_OFFERED));

export const useEarlierTexts = (recordId: string) =>
  useRead([['client', 'session'], 'earlier texts', recordId], (db) => listEarlierTexts(db, recordId));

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

export function useMarkFollowUp() {
  const db = useDb();
  return (id: string, followUpDone: boolean) => changeSession(db, id, { followUpDone });
}

/** The latest drafts, of one client or of all. */
export const useDraftOffers = (clientId?: string) =>
  useRead([['draft', 'client'], 'draft offers', clientId], (db) => listDraftOffers(db, clientId, DRAFTS_OFFERED));

export function useDiscardDraft() {
  const db = useDb();
  return (id: string) => discardDraft(db, id);
}
