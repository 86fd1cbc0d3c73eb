import { useNavigationState } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { SearchChips } from '@/components/search/SearchChips';
import { SearchResults } from '@/components/search/SearchResults';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { Gutter, Screen } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { SearchField } from '@/components/ui/SearchField';
import { useWords } from '@/store/preferences';
import type { Chips } from '@/store/search/search';
import { useSearchStart } from '@/store/search/search-start';

function Search() {
  const t = useWords();
  const [typed, setTyped] = useState('');
  const [chips, setChips] = useState<Chips>({});
  const [revision, setRevision] = useState(0);
  const query = typed.trim();
  const replace = (other: string) => {
    setTyped(other);
    setRevision(revision + 1);
  };

  // On coming to this tab, but not on coming back from a result, which the keyboard would hide.
  const field = useRef<{ focus: () => void }>(null);
  const isChosenTab = useNavigationState(({ routes, index }) => routes[index]?.name === 'search');
  useEffect(() => {
    if (!isChosenTab) return;
    // Android raises no keyboard for a field whose tab is not back in the window yet.
    const frame = requestAnimationFrame(() => field.current?.focus());
    return () => cancelAnimationFrame(frame);
  }, [isChosenTab]);

  return (
    <Screen tab>
      <TabHeader title={t.search.title} />
      <Gutter>
        <SearchField
          ref={field}
          autoFocus
          label={t.search.title}
          placeholder={t.search.placeholder}
          query={typed}
          revision={revision}
          onChange={setTyped}
        />
      </Gutter>
      <SearchChips chips={chips} onChange={setChips} />
      {query || chips.gender || chips.period ? (
        <SearchResults query={query} chips={chips} onQuery={replace} />
      ) : (
        <Scroll>
          {/* With large text it scrolls, which a keyboard can do only from inside. */}
          <View tabIndex={0}>
            <EmptyState icon="search-outline" title={t.search.intro} detail={t.search.introDetail} />
          </View>
        </Scroll>
      )}
    </Screen>
  );
}

export default function SearchScreen() {
  return <Search key={useSearchStart()} />;
}
