import { useLocalSearchParams } from 'expo-router';
import { SessionEditor } from '@/components/sessions/SessionEditor';
import { LoadedScreen } from '@/components/ui/Loaded';
import type { NoteField } from '@/lib/forms/session-form';
import { useSessionForEditing } from '@/store/sessions/editing';

/** `client` is given for a new session; `field`, `start` and `end` by a search result. */
type Params = { id: string; client?: string; field?: NoteField; start?: string; end?: string };

export default function SessionScreen() {
  const { id, client, field, start, end } = useLocalSearchParams<Params>();
  const editing = useSessionForEditing(id, client);
  const match = field && { field, start: Number(start), end: Number(end) };
  return (
    <LoadedScreen from={editing}>
      {/* A match is a place in the saved text, which a draft or an earlier version may have moved. */}
      {(opened) => (
        <SessionEditor
          key={editing.opening}
          opened={opened}
          reopen={editing.reopen}
          match={opened.draft || editing.opening ? undefined : match}
        />
      )}
    </LoadedScreen>
  );
}
