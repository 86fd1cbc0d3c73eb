import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { IconButton } from '@/components/ui/IconButton';
import { pickedText, PICKER_ICONS, pickerOptions, type PickerProps } from './picker';

/** On Android the picker is the system's dialog. */
export function PickerButton({ mode, label, startAt, onPick }: PickerProps) {
  const open = () =>
    DateTimePickerAndroid.open({
      ...pickerOptions(mode, startAt()),
      display: 'spinner',
      onValueChange: (_event, date) => onPick(pickedText(mode, date)),
    });
  return <IconButton bare icon={PICKER_ICONS[mode]} label={label} onPress={open} />;
}
