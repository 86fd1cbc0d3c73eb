import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { SearchChips } from './SearchChips';
import { SearchResults } from './SearchResults';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { Gutter } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { SearchField } from '@/components/ui/SearchField';
import { useWords } from '@/store/preferences';
import { useAsked } from '@/store/search/search-start';

function OneSearch({ chosen }: { chosen: boolean }) {
  const t = useWords();
  const { typed, chips } = useAsked();
  const setTyped = (text: string) => useAsked.setState({ typed: text });
  const [revision, setRevision] = useState(0);
  const query = typed.trim();
  const replace = (other: string) => {
    setTyped(other);
    setRevision(revision + 1);
  };

  // On coming to this tab, but not on coming back from a result, which the keyboard would hide.
  const field = useRef<{ focus: () => void }>(null);
  useEffect(() => {
    if (!chosen) return;
    // Android raises no keyboard for a field whose tab is not back in the window yet.
    const frame = requestAnimationFrame(() => field.current?.focus());
    return () => cancelAnimationFrame(frame);
  }, [chosen]);

  return (
    <>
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
      <SearchChips chips={chips} onChange={(next) => useAsked.setState({ chips: next })} />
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
    </>
  );
}

/** `chosen` while it is the chosen tab, whatever is open above it. */
export function Search({ chosen }: { chosen: boolean }) {
  return <OneSearch key={useAsked(({ start }) => start)} chosen={chosen} />;
}
