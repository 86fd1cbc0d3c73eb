import { useRef } from 'react';
import { WebView } from 'react-native-webview';

export interface SheetViewProps {
  html: string;
  label: string;
  /** Where each new document opens, in page widths from its top. */
  opensAt: number;
}

/** The sheet's own HTML, fitted to the width and open to pinching. Its policy lets it run no script and load nothing. */
export function SheetView({ html, label, opensAt }: SheetViewProps) {
  const view = useRef<WebView>(null);
  return (
    <WebView
      ref={view}
      aria-label={label}
      source={{ html }}
      originWhitelist={['*']}
      dataDetectorTypes={['none']}
      textZoom={100}
      onLoadEnd={() => view.current?.injectJavaScript(`scrollTo(0, ${opensAt} * document.body.clientWidth); true`)}
    />
  );
}
