import type { ViewProps } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { TRANSITION_MS } from '@/lib/tokens';

const entering = SlideInDown.duration(TRANSITION_MS);

/** A view that slides up from the bottom edge as it appears. */
export function Rise(props: ViewProps) {
  return <Animated.View entering={entering} {...props} />;
}
