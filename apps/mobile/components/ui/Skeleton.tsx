import { View } from 'react-native';
import { radius, space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';
import { themedStyles } from './theme';

/** Grey rows that hold the place of what is loading. */
export function Skeleton() {
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label={useWords().common.loading} style={styles.rows}>
      <View style={styles.row} />
      <View style={styles.row} />
      <View style={styles.row} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  rows: { gap: space.md, padding: space.gutter },
  row: { height: 60, borderRadius: radius.field, backgroundColor: colors.field },
}));
