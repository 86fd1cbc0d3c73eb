import type { Pillars } from '@saju/engine';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { denseFontOf, themedStyles } from '@/components/ui/theme';
import { natalHeads, periodHeads } from '@/lib/chart/columns';
import type { Periods } from '@/lib/chart/periods';
import { radius, space, typeScale } from '@/lib/tokens';
import { useWords } from '@/store/preferences';
import { PillarTiles } from './PillarTiles';
import { TILE_GAP } from './Tiles';

interface Props {
  pillars: Pillars;
  periods?: Periods;
  size: number;
}

const [ABOVE, BETWEEN, BELOW] = [2, 1, space.xs + 1];

/** With small tiles of this size, and text at this scale. */
export const compactHeight = (size: number, scale: number) =>
  ABOVE + (denseFontOf('caption', scale).lineHeight ?? 0) + BETWEEN + 2 * size + TILE_GAP + BELOW;

/** The chosen periods and the four pillars as tiles alone, low enough to stay in view over something else. */
export function CompactChart({ pillars, periods, size }: Props) {
  const t = useWords();
  const styles = useStyles();
  const passing = periods ? periodHeads(t, periods) : [];
  const column = ({ key, position, short, pillar }: ReturnType<typeof natalHeads | typeof periodHeads>[number]) => (
    <View key={key} testID={`column-${key}`} style={styles.column}>
      <Text
        variant="caption"
        tone="muted"
        dense
        numberOfLines={1}
        style={[styles.title, t.language === 'en' && styles.english]}
      >
        {short}
      </Text>
      <PillarTiles {...{ position, pillar, size }} />
    </View>
  );
  return (
    <View style={styles.chart}>
      <View style={[styles.group, { flex: 4 }]}>{natalHeads(t, pillars).map(column)}</View>
      {periods && <View style={[styles.group, styles.luck, { flex: passing.length }]}>{passing.map(column)}</View>}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  chart: { flexDirection: 'row-reverse', flexGrow: 1, flexShrink: 1 },
  group: { flexDirection: 'row', paddingTop: ABOVE, paddingBottom: BELOW },
  luck: { borderRadius: radius.field, backgroundColor: colors.tint },
  // A title may reach a little into its neighbours' columns.
  title: { minWidth: 60, maxWidth: 60, flexShrink: 0, textAlign: 'center', fontWeight: '500' },
  // Longer, and with no room to grow.
  english: { fontSize: typeScale.caption.size, letterSpacing: -0.4 },
  column: { flex: 1, alignItems: 'center', gap: BETWEEN },
}));
