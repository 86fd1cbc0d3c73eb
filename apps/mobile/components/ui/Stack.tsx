import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/lib/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

const gapOf = (gap: NonNullable<Props['gap']>) => ({ gap: gap === 'none' ? 0 : space[gap] });

export function Column({ gap = 'md', fill, style, ...props }: Props) {
  return <View style={[gapOf(gap), fill && styles.fill, style]} {...props} />;
}

export function Row({ gap = 'sm', fill, wrap, spread, style, ...props }: Props & { wrap?: boolean; spread?: boolean }) {
  return (
    <View
      style={[styles.row, gapOf(gap), fill && styles.fill, wrap && styles.wrap, spread && styles.spread, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
