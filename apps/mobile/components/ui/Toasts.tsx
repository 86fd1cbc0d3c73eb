import { View } from 'react-native';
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
      <Text variant="strong" tone="page" center>
        {text}
      </Text>
    </View>
  ) : null;
}

const config: ToastConfig = { message: ({ text1, isVisible }) => <Message text={isVisible ? text1 : undefined} /> };

export function Toasts() {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + 60} />;
}

export function toast(text: string) {
  Toast.show({ type: 'message', text1: text, visibilityTime: 3000 });
}

const useStyles = themedStyles(({ colors }) => ({
  toast: {
    marginHorizontal: space.gutter,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderRadius: radius.panel,
    backgroundColor: colors.text,
  },
}));
