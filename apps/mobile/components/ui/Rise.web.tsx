import { View, type ViewProps } from 'react-native';

/** In a browser the slide is a CSS animation (public/index.html), which keeps Reanimated out of the bundle. */
export function Rise({ still, ...props }: ViewProps & { still: boolean }) {
  return <View nativeID={still ? undefined : 'rising'} {...props} />;
}
