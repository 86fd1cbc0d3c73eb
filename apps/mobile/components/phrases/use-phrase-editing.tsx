import { useState } from 'react';
import { Confirm } from '@/components/ui/Confirm';
import { toast } from '@/components/ui/Toasts';
import type { Person } from '@/lib/phrases/particulars';
import { type Phrase, usePhraseWriting } from '@/store/phrases/phrases';
import { useWords } from '@/store/preferences';
import { PhraseForm, type Typed } from './PhraseForm';

/** Editing one phrase, as the props of a drawer. Closing it asks before what was typed is lost. */
export function usePhraseEditing(onEnd?: () => void, people?: Person[]) {
  const t = useWords();
  const { save, remove } = usePhraseWriting();
  const [editing, setEditing] = useState<{ first: Typed; typed: Typed; phrase?: Phrase }>();
  const [asking, setAsking] = useState<'discard' | 'delete'>();
  const start = (first: Typed, phrase?: Phrase) => setEditing({ first, typed: first, phrase });
  if (!editing) return { start };

  const { first, typed, phrase } = editing;
  const goOn = () => setAsking(undefined);
  function end() {
    goOn();
    setEditing(undefined);
    onEnd?.();
  }
  const questions = {
    discard: { detail: t.takingBack.discardDetail, action: t.takingBack.discard, onConfirm: end },
    delete: {
      detail: t.phrases.deleteDetail,
      action: t.common.delete,
      onConfirm: () => phrase && remove(phrase.id).then(end),
    },
  };
  const isChanged = typed.name !== first.name || typed.text !== first.text;
  const drawer = {
    tall: !asking,
    title: phrase ? t.phrases.edit : t.phrases.add,
    onClose: () => (asking ? goOn() : isChanged ? setAsking('discard') : end()),
    children: asking ? (
      <Confirm {...questions[asking]} onCancel={goOn} />
    ) : (
      <PhraseForm
        {...{ typed, people }}
        onChange={(changed) => setEditing({ ...editing, typed: changed })}
        onSave={() =>
          save(typed, phrase)
            .then(end)
            .then(() => toast(t.phrases.saved))
        }
        onDelete={phrase && (() => setAsking('delete'))}
      />
    ),
  };
  return { start, drawer };
}
