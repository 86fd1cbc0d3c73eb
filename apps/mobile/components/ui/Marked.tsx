import { Text as NativeText } from 'react-native';
import type { Highlighted } from '@/lib/search/highlight';
import { useTheme } from './theme';

/** Text with its matches highlighted, for use inside a `Text`. */
export function Marked({ text, ranges }: Highlighted) {
  const { colors } = useTheme();
  return (
    <>
      {ranges.flatMap(({ start, end }, index) => [
        text.slice(ranges[index - 1]?.end ?? 0, start),
        <NativeText
          key={start}
          testID="match"
          style={{ backgroundColor: colors.highlight, color: colors.text, borderRadius: 4 }}
        >
          {text.slice(start, end)}
        </NativeText>,
      ])}
      {text.slice(ranges[ranges.length - 1]?.end ?? 0)}
    </>
  );
}
