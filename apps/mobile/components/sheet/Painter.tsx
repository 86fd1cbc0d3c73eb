import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

export interface PainterProps {
  html: string;
  onAnswer: (answer: string) => void;
}

/** Runs a painting document out of sight, and passes on its answer. */
export function Painter({ html, onAnswer }: PainterProps) {
  return (
    <View aria-hidden style={styles.unseen}>
      <WebView
        source={{ html }}
        originWhitelist={['*']}
        onMessage={({ nativeEvent }) => onAnswer(nativeEvent.data)}
        onContentProcessDidTerminate={() => onAnswer('')}
        onRenderProcessGone={() => onAnswer('')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
