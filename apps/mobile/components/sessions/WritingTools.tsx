import { useState } from 'react';
import { PhrasePicker } from '@/components/phrases/PhrasePicker';
import { Row } from '@/components/ui/Flex';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { monthLines } from '@/lib/chart/reading-text';
import type { Person } from '@/lib/phrases/particulars';
import { radius, space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';
import type { Writing } from './use-writing';

function Tool({ icon, label, name, onPress }: { icon: IconName; label: string; name?: string; onPress: () => void }) {
  return (
    <Touchable aria-label={name} onPress={onPress} style={useStyles().tool}>
      <Icon name={icon} />
      <Text variant="caption" center dense>
        {label}
      </Text>
    </Touchable>
  );
}

interface Props {
  writing: Writing;
  clientName: string;
  /** She, her relatives, and whoever else the session is about. */
  people: Person[];
  year: number;
  onSend: () => void;
}

/** Stands beside Save, and so above the keyboard. */
export function WritingTools({ writing, clientName, people, year, onSend }: Props) {
  const t = useWords();
  const styles = useStyles();
  const [from, setFrom] = useState<ReturnType<Writing['selection']>>();
  function insertPhrase(phrase: string) {
    setFrom(undefined);
    writing.insert(phrase);
  }
  return (
    <Row role="toolbar" aria-label={t.writing.tools} gap="xs" style={styles.tools}>
      <Tool icon="text" label={t.phrases.title} onPress={() => setFrom(writing.selection())} />
      <Tool
        icon="calendar-outline"
        label={t.writing.months}
        name={t.writing.insertMonths}
        onPress={() => writing.insert(monthLines(t, year).join('\n'))}
      />
      <Tool icon="share-outline" label={t.writing.send} onPress={onSend} />
      {writing.canUndo && (
        <Tool icon="arrow-undo-outline" label={t.writing.undo} name={t.writing.undoInsert} onPress={writing.undo} />
      )}
      {from && (
        <PhrasePicker
          {...{ from, people }}
          filling={{ name: clientName, year }}
          onPick={insertPhrase}
          onClose={() => setFrom(undefined)}
        />
      )}
    </Row>
  );
}

const useStyles = themedStyles(({ colors, narrow, large }) => ({
  tools: { alignItems: 'stretch', flexGrow: large ? 1 : 0 },
  tool: {
    flexGrow: 1,
    minWidth: narrow ? 46 : 56,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: narrow ? 2 : space.xs,
    borderRadius: radius.field,
    backgroundColor: colors.field,
  },
}));
