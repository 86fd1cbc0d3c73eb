import { Text as NativeText, StyleSheet, View, type ViewProps } from 'react-native';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { fontOf, themedStyles } from '@/components/ui/theme';
import type { Character } from '@/lib/chart/characters';
import type { ChartColumn } from '@/lib/chart/columns';
import { ELEMENT_COLORS } from '@/lib/chart/tile';
import { dotted } from '@/lib/format';
import { HANJA_FONT, space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';
import { God } from './God';
import { PillarTiles } from './PillarTiles';

interface Props extends ViewProps {
  columns: ChartColumn[];
  size: number;
  columnWidth: number;
}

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

const starsOf = ({ reading }: ChartColumn, isVoid: string) =>
  reading ? [...(reading.void ? [isVoid] : []), ...reading.stars] : [];

function Grid({ columns, size, columnWidth, style, ...props }: Props) {
  const t = useWords();
  const styles = useStyles();
  const variant = t.language === 'en' ? 'micro' : 'caption';
  const withStars = columns.some((column) => starsOf(column, t.chart.void).length > 0);
  return (
    <View style={[plain.grid, style]} {...props}>
      {columns.map((column) => {
        const { key, position, title, pillar, reading } = column;
        return (
          <View key={key} testID={`column-${key}`} style={[plain.column, { width: columnWidth }]}>
            <Text variant="caption" tone="muted" numberOfLines={1} style={plain.title}>
              {title}
            </Text>
            <God name={reading?.stemGod ?? t.chart.unknown} tone={position === 'day' ? 'accent' : 'text'} />
            <PillarTiles {...{ position, pillar, size }} />
            {reading && (
              <>
                <God name={reading.branchGod} />
                <HiddenStems stems={reading.hidden} />
                <Text variant={variant} tone="secondary" center style={styles.row}>
                  {t.vocabulary.breakable(reading.stage)}
                </Text>
                {withStars && (
                  <Text variant={variant} tone="muted" center style={styles.row}>
                    {t.vocabulary.breakable(starsOf(column, t.chart.void).join('\n'))}
                  </Text>
                )}
              </>
            )}
          </View>
        );
      })}
    </View>
  );
}

/** Names the rows under the tiles, where the columns leave no room beside them. */
export function RowNames({ columns }: { columns: ChartColumn[] }) {
  const t = useWords();
  const { gods, stage, stars } = t.luck.rows;
  const withStars = columns.some((column) => column.reading?.stars.length);
  return (
    <Text variant="caption" tone="muted" center style={plain.names}>
      {t.luck.downward(dotted(gods, t.chart.hiddenStems, stage, withStars && stars))}
    </Text>
  );
}

/** Large text cannot stand in columns: the tiles keep their order, and each pillar's words get named lines. */
function Listed({ columns, size, columnWidth, style, ...props }: Props) {
  const t = useWords();
  const styles = useStyles();
  const line = (name: string, words: string) =>
    words !== '' && (
      <Text variant="detail" tone="muted">
        {name} <Text variant="label">{words}</Text>
      </Text>
    );
  return (
    <Column gap="sm" style={[plain.listed, style]} {...props}>
      <View style={plain.grid}>
        {columns.map(({ key, position, short, pillar }) => (
          <View key={key} style={[plain.column, { width: columnWidth }]}>
            <Text variant="caption" tone="muted" dense numberOfLines={1}>
              {short}
            </Text>
            <PillarTiles {...{ position, pillar, size }} />
          </View>
        ))}
      </View>
      {columns.map((column) => {
        const { key, title, reading } = column;
        return (
          <View key={key} testID={`column-${key}`} style={styles.pillar}>
            <Text variant="strong">{dotted(title, !reading && t.chart.unknown)}</Text>
            {reading && (
              <>
                {line(t.luck.rows.gods, dotted(reading.stemGod, reading.branchGod))}
                <Row wrap>
                  <Text variant="detail" tone="muted">
                    {t.chart.hiddenStems}
                  </Text>
                  <HiddenStems stems={reading.hidden} />
                </Row>
                {line(t.luck.rows.stage, reading.stage)}
                {line(t.luck.rows.stars, dotted(...starsOf(column, t.chart.void)))}
              </>
            )}
          </View>
        );
      })}
    </Column>
  );
}

/** Pillars side by side, each with its ten gods, hidden stems, stage and stars. */
export function PillarColumns({ listed, ...props }: Props & { listed: boolean }) {
  return listed ? <Listed {...props} /> : <Grid {...props} />;
}

const plain = StyleSheet.create({
  hidden: { flexDirection: 'row' },
  grid: { flexDirection: 'row', justifyContent: 'center', paddingVertical: 2 },
  column: { alignItems: 'center', gap: 1 },
  title: { fontWeight: '500', letterSpacing: -0.3 },
  names: { fontWeight: '400' },
  listed: { paddingBottom: space.sm },
});

const useHanjaStyles = themedStyles(({ scheme, scale }) =>
  Object.fromEntries(
    Object.entries(ELEMENT_COLORS[scheme]).map(([element, { text }]) => [
      element,
      { ...fontOf('detail', scale), fontFamily: HANJA_FONT, color: text },
    ]),
  ),
);

const useStyles = themedStyles(({ colors }) => ({
  row: {
    alignSelf: 'stretch',
    paddingTop: 1,
    borderTopWidth: 1,
    borderColor: colors.line,
    fontWeight: '500',
    letterSpacing: -0.5,
  },
  pillar: { marginHorizontal: space.sm, paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.line },
}));
