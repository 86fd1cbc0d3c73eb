import type { Client } from '@saju/records';
import { type ReactElement, useState } from 'react';
import { HistoryResult } from '@/components/search/HistoryResult';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Pending } from '@/components/ui/Loaded';
import { SearchField } from '@/components/ui/SearchField';
import { Column } from '@/components/ui/Flex';
import { space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';
import { type SessionHit, useHistorySearch } from '@/store/search/search';
import { type SessionSummary, useSessionList } from '@/store/sessions/sessions';
import { SessionCard } from './SessionCard';

interface Props {
  client: Client;
  header?: ReactElement;
  onOffset?: (top: number) => void;
  /** Leaves out the session that is open. */
  except?: string;
  /** In place of opening the editor. */
  onPick?: (id: string, match?: SessionHit['match']) => void;
}

/** A client's sessions, newest first: all, or those with the words that are typed. */
export function SessionHistory({ client, header, onOffset, except, onPick }: Props) {
  const t = useWords();
  const [query, setQuery] = useState('');
  const searching = query.trim() !== '';
  const all = useSessionList(client.id);
  const found = useHistorySearch(client.id, query);
  const sessions = searching ? found : all;
  const searchable = query !== '' || all.data?.some(({ id }) => id !== except);
  const nothing = searching ? (
    <EmptyState icon="search-outline" title={t.search.nothing} />
  ) : (
    <EmptyState
      icon="document-text-outline"
      title={t.sessions.empty}
      detail={onPick ? undefined : t.sessions.emptyDetail}
    />
  );
  return (
    <List<SessionSummary | SessionHit>
      items={sessions.data?.filter(({ id }) => id !== except) ?? []}
      onEnd={sessions.loadMore}
      header={
        <Column gap="xs" style={{ paddingBottom: space.xs }}>
          {header}
          {searchable && (
            <SearchField
              label={t.sessions.search}
              placeholder={t.sessions.searchHint}
              query={query}
              onChange={setQuery}
            />
          )}
        </Column>
      }
      onOffset={onOffset}
      empty={sessions.data ? sessions.outdated ? undefined : nothing : <Pending of={sessions} />}
      row={(session) => {
        const onPress = onPick && (() => onPick(session.id, 'match' in session ? session.match : undefined));
        return 'snippet' in session ? (
          <HistoryResult hit={session} clientId={client.id} onPress={onPress} />
        ) : (
          <SessionCard session={session} client={client} onPress={onPress} />
        );
      }}
    />
  );
}
