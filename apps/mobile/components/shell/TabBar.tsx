import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { Gradient } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { themedStyles, useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import type { Words } from '@/lib/i18n';
import { radius, space } from '@/lib/tokens';
import { tappedDay } from '@/store/calendar/calendar';
import { useWords } from '@/store/preferences';

const TABS: { name: string; title: (t: Words) => string; icons: [idle: IconName, chosen: IconName] }[] = [
  { name: '(clients)/index', title: (t) => t.clients.title, icons: ['people-outline', 'people'] },
  { name: 'calendar', title: (t) => t.calendar.title, icons: ['calendar-outline', 'calendar'] },
  { name: 'search', title: (t) => t.search.title, icons: ['search-outline', 'search'] },
  { name: 'more', title: (t) => t.account.more, icons: ['ellipsis-horizontal-outline', 'ellipsis-horizontal'] },
];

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

function addChart() {
  const date = tappedDay();
  router.push(date ? `/client/new?date=${date}` : '/client/new');
}

/** Four tabs on a curved bar. "Add chart" rises from its middle, with the day that is tapped in Calendar. */
export function TabBar({ state, navigation }: BottomTabBarProps) {
  const t = useWords();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const { colors, width } = useTheme();
  const current = state.routes[state.index]?.name;
  const height = RISE + BAR + insets.bottom;

  const tabs = TABS.map(({ name, title, icons }) => {
    const chosen = name === current;
    return (
      <Touchable
        key={name}
        role="tab"
        aria-selected={chosen}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <Icon name={icons[chosen ? 1 : 0]} size={23} tone={chosen ? 'accent' : 'muted'} />
        <Text variant="micro" tone={chosen ? 'accent' : 'muted'} dense numberOfLines={1}>
          {title(t)}
        </Text>
        <View style={[styles.dot, chosen && { backgroundColor: colors.accent }]} />
      </Touchable>
    );
  });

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
      <Touchable onPress={addChart} style={styles.add}>
        <Gradient kind="strong" style={styles.plus}>
          <Icon name="add" size={30} tone="onPrimary" />
        </Gradient>
        <Text variant="micro" tone="muted" dense numberOfLines={1}>
          {t.form.add}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles(() => ({
  // Only the rim overlaps the screen above, so that the button never lies over another.
  bar: { marginTop: -RIM, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  ground: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  tabs: { height: BAR, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', paddingTop: 10, gap: 2 },
  dot: { width: 4, height: 4, borderRadius: radius.pill },
  add: { position: 'absolute', top: RIM, alignSelf: 'center', alignItems: 'center', gap: 1 },
  plus: { width: 52, height: 52, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
}));
