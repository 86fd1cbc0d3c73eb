import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { Opened } from '@/components/ui/Scroll';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { lengthProblem, storedLength, withCommas } from '@/lib/format';
import { NOTE_LIMITS, type NoteField, noteLabel } from '@/lib/forms/session-form';
import { useWords } from '@/store/preferences';
import { AtFault } from './AtFault';

interface Props<Values extends FieldValues> extends Omit<TextFieldProps, 'label' | 'text'> {
  control: Control<Values>;
  name: NoteField & FieldPathByValue<Values, string>;
}

/** One text of an editor, with a counter if it is a text area. A keystroke redraws this field and nothing else. */
export function NoteInput<Values extends FieldValues>({ control, name, match, autoFocus, ...field }: Props<Values>) {
  const t = useWords();
  const { value, onChange, ref: register } = useController({ control, name }).field;
  const limit = NOTE_LIMITS[name];
  const input = (
    <TextField
      label={noteLabel(t, name)}
      aside={field.height ? `${withCommas(storedLength(value))} / ${withCommas(limit)}` : undefined}
      error={lengthProblem(t, value, limit)}
      text={value}
      onChangeText={onChange}
      // Both belong to the text as it was opened.
      {...(!field.revision && { match, autoFocus })}
      {...field}
    />
  );
  return <AtFault register={register}>{match ? <Opened asked>{input}</Opened> : input}</AtFault>;
}
