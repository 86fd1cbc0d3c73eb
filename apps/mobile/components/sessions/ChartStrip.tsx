import type { Client } from '@saju/records';
import { useState } from 'react';
import { CompactChart, compactHeight } from '@/components/chart/CompactChart';
import { ClientChart } from '@/components/clients/ClientChart';
import { Drawer } from '@/components/ui/Drawer';
import { Icon } from '@/components/ui/Icon';
import { Later } from '@/components/ui/Later';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { chartOf } from '@/lib/chart/chart-of';
import { monthRows } from '@/lib/chart/months';
import { schoolName } from '@/lib/chart/school';
import { dotted } from '@/lib/format';
import { radius, space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';
import { usePeriods } from '@/store/chart/reading';

const TILE = 28;

/** The gods, stage and relations of the month that is set beside a client's chart, if one is. */
export function ChosenMonth({ client }: { client: Client }) {
  const t = useWords();
  const chart = chartOf(client);
  const periods = usePeriods(client.id, chart, client.gender);
  const month = chart && periods?.month && monthRows(t, chart.pillars, periods.year.year, 0)[periods.month.monthIndex];
  return month ? (
    <Text variant="caption" tone="secondary" center dense>
      <Text variant="caption" tone="accent" dense>
        {`${month.label} ${t.luck.gods(month.stemGod, month.branchGod, false)}`}
      </Text>
      {` · ${dotted(month.stage, ...month.relations)}`}
    </Text>
  ) : null;
}

/** The chart with the chosen periods, small enough to stay above the keyboard. It opens to the whole reading. */
export function ChartStrip({ client }: { client: Client }) {
  const t = useWords();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const chart = chartOf(client);
  const periods = usePeriods(client.id, chart, client.gender);
  const pillars = chart?.pillars ?? client.pillars;
  const remark = dotted(chart?.monthUncertain && t.chart.monthUncertain, schoolName(t, client.school));
  return (
    <>
      <Touchable testID="chart-strip" onPress={() => setOpen(true)} style={styles.strip}>
        <Row gap="none" style={styles.chart}>
          <Later>
            <CompactChart {...{ pillars, periods }} size={TILE} />
          </Later>
          <Icon name="chevron-down" label={t.sessions.wholeChart} />
        </Row>
        <ChosenMonth client={client} />
        {remark !== '' && (
          <Text variant="caption" tone={chart?.monthUncertain ? 'caution' : 'muted'} center dense>
            {remark}
          </Text>
        )}
      </Touchable>
      {open && (
        <Drawer tall title={client.name} onClose={() => setOpen(false)}>
          <ClientChart client={client} />
        </Drawer>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors, scale }) => ({
  // Its room is kept while it is being drawn, so that the fields below do not move.
  chart: { minHeight: compactHeight(TILE, scale), justifyContent: 'flex-end' },
  strip: {
    padding: space.xs,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
