import { Text } from 'react-native';
import { radius, typeScale } from '@/lib/tokens';
import { themedStyles } from './theme';

/** A person's initial in a circle. It is a single view, since every row of a list has one. */
export function Avatar({ name, hero }: { name: string; hero?: boolean }) {
  const styles = useStyles();
  const [initial = ''] = name;
  return (
    <Text aria-hidden allowFontScaling={false} style={hero ? styles.hero : styles.plain}>
      {initial.toUpperCase()}
    </Text>
  );
}

const circle = (size: number, { size: fontSize, weight }: (typeof typeScale)['title' | 'heading']) =>
  ({
    width: size,
    height: size,
    lineHeight: size,
    flexShrink: 0,
    fontSize,
    fontWeight: weight,
    textAlign: 'center',
    includeFontPadding: false,
    overflow: 'hidden',
    borderRadius: radius.pill,
  }) as const;

const useStyles = themedStyles(({ colors }) => ({
  plain: { ...circle(44, typeScale.heading), color: colors.accent, backgroundColor: colors.tint },
  hero: { ...circle(56, typeScale.title), color: colors.onPrimary, backgroundColor: colors.primary },
}));
