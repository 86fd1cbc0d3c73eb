import { differingPositions, type Pillars } from '@saju/engine';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { themedStyles, useTheme } from '@/components/ui/theme';
import { space } from '@/lib/tokens';
import { MiniChart } from './MiniChart';

interface Titled {
  title: string;
  pillars: Pillars;
  testID: string;
}

/** Two charts side by side, with the pillars that differ ringed in both. */
export function ChartPair({ charts }: { charts: [Titled, Titled] }) {
  const styles = useStyles();
  const size = Math.min(40, Math.floor((useTheme().width / 2 - 44) / 4));
  const marked = differingPositions(charts[0].pillars, charts[1].pillars);
  return (
    <Row style={styles.pair}>
      {charts.map(({ title, pillars, testID }) => (
        <Card key={testID} style={styles.card}>
          <Text variant="caption" tone="muted" center>
            {title}
          </Text>
          <MiniChart {...{ pillars, size, marked, testID }} />
        </Card>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(() => ({
  pair: { alignItems: 'stretch' },
  card: { flex: 1, alignItems: 'center', justifyContent: 'space-between', gap: space.md, paddingHorizontal: space.sm },
}));
