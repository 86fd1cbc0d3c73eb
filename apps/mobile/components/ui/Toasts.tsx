import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { radius, space } from '@/lib/tokens';
import { Text } from './Text';
import { themedStyles } from './theme';
import { useAnnounce } from './use-announce';

function Message({ text }: { text?: string }) {
  const styles = useStyles();
  useAnnounce(text);
  return text ? (
    <View role="status" style={styles.toast}>
      <Text variant="strong" tone="page" center dense>
        {text}
      </Text>
    </View>
  ) : null;
}

const config: ToastConfig = { message: ({ text1, isVisible }) => <Message text={isVisible ? text1 : undefined} /> };

/** Short, since outside iOS each of its frames is JavaScript's work, just as the next screen is drawn. */
const SLIDE = { type: 'timing', duration: 150 } as const;

/** The height of a screen's main button or of the tab bar with its raised button, and a margin. */
const ABOVE_FOOTER = 92;

/** Toasts rise just above the main button, far from the name and the chart, and let taps through. */
export function Toasts() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  // The library avoids the keyboard on iOS alone.
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={styles.room}>
        {/* Until its first toast, the library would hide a button of its own here, within reach of Tab. */}
        <Toast
          type="message"
          config={config}
          position="bottom"
          bottomOffset={bottom + ABOVE_FOOTER}
          avoidKeyboard={false}
          animationConfig={SLIDE}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

export function toast(text: string) {
  Toast.show({ type: 'message', text1: text, visibilityTime: 3000 });
}

const useStyles = themedStyles(({ colors }) => ({
  layer: { pointerEvents: 'none', overflow: 'hidden' },
  room: { flex: 1 },
  toast: {
    pointerEvents: 'none',
    marginHorizontal: space.gutter,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: radius.panel,
    backgroundColor: colors.text,
  },
}));
