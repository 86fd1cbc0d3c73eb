import { router } from 'expo-router';
import { dotted, localDate } from '@/lib/format';
import { isPlanned } from '@/lib/forms/session-form';
import { useNow } from '@/store/shell/clock';
import { useSessionAhead } from '@/store/sessions/editing';
import { useWords } from '@/store/preferences';
import type { SessionHit } from '@/store/search/search';

/** What any card of a found session needs: its date, and the way to open it at its match. */
export function useFoundSession({ id, at, match }: SessionHit) {
  const t = useWords();
  const now = useNow();
  const { read } = useSessionAhead();
  return {
    when: dotted(isPlanned(at, now) && t.sessions.planned, localDate(at)),
    open: () => void read(id).then(() => router.push({ pathname: '/session/[id]', params: { id, ...match } })),
  };
}
