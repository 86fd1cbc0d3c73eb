import { createContext, type ReactNode, use, useEffect, useReducer, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, space } from '@/lib/tokens';
import { useTheme } from './theme';

interface Props {
  children: ReactNode;
  /** Stays at the bottom, above the home bar or the keyboard. */
  footer?: ReactNode;
  /** The header draws under the status bar and leaves room for it itself. */
  hero?: boolean;
  /** The tab bar, not the screen, leaves room for the home bar. */
  tab?: boolean;
}

/** Less room than this above the footer: a small phone with its keyboard up. */
const CRAMPED_HEIGHT = 260;
const CrampedContext = createContext(false);

export function Screen({ children, footer, hero, tab }: Props) {
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  const [cramped, setCramped] = useState(false);
  return (
    <View role="main" style={[styles.fill, { backgroundColor: colors.page, paddingBottom: tab ? 0 : insets.bottom }]}>
      {/* Android is edge to edge and does not resize for the keyboard, so both phones need the padding. */}
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: hero ? 0 : insets.top }]}>
        <View
          style={styles.fill}
          onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setCramped(layout.height < CRAMPED_HEIGHT)}
        >
          <CrampedContext value={cramped}>{children}</CrampedContext>
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

/** Side margins, for what stands outside a screen's scrolling body. */
export function Gutter({ children }: { children: ReactNode }) {
  return <View style={styles.gutter}>{children}</View>;
}

const CountDrawersContext = createContext<((by: number) => void) | null>(null);

/** Stays in view above the scrolling body, unless that would leave no room to type in. */
export function Pinned({ children }: { children: ReactNode }) {
  const [drawers, count] = useReducer((open: number, by: number) => open + by, 0);
  if (use(CrampedContext) && drawers === 0) return null;
  return (
    <CountDrawersContext value={count}>
      <Gutter>{children}</Gutter>
    </CountDrawersContext>
  );
}

/** A drawer's own keyboard must not take away the `Pinned` part that it was opened from, and so the drawer too. */
export function useKeepPinned() {
  const count = use(CountDrawersContext);
  useEffect(() => {
    count?.(1);
    return () => count?.(-1);
  }, [count]);
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: space.md,
    gap: space.sm,
  },
  gutter: { paddingHorizontal: space.gutter, paddingBottom: space.xs, gap: space.sm },
});
