import { useWindowDimensions } from 'react-native';
import { useTheme } from '@/components/ui/theme';
import { SIDE_LIST } from '@/lib/tokens';

/** The width of the list beside a client, or 0 where there is no room for it. Large text needs more. */
export function useListWidth() {
  const { scale } = useTheme();
  return useWindowDimensions().width >= SIDE_LIST.from * scale ? Math.round(SIDE_LIST.width * scale) : 0;
}
