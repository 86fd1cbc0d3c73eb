import { View } from 'react-native';
import { radius, space, TOUCH_TARGET } from '@/lib/tokens';
import { useWords } from '@/store/preferences';
import { Icon } from './Icon';
import { Text } from './Text';
import { themedStyles } from './theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  /** Without it the chip is only a label. */
  onPress?: () => void;
  /** Given, the chip is one of a set of choices. */
  selected?: boolean;
  /** Pressing it takes it away. */
  removes?: boolean;
}

export function Chip({ label, onPress, selected, removes }: Props) {
  const t = useWords();
  const styles = useStyles();
  const pill = (
    <View style={[styles.pill, !onPress && styles.label, selected && styles.selected]}>
      <Text variant="label" tone={selected ? 'page' : 'text'}>
        {label}
      </Text>
      {removes && <Icon name="close" size={16} tone="muted" />}
    </View>
  );
  if (!onPress) return pill;
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-label={removes ? t.common.remove(label) : undefined}
      aria-checked={selected}
      onPress={onPress}
      style={styles.target}
    >
      {pill}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { justifyContent: 'center', minWidth: TOUCH_TARGET, maxWidth: '100%' },
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  label: { paddingHorizontal: space.md, paddingVertical: space.xs },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
}));
