import { createContext, type ReactNode, use, useRef, useState } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '@/lib/tokens';

interface Revealer {
  /** Scrolls just far enough to show a view, its top first. */
  show(view: View | null): void;
  /** Shows a view now and whenever the room changes, until it is given null. For the field being typed in. */
  follow(view: View | null): void;
}

export const NOT_SCROLLING: Revealer = { show() {}, follow() {} };
export const RevealContext = createContext(NOT_SCROLLING);
export const useRevealer = () => use(RevealContext);

interface Props {
  children: ReactNode;
  onHeight?: (height: number) => void;
  onOffset?: (top: number) => void;
  /** It holds nothing that takes the focus, so it takes it itself and a keyboard can scroll it. */
  textOnly?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The scrolling body of a screen or drawer. It keeps the field being typed in clear of the keyboard. */
export function Scroll({ children, onHeight, onOffset, textOnly, style }: Props) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });
  const followed = useRef<View | null>(null);

  const [revealer] = useState((): Revealer => {
    function show(view: View | null) {
      if (!content.current) return;
      view?.measureLayout(content.current, (_x, top, _width, height) => {
        const lowest = top + height + space.sm - viewport.current.height;
        const y = Math.max(0, Math.min(top - space.xs, Math.max(viewport.current.top, lowest)));
        if (y !== viewport.current.top) scroller.current?.scrollTo({ y, animated: false });
      });
    }
    return { show, follow: (view) => show((followed.current = view)) };
  });

  return (
    <ScrollView
      ref={scroller}
      tabIndex={textOnly ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={({ nativeEvent: { contentOffset } }) => {
        viewport.current.top = contentOffset.y;
        onOffset?.(contentOffset.y);
      }}
      onLayout={({ nativeEvent: { layout } }) => {
        viewport.current.height = layout.height;
        onHeight?.(layout.height);
        revealer.show(followed.current);
      }}
    >
      <View ref={content} collapsable={false} style={[styles.content, style]}>
        <RevealContext value={revealer}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

/** Something that a tap has opened. It scrolls into view, if `asked`, as it appears or grows. */
export function Opened({ asked, ...props }: ViewProps & { asked: boolean }) {
  const view = useRef<View>(null);
  const { show } = useRevealer();
  return <View ref={view} collapsable={false} onLayout={() => asked && show(view.current)} {...props} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingTop: space.sm, paddingBottom: space.xl, gap: space.md },
});
