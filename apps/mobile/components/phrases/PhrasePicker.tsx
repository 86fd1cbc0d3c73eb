import { Button } from '@/components/ui/Button';
import { Drawer } from '@/components/ui/Drawer';
import { DrawerFooter } from '@/components/ui/DrawerFooter';
import { Text } from '@/components/ui/Text';
import { type NoteField, noteLabel } from '@/lib/forms/session-form';
import { fillBlanks, type Filling, toPhrase } from '@/lib/phrases/blanks';
import type { Person } from '@/lib/phrases/particulars';
import type { Range } from '@/lib/search/highlight';
import { useWords } from '@/store/preferences';
import { PhraseList } from './PhraseList';
import { usePhraseEditing } from './use-phrase-editing';

interface Props {
  /** The text that has the caret, and what is selected in it. */
  from: Range & { name: NoteField; text: string };
  filling: Filling;
  people: Person[];
  onPick: (filled: string) => void;
  onClose: () => void;
}

/** Inserts a phrase in a session, or makes one of its text. */
export function PhrasePicker({ from, filling, people, onPick, onClose }: Props) {
  const t = useWords();
  const { start, drawer } = usePhraseEditing(onClose, people);
  if (drawer) return <Drawer {...drawer} />;
  const selection = from.text.slice(from.start, from.end);
  const source = selection.trim() ? selection : from.text;
  const saveLabel = source === selection ? t.phrases.saveSelection : t.phrases.saveWhole;
  return (
    <Drawer tall title={t.phrases.title} onClose={onClose}>
      <PhraseList onPick={({ text }) => onPick(fillBlanks(t, text, filling))}>
        <Text variant="detail" tone="secondary">
          {t.phrases.goesInto(noteLabel(t, from.name))}
        </Text>
      </PhraseList>
      <DrawerFooter>
        <Button
          kind="secondary"
          label={source.trim() ? saveLabel : t.phrases.add}
          onPress={() => start({ name: '', text: toPhrase(t, source, filling) })}
        />
      </DrawerFooter>
    </Drawer>
  );
}
