import { useState } from 'react';
import { ActionsDrawer } from '@/components/ui/ActionsDrawer';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Pinned, Screen } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import type { Range } from '@/lib/search/highlight';
import { useClient } from '@/store/clients/clients';
import type { OpenedClient } from '@/store/sessions/editing';
import { useWords } from '@/store/preferences';
import { useStandingNoteEditor } from '@/store/sessions/standing-note';
import { ChartStrip } from './ChartStrip';
import { NoteInput } from './NoteInput';
import { LeftoverDraft, takingBackActions } from './TakingBack';
import { useNoteHeight } from './use-note-height';
import { useSaving } from './use-saving';

interface Props {
  opened: OpenedClient;
  reopen: () => Promise<unknown>;
  match?: Range;
}

export function StandingNoteEditor({ opened, reopen, match }: Props) {
  const t = useWords();
  const { draft } = opened;
  const editor = useStandingNoteEditor(opened);
  const saving = useSaving(editor, t.standingNote.saved);
  const client = useClient(opened.client.id).data ?? opened.client;
  const [height, setViewport] = useNoteHeight(420);
  const [menu, setMenu] = useState<{ startAt?: string }>();
  const onClose = () => setMenu(undefined);
  return (
    <Screen footer={saving.footer()}>
      <Header title={client.name} status={editor.draft ? t.sessions.draftKept : t.standingNote.title}>
        <IconButton icon="ellipsis-horizontal" label={t.standingNote.actions} onPress={() => setMenu({})} />
      </Header>
      <Pinned>
        <ChartStrip client={client} />
      </Pinned>
      <Scroll onHeight={setViewport}>
        {draft && editor.draft === 'leftover' && (
          <LeftoverDraft since={draft.updatedAt} onDiscard={() => setMenu({ startAt: t.takingBack.discard })} />
        )}
        <NoteInput
          {...{ height, match }}
          control={editor.form.control}
          name="standingNote"
          hint={t.standingNote.hint}
          autoFocus={!opened.client.standingNote && !draft}
        />
      </Scroll>
      {menu && (
        <ActionsDrawer
          {...{ ...menu, onClose }}
          title={t.standingNote.actions}
          actions={takingBackActions(t, { recordId: client.id, editor, saving, reopen, onClose })}
        />
      )}
    </Screen>
  );
}
