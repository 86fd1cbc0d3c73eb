import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { discardDraft } from '@/db/sessions/drafts';
import { listEarlierTexts } from '@/db/sessions/earlier-texts';
import { listGroupmates } from '@/db/groups/groupmates';
import {
  countFollowUps,
  countHistory,
  countSessions,
  findSessionBefore,
  listAlsoAbout,
  listDraftOffers,
  listFollowUps,
  listFrequentTopics,
  listSessions,
  type SessionSummary,
} from '@/db/sessions/session-lists';
import { changeSession, getSession } from '@/db/sessions/sessions';
import { localDate } from '@/lib/format';
import { plannedFrom } from '@/lib/forms/session-form';
import { useWords } from '../preferences';
import { useNow, useToday } from '../shell/clock';
import { useDb } from '../shell/practice';
import { query, usePages, useRead } from '../data/queries';

export type { EarlierText } from '@/db/sessions/earlier-texts';
export type { Groupmate } from '@/db/groups/groupmates';
export type { SessionSummary };

const DRAFTS_OFFERED = 3;
const TOPICS_OFFERED = 8;
const GROUPMATES_OFFERED = 30;

export const useSessionList = (clientId: string) =>
  usePages([['session'], 'sessions', clientId], (db, page) => listSessions(db, clientId, page));

export const useSessionCount = (clientId: string) =>
  useRead([['session'], 'session count', clientId], (db) => countSessions(db, clientId));

export const historyCount = (clientId: string) =>
  query([['session'], 'history count', clientId], (db) => countHistory(db, clientId));

export const useHistoryCount = (clientId: string) => useRead(...historyCount(clientId));

/** The sentence to add to a question before deleting a client or a session, if others' histories would lose by it. */
export function useHistoriesWarning(id: string): string {
  const t = useWords();
  const names = useRead([['session'], 'also about', id], (db) => listAlsoAbout(db, id)).data;
  return names?.length ? ` ${t.together.historiesLose(names.join(', '))}` : '';
}

const sessionBefore = (clientId: string, before: string, except?: string) =>
  query([['session'], 'session before', clientId, before, except], (db) =>
    findSessionBefore(db, clientId, before, except),
  );

export const useSessionBefore = (clientId: string, before: string, except?: string) =>
  useRead(...sessionBefore(clientId, before, except), { keepLast: true });

/** The last visit that has happened. */
export const latestSession = (clientId: string, now: number) => sessionBefore(clientId, plannedFrom(now));

export const useLatestSession = (clientId: string) =>
  useRead(...latestSession(clientId, useNow()), { keepLast: true }).data;

export const useFrequentTopics = () => useRead([['session'], 'topics'], (db) => listFrequentTopics(db, TOPICS_OFFERED));

export const useGroupmates = (clientId: string) =>
  useRead([['group', 'member'], 'groupmates', clientId], (db) => listGroupmates(db, clientId, GROUPMATES_OFFERED));

export const useEarlierTexts = (recordId: string) =>
  useRead([['client', 'session', 'draft'], 'earlier texts', recordId], (db) => listEarlierTexts(db, recordId));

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
  useRead([['draft', 'client', 'notice'], 'draft offers', clientId], (db) =>
    listDraftOffers(db, clientId, DRAFTS_OFFERED),
  );

export function useDiscardDraft() {
  const db = useDb();
  return (id: string) => discardDraft(db, id);
}
