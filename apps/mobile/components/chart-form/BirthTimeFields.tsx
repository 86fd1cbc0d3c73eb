import { namedHourText } from '@saju/intake/typed';
import { useState } from 'react';
import { TypedField } from '@/components/entry/TypedField';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Segmented } from '@/components/ui/Segmented';
import { Column, Row } from '@/components/ui/Flex';
import { Toggle } from '@/components/ui/Toggle';
import { twelveHourTime } from '@/lib/format';
import { type ClientForm, useFormPart, useTypedBirth } from '@/store/chart-form/client-form-state';
import { useWords } from '@/store/preferences';
import { NamedHourDrawer, spanOf } from './NamedHourDrawer';
import { useTextField } from './use-text-field';

/** The time as it was understood, so that 230 typed for the afternoon is noticed. */
function TimeEcho({ form }: { form: ClientForm }) {
  const t = useWords();
  const { birthTime = null, namedHour = null } = useTypedBirth(form)?.fields ?? {};
  return birthTime ? twelveHourTime(t, birthTime) : namedHour === null ? '' : spanOf(namedHour);
}

function TimeField({ form }: { form: ClientForm }) {
  const t = useWords();
  const timeUnknown = useFormPart(form, ({ values }) => values.timeUnknown);
  const field = useTextField(form, 'time');
  return (
    <TypedField
      mode="time"
      onKeyboardSwap={() => form.focus('time')}
      label={t.form.time}
      pickFrom={() => form.store.getState().birth.preview?.fields.birthTime ?? '12:00'}
      onPick={(time) => form.set({ time, timeUnknown: false })}
      aside={<TimeEcho form={form} />}
      {...field}
      {...(timeUnknown && { placeholder: t.chart.timeUnknown })}
    />
  );
}

function WithoutClockTime({ form }: { form: ClientForm }) {
  const t = useWords();
  const [naming, setNaming] = useState(false);
  const [putAside, setPutAside] = useState('');
  const { namedHour, school, timeUnknown } = useFormPart(form, ({ values, birth }) => ({
    namedHour: birth.preview?.fields.namedHour ?? null,
    school: values.school,
    timeUnknown: values.timeUnknown,
  }));
  return (
    <Row spread wrap>
      <Chip label={t.form.namedHour} onPress={() => setNaming(true)} />
      <Toggle
        label={t.form.timeUnknown}
        value={timeUnknown}
        onChange={(unknown) => {
          if (unknown) setPutAside(form.store.getState().values.time);
          form.set({ time: unknown ? '' : putAside, timeUnknown: unknown });
        }}
      />
      {naming && (
        <NamedHourDrawer
          chosen={namedHour}
          school={school}
          onPick={(hour) => form.set({ time: namedHourText(hour, t.language === 'ko'), timeUnknown: false })}
          onClose={() => setNaming(false)}
        />
      )}
    </Row>
  );
}

export function BirthTimeFields({ form }: { form: ClientForm }) {
  const t = useWords();
  const { clockStatus, repeatedHour } = useFormPart(form, ({ values, birth }) => ({
    clockStatus: birth.preview?.chart.clockStatus ?? 'normal',
    repeatedHour: values.repeatedHour,
  }));
  return (
    <Column gap="xs">
      <TimeField form={form} />
      <WithoutClockTime form={form} />
      {clockStatus === 'skipped' && <Notice kind="caution" text={t.chart.skippedTime} />}
      {clockStatus === 'repeated' && (
        <Notice kind="caution" text={t.form.whichRepeat}>
          <Segmented
            label={t.form.whichRepeat}
            value={repeatedHour}
            onChange={(which) => form.set({ repeatedHour: which })}
            options={(['first', 'second'] as const).map((value) => ({ value, label: t.form.repeats[value] }))}
          />
        </Notice>
      )}
    </Column>
  );
}
