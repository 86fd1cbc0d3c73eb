import type { Client } from '@saju/records';
import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Divider } from '@/components/ui/Card';
import { goBack } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { Pane, useRoom, useTheme } from '@/components/ui/theme';
import { Toggle } from '@/components/ui/Toggle';
import { useLeaveGuard } from '@/components/ui/use-leave-guard';
import { solarText } from '@/lib/chart/birth-text';
import { chartOf } from '@/lib/chart/chart-of';
import { natalColumns } from '@/lib/chart/columns';
import type { PeriodChoice } from '@/lib/chart/periods';
import { schoolName } from '@/lib/chart/school';
import { animalName, NO_STARS } from '@/lib/chart/stars';
import { dotted } from '@/lib/format';
import { holdAddress } from '@/lib/platform/host';
import { space } from '@/lib/tokens';
import type { useClient } from '@/store/clients/clients';
import { useWords } from '@/store/preferences';
import { choosePeriods, usePeriods, useShownStars } from '@/store/chart/reading';
import { ElementCounts } from './ElementCounts';
import { luckWidth } from './LuckRow';
import { Cycles, Years } from './LuckRows';
import { MonthTable } from './MonthTable';
import { PillarColumns } from './PillarColumns';

const WIDEST_COLUMN = 148;
/** What the chart needs, at the usual text size, to stand beside its luck. */
const CHART_WIDTH = 420;
const LUCK_TILE = 42;

/** The private fields are typed away, so that no later change draws one by accident. */
type Shown = Omit<Client, 'memo' | 'phone' | 'standingNote'>;

function LargeChart({ client }: { client: Shown }) {
  const t = useWords();
  const { large, scale } = useTheme();
  const room = useRoom();
  const [withStars, setWithStars] = useState(false);
  const usual = useShownStars();
  const chart = chartOf(client);
  const periods = usePeriods(client.id, chart, client.gender);
  const pillars = chart?.pillars ?? client.pillars;
  const stars = withStars ? usual : NO_STARS;
  const luckRoom = Math.max(luckWidth(t.language, scale) + 2 * space.gutter, Math.round(room * 0.55));
  const split = room - luckRoom >= CHART_WIDTH * scale;
  const chartRoom = split ? room - luckRoom : room;
  const columnWidth = Math.min(WIDEST_COLUMN, Math.floor((chartRoom - 2 * space.gutter) / 4));
  const onChoose = (choice?: PeriodChoice) => choosePeriods(client.id, choice);
  const natal = (
    <>
      <Column gap="none">
        <Text role="heading" variant="display" center>
          {client.name}
        </Text>
        <Text tone="secondary" center>
          {dotted(
            t.shown.genders[client.gender],
            animalName(t, pillars, usual),
            solarText(t, client),
            schoolName(t, client.school),
            chart?.monthUncertain && t.chart.monthUncertain,
          )}
        </Text>
      </Column>
      <PillarColumns
        testID="shown-chart"
        listed={large}
        columns={natalColumns(t, pillars, stars)}
        columnWidth={columnWidth}
        size={columnWidth - space.sm}
      />
      <ElementCounts pillars={pillars} />
    </>
  );
  const luck = (
    <>
      {chart && periods && (
        <>
          <Cycles size={LUCK_TILE} {...{ chart, periods, onChoose }} />
          <Years size={LUCK_TILE} {...{ chart, stars, periods, onChoose }} />
          <MonthTable {...{ pillars, periods, onChoose }} />
        </>
      )}
      <Toggle label={t.shown.stars} value={withStars} onChange={setWithStars} />
    </>
  );
  return (
    <View style={styles.columns}>
      {split && (
        <Pane width={chartRoom}>
          <Scroll textOnly style={styles.body}>
            {natal}
          </Scroll>
        </Pane>
      )}
      <Pane width={split ? luckRoom : room}>
        <Scroll style={split ? styles.clear : styles.body}>
          {!split && natal}
          {!split && <Divider />}
          {luck}
        </Scroll>
      </Pane>
    </View>
  );
}

/** The chart and luck alone, for the phone turned round. Private screens lie behind it, so only its own button leaves. */
export function ShownToClient({ from }: { from: ReturnType<typeof useClient> }) {
  const t = useWords();
  const leave = useLeaveGuard(true, () => {});
  useEffect(() => {
    holdAddress('/show/');
    return () => holdAddress(null);
  }, []);
  // The keyboard's suggestions repeat what was being typed.
  useEffect(() => Keyboard.dismiss(), []);
  function close() {
    holdAddress(null);
    leave(goBack);
  }
  return (
    <Screen>
      <View style={styles.bar}>
        <IconButton icon="close" label={t.shown.leave} onPress={close} />
      </View>
      <Loaded from={from}>{(client) => <LargeChart client={client} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'flex-end', paddingHorizontal: space.gutter, paddingTop: space.sm },
  columns: { flex: 1, flexDirection: 'row' },
  body: { paddingTop: space.sm },
  // A tap meant for the year must not land on the button that leaves.
  clear: { paddingTop: space.xxl },
});
