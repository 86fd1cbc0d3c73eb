import { SessionFrame } from '@/components/sessions/SessionCard';
import { Marked } from '@/components/ui/Marked';
import { Text } from '@/components/ui/Text';
import { useWords } from '@/store/preferences';
import type { SessionHit } from '@/store/search/search';
import { useFoundSession } from './use-found-session';

/** A session found in one client's history. `onPress` is in place of opening it at its match. */
export function HistoryResult({ hit, clientId, onPress }: { hit: SessionHit; clientId: string; onPress?: () => void }) {
  const t = useWords();
  const { when, open } = useFoundSession(hit);
  return (
    <SessionFrame
      title={hit.topic.text ? <Marked {...hit.topic} /> : t.sessions.untitled}
      when={when}
      conflictCopy={hit.conflictCopy}
      visitOf={hit.clientId === clientId ? undefined : hit.name}
      onPress={onPress ?? open}
    >
      <Text variant="detail" tone="secondary">
        <Marked {...hit.snippet} />
      </Text>
    </SessionFrame>
  );
}
