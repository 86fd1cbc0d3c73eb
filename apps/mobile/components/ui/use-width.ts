import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useTheme } from './theme';

/** The width of the view that takes the `onLayout`. It starts as a screen's, so on a phone nothing is drawn twice. */
export function useWidth() {
  const [width, setWidth] = useState(useTheme().width);
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A covered screen measures nothing.
    if (layout.width > 0) setWidth(Math.round(layout.width));
  };
  return [width, onLayout] as const;
}
