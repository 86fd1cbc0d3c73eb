import { useWindowDimensions } from 'react-native';

/** How much larger than usual the reader has set their text. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
