import { View } from 'react-native';
import { radius, space, type TypeStyle } from '@/lib/tokens';
import { Text } from './Text';
import { themedStyles } from './theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  variant?: TypeStyle;
}

/** A switch with its label; the whole row is the target. */
export function Toggle({ label, value, onChange, variant = 'strong' }: Props) {
  const styles = useStyles();
  return (
    <Touchable role="switch" aria-checked={value} onPress={() => onChange(!value)} style={styles.row}>
      <Text variant={variant}>{label}</Text>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
  track: { width: 50, padding: 2, borderRadius: radius.pill, backgroundColor: colors.track },
  on: { backgroundColor: colors.primary, alignItems: 'flex-end' },
  thumb: { width: 26, height: 26, borderRadius: radius.pill, backgroundColor: colors.onPrimary },
}));
