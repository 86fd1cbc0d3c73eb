import { type ReactNode, useState } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Pending } from '@/components/ui/Loaded';
import { MenuRow } from '@/components/ui/MenuRow';
import { Gutter } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { dotted, firstWords } from '@/lib/format';
import { foldText, wordsOf } from '@/lib/search/fold';
import { type Phrase, usePhrases } from '@/store/phrases/phrases';
import { useWords } from '@/store/preferences';

/** The phrases by name: all, or those whose name or text holds the words that are typed. */
export function PhraseList({ onPick, children }: { onPick: (phrase: Phrase) => void; children?: ReactNode }) {
  const t = useWords();
  const phrases = usePhrases();
  const [query, setQuery] = useState('');
  const words = wordsOf(query);
  const all = phrases.data ?? [];
  const found = all.filter(({ name, text }) => words.every((word) => foldText(`${name}\n${text}`).includes(word)));
  const nothing =
    all.length > 0 ? (
      <EmptyState icon="search-outline" title={t.search.nothing} />
    ) : (
      <EmptyState icon="text" title={t.phrases.empty} detail={t.phrases.emptyDetail} />
    );
  return (
    <>
      <Gutter>
        {children}
        {all.length > 0 && (
          <SearchField label={t.phrases.find} placeholder={t.phrases.find} query={query} onChange={setQuery} />
        )}
      </Gutter>
      <List<Phrase>
        items={found}
        restartOn={query}
        empty={phrases.data ? nothing : <Pending of={phrases} />}
        row={(phrase) => (
          <MenuRow
            title={dotted(phrase.name, phrase.conflictCopy && t.sessions.conflictCopy)}
            detail={firstWords(phrase.text, 60)}
            onPress={() => onPick(phrase)}
          />
        )}
      />
    </>
  );
}
