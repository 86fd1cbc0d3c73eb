import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { TextField } from '@/components/ui/TextField';
import { lengthProblem, storedLength, withCommas } from '@/lib/format';
import type { Range } from '@/lib/search/highlight';
import { SESSION_TEXT_LIMITS, type SessionFormValues, type SessionText } from '@/lib/forms/session-form';
import { useWords } from '@/store/preferences';
import { AtMatch } from './AtMatch';

interface Props {
  control: Control<SessionFormValues>;
  name: SessionText;
  /** Makes it a text area with a counter. */
  height?: number;
  hint?: string;
  match?: Range;
}

/** One of a session's texts. A keystroke redraws this field and nothing else. */
export function SessionTextField({ control, name, height, hint, match }: Props) {
  const t = useWords();
  const { field } = useController({ control, name });
  const [reading, setReading] = useState(match !== undefined);
  const [caret, setCaret] = useState(match && { start: match.end, end: match.end });
  const limit = SESSION_TEXT_LIMITS[name];
  const label = t.sessions[name];

  if (reading && match && height)
    return <AtMatch {...{ label, match, height }} text={field.value} onEdit={() => setReading(false)} />;
  return (
    <TextField
      {...{ label, height, hint }}
      aside={height ? `${withCommas(storedLength(field.value))} / ${withCommas(limit)}` : undefined}
      error={lengthProblem(t, field.value, limit)}
      text={field.value}
      onChangeText={field.onChange}
      autoFocus={match !== undefined}
      selection={caret}
      onFocus={() => setCaret(undefined)}
    />
  );
}
