import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Scroll } from '@/components/ui/Scroll';
import { Drawer } from '@/components/ui/Drawer';
import { useTheme } from '@/components/ui/theme';
import { useWords } from '@/store/preferences';
import { pickedText, PICKER_ICONS, pickerOptions, type PickerProps } from './picker';

/** On iOS the picker is a view, shown here in a drawer. */
export function PickerButton({ mode, label, startAt, onPick }: PickerProps) {
  const t = useWords();
  const { scheme } = useTheme();
  const [turnedTo, setTurnedTo] = useState<string>();
  const close = () => setTurnedTo(undefined);
  return (
    <>
      <IconButton bare icon={PICKER_ICONS[mode]} label={label} onPress={() => setTurnedTo(startAt())} />
      {turnedTo && (
        <Drawer title={label} onClose={close}>
          <Scroll>
            <DateTimePicker
              {...pickerOptions(mode, turnedTo)}
              display="spinner"
              locale={t.language}
              themeVariant={scheme}
              onValueChange={(_event, date) => setTurnedTo(pickedText(mode, date))}
              style={{ alignSelf: 'center' }}
            />
            <Button
              label={t.common.done}
              onPress={() => {
                close();
                onPick(turnedTo);
              }}
            />
          </Scroll>
        </Drawer>
      )}
    </>
  );
}
