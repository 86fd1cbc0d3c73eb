import { View } from 'react-native';
import { radius } from '@/lib/tokens';
import { themedStyles } from './theme';

export function ProgressTrack({ label, done, total }: { label: string; done: number; total: number }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${(100 * done) / total}%` }]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.line, overflow: 'hidden' },
  done: { height: 6, backgroundColor: colors.accent },
}));
