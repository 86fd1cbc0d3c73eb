import { luckRelations, type Pillars } from '@saju/engine';
import { View } from 'react-native';
import { Column } from '@/components/ui/Flex';
import { SectionTitle } from '@/components/ui/Header';
import { Text } from '@/components/ui/Text';
import { themedStyles, useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useWidth } from '@/components/ui/use-width';
import { type MonthRow, monthRows } from '@/lib/chart/months';
import { choiceOfYear, type PeriodChoice, periodPillars, type Periods } from '@/lib/chart/periods';
import { dotted } from '@/lib/format';
import { radius, space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';
import { useNow } from '@/store/shell/clock';
import { PillarTiles } from './PillarTiles';
import { RelationRows } from './Relations';
import { TILE_GAP } from './Tiles';

/** What the date, the gods and the relations each need at the usual text size. */
const NEEDS = { ko: { date: 74, gods: 60, relations: 110 }, en: { date: 124, gods: 124, relations: 160 } };
const TILE = 34;
/** Tiles stand side by side only while they are too small for a reading. */
const MOST_GROWTH = 1.25;
/** Between these widths English on a desk is set close, so that twelve months fit a window's height. */
const CLOSE = { from: 280, to: 480, tile: 28 };

interface CellsProps {
  month: MonthRow;
  /** The saju year. */
  year: number;
  /** Of the row. The relations, and then the gods, take a line of their own where it is too narrow. */
  width: number;
}

const nameOf = ({ label, calendarYear, current }: MonthRow, year: number, variant: 'strong' | 'label') => (
  <>
    <Text {...{ variant }}>{label}</Text>
    {calendarYear !== year && ` ${calendarYear}`}
    {current && (
      <Text variant="caption" tone="accent" aria-hidden>
        {' ●'}
      </Text>
    )}
  </>
);

/** One month of the table: when it begins, its pillar, its gods and stage, and its 합, 충 and 형. */
function MonthCells({ month, year, width }: CellsProps) {
  const t = useWords();
  const styles = useStyles();
  const { scale } = useTheme();
  const { term, date, pillar, current, stemGod, branchGod, stage, relations } = month;
  const needs = NEEDS[t.language];
  const size = Math.round(TILE * Math.min(scale, MOST_GROWTH));
  const tiles = 2 * size + TILE_GAP;
  const afterTiles = width - needs.date * scale - tiles - 2 * space.sm;
  const godsBeside = afterTiles >= 0.75 * needs.gods * scale;
  const relationsBeside = afterTiles >= (needs.gods + needs.relations) * scale + space.sm;
  const stacked = godsBeside && t.language === 'en';
  return (
    <>
      <Text
        variant="caption"
        tone="muted"
        style={{ width: godsBeside ? needs.date * scale : width - tiles - space.sm - 1 }}
      >
        {nameOf(month, year, 'strong')}
        {`\n${[term, date].filter(Boolean).join(' ')}`}
      </Text>
      <PillarTiles across {...{ pillar, size, current }} />
      <Text
        variant={stacked ? 'caption' : 'detail'}
        tone="secondary"
        style={relationsBeside ? { width: needs.gods * scale } : godsBeside ? styles.rest : styles.ownLine}
      >
        <Text variant={stacked ? 'caption' : 'label'}>{t.luck.gods(stemGod, branchGod, stacked)}</Text>
        {godsBeside ? `\n${stage}` : ` · ${stage}`}
      </Text>
      {relations.length > 0 && (
        <Text variant="detail" style={relationsBeside ? styles.rest : styles.ownLine}>
          {dotted(...relations)}
        </Text>
      )}
    </>
  );
}

/** The same in three close lines: the date with the stage, the gods, and the relations. */
function CloseCells({ month, year }: CellsProps) {
  const t = useWords();
  const styles = useStyles();
  const { term, date, pillar, current, stemGod, branchGod, stage, relations } = month;
  return (
    <>
      <Text variant="caption" tone="muted" style={[styles.close, styles.rest]}>
        {nameOf(month, year, 'label')}
        {` ${dotted([term, date].filter(Boolean).join(' '), stage)}\n`}
        <Text variant="caption" style={styles.close}>
          {t.luck.gods(stemGod, branchGod, false)}
        </Text>
      </Text>
      <PillarTiles across size={CLOSE.tile} {...{ pillar, current }} />
      {relations.length > 0 && (
        <Text variant="caption" tone="secondary" style={[styles.close, styles.ownLine]}>
          {dotted(...relations)}
        </Text>
      )}
    </>
  );
}

interface Props {
  pillars: Pillars;
  periods: Periods;
  onChoose: (choice: PeriodChoice) => void;
}

/** Every kind of relation that the chosen month has: with the chart, the cycle and the year. */
function ChosenRelations({ pillars, periods }: Omit<Props, 'onChoose'>) {
  const styles = useStyles();
  const found = luckRelations(pillars, periodPillars(periods)).filter(({ positions }) => positions.includes('monthly'));
  return (
    <Column gap="xs" style={[styles.ownLine, styles.relations]}>
      <RelationRows found={found} />
    </Column>
  );
}

/** The twelve months of the chosen year. A tap sets a month beside the chart, and a second takes it away. */
export function MonthTable({ pillars, periods, onChoose }: Props) {
  const t = useWords();
  const styles = useStyles();
  const now = useNow();
  const [width, onLayout] = useWidth();
  const { desk, scale } = useTheme();
  const { year } = periods.year;
  const close = desk && t.language === 'en' && width >= CLOSE.from * scale && width < CLOSE.to * scale;
  const Cells = close ? CloseCells : MonthCells;
  return (
    <View testID="months" onLayout={onLayout}>
      <SectionTitle title={t.chart.months(year)} detail={close ? undefined : t.luck.monthRelations} />
      {monthRows(t, pillars, year, now).map((month) => {
        const chosen = month.monthIndex === periods.month?.monthIndex;
        return (
          <Touchable
            key={month.monthIndex}
            aria-pressed={chosen}
            accessibilityState={{ selected: chosen }}
            onPress={() => onChoose({ ...choiceOfYear(periods, year), month: chosen ? undefined : month.monthIndex })}
            style={[styles.row, close && styles.closeRow, chosen && styles.chosen]}
          >
            <Cells month={chosen ? { ...month, relations: [] } : month} {...{ year, width }} />
            {chosen && <ChosenRelations {...{ pillars, periods }} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors, desk, scale }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: 2,
    paddingVertical: desk ? space.xs : space.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  closeRow: { columnGap: space.xs, rowGap: 0, paddingVertical: 2 },
  close: { lineHeight: Math.round(14 * scale), fontWeight: '400', letterSpacing: -0.3 },
  // The ring stands outside the row, so that its cells keep their places.
  chosen: {
    marginHorizontal: -space.sm - 2,
    paddingHorizontal: space.sm,
    borderWidth: 2,
    borderBottomWidth: 2,
    borderRadius: radius.field,
    borderColor: colors.accent,
    backgroundColor: colors.tint,
  },
  relations: { paddingTop: space.xs },
  rest: { flex: 1 },
  ownLine: { width: '100%' },
}));
