import { ActionsDrawer } from '@/components/ui/ActionsDrawer';
import { toast } from '@/components/ui/Toasts';
import type { SessionFormValues } from '@/lib/forms/session-form';
import { useDraftWarning } from '@/store/bin/bin';
import { useWords } from '@/store/preferences';
import type { SessionEditing } from '@/store/sessions/session-editor';
import { useHistoriesWarning } from '@/store/sessions/sessions';
import { MoveSession } from './MoveSession';
import { takingBackActions, type TakingBackProps } from './TakingBack';

interface Props extends TakingBackProps<SessionFormValues> {
  editor: SessionEditing;
  clientId: string;
  onSend: () => void;
  /** Opens at that question. */
  startAt?: 'discard' | 'delete';
}

export function SessionMenu({ clientId, startAt, onSend, ...props }: Props) {
  const t = useWords();
  const { recordId, editor, saving, onClose } = props;
  const hasRecord = editor.isStored() || editor.draft !== undefined;
  const drafts = useDraftWarning(recordId);
  const histories = useHistoriesWarning(recordId);

  async function leaveAfter(work: () => Promise<unknown>, done: string) {
    await work();
    saving.leave();
    toast(done);
  }

  /** What was typed goes with the session. */
  async function takeAway(work: () => Promise<unknown>, done: string) {
    if (await saving.settle(!editor.isStored())) await leaveAfter(work, done);
    else onClose();
  }

  return (
    <ActionsDrawer
      title={t.sessions.actions}
      startAt={startAt && { discard: t.takingBack.discard, delete: t.common.delete }[startAt]}
      onClose={onClose}
      actions={[
        { icon: 'document-text-outline', title: t.sheet.export, onPress: onSend },
        hasRecord && {
          icon: 'swap-horizontal-outline',
          title: t.takingBack.moveTitle,
          tall: true,
          form: (
            <MoveSession
              from={clientId}
              onMove={({ id, name }) => takeAway(() => editor.moveTo(id), t.takingBack.moved(name))}
            />
          ),
        },
        ...takingBackActions(t, props),
      ]}
      deletion={{
        title: t.sessions.deleteTitle,
        detail: t.sessions.deleteDetail + histories + drafts,
        run: () => leaveAfter(editor.remove, t.sessions.deleted),
        toBin: hasRecord ? () => takeAway(editor.toBin, t.bin.moved) : undefined,
      }}
    />
  );
}
