import type { Client } from '@saju/records';
import { useState } from 'react';
import { Chip } from '@/components/ui/Chip';
import { Drawer } from '@/components/ui/Drawer';
import { Scroll } from '@/components/ui/Scroll';
import { chartOf } from '@/lib/chart/chart-of';
import { eventsIn } from '@/lib/chart/events';
import { useIsNoteOpen } from '@/store/chart/events';
import { choosePeriods, usePeriods } from '@/store/chart/reading';
import { useWords } from '@/store/preferences';
import { useNow } from '@/store/shell/clock';
import { EventForm } from './EventForm';
import { EventList } from './EventList';

/** A client's events, to read, choose from and add to without leaving the editor. */
export function EventsChip({ client }: { client: Client }) {
  const t = useWords();
  const now = useNow();
  const [open, setOpen] = useState(false);
  const chart = chartOf(client);
  const periods = usePeriods(client.id, chart, client.gender);
  const canAdd = !useIsNoteOpen(client.id);
  if (!chart || !periods) return null;
  const events = eventsIn(client.standingNote, chart, now);
  if (!canAdd && events.length === 0) return null;
  const close = () => setOpen(false);
  return (
    <>
      <Chip label={events.length > 0 ? t.events.count(events.length) : t.events.add} onPress={() => setOpen(true)} />
      {open && (
        <Drawer title={t.events.title} onClose={close}>
          <Scroll>
            <EventList {...{ events, periods }} onChoose={(choice) => choosePeriods(client.id, choice)} />
            {canAdd && (
              <EventForm
                {...{ client, chart }}
                autoFocus={events.length === 0}
                year={periods.year.year}
                onAdded={close}
              />
            )}
          </Scroll>
        </Drawer>
      )}
    </>
  );
}
