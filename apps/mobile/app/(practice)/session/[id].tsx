import { useLocalSearchParams } from 'expo-router';
import { SessionEditor } from '@/components/sessions/SessionEditor';
import { LoadedScreen } from '@/components/ui/Loaded';
import type { SessionText } from '@/lib/forms/session-form';
import { useSessionForEditing } from '@/store/editing';

/** `client` is given for a new session; `field`, `start` and `end` by a search result. */
type Params = { id: string; client?: string; field?: SessionText; start?: string; end?: string };

export default function SessionScreen() {
  const { id, client, field, start, end } = useLocalSearchParams<Params>();
  const match = field && field !== 'topic' ? { field, start: Number(start), end: Number(end) } : undefined;
  return (
    <LoadedScreen from={useSessionForEditing(id, client)}>
      {/* A match is a place in the saved text, which a draft may have moved. */}
      {(opened) => <SessionEditor opened={opened} match={opened.draft ? undefined : match} />}
    </LoadedScreen>
  );
}
