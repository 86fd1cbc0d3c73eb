import { calculateChart, currentCycle, luckCycles, type Pillar, sajuMonthAt } from '@saju/engine';
import type { Client } from '@saju/records';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ChartView } from '@/components/chart/ChartView';
import { MiniChart } from '@/components/chart/MiniChart';
import { PillarTiles } from '@/components/chart/PillarTiles';
import { Panel } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Scroll } from '@/components/ui/Scroll';
import { Drawer } from '@/components/ui/Drawer';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { birthOf } from '@saju/records';
import { space } from '@/lib/tokens';
import { useNow } from '@/store/clock';
import { useWords } from '@/store/preferences';

function Current({ title, pillar }: { title: string; pillar: Pillar }) {
  return (
    <Column gap="none" style={styles.current}>
      <Text variant="micro" tone="secondary" dense>
        {title}
      </Text>
      <PillarTiles pillar={pillar} size={24} />
    </Column>
  );
}

/** The chart with the current cycle and year, small enough to stay above the keyboard. It opens to the whole chart. */
export function ChartStrip({ client }: { client: Client }) {
  const t = useWords();
  const now = useNow();
  const size = useTheme().narrow ? 27 : 32;
  const [open, setOpen] = useState(false);
  const chart = calculateChart(birthOf(client));
  const cycle = currentCycle(luckCycles(chart, client.gender), now);
  return (
    <>
      <Touchable testID="chart-strip" onPress={() => setOpen(true)}>
        <Panel style={styles.panel}>
          <Row spread>
            <MiniChart pillars={chart.pillars} size={size} />
            <Row>
              {cycle && <Current title={t.chart.luckShort} pillar={cycle.pillar} />}
              <Current title={t.chart.yearShort} pillar={sajuMonthAt(now).year} />
              <Icon name="chevron-down" label={t.sessions.wholeChart} />
            </Row>
          </Row>
          {chart.monthUncertain && (
            <Text variant="caption" tone="caution" dense>
              {t.chart.monthUncertain}
            </Text>
          )}
        </Panel>
      </Touchable>
      {open && (
        <Drawer title={client.name} onClose={() => setOpen(false)}>
          <Scroll>
            <ChartView client={client} />
          </Scroll>
        </Drawer>
      )}
    </>
  );
}

const styles = StyleSheet.create({ panel: { paddingVertical: space.sm }, current: { alignItems: 'center' } });
