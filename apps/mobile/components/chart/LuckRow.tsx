import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { themedStyles, useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import type { LuckColumn } from '@/lib/chart/columns';
import { radius, space, TOUCH_TARGET } from '@/lib/tokens';
import { PillarTiles } from './PillarTiles';

interface Props {
  title: string;
  columns: LuckColumn[];
  selected?: number;
  onSelect: (key: number) => void;
  /** Of a tile, at the usual text size. */
  size?: number;
  testID: string;
}

/** About how wide the longest line of a text is at the usual size, so that no column needs measuring. */
const widthOf = (text: string) =>
  Math.max(...text.split('\n').map((line) => 7.4 * line.length + 3.6 * (line.match(/[가-힣]/g)?.length ?? 0)));

/** Long English names break before their last word. */
const stacked = (text: string) => text.replace(/ (?=\S+$)/, '\n');

/**
 * Cycles, years or months, running from right to left. A ring is the chosen one and a dot today's.
 * It opens at the chosen one, or today's, or the first, and follows a choice that is made elsewhere.
 */
export function LuckRow({ title, columns, selected, onSelect, size = 32, testID }: Props) {
  const styles = useStyles();
  const { width, scale } = useTheme();
  const scroller = useRef<ScrollView>(null);
  const tapped = useRef(false);

  const tile = Math.round(size * Math.min(scale, 1.6));
  const cells = columns.map((column) => {
    const [label, note] = [stacked(column.label), stacked(column.note ?? '')];
    const words = Math.ceil(widthOf([label, column.detail, note].join('\n')) * scale);
    return { ...column, label, note, width: Math.max(TOUCH_TARGET, tile + 12, words + 6) };
  });
  const focus = cells.findIndex(({ key, current }) => (selected === undefined ? current : key === selected));
  const upToFocus = cells.slice(0, focus < 0 ? undefined : focus + 1).reduce((sum, cell) => sum + cell.width, 0);
  const x = Math.max(0, upToFocus - (width + tile) / 2);
  const first = columns[0]?.pillar;

  useEffect(() => {
    // A row that moved under the finger would put another column where the next tap lands.
    if (!tapped.current) scroller.current?.scrollTo({ x, animated: false });
    tapped.current = false;
  }, [x, first, selected]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="group"
      aria-label={title}
      testID={testID}
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {cells.map(({ key, label, detail, note, pillar, current, width: cellWidth }) => (
        <Touchable
          key={key}
          aria-pressed={key === selected}
          accessibilityState={{ selected: key === selected }}
          onPress={() => {
            tapped.current = true;
            onSelect(key);
          }}
          style={[styles.cell, { width: cellWidth }, key === selected && styles.selected]}
        >
          <Text variant="caption" center>
            {label}
          </Text>
          <Text variant="micro" tone={key === selected ? 'accent' : 'muted'} center>
            {detail}
          </Text>
          <PillarTiles current={current} pillar={pillar} size={tile} />
          {note ? (
            <Text variant="micro" tone="muted" center>
              {note}
            </Text>
          ) : null}
          {current && <View style={styles.dot} />}
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexGrow: 0, marginHorizontal: -space.gutter },
  content: { flexGrow: 1, justifyContent: 'space-between', alignItems: 'flex-start', paddingHorizontal: space.lg },
  cell: {
    alignItems: 'center',
    gap: 1,
    paddingTop: 3,
    paddingBottom: space.xs,
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { backgroundColor: colors.tint, borderColor: colors.accent },
  dot: { position: 'absolute', top: 1, right: 1, width: 6, height: 6, borderRadius: 3, backgroundColor: colors.accent },
}));
