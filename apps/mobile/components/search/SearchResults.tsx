import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ClientItem } from '@/components/clients/ClientItem';
import { SessionFrame } from '@/components/sessions/SessionCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Pending } from '@/components/ui/Loaded';
import { Marked } from '@/components/ui/Marked';
import { Text } from '@/components/ui/Text';
import type { ClientHit } from '@/db/search/clients';
import type { SessionHit } from '@/db/search/sessions';
import { lunarText } from '@/lib/chart/birth-text';
import { tagsOf } from '@/lib/forms/client-form';
import { dotted, localDate } from '@/lib/format';
import type { Words } from '@/lib/i18n';
import { space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';
import { useClientSearch, useSessionSearch } from '@/store/search';

/** Clients shown before "Show more", so that sessions are never far down; and how many each press adds. */
const FIRST_CLIENTS = 4;
const MORE_CLIENTS = 20;

function reasonFor(t: Words, hit: ClientHit): string | undefined {
  if (hit.matched === 'lunarBirthDate') return lunarText(t, hit);
  if (hit.matched === 'memo') return dotted(...tagsOf(hit.memo));
  return hit.matched === 'phone' ? hit.phone : undefined;
}

function SessionResult({ hit: { id, at, clientName, topic, snippet, match, conflictCopy } }: { hit: SessionHit }) {
  return (
    <SessionFrame
      title={
        <>
          {clientName}
          {topic.text && ' · '}
          <Marked {...topic} />
        </>
      }
      when={localDate(at)}
      conflictCopy={conflictCopy}
      onPress={() => router.push({ pathname: '/session/[id]', params: { id, ...match } })}
    >
      <Text variant="detail" tone="secondary">
        <Marked {...snippet} />
      </Text>
    </SessionFrame>
  );
}

type Line = { id: string; kind: string; view: ReactElement };

function heading(title: string, count: number, hasMore: boolean): Line[] {
  const view = (
    <Text role="heading" aria-level={2} variant="label" tone="muted" style={styles.heading}>
      {`${title} ${count}${hasMore ? '+' : ''}`}
    </Text>
  );
  return count ? [{ id: title, kind: 'heading', view }] : [];
}

export function SearchResults({ query }: { query: string }) {
  const t = useWords();
  const clients = useClientSearch(query);
  const sessions = useSessionSearch(query);
  const [expanded, setExpanded] = useState({ query, shown: FIRST_CLIENTS });
  const shown = expanded.query === query ? expanded.shown : FIRST_CLIENTS;
  const clientHits = clients.data ?? [];
  const sessionHits = sessions.data ?? [];

  const showMore = () => {
    setExpanded({ query, shown: shown + MORE_CLIENTS });
    if (shown + MORE_CLIENTS >= clientHits.length) clients.loadMore();
  };
  const lines: Line[] = [
    ...heading(t.clients.title, clientHits.length, clients.hasMore),
    ...clientHits
      .slice(0, shown)
      .map((hit) => ({ id: hit.id, kind: 'client', view: <ClientItem client={hit} reason={reasonFor(t, hit)} /> })),
    ...(clientHits.length > shown || clients.hasMore
      ? [{ id: 'more', kind: 'more', view: <Button kind="quiet" label={t.common.showMore} onPress={showMore} /> }]
      : []),
    ...heading(t.sessions.title, sessionHits.length, sessions.hasMore),
    ...sessionHits.map((hit) => ({ id: hit.id, kind: 'session', view: <SessionResult hit={hit} /> })),
  ];

  const failed = [clients, sessions].find(({ error }) => error);
  if (failed) return <Pending of={failed} />;
  const searching = [clients, sessions].some(({ data, outdated }) => !data || outdated);
  const status = searching ? t.search.searching : [...query].length < 2 ? t.search.tooShort : undefined;
  return (
    <>
      <Text role="status" variant="caption" tone="muted" style={styles.status}>
        {status ?? ' '}
      </Text>
      <List
        items={lines}
        row={({ view }) => view}
        kindOf={({ kind }) => kind}
        restartOn={query}
        onEnd={sessions.loadMore}
        empty={
          searching ? undefined : (
            <EmptyState icon="search-outline" title={t.search.nothing} detail={t.search.nothingDetail} />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.sm, paddingBottom: space.xs },
  status: { flexShrink: 0, paddingHorizontal: space.gutter },
});
