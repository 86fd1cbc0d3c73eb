import type { Pillars } from '@saju/engine';
import { StyleSheet, View } from 'react-native';
import { Card, Divider } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import type { Character } from '@/lib/chart/characters';
import { natalColumns } from '@/lib/chart/columns';
import { ELEMENT_COLORS } from '@/lib/chart/tile';
import { dotted } from '@/lib/format';
import { HANJA_FONT, space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';
import { ElementCounts } from './ElementCounts';
import { PillarTiles } from './PillarTiles';

type NatalColumn = ReturnType<typeof natalColumns>[number];

function HiddenStems({ stems }: { stems: Character[] }) {
  const t = useWords();
  const colors = ELEMENT_COLORS[useTheme().scheme];
  return (
    <View accessible role="img" aria-label={`${t.chart.hiddenStems}: ${stems.map(({ spoken }) => spoken).join('; ')}`}>
      <Text>
        {stems.map(({ hanja, element }) => (
          <Text key={hanja} style={{ fontFamily: HANJA_FONT, color: colors[element].text }}>
            {hanja}
          </Text>
        ))}
      </Text>
    </View>
  );
}

function Grid({ columns, size }: { columns: NatalColumn[]; size: number }) {
  const t = useWords();
  // English names of the gods are long words in narrow columns.
  const god = t.language === 'ko' ? 'label' : 'micro';
  const line = (cell: (column: NatalColumn) => React.ReactNode) => (
    <Row gap="none">
      {columns.map((column) => (
        <View key={column.position} style={styles.cell}>
          {cell(column)}
        </View>
      ))}
    </Row>
  );
  return (
    <Column gap="xs">
      {line(({ title }) => (
        <Text variant="caption" tone="muted">
          {title}
        </Text>
      ))}
      {line(({ position, reading }) => (
        <Text variant={god} tone={position === 'day' ? 'accent' : 'text'} center>
          {reading?.stemGod ?? t.chart.unknown}
        </Text>
      ))}
      {line(({ position, pillar }) => (
        <PillarTiles {...{ position, pillar, size }} />
      ))}
      {line(({ reading }) => (
        <Text variant={god} center>
          {reading?.branchGod}
        </Text>
      ))}
      {line(({ reading }) => reading && <HiddenStems stems={reading.hidden} />)}
      {line(({ reading }) => (
        <Text variant={t.language === 'ko' ? 'caption' : 'micro'} tone="muted" center>
          {dotted(reading?.stage, reading?.void && t.chart.void)}
        </Text>
      ))}
    </Column>
  );
}

/** Large text cannot stand in four columns: the tiles keep their order, and each pillar's words get a line. */
function Listed({ columns, size }: { columns: NatalColumn[]; size: number }) {
  const t = useWords();
  return (
    <Column>
      <Row spread gap="none">
        {columns.map(({ position, pillar }) => (
          <PillarTiles key={position} {...{ position, pillar, size }} />
        ))}
      </Row>
      {columns.map(({ position, title, reading }) => (
        <Column key={position} gap="none">
          <Row wrap>
            <Text variant="strong">{title}</Text>
            {reading && <HiddenStems stems={reading.hidden} />}
          </Row>
          <Text variant="detail">
            {reading
              ? dotted(reading.stemGod, reading.branchGod, reading.stage, reading.void && t.chart.void)
              : t.chart.unknown}
          </Text>
        </Column>
      ))}
    </Column>
  );
}

/** The natal chart: pillars with their ten gods, hidden stems and stages, and the count of each element. */
export function ChartCard({ pillars }: { pillars: Pillars }) {
  const t = useWords();
  const { width, scale, large } = useTheme();
  const size = Math.min(Math.round(58 * scale), Math.floor((width - 2 * space.md) / 4) - 4);
  const Layout = large ? Listed : Grid;
  return (
    <Card testID="chart" style={styles.card}>
      <Layout columns={natalColumns(t, pillars)} size={size} />
      <Divider />
      <ElementCounts pillars={pillars} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingHorizontal: space.sm, paddingVertical: 10 },
  cell: { flex: 1, alignItems: 'center' },
});
