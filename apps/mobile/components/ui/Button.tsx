import { ActivityIndicator } from 'react-native';
import type { Shortcut } from '@/lib/platform/keys';
import { radius, space } from '@/lib/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { themedStyles, useTheme } from './theme';
import { Touchable } from './Touchable';
import { useShortcut } from './use-shortcut';

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof INK;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Shares a row equally with its siblings. */
  fill?: boolean;
  /** The keys that press it. */
  shortcut?: Shortcut;
}

const INK = { primary: 'onPrimary', secondary: 'text', quiet: 'accent', danger: 'danger' } as const;

export function Button({ label, onPress, kind = 'primary', icon, busy, disabled, fill, shortcut }: Props) {
  useShortcut(!disabled && !busy && shortcut, onPress);
  const styles = useStyles();
  const { colors } = useTheme();
  const tone = INK[kind];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, styles[kind], fill && styles.fill]}
    >
      {busy ? <ActivityIndicator aria-hidden color={colors[tone]} /> : icon && <Icon name={icon} tone={tone} />}
      <Text variant={kind === 'quiet' ? 'strong' : 'heading'} tone={tone} center>
        {label}
      </Text>
    </Touchable>
  );
}

export const BUTTON_SHAPE = {
  minHeight: 52,
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  gap: space.sm,
  paddingHorizontal: space.md,
  paddingVertical: space.sm,
  borderRadius: radius.field,
} as const;

const useStyles = themedStyles(({ colors }) => ({
  button: BUTTON_SHAPE,
  fill: { flexGrow: 1, flexBasis: 0, alignSelf: 'stretch' },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.field },
  quiet: { minHeight: 44 },
  danger: { backgroundColor: colors.dangerTint },
}));
