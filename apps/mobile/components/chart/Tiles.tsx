import { StyleSheet, Text, type TextStyle } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { Theme } from '@/components/ui/theme';
import type { Character } from '@/lib/chart/characters';
import { ELEMENT_COLORS, tileShape } from '@/lib/chart/tile';
import { HANJA_FONT } from '@/lib/tokens';

export const TILE_GAP = 3;

/** The Hanja font's own line, in ems. iOS does not centre a character in a shorter one. */
const FONT_LINE = 1.44;

/** Without a reading, the Hanja's own box is the tile. */
interface Look {
  hanja: TextStyle;
  reading?: TextStyle;
}

function buildLook({ scheme, colors }: Theme, size: number, character?: Character): Look {
  const { corner, hanjaSize, readingSize } = tileShape(size);
  const { fill, edge, ink } = character
    ? ELEMENT_COLORS[scheme][character.element]
    : { fill: 'transparent', edge: colors.track, ink: colors.muted };
  const text: TextStyle = { width: size, includeFontPadding: false, textAlign: 'center', color: ink };
  const hanja: TextStyle = { ...text, fontFamily: character && HANJA_FONT, fontSize: hanjaSize };
  if (!character || readingSize === 0) {
    const borderStyle = character ? 'solid' : 'dashed';
    const ground: TextStyle = { borderRadius: corner, borderWidth: 1, borderColor: edge, backgroundColor: fill };
    return StyleSheet.create({
      hanja: { ...hanja, ...ground, borderStyle, height: size, lineHeight: size - 2, overflow: 'hidden' },
    });
  }
  // Larger than on paper: no text in a chart is under 12, or 11 for a long English reading.
  const readingFont = Math.max(12, Math.round(size * 0.21));
  const [hanjaLine, readingLine] = [Math.round(hanjaSize * 1.15), Math.round(readingFont * 1.2)];
  const margin = (size - hanjaLine - readingLine) / 2;
  const spill = Math.ceil((hanjaSize * FONT_LINE - hanjaLine) / 2);
  const line = hanjaLine + 2 * spill;
  return StyleSheet.create({
    hanja: { ...hanja, height: line, lineHeight: line, marginTop: margin - spill, marginBottom: -spill },
    reading: {
      ...text,
      height: readingLine,
      lineHeight: readingLine,
      marginTop: -TILE_GAP,
      marginBottom: margin,
      fontWeight: '700',
      ...(isLong(character)
        ? { fontSize: Math.max(11, Math.floor(size / 4.8)), fontWeight: '500', letterSpacing: -0.3 }
        : { fontSize: readingFont }),
    },
  });
}

/** "byeong" */
const isLong = (character?: Character) => character !== undefined && character.reading.length > 4;

// A screen draws a hundred tiles in a dozen looks.
const looks = new Map<string, Look>();

function lookOf(theme: Theme, size: number, character?: Character) {
  const key = `${theme.scheme} ${size} ${character?.element} ${isLong(character)}`;
  const look = looks.get(key) ?? buildLook(theme, size, character);
  looks.set(key, look);
  return look;
}

interface Props {
  /** Absent for an unknown hour. */
  characters: (Character | undefined)[];
  size: number;
  theme: Theme;
}

/** One drawing under a column of large tiles. */
function Grounds({ characters, size, theme }: Props) {
  const { corner } = tileShape(size);
  return (
    <Svg width={size} height={2 * size + TILE_GAP} style={StyleSheet.absoluteFill}>
      {characters.map((character, index) => {
        const colors = character && ELEMENT_COLORS[theme.scheme][character.element];
        const y = index * (size + TILE_GAP) + 0.5;
        return (
          <Rect
            key={index}
            x={0.5}
            y={y}
            width={size - 1}
            height={size - 1}
            rx={corner}
            fill={colors?.fill}
            stroke={colors?.edge}
          />
        );
      })}
    </Svg>
  );
}

/** A stem and a branch on the colours of their elements. A small tile is one text; large ones stand in a column. */
export function Tiles({ characters, size, theme }: Props) {
  return (
    <>
      {lookOf(theme, size, characters[0]).reading && <Grounds {...{ characters, size, theme }} />}
      {characters.flatMap((character, index) => {
        const { hanja, reading } = lookOf(theme, size, character);
        return [
          <Text key={index} allowFontScaling={false} style={hanja}>
            {character?.hanja ?? '?'}
          </Text>,
          reading && (
            <Text key={`reading ${index}`} allowFontScaling={false} style={reading}>
              {character?.reading}
            </Text>
          ),
        ];
      })}
    </>
  );
}
