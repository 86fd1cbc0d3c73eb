import { useNavigationState } from 'expo-router/react-navigation';
import { Search } from '@/components/search/Search';
import { Screen } from '@/components/ui/Screen';
import { useTheme } from '@/components/ui/theme';

/** In a wide window it stands in the `SideList` instead. */
export default function SearchScreen() {
  const chosen = useNavigationState(({ routes, index }) => routes[index]?.name === 'search');
  if (useTheme().desk) return null;
  return (
    <Screen tab>
      <Search chosen={chosen} />
    </Screen>
  );
}
