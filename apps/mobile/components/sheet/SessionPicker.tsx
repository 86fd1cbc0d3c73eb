import { useState } from 'react';
import { SessionFrame } from '@/components/sessions/SessionCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Flex';
import { List } from '@/components/ui/List';
import { Pending } from '@/components/ui/Loaded';
import { MenuRow } from '@/components/ui/MenuRow';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { dateAndTime, firstWords } from '@/lib/format';
import { space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';
import { useSessionsForClient } from '@/store/sheet/sessions';

interface Props {
  clientId: string;
  picked?: string;
  onPick: (id?: string) => void;
}

/** The screen may be turned to the client, so this shows and finds only what was written for her. */
export function SessionPicker({ clientId, picked, onPick }: Props) {
  const t = useWords();
  const [query, setQuery] = useState('');
  const sessions = useSessionsForClient(clientId, query);
  const nothing = query ? (
    <EmptyState icon="search-outline" title={t.search.nothing} />
  ) : (
    <EmptyState icon="document-text-outline" title={t.sessions.empty} />
  );
  return (
    <List
      items={sessions.data ?? []}
      onEnd={sessions.loadMore}
      header={
        <Column gap="xs" style={{ paddingBottom: space.xs }}>
          <MenuRow title={t.sheet.noSession} selected={!picked} onPress={() => onPick()} />
          <SearchField label={t.sheet.search} placeholder={t.search.title} query={query} onChange={setQuery} />
        </Column>
      }
      empty={sessions.data ? nothing : <Pending of={sessions} />}
      row={({ id, at, clientTitle, conflictCopy, firstLines }) => (
        <SessionFrame
          title={clientTitle || t.sheet.session}
          when={dateAndTime(at)}
          conflictCopy={conflictCopy}
          onPress={() => onPick(id)}
        >
          <Text variant="detail" tone={firstLines ? 'secondary' : 'muted'} numberOfLines={2}>
            {firstWords(firstLines) || t.sheet.noText}
          </Text>
        </SessionFrame>
      )}
    />
  );
}
