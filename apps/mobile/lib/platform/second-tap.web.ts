import type { GestureResponderEvent } from 'react-native';

/** A browser counts the clicks of a double tap itself. */
export const isSecondTap = ({ nativeEvent }: GestureResponderEvent) =>
  'detail' in nativeEvent && nativeEvent.detail === 2;
