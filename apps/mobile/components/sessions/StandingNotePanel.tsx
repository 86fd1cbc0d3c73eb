import { Button } from '@/components/ui/Button';
import { DrawerFooter } from '@/components/ui/DrawerFooter';
import { Pending } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Scroll } from '@/components/ui/Scroll';
import { toast } from '@/components/ui/Toasts';
import { dateAndTime, dotted } from '@/lib/format';
import { problemText, useOneAtATime } from '@/store/data/action';
import { useWords } from '@/store/preferences';
import { type OpenedClient, useOpenedClient } from '@/store/sessions/editing';
import { useStandingNoteEditor } from '@/store/sessions/standing-note';
import { SidePanel } from './BesideWriting';
import { NoteInput } from './NoteInput';
import { useNoteHeight } from './use-note-height';

function Note({ opened, onClose }: { opened: OpenedClient; onClose: () => void }) {
  const t = useWords();
  const { client, draft } = opened;
  const editor = useStandingNoteEditor(opened);
  const [height, setViewport] = useNoteHeight(560);
  const close = useOneAtATime(async (asked: boolean) => {
    const outcome = await editor.save(asked);
    if (outcome === 'lost' || (outcome === 'draft' && asked)) return;
    onClose();
    if (outcome !== 'unchanged') toast(outcome === 'saved' ? t.standingNote.saved : t.sessions.keptAsDraft);
  });
  const problem = editor.failure === undefined ? undefined : `${t.sessions.notSaved} ${problemText(t, editor.failure)}`;
  return (
    <SidePanel title={dotted(t.standingNote.title, client.name)} onClose={() => close(false)}>
      <Scroll onHeight={setViewport} style={{ paddingBottom: 0 }}>
        {draft && editor.draft === 'leftover' && (
          <Notice kind="caution" text={t.takingBack.leftover(dateAndTime(draft.updatedAt))} />
        )}
        <NoteInput
          hideLabel
          autoFocus={!client.standingNote}
          control={editor.form.control}
          name="standingNote"
          height={height}
        />
      </Scroll>
      <DrawerFooter problem={problem}>
        <Button kind="secondary" shortcut="save" label={t.standingNote.save} onPress={() => close(true)} />
      </DrawerFooter>
    </SidePanel>
  );
}

/** A client's standing note, next to a session. Like its own screen, it is saved however it is left. */
export function StandingNotePanel({ clientId, onClose }: { clientId: string; onClose: () => void }) {
  const t = useWords();
  const opened = useOpenedClient(clientId);
  return opened.data ? (
    <Note opened={opened.data} onClose={onClose} />
  ) : (
    <SidePanel title={t.standingNote.title} onClose={onClose}>
      <Pending of={opened} />
    </SidePanel>
  );
}
