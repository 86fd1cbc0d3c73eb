import type { GestureResponderEvent } from 'react-native';

const WITHIN_MS = 300;
const WITHIN_POINTS = 24;

let last = { timestamp: -Infinity, pageX: 0, pageY: 0 };

/** Whether this is the second half of a double tap, which would land on whatever the first has just put there. */
export function isSecondTap({ nativeEvent: { timestamp, pageX, pageY } }: GestureResponderEvent): boolean {
  const second =
    timestamp - last.timestamp < WITHIN_MS && Math.hypot(pageX - last.pageX, pageY - last.pageY) < WITHIN_POINTS;
  last = { timestamp, pageX, pageY };
  return second;
}
