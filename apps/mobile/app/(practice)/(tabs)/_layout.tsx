import { Tabs } from 'expo-router/js-tabs';
import { Scene } from '@/components/shell/Scene';
import { TabBar } from '@/components/shell/TabBar';
import { useTheme } from '@/components/ui/theme';

export default function TabsLayout() {
  const { desk } = useTheme();
  return (
    <Tabs
      tabBar={(props) => !desk && <TabBar {...props} />}
      screenLayout={(screen) => <Scene {...screen} />}
      screenOptions={{ headerShown: false }}
    >
      {/* In a group of its own: to tell an index from its layout, the router would load the collator at launch. */}
      <Tabs.Screen name="(clients)/index" />
      <Tabs.Screen name="calendar" />
      <Tabs.Screen name="search" />
      <Tabs.Screen name="more" />
    </Tabs>
  );
}
