import { BRANCH_HANJA, chartRelations, luckRelations, type Pillar, type Pillars, voidBranches } from '@saju/engine';
import { View } from 'react-native';
import { SectionTitle } from '@/components/ui/Header';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/components/ui/theme';
import { periodsCaption } from '@/lib/chart/columns';
import { periodPillars, type Periods } from '@/lib/chart/periods';
import { type RelationLine, relationLines } from '@/lib/chart/relations';
import type { ShownStars } from '@/lib/chart/stars';
import { dotted } from '@/lib/format';
import { HANJA_FONT, space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';

function Lines({
  title,
  detail,
  lines,
  testID,
}: {
  title: string;
  detail: string;
  lines: RelationLine[];
  testID: string;
}) {
  const t = useWords();
  const styles = useStyles();
  return (
    <View testID={testID}>
      <SectionTitle title={title} detail={detail} />
      {lines.map(({ name, hanja, places }) => (
        <View key={name + hanja} accessible testID="relation" style={styles.line}>
          <Text variant="label" tone="accent" style={t.language === 'ko' ? styles.name : styles.longName}>
            {name}
          </Text>
          <Text variant="prose" style={styles.hanja}>
            {hanja}
          </Text>
          <Text variant="detail" tone="secondary" style={styles.places}>
            {places}
          </Text>
        </View>
      ))}
      {lines.length === 0 && <Text tone="secondary">{t.chart.noRelations}</Text>}
    </View>
  );
}

/** The relations between the chosen periods and the chart. */
export function LuckRelations({ pillars, periods }: { pillars: Pillars; periods: Periods }) {
  const t = useWords();
  const lines = relationLines(t, luckRelations(pillars, periodPillars(periods)));
  return (
    <Lines testID="luck-relations" title={t.luck.againstChart} detail={periodsCaption(t, periods)} lines={lines} />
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
    <Lines
      testID="relations"
      title={t.chart.relations}
      detail={detail}
      lines={relationLines(t, chartRelations(pillars))}
    />
  );
}

const useStyles = themedStyles(({ colors, scale, large }) => ({
  line: {
    flexDirection: 'row',
    flexWrap: large ? 'wrap' : 'nowrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  name: { minWidth: 44 * scale, flexShrink: 0 },
  longName: large ? {} : { width: 96 * scale, flexShrink: 0 },
  hanja: { minWidth: 64 * scale, flexShrink: 0, fontFamily: HANJA_FONT, letterSpacing: 3 },
  places: large ? { width: '100%' } : { flex: 1 },
}));
