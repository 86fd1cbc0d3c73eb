import { useLocalSearchParams } from 'expo-router';
import { StandingNoteEditor } from '@/components/sessions/StandingNoteEditor';
import { LoadedScreen } from '@/components/ui/Loaded';
import { useOpenedClient } from '@/store/sessions/editing';

/** `id` is the client's. `start` and `end` are given by a search result. */
export default function StandingNoteScreen() {
  const { id, start, end } = useLocalSearchParams<{ id: string; start?: string; end?: string }>();
  const editing = useOpenedClient(id);
  const match = end ? { start: Number(start), end: Number(end) } : undefined;
  return (
    <LoadedScreen from={editing}>
      {(opened) => (
        <StandingNoteEditor
          key={editing.opening}
          opened={opened}
          reopen={editing.reopen}
          match={opened.draft || editing.opening ? undefined : match}
        />
      )}
    </LoadedScreen>
  );
}
