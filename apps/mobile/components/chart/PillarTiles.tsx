import type { Pillar, Position } from '@saju/engine';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/components/ui/theme';
import { characterOf, PARTS } from '@/lib/chart/characters';
import { tileShape } from '@/lib/chart/tile';
import { useWords } from '@/store/preferences';
import { TILE_GAP, Tiles } from './Tiles';

interface Props {
  pillar: Pillar | undefined;
  size: number;
  /** Its place in a chart. A pillar of luck has none. */
  position?: Position;
  /** Stem beside branch, rather than above it. For small tiles. */
  across?: boolean;
  /** Ringed, as differing from another chart. */
  marked?: boolean;
  /** Today's, in a row of luck. */
  current?: boolean;
}

export function PillarTiles({ pillar, size, position, across, marked, current }: Props) {
  const t = useWords();
  const theme = useTheme();
  const characters = PARTS.map((part) => pillar && characterOf(t, part, pillar[part]));
  const place = position ? t.vocabulary.positions[position] : '';
  const spoken = PARTS.map(
    (part, index) =>
      `${place}${place && `${t.vocabulary.parts[part]}, `}${characters[index]?.spoken ?? t.chart.unknown}`,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={[...spoken, marked && t.verify.differs, current && t.chart.current].filter(Boolean).join('; ')}
      testID={position && `pillar-${position}`}
      style={[styles.pillar, across && styles.across]}
    >
      <Tiles {...{ characters, size, theme }} />
      {marked && (
        <View style={[styles.ring, { borderRadius: tileShape(size).corner + 4, borderColor: theme.colors.accent }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pillar: { gap: TILE_GAP },
  across: { flexDirection: 'row' },
  ring: { position: 'absolute', inset: -4, borderWidth: 2 },
});
