import { router } from 'expo-router';
import { useState } from 'react';
import { ActionsDrawer } from '@/components/ui/ActionsDrawer';
import { Button } from '@/components/ui/Button';
import { goBack, Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Pinned, Screen } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { toast } from '@/components/ui/Toasts';
import { useLeaveGuard } from '@/components/ui/use-leave-guard';
import type { SessionHit } from '@/db/search/sessions';
import { problemText, useAction } from '@/store/action';
import { useWords } from '@/store/preferences';
import { type OpenedSession, useSessionEditor } from '@/store/session-editor';
import { ChartStrip } from './ChartStrip';
import { EarlierSessionsDrawer, PreviousSession } from './EarlierSessions';
import { PillarsAsRead } from './SessionCard';
import { SessionDates } from './SessionDates';
import { SessionTextField } from './SessionTextField';

/** The note's height, and what its label and margins take of a viewport that the keyboard has shortened. */
const NOTE = { tallest: 300, shortest: 96, around: 44 };

export function SessionEditor({ opened, match }: { opened: OpenedSession; match?: SessionHit['match'] }) {
  const t = useWords();
  const { id, client, session } = opened;
  const editor = useSessionEditor(opened);
  const { control } = editor.form;
  const [drawer, setDrawer] = useState<{ name: 'actions' } | { name: 'earlier'; first?: string }>();
  const [viewport, setViewport] = useState(Infinity);
  const [trapped, setTrapped] = useState(false);
  const height = Math.max(NOTE.shortest, Math.min(NOTE.tallest, viewport - NOTE.around));

  // Save stays on the screen until the text is saved. Back is content with a draft.
  const finish = useAction(async (navigate: () => void, draftWillDo: boolean) => {
    const outcome = await editor.save();
    setTrapped(outcome === 'lost');
    if (outcome === 'lost') return;
    if (outcome !== 'unchanged') toast(outcome === 'saved' ? t.sessions.saved : t.sessions.keptAsDraft);
    if (outcome !== 'draft' || draftWillDo) navigate();
  });
  const leave = useLeaveGuard(true, (proceed) => finish.run(proceed, true));
  const matchIn = (field: string) => (match?.field === field ? match : undefined);
  const exportPdf = () => router.push({ pathname: '/sheet/[id]', params: { id: client.id, session: id } });

  return (
    <Screen
      footer={
        <>
          {editor.failure !== undefined && (
            <Notice kind="error" text={`${t.sessions.notSaved} ${problemText(t, editor.failure)}`}>
              {trapped && <Button kind="quiet" label={t.sessions.leaveUnsaved} onPress={() => leave(goBack)} />}
            </Notice>
          )}
          <Button label={t.common.save} onPress={() => finish.run(() => leave(goBack), false)} />
        </>
      }
    >
      <Header title={t.sessions.with(client.name)} status={editor.draftKept ? t.sessions.draftKept : undefined}>
        <IconButton icon="time-outline" label={t.sessions.earlier} onPress={() => setDrawer({ name: 'earlier' })} />
        <IconButton
          icon="ellipsis-horizontal"
          label={t.sessions.actions}
          onPress={() => setDrawer({ name: 'actions' })}
        />
      </Header>
      <Pinned>
        <ChartStrip client={client} />
      </Pinned>
      <Scroll onHeight={setViewport}>
        {session?.conflictCopy && <Notice text={t.sessions.conflictDetail} />}
        <PillarsAsRead asRead={session?.pillarsAsRead ?? null} now={client.pillars} />
        <SessionDates control={control} />
        <SessionTextField control={control} name="topic" />
        <SessionTextField control={control} name="note" height={height} match={matchIn('note')} />
        <PreviousSession
          before={session?.at}
          client={client}
          except={id}
          onRead={(first) => setDrawer({ name: 'earlier', first })}
        />
        <SessionTextField
          control={control}
          name="clientText"
          height={Math.min(height, 160)}
          hint={t.sessions.clientTextHint}
          match={matchIn('clientText')}
        />
      </Scroll>
      {drawer?.name === 'earlier' && (
        <EarlierSessionsDrawer client={client} except={id} first={drawer.first} onClose={() => setDrawer(undefined)} />
      )}
      {drawer?.name === 'actions' && (
        <ActionsDrawer
          title={t.sessions.actions}
          onClose={() => setDrawer(undefined)}
          actions={[
            { icon: 'document-text-outline', title: t.sheet.export, onPress: () => finish.run(exportPdf, false) },
          ]}
          deletion={{
            title: t.sessions.deleteTitle,
            detail: t.sessions.deleteDetail,
            async run() {
              await editor.remove();
              toast(t.sessions.deleted);
              leave(goBack);
            },
          }}
        />
      )}
    </Screen>
  );
}
