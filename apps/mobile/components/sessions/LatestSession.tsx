import type { Client } from '@saju/records';
import { plannedFrom } from '@/lib/forms/session-form';
import { useNow } from '@/store/clock';
import { useWords } from '@/store/preferences';
import { useSessionBefore } from '@/store/sessions';
import { SessionCard } from './SessionCard';

/** The last visit that has happened. */
export function LatestSession({ client }: { client: Client }) {
  const t = useWords();
  const latest = useSessionBefore(client.id, plannedFrom(useNow())).data;
  return latest ? <SessionCard session={latest} lead={t.sessions.latest} pillars={client.pillars} /> : null;
}
