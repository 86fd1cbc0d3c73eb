import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { ChipRow } from '@/components/ui/ChipRow';
import { Drawer } from '@/components/ui/Drawer';
import { Column } from '@/components/ui/Flex';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Pinned, Screen } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { Pane } from '@/components/ui/theme';
import { dotted } from '@/lib/format';
import type { OpenedSession } from '@/store/sessions/editing';
import { useWords } from '@/store/preferences';
import { useSessionEditor } from '@/store/sessions/session-editor';
import { useSessionPeople } from '@/store/sessions/session-people';
import { useSessionYear } from '@/store/sessions/session-year';
import { BesideWriting, SidePanel } from './BesideWriting';
import { ChartChanged } from './ChartChanged';
import { ChartChips } from './ChartChips';
import { ChartStrip } from './ChartStrip';
import { ConflictCopyNotice } from './ConflictCopyNotice';
import { EarlierSessions, PreviousSession } from './EarlierSessions';
import { type Match, SessionFields } from './SessionFields';
import { SessionMenu } from './SessionMenu';
import { openStandingNote } from './StandingNoteEntry';
import { StandingNotePanel } from './StandingNotePanel';
import { LeftoverDraft } from './TakingBack';
import { useEditorLayout } from './use-editor-layout';
import { useSaving } from './use-saving';
import { useWriting } from './use-writing';
import { WritingTools } from './WritingTools';

interface Props {
  opened: OpenedSession;
  reopen: () => Promise<unknown>;
  match?: Match;
}

type OpenDrawer = { name: 'menu'; startAt?: 'discard' | 'delete' } | { name: 'earlier'; first?: string };
type OpenPanel = { name: 'earlier' } | { name: 'standingNote'; clientId: string };

export function SessionEditor({ opened, reopen, match }: Props) {
  const t = useWords();
  const { id, session, draft } = opened;
  const editor = useSessionEditor(opened);
  const { form, yearIsOpen } = editor;
  const { control } = form;
  const saving = useSaving(editor, t.sessions.saved);
  const { client, everyone, pinned, pin } = useSessionPeople(opened, control);
  const year = useSessionYear({ clientId: client.id, pinnedId: pinned.id, form, yearIsOpen });
  const writing = useWriting(editor, year, !session && !draft);
  const layout = useEditorLayout();
  const wide = layout.chart > 0;
  const [drawer, setDrawer] = useState<OpenDrawer>();
  const [panel, setPanel] = useState<OpenPanel>();
  const close = () => setDrawer(undefined);
  const closePanel = () => setPanel(undefined);
  const openMenu = (startAt?: 'discard' | 'delete') => setDrawer({ name: 'menu', startAt });
  const openEarlier = () => (wide || panel ? setPanel : setDrawer)({ name: 'earlier' });
  const onStandingNote = () =>
    wide || panel ? setPanel({ name: 'standingNote', clientId: pinned.id }) : openStandingNote(pinned.id);
  const onSend = () =>
    saving.saveAnd(() => router.push({ pathname: '/sheet/[id]', params: { id: client.id, session: id } }));
  function onPin(clientId: string) {
    year.carryTo(clientId);
    pin(clientId);
  }

  const chips = <ChartChips {...{ everyone, pinned, year, onPin, onStandingNote }} wraps={wide} />;
  const tools = <WritingTools {...{ writing, onSend }} people={everyone} clientName={client.name} year={year.year} />;

  // The writing keeps its place in the tree at every width, and so its caret and its composition.
  return (
    <View style={{ flex: 1, flexDirection: wide ? 'row-reverse' : 'column-reverse' }}>
      <Pane width={layout.writing} style={!wide && { flex: 1 }}>
        <Screen footer={saving.footer(tools)}>
          <Header title={client.name} status={dotted(t.readFor.year(year.year), editor.draft && t.sessions.draftKept)}>
            <IconButton icon="eye-outline" label={t.shown.title} onPress={() => router.push(`/show/${pinned.id}`)} />
            <IconButton icon="time-outline" label={t.sessions.earlier} onPress={openEarlier} />
            <IconButton icon="ellipsis-horizontal" label={t.sessions.actions} onPress={() => openMenu()} />
          </Header>
          {!wide && (
            <Pinned>
              <Column gap="none">
                <ChartStrip client={pinned} />
                <ChipRow inGutter>{chips}</ChipRow>
              </Column>
            </Pinned>
          )}
          <Scroll onHeight={layout.setViewport}>
            {draft && editor.draft === 'leftover' && (
              <LeftoverDraft since={draft.updatedAt} onDiscard={() => openMenu('discard')} />
            )}
            {session?.conflictCopy && (
              <ConflictCopyNotice onKeep={editor.keepAsOrdinary} onDelete={() => openMenu('delete')} />
            )}
            {session && <ChartChanged {...{ id, client }} onApply={() => editor.applyPillars(client.pillars)} />}
            <SessionFields {...{ form, client, writing, layout, match }}>
              {/* A desk's screen is turned to the client, so there no earlier note shows unasked. */}
              {!wide && (
                <PreviousSession
                  {...{ control, client }}
                  except={id}
                  onRead={(first) => setDrawer({ name: 'earlier', first })}
                />
              )}
            </SessionFields>
          </Scroll>
        </Screen>
      </Pane>
      <BesideWriting {...{ layout, chips }} client={pinned}>
        {panel &&
          (panel.name === 'standingNote' ? (
            <StandingNotePanel key={panel.clientId} clientId={panel.clientId} onClose={closePanel} />
          ) : (
            <SidePanel title={t.sessions.earlier} onClose={closePanel}>
              <EarlierSessions client={client} except={id} />
            </SidePanel>
          ))}
      </BesideWriting>
      {drawer?.name === 'earlier' && (
        <Drawer tall title={t.sessions.earlier} onClose={close}>
          <EarlierSessions client={client} except={id} first={drawer.first} />
        </Drawer>
      )}
      {drawer?.name === 'menu' && (
        <SessionMenu
          {...{ editor, saving, reopen, onSend }}
          recordId={id}
          clientId={client.id}
          startAt={drawer.startAt}
          onClose={close}
        />
      )}
    </View>
  );
}
