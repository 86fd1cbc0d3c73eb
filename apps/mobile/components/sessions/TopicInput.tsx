import { useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Later } from '@/components/ui/Later';
import { useTheme } from '@/components/ui/theme';
import type { SessionFormValues } from '@/lib/forms/session-form';
import { space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';
import { useFrequentTopics } from '@/store/sessions/sessions';
import { NoteInput } from './NoteInput';

/** The chips' part of the field's width. */
const SHARE = 0.7;

function FrequentTopics({ onPick }: { onPick: (topic: string) => void }) {
  const t = useWords();
  const { width } = useTheme();
  const topics = useFrequentTopics().data;
  return topics?.length ? (
    <ChipRow
      role="group"
      aria-label={t.sessions.frequentTopics}
      style={{ maxWidth: width * SHARE }}
      contentContainerStyle={{ gap: space.xs }}
    >
      {topics.map((topic) => (
        <Chip key={topic} label={topic} onPress={() => onPick(topic)} />
      ))}
    </ChipRow>
  ) : null;
}

/** While it is empty, the practitioner's own frequent topics stand inside it, where they push nothing down. */
export function TopicInput({ form: { control, setValue } }: { form: UseFormReturn<SessionFormValues> }) {
  const empty = useWatch({ control, name: 'topic', compute: (topic) => topic === '' });
  const [revision, setRevision] = useState(0);
  const pick = (topic: string) => {
    setValue('topic', topic);
    setRevision(revision + 1);
  };
  return (
    <NoteInput
      {...{ control, revision }}
      name="topic"
      trailing={
        empty && (
          <Later>
            <FrequentTopics onPick={pick} />
          </Later>
        )
      }
    />
  );
}
