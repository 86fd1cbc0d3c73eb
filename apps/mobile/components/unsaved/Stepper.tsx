import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/components/ui/theme';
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
  testID: string;
}

/** A value between two arrows. Every tap counts, however quick. */
export function Stepper({ label, value, back, forward, testID }: Props) {
  const styles = useStyles();
  const arrow = (icon: 'chevron-back' | 'chevron-forward', { label: name, onPress }: Way) => (
    <IconButton bare repeats icon={icon} label={name} disabled={!onPress} onPress={() => onPress?.()} />
  );
  return (
    <View style={styles.box}>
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

const useStyles = themedStyles(({ colors, large }) => ({
  box: {
    flexGrow: 1,
    flexBasis: large ? '100%' : 136,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.field,
  },
  // The arrows' targets are wider than their marks, so the words may reach into them.
  middle: { flex: 1, marginHorizontal: -space.md, paddingVertical: space.xs, pointerEvents: 'none' },
}));
