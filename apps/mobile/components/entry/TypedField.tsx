import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { TOUCH_TARGET } from '@/lib/tokens';
import { useWords } from '@/store/preferences';
import type { PickerProps } from './picker';
import { PickerButton } from './PickerButton';

interface Props extends TextFieldProps {
  mode: PickerProps['mode'];
  /** Where the picker opens. Without it there is none, as no Gregorian picker can hold a lunar date. */
  pickFrom?: string | PickerProps['startAt'];
  onPick: (text: string) => void;
  /** Adds a key that swaps the number pad for letters, which 음력 or 인시 need. It is told to focus the field again. */
  onKeyboardSwap?: () => void;
}

/** A date or time that is typed, with the picker beside it. */
export function TypedField({ mode, pickFrom, onPick, onKeyboardSwap, ...field }: Props) {
  const t = useWords();
  const [words, setWords] = useState(false);
  const label = mode === 'date' ? t.entry.pickDate : t.entry.pickTime;
  const other = words ? 'digits' : 'words';
  const swap = () => {
    setWords(!words);
    onKeyboardSwap?.();
  };
  return (
    <TextField
      inputMode={words ? 'text' : 'decimal'}
      autoCorrect={false}
      autoCapitalize="none"
      placeholder={mode === 'date' ? t.entry.dateExample : t.entry.timeExample}
      trailing={
        (onKeyboardSwap || pickFrom) && (
          <Row gap="none">
            {onKeyboardSwap && (
              <Touchable aria-label={t.entry.keyboards[other]} onPress={swap} style={styles.key}>
                <Text variant="label" tone="secondary" center dense>
                  {t.entry.keyboardKeys[other]}
                </Text>
              </Touchable>
            )}
            {pickFrom && (
              <PickerButton
                {...{ mode, label, onPick }}
                startAt={typeof pickFrom === 'string' ? () => pickFrom : pickFrom}
              />
            )}
          </Row>
        )
      }
      {...field}
    />
  );
}

const styles = StyleSheet.create({ key: { width: TOUCH_TARGET, justifyContent: 'center' } });
