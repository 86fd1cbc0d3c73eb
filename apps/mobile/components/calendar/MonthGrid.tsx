import type { CalendarDay } from '@saju/engine';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { themedStyles, useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { termName } from '@/lib/chart/cautions';
import { characterOf, PARTS } from '@/lib/chart/characters';
import { ELEMENT_COLORS } from '@/lib/chart/tile';
import { HANJA_FONT, radius, space } from '@/lib/tokens';
import { type DayCount, tapDay } from '@/store/calendar/calendar';
import { useWords } from '@/store/preferences';

interface CellProps {
  day: CalendarDay;
  isToday: boolean;
  chosen: boolean;
  holidays?: string[];
  count?: DayCount;
}

function DayCell({ day, isToday, chosen, holidays, count }: CellProps) {
  const t = useWords();
  const styles = useStyles();
  const colors = ELEMENT_COLORS[useTheme().scheme];
  const { date, weekday, lunar, pillars, term } = day;
  const lunarDate = `${lunar.month}.${lunar.day}`;
  return (
    <Touchable
      testID={`day-${date}`}
      aria-expanded={chosen}
      onPress={() => tapDay(date)}
      style={[styles.cell, isToday && styles.today, chosen && styles.chosen]}
    >
      <Text variant="strong" dense tone={holidays || weekday === 0 ? 'danger' : weekday === 6 ? 'accent' : 'text'}>
        {+date.slice(8)}
      </Text>
      {holidays && (
        <View
          testID="holiday"
          role="img"
          aria-label={holidays.map(t.calendar.holiday).join(', ')}
          style={styles.holiday}
        />
      )}
      {count && count.sessions + count.followUps > 0 && (
        <View
          testID="dot"
          role="img"
          aria-label={t.calendar.tally(count.sessions, count.followUps)}
          style={styles.dot}
        />
      )}
      <Text variant="label" dense>
        {PARTS.map((part) => {
          const { hanja, element } = characterOf(t, part, pillars.day[part]);
          return (
            <Text key={part} variant="detail" dense style={{ fontFamily: HANJA_FONT, color: colors[element].text }}>
              {hanja}
            </Text>
          );
        })}
      </Text>
      <Text variant="micro" tone="muted" dense center>
        {lunar.leap ? `${t.calendar.leap} ${lunarDate}` : lunarDate}
      </Text>
      {term && (
        <Text variant="micro" tone="accent" dense center style={styles.term}>
          {termName(t, term)}
        </Text>
      )}
    </Touchable>
  );
}

interface Props {
  days: CalendarDay[];
  today: string;
  tapped: string | null;
  holidays: Map<string, string[]>;
  /** One for each of `days`. */
  counts?: DayCount[];
}

export function MonthGrid({ days, today, tapped, holidays, counts }: Props) {
  const t = useWords();
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {t.calendar.weekdays.map((name) => (
        <Text key={name} variant="caption" tone="muted" center dense style={styles.weekday}>
          {name}
        </Text>
      ))}
      <View style={{ width: `${(days[0]?.weekday ?? 0) * DAY_PERCENT}%` }} />
      {days.map((day, index) => (
        <DayCell
          key={index}
          day={day}
          isToday={day.date === today}
          chosen={day.date === tapped}
          holidays={holidays.get(day.date)}
          count={counts?.[index]}
        />
      ))}
    </View>
  );
}

/** Just under a seventh, so that rounding never pushes Saturday to the next line. */
const DAY_PERCENT = 14.28;

const useStyles = themedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -14 },
  weekday: { width: `${DAY_PERCENT}%`, paddingBottom: space.xs },
  cell: {
    width: `${DAY_PERCENT}%`,
    minHeight: 64,
    alignItems: 'center',
    paddingVertical: 2,
    borderRadius: radius.sm,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  today: { backgroundColor: colors.field },
  chosen: { borderColor: colors.accent },
  // A holiday is a bar, so that it cannot be taken for a session's dot.
  holiday: { position: 'absolute', top: 0, width: 16, height: 2, backgroundColor: colors.danger },
  dot: {
    position: 'absolute',
    top: 4,
    right: 2,
    width: 7,
    height: 7,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  // An English name borrows room from the days beside it, which never hold a term.
  term: { alignSelf: 'stretch', marginHorizontal: -space.sm },
}));
