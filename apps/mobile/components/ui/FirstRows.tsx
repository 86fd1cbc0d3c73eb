import { type ReactElement, type ReactNode, startTransition, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/lib/tokens';
import { useIsDue } from './Later';

/** Longer than a tap lasts. */
const TAP_MS = 600;

interface Props {
  header: ReactElement;
  /** Nothing stands in if there are no rows at first. */
  rows: ReactNode[];
  children: ReactElement;
}

/**
 * Plain rows in a list's place, for a screen's first paint: FlashList lays a screen out three times before it shows any.
 * A touch keeps them a moment longer, since a row that is replaced under a finger would lose the tap.
 */
export function FirstRows({ header, rows, children }: Props) {
  const isDue = useIsDue(rows.length > 0);
  const [touched, setTouched] = useState(false);
  useEffect(() => {
    if (!touched) return;
    const timer = setTimeout(() => startTransition(() => setTouched(false)), TAP_MS);
    return () => clearTimeout(timer);
  }, [touched]);
  if (isDue && !touched) return children;
  const hold = () => setTouched(true);
  return (
    <View onTouchStart={hold} onPointerDown={hold} style={styles.rows}>
      {header}
      {rows}
    </View>
  );
}

const styles = StyleSheet.create({ rows: { flex: 1, overflow: 'hidden', paddingHorizontal: space.gutter } });
