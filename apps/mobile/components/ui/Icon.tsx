import { StyleSheet, Text } from 'react-native';
import { ICON_FONT } from '@/lib/tokens';
import { ICONS } from './icons.generated';
import type { Tone } from './Text';
import { useTheme } from './theme';

export type IconName = keyof typeof ICONS;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Without it the icon is decoration, and a screen reader passes over it. */
  label?: string;
}

/** One character of Ionicons. The library's own component is three deep, and asks after its font each time it is drawn. */
export function Icon({ name, size = 20, tone = 'text', label }: Props) {
  return (
    <Text
      {...(label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true })}
      allowFontScaling={false}
      style={[styles.icon, { fontSize: size, color: useTheme().colors[tone] }]}
    >
      {String.fromCodePoint(ICONS[name])}
    </Text>
  );
}

const styles = StyleSheet.create({ icon: { fontFamily: ICON_FONT, fontWeight: 'normal', userSelect: 'none' } });
