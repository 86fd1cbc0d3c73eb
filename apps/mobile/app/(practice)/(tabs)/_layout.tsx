import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TabBar } from '@/components/shell/TabBar';

/** In a browser the other tabs stay in the page. `inert` keeps the keyboard out of them. */
function Scene({ children }: { children: ReactNode }) {
  return (
    <View {...{ inert: !useIsFocused() }} style={{ flex: 1 }}>
      {children}
    </View>
  );
}

export default function TabsLayout() {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="calendar" />
      <Tabs.Screen name="search" />
      <Tabs.Screen name="more" />
    </Tabs>
  );
}
