import { Loaded } from '@/components/ui/Loaded';
import { Text } from '@/components/ui/Text';
import { dotted } from '@/lib/format';
import type { useDayCounts } from '@/store/calendar/calendar';
import { useWords } from '@/store/preferences';

/** Until a day is tapped: how many sessions and follow-ups today has, or the month if today is not in it. */
export function Tally({ counts, date }: { counts: ReturnType<typeof useDayCounts>; date?: string }) {
  const t = useWords();
  return (
    <Loaded from={counts}>
      {(all) => {
        const days = all.filter((day) => !date || day.date === date);
        const total = (kind: 'sessions' | 'followUps') => days.reduce((sum, day) => sum + day[kind], 0);
        const tally = t.calendar.tally(total('sessions'), total('followUps'));
        return <Text tone="secondary">{dotted(date ? t.common.today : t.calendar.wholeMonth, tally)}</Text>;
      }}
    </Loaded>
  );
}
