import { deletePhrase, listPhrases, type Phrase, savePhrase } from '@/db/phrases/phrases';
import { useRead } from '../data/queries';
import { useDb } from '../shell/practice';

export type { Phrase };

export const usePhrases = () => useRead([['phrase'], 'phrases'], listPhrases);

export function usePhraseWriting() {
  const db = useDb();
  return {
    save: (typed: Pick<Phrase, 'name' | 'text'>, opened?: Phrase) => savePhrase(db, typed, opened),
    remove: (id: string) => deletePhrase(db, id),
  };
}
