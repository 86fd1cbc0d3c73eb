import type { Client } from '@saju/records';
import { router } from 'expo-router';
import { MenuRow } from '@/components/ui/MenuRow';
import { firstWords } from '@/lib/format';
import { useWords } from '@/store/preferences';

export const openStandingNote = (clientId: string) => router.push(`/standing-note/${clientId}`);

/** How a client's standing note begins, or what one is for. */
export function StandingNoteEntry({ client: { id, standingNote } }: { client: Client }) {
  const t = useWords();
  return (
    <MenuRow
      icon="bookmark-outline"
      title={t.standingNote.title}
      detail={firstWords(standingNote, 48) || t.standingNote.empty}
      onPress={() => openStandingNote(id)}
    />
  );
}
