// The ways back from a slip that every editor has.
import type { FieldValues } from 'react-hook-form';
import type { Action } from '@/components/ui/ActionsDrawer';
import { Button } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Confirm';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/components/ui/Toasts';
import { dateAndTime } from '@/lib/format';
import type { NoteField } from '@/lib/forms/session-form';
import type { Words } from '@/lib/i18n';
import type { DraftedForm } from '@/store/sessions/drafted-form';
import { useWords } from '@/store/preferences';
import { EarlierTexts } from './EarlierTexts';
import type { Saving } from './use-saving';

export interface TakingBackProps<Values extends FieldValues> {
  recordId: string;
  editor: DraftedForm<Values>;
  saving: Saving;
  /** Starts the editor afresh from what is stored. */
  reopen: () => Promise<unknown>;
  onClose: () => void;
}

function DiscardChanges<Values extends FieldValues>({ editor, saving, reopen, onClose }: TakingBackProps<Values>) {
  const t = useWords();
  const discard = () => editor.discard(editor.isStored() ? reopen : saving.leave);
  return (
    <Confirm detail={t.takingBack.discardDetail} action={t.takingBack.discard} onConfirm={discard} onCancel={onClose} />
  );
}

/** The rows of an editor's menu. */
export function takingBackActions<Values extends FieldValues>(t: Words, props: TakingBackProps<Values>): Action[] {
  const { recordId, editor, saving, reopen, onClose } = props;
  // What is on the screen is saved first, and so becomes an earlier version itself.
  async function bringBack(field: NoteField, text: string) {
    if (!(await saving.settle(true))) return onClose();
    await editor.replace(field, text, reopen);
    toast(t.takingBack.broughtBack);
  }
  return [
    {
      icon: 'arrow-undo-outline',
      title: t.takingBack.earlierVersions,
      tall: true,
      form: <EarlierTexts recordId={recordId} onBringBack={bringBack} />,
    },
    { icon: 'close-circle-outline', title: t.takingBack.discard, form: <DiscardChanges {...props} /> },
  ];
}

/** Says that the text on the screen is not the saved one. */
export function LeftoverDraft({ since, onDiscard }: { since: string; onDiscard: () => void }) {
  const t = useWords();
  return (
    <Notice kind="caution" text={t.takingBack.leftover(dateAndTime(since))}>
      <Button kind="quiet" label={t.takingBack.discard} onPress={onDiscard} />
    </Notice>
  );
}
