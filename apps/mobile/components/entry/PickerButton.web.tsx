import { useRef } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { FIRST_DATE, LAST_DATE, PICKER_ICONS, type PickerProps } from './picker';

/** The browser's own picker, which opens from an input that is never seen. */
export function PickerButton({ mode, label, startAt, onPick }: PickerProps) {
  const input = useRef<HTMLInputElement>(null);
  const open = () => {
    if (!input.current) return;
    input.current.value = startAt();
    input.current.showPicker();
  };
  return (
    <View>
      <input
        ref={input}
        aria-hidden
        tabIndex={-1}
        type={mode}
        {...(mode === 'date' && { min: FIRST_DATE, max: LAST_DATE })}
        onChange={({ target }) => target.value && onPick(target.value)}
        style={{ position: 'absolute', inset: 0, width: '100%', opacity: 0, pointerEvents: 'none' }}
      />
      <IconButton bare icon={PICKER_ICONS[mode]} label={label} onPress={open} />
    </View>
  );
}
