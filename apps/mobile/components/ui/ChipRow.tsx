import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import type { Ref } from 'react';
import { space } from '@/lib/tokens';
import { useRoom, useTheme } from './theme';

interface Props extends ScrollViewProps {
  /** It stands within the screen's side margins, and still scrolls to the screen's edges. */
  inGutter?: boolean;
  ref?: Ref<ScrollView>;
}

/** One line of chips, which scrolls sideways. A mouse needs the scroll bar, and in the side list they wrap. */
export function ChipRow({ inGutter, ...props }: Props) {
  const { desk, narrow } = useTheme();
  const room = useRoom();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={desk}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, inGutter && styles.wide]}
      contentContainerStyle={[styles.content, desk && narrow && { width: room, flexWrap: 'wrap' }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  wide: { marginHorizontal: -space.gutter },
  content: { columnGap: space.sm, paddingHorizontal: space.gutter, alignItems: 'center' },
});
