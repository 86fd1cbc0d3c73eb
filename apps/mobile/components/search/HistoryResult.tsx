import { router } from 'expo-router';
import { SessionFrame } from '@/components/sessions/SessionCard';
import { Marked } from '@/components/ui/Marked';
import { Text } from '@/components/ui/Text';
import { localDate } from '@/lib/format';
import { useWords } from '@/store/preferences';
import type { SessionHit } from '@/store/search';

export const openAtMatch = ({ id, match }: SessionHit) =>
  router.push({ pathname: '/session/[id]', params: { id, ...match } });

/** A session found in one client's history. `onPress` is in place of opening it at its match. */
export function HistoryResult({ hit, onPress }: { hit: SessionHit; onPress?: () => void }) {
  const t = useWords();
  return (
    <SessionFrame
      title={hit.topic.text ? <Marked {...hit.topic} /> : t.sessions.untitled}
      when={localDate(hit.at)}
      conflictCopy={hit.conflictCopy}
      onPress={onPress ?? (() => openAtMatch(hit))}
    >
      <Text variant="detail" tone="secondary">
        <Marked {...hit.snippet} />
      </Text>
    </SessionFrame>
  );
}
