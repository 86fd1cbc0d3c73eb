import { type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from './theme';

export type OwnedInputProps = TextInputProps & { text: string; ref?: Ref<TextInput> };

/** When its colour or font size changes, a phone's input goes back to its `defaultValue`: that must then be the text. */
export function OwnedInput({ text, ...props }: OwnedInputProps) {
  const { scheme, scale } = useTheme();
  const look = `${scheme} ${scale}`;
  const [given, setGiven] = useState({ look, text });
  if (given.look !== look) setGiven({ look, text });
  return <TextInput defaultValue={given.text} {...props} />;
}
