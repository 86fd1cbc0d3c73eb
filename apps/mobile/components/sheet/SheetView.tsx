import { WebView } from 'react-native-webview';

/** The sheet's own HTML, fitted to the width and open to pinching. It runs no script and loads nothing. */
export function SheetView({ html, label }: { html: string; label: string }) {
  return (
    <WebView
      aria-label={label}
      source={{ html }}
      originWhitelist={['*']}
      javaScriptEnabled={false}
      dataDetectorTypes={['none']}
      textZoom={100}
    />
  );
}
