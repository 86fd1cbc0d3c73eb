import type { Pillars } from '@saju/engine';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Divider } from '@/components/ui/Card';
import { themedStyles, useTheme } from '@/components/ui/theme';
import { natalColumns, periodColumns } from '@/lib/chart/columns';
import type { Periods } from '@/lib/chart/periods';
import type { ShownStars } from '@/lib/chart/stars';
import { radius, space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';
import { ElementCounts } from './ElementCounts';
import { PillarColumns } from './PillarColumns';

interface Props {
  pillars: Pillars;
  periods?: Periods;
  stars: ShownStars;
  /** The card's last line. */
  children?: ReactNode;
}

const INSET = 6;
/** What a column needs for its words at the usual text size. */
const NARROWEST_COLUMN = { ko: 44, en: 50 };

/** The chart with the chosen periods of luck beside it, or under it where six columns do not fit. */
export function ChartCard({ pillars, periods, stars, children }: Props) {
  const t = useWords();
  const styles = useStyles();
  const { width, scale, large } = useTheme();
  const natal = natalColumns(t, pillars, stars);
  const passing = periods ? periodColumns(t, pillars, periods, stars) : [];
  const room = width - 2 * INSET - 2;
  const beside = !large && room / 6 >= NARROWEST_COLUMN[t.language] * scale;
  const columnWidth = Math.floor(room / (beside ? natal.length + passing.length : natal.length));
  const size = Math.min(Math.round(58 * scale), columnWidth - (columnWidth < 50 ? 4 : 6));
  return (
    <Card testID="chart" style={styles.card}>
      <View style={beside ? styles.beside : styles.under}>
        <PillarColumns columns={natal} {...{ size, columnWidth }} />
        {periods && <PillarColumns testID="periods" columns={passing} style={styles.luck} {...{ size, columnWidth }} />}
      </View>
      <Divider />
      <ElementCounts pillars={pillars} />
      {children}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { gap: INSET, padding: INSET, paddingBottom: space.sm },
  beside: { flexDirection: 'row-reverse', justifyContent: 'center' },
  under: { gap: INSET },
  luck: { borderRadius: radius.card - INSET, backgroundColor: colors.tint },
}));
