import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/components/ui/theme';
import { radius, space } from '@/lib/tokens';
import { AddChart, Tab, TABS } from './Tabs';

const BAR = 62;
/** How far the swell around the centre button rises above the bar, and half its width. */
const RISE = 20;
const REACH = 62;
/** How much of the swell stands above the button. */
const RIM = 6;
const CORNER = radius.panel;

function outline(width: number, height: number): string {
  const top = RISE + 0.5;
  const half = REACH / 2;
  const swell = `H${width / 2 - REACH} c${half} 0 ${half} ${-RISE} ${REACH} ${-RISE} s${half} ${RISE} ${REACH} ${RISE}`;
  return `M-1 ${height + 1} V${top + CORNER} Q-1 ${top} ${CORNER} ${top} ${swell} H${width - CORNER} Q${width + 1} ${top} ${width + 1} ${top + CORNER} V${height + 1} Z`;
}

/** Four tabs on a curved bar. "Add chart" rises from its middle. */
export function TabBar({ state, navigation }: BottomTabBarProps) {
  const insets = useSafeAreaInsets();
  const { colors, width } = useTheme();
  const current = state.routes[state.index]?.name;
  const height = RISE + BAR + insets.bottom;

  const tabs = TABS.map((tab) => (
    <Tab
      key={tab.name}
      tab={tab}
      chosen={tab.name === current}
      onPress={() => navigation.navigate(tab.name)}
      style={styles.tab}
    />
  ));

  return (
    <View role="navigation" style={[styles.bar, { height, paddingBottom: insets.bottom }]}>
      <View style={styles.ground}>
        <Svg width={width + 2 * space.gutter} height={height}>
          <Path d={outline(width + 2 * space.gutter, height)} fill={colors.card} stroke={colors.line} />
        </Svg>
      </View>
      <View role="tablist" style={styles.tabs}>
        {tabs.slice(0, 2)}
        <View style={styles.tab} />
        {tabs.slice(2)}
      </View>
      <AddChart style={styles.add} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Only the rim overlaps the screen above, so that the button never lies over another.
  bar: { marginTop: -RIM, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  ground: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  tabs: { height: BAR, flexDirection: 'row' },
  tab: { flex: 1 },
  add: { position: 'absolute', top: RIM, alignSelf: 'center' },
});
