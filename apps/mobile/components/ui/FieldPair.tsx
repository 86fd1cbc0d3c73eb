import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '@/lib/tokens';
import { useTheme } from './theme';

/** Two fields on one line, or one under the other with large text. `share` is the first one's part of the width. */
export function FieldPair({ children, share = 0.5 }: { children: [ReactNode, ReactNode]; share?: number }) {
  const { large } = useTheme();
  return (
    <View style={large ? { gap: space.md } : { flexDirection: 'row', gap: space.sm }}>
      <View style={!large && { flex: share }}>{children[0]}</View>
      <View style={!large && { flex: 1 - share }}>{children[1]}</View>
    </View>
  );
}
