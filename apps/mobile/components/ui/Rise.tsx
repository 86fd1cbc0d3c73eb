import { useEffect } from 'react';
import { useWindowDimensions, type ViewProps } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { TRANSITION_MS } from '@/lib/tokens';

/**
 * A view that slides up from the bottom edge as it appears. It moves by a transform: an entering animation would
 * end where the view was first laid out, which may by then lie behind the keyboard.
 */
export function Rise({ still, style, ...props }: ViewProps & { still: boolean }) {
  const { height } = useWindowDimensions();
  const offset = useSharedValue(still ? 0 : height);
  useEffect(() => offset.set(withTiming(0, { duration: TRANSITION_MS, easing: Easing.out(Easing.cubic) })), [offset]);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View style={[style, rising]} {...props} />;
}
