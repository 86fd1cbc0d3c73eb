import { router } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Column } from '@/components/ui/Flex';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Later } from '@/components/ui/Later';
import { Pinned, Screen } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { dotted } from '@/lib/format';
import { idsIn, type NoteField } from '@/lib/forms/session-form';
import type { Range } from '@/lib/search/highlight';
import { useClient, useClients } from '@/store/clients/clients';
import type { OpenedSession } from '@/store/sessions/editing';
import { useWords } from '@/store/preferences';
import { useSessionEditor } from '@/store/sessions/session-editor';
import { useSessionYear } from '@/store/sessions/session-year';
import { useGroupmates } from '@/store/sessions/sessions';
import { AlsoAbout } from './AlsoAbout';
import { ChartChanged } from './ChartChanged';
import { ChartChips } from './ChartChips';
import { ChartStrip } from './ChartStrip';
import { ConflictCopyNotice } from './ConflictCopyNotice';
import { EarlierSessionsDrawer, PreviousSession } from './EarlierSessions';
import { NoteInput } from './NoteInput';
import { SessionDates } from './SessionDates';
import { SessionMenu } from './SessionMenu';
import { openStandingNote } from './StandingNoteEntry';
import { LeftoverDraft } from './TakingBack';
import { TopicInput } from './TopicInput';
import { useNoteHeight } from './use-note-height';
import { useSaving } from './use-saving';
import { useWriting } from './use-writing';
import { WritingTools } from './WritingTools';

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
  const [pinnedId, setPinnedId] = useState(client.id);
  const pinned = useClient(pinnedId).data ?? client;
  const named = useClients(idsIn(useWatch({ control, name: 'about' }))).data ?? [];
  const mates = useGroupmates(client.id).data ?? [];
  const everyone = [...new Map([client, ...named, ...mates].map((one) => [one.id, one])).values()];
  const year = useSessionYear({ opened, form, yearIsOpen: editor.yearIsOpen, pinnedId });
  function pin(clientId: string) {
    year.carryTo(clientId);
    setPinnedId(clientId);
  }
  const send = () =>
    saving.saveAnd(() => router.push({ pathname: '/sheet/[id]', params: { id: client.id, session: id } }));
  const autoFocus = !session && !draft;
  const writing = useWriting(editor, year, autoFocus);
  const matchIn = (field: NoteField) => (match?.field === field ? match : undefined);
  const otherNames = everyone.slice(1).map(({ name }) => name);
  const tools = <WritingTools {...{ writing, otherNames }} clientName={client.name} year={year.year} onSend={send} />;

  return (
    <Screen footer={saving.footer(tools)}>
      <Header title={client.name} status={dotted(t.readFor.year(year.year), editor.draft && t.sessions.draftKept)}>
        <IconButton icon="eye-outline" label={t.shown.title} onPress={() => router.push(`/show/${pinned.id}`)} />
        <IconButton icon="time-outline" label={t.sessions.earlier} onPress={() => setDrawer({ name: 'earlier' })} />
        <IconButton icon="ellipsis-horizontal" label={t.sessions.actions} onPress={() => setDrawer({ name: 'menu' })} />
      </Header>
      <Pinned>
        <Column gap="none">
          <ChartStrip client={pinned} />
          <ChartChips {...{ everyone, pinned, year }} onPin={pin} onStandingNote={() => openStandingNote(pinned.id)} />
        </Column>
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
        {session && <ChartChanged {...{ id, client }} onApply={() => editor.applyPillars(client.pillars)} />}
        <SessionDates control={control} />
        <TopicInput form={form} />
        <NoteInput
          {...{ control, height, autoFocus }}
          {...writing.fieldProps('note')}
          name="note"
          match={matchIn('note')}
        />
        <Later>
          <PreviousSession
            {...{ control, client }}
            except={id}
            onRead={(first) => setDrawer({ name: 'earlier', first })}
          />
          <NoteInput
            {...{ control, height }}
            {...writing.fieldProps('clientText')}
            name="clientText"
            hint={t.sessions.clientTextHint}
            match={matchIn('clientText')}
          />
          <AlsoAbout control={control} clientId={client.id} />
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
          onSend={send}
          onClose={close}
        />
      )}
    </Screen>
  );
}
