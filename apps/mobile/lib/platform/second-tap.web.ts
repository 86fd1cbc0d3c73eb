import type { GestureResponderEvent } from 'react-native';

/** A browser counts the clicks of a double tap itself. For Enter, React Native for Web passes the bare key event. */
export const isSecondTap = ({ nativeEvent }: GestureResponderEvent) =>
  nativeEvent instanceof MouseEvent && nativeEvent.detail === 2;
