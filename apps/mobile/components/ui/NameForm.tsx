import { useState } from 'react';
import { lengthProblem } from '@/lib/format';
import { useAction } from '@/store/data/action';
import { useWords } from '@/store/preferences';
import { Button } from './Button';
import { useAskBeforeClosing } from './Drawer';
import { Scroll } from './Scroll';
import { TextField } from './TextField';

interface Props {
  label: string;
  hint?: string;
  name?: string;
  limit: number;
  optional?: boolean;
  /** The button's label, if not Save. */
  action?: string;
  onSave: (name: string) => Promise<unknown>;
}

/** The body of a drawer that asks for one name. */
export function NameForm({ label, hint, name = '', limit, optional, action, onSave }: Props) {
  const t = useWords();
  const [typed, setTyped] = useState(name);
  const [tried, setTried] = useState(false);
  const save = useAction(onSave);
  const text = typed.trim();
  useAskBeforeClosing(text !== name.trim());
  const missing = !optional && !text;
  const tooLong = lengthProblem(t, text, limit);
  const submit = () => {
    setTried(true);
    if (!missing && !tooLong) save.run(text);
  };
  return (
    <Scroll>
      <TextField
        autoFocus
        label={label}
        hint={hint}
        text={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        returnKeyType="done"
        error={tooLong ?? (tried && missing ? t.form.nameMissing : save.problem)}
      />
      <Button label={action ?? t.common.save} onPress={submit} busy={save.busy} />
    </Scroll>
  );
}
