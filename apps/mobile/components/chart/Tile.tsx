import { StyleSheet, Text as NativeText, type TextStyle, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { Theme } from '@/components/ui/theme';
import type { Character } from '@/lib/chart/characters';
import { ELEMENT_COLORS, tileShape } from '@/lib/chart/tile';
import { HANJA_FONT } from '@/lib/tokens';

interface Props {
  /** Absent for an unknown hour. */
  character?: Character;
  size: number;
  theme: Theme;
}

function buildStyles({ scheme, colors }: Theme, size: number, character?: Character) {
  const { corner, hanjaSize, readingSize } = tileShape(size);
  const { fill, edge, ink } = character
    ? ELEMENT_COLORS[scheme][character.element]
    : { fill: 'transparent', edge: colors.track, ink: colors.muted };
  const text: TextStyle = { position: 'relative', includeFontPadding: false, textAlign: 'center', color: ink };
  const hanja: TextStyle = { ...text, fontFamily: character && HANJA_FONT, fontSize: hanjaSize };
  return {
    ground: readingSize > 0 && character && { fill, stroke: edge, rx: corner },
    ...StyleSheet.create({
      small: {
        ...hanja,
        width: size,
        height: size,
        lineHeight: size - 2,
        overflow: 'hidden',
        borderRadius: corner,
        borderWidth: 1,
        borderStyle: character ? 'solid' : 'dashed',
        borderColor: edge,
        backgroundColor: fill,
      },
      large: { width: size, height: size, justifyContent: 'center' },
      hanja: { ...hanja, lineHeight: hanjaSize * 1.15 },
      reading: { ...text, fontWeight: '700', fontSize: readingSize, lineHeight: readingSize * 1.2 },
      longReading: { fontSize: Math.min(readingSize, size / 4.8) },
    }),
  };
}

// A screen draws a hundred tiles in a dozen looks.
const looks = new Map<string, ReturnType<typeof buildStyles>>();

function stylesOf(theme: Theme, size: number, character?: Character) {
  const key = `${theme.scheme} ${size} ${character?.element}`;
  const styles = looks.get(key) ?? buildStyles(theme, size, character);
  looks.set(key, styles);
  return styles;
}

/** A stem or branch on the colour of its element. A small one is a single view. Whatever holds it says it aloud. */
export function Tile({ character, size, theme }: Props) {
  const styles = stylesOf(theme, size, character);
  const hanja = (
    <NativeText allowFontScaling={false} style={styles.ground ? styles.hanja : styles.small}>
      {character?.hanja ?? '?'}
    </NativeText>
  );
  if (!styles.ground) return hanja;
  const isLong = (character?.reading.length ?? 0) > 4;
  return (
    <View style={styles.large}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Rect x={0.5} y={0.5} width={size - 1} height={size - 1} {...styles.ground} />
      </Svg>
      {hanja}
      <NativeText allowFontScaling={false} style={[styles.reading, isLong && styles.longReading]}>
        {character?.reading}
      </NativeText>
    </View>
  );
}
