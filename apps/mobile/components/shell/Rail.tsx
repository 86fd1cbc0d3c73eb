import { router } from 'expo-router';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '@/components/ui/theme';
import { RAIL, space } from '@/lib/tokens';
import { AddChart, Tab, type TabRoute, TABS } from './Tabs';

/** Closes the screens above the tabs, each of which may ask first. */
export const openTab = (href: TabRoute['href'], front: string) =>
  front === '(tabs)' ? router.navigate(href) : router.dismissTo(href);

/** The tab bar of a wide window, which stays beside the screens that open. */
export function Rail({ tab, front }: { tab: string; front: string }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.rail, { paddingTop: top + space.gutter }]}>
      <AddChart disabled={front === 'client/new'} />
      <View role="tablist" style={styles.tabs}>
        {TABS.map((each) => (
          <Tab key={each.name} tab={each} chosen={each.name === tab} onPress={() => openTab(each.href, front)} />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  rail: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    bottom: 0,
    width: RAIL.width,
    gap: space.md,
    paddingHorizontal: space.xs,
    borderRightWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
  tabs: { gap: space.sm },
}));
