import { PhraseList } from '@/components/phrases/PhraseList';
import { usePhraseEditing } from '@/components/phrases/use-phrase-editing';
import { Button } from '@/components/ui/Button';
import { Drawer } from '@/components/ui/Drawer';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useWords } from '@/store/preferences';

export default function PhrasesScreen() {
  const t = useWords();
  const { start, drawer } = usePhraseEditing();
  return (
    <Screen footer={<Button icon="add" label={t.phrases.add} onPress={() => start({ name: '', text: '' })} />}>
      <Header title={t.phrases.title} />
      <PhraseList onPick={(phrase) => start(phrase, phrase)} />
      {drawer && <Drawer {...drawer} />}
    </Screen>
  );
}
