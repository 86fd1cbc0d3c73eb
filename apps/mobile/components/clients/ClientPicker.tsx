import { type ReactNode, useState } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Pending } from '@/components/ui/Loaded';
import { Gutter } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useWords } from '@/store/preferences';
import { type ClientRow, useClientList } from '@/store/clients/client-lists';
import { useClientSearch } from '@/store/search/search';
import { ClientItem } from './ClientItem';

interface Props {
  taken: string[];
  onPick: (client: ClientRow) => void;
  /** Stands under the list, and is given what was typed. */
  footer?: (query: string) => ReactNode;
}

/** The body of a tall drawer in which one client is chosen, from those not yet `taken`. The latest come first. */
export function ClientPicker({ taken, onPick, footer }: Props) {
  const t = useWords();
  const [query, setQuery] = useState('');
  const everyone = useClientList('recent');
  const found = useClientSearch(query);
  const clients = query.trim() ? found : everyone;
  return (
    <>
      <Gutter>
        <SearchField autoFocus label={t.search.title} placeholder={t.clients.find} query={query} onChange={setQuery} />
      </Gutter>
      <List<ClientRow>
        items={clients.data?.filter(({ id }) => !taken.includes(id)) ?? []}
        restartOn={query}
        onEnd={clients.loadMore}
        empty={
          clients.data ? <EmptyState icon="people-outline" title={t.clients.noneToChoose} /> : <Pending of={clients} />
        }
        row={(client) => <ClientItem client={client} showsVisit onPress={() => onPick(client)} />}
      />
      {footer && <Gutter>{footer(query)}</Gutter>}
    </>
  );
}
