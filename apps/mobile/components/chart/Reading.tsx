import { calculateChart, type Gender, type School } from '@saju/engine';
import { type BirthFields, birthOf, type Client } from '@saju/records';
import { type ReactNode, useId, useRef, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { Events } from '@/components/events/Events';
import { SchoolMark } from '@/components/school/SchoolMark';
import { Card } from '@/components/ui/Card';
import { Later } from '@/components/ui/Later';
import { Scroll } from '@/components/ui/Scroll';
import { Column } from '@/components/ui/Flex';
import { Pane, themedStyles, useTheme } from '@/components/ui/theme';
import { eventsIn } from '@/lib/chart/events';
import type { PeriodChoice } from '@/lib/chart/periods';
import { storedSchool } from '@/lib/chart/school';
import { space } from '@/lib/tokens';
import { choosePeriods, usePeriods, useShownStars } from '@/store/chart/reading';
import type { Settled } from '@/store/school/school';
import { useWords } from '@/store/preferences';
import { useNow } from '@/store/shell/clock';
import { Cautions } from './Cautions';
import { ChartCard } from './ChartCard';
import { CompactChart } from './CompactChart';
import { Cycles, Years } from './LuckRows';
import { MonthTable } from './MonthTable';
import { ReadingSettings } from './ReadingSettings';
import { ChartRelations, LuckRelations } from './Relations';

interface Props {
  /** A client, or a birth that is not one yet. It must be one that the engine can calculate. No gender, no luck. */
  person: Client | (BirthFields & { gender: Gender | null; standingNote?: string; id?: undefined });
  onSettle: (fields: Settled) => unknown;
  /** Scrolls with the reading, above it. */
  top?: ReactNode;
  onOffset?: (top: number) => void;
  /** The months stand in a column of their own. */
  monthsApart?: boolean;
}

const PINNED_TILE = 38;
/** About the height of the pinned chart. */
const PINNED_HEIGHT = 120;

/** From this width the relations stand beside the card, which takes this share. */
const RELATIONS_BESIDE = { from: 600, cardShare: 0.54 };
/** There, a height that holds thirteen relations, and a tile of luck that keeps the years in a window 900 high. */
const FITTED = { ko: { height: 362, tile: 32 }, en: { height: 378, tile: 28 } };

const bottomOf = ({ nativeEvent: { layout } }: LayoutChangeEvent) => layout.y + layout.height;

/** A whole chart with its luck, as the scrolling body of a screen. The chart stays pinned while the luck is in view. */
export function Reading({ person, onSettle, top, onOffset, monthsApart }: Props) {
  const styles = useStyles();
  const { width, scale } = useTheme();
  const now = useNow();
  const unsaved = useId();
  const subject = person.id ?? unsaved;
  const birth = birthOf(person);
  const chart = calculateChart(birth);
  const { pillars } = chart;
  const periods = usePeriods(subject, chart, person.gender);
  const stars = useShownStars();
  const events = eventsIn(person.standingNote ?? '', chart, now);
  const client = person.id === undefined ? undefined : person;
  const [pinned, setPinned] = useState(false);
  const ends = useRef({ card: Infinity, luck: Infinity });

  const onChoose = (choice?: PeriodChoice) => choosePeriods(subject, choice);
  const onSchool = (school: School) => onSettle({ school: storedSchool(school) });
  const settings = { birth, placeId: person.placeId, person, onSchool };

  const beside = width >= RELATIONS_BESIDE.from * scale;
  const fitted = FITTED[useWords().language];
  const size = beside ? fitted.tile : undefined;
  const cardWidth = beside ? Math.round(width * RELATIONS_BESIDE.cardShare) : width;
  const cautions = (
    <Cautions
      {...{ birth, chart }}
      onSide={(side) => onSettle({ termChoice: { side, solarBirthDate: person.solarBirthDate } })}
    />
  );
  const relations = (
    <>
      {periods && <LuckRelations {...{ pillars, periods }} />}
      <ChartRelations {...{ pillars, stars }} />
    </>
  );

  function scrolled(offset: number) {
    // The pinned chart takes over as the card's own tiles leave, and gives way once the relations have.
    setPinned(offset > ends.current.card - 2 * PINNED_HEIGHT && offset < ends.current.luck - PINNED_HEIGHT);
    onOffset?.(offset);
  }

  return (
    <View style={styles.fill}>
      <Scroll onOffset={scrolled} style={styles.content}>
        {top}
        {!beside && cautions}
        <View
          style={[styles.across, beside && { minHeight: fitted.height * scale }]}
          onLayout={(event) => (ends.current.card = bottomOf(event))}
        >
          <Pane width={cardWidth + 2 * space.gutter} style={styles.card}>
            <ChartCard tall={beside} {...{ pillars, periods, stars }}>
              <SchoolMark {...settings} />
            </ChartCard>
          </Pane>
          {/* No higher than the card, so that neither a caution nor choosing a year moves the years. */}
          {beside && (
            <View style={styles.fill}>
              <Pane width={width - cardWidth} style={[StyleSheet.absoluteFill, styles.aside]}>
                {cautions}
                <Scroll textOnly style={styles.relations}>
                  {relations}
                </Scroll>
              </Pane>
            </View>
          )}
        </View>
        {periods && <Cycles {...{ chart, periods, events, onChoose, size }} />}
        <Later>
          <Column onLayout={(event) => (ends.current.luck = bottomOf(event))}>
            {periods && (
              <>
                <Years {...{ chart, stars, periods, events, onChoose, size }} />
                <Events key={subject} {...{ client, chart, periods, events, onChoose }} />
                {!monthsApart && <MonthTable {...{ pillars, periods, onChoose }} />}
              </>
            )}
            {!beside && relations}
          </Column>
          <ReadingSettings {...settings} />
        </Later>
      </Scroll>
      {pinned && (
        <View testID="pinned-chart" style={styles.pinned}>
          <Card style={styles.pinnedCard}>
            <CompactChart {...{ pillars, periods }} size={Math.min(PINNED_TILE, Math.floor(width / 7) - 7)} />
          </Card>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  fill: { flex: 1 },
  content: { paddingTop: 0, gap: space.sm },
  across: { flexDirection: 'row', marginHorizontal: -space.gutter },
  card: { paddingHorizontal: space.gutter },
  aside: { paddingRight: space.gutter, gap: space.sm },
  relations: { paddingHorizontal: 0, paddingTop: 0, paddingBottom: 0, gap: space.sm },
  pinned: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
    backgroundColor: colors.page,
    pointerEvents: 'box-only',
  },
  pinnedCard: { padding: 6 },
}));
