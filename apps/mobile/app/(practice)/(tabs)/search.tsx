import { useIsFocused } from 'expo-router';
import { Search } from '@/components/search/Search';
import { Screen } from '@/components/ui/Screen';
import { useTheme } from '@/components/ui/theme';

/** In a wide window it stands in the `SideList` instead. */
export default function SearchScreen() {
  const shown = useIsFocused();
  if (useTheme().desk) return null;
  return (
    <Screen tab>
      <Search shown={shown} />
    </Screen>
  );
}
