import { type CalendarDay, pillarHanja } from '@saju/engine';
import { router } from 'expo-router';
import { PillarTiles } from '@/components/chart/PillarTiles';
import { SessionCard } from '@/components/sessions/SessionCard';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { lunarFields } from '@saju/records';
import { lunarText } from '@/lib/chart/birth-text';
import { termName } from '@/lib/chart/cautions';
import { dotted, localTime } from '@/lib/format';
import { useWords } from '@/store/preferences';
import { useSessionsOn } from '@/store/calendar';

export function DayDetail({
  day: { date, pillars, term, beforeTerm },
  holidays = [],
}: {
  day: CalendarDay;
  holidays?: string[];
}) {
  const t = useWords();
  const sessions = useSessionsOn(date);
  const until = beforeTerm && t.calendar.untilThen(`${pillarHanja(beforeTerm.month)} ${pillarHanja(beforeTerm.year)}`);
  return (
    <Column gap="sm" testID="day-detail">
      <ValueRow title={date} detail={dotted(lunarText(t, lunarFields(date)), ...holidays.map(t.calendar.holiday))}>
        <PillarTiles across position="day" pillar={pillars.day} size={30} />
      </ValueRow>
      {term && <Notice text={dotted(t.chart.termAt(termName(t, term), term.clock.time), until)} />}
      <Loaded from={sessions}>
        {(held) => (
          <Column gap="none">
            {held.map((session) => (
              <SessionCard key={session.id} session={session} lead={session.clientName} when={localTime(session.at)} />
            ))}
            {held.length === 0 && <Text tone="secondary">{t.calendar.noSessions}</Text>}
          </Column>
        )}
      </Loaded>
      <Button kind="secondary" icon="add" label={t.form.add} onPress={() => router.push(`/client/new?date=${date}`)} />
    </Column>
  );
}
