import Ionicons from '@expo/vector-icons/Ionicons';
import type { Tone } from './Text';
import { useTheme } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decoration only: whatever holds an icon carries the label. */
export function Icon({ name, size = 20, tone = 'text' }: { name: IconName; size?: number; tone?: Tone }) {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme().colors[tone]} />;
}
