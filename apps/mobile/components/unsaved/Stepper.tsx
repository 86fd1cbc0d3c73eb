import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { themedStyles, useTheme } from '@/components/ui/theme';
import { radius, space } from '@/lib/tokens';

interface Way {
  label: string;
  /** Absent at the end of the range. */
  onPress?: () => void;
}

interface Props {
  label: string;
  value: string;
  back: Way;
  forward: Way;
  /** The width that its longest value needs. */
  width: number;
  testID: string;
}

/** A value between two arrows. Every tap counts, however quick. */
export function Stepper({ label, value, back, forward, width, testID }: Props) {
  const styles = useStyles();
  const { large } = useTheme();
  const arrow = (icon: 'chevron-back' | 'chevron-forward', { label: name, onPress }: Way) => (
    <IconButton bare repeats icon={icon} label={name} disabled={!onPress} onPress={() => onPress?.()} />
  );
  return (
    <View style={[styles.box, { flexBasis: large ? '100%' : width }]}>
      {arrow('chevron-back', back)}
      <View testID={testID} aria-live="polite" style={styles.middle}>
        <Text variant="caption" tone="muted" center>
          {label}
        </Text>
        <Text variant="strong" center>
          {value}
        </Text>
      </View>
      {arrow('chevron-forward', forward)}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: {
    flexGrow: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.field,
  },
  // The arrows' targets are wider than their marks, so the words may reach into them.
  middle: { flex: 1, marginHorizontal: -space.md, paddingVertical: space.xs, pointerEvents: 'none' },
}));
