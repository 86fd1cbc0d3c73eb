import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import type { Range } from '@/lib/search/highlight';
import { Marked } from './Marked';
import { OwnedInput, type OwnedInputProps } from './OwnedInput';

/**
 * A text area opened at a match. An input can neither highlight nor be scrolled to a word, so it grows to its whole
 * text inside a scroller, and lies without ink over a highlighted copy until it is tapped. The tap thus places the
 * caret as in any input, and nothing moves.
 */
export function MatchedInput({
  match,
  height,
  style,
  onFocus,
  ...input
}: OwnedInputProps & { match: Range; height: number }) {
  const scroller = useRef<ScrollView>(null);
  const [editing, setEditing] = useState(false);
  const [textHeight, setTextHeight] = useState(0);
  const { text } = input;
  return (
    <ScrollView
      ref={scroller}
      nestedScrollEnabled
      keyboardShouldPersistTaps="handled"
      style={[styles.window, { height }]}
    >
      {!editing && (
        <View aria-hidden style={styles.copy}>
          <Text allowFontScaling={false} style={style}>
            <Marked text={text} ranges={[match]} />
          </Text>
          {/* What comes before the match is as tall as the match lies deep. */}
          {textHeight > 0 && (
            <Text
              allowFontScaling={false}
              style={[style, styles.copy, styles.unseen]}
              onLayout={({ nativeEvent: { layout } }) =>
                scroller.current?.scrollTo({ y: Math.max(0, layout.height - height / 2), animated: false })
              }
            >
              {text.slice(0, match.end)}
            </Text>
          )}
        </View>
      )}
      <OwnedInput
        {...input}
        scrollEnabled={false}
        onContentSizeChange={({ nativeEvent: { contentSize } }) => setTextHeight(contentSize.height)}
        onFocus={(event) => {
          setEditing(true);
          onFocus?.(event);
        }}
        style={[style, styles.input, { minHeight: Math.max(height, textHeight) }, !editing && styles.inkless]}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  copy: { position: 'absolute', top: 0, left: 0, right: 0 },
  unseen: { opacity: 0 },
  input: { position: 'relative', overflow: 'hidden' },
  // Android takes 'transparent', which is 0, for no colour at all, and draws black.
  inkless: { color: '#ffffff00' },
});
