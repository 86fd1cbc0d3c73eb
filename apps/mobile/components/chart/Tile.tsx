import { StyleSheet, Text as NativeText, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '@/components/ui/theme';
import type { Character } from '@/lib/chart/characters';
import { ELEMENT_COLORS, tileShape } from '@/lib/chart/tile';
import { HANJA_FONT } from '@/lib/tokens';

interface Props {
  /** Absent for an unknown hour. */
  character?: Character;
  size: number;
}

/** A stem or branch on the colour of its element. Whatever holds it says it aloud. */
export function Tile({ character, size }: Props) {
  const { scheme, colors } = useTheme();
  const { corner, hanjaSize, readingSize } = tileShape(size);
  const { fill, edge, ink } = character
    ? ELEMENT_COLORS[scheme][character.element]
    : { fill: 'none', edge: colors.track, ink: colors.muted };
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Rect
          x={0.5}
          y={0.5}
          width={size - 1}
          height={size - 1}
          rx={corner}
          fill={fill}
          stroke={edge}
          strokeDasharray={character ? undefined : '3 3'}
        />
      </Svg>
      <NativeText
        allowFontScaling={false}
        style={[
          character && styles.hanja,
          styles.text,
          { color: ink, fontSize: hanjaSize, lineHeight: hanjaSize * 1.15 },
        ]}
      >
        {character?.hanja ?? '?'}
      </NativeText>
      {character && readingSize > 0 && (
        <NativeText
          allowFontScaling={false}
          style={[styles.text, styles.reading, { color: ink, fontSize: readingSize, lineHeight: readingSize * 1.2 }]}
        >
          {character.reading}
        </NativeText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  text: { position: 'relative', includeFontPadding: false },
  hanja: { fontFamily: HANJA_FONT },
  reading: { fontWeight: '700' },
});
