import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { createContext, type ReactElement, type RefObject, use, useEffect, useLayoutEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View, type ViewProps } from 'react-native';
import { STEPPED } from '@/lib/platform/keys';
import { space } from '@/lib/tokens';

interface Props<Item> {
  items: readonly Item[];
  row: (item: Item) => ReactElement;
  /** Rows of one kind are recycled for each other. */
  kindOf?: (item: Item) => string;
  header?: ReactElement;
  empty?: ReactElement;
  onEnd?: () => void;
  onOffset?: (top: number) => void;
  /** The list goes back to its top when this changes. */
  restartOn?: string;
  /** No row takes the focus, so the list does, and a keyboard can scroll it. */
  textOnly?: boolean;
}

const idOf = ({ id }: { id: string }) => id;
// FlashList would otherwise scroll to keep the top row in place, hiding a row that is added above it.
const UNANCHORED = { disabled: true };

// Rows drawn beyond the window: a browser's default is twice a phone's.
const DRAW_DISTANCE = 250;
// By default the first screenful is drawn two rows at a time, with a layout after each.
const FIRST_DRAW = { initialDrawBatchSize: 12 };

const LengthContext = createContext<RefObject<number>>({ current: 0 });

/** A row's layout can be reported after the list has shrunk, and FlashList then throws for an index that it no longer has. */
function Cell({ index, onLayout, ...props }: ViewProps & { index: number }) {
  const length = use(LengthContext);
  return <View {...props} {...STEPPED} onLayout={(event) => index < length.current && onLayout?.(event)} />;
}

/** A list that draws only the rows in view. */
export function List<Item extends { id: string }>({
  items,
  row,
  kindOf,
  header,
  empty,
  onEnd,
  onOffset,
  restartOn,
  textOnly,
}: Props<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [restartOn]);
  const length = useRef(0);
  useLayoutEffect(() => void (length.current = items.length), [items.length]);
  return (
    <LengthContext value={length}>
      <FlashList
        ref={list}
        tabIndex={textOnly ? 0 : undefined}
        data={items}
        renderItem={({ item }) => row(item)}
        keyExtractor={idOf}
        CellRendererComponent={Cell}
        getItemType={kindOf}
        ListHeaderComponent={header}
        onScroll={onOffset && (({ nativeEvent }) => onOffset(nativeEvent.contentOffset.y))}
        ListEmptyComponent={empty}
        onEndReached={onEnd}
        drawDistance={DRAW_DISTANCE}
        overrideProps={FIRST_DRAW}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={UNANCHORED}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </LengthContext>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space.gutter, paddingBottom: space.max } });
