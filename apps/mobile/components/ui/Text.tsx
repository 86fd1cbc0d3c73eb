import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { unbroken } from '@/lib/platform/unbroken';
import { typeScale, type TypeStyle } from '@/lib/tokens';
import { denseFontOf, fontOf, themedStyles } from './theme';

const TONES = ['text', 'secondary', 'muted', 'accent', 'onPrimary', 'danger', 'caution', 'page'] as const;
export type Tone = (typeof TONES)[number];

interface Props extends TextProps {
  variant?: TypeStyle;
  tone?: Tone;
  center?: boolean;
  /** For text in a grid whose columns cannot widen: it grows with the system's size, but only so far. */
  dense?: boolean;
}

export function Text({ variant = 'body', tone = 'text', center, dense, style, children, ...props }: Props) {
  const styles = useStyles();
  return (
    <NativeText
      allowFontScaling={false}
      lineBreakStrategyIOS="hangul-word"
      style={[styles.base, styles[dense ? `dense ${variant}` : variant], styles[tone], center && styles.center, style]}
      {...props}
    >
      {unbroken(children)}
    </NativeText>
  );
}

const useStyles = themedStyles<Record<string, TextStyle>>(({ colors, scale }) => ({
  base: { flexShrink: 1 },
  center: { textAlign: 'center' },
  ...Object.fromEntries(TONES.map((tone) => [tone, { color: colors[tone] }])),
  ...Object.fromEntries(
    (Object.keys(typeScale) as TypeStyle[]).flatMap((variant) => [
      [variant, fontOf(variant, scale)],
      [`dense ${variant}`, denseFontOf(variant, scale)],
    ]),
  ),
}));
