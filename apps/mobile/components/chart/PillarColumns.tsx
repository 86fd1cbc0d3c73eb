import { StyleSheet, Text as NativeText, View, type ViewProps } from 'react-native';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { fontOf, themedStyles, useTheme } from '@/components/ui/theme';
import type { Character } from '@/lib/chart/characters';
import type { ChartColumn } from '@/lib/chart/columns';
import { ELEMENT_COLORS } from '@/lib/chart/tile';
import { dotted } from '@/lib/format';
import { HANJA_FONT, space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';
import { PillarTiles } from './PillarTiles';

interface Props extends ViewProps {
  columns: ChartColumn[];
  size: number;
  columnWidth: number;
}

/** Below this, English words are set smaller and may break. */
const ROOMY_COLUMN = 68;

function HiddenStems({ stems }: { stems: Character[] }) {
  const t = useWords();
  const styles = useHanjaStyles();
  const label = `${t.chart.hiddenStems}: ${stems.map(({ spoken }) => spoken).join('; ')}`;
  return (
    <View accessible role="img" aria-label={label} style={plain.hidden}>
      {stems.map(({ hanja, element }) => (
        <NativeText key={hanja} allowFontScaling={false} style={styles[element]}>
          {hanja}
        </NativeText>
      ))}
    </View>
  );
}

const notesOf = ({ reading }: ChartColumn, isVoid: string) =>
  reading ? [reading.stage, ...(reading.void ? [isVoid] : []), ...reading.stars] : [];

function Grid({ columns, size, columnWidth, style, ...props }: Props) {
  const t = useWords();
  const styles = useStyles();
  const english = t.language === 'en';
  const tight = english && columnWidth < ROOMY_COLUMN;
  const fit = (text = '') => (tight ? t.vocabulary.breakable(text) : text);
  const god = (name: string) => fit(name.replace(' ', '\n'));
  const word = { center: true, variant: english ? 'micro' : 'label' } as const;
  const godStyle = [english && styles.twoLines, tight && styles.tight];
  return (
    <View style={[plain.grid, style]} {...props}>
      {columns.map((column) => {
        const { key, position, title, pillar, reading } = column;
        return (
          <View key={key} testID={`column-${key}`} style={[plain.column, { width: columnWidth }]}>
            <Text variant={english ? 'micro' : 'caption'} tone="muted" numberOfLines={1} style={tight && styles.tight}>
              {title}
            </Text>
            <Text {...word} tone={position === 'day' ? 'accent' : 'text'} style={godStyle}>
              {god(reading?.stemGod ?? t.chart.unknown)}
            </Text>
            <PillarTiles {...{ position, pillar, size }} />
            {reading && (
              <>
                <Text {...word} style={godStyle}>
                  {god(reading.branchGod)}
                </Text>
                <HiddenStems stems={reading.hidden} />
                <Text variant="micro" tone="muted" center style={[styles.notes, tight && styles.tight]}>
                  {fit(notesOf(column, t.chart.void).join('\n'))}
                </Text>
              </>
            )}
          </View>
        );
      })}
    </View>
  );
}

/** Large text cannot stand in columns: the tiles keep their order, and each pillar's words get a line. */
function Listed({ columns, size, columnWidth, style, ...props }: Props) {
  const t = useWords();
  return (
    <Column style={[plain.listed, style]} {...props}>
      <View style={plain.grid}>
        {columns.map(({ key, position, pillar }) => (
          <View key={key} style={[plain.column, { width: columnWidth }]}>
            <PillarTiles {...{ position, pillar, size }} />
          </View>
        ))}
      </View>
      {columns.map((column) => {
        const { key, title, reading } = column;
        return (
          <View key={key} testID={`column-${key}`} style={plain.line}>
            <Row wrap>
              <Text variant="strong">{title}</Text>
              {reading && <HiddenStems stems={reading.hidden} />}
            </Row>
            <Text variant="detail">
              {reading ? dotted(reading.stemGod, reading.branchGod, ...notesOf(column, t.chart.void)) : t.chart.unknown}
            </Text>
          </View>
        );
      })}
    </Column>
  );
}

/** Pillars side by side, each with its ten gods, hidden stems, stage and stars. */
export function PillarColumns(props: Props) {
  return useTheme().large ? <Listed {...props} /> : <Grid {...props} />;
}

const plain = StyleSheet.create({
  hidden: { flexDirection: 'row' },
  grid: { flexDirection: 'row', justifyContent: 'center', paddingVertical: space.xs },
  column: { alignItems: 'center', gap: 2 },
  listed: { paddingBottom: space.sm },
  line: { paddingHorizontal: space.sm },
});

const useHanjaStyles = themedStyles(({ scheme, scale }) =>
  Object.fromEntries(
    Object.entries(ELEMENT_COLORS[scheme]).map(([element, { text }]) => [
      element,
      { ...fontOf('detail', scale), fontFamily: HANJA_FONT, color: text },
    ]),
  ),
);

const useStyles = themedStyles(({ scale }) => {
  const { fontSize = 0, lineHeight = 0 } = fontOf('micro', scale);
  return {
    // English gods take one line or two, and every column leaves room for two so that the tiles stay level.
    twoLines: { minHeight: 2 * lineHeight },
    tight: { fontSize: fontSize - 1, fontWeight: '500', letterSpacing: -0.3, maxWidth: '100%' },
    notes: { lineHeight: lineHeight + 1 },
  };
});
