import { TypedField } from '@/components/entry/TypedField';
import { Segmented } from '@/components/ui/Segmented';
import { Row } from '@/components/ui/Flex';
import { Toggle } from '@/components/ui/Toggle';
import type { BirthEntry } from '@/lib/forms/birth-entry';
import { type ClientForm, useFormPart } from '@/store/chart-form/client-form-state';
import { useWords } from '@/store/preferences';
import { useTextField } from './use-text-field';

const PICKER_START = '1990-01-01';

export function CalendarChoice({ form }: { form: ClientForm }) {
  const t = useWords();
  const { calendar, leap } = useFormPart(form, ({ values }) => ({ calendar: values.calendar, leap: values.leap }));
  const choose = (choice: Partial<BirthEntry>) => {
    form.settleDate();
    form.set(choice);
  };
  return (
    <Row wrap gap="md">
      <Segmented
        label={t.form.calendar}
        value={calendar}
        onChange={(chosen) => choose({ calendar: chosen })}
        options={[
          { value: 'solar', label: t.chart.solar },
          { value: 'lunar', label: t.chart.lunar },
        ]}
        style={{ flexGrow: 1 }}
      />
      {calendar === 'lunar' && <Toggle label={t.form.leapMonth} value={leap} onChange={(on) => choose({ leap: on })} />}
    </Row>
  );
}

export function BirthDateField({ form }: { form: ClientForm }) {
  const t = useWords();
  const { hint, lunar, timeUnknown } = useFormPart(form, ({ values, birth }) => ({
    hint: birth.dateHint,
    lunar: values.calendar === 'lunar',
    timeUnknown: values.timeUnknown,
  }));
  const field = useTextField(form, 'date', timeUnknown ? undefined : 'time');
  return (
    <TypedField
      mode="date"
      onKeyboardSwap={() => form.focus('date')}
      label={t.form.date}
      hint={hint}
      pickFrom={lunar ? undefined : () => form.store.getState().birth.preview?.fields.solarBirthDate ?? PICKER_START}
      onPick={(date) => form.set({ date })}
      {...field}
    />
  );
}
