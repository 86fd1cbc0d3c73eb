import { LAST_YEAR } from '@saju/engine';
import { add } from 'date-fns/add';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { TypedField } from '@/components/entry/TypedField';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChoiceField } from '@/components/ui/Field';
import { FieldPair } from '@/components/ui/FieldPair';
import { Scroll } from '@/components/ui/Scroll';
import { Drawer } from '@/components/ui/Drawer';
import { Row } from '@/components/ui/Stack';
import { readDate } from '@/lib/forms/birth-entry';
import { localDate, localTime, shortDate, twelveHourTime } from '@/lib/format';
import { withYear, parseTime } from '@saju/intake/typed';
import type { SessionFormValues } from '@/lib/forms/session-form';
import { useToday } from '@/store/clock';
import { useWords } from '@/store/preferences';

const SHORTCUTS = { week: { weeks: 1 }, month: { months: 1 }, quarter: { months: 3 } } as const;

/** The state of a typed field whose picker can replace its text. */
function useTyped(first: string) {
  const [text, setText] = useState(first);
  const [revision, setRevision] = useState(0);
  const onPick = (picked: string) => {
    setText(picked);
    setRevision(revision + 1);
  };
  return { text, field: { text, revision, onChangeText: setText, onPick } };
}

function WhenForm({ at, onDone }: { at: string; onDone: (at: string) => void }) {
  const t = useWords();
  const typedDate = useTyped(localDate(at));
  const typedTime = useTyped(localTime(at));
  const [tried, setTried] = useState(false);
  const today = useToday();
  // Old paper notes are entered with past dates and appointments with near ones, so 99 is 1999 and 28 is 2028.
  const date = readDate(
    t,
    withYear(typedDate.text, +today.slice(0, 4)),
    localDate(add(parseISO(today), { years: 10 })),
  );
  const time = parseTime(typedTime.text);
  const done = () =>
    date.value && time.value ? onDone(parseISO(`${date.value}T${time.value}`).toISOString()) : setTried(true);
  return (
    <Scroll>
      <TypedField
        mode="date"
        label={t.sessions.date}
        pickFrom={date.value ?? localDate(at)}
        error={tried ? date.problem : undefined}
        onSubmitEditing={done}
        {...typedDate.field}
      />
      <TypedField
        mode="time"
        label={t.sessions.time}
        pickFrom={time.value ?? localTime(at)}
        error={tried && time.problem ? t.entry.timeProblems[time.problem] : undefined}
        aside={time.value && twelveHourTime(t, time.value)}
        onSubmitEditing={done}
        {...typedTime.field}
      />
      <Button label={t.common.done} onPress={done} />
    </Scroll>
  );
}

function FollowUpForm({ at, followUp, onDone }: { at: string; followUp: string; onDone: (date: string) => void }) {
  const t = useWords();
  const typed = useTyped(followUp);
  const [tried, setTried] = useState(false);
  // A follow-up lies ahead of both the session and today. A month and day alone mean the next such date.
  const from = [localDate(at), useToday()].reduce((one, other) => (one > other ? one : other));
  const inYear = (ahead: number) => readDate(t, withYear(typed.text, +from.slice(0, 4) + ahead), `${LAST_YEAR}-12-31`);
  const date = inYear((inYear(0).value ?? from) < from ? 1 : 0);
  const done = () => (date.value || !typed.text.trim() ? onDone(date.value ?? '') : setTried(true));
  return (
    <Scroll>
      <Row wrap>
        {(['week', 'month', 'quarter'] as const).map((name) => (
          <Chip
            key={name}
            label={t.sessions.followUpIn[name]}
            onPress={() => onDone(localDate(add(parseISO(from), SHORTCUTS[name])))}
          />
        ))}
        {followUp ? <Chip label={t.common.none} onPress={() => onDone('')} /> : null}
      </Row>
      <TypedField
        mode="date"
        label={t.sessions.date}
        pickFrom={date.value ?? from}
        error={tried ? date.problem : undefined}
        aside={date.value}
        onSubmitEditing={done}
        {...typed.field}
      />
      <Button label={t.common.done} onPress={done} />
    </Scroll>
  );
}

/** When the session was, and when to follow it up. */
export function SessionDates({ control }: { control: Control<SessionFormValues> }) {
  const t = useWords();
  const { field: at } = useController({ control, name: 'at' });
  const { field: followUp } = useController({ control, name: 'followUp' });
  const [open, setOpen] = useState<'when' | 'followUp'>();
  const close = () => setOpen(undefined);
  const finish = (change: (value: string) => void) => (value: string) => {
    change(value);
    close();
  };
  return (
    <>
      <FieldPair share={0.54}>
        <ChoiceField
          label={t.sessions.when}
          value={`${shortDate(t, localDate(at.value))} ${localTime(at.value)}`}
          plain
          onPress={() => setOpen('when')}
        />
        <ChoiceField
          label={t.sessions.followUp}
          value={followUp.value ? shortDate(t, followUp.value) : t.common.none}
          plain
          onPress={() => setOpen('followUp')}
        />
      </FieldPair>
      {open && (
        <Drawer title={t.sessions[open]} onClose={close}>
          {open === 'when' ? (
            <WhenForm at={at.value} onDone={finish(at.onChange)} />
          ) : (
            <FollowUpForm at={at.value} followUp={followUp.value} onDone={finish(followUp.onChange)} />
          )}
        </Drawer>
      )}
    </>
  );
}
