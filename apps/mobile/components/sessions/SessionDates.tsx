import { parseNearDate, parseTime } from '@saju/intake/typed';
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
import { Row } from '@/components/ui/Flex';
import { Toggle } from '@/components/ui/Toggle';
import { dayProblemText } from '@/lib/forms/birth-entry';
import { dateAndTime, localDate, localTime, shortDate, twelveHourTime } from '@/lib/format';
import { followUpProblem, isPlanned, type SessionFormValues } from '@/lib/forms/session-form';
import { useNow, useToday } from '@/store/shell/clock';
import { useWords } from '@/store/preferences';
import { AtFault } from './AtFault';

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
  const date = parseNearDate(typedDate.text, useToday());
  const time = parseTime(typedTime.text);
  const done = () =>
    date.value && time.value ? onDone(parseISO(`${date.value}T${time.value}`).toISOString()) : setTried(true);
  return (
    <Scroll>
      <TypedField
        mode="date"
        label={t.sessions.date}
        pickFrom={date.value ?? localDate(at)}
        error={tried && date.problem ? dayProblemText(t, date.problem) : undefined}
        aside={date.value}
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
  const date = parseNearDate(typed.text, from, 'forward');
  const problem = date.problem ? dayProblemText(t, date.problem) : followUpProblem(t, at, date.value);
  const done = () => (problem && typed.text.trim() ? setTried(true) : onDone(date.value ?? ''));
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
        error={tried ? problem : undefined}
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
  const now = useNow();
  const { value: at, onChange: setAt } = useController({ control, name: 'at' }).field;
  const { value: followUp, onChange: setFollowUp, ref: register } = useController({ control, name: 'followUp' }).field;
  const { value: done, onChange: setDone } = useController({ control, name: 'followUpDone' }).field;
  const [open, setOpen] = useState<'when' | 'followUp'>();
  const close = () => setOpen(undefined);
  function changeWhen(when: string) {
    // The form shows whole minutes, so closing it unchanged must not move the session by its seconds.
    if (dateAndTime(when) !== dateAndTime(at)) setAt(when);
    close();
  }
  function changeFollowUp(date: string) {
    // A new date is a new follow-up.
    if (date !== followUp) setDone(false);
    setFollowUp(date);
    close();
  }
  return (
    <>
      <AtFault register={register}>
        <FieldPair share={0.54}>
          <ChoiceField
            label={t.sessions.when}
            hint={isPlanned(at, now) ? t.sessions.planned : undefined}
            value={`${shortDate(t, localDate(at))} ${localTime(at)}`}
            plain
            onPress={() => setOpen('when')}
          />
          <ChoiceField
            label={t.sessions.followUp}
            value={followUp ? shortDate(t, followUp) : t.common.none}
            error={followUpProblem(t, at, followUp)}
            plain
            onPress={() => setOpen('followUp')}
          />
        </FieldPair>
        {followUp !== '' && <Toggle label={t.sessions.followUpDone} value={done} onChange={setDone} />}
      </AtFault>
      {open && (
        <Drawer title={t.sessions[open]} onClose={close}>
          {open === 'when' ? (
            <WhenForm at={at} onDone={changeWhen} />
          ) : (
            <FollowUpForm at={at} followUp={followUp} onDone={changeFollowUp} />
          )}
        </Drawer>
      )}
    </>
  );
}
