import type { Chart } from '@saju/engine';
import type { Client } from '@saju/records';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { useAskBeforeClosing } from '@/components/ui/Drawer';
import { TextField } from '@/components/ui/TextField';
import { toast } from '@/components/ui/Toasts';
import { typedEvent } from '@/lib/chart/events';
import { lengthProblem } from '@/lib/format';
import { NOTE_LIMITS } from '@/lib/forms/session-form';
import { useAddEvent } from '@/store/chart/events';
import { useAction } from '@/store/data/action';
import { useWords } from '@/store/preferences';
import { useNow } from '@/store/shell/clock';

interface Props {
  client: Client;
  chart: Chart;
  year: number;
  autoFocus?: boolean;
  onAdded: () => void;
}

/** One line, which joins the standing note under the chosen year. */
export function EventForm({ client, chart, year, autoFocus, onAdded }: Props) {
  const t = useWords();
  const now = useNow();
  const add = useAddEvent(client.id);
  const [typed, setTyped] = useState('');
  const [refusal, setRefusal] = useState<string>();
  useAskBeforeClosing(typed.trim() !== '');
  const save = useAction(async () => {
    const event = typedEvent(typed, year, chart, now);
    if (!event) return setRefusal(typed.trim() ? t.events.beforeBirth : t.events.missing);
    if (lengthProblem(t, `${client.standingNote}\n${event.line}`, NOTE_LIMITS.standingNote))
      return setRefusal(t.events.noteFull);
    await add(event.line);
    // It may not be the chosen year: January belongs to the one before.
    toast(t.events.added(event.year));
    onAdded();
  });
  return (
    <>
      <TextField
        autoFocus={autoFocus}
        label={t.events.field(year)}
        hint={t.events.hint}
        text={typed}
        onChangeText={(text) => {
          setTyped(text);
          setRefusal(undefined);
        }}
        onSubmitEditing={() => save.run()}
        returnKeyType="done"
        error={refusal ?? save.problem}
      />
      <Button label={t.common.save} onPress={() => save.run()} busy={save.busy} />
    </>
  );
}
