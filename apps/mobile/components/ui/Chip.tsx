import { View } from 'react-native';
import { firstWords } from '@/lib/format';
import { radius, space, TOUCH_TARGET } from '@/lib/tokens';
import { useWords } from '@/store/preferences';
import { Icon, type IconName } from './Icon';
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
  icon?: IconName;
  /** Pressing it opens a drawer of choices. */
  opens?: boolean;
  /** It is switched on and off, rather than being the one choice of its set. */
  toggles?: boolean;
}

/** The most characters of a label that are drawn. */
const LONGEST_LABEL = 30;

export function Chip({ label: whole, onPress, selected, removes, icon, opens, toggles }: Props) {
  const t = useWords();
  const styles = useStyles();
  const label = firstWords(whole, LONGEST_LABEL);
  const tone = selected ? 'page' : 'text';
  const role = selected === undefined || opens ? 'button' : toggles ? 'checkbox' : 'radio';
  const pill = (
    <View style={[styles.pill, !onPress && styles.label, selected && styles.selected]}>
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="label" tone={tone}>
        {label}
      </Text>
      {removes && <Icon name="close" size={16} tone="muted" />}
      {opens && <Icon name="chevron-down" size={14} tone={tone} />}
    </View>
  );
  if (!onPress) return pill;
  return (
    <Touchable
      role={role}
      aria-label={removes ? t.common.remove(label) : undefined}
      aria-checked={role === 'button' ? undefined : selected}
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
