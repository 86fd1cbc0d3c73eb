import type { Pillars } from '@saju/engine';
import { useLayoutEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { themedStyles, useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useWidth } from '@/components/ui/use-width';
import { godsAndStage, type LuckColumn } from '@/lib/chart/columns';
import type { Language } from '@/lib/i18n';
import { radius, space, TOUCH_TARGET } from '@/lib/tokens';
import { useWords } from '@/store/preferences';
import { God } from './God';
import { PillarTiles } from './PillarTiles';

interface Props {
  title: string;
  /** The chart that the columns are read against. */
  pillars: Pillars;
  columns: LuckColumn[];
  selected?: number;
  /** The column of each life event. */
  events?: (number | undefined)[];
  onSelect: (key: number) => void;
  /** Of a tile, at the usual text size. */
  size?: number;
  testID: string;
}

/** What a column needs for its longest words at the usual text size, so that none needs measuring. */
const WORDS_WIDTH = { ko: 38, en: 66 };
const DIGIT_WIDTH = { ko: 7.4, en: 9 };

const wordsWidth = (language: Language, scale: number) =>
  Math.max(TOUCH_TARGET, Math.ceil(WORDS_WIDTH[language] * scale) + 4);

/** The width in which all ten columns are in view. */
export const luckWidth = (language: Language, scale: number) => 10 * wordsWidth(language, scale);

/**
 * Cycles or years, running from right to left. A ring is the chosen one, a dot today's, and a bookmark one with events.
 * It opens at the chosen one, or the first, and follows a choice that is made elsewhere.
 */
export function LuckRow({ title, pillars, columns, selected, events, onSelect, size = 32, testID }: Props) {
  const t = useWords();
  const styles = useStyles();
  const { scale, desk } = useTheme();
  const [width, onLayout] = useWidth();
  const scroller = useRef<ScrollView>(null);
  const tapped = useRef(false);

  const tile = Math.round(size * Math.min(scale, 1.6));
  const narrowest = Math.max(tile + 8, wordsWidth(t.language, scale));
  const cellWidth = Math.max(narrowest, Math.floor(width / Math.max(columns.length, 10)));
  const focus = columns.findIndex(({ key }) => key === selected);
  const x = Math.max(0, ((focus < 0 ? columns.length : focus) + 0.5) * cellWidth - width / 2);
  const first = columns[0]?.pillar;

  // Before the paint: a row that moves a frame later jumps, and Chromium can freeze if it is still drawing that part.
  useLayoutEffect(() => {
    // A row that moved under the finger would put another column where the next tap lands.
    if (!tapped.current) scroller.current?.scrollTo({ x, animated: false });
    tapped.current = false;
  }, [x, first, selected]);

  return (
    <View onLayout={onLayout}>
      <ScrollView
        ref={scroller}
        horizontal
        role="group"
        aria-label={title}
        testID={testID}
        showsHorizontalScrollIndicator={desk}
        style={styles.row}
        contentContainerStyle={styles.content}
      >
        {columns.map(({ key, label, detail, note, pillar, current }) => {
          const { stemGod, branchGod, stage } = godsAndStage(t, pillars, pillar);
          const count = events?.filter((at) => at === key).length ?? 0;
          return (
            <Touchable
              key={key}
              aria-pressed={key === selected}
              accessibilityState={{ selected: key === selected }}
              onPress={() => {
                tapped.current = key !== selected;
                onSelect(key);
              }}
              style={[styles.cell, { width: cellWidth }, key === selected && styles.selected]}
            >
              <Text variant="label" style={styles.label}>
                {label}
              </Text>
              <Text variant="caption" tone={key === selected ? 'accent' : 'muted'} style={styles.detail}>
                {detail}
              </Text>
              <God small name={stemGod} />
              <PillarTiles current={current} pillar={pillar} size={tile} />
              <God small name={branchGod} />
              <Text variant={t.language === 'en' ? 'micro' : 'caption'} tone="secondary" center style={styles.stage}>
                {note ? `${stage}\n${note}` : stage}
              </Text>
              {count > 0 && <Icon name="bookmark" size={14 * scale} tone="accent" label={t.events.count(count)} />}
              {current && (
                <View style={[styles.dot, { marginLeft: (label.length * DIGIT_WIDTH[t.language] * scale) / 2 }]} />
              )}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles(({ colors, scale, desk }) => ({
  // On a phone it scrolls to the screen's edges. On a desk the next column stands there.
  row: { flexGrow: 0, marginHorizontal: desk ? 0 : -space.gutter },
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    alignItems: 'flex-start',
    paddingHorizontal: desk ? 0 : space.gutter,
  },
  cell: {
    alignItems: 'center',
    paddingVertical: 1,
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  label: { lineHeight: Math.round(16 * scale), letterSpacing: -0.3 },
  detail: { lineHeight: Math.round(15 * scale) },
  stage: { lineHeight: Math.round(15 * scale), fontWeight: '400', letterSpacing: -0.3 },
  selected: { backgroundColor: colors.tint, borderColor: colors.accent },
  dot: {
    position: 'absolute',
    top: 4,
    left: '50%',
    width: 5,
    height: 5,
    borderRadius: 3,
    backgroundColor: colors.accent,
  },
}));
