import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { SearchChips } from './SearchChips';
import { SearchResults } from './SearchResults';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { Gutter } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { SearchField, type SearchInput } from '@/components/ui/SearchField';
import { useWords } from '@/store/preferences';
import { useAsked } from '@/store/search/search-start';

function OneSearch({ shown }: { shown: boolean }) {
  const t = useWords();
  const { typed, chips, caret } = useAsked();
  const setTyped = (text: string) => useAsked.setState({ typed: text });
  const [revision, setRevision] = useState(0);
  const query = typed.trim();
  const replace = (other: string) => {
    setTyped(other);
    setRevision(revision + 1);
  };

  const field = useRef<SearchInput>(null);
  const focuses = shown && caret !== undefined;
  useEffect(() => {
    if (!focuses) return;
    // Android raises no keyboard for a field whose tab is not back in the window yet.
    const frame = requestAnimationFrame(() => {
      // Once it has the focus, keys may have moved the caret on.
      if (field.current?.caret() === undefined) field.current?.focusAt(caret);
      useAsked.setState({ caret: undefined });
    });
    return () => cancelAnimationFrame(frame);
  }, [focuses, caret]);
  // When the window gains or loses its rail, typing goes on in the field that takes this one's place.
  useLayoutEffect(() => {
    const input = field.current;
    return () => useAsked.setState((asked) => ({ caret: asked.caret ?? input?.caret() }));
  }, []);

  return (
    <>
      <TabHeader title={t.search.title} />
      <Gutter>
        <SearchField
          ref={field}
          autoFocus={focuses && !typed}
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

export function Search({ shown }: { shown: boolean }) {
  return <OneSearch key={useAsked(({ start }) => start)} shown={shown} />;
}
