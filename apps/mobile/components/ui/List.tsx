import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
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
}

const idOf = ({ id }: { id: string }) => id;
// FlashList would otherwise scroll to keep the top row in place, hiding a row that is added above it.
const UNANCHORED = { disabled: true };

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
}: Props<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [restartOn]);
  return (
    <FlashList
      ref={list}
      data={items}
      renderItem={({ item }) => row(item)}
      keyExtractor={idOf}
      getItemType={kindOf}
      ListHeaderComponent={header}
      onScroll={onOffset && (({ nativeEvent }) => onOffset(nativeEvent.contentOffset.y))}
      ListEmptyComponent={empty}
      onEndReached={onEnd}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={UNANCHORED}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space.gutter, paddingBottom: space.max } });
