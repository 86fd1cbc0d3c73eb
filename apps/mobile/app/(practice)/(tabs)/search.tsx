import { useState } from 'react';
import { SearchResults } from '@/components/search/SearchResults';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { Gutter, Screen } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { SearchField } from '@/components/ui/SearchField';
import { useWords } from '@/store/preferences';

export default function SearchScreen() {
  const t = useWords();
  const [typed, setTyped] = useState('');
  const query = typed.trim();
  return (
    <Screen tab>
      <TabHeader title={t.search.title} />
      <Gutter>
        <SearchField label={t.search.title} placeholder={t.search.placeholder} query={typed} onChange={setTyped} />
      </Gutter>
      {query ? (
        <SearchResults query={query} />
      ) : (
        <Scroll>
          <EmptyState icon="search-outline" title={t.search.intro} detail={t.search.introDetail} />
        </Scroll>
      )}
    </Screen>
  );
}
