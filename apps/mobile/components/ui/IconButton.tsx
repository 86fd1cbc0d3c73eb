import { radius, TOUCH_TARGET } from '@/lib/tokens';
import { Icon, type IconName } from './Icon';
import { themedStyles } from './theme';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Without its ring, for use inside a field or a row. */
  bare?: boolean;
  disabled?: boolean;
  repeats?: boolean;
}

export function IconButton({ icon, label, onPress, bare, ...touch }: Props) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} {...touch} style={[styles.button, !bare && styles.ring]}>
      <Icon name={icon} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  ring: { borderRadius: radius.pill, borderWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
}));
