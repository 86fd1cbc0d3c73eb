import { createContext, type ReactNode, use, useRef, useState } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { space } from '@/lib/tokens';

/** A field names itself here while it has the focus, and null when it loses it. */
export const RevealContext = createContext<(field: View | null) => void>(() => {});

export const useReveal = () => use(RevealContext);

interface Props {
  children: ReactNode;
  onHeight?: (height: number) => void;
  style?: StyleProp<ViewStyle>;
}

/** The scrolling body of a screen or sheet. It keeps the field being typed in clear of the keyboard. */
export function Scroll({ children, onHeight, style }: Props) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });
  const focused = useRef<View | null>(null);

  const [{ show, reveal }] = useState(() => {
    /** Scrolls just far enough to show a view, its top first. */
    const show = (view: View | null) => {
      if (!content.current) return;
      view?.measureLayout(content.current, (_x, top, _width, height) => {
        const lowest = top + height + space.sm - viewport.current.height;
        const y = Math.max(0, Math.min(top - space.xs, Math.max(viewport.current.top, lowest)));
        if (y !== viewport.current.top) scroller.current?.scrollTo({ y, animated: false });
      });
    };
    const reveal = (field: View | null) => {
      focused.current = field;
      show(field);
    };
    return { show, reveal };
  });

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={(event) => (viewport.current.top = event.nativeEvent.contentOffset.y)}
      onContentSizeChange={() => show(focused.current)}
      onLayout={({ nativeEvent: { layout } }) => {
        viewport.current.height = layout.height;
        onHeight?.(layout.height);
        show(focused.current);
      }}
    >
      <View ref={content} collapsable={false} style={[styles.content, style]}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingTop: space.sm, paddingBottom: space.xl, gap: space.md },
});
