import { TypedField } from '@/components/entry/TypedField';
import { Segmented } from '@/components/ui/Segmented';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { Toggle } from '@/components/ui/Toggle';
import type { ClientForm } from '@/store/chart-form/client-form';
import { useWords } from '@/store/preferences';
import { useTextField } from './use-text-field';

const PICKER_START = '1990-01-01';

export function CalendarChoice({ form }: { form: ClientForm }) {
  const t = useWords();
  const { colors } = useTheme();
  const { change, person, submitted } = form;
  const { calendar, leap } = person.values;
  const problem = person.problems.calendar;
  return (
    <Column gap="xs">
      <Row wrap gap="md">
        <Segmented
          label={t.form.calendar}
          value={calendar}
          onChange={(chosen) => change({ calendar: chosen })}
          options={[
            { value: 'solar', label: t.chart.solar },
            { value: 'lunar', label: t.chart.lunar },
          ]}
          invalid={!!problem && submitted}
          style={[{ flexGrow: 1 }, !!problem && !submitted && { borderColor: colors.caution }]}
        />
        {calendar === 'lunar' && (
          <Toggle label={t.form.leapMonth} value={leap} onChange={(on) => change({ calendar, leap: on })} />
        )}
      </Row>
      {problem && (
        <Text role={submitted ? 'alert' : undefined} variant="label" tone={submitted ? 'danger' : 'caution'}>
          {problem}
        </Text>
      )}
    </Column>
  );
}

export function BirthDateField({ form }: { form: ClientForm }) {
  const t = useWords();
  const { change, focus } = form;
  const { values, birth } = form.person;
  const field = useTextField(form, 'date', values.timeUnknown ? undefined : 'time');
  // A day to come is read here too, and is a fault only once a save is asked for.
  const onlyRead = field.error === t.form.future && !form.submitted;
  return (
    <TypedField
      mode="date"
      onKeyboardSwap={() => focus('date')}
      label={t.form.date}
      hint={onlyRead ? t.form.futureToRead : birth.dateHint}
      pickFrom={values.calendar === 'solar' ? (birth.preview?.fields.solarBirthDate ?? PICKER_START) : undefined}
      onPick={(date) => change({ date, calendar: 'solar' })}
      {...field}
      error={onlyRead ? undefined : field.error}
    />
  );
}
