// In a wide window the rail lies over the left of the one stack, and each screen leaves room for it. So no screen
// is made anew when the window changes, and a covered one keeps its layout.
import type { NavigationState } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/components/ui/theme';
import { RAIL } from '@/lib/tokens';
import { Place } from './Place';
import { Rail } from './Rail';
import { CLIENTS_TAB } from './Tabs';

/** A client looks at these, so they fill the window, with nobody else's name in sight. */
const SHOWN = ['show/[id]', 'sheet/[id]'];
/** These lay themselves out by `useRoom`. Every other screen is one column. */
const WIDE = ['session/[id]', 'sheet/[id]'];

export function OnDesk({ name, children }: { name: string; children: ReactNode }) {
  const hasRail = useTheme().desk && !SHOWN.includes(name);
  return (
    <Place wide={WIDE.includes(name)} left={hasRail ? RAIL.width : 0}>
      {children}
    </Place>
  );
}

export function Desk({ state, children }: { state: NavigationState; children: ReactNode }) {
  const { desk } = useTheme();
  const front = state.routes[state.index]?.name ?? '';
  const tabs = state.routes.find(({ name }) => name === '(tabs)')?.state;
  const tab = tabs?.routes[tabs.index ?? 0]?.name ?? CLIENTS_TAB;
  return (
    <View style={{ flex: 1 }}>
      {desk && !SHOWN.includes(front) && <Rail {...{ tab, front }} />}
      {children}
    </View>
  );
}
