import { BRANCH_HANJA, chartRelations, luckRelations, type Pillar, type Pillars, voidBranches } from '@saju/engine';
import { View } from 'react-native';
import { Column } from '@/components/ui/Flex';
import { SectionTitle } from '@/components/ui/Header';
import { Text } from '@/components/ui/Text';
import { themedStyles, useTheme } from '@/components/ui/theme';
import { periodsCaption } from '@/lib/chart/columns';
import { periodPillars, type Periods } from '@/lib/chart/periods';
import { type Found, type RelationLine, relationLines } from '@/lib/chart/relations';
import type { ShownStars } from '@/lib/chart/stars';
import { dotted } from '@/lib/format';
import { HANJA_FONT, space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';

/** Beside the card there is no room for columns. */
function RunningRows({ lines }: { lines: RelationLine[] }) {
  const t = useWords();
  const styles = useStyles();
  const variant = t.language === 'en' ? 'caption' : 'label';
  return (
    <View>
      {lines.map(({ name, hanja, places }) => (
        <View key={hanja} accessible testID="relation" style={styles.running}>
          <Text style={styles.hanja}>{hanja}</Text>
          <Text variant={variant} tone="secondary" style={styles.words}>
            <Text variant={variant} tone="accent">{`${name}  `}</Text>
            {places}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** A row for each relation: its characters, its kinds, and where they stand. */
export function RelationRows({ found }: { found: Found[] }) {
  const t = useWords();
  const styles = useStyles();
  const { desk, narrow } = useTheme();
  const running = desk && narrow;
  const lines = relationLines(t, found, running);
  if (lines.length === 0) return <Text tone="secondary">{t.chart.noRelations}</Text>;
  if (running) return <RunningRows lines={lines} />;
  return lines.map(({ name, hanja, places }) => (
    <View key={hanja} accessible testID="relation" style={styles.line}>
      <Text variant="prose" style={styles.hanja}>
        {hanja}
      </Text>
      <Text variant="label" tone="accent" style={t.language === 'ko' ? styles.name : styles.longName}>
        {name}
      </Text>
      <Text variant="detail" tone="secondary" style={styles.places}>
        {places}
      </Text>
    </View>
  ));
}

/** The relations of the chosen periods, with the chart and with each other. */
export function LuckRelations({ pillars, periods }: { pillars: Pillars; periods: Periods }) {
  const t = useWords();
  return (
    <Column gap="xs" testID="luck-relations">
      <SectionTitle title={t.luck.againstChart} detail={periodsCaption(t, periods)} />
      <RelationRows found={luckRelations(pillars, periodPillars(periods))} />
    </Column>
  );
}

const voids = (pillar: Pillar) =>
  voidBranches(pillar)
    .map((branch) => BRANCH_HANJA.charAt(branch))
    .join('');

/** The relations inside one chart, and its void branches. */
export function ChartRelations({ pillars, stars }: { pillars: Pillars; stars: ShownStars }) {
  const t = useWords();
  const detail = dotted(
    `${t.chart.void} ${voids(pillars.day)}`,
    stars.kinds.includes('yearVoid') && `${t.stars.kinds.yearVoid} ${voids(pillars.year)}`,
  );
  return (
    <Column gap="xs" testID="relations">
      <SectionTitle title={t.chart.relations} detail={detail} />
      <RelationRows found={chartRelations(pillars)} />
    </Column>
  );
}

const useStyles = themedStyles(({ colors, scale, large }) => ({
  line: {
    flexDirection: 'row',
    flexWrap: large ? 'wrap' : 'nowrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  running: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  words: { flex: 1, fontWeight: '400', letterSpacing: -0.2 },
  hanja: { minWidth: 56 * scale, flexShrink: 0, fontFamily: HANJA_FONT, letterSpacing: 1 },
  name: large ? {} : { width: 72 * scale, flexShrink: 0 },
  longName: large ? {} : { width: 98 * scale, flexShrink: 0 },
  places: large ? { width: '100%' } : { flex: 1 },
}));
