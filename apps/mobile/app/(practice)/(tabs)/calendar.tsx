import { calendarMonth } from '@saju/engine';
import { useMemo } from 'react';
import { DayDetail } from '@/components/calendar/DayDetail';
import { DayEntries } from '@/components/calendar/DayEntries';
import { MonthGrid } from '@/components/calendar/MonthGrid';
import { MonthHeader } from '@/components/calendar/MonthHeader';
import { Tally } from '@/components/calendar/Tally';
import { FirstSyncNotice } from '@/components/sync/FirstSync';
import { Chip } from '@/components/ui/Chip';
import { TabHeader } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Opened, Scroll } from '@/components/ui/Scroll';
import { space } from '@/lib/tokens';
import { showMonth, useCalendar, useDayCounts } from '@/store/calendar/calendar';
import { useHolidays } from '@/store/calendar/holidays';
import { useWords } from '@/store/preferences';
import { useFirstSync } from '@/store/sync/sync';

/** A month's first term falls before its 10th, so the pillars of the 15th rule most of it. */
const MID_MONTH = 14;

export default function CalendarScreen() {
  const t = useWords();
  const { today, tapped, month: shown } = useCalendar();
  const year = +shown.slice(0, 4);
  const month = +shown.slice(5);
  const days = useMemo(() => calendarMonth(year, month), [year, month]);
  const day = days.find(({ date }) => date === (tapped ?? today));
  const holidays = useHolidays(year);
  const counts = useDayCounts(days.map(({ date }) => date));
  const isFetching = useFirstSync() === true;
  return (
    <Screen tab>
      <TabHeader title={t.calendar.title}>
        <Chip label={t.common.today} onPress={() => showMonth(null)} />
      </TabHeader>
      <Scroll style={{ paddingTop: 0, gap: space.sm }}>
        <MonthHeader year={year} month={month} pillars={(day ?? days[MID_MONTH]!).pillars} />
        {holidays.missing && <Notice text={t.calendar.noHolidays[holidays.missing]} />}
        <MonthGrid days={days} today={today} tapped={tapped} holidays={holidays.byDate} counts={counts.data} />
        <Opened key={tapped} asked={tapped !== null} testID="day-detail" style={{ gap: space.sm }}>
          {day && <DayDetail day={day} holidays={holidays.byDate.get(day.date)} />}
          {isFetching && <FirstSyncNotice />}
          {tapped && <DayEntries date={tapped} isFetching={isFetching} />}
          {!tapped && !isFetching && <Tally counts={counts} date={day?.date} />}
        </Opened>
      </Scroll>
    </Screen>
  );
}
