import { namedHourText } from '@saju/intake/typed';
import { useState } from 'react';
import { TypedField } from '@/components/entry/TypedField';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Segmented } from '@/components/ui/Segmented';
import { Column, Row } from '@/components/ui/Flex';
import { Toggle } from '@/components/ui/Toggle';
import { twelveHourTime } from '@/lib/format';
import type { ClientForm } from '@/store/chart-form/client-form';
import { useWords } from '@/store/preferences';
import { NamedHourDrawer, spanOf } from './NamedHourDrawer';
import { useTextField } from './use-text-field';

function TimeField({ form }: { form: ClientForm }) {
  const t = useWords();
  const { change, focus } = form;
  const { values, birth } = form.person;
  const { birthTime = null, namedHour = null } = birth.preview?.fields ?? {};
  const field = useTextField(form, 'time');
  return (
    <TypedField
      mode="time"
      onKeyboardSwap={() => focus('time')}
      label={t.form.time}
      pickFrom={birthTime ?? '12:00'}
      onPick={(time) => change({ time, timeUnknown: false })}
      // The time as it was understood, so that 230 typed for the afternoon is noticed.
      aside={birthTime ? twelveHourTime(t, birthTime) : namedHour !== null && spanOf(namedHour)}
      {...field}
      {...(values.timeUnknown && { placeholder: t.chart.timeUnknown })}
    />
  );
}

function WithoutClockTime({ form: { person, change } }: { form: ClientForm }) {
  const t = useWords();
  const [naming, setNaming] = useState(false);
  const { namedHour = null, school = null } = person.birth.preview?.fields ?? {};
  return (
    <Row spread wrap>
      <Chip label={t.form.namedHour} onPress={() => setNaming(true)} />
      <Toggle
        label={t.form.timeUnknown}
        value={person.values.timeUnknown}
        onChange={(timeUnknown) => change({ timeUnknown })}
      />
      {naming && (
        <NamedHourDrawer
          chosen={namedHour}
          school={school}
          onPick={(hour) => change({ time: namedHourText(hour, t.language === 'ko'), timeUnknown: false })}
          onClose={() => setNaming(false)}
        />
      )}
    </Row>
  );
}

export function BirthTimeFields({ form }: { form: ClientForm }) {
  const t = useWords();
  const clockStatus = form.person.birth.preview?.chart.clockStatus;
  return (
    <Column gap="xs">
      <TimeField form={form} />
      <WithoutClockTime form={form} />
      {clockStatus === 'skipped' && <Notice kind="caution" text={t.chart.skippedTime} />}
      {clockStatus === 'repeated' && (
        <Notice kind="caution" text={t.form.whichRepeat}>
          <Segmented
            label={t.form.whichRepeat}
            value={form.person.values.repeatedHour}
            onChange={(which) => form.change({ repeatedHour: which })}
            options={(['first', 'second'] as const).map((value) => ({ value, label: t.form.repeats[value] }))}
          />
        </Notice>
      )}
    </Column>
  );
}
