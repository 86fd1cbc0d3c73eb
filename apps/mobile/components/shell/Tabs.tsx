// What the tab bar and the rail both hold.
import { router } from 'expo-router';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Gradient } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import type { Words } from '@/lib/i18n';
import { radius } from '@/lib/tokens';
import { tappedDay } from '@/store/calendar/calendar';
import { useWords } from '@/store/preferences';

export interface TabRoute {
  name: string;
  href: '/' | '/calendar' | '/search' | '/more';
  title: (t: Words) => string;
  icons: [idle: IconName, chosen: IconName];
}

export const CLIENTS_TAB = '(clients)/index';

export const TABS: TabRoute[] = [
  { name: CLIENTS_TAB, href: '/', title: (t) => t.clients.title, icons: ['people-outline', 'people'] },
  { name: 'calendar', href: '/calendar', title: (t) => t.calendar.title, icons: ['calendar-outline', 'calendar'] },
  { name: 'search', href: '/search', title: (t) => t.search.title, icons: ['search-outline', 'search'] },
  {
    name: 'more',
    href: '/more',
    title: (t) => t.account.more,
    icons: ['ellipsis-horizontal-outline', 'ellipsis-horizontal'],
  },
];

interface Props {
  tab: TabRoute;
  chosen: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Tab({ tab: { title, icons }, chosen, onPress, style }: Props) {
  const t = useWords();
  const { colors } = useTheme();
  return (
    <Touchable role="tab" aria-selected={chosen} onPress={onPress} style={[styles.tab, style]}>
      <Icon name={icons[chosen ? 1 : 0]} size={23} tone={chosen ? 'accent' : 'muted'} />
      <Text variant="micro" tone={chosen ? 'accent' : 'muted'} dense numberOfLines={1}>
        {title(t)}
      </Text>
      <View style={[styles.dot, chosen && { backgroundColor: colors.accent }]} />
    </Touchable>
  );
}

/** With the day that is tapped in Calendar. */
export function addChart() {
  const date = tappedDay();
  router.push(date ? `/client/new?date=${date}` : '/client/new');
}

export function AddChart({ disabled, style }: { disabled?: boolean; style?: StyleProp<ViewStyle> }) {
  const t = useWords();
  return (
    <Touchable disabled={disabled} onPress={addChart} style={[styles.add, style]}>
      <Gradient kind="strong" style={styles.plus}>
        <Icon name="add" size={30} tone="onPrimary" />
      </Gradient>
      <Text variant="micro" tone="muted" dense numberOfLines={1}>
        {t.form.add}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { alignItems: 'center', paddingTop: 10, gap: 2 },
  dot: { width: 4, height: 4, borderRadius: radius.pill },
  add: { alignItems: 'center', gap: 1 },
  plus: { width: 52, height: 52, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
