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
import type { DraftedForm } from '@/store/drafted-form';
import { useWords } from '@/store/preferences';
import { EarlierTexts } from './EarlierTexts';
import type { Saving } from './use-saving';

export interface SlipProps<Values extends FieldValues> {
  recordId: string;
  editor: DraftedForm<Values>;
  saving: Saving;
  /** Starts the editor afresh from what is stored. */
  reopen: () => Promise<unknown>;
  onClose: () => void;
}

function DiscardChanges<Values extends FieldValues>({ editor, saving, reopen, onClose }: SlipProps<Values>) {
  const t = useWords();
  const discard = () => editor.discard(editor.isStored() ? reopen : saving.leave);
  return <Confirm detail={t.slips.discardDetail} action={t.slips.discard} onConfirm={discard} onCancel={onClose} />;
}

/** The rows of an editor's menu. */
export function slipActions<Values extends FieldValues>(t: Words, props: SlipProps<Values>): (Action | false)[] {
  const { recordId, editor, saving, reopen, onClose } = props;
  // What is on the screen is saved first, and so becomes an earlier version itself.
  async function bringBack(field: NoteField, text: string) {
    if (!(await saving.settle(true))) return onClose();
    await editor.replace(field, text, reopen);
    toast(t.slips.broughtBack);
  }
  return [
    editor.isStored() && {
      icon: 'arrow-undo-outline',
      title: t.slips.earlierVersions,
      tall: true,
      form: <EarlierTexts recordId={recordId} onBringBack={bringBack} />,
    },
    { icon: 'close-circle-outline', title: t.slips.discard, form: <DiscardChanges {...props} /> },
  ];
}

/** Says that the text on the screen is not the saved one. */
export function LeftoverDraft({ since, onDiscard }: { since: string; onDiscard: () => void }) {
  const t = useWords();
  return (
    <Notice kind="caution" text={t.slips.leftover(dateAndTime(since))}>
      <Button kind="quiet" label={t.slips.discard} onPress={onDiscard} />
    </Notice>
  );
}
