import { useState } from 'react';
import { Confirm } from '@/components/ui/Confirm';
import { toast } from '@/components/ui/Toasts';
import type { Person } from '@/lib/phrases/particulars';
import { type Phrase, usePhraseWriting } from '@/store/phrases/phrases';
import { useWords } from '@/store/preferences';
import { PhraseForm, type Typed } from './PhraseForm';

/** Editing one phrase, as the props of a drawer. */
export function usePhraseEditing(onEnd?: () => void, people?: Person[]) {
  const t = useWords();
  const { save, remove } = usePhraseWriting();
  const [editing, setEditing] = useState<{ first: Typed; typed: Typed; phrase?: Phrase }>();
  const [deleting, setDeleting] = useState(false);
  const start = (first: Typed, phrase?: Phrase) => setEditing({ first, typed: first, phrase });
  if (!editing) return { start };

  const { first, typed, phrase } = editing;
  const goOn = () => setDeleting(false);
  function end() {
    goOn();
    setEditing(undefined);
    onEnd?.();
  }
  const drawer = {
    tall: !deleting,
    title: phrase ? t.phrases.edit : t.phrases.add,
    onClose: deleting ? goOn : end,
    children: deleting ? (
      <Confirm
        detail={t.phrases.deleteDetail}
        action={t.common.delete}
        onConfirm={() => phrase && remove(phrase.id).then(end)}
        onCancel={goOn}
      />
    ) : (
      <PhraseForm
        {...{ first, typed, people }}
        onChange={(changed) => setEditing({ ...editing, typed: changed })}
        onSave={() =>
          save(typed, phrase)
            .then(end)
            .then(() => toast(t.phrases.saved))
        }
        onDelete={phrase && (() => setDeleting(true))}
      />
    ),
  };
  return { start, drawer };
}
