import { TEXT_LIMITS } from '@saju/records';
import { useState } from 'react';
import { useNoteHeight } from '@/components/sessions/use-note-height';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { useAskBeforeClosing } from '@/components/ui/Drawer';
import { DrawerFooter } from '@/components/ui/DrawerFooter';
import { Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Scroll } from '@/components/ui/Scroll';
import { TextField } from '@/components/ui/TextField';
import { useCaret } from '@/components/ui/use-caret';
import { lengthProblem } from '@/lib/format';
import { BLANKS } from '@/lib/phrases/blanks';
import { insertionAt, withInsertion } from '@/lib/phrases/insertion';
import { namesIn } from '@/lib/phrases/names';
import { particularsIn, type Person } from '@/lib/phrases/particulars';
import { useAction } from '@/store/data/action';
import { useWords } from '@/store/preferences';

export type Typed = { name: string; text: string };

interface Props {
  /** As it was opened. */
  first: Typed;
  typed: Typed;
  onChange: (typed: Typed) => void;
  /** People who must not go with it to other clients. */
  people?: Person[];
  onSave: () => Promise<unknown>;
  onDelete?: () => void;
}

/** The body of a tall drawer. */
export function PhraseForm({ first, typed, onChange, people = [], onSave, onDelete }: Props) {
  const t = useWords();
  const { name, text } = typed;
  useAskBeforeClosing(name !== first.name || text !== first.text);
  const caret = useCaret();
  const [height, setViewport] = useNoteHeight(280);
  const [tried, setTried] = useState(false);
  const save = useAction(onSave);
  const named = namesIn(
    `${name}\n${text}`,
    people.map((one) => one.name),
  );
  const particulars = particularsIn(`${name}\n${text}`, people);
  const nameTooLong = lengthProblem(t, name.trim(), TEXT_LIMITS.phraseName);
  const textTooLong = lengthProblem(t, text, TEXT_LIMITS.note);
  function submit() {
    setTried(true);
    if (name.trim() && text.trim() && !nameTooLong && !textTooLong) save.run();
  }
  function addBlank(blank: string) {
    const insertion = insertionAt(text, caret.selectionIn(text).end, blank);
    onChange({ name, text: withInsertion(text, insertion) });
    caret.restartAt(insertion.caret);
  }
  return (
    <>
      <Scroll onHeight={setViewport}>
        <TextField
          autoFocus={!name}
          label={t.phrases.name}
          text={name}
          onChangeText={(changed) => onChange({ name: changed, text })}
          error={nameTooLong ?? (tried && !name.trim() ? t.form.nameMissing : undefined)}
        />
        <TextField
          {...{ ...caret.field, height, text }}
          label={t.phrases.text}
          hint={t.phrases.hint}
          onChangeText={(changed) => onChange({ name, text: changed })}
          error={textTooLong ?? (tried && !text.trim() ? t.phrases.textMissing : undefined)}
        />
        <Row wrap style={{ rowGap: 0 }}>
          {BLANKS.map((blank) => (
            <Chip
              key={blank}
              icon="add"
              label={t.phrases.blanks[blank]}
              onPress={() => addBlank(t.phrases.blanks[blank])}
            />
          ))}
        </Row>
        {onDelete && <Button kind="danger" label={t.common.delete} onPress={onDelete} />}
      </Scroll>
      <DrawerFooter problem={save.problem}>
        {named.length > 0 && <Notice kind="caution" text={t.phrases.namesLeft(named.join(', '))} />}
        {particulars.length > 0 && <Notice kind="caution" text={t.phrases.particularsLeft(particulars.join(', '))} />}
        <Button label={t.common.save} busy={save.busy} onPress={submit} />
      </DrawerFooter>
    </>
  );
}
