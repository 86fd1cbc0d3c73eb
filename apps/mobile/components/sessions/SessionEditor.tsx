import { router } from 'expo-router';
import { useState } from 'react';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Later } from '@/components/ui/Later';
import { Pinned, Screen } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import type { NoteField } from '@/lib/forms/session-form';
import type { Range } from '@/lib/search/highlight';
import { useClient } from '@/store/clients/clients';
import type { OpenedSession } from '@/store/sessions/editing';
import { useWords } from '@/store/preferences';
import { useSessionEditor } from '@/store/sessions/session-editor';
import { ConflictCopyNotice } from './ConflictCopyNotice';
import { EarlierSessionsDrawer, PreviousSession } from './EarlierSessions';
import { NoteInput } from './NoteInput';
import { PinnedCharts } from './PinnedCharts';
import { PillarsAsRead } from './SessionCard';
import { SessionDates } from './SessionDates';
import { SessionMenu } from './SessionMenu';
import { LeftoverDraft } from './TakingBack';
import { TopicInput } from './TopicInput';
import { useNoteHeight } from './use-note-height';
import { useSaving } from './use-saving';

interface Props {
  opened: OpenedSession;
  reopen: () => Promise<unknown>;
  match?: Range & { field: NoteField };
}

type OpenDrawer = { name: 'menu'; startAt?: 'discard' | 'delete' } | { name: 'earlier'; first?: string };

export function SessionEditor({ opened, reopen, match }: Props) {
  const t = useWords();
  const { id, session, draft } = opened;
  const editor = useSessionEditor(opened);
  const { form } = editor;
  const { control } = form;
  const saving = useSaving(editor, t.sessions.saved);
  const [height, setViewport] = useNoteHeight(240);
  const [drawer, setDrawer] = useState<OpenDrawer>();
  const close = () => setDrawer(undefined);
  // The texts are read once, but the chart follows a birth that is corrected elsewhere.
  const client = useClient(opened.client.id).data ?? opened.client;
  const [pinnedId, pin] = useState(client.id);
  const pinned = useClient(pinnedId).data ?? client;
  const matchIn = (field: NoteField) => (match?.field === field ? match : undefined);

  return (
    <Screen footer={saving.footer}>
      <Header title={client.name} status={editor.draft ? t.sessions.draftKept : t.sessions.one}>
        <IconButton icon="eye-outline" label={t.shown.title} onPress={() => router.push(`/show/${pinned.id}`)} />
        <IconButton icon="time-outline" label={t.sessions.earlier} onPress={() => setDrawer({ name: 'earlier' })} />
        <IconButton icon="ellipsis-horizontal" label={t.sessions.actions} onPress={() => setDrawer({ name: 'menu' })} />
      </Header>
      <Pinned>
        <PinnedCharts client={client} pinned={pinned} onPin={pin} />
      </Pinned>
      <Scroll onHeight={setViewport}>
        {draft && editor.draft === 'leftover' && (
          <LeftoverDraft since={draft.updatedAt} onDiscard={() => setDrawer({ name: 'menu', startAt: 'discard' })} />
        )}
        {session?.conflictCopy && (
          <ConflictCopyNotice
            onKeep={editor.keepAsOrdinary}
            onDelete={() => setDrawer({ name: 'menu', startAt: 'delete' })}
          />
        )}
        <PillarsAsRead asRead={session?.pillarsAsRead ?? null} now={client.pillars} />
        <SessionDates control={control} />
        <TopicInput form={form} />
        <NoteInput {...{ control, height }} name="note" match={matchIn('note')} autoFocus={!session && !draft} />
        <Later>
          <PreviousSession
            {...{ control, client }}
            except={id}
            onRead={(first) => setDrawer({ name: 'earlier', first })}
          />
          <NoteInput
            control={control}
            name="clientText"
            height={Math.min(height, 160)}
            hint={t.sessions.clientTextHint}
            match={matchIn('clientText')}
          />
        </Later>
      </Scroll>
      {drawer?.name === 'earlier' && (
        <EarlierSessionsDrawer client={client} except={id} first={drawer.first} onClose={close} />
      )}
      {drawer?.name === 'menu' && (
        <SessionMenu
          {...{ editor, saving, reopen }}
          recordId={id}
          clientId={client.id}
          startAt={drawer.startAt}
          onClose={close}
        />
      )}
    </Screen>
  );
}
