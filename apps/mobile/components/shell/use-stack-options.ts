import type { Stack } from 'expo-router';
import type { ComponentProps } from 'react';
import { Dimensions } from 'react-native';
import { useTheme } from '@/components/ui/theme';
import { TRANSITION_MS } from '@/lib/tokens';

/** Android's own line between a phone and a tablet, on the screen's shorter side. */
const TABLET_FROM = 600;

export function useStackOptions(): ComponentProps<typeof Stack>['screenOptions'] {
  const { colors, desk } = useTheme();
  const { width, height } = Dimensions.get('screen');
  return {
    headerShown: false,
    animation: desk ? 'none' : 'slide_from_right',
    animationDuration: TRANSITION_MS,
    // The app's config holds phones upright. An iPad turns by itself, and an Android tablet before 16 only if asked.
    orientation: Math.min(width, height) >= TABLET_FROM ? 'default' : undefined,
    // From iOS 26 a swipe anywhere would go back, also across an editor's text. The edge still does.
    fullScreenGestureEnabled: false,
    contentStyle: { backgroundColor: colors.page },
  };
}
