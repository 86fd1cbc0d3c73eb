import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionTitle } from '@/components/ui/Header';
import { List } from '@/components/ui/List';
import { Pending } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Gutter } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { Text } from '@/components/ui/Text';
import { dateAndTime, dotted, firstWords, storedLength, withCommas } from '@/lib/format';
import { type NoteField, noteLabel } from '@/lib/forms/session-form';
import { useAction } from '@/store/data/action';
import { useWords } from '@/store/preferences';
import { type EarlierText, useEarlierTexts } from '@/store/sessions/sessions';
import { SessionFrame } from './SessionCard';

interface Props {
  recordId: string;
  onBringBack: (field: NoteField, text: string) => Promise<void>;
}

/** The body of a tall drawer: what a record's texts said before, to read and bring back. */
export function EarlierTexts({ recordId, onBringBack }: Props) {
  const t = useWords();
  const versions = useEarlierTexts(recordId);
  const [reading, setReading] = useState<EarlierText>();
  const { run, busy, problem } = useAction(onBringBack);
  if (reading) {
    return (
      <>
        <Scroll textOnly>
          <SectionTitle title={noteLabel(t, reading.field)} detail={dateAndTime(reading.savedAt)} />
          <Text variant="prose" selectable>
            {reading.text}
          </Text>
        </Scroll>
        <Gutter>
          {problem && <Notice kind="error" text={problem} />}
          <Button label={t.takingBack.bringBack} busy={busy} onPress={() => run(reading.field, reading.text)} />
          <Button
            kind="quiet"
            icon="list-outline"
            label={t.takingBack.allVersions}
            onPress={() => setReading(undefined)}
          />
        </Gutter>
      </>
    );
  }
  return (
    <List
      items={versions.data ?? []}
      empty={
        versions.data ? (
          <EmptyState
            icon="arrow-undo-outline"
            title={t.takingBack.noVersions}
            detail={t.takingBack.noVersionsDetail}
          />
        ) : (
          <Pending of={versions} />
        )
      }
      row={(version) => (
        <SessionFrame
          title={noteLabel(t, version.field)}
          when={dateAndTime(version.savedAt)}
          conflictCopy={false}
          onPress={() => setReading(version)}
        >
          <Text variant="detail" tone="secondary" numberOfLines={3}>
            {dotted(t.takingBack.length(withCommas(storedLength(version.text))), firstWords(version.text))}
          </Text>
        </SessionFrame>
      )}
    />
  );
}
