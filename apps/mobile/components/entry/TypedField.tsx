import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useWords } from '@/store/preferences';
import type { PickerProps } from './picker';
import { PickerButton } from './PickerButton';

interface Props extends TextFieldProps {
  mode: PickerProps['mode'];
  /** Where the picker opens. Without it there is none, as no Gregorian picker can hold a lunar date. */
  pickFrom?: string;
  onPick: (text: string) => void;
}

/** A date or time that is typed, with the picker beside it. */
export function TypedField({ mode, pickFrom, onPick, ...field }: Props) {
  const t = useWords();
  const label = mode === 'date' ? t.entry.pickDate : t.entry.pickTime;
  return (
    <TextField
      inputMode="decimal"
      autoCorrect={false}
      placeholder={mode === 'date' ? 'YYYYMMDD' : 'HHMM'}
      trailing={pickFrom && <PickerButton {...{ mode, label, onPick }} value={pickFrom} />}
      {...field}
    />
  );
}
