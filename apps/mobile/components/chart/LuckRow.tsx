import type { Pillars } from '@saju/engine';
import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { fontOf, themedStyles, useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';

import { againstDayStem, type LuckColumn } from '@/lib/chart/columns';

import { radius, space, TOUCH_TARGET } from '@/lib/tokens';
import { useWords } from '@/store/preferences';
import { PillarTiles } from './PillarTiles';

interface Props {
  title: string;
  columns: LuckColumn[];
  natal: Pillars;
  selected?: number;
  onSelect?: (key: number) => void;
  testID: string;
}

/** Cycles, years or months, running from right to left. It opens at the current one, or else at the first. */
export function LuckRow({ title, columns, natal, selected, onSelect, testID }: Props) {
  const t = useWords();
  const styles = useStyles();
  const { width, scale } = useTheme();
  const scroller = useRef<ScrollView>(null);
  const opensAt = columns.find(({ current }) => current) ?? columns[columns.length - 1];
  const cells = columns.map((column) => ({ ...column, ...againstDayStem(t, natal, column.pillar) }));

  // Long English names break in two, and every column leaves room for that so that the tiles stay level.
  const stacked = (text: string) => text.replace(/ (?=\S+$)/, '\n');
  const room = (texts: string[]) => ({
    minHeight: (texts.some((text) => text.includes(' ')) ? 2 : 1) * Number(fontOf('micro', scale).lineHeight),
  });
  const labelRoom = room(cells.map(({ label }) => label));
  const godRoom = room(cells.map(({ stemGod }) => stemGod));

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="group"
      aria-label={title}
      tabIndex={0}
      testID={testID}
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {cells.map(({ key, label, detail, pillar, current, stemGod, branchGod }) => {
        const Cell = onSelect ? Touchable : View;
        return (
          <Cell
            key={key}
            accessible
            role={onSelect ? 'button' : 'group'}
            {...(onSelect && { onPress: () => onSelect(key), 'aria-expanded': key === selected })}
            onLayout={
              key === opensAt?.key
                ? ({ nativeEvent: { layout } }) =>
                    scroller.current?.scrollTo({
                      x: layout.x + layout.width / 2 - width / 2 - space.gutter,
                      animated: false,
                    })
                : undefined
            }
            style={[styles.cell, key === selected && styles.selected, current && styles.current]}
          >
            <Text variant="caption" tone={current ? 'accent' : 'text'} center style={labelRoom}>
              {stacked(label)}
            </Text>
            {detail ? (
              <Text variant="micro" tone="muted">
                {detail}
              </Text>
            ) : null}
            <Text variant="micro" tone="secondary" center style={godRoom}>
              {stacked(stemGod)}
            </Text>
            <PillarTiles current={current} pillar={pillar} size={Math.round(32 * Math.min(scale, 1.6))} />
            <Text variant="micro" tone="secondary" center>
              {stacked(branchGod)}
            </Text>
          </Cell>
        );
      })}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexGrow: 0, marginHorizontal: -space.gutter },
  content: { flexGrow: 1, justifyContent: 'space-between', paddingHorizontal: space.lg },
  cell: {
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    gap: 1,
    paddingHorizontal: 4,
    paddingVertical: 2,
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { backgroundColor: colors.tint },
  current: { borderColor: colors.accent },
}));
