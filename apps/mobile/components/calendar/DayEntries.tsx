import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { MenuRow } from '@/components/ui/MenuRow';
import { Text } from '@/components/ui/Text';
import { localTime } from '@/lib/format';
import { openDaySession, useDayEntries } from '@/store/calendar/calendar';
import { useWords } from '@/store/preferences';

const PAGE = 20;

/** A tapped day's sessions and follow-ups, as times and names alone. */
export function DayEntries({ date, isFetching }: { date: string; isFetching: boolean }) {
  const t = useWords();
  const [limit, setLimit] = useState(PAGE);
  // One more than is shown tells whether there are more.
  const entries = useDayEntries(date, limit + 1);
  return (
    <>
      <Loaded from={entries}>
        {({ sessions, followUps }) =>
          sessions.length + followUps.length === 0 ? (
            !isFetching && <Text tone="secondary">{t.calendar.noSessions}</Text>
          ) : (
            <ListCard testID="day-entries">
              {sessions.slice(0, limit).map(({ id, at, clientName }) => (
                <MenuRow
                  key={id}
                  icon="time-outline"
                  title={clientName}
                  detail={localTime(at)}
                  onPress={() => openDaySession(id)}
                />
              ))}
              {followUps.slice(0, limit).map(({ id, clientName }) => (
                <MenuRow
                  key={id}
                  icon="alarm-outline"
                  title={clientName}
                  detail={t.calendar.followUp}
                  onPress={() => openDaySession(id)}
                />
              ))}
              {Math.max(sessions.length, followUps.length) > limit && (
                <Button kind="quiet" label={t.calendar.more} onPress={() => setLimit(limit + PAGE)} />
              )}
            </ListCard>
          )
        }
      </Loaded>
      <Button kind="secondary" icon="add" label={t.form.add} onPress={() => router.push(`/client/new?date=${date}`)} />
    </>
  );
}
