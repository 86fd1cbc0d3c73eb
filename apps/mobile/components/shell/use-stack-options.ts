import type { Stack } from 'expo-router';
import type { ComponentProps } from 'react';
import { useTheme } from '@/components/ui/theme';
import { TRANSITION_MS } from '@/lib/tokens';

export function useStackOptions(): ComponentProps<typeof Stack>['screenOptions'] {
  const { colors, desk } = useTheme();
  return {
    headerShown: false,
    animation: desk ? 'none' : 'slide_from_right',
    animationDuration: TRANSITION_MS,
    // From iOS 26 a swipe anywhere would go back, also across an editor's text. The edge still does.
    fullScreenGestureEnabled: false,
    contentStyle: { backgroundColor: colors.page },
  };
}
