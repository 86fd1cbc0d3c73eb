import type { Pillars } from '@saju/engine';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Divider } from '@/components/ui/Card';
import { themedStyles, useTheme } from '@/components/ui/theme';
import { useWidth } from '@/components/ui/use-width';
import { natalColumns, periodColumns } from '@/lib/chart/columns';
import type { Periods } from '@/lib/chart/periods';
import type { ShownStars } from '@/lib/chart/stars';
import { radius } from '@/lib/tokens';
import { useWords } from '@/store/preferences';
import { ElementCounts } from './ElementCounts';
import { PillarColumns, RowNames } from './PillarColumns';

interface Props {
  pillars: Pillars;
  periods?: Periods;
  stars: ShownStars;
  /** The card's last line. */
  children?: ReactNode;
  /** It takes the height that it is given. */
  tall?: boolean;
}

const INSET = 6;
/** What a column needs for its words at the usual text size. */
const NARROWEST_COLUMN = { ko: 44, en: 54 };

/** The chart with the chosen periods of luck beside it, or under it where six columns do not fit. */
export function ChartCard({ pillars, periods, stars, children, tall }: Props) {
  const t = useWords();
  const styles = useStyles();
  const { scale, large } = useTheme();
  const [width, onLayout] = useWidth();
  const room = width - 2 * INSET - 2;
  const fitting = Math.floor(room / (NARROWEST_COLUMN[t.language] * scale));
  const beside = !large && fitting >= 6;
  const natal = natalColumns(t, pillars, stars);
  // A month joins only where it fits, so that choosing one far below does not move the page.
  const passing = (periods ? periodColumns(t, pillars, periods, stars) : []).slice(beside ? natal.length - fitting : 0);
  const columnWidth = Math.floor(room / (beside ? natal.length + passing.length : natal.length));
  const size = Math.min(Math.round(58 * scale), columnWidth - (columnWidth < 54 ? 4 : 8));
  const sizes = { size, columnWidth, listed: large };
  return (
    <Card testID="chart" onLayout={onLayout} style={[styles.card, tall && styles.tall]}>
      <View style={beside ? styles.beside : styles.under}>
        <PillarColumns columns={natal} {...sizes} />
        {periods && <PillarColumns testID="periods" columns={passing} style={styles.luck} {...sizes} />}
      </View>
      {large ? <Divider /> : <RowNames columns={[...natal, ...passing]} />}
      <ElementCounts pillars={pillars} />
      {children}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { gap: 2, padding: INSET, paddingBottom: 4 },
  tall: { flexGrow: 1, justifyContent: 'space-between', paddingBottom: INSET },
  beside: { flexDirection: 'row-reverse', justifyContent: 'center' },
  under: { gap: INSET },
  luck: { borderRadius: radius.card - INSET, backgroundColor: colors.tint },
}));
