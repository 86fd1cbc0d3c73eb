import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Pending } from '@/components/ui/Loaded';
import { Text } from '@/components/ui/Text';
import { dotted, withCommas } from '@/lib/format';
import { foldName } from '@/lib/search/fold';
import { nearQueries, readingOf, termsOf } from '@/lib/search/terms';
import { space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';
import { type Chips, type ClientHit, type SessionHit, useClientSearch, useSessionSearch } from '@/store/search/search';
import { ClientResult } from './ClientResult';
import { SessionResult } from './SessionResult';

/** Clients give way to sessions down to this many, and more rows than a screen holds are always shown. */
const FEWEST_CLIENTS = 4;
const SCREENFUL = 12;
const MORE_CLIENTS = 20;

/** How many clients stand before "Show more". Namesakes are never parted. */
function clientsShown(clients: ClientHit[], sessions: number, asked: number): number {
  if (sessions === 0) return clients.length;
  const count = Math.max(FEWEST_CLIENTS, SCREENFUL - 2 * sessions) + asked;
  const lastName = foldName(clients[count - 1]?.name ?? '');
  const next = clients.findIndex(({ name }, index) => index >= count && foldName(name) !== lastName);
  return next < 0 ? clients.length : next;
}

type Line = ClientHit | SessionHit | { id: string; heading: string } | { id: 'more' };

const heading = (title: string, rows: unknown[], count?: number): Line[] =>
  rows.length > 0 ? [{ id: title, heading: count ? `${title} ${withCommas(count)}` : title }] : [];

const kindOf = (line: Line) => ('snippet' in line ? 'session' : 'matched' in line ? 'client' : 'other');

interface Props {
  query: string;
  chips: Chips;
  /** Puts another query in this one's place. */
  onQuery: (query: string) => void;
}

export function SearchResults({ query, chips, onQuery }: Props) {
  const t = useWords();
  const terms = termsOf(query);
  const sessions = useSessionSearch(query, chips, 'theirs');
  // Mentions stand last, and are looked for once the rows above them are all there.
  const reachesMentions = sessions.data !== undefined && !sessions.outdated && !sessions.hasMore;
  const mentions = useSessionSearch(reachesMentions ? query : '', chips, 'mentions');
  const clients = useClientSearch(query, chips);
  const search = JSON.stringify([query, chips]);
  const [more, setMore] = useState({ search, asked: 0 });
  const asked = more.search === search ? more.asked : 0;

  const sessionHits = sessions.data ?? [];
  const mentionHits = reachesMentions && !mentions.outdated ? (mentions.data ?? []) : [];
  const sessionCount = sessionHits.length + mentionHits.length;
  // 이사 is a word if a note holds it, and only otherwise the start of 이상훈.
  const isWord = sessionCount > 0 && !sessions.outdated;
  const clientHits = clients.data?.filter(({ unfinished }) => !(unfinished && isWord)) ?? [];
  const shown = clientsShown(clientHits, sessionCount, asked);
  const hasMoreClients = clientHits.length > shown || (shown > 0 && clients.hasMore);

  const showMore = () => {
    setMore({ search, asked: shown + MORE_CLIENTS });
    if (shown + 2 * MORE_CLIENTS >= clientHits.length) clients.loadMore();
  };
  const lines: Line[] = [
    ...heading(t.clients.title, clientHits, clients.count),
    ...clientHits.slice(0, shown),
    ...(hasMoreClients && sessionCount > 0 ? [{ id: 'more' } as const] : []),
    ...heading(t.sessions.title, sessionHits, sessions.count),
    ...sessionHits,
    ...heading(t.search.mentions, mentionHits, mentions.count),
    ...mentionHits,
  ];
  function row(line: Line) {
    if ('snippet' in line) return <SessionResult hit={line} />;
    if ('matched' in line) return <ClientResult hit={line} />;
    return 'heading' in line ? (
      <Text role="heading" aria-level={2} variant="label" tone="muted" style={styles.heading}>
        {line.heading}
      </Text>
    ) : (
      <Button kind="quiet" label={t.common.showMore} onPress={showMore} />
    );
  }

  const failed = [clients, sessions, mentions].find(({ error }) => error);
  if (failed) return <Pending of={failed} />;
  const searching = [clients, sessions, mentions].some(({ data, outdated }) => !data || outdated);
  const status = searching ? t.search.searching : [...query].length === 1 ? t.search.tooShort : undefined;
  const advice = chips.gender || chips.period ? t.search.nothingNarrowed : t.search.nothingDetail;
  const nothing = (
    <EmptyState icon="search-outline" title={t.search.nothing} detail={advice}>
      {nearQueries(terms).map((near) => (
        <Button key={near} kind="secondary" label={t.search.tryInstead(near)} onPress={() => onQuery(near)} />
      ))}
    </EmptyState>
  );
  return (
    <>
      <Text role="status" variant="caption" tone="muted" style={styles.status}>
        {status ?? ' '}
      </Text>
      <List
        items={lines}
        row={row}
        kindOf={kindOf}
        header={
          <Text testID="reading" variant="detail" tone="secondary" style={styles.heading}>
            {dotted(...terms.map((term) => `${term.text} → ${readingOf(t, term)}`))}
          </Text>
        }
        restartOn={search}
        onEnd={(mentionHits.length > 0 ? mentions : sessionCount > 0 ? sessions : clients).loadMore}
        empty={searching ? undefined : nothing}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.xs, paddingBottom: space.xs },
  status: { flexShrink: 0, paddingHorizontal: space.gutter },
});
