import type { Client } from '@saju/records';
import { useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/Header';
import { Loaded } from '@/components/ui/Loaded';
import { Scroll } from '@/components/ui/Scroll';
import { Drawer } from '@/components/ui/Drawer';
import { Text } from '@/components/ui/Text';
import { localDate } from '@/lib/format';
import type { SessionFormValues } from '@/lib/forms/session-form';
import { useWords } from '@/store/preferences';
import { useSession, useSessionBefore } from '@/store/sessions/sessions';
import { PillarsAsRead, SessionCard } from './SessionCard';
import { SessionHistory } from './SessionHistory';

function Reader({ id, client }: { id: string; client: Client }) {
  const t = useWords();
  return (
    <Loaded from={useSession(id)}>
      {({ topic, at, note, clientText, pillarsAsRead }) => (
        <Scroll textOnly>
          <SectionTitle title={topic || t.sessions.untitled} detail={localDate(at)} />
          <PillarsAsRead asRead={pillarsAsRead} now={client.pillars} />
          <Text variant="prose" selectable>
            {note}
          </Text>
          {clientText ? (
            <>
              <SectionTitle title={t.sessions.clientText} />
              <Text variant="prose" selectable>
                {clientText}
              </Text>
            </>
          ) : null}
        </Scroll>
      )}
    </Loaded>
  );
}

interface Props {
  client: Client;
  /** The session being written. */
  except: string;
}

/** The client's other sessions, to read without leaving the editor. */
export function EarlierSessionsDrawer({
  client,
  except,
  first,
  onClose,
}: Props & { first?: string; onClose: () => void }) {
  const t = useWords();
  const [reading, setReading] = useState(first);
  return (
    <Drawer tall title={t.sessions.earlier} onClose={onClose}>
      {reading ? (
        <>
          <Reader id={reading} client={client} />
          <Button kind="quiet" icon="list-outline" label={t.sessions.all} onPress={() => setReading(undefined)} />
        </>
      ) : (
        <SessionHistory client={client} except={except} onPick={setReading} />
      )}
    </Drawer>
  );
}

/** The visit before the date that the editor shows. */
export function PreviousSession({
  client,
  except,
  control,
  onRead,
}: Props & { control: Control<SessionFormValues>; onRead: (id: string) => void }) {
  const t = useWords();
  const previous = useSessionBefore(client.id, useWatch({ control, name: 'at' }), except).data;
  return previous ? (
    <SessionCard session={previous} lead={t.sessions.previous} onPress={() => onRead(previous.id)} />
  ) : null;
}
