import type { Client } from '@saju/records';
import { useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/Header';
import { Loaded } from '@/components/ui/Loaded';
import { Scroll } from '@/components/ui/Scroll';
import { Prose } from '@/components/ui/Prose';
import { localDate } from '@/lib/format';
import type { NoteField, SessionFormValues } from '@/lib/forms/session-form';
import { useWords } from '@/store/preferences';
import type { SessionHit } from '@/store/search/search';
import { useSession, useSessionBefore } from '@/store/sessions/sessions';
import { PillarsAsRead, SessionCard } from './SessionCard';
import { SessionHistory } from './SessionHistory';

type Reading = { id: string; match?: SessionHit['match'] };

function Reader({ id, match, client }: Reading & { client: Client }) {
  const t = useWords();
  const matchIn = (field: NoteField) => (match?.field === field ? match : undefined);
  return (
    <Loaded from={useSession(id)}>
      {({ topic, note, clientText, ...session }) => (
        <Scroll textOnly>
          <SectionTitle title={topic || t.sessions.untitled} detail={localDate(session.at)} />
          <PillarsAsRead {...{ session, client }} />
          <Prose text={note} match={matchIn('note')} />
          {clientText ? (
            <>
              <SectionTitle title={t.sessions.clientText} />
              <Prose text={clientText} match={matchIn('clientText')} />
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
export function EarlierSessions({ client, except, first }: Props & { first?: string }) {
  const t = useWords();
  const [reading, setReading] = useState<Reading | undefined>(first ? { id: first } : undefined);
  return reading ? (
    <>
      <Reader {...reading} client={client} />
      <Button kind="quiet" icon="list-outline" label={t.sessions.all} onPress={() => setReading(undefined)} />
    </>
  ) : (
    <SessionHistory client={client} except={except} onPick={(id, match) => setReading({ id, match })} />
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
