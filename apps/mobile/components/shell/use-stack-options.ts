import type { Stack } from 'expo-router';
import type { ComponentProps } from 'react';
import { useTheme } from '@/components/ui/theme';
import { TRANSITION_MS } from '@/lib/tokens';

export function useStackOptions(): ComponentProps<typeof Stack>['screenOptions'] {
  return {
    headerShown: false,
    animation: 'slide_from_right',
    animationDuration: TRANSITION_MS,
    contentStyle: { backgroundColor: useTheme().colors.page },
  };
}
