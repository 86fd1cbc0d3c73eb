import type { Client } from '@saju/records';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Pending } from '@/components/ui/Loaded';
import { useWords } from '@/store/preferences';
import { useSessionList } from '@/store/sessions';
import { SessionCard } from './SessionCard';

interface Props {
  client: Client;
  header?: ReactElement;
  onOffset?: (top: number) => void;
  /** Leaves out the session that is open. */
  except?: string;
  /** In place of opening the editor. */
  onPick?: (id: string) => void;
}

/** A client's sessions, newest first. */
export function SessionHistory({ client, header, onOffset, except, onPick }: Props) {
  const t = useWords();
  const sessions = useSessionList(client.id);
  return (
    <List
      items={sessions.data?.filter(({ id }) => id !== except) ?? []}
      onEnd={sessions.loadMore}
      header={header}
      onOffset={onOffset}
      empty={
        sessions.data ? (
          <EmptyState
            icon="document-text-outline"
            title={t.sessions.empty}
            detail={onPick ? undefined : t.sessions.emptyDetail}
          />
        ) : (
          <Pending of={sessions} />
        )
      }
      row={(session) => (
        <SessionCard session={session} pillars={client.pillars} onPress={onPick && (() => onPick(session.id))} />
      )}
    />
  );
}
