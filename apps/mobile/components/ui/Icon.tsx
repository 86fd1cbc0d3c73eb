import Ionicons from '@expo/vector-icons/Ionicons';
import type { Tone } from './Text';
import { useTheme } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Without it the icon is decoration, and a screen reader passes over it. */
  label?: string;
}

export function Icon({ name, size = 20, tone = 'text', label }: Props) {
  return (
    <Ionicons
      {...(label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true })}
      name={name}
      size={size}
      color={useTheme().colors[tone]}
    />
  );
}
