import { calendarMonth } from '@saju/engine';
import { useMemo } from 'react';
import { DayDetail } from '@/components/calendar/DayDetail';
import { MonthGrid } from '@/components/calendar/MonthGrid';
import { MonthHeader } from '@/components/calendar/MonthHeader';
import { Chip } from '@/components/ui/Chip';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { today } from '@/lib/format';
import { space } from '@/lib/tokens';
import { chooseDay, useCalendarDay } from '@/store/calendar';
import { useHolidays } from '@/store/holidays';
import { useWords } from '@/store/preferences';

export default function CalendarScreen() {
  const t = useWords();
  const { date } = useCalendarDay();
  const year = +date.slice(0, 4);
  const month = +date.slice(5, 7);
  const days = useMemo(() => calendarMonth(year, month), [year, month]);
  const day = days.find((each) => each.date === date);
  const holidays = useHolidays(year);
  return (
    <Screen tab>
      <TabHeader title={t.calendar.title}>
        <Chip label={t.common.today} onPress={() => chooseDay(today())} />
      </TabHeader>
      {day && (
        <Scroll style={{ paddingTop: 0, paddingBottom: space.max, gap: space.sm }}>
          <MonthHeader year={year} month={month} day={day} />
          <MonthGrid days={days} chosen={date} holidays={holidays} />
          <DayDetail day={day} holidays={holidays.get(date)} />
        </Scroll>
      )}
    </Screen>
  );
}
