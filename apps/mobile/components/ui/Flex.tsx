import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/lib/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
}

const GAPS = StyleSheet.create(
  Object.fromEntries(Object.entries({ none: 0, ...space }).map(([name, gap]) => [name, { gap }])),
);

/** With `fill` it takes the room that its siblings leave. */
export function Column({ gap = 'md', fill, style, ...props }: Props & { fill?: boolean }) {
  return <View style={[GAPS[gap], fill && styles.fill, style]} {...props} />;
}

export function Row({ gap = 'sm', wrap, spread, style, ...props }: Props & { wrap?: boolean; spread?: boolean }) {
  return <View style={[styles.row, GAPS[gap], wrap && styles.wrap, spread && styles.spread, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
