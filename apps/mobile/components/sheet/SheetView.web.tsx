import { useState } from 'react';
import { View } from 'react-native';
import { A4 } from '@/lib/platform/paper';

/** The sheet's own HTML in a frame as wide as A4, scaled to fit. */
export function SheetView({ html, label }: { html: string; label: string }) {
  const [size, setSize] = useState({ width: A4.widthPx as number, height: 0 });
  const scale = size.width / A4.widthPx;
  return (
    <View style={{ flex: 1 }} onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}>
      <iframe
        // A new frame for each sheet: changing one's content would add to the browser's history.
        key={html}
        title={label}
        srcDoc={html}
        sandbox="allow-same-origin"
        style={{
          position: 'absolute',
          width: A4.widthPx,
          height: size.height / scale,
          border: 0,
          transform: `scale(${scale})`,
          transformOrigin: '0 0',
        }}
      />
    </View>
  );
}
