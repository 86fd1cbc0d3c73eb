import { Tabs } from 'expo-router/js-tabs';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Scene } from '@/components/shell/Scene';
import { TabBar } from '@/components/shell/TabBar';

/** In a browser the other tabs stay in the page. `inert` keeps the keyboard out of them. */
function Tab({ name, children }: { name: string; children: ReactNode }) {
  const inert = useNavigationState(({ routes, index }) => routes[index]?.name !== name);
  return (
    <View {...{ inert }} style={{ flex: 1 }}>
      {children}
    </View>
  );
}

export default function TabsLayout() {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ route, navigation, children }) => (
        <Scene navigation={navigation}>
          <Tab name={route.name}>{children}</Tab>
        </Scene>
      )}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="calendar" />
      <Tabs.Screen name="search" />
      <Tabs.Screen name="more" />
    </Tabs>
  );
}
